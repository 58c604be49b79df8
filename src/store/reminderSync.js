import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';
import { nextReminderAt } from '../domain/reminder';

/**
 * Keeps the one pending reminder in step with the store. Calls to the system run in turn and each reads
 * the newest state, so a slow one cannot bring back an old time. `resync` asks the system again.
 */
export function syncReminder({ store, reminders, now }) {
  const oneAtATime = new Mutex();
  let pendingTime;

  function update({ force }) {
    return oneAtATime.runExclusive(async () => {
      const { status, deck, settings } = store.getState();
      if (status !== 'ready') return;
      const date = nextReminderAt(deck, settings, now());
      const time = date?.getTime() ?? null;
      if (time === pendingTime && !force) return;
      try {
        await (date ? reminders.schedule(date) : reminders.cancel());
        pendingTime = time;
        store.setState({ reminderError: null });
      } catch (cause) {
        pendingTime = undefined;
        store.setState({ reminderError: new AppError('reminderFailed', { cause }) });
      }
    });
  }

  const stop = store.subscribe((state, before) => {
    if (state.deck !== before.deck || state.settings !== before.settings) update({ force: false });
  });
  return { stop, resync: () => update({ force: true }) };
}
