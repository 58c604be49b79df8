import { addDays } from 'date-fns/addDays';
import { countDue } from './deck';

const FORECAST_DAYS = 30;

/** The percentage of sorted cards that are not due, or null when none is sorted. */
export function achievementRate(deck, now) {
  const sorted = deck.schedule.length;
  if (sorted === 0) return null;
  const due = countDue(deck, now);
  const rate = Math.round((100 * (sorted - due)) / sorted);
  // 100% must mean every plant, though 299 of 300 rounds to it.
  return due > 0 ? Math.min(rate, 99) : rate;
}

/** The rate now and at this time on each of the next 30 days, if nothing is reviewed. */
export function forecastRates(deck, now) {
  return Array.from({ length: FORECAST_DAYS + 1 }, (_, day) => achievementRate(deck, addDays(now, day)));
}
