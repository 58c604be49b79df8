import { Mutex } from 'async-mutex';
import { AppError } from '../domain/AppError';
import { countDue } from '../domain/deck';
import { EMPTY_LOG, logAsOf, nextReminder } from '../domain/reminder';
import { logError } from '../services/log';
import { createReminderLog } from './reminderLog';

/**
 * Keeps the one pending reminder, and the tray, in step with the store. Calls to schedule run in turn and each
 * reads the newest state, so a slow one cannot bring back an old time. `resync` asks the system again.
 */
export function syncReminder({ store, storage, reminders, now, deviceTimeZone }) {
  const oneAtATime = new Mutex();
  const reminderLog = createReminderLog(storage);
  let planInForce = null;

  async function reschedule({ force }) {
    const log = logAsOf(await reminderLog.read(), now());
    const { status, deck, settings } = store.getState();
    if (status !== 'ready') return;
    const next = nextReminder(deck, { ...settings, timeZone: deviceTimeZone() }, log, now());
    const plan = JSON.stringify([settings.remindersOn, next]);
    if (plan === planInForce && !force) return;

    if (!next) await reminders.cancel();
    const pending = next && { dueAt: next.dueAt, firesAt: await reminders.schedule(next.date) };
    await reminderLog.write(settings.remindersOn ? { ...log, pending } : EMPTY_LOG);
    planInForce = plan;
    store.setState({ reminderError: null });
  }

  function reportFailure(cause) {
    logError('scheduling the reminder', cause);
    planInForce = null;
    store.setState({ reminderError: new AppError('reminderFailed', { cause }) });
  }

  const update = (options) => oneAtATime.runExclusive(() => reschedule(options).catch(reportFailure));

  const cardsToAnnounce = ({ deck, settings }) => (settings.remindersOn ? countDue(deck, now()) : 0);

  const stop = store.subscribe((state, before) => {
    if (state.deck === before.deck && state.settings === before.settings) return;
    update({ force: false });
    // The learner has dealt with a due card or switched reminders off, so the one in the tray has done its job.
    if (cardsToAnnounce(state) < cardsToAnnounce(before))
      reminders.dismiss().catch((error) => logError('dismissing the reminder', error));
  });
  return { stop, resync: () => update({ force: true }) };
}
