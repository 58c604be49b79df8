import * as fc from 'fast-check';
import { buildDeck } from '../../src/domain/deck';
import { answerCard } from '../../src/domain/ladder';
import { shiftOutOfQuietHours } from '../../src/domain/quietHours';
import { DEFAULT_SETTINGS, EMPTY_LOG, logAsOf, nextReminder } from '../../src/domain/reminder';
import { syncReminder } from '../../src/store/reminderSync';
import { DAY, HOUR, makeRecord, minutesAfter, START } from '../support/records';
import { deferred, settle, startWith } from './support/memoryDevice';

jest.mock('../../src/services/log');

// Times without an offset are Paris time.
const timeZone = 'Europe/Paris';
const ON = { ...DEFAULT_SETTINGS, remindersOn: true, timeZone };
const dueAt = (time) => makeRecord(time, { step: 1, dueIn: (new Date(time) - START) / 60_000 });

describe('quiet hours', () => {
  test.each([
    ['22:00', '07:00', '2027-05-03T21:59:59', '2027-05-03T21:59:59'],
    ['22:00', '07:00', '2027-05-03T22:00', '2027-05-04T07:00'],
    ['22:00', '07:00', '2027-05-04T06:59:59', '2027-05-04T07:00'],
    ['22:00', '07:00', '2027-05-04T07:00:30', '2027-05-04T07:00:30'],
    ['13:00', '15:30', '2027-05-04T14:00', '2027-05-04T15:30'],
    ['13:00', '15:30', '2027-05-04T23:00', '2027-05-04T23:00'],
    ['08:00', '08:00', '2027-05-04T08:00', '2027-05-04T08:00'],
    ['22:00', '02:30', '2027-10-31T02:15+01:00', '2027-10-31T02:30+01:00'],
    ['22:00', '02:30', '2027-10-31T01:15+02:00', '2027-10-31T02:30+02:00'],
    ['22:00', '02:30', '2027-03-28T01:15+01:00', '2027-03-28T03:30+02:00'],
  ])('%s to %s move %s to %s', (quietStart, quietEnd, from, to) => {
    expect(shiftOutOfQuietHours(new Date(from), { quietStart, quietEnd, timeZone })).toEqual(new Date(to));
  });

  test('Paris, 2027-03-27 12:00, plus 24 hours: due 13:00 on the 28th, and quiet hours still end at 07:00', () => {
    const card = answerCard(dueAt('2027-03-27T12:00').card, 'know', new Date('2027-03-27T12:00'));
    expect(new Date(card.dueAt)).toEqual(new Date('2027-03-28T13:00+02:00'));
    expect(shiftOutOfQuietHours(new Date('2027-03-27T23:00'), ON)).toEqual(
      new Date('2027-03-28T07:00+02:00'),
    );
  });
});

