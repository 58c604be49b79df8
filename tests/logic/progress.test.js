import * as fc from 'fast-check';
import { buildDeck, findRecord } from '../../src/domain/deck';
import { answeredUnderWrongClock, comingUp, mostMissed, movesThisWeek } from '../../src/domain/progress';
import { DAY, HOUR, makeRecord, minutesAfter, START } from '../support/records';
import { startWith } from './support/memoryDevice';
import { naiveAnswer, naiveNewCard } from './support/naiveRules';

const RUNS = { seed: 20270503, numRuns: 100 };
const PLANTS = 4;
const WEEK_MS = 168 * 3_600_000;
// Summer time starts on 28 March in Paris.
const MID_MARCH = new Date('2027-03-19T10:00:00.000Z');

/** A diary lists each state that a card has been in, and since when. */
function naiveMoves(diaries, now) {
  const changes = diaries.map((diary) => {
    const sinceSorting = diary.slice(diary.findLastIndex(({ card }) => card.state === 'unsorted') + 1);
    const start = sinceSorting.findLast(({ since }) => since <= now - WEEK_MS) ?? sinceSorting[0];
    return start ? diary.at(-1).card.step - start.card.step : 0;
  });
  return {
    climbed: changes.filter((change) => change > 0).length,
    slipped: changes.filter((change) => change < 0).length,
  };
}

const move = fc.record({
  kind: fc.constantFrom('know', 'know', 'know', 'know', 'dontKnow', 'dontKnow', 'undo', 'reset'),
  plant: fc.nat(PLANTS - 1),
  minutes: fc.constantFrom(0, 5, HOUR, DAY, DAY, 3 * DAY, 7 * DAY - HOUR / 2, 7 * DAY),
});

test('climbed and slipped agree with a naive replay, through undo, reset and summer time', async () => {
  const totals = { climbed: 0, slipped: 0 };
  const property = fc.asyncProperty(fc.array(move, { maxLength: 80, size: 'max' }), async (moves) => {
    const app = await startWith(Array.from({ length: PLANTS }, (_, index) => makeRecord(`p${index}`)));
    app.device.time = MID_MARCH;
    const diaries = Array.from({ length: PLANTS }, () => [{ card: naiveNewCard() }]);
    for (const { kind, plant, minutes } of moves) {
      const now = app.device.wait(minutes);
      const diary = diaries[plant];
      const card = naiveAnswer(diary.at(-1).card, kind === 'know', now.getTime());
      if (kind === 'reset') {
        await app.actions.resetProgress(`p${plant}`);
        diary.push({ card: naiveNewCard() });
      } else if (kind === 'undo') {
        if (diary.at(-1).answer) await app.actions.undo(diary.pop().answer);
      } else if (card) {
        const answer = await app.actions.answer(findRecord(app.deck(), `p${plant}`).card, kind);
        diary.push({ card, since: now.getTime(), answer });
      }
      const expected = naiveMoves(diaries, now.getTime());
      expect(movesThisWeek(app.deck(), now)).toEqual(expected);
      totals.climbed += expected.climbed;
      totals.slipped += expected.slipped;
    }
  });
  await fc.assert(property, RUNS);
  expect(Math.min(totals.climbed, totals.slipped)).toBeGreaterThan(100);
});

test.each(['Europe/Paris', 'America/Santiago', 'Asia/Kathmandu', 'Pacific/Auckland'])(
  'the days ahead agree with a calendar in %s, through a change of its clocks',
  (timeZone) => {
    const calendar = new Intl.DateTimeFormat('sv', { timeZone });
    const dayNumber = (moment) => Date.parse(calendar.format(moment)) / 86_400_000;
    const quarters = (min, max) => fc.integer({ min: min * 96, max: max * 96 }).map((count) => count * 15);
    const dueTimes = fc.array(quarters(-1, 8), { maxLength: 200, size: 'max' });
    const property = fc.property(quarters(-45, -28), dueTimes, (start, waits) => {
      const now = minutesAfter(start);
      const records = waits.map((wait, index) => makeRecord(`p${index}`, { step: 2, dueIn: start + wait }));
      const daysAhead = waits
        .filter((wait) => wait > 0)
        .map((wait) => dayNumber(minutesAfter(wait, now)) - dayNumber(now));
      expect(comingUp(buildDeck(records), now, timeZone).map(({ plants }) => plants)).toEqual(
        [0, 1, 2, 3, 4, 5, 6].map((day) => daysAhead.filter((ahead) => ahead === day).length),
      );
    });
    fc.assert(property, RUNS);
  },
);

test('an answer dated 2099 does not count among the last 7 days', () => {
  const { card, ...record } = makeRecord('Aster', { step: 0, history: '4070908800000,d,l,3;' });
  const deck = buildDeck([{ ...record, card: { ...card, lastAnsweredAt: '2099-01-01T00:00:00.000Z' } }]);
  expect(movesThisWeek(deck, START)).toEqual({ climbed: 0, slipped: 0 });
});

test('the most missed are up to 5 learning plants with 3 lapses or more, most first', () => {
  const learning = (lapses) => makeRecord(`Missed ${lapses}`, { step: 2, lapses });
  const lapsesListed = (records) => mostMissed(buildDeck(records)).map(({ card }) => card.lapses);
  expect(lapsesListed([2, 3, 10].map(learning).concat(makeRecord('Known', { step: 10, lapses: 9 })))).toEqual(
    [10, 3],
  );
  expect(lapsesListed([3, 4, 5, 6, 7, 8].map(learning))).toEqual([8, 7, 6, 5, 4]);
});

test('only cards more than 91 days ahead are asked now, and they keep their step and history', async () => {
  const far = makeRecord('Aster', {
    step: 4,
    dueIn: 91 * DAY + 1,
    lapses: 2,
    history: '4070908800000,k,l,3;',
  });
  const near = makeRecord('Betony', { step: 10, dueIn: 91 * DAY });
  const app = await startWith([far, near]);
  expect(answeredUnderWrongClock(app.deck(), START)).toEqual([far]);
  await app.actions.askFarCardsNow();
  expect(app.deck().records).toEqual([{ ...far, card: { ...far.card, dueAt: START.toISOString() } }, near]);
});
