import { EMPTY_LOG } from '../domain/reminder';
import { logError } from '../services/log';
import { encode } from './format';

const LOG_KEY = 'flowers/reminder';

function decodeLog(text) {
  if (!text) return EMPTY_LOG;
  const { firedAt, pending } = JSON.parse(text);
  const times = pending === null ? [firedAt] : [firedAt, pending.dueAt, pending.firesAt];
  return times.every(Number.isFinite) ? { firedAt, pending } : EMPTY_LOG;
}

/** Keeps the reminders' log across restarts. Storage trouble must not cost a reminder, so neither call fails. */
export function createReminderLog(storage) {
  let current;
  return {
    async read() {
      try {
        current ??= decodeLog(await storage.getItem(LOG_KEY));
      } catch (error) {
        logError('reading the reminder log', error);
        current = EMPTY_LOG;
      }
      return current;
    },

    async write(log) {
      if (encode(log) === encode(current)) return;
      current = log;
      try {
        await (log === EMPTY_LOG ? storage.removeItem(LOG_KEY) : storage.setItem(LOG_KEY, encode(log)));
      } catch (error) {
        logError('writing the reminder log', error);
      }
    },
  };
}
