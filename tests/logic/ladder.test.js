import { buildDeck, nextDueAt } from '../../src/domain/deck';
import { answerCard, newCard } from '../../src/domain/ladder';
import { peekQueue, REVIEW_QUEUE, SORT_QUEUE } from '../../src/domain/queue';
import { achievementRate } from '../../src/domain/rate';
import { DAY, HOUR, makeRecord, minutesAfter, START } from '../support/records';

const iso = (minutes) => minutesAfter(minutes).toISOString();
const cardOn = (step, dueIn = 0) => makeRecord('Daisy', { step, dueIn }).card;

describe('answering', () => {
  test.each([
    ['a first "I know it"', newCard('daisy'), 'know', ['known', 10, 90 * DAY, 0]],
    ['a first "I don\'t know", which is no lapse', newCard('daisy'), 'dontKnow', ['learning', 0, 5, 0]],
    ['the first rung', cardOn(0), 'know', ['learning', 1, HOUR, 0]],
    ['the last rung', cardOn(9), 'know', ['known', 10, 90 * DAY, 0]],
    ['a known card after its 90 days', cardOn(10), 'know', ['known', 10, 90 * DAY, 0]],
    ['a missed known card', cardOn(10), 'dontKnow', ['learning', 0, 5, 1]],
    ['a card a year overdue, counted from now', cardOn(3, -365 * DAY), 'know', ['learning', 4, 4 * DAY, 0]],
  ])('%s', (_name, card, result, [state, step, wait, lapses]) => {
    const expected = { plantId: 'daisy', state, step, dueAt: iso(wait), lastAnsweredAt: iso(0), lapses };
    expect(answerCard(card, result, START)).toEqual(expected);
  });

  test.each(['know', 'dontKnow'])('refuses "%s" a millisecond early', (result) => {
    expect(() => answerCard(cardOn(2), result, new Date(START - 1))).toThrow('notDue');
  });
});

describe('the rate', () => {
  const deckOf = (fresh, due) =>
    buildDeck(
      Array.from({ length: fresh + due }, (_, n) => makeRecord(`p${n}`, { step: 2, dueIn: n < due ? 0 : 1 })),
    );

  test.each([
    [0, 0, null],
    [4, 0, 100],
    [3, 1, 75],
    [2, 1, 67],
    [299, 1, 99],
    [0, 5, 0],
  ])('of %i remembered and %i due is %s', (fresh, due, rate) => {
    expect(achievementRate(deckOf(fresh, due), START)).toBe(rate);
  });

  test('leaves unsorted plants out', () => {
    const deck = buildDeck([
      makeRecord('a'),
      makeRecord('b', { step: 10, dueIn: DAY }),
      makeRecord('c', { step: 4 }),
    ]);
    expect(achievementRate(deck, START)).toBe(50);
  });
});

describe('the queues', () => {
  const deck = buildDeck([
    makeRecord('later', { step: 1, dueIn: 1 }),
    makeRecord('tie-b', { step: 1, dueIn: -5 }),
    makeRecord('tie-a', { step: 1, dueIn: -5 }),
    makeRecord('tie-older', { step: 1, dueIn: -5, createdAt: iso(-999 * DAY) }),
    makeRecord('oldest', { step: 10, dueIn: -9 }),
    makeRecord('new'),
  ]);
  const peek = (queue, skippedIds) => peekQueue({ queue, deck, now: START, answers: [], skippedIds });

  test('order cards by due time, then age, then id', () => {
    expect(deck.schedule.map(({ plant }) => plant.id)).toEqual([
      'oldest',
      'tie-older',
      'tie-a',
      'tie-b',
      'later',
    ]);
    expect(nextDueAt(deck, START)).toEqual(minutesAfter(1));
  });

  test('pass over skipped plants, and count only those that are waiting', () => {
    const { front, ...counts } = peek(REVIEW_QUEUE, ['oldest', 'later', 'deleted']);
    expect([front[0].plant.id, front[1].plant.id, counts]).toEqual([
      'tie-older',
      'tie-a',
      { waiting: 3, skippedCount: 1 },
    ]);
  });

  test('offer only unsorted plants for sorting', () => {
    expect(peek(SORT_QUEUE, []).front).toMatchObject([{ plant: { id: 'new' } }]);
  });
});
