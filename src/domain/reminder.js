import bounds from 'binary-search-bounds';
import { shiftOutOfQuietHours } from './quietHours';

export const DEFAULT_SETTINGS = { remindersOn: false, quietStart: '22:00', quietEnd: '07:00' };

/**
 * The earliest due time still ahead after its shift out of quiet hours, or null. A card that came
 * due during tonight's quiet hours still counts, since nothing has announced it yet.
 */
export function nextReminderAt(deck, settings, now) {
  if (!settings.remindersOn) return null;
  const remindAt = ({ card }) => shiftOutOfQuietHours(new Date(card.dueAt), settings);
  const record = deck.schedule[bounds.gt(deck.schedule, now, (each, time) => remindAt(each) - time)];
  return record ? remindAt(record) : null;
}
