import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfDay } from 'date-fns/startOfDay';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { countDue } from './deck';
import { stepAt } from './history';
import { isOftenMissed } from './ladder';

const HOURS_IN_WEEK = 168;
const DAYS_COMING_UP = 7;
const MOST_MISSED = 5;
// A day more than the ladder's longest wait.
const HOURS_BEYOND_LADDER = 91 * 24;

/** How many sorted plants stand higher, and how many lower, than 168 hours ago. */
export function movesThisWeek(deck, now) {
  const weekAgo = addHours(now, -HOURS_IN_WEEK);
  const weekAgoText = weekAgo.toISOString();
  const moves = { climbed: 0, slipped: 0 };
  for (const record of deck.schedule) {
    if (record.card.lastAnsweredAt <= weekAgoText) continue;
    const change = record.card.step - stepAt(record, weekAgo, now);
    if (change > 0) moves.climbed += 1;
    if (change < 0) moves.slipped += 1;
  }
  return moves;
}

/** For the rest of today and each of the next 6 days in `timeZone`: its `end`, and how many `plants` come due. */
export function comingUp(deck, now, timeZone) {
  const today = startOfDay(toZonedTime(now, timeZone));
  const endOfDay = (day) => new Date(fromZonedTime(addDays(today, day + 1), timeZone) - 1);
  const ends = Array.from({ length: DAYS_COMING_UP }, (_, day) => endOfDay(day));
  return ends.map((end, day) => ({
    end,
    plants: countDue(deck, end) - countDue(deck, ends[day - 1] ?? now),
  }));
}

export function mostMissed(deck) {
  return deck.records
    .filter(({ card }) => card.state === 'learning' && isOftenMissed(card))
    .sort((a, b) => b.card.lapses - a.card.lapses)
    .slice(0, MOST_MISSED);
}

/** The records due further ahead than any answer could put them, had the clock been right. */
export const answeredUnderWrongClock = (deck, now) =>
  deck.schedule.slice(countDue(deck, addHours(now, HOURS_BEYOND_LADDER)));
