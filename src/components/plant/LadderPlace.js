import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { TOP_STEP, WAIT_ON_STEP } from '../../domain/ladder';
import { t } from '../../i18n';
import { colors, space } from '../../styles/theme';
import { Text } from '../Text';

const PITCH = 7;
const HEIGHT = 24;
const BARS = WAIT_ON_STEP.map((_, step) => `M${PITCH * step + 2.5} ${HEIGHT}v${-4 - 2 * step}`);
const LAPSES_WORTH_TELLING = 2;

/** The ladder as rising bars, filled up to the card's step, and how often the card has fallen off it. */
export function LadderPlace({ card: { step, lapses } }) {
  return (
    <View style={styles.place}>
      <Svg aria-hidden width={PITCH * BARS.length} height={HEIGHT} strokeWidth={5}>
        <Path d={BARS.join('')} stroke={colors.line} />
        <Path
          d={BARS.slice(0, step + 1).join('')}
          stroke={step === TOP_STEP ? colors.green : colors.violet}
        />
      </Svg>
      <Text variant="small">
        {t(step === TOP_STEP ? 'ladder.top' : 'ladder.place', { step, top: TOP_STEP })}
      </Text>
      {lapses >= LAPSES_WORTH_TELLING && (
        <Text variant="label" color={colors.orangeText}>
          {t('plant.missed', { lapses })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.s },
});
