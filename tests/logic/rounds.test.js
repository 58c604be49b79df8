import { SORT_QUEUE } from '../../src/domain/queue';
import { roundProgress } from '../../src/domain/sitting';
import { summariseSitting } from '../../src/domain/sittingSummary';
import { makeBacklog, makeRecord } from '../support/records';
import { openSitting } from './support/review';

async function review(size) {
  const app = await openSitting(makeBacklog(size));
  const state = app.sitting.getState;
  return { ...app, state, bar: () => roundProgress(state()), summary: () => summariseSitting(state()) };
}

test.each([
  [30, { done: 0, size: 20 }, true],
  [29, { done: 0, size: 29 }, false],
])('with %i due the bar starts at %j, and a pause after 20 answers is %s', async (size, start, isPaused) => {
  const { answerMany, state, bar } = await review(size);
  expect(bar()).toEqual(start);
  await answerMany(20);
  expect(state()).toMatchObject({ isPaused, left: size - 20 });
});

test('a pause lasts until Keep going, whatever the clock does, and takes no answer', async () => {
  const { controls, answerMany, wait, view, bar } = await review(100);
  await answerMany(19);
  await controls.answer('dontKnow');
  await wait(10);
  await controls.answer('know');
  expect([view().name, view().left, bar()]).toEqual([undefined, 81, { done: 20, size: 20 }]);
  await controls.keepGoing();
  expect([view().name, bar()]).toEqual(['Plant 19', { done: 0, size: 20 }]);
});

test('Undo crosses a pause, from within it and from the next round', async () => {
  const { controls, answerMany, state, view, bar } = await review(100);
  await answerMany(20);
  await controls.undo();
  expect([view().name, bar()]).toEqual(['Plant 19', { done: 19, size: 20 }]);
  await controls.answer('know');
  expect(state().isPaused).toBe(true);
  await controls.keepGoing();
  await controls.undo();
  expect([view().name, bar()]).toEqual(['Plant 19', { done: 19, size: 20 }]);
});

test('Undo for a plant deleted during the pause keeps the pause, and the next round is whole', async () => {
  const { controls, actions, answerMany, state, bar } = await review(100);
  await answerMany(20);
  await actions.deletePlant('plant-19');
  await controls.undo();
  expect(state()).toMatchObject({ isPaused: true, error: { code: 'plantGone' } });
  await controls.keepGoing();
  await controls.answer('know');
  expect(bar()).toEqual({ done: 1, size: 20 });
});

test('a pause sums up its round, and the end the whole sitting, counting each plant once', async () => {
  const { controls, answerMany, wait, summary } = await review(50);
  await answerMany(3, 'dontKnow');
  await answerMany(17);
  expect(summary()).toMatchObject({ named: 17, asked: 20, rateBefore: 0, isWorthCelebrating: false });
  await wait(5);
  await controls.keepGoing();
  await answerMany(19);
  await controls.answer('dontKnow');
  expect(summary()).toMatchObject({
    named: 16,
    asked: 17,
    rateBefore: 34,
    missed: [{ plant: { id: 'plant-36' } }],
  });
  await controls.keepGoing();
  await answerMany(13);
  expect(summary()).toMatchObject({ named: 46, asked: 50, rateBefore: 0, missed: { length: 4 } });
});

test.each([
  [4, 1, 0, true],
  [3, 1, 0, false],
  [1, 4, 0, false],
  [5, 0, 1, false],
  [0, 0, 0, false],
])('%i named, %i missed and %i skipped is worth confetti: %s', async (named, missed, skipped, expected) => {
  const { controls, answerMany, summary } = await review(named + missed + skipped);
  await answerMany(named);
  await answerMany(missed, 'dontKnow');
  await controls.skip();
  expect(summary().isWorthCelebrating).toBe(expected);
});

test('Sort new moves straight on past 20', async () => {
  const unsorted = Array.from({ length: 40 }, (_, index) => makeRecord(`Plant ${index}`));
  const { answerMany, sitting } = await openSitting(unsorted, SORT_QUEUE);
  await answerMany(21);
  expect(roundProgress(sitting.getState())).toEqual({ done: 21, size: 40 });
});
