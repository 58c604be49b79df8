import bounds from 'binary-search-bounds';
import { shiftOutOfQuietHours } from './quietHours';

export const DEFAULT_SETTINGS = { remindersOn: false, quietStart: '22:00', quietEnd: '07:00' };

/**
 * A log says when the last reminder fired, and which one is pending: { dueAt, firesAt }, all in epoch
 * milliseconds. Quiet hours can move, so they alone cannot tell which cards have been announced.
 */
export const EMPTY_LOG = { firedAt: 0, pending: null };

export function logAsOf({ firedAt, pending }, now) {
  if (pending && pending.firesAt <= now) return { firedAt: pending.firesAt, pending: null };
  // A clock that was set back must not silence the cards ahead.
  return { firedAt: Math.min(firedAt, now), pending };
}

/**
 * The earliest due time that is owed a reminder and the date to give it, as { dueAt, date }, or null. A card is
 * owed one if it comes due after the last, and its time out of quiet hours is ahead or the pending one is for it.
 */
export function nextReminder(deck, settings, { firedAt, pending }, now) {
  if (!settings.remindersOn) return null;
  const dueTimeOf = ({ card }) => Date.parse(card.dueAt);
  const outOfQuietHours = (time) => shiftOutOfQuietHours(new Date(time), settings);
  const pendingFrom = pending?.dueAt ?? Infinity;
  const isOwed = (time) => time > firedAt && (time >= pendingFrom || outOfQuietHours(time) > now);

  const record = deck.schedule[bounds.gt(deck.schedule, null, (each) => (isOwed(dueTimeOf(each)) ? 1 : -1))];
  if (!record) return null;
  const dueAt = dueTimeOf(record);
  return { dueAt, date: outOfQuietHours(Math.max(dueAt, now)) };
}
