import * as fc from 'fast-check';
import { summariseSitting } from '../../src/domain/sittingSummary';
import { makeRecord, minutesAfter } from '../support/records';
import { naiveAnswer, naiveQueue } from './support/naiveRules';
import { openSitting } from './support/review';

/** A sitting as the rules put it, over a plain list of cards. */
function createNaiveSitting(cards, clock) {
  const answers = [];
  const naive = { shown: undefined, isPaused: false };
  const due = () => naiveQueue(cards, clock());
  const wasMissed = (index) => answers.findLast((answer) => answer.index === index)?.knows === false;
  const next = () => (naive.isPaused ? undefined : (due().find(wasMissed) ?? due()[0]));
  naive.shown = next();

  function answer(knows) {
    if (naive.shown === undefined) return;
    answers.push({ index: naive.shown, knows, before: cards[naive.shown] });
    cards[naive.shown] = naiveAnswer(cards[naive.shown], knows, clock());
    naive.isPaused = answers.length % 20 === 0 && due().length >= 10;
    answers.at(-1).endedRound = naive.isPaused;
    naive.shown = next();
  }

  return Object.assign(naive, {
    due,
    know: () => answer(true),
    dontKnow: () => answer(false),
    wait: () => (naive.shown ??= next()),
    keepGoing() {
      naive.isPaused = false;
      naive.shown ??= next();
    },
    undo() {
      if (answers.length === 0) return;
      const { index, before } = answers.pop();
      cards[index] = before;
      Object.assign(naive, { shown: index, isPaused: false });
    },
    firstTries() {
      const isFirst = (given) => answers.find(({ index }) => index === given.index) === given;
      const roundStart = answers.slice(0, -1).findLastIndex(({ endedRound }) => endedRound) + 1;
      const ofRound = naive.isPaused ? answers.slice(roundStart).filter(isFirst) : [];
      const tries = ofRound.length > 0 ? ofRound : answers.filter(isFirst);
      return { asked: tries.length, named: tries.filter(({ knows }) => knows).length };
    },
  });
}

const weighted = (weight, arbitrary) => ({ weight, arbitrary });
const move = fc.oneof(
  weighted(8, fc.constant({ kind: 'know' })),
  weighted(4, fc.constant({ kind: 'dontKnow' })),
  weighted(3, fc.constant({ kind: 'undo' })),
  weighted(3, fc.constant({ kind: 'keepGoing' })),
  weighted(3, fc.record({ kind: fc.constant('wait'), minutes: fc.constantFrom(0.5, 1, 4, 5, 60) })),
);
const dueTimes = fc.array(fc.integer({ min: -300, max: 60 }), { maxLength: 70, size: 'max' });
const idOf = (index) => `p${String(index).padStart(2, '0')}`;

test('under any answers, undos and waits, no card is early or lost, and order and first tries are as ruled', async () => {
  const seen = { pauses: 0, missesAhead: 0 };
  const property = fc.asyncProperty(
    dueTimes,
    fc.array(move, { maxLength: 200, size: 'max' }),
    async (times, moves) => {
      const app = await openSitting(
        times.map((dueIn, index) => makeRecord(idOf(index), { step: index % 3, dueIn })),
      );
      const cards = times.map((dueIn, index) => ({
        state: 'learning',
        step: index % 3,
        dueAt: minutesAfter(dueIn).getTime(),
        lapses: 0,
      }));
      const naive = createNaiveSitting(cards, () => app.device.time.getTime());

      for (const { kind, minutes } of moves) {
        if (kind === 'wait') await app.wait(minutes);
        else await (app.controls[kind]?.() ?? app.controls.answer(kind));
        naive[kind]();

        const sitting = app.sitting.getState();
        const { asked, named } = summariseSitting(sitting);
        expect([sitting.shown?.plant.id, sitting.left, sitting.isPaused, { asked, named }]).toEqual([
          naive.shown === undefined ? undefined : idOf(naive.shown),
          naive.due().length,
          naive.isPaused,
          naive.firstTries(),
        ]);
        expect(sitting.shown ? Date.parse(sitting.shown.card.dueAt) <= app.device.time : true).toBe(true);
        expect(sitting.shown !== null || sitting.isPaused || sitting.left === 0).toBe(true);
        if (sitting.isPaused) seen.pauses += 1;
        if (kind === 'know' && naive.due().indexOf(naive.shown) > 0) seen.missesAhead += 1;
      }
      expect(app.deck().records.map(({ card }) => Date.parse(card.dueAt))).toEqual(
        cards.map(({ dueAt }) => dueAt),
      );
    },
  );
  // Shrinking a run this long takes many minutes.
  await fc.assert(property, { seed: 20270503, numRuns: 100, endOnFailure: true });
  expect(Math.min(seen.pauses, seen.missesAhead)).toBeGreaterThan(50);
});