describe('the next reminder', () => {
  const nextReminderAt = (deck, settings, now, log = EMPTY_LOG) =>
    nextReminder(deck, settings, logAsOf(log, now), now)?.date ?? null;
  const clockTime = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:30`);

  test('still announces a card that came due during these quiet hours', () => {
    const deck = buildDeck(['2027-05-03T12:00', '2027-05-03T23:30', '2027-05-04T09:00'].map(dueAt));
    expect(nextReminderAt(deck, ON, new Date('2027-05-03T23:45'))).toEqual(new Date('2027-05-04T07:00'));
    expect(nextReminderAt(deck, DEFAULT_SETTINGS, START)).toBeNull();
  });

  test('is the earliest shifted due time that is still ahead', () => {
    const dueTimes = fc.array(fc.integer({ min: -2 * DAY, max: 2 * DAY }));
    const property = fc.property(dueTimes, clockTime, clockTime, (times, quietStart, quietEnd) => {
      const settings = { ...ON, quietStart, quietEnd };
      const deck = buildDeck(times.map((dueIn, index) => makeRecord(`p${index}`, { step: 1, dueIn })));
      const ahead = times
        .map((minutes) => shiftOutOfQuietHours(minutesAfter(minutes), settings))
        .filter((time) => time > START);
      expect(nextReminderAt(deck, settings, START)).toEqual(ahead.sort((a, b) => a - b)[0] ?? null);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });

  test('announces a card exactly once, after it is due and outside quiet hours, however they move', () => {
    const move = fc.record({ quietStart: clockTime, quietEnd: clockTime, minutes: fc.nat(12 * HOUR) });
    const property = fc.property(fc.integer({ min: 1, max: DAY }), fc.array(move), (dueIn, moves) => {
      const deck = buildDeck([makeRecord('Daisy', { step: 1, dueIn })]);
      const fired = [];
      let [log, now] = [EMPTY_LOG, START];
      for (const { minutes, ...hours } of [...moves, { minutes: 3 * DAY }]) {
        const settings = { ...ON, ...hours };
        const next = nextReminder(deck, settings, log, now);
        now = minutesAfter(minutes, now);
        log = logAsOf({ ...log, pending: next && { dueAt: next.dueAt, firesAt: next.date.getTime() } }, now);
        if (next?.date <= now) fired.push([next.date, settings]);
      }
      expect(fired).toHaveLength(1);
      const [[date, settings]] = fired;
      expect(date >= minutesAfter(dueIn)).toBe(true);
      expect(shiftOutOfQuietHours(date, settings)).toEqual(date);
    });
    fc.assert(property, { seed: 7, numRuns: 500 });
  });

  test('is not silenced by one that fired before the clock was set back a year', () => {
    const log = { firedAt: minutesAfter(365 * DAY).getTime(), pending: null };
    const deck = buildDeck([dueAt('2027-05-03T12:00')]);
    expect(nextReminderAt(deck, ON, START, log)).toEqual(new Date('2027-05-03T12:00'));
  });
});

describe('keeping the system in step', () => {
  async function startSyncing(schedule, logStorage) {
    const app = await startWith([
      makeRecord('a', { step: 1 }),
      makeRecord('b', { step: 0 }),
      makeRecord('c', { step: 4 }),
    ]);
    const system = { pending: null };
    const reminders = {
      async schedule(date) {
        await schedule();
        system.pending = date;
        return date.getTime();
      },
      cancel: async () => (system.pending = null),
      dismiss: async () => {},
    };
    const storage = { ...app.device.storage, ...logStorage };
    const sync = syncReminder({
      store: app.store,
      storage,
      reminders,
      now: app.device.now,
      deviceTimeZone: () => timeZone,
    });
    await app.actions.changeSettings({ remindersOn: true });
    return { ...app, ...sync, system };
  }

  test('is right when answers come faster than scheduling finishes', async () => {
    const calls = [];
    const app = await startSyncing(() => calls[calls.push(deferred()) - 1].promise);
    for (const { card } of app.deck().records) await app.actions.answer(card, 'know');
    while (calls.length > 0) {
      calls.pop().resolve();
      await settle();
    }
    expect(app.system.pending).toEqual(minutesAfter(HOUR));
  });

  const fail = () => Promise.reject(new Error('disk I/O error'));

  test.each([
    ['cannot be read', { getItem: fail }],
    ['cannot be written', { setItem: fail }],
    ['was cut short', { getItem: async () => '{"version":1,"fired' }],
    ['holds no times', { getItem: async () => '{"version":1,"firedAt":"never","pending":null}' }],
  ])('still schedules when its log %s', async (_, logStorage) => {
    const app = await startSyncing(async () => {}, logStorage);
    await app.actions.answer(app.deck().records[0].card, 'know');
    await settle();
    expect([app.store.getState().reminderError, app.system.pending]).toEqual([null, minutesAfter(DAY)]);
  });

  test('reports a failure, and clears it once scheduling works again', async () => {
    const schedule = jest.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue();
    const app = await startSyncing(schedule);
    await app.actions.answer(app.deck().records[0].card, 'know');
    await settle();
    expect(app.store.getState().reminderError.code).toBe('reminderFailed');
    await app.resync();
    expect([app.store.getState().reminderError, app.system.pending]).toEqual([null, minutesAfter(DAY)]);
  });
});
