import { StyleSheet, View } from 'react-native';
import { nextDueAt } from '../../domain/deck';
import { isDue } from '../../domain/ladder';
import { achievementRate } from '../../domain/rate';
import { summariseSitting } from '../../domain/sittingSummary';
import { formatRate, t } from '../../i18n';
import { formatCountdown, formatDueMoment } from '../../i18n/time';
import { colors, radius, space } from '../../styles/theme';
import { Text } from '../Text';
import { Confetti } from './Confetti';
import { Summary } from './Summary';

const COUNTDOWN_FROM_MS = 10 * 60_000;

function comeBackText(records, now) {
  const [{ card }, count] = [records[0], records.length];
  if (isDue(card, now)) return t('review.backNow', { count });
  return t('review.backFrom', { count, time: formatDueMoment(card.dueAt, now) });
}

function Score({ summary: { named, asked, comingBack, rateBefore }, deck, now }) {
  const rates = { before: formatRate(rateBefore), after: formatRate(achievementRate(deck, now)) };
  return (
    <View style={styles.card}>
      <Text variant="strong" level={2} style={styles.onCard}>
        <Text variant="display" style={styles.figure}>
          {t('review.score', { named, asked })}
        </Text>
        {`\n${t('review.firstTry')}`}
      </Text>
      <View>
        {comingBack.length > 0 && <Text style={styles.onCard}>{comeBackText(comingBack, now)}</Text>}
        <Text variant="small" style={styles.onCard}>
          {t('review.rateChange', rates)}
        </Text>
      </View>
    </View>
  );
}

export function ReviewSummary({ sitting, controls }) {
  const { deck, now, isPaused } = sitting;
  const summary = summariseSitting(sitting);
  const { named, asked } = summary;
  const nextDue = nextDueAt(deck, now);
  return (
    <>
      {summary.isWorthCelebrating && <Confetti />}
      <Summary
        sitting={sitting}
        controls={controls}
        score={asked > 0 && <Score summary={summary} deck={deck} now={now} />}
        spokenScore={asked > 0 && `${t('review.score', { named, asked })} ${t('review.firstTry')}`}
        closingLine={
          nextDue ? t('review.caughtUpUntil', { time: formatDueMoment(nextDue, now) }) : t('review.caughtUp')
        }
        missed={summary.missed}
      >
        {!isPaused && nextDue && nextDue - now <= COUNTDOWN_FROM_MS && (
          <Text
            role="timer"
            aria-live="none"
            variant="strong"
            color={colors.orangeText}
            style={styles.countdown}
          >
            {t('review.countdown', { countdown: formatCountdown(nextDue - now) })}
          </Text>
        )}
      </Summary>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.m, padding: space.l, borderRadius: radius.card, backgroundColor: colors.violet },
  onCard: { color: colors.surface, textAlign: 'center' },
  figure: { color: colors.surface, fontSize: 30 },
  countdown: { textAlign: 'center' },
});
