import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isUnsorted, TOP_STEP, WAIT_ON_STEP } from '../../domain/ladder';
import { t } from '../../i18n';
import { colors, space } from '../../styles/theme';
import { Text } from '../Text';

const PITCH = 12;
const HEIGHT = 26;
const RUNGS = WAIT_ON_STEP.map((_, step) => `M${PITCH * step + 4} ${HEIGHT}v${-6 - 2 * step}`);

/** The ladder as rising steps, filled up to the one the card stands on. */
export const LadderPlace = memo(function LadderPlace({ card }) {
  if (isUnsorted(card)) return null;
  const { step } = card;
  return (
    <View style={styles.place}>
      <Svg aria-hidden width={PITCH * RUNGS.length} height={HEIGHT} strokeWidth={8}>
        <Path d={RUNGS.join('')} stroke={colors.line} />
        <Path
          d={RUNGS.slice(0, step + 1).join('')}
          stroke={step === TOP_STEP ? colors.green : colors.violet}
        />
      </Svg>
      <Text variant="small" style={styles.words}>
        {step === TOP_STEP ? t('ladder.top') : t('ladder.place', { step, top: TOP_STEP })}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', columnGap: space.s },
  words: { flexShrink: 1 },
});
