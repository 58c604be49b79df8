import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { countDue, nextDueAt } from '../../domain/deck';
import { movesThisWeek } from '../../domain/progress';
import { achievementRate } from '../../domain/rate';
import { useIsSideways } from '../../hooks/useIsSideways';
import { t } from '../../i18n';
import { formatDueMoment } from '../../i18n/time';
import { colors, radius, row, space } from '../../styles/theme';
import { Text } from '../Text';
import { LadderBars } from './LadderBars';
import { RateRing } from './RateRing';

// The longest word beside the ring. With less room than it needs, the words go under the ring.
const WORD_WIDTH = 126;

function Progress({ deck, now, style }) {
  const { climbed, slipped } = movesThisWeek(deck, now);
  return (
    <View style={[styles.progress, style]}>
      <LadderBars stepCounts={deck.stepCounts} />
      <View>
        {climbed + slipped > 0 && (
          <Text variant="label" style={styles.line}>
            {t('home.lastWeek', { climbed, slipped })}
          </Text>
        )}
        <Text variant="small" style={styles.line}>
          {countDue(deck, now) > 0
            ? t('home.nextNow')
            : t('home.nextAt', { time: formatDueMoment(nextDueAt(deck, now), now) })}
        </Text>
      </View>
    </View>
  );
}

/** What the learner remembers now, and how firmly. */
export function RateCard({ deck, now }) {
  const { fontScale } = useWindowDimensions();
  const isSideways = useIsSideways();
  const sorted = deck.schedule.length;
  return (
    <View style={[styles.card, isSideways && styles.sideBySide]}>
      <View style={[styles.rate, isSideways && styles.half]}>
        <RateRing rate={achievementRate(deck, now)} />
        <View style={[styles.words, { flexBasis: WORD_WIDTH * fontScale }]}>
          <Text variant="section" level={2} color={colors.surface}>
            {t('rate.title')}
          </Text>
          <Text color={colors.surface}>
            {sorted > 0
              ? t('home.remembered', { remembered: sorted - countDue(deck, now), sorted })
              : t('home.nothingSorted')}
          </Text>
        </View>
      </View>
      {sorted > 0 && <Progress deck={deck} now={now} style={isSideways && styles.half} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, borderRadius: radius.card, backgroundColor: colors.violet },
  sideBySide: { ...row, paddingVertical: space.m },
  half: { flex: 1 },
  rate: { ...row, flexWrap: 'wrap', justifyContent: 'center', gap: space.m },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xs, minWidth: Platform.select({ web: 'min-content' }) },
  progress: { gap: space.s },
  line: { color: colors.surface, fontSize: 14, textAlign: 'center' },
});
