import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOP_STEP, WAIT_ON_STEP } from '../../domain/ladder';
import { t } from '../../i18n';
import { formatWait } from '../../i18n/time';
import { colors, row, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LadderExplanation } from './LadderExplanation';

const [SHORTEST_BAR, TALLEST_BAR] = [3, 40];
const WIDEST_USUAL_COUNT = 999;

function barColor(step, plants) {
  if (plants === 0) return colors.violetDeep;
  // Brighter with each step, as the name sits more firmly.
  return step === TOP_STEP ? colors.greenBright : `rgba(255, 255, 255, ${(55 + 5 * step) / 100})`;
}

// The figures keep their size, as eleven must fit in a row. The explanation has them all as plain text.
function Bar({ step, plants, most }) {
  const height = SHORTEST_BAR + ((TALLEST_BAR - SHORTEST_BAR) * plants) / most;
  return (
    <View style={styles.step}>
      {plants > 0 && (
        <Text
          variant="label"
          allowFontScaling={false}
          style={[styles.count, plants > WIDEST_USUAL_COUNT && styles.longCount]}
        >
          {plants}
        </Text>
      )}
      <View style={[styles.bar, { height, backgroundColor: barColor(step, plants) }]} />
    </View>
  );
}

function AxisLabel({ align, children }) {
  return (
    <Text variant="small" allowFontScaling={false} style={[styles.axisLabel, { textAlign: align }]}>
      {children}
    </Text>
  );
}

/** One bar for each step, as high as its share of the plants. A tap explains the ladder. */
export function LadderBars({ stepCounts }) {
  const [isExplaining, setExplaining] = useState(false);
  const most = Math.max(...stepCounts);
  const counts = stepCounts.flatMap((plants, step) =>
    plants > 0 ? t('ladder.count', { plants, step }) : [],
  );
  return (
    <>
      <Touchable
        aria-label={t('ladder.chart', { counts: counts.join(', ') })}
        onPress={() => setExplaining(true)}
      >
        <View style={styles.title}>
          <Text variant="small" color={colors.surface}>
            {t('ladder.caption')}
          </Text>
          <Icon name="information-circle-outline" size={16} color={colors.surface} />
        </View>
        <View style={styles.bars}>
          {stepCounts.map((plants, step) => (
            <Bar key={step} step={step} plants={plants} most={most} />
          ))}
        </View>
        <View style={styles.axis}>
          <AxisLabel align="left">{formatWait(WAIT_ON_STEP[0])}</AxisLabel>
          <AxisLabel align="center">{formatWait(WAIT_ON_STEP[TOP_STEP / 2])}</AxisLabel>
          <AxisLabel align="right">{t('state.known')}</AxisLabel>
        </View>
      </Touchable>
      {isExplaining && <LadderExplanation stepCounts={stepCounts} onClose={() => setExplaining(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { ...row, gap: space.xs, paddingHorizontal: 2 },
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  step: { flex: 1 },
  count: { color: colors.surface, fontSize: 12, textAlign: 'center' },
  longCount: { fontSize: 10, marginHorizontal: -4 },
  bar: { marginHorizontal: 2, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  axis: { flexDirection: 'row', paddingTop: 2, paddingHorizontal: 2 },
  axisLabel: { flex: 1, color: colors.surface, fontSize: 12 },
});
