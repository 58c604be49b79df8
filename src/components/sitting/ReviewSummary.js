import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { findRecord, nextDueAt } from '../../domain/deck';
import { achievementRate } from '../../domain/rate';
import { useClock } from '../../hooks/useClock';
import { formatRate, t } from '../../i18n';
import { formatCountdown, formatMoment } from '../../i18n/time';
import { centred, colors, radius, space } from '../../styles/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { SittingEnd } from './SittingEnd';

const COUNTDOWN_FROM_MS = 10 * 60_000;

function Countdown({ deck, until, onEnd }) {
  const remaining = until - useClock(deck, 1000);
  // The sitting's own timer does not notice the device's clock being set forward.
  useEffect(() => {
    if (remaining <= 0) onEnd();
  }, [remaining, onEnd]);
  return (
    <Text role="timer" variant="strong" color={colors.orangeText} style={styles.countdown}>
      {t('review.countdown', { countdown: formatCountdown(Math.max(0, remaining)) })}
    </Text>
  );
}

function RateChange({ before, after }) {
  const rates = { before: formatRate(before), after: formatRate(after) };
  return (
    <View accessible role="img" aria-label={t('sitting.rateChange', rates)} style={styles.rateCard}>
      <Text color={colors.surface}>{t('rate.title')}</Text>
      <View style={styles.rates}>
        <Text variant="display" color={colors.surface}>
          {rates.before}
        </Text>
        <Icon name="arrow-forward" color={colors.surface} />
        <Text variant="display" color={colors.surface}>
          {rates.after}
        </Text>
      </View>
    </View>
  );
}

function missedPlants({ answers, deck }) {
  const ids = new Set(
    answers.filter(({ result }) => result === 'dontKnow').map(({ after }) => after.plantId),
  );
  return [...ids].flatMap((id) => findRecord(deck, id)?.plant ?? []);
}

export function ReviewSummary({ state, controls }) {
  const { deck, moment, answers, rateBefore } = state;
  const nextDue = nextDueAt(deck, moment);
  const missed = missedPlants(state);
  return (
    <SittingEnd
      state={state}
      controls={controls}
      heading={
        nextDue ? t('review.caughtUpUntil', { time: formatMoment(nextDue, moment) }) : t('review.caughtUp')
      }
      below={
        nextDue &&
        nextDue - moment <= COUNTDOWN_FROM_MS && (
          <Countdown deck={deck} until={nextDue} onEnd={controls.refresh} />
        )
      }
      missLabel={t('review.missed')}
      plants={missed}
    >
      {answers.length > 0 && <RateChange before={rateBefore} after={achievementRate(deck, moment)} />}
      {missed.length > 0 && (
        <Text variant="section" level={3}>
          {t('review.missedPlants')}
        </Text>
      )}
    </SittingEnd>
  );
}

const styles = StyleSheet.create({
  countdown: { textAlign: 'center' },
  rateCard: {
    ...centred,
    gap: space.xs,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.violet,
  },
  rates: { ...centred, flexDirection: 'row', flexWrap: 'wrap', gap: space.m },
});
