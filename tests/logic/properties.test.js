import { addDays } from 'date-fns/addDays';
import * as fc from 'fast-check';
import { buildDeck, countDue, findRecord } from '../../src/domain/deck';
import { previewWait } from '../../src/domain/ladder';
import { achievementRate, forecastRates } from '../../src/domain/rate';
import { DAY, makeRecord, minutesAfter, START } from '../support/records';
import { startApp, startWith } from './support/memoryDevice';
import { naiveAnswer, naiveNewCard, naiveQueue, naiveRate } from './support/naiveRules';

const PLANTS = 4;
const RUNS = { seed: 20270503, numRuns: 200 };

const plant = fc.nat(PLANTS - 1);
const mostlyKnows = fc.nat(9).map((roll) => roll > 0);
const answer = fc.record({
  kind: fc.constant('answer'),
  plant,
  knows: mostlyKnows,
  waitsUntilDue: fc.boolean(),
});
const clockChange = fc.record({
  kind: fc.constant('clock'),
  minutes: fc.oneof(fc.constantFrom(4, 5, 60, DAY), fc.integer({ min: -400 * DAY, max: 100 * DAY })),
});
const other = fc.record({ kind: fc.constantFrom('reset', 'restart'), plant });
const steps = (...choices) => fc.array(fc.oneof(...choices), { maxLength: 150, size: 'max' });
const often = (arbitrary) => ({ arbitrary, weight: 24 });

const startUnsorted = () => startWith(Array.from({ length: PLANTS }, (_, index) => makeRecord(`p${index}`)));
const cardOf = (app, index) => findRecord(app.deck(), `p${index}`).card;
const resultOf = (step) => (step.knows ? 'know' : 'dontKnow');

function moveClock(app, step) {
  if (step.kind === 'clock') app.device.wait(step.minutes);
  const dueAt = step.waitsUntilDue && cardOf(app, step.plant).dueAt;
  if (dueAt) app.device.time = new Date(dueAt);
}

/** Resolves to the answer, or to null when it is refused as early. */
const tryAnswer = (app, step) =>
  app.actions.answer(cardOf(app, step.plant), resultOf(step)).catch((error) => {
    if (error.code !== 'notDue') throw error;
    return null;
  });

test('random answers, waits and clock changes agree with a naive reading of the rules', async () => {
  const stepsReached = new Set();
  const property = fc.asyncProperty(
    steps(often(answer), { arbitrary: clockChange, weight: 4 }, other),
    async (run) => {
      let app = await startUnsorted();
      const naive = Array.from({ length: PLANTS }, naiveNewCard);
      for (const step of run) {
        moveClock(app, step);
        const now = app.device.time;
        if (step.kind === 'restart') app = await startApp(app.device);
        if (step.kind === 'reset') {
          await app.actions.resetProgress(`p${step.plant}`);
          naive[step.plant] = naiveNewCard();
        }
        if (step.kind === 'answer') {
          const expected = naiveAnswer(naive[step.plant], step.knows, now.getTime());
          expect((await tryAnswer(app, step)) === null).toBe(expected === null);
          if (expected && naive[step.plant].state === 'learning') stepsReached.add(expected.step);
          naive[step.plant] = expected ?? naive[step.plant];
        }
        const deck = app.deck();
        const cards = deck.records.map(({ card: { state, step: rung, dueAt, lapses } }) => ({
          state,
          step: rung,
          dueAt: dueAt && Date.parse(dueAt),
          lapses,
        }));
        expect(cards).toEqual(naive);
        expect(achievementRate(deck, now)).toBe(naiveRate(naive, now.getTime()));
        const queue = deck.schedule
          .slice(0, countDue(deck, now))
          .map(({ plant: { id } }) => Number(id.slice(1)));
        expect(queue).toEqual(naiveQueue(naive, now.getTime()));
      }
      expect(app.deck()).toEqual(buildDeck(app.deck().records));
    },
  );
  await fc.assert(property, RUNS);
  expect(stepsReached.size).toBe(11);
});

test('each preview equals its outcome, and undo returns the stored data to what it was', async () => {
  const property = fc.asyncProperty(steps(often(answer), clockChange), async (run) => {
    const app = await startUnsorted();
    const wayBack = [];
    for (const step of run) {
      moveClock(app, step);
      if (step.kind !== 'answer') continue;
      const rows = [...app.device.rows];
      const preview = previewWait(cardOf(app, step.plant), resultOf(step));
      const answered = await tryAnswer(app, step);
      if (!answered) continue;
      expect(new Date(answered.after.dueAt)).toEqual(minutesAfter(preview, app.device.time));
      wayBack.unshift({ answered, rows });
    }
    for (const { answered, rows } of wayBack) {
      await app.actions.undo(answered);
      expect([...app.device.rows]).toEqual(rows);
    }
    expect(app.deck().unsorted).toHaveLength(PLANTS);
  });
  await fc.assert(property, RUNS);
});

test('the forecast equals the rate on each later day', () => {
  const dueIn = fc.oneof(
    fc.integer({ min: -DAY, max: 40 * DAY }),
    fc.nat(31).map((days) => days * DAY),
  );
  const property = fc.property(fc.array(dueIn, { minLength: 1, maxLength: 300, size: 'max' }), (dueTimes) => {
    const deck = buildDeck(
      dueTimes.map((minutes, index) => makeRecord(`p${index}`, { step: 3, dueIn: minutes })),
    );
    const naive = dueTimes.map((minutes) => ({ state: 'learning', dueAt: minutesAfter(minutes).getTime() }));
    const laterRates = Array.from({ length: 31 }, (_, day) =>
      naiveRate(naive, addDays(START, day).getTime()),
    );
    expect(forecastRates(deck, START)).toEqual(laterRates);
  });
  fc.assert(property, RUNS);
});
