import { findRecord } from '../../src/domain/deck';
import { REVIEW_QUEUE } from '../../src/domain/queue';
import { GUARD_MS } from '../../src/domain/tapGuard';
import { createSitting } from '../../src/store/sitting';
import { DAY, makeRecord } from '../support/records';
import { deferred, settle, startApp, startWith } from './support/memoryDevice';

const due = (name, dueIn) => makeRecord(name, { step: 6, dueIn });

async function review(records = [due('Aster', -2), due('Betony', -1)]) {
  const app = await startWith(records);
  const { sitting, controls } = createSitting({ ...app, ...app.device, queue: REVIEW_QUEUE });
  app.store.subscribe(controls.refresh);
  const pause = (milliseconds = GUARD_MS) => (app.device.ticks += milliseconds);
  const press = (control, ...args) => controls[control](...args).then(() => pause());
  const view = () => {
    const { shown, left, isRevealed, error } = sitting.getState();
    return { name: shown?.plant.displayName, left, isRevealed, error: error?.code };
  };
  return { ...app, sitting, controls, pause, press, view };
}

test('Reveal tapped twice, 80 ms apart: revealed, nothing answered', async () => {
  const { controls, pause, view, sitting } = await review();
  await controls.reveal();
  pause(80);
  await controls.answer('know');
  expect([view(), sitting.getState().answers]).toEqual([{ name: 'Aster', left: 2, isRevealed: true }, []]);
});

test('an answer tapped twice while the write is slow: one answer, and the next card is untouched and hidden', async () => {
  const { controls, device, pause, view, deck } = await review();
  const write = deferred();
  const { setItem } = device.storage;
  device.storage.setItem = (...args) => write.promise.then(() => setItem(...args));
  const taps = [controls.answer('know')];
  await settle();
  pause(2000);
  taps.push(controls.answer('know'));
  write.resolve();
  await Promise.all(taps);
  await controls.reveal();
  expect(view()).toEqual({ name: 'Betony', left: 1, isRevealed: false });
  expect(deck().records.map(({ card }) => card.step)).toEqual([7, 6]);
});

test('tapping every 100 ms: accepted once the first guard ends', async () => {
  const { controls, pause, sitting } = await review();
  await controls.reveal();
  const answerCounts = [];
  for (let tap = 0; tap < 3; tap += 1) {
    pause(100);
    await controls.answer('know');
    answerCounts.push(sitting.getState().answers.length);
  }
  expect(answerCounts).toEqual([0, 0, 1]);
});

test('cards join at the back as they come due, and the count follows', async () => {
  const { controls, device, press, view } = await review([
    due('Aster', -2),
    due('Betony', -1),
    due('Clover', 3),
  ]);
  await press('answer', 'dontKnow');
  await press('reveal');
  device.wait(5);
  controls.refresh();
  expect(view()).toEqual({ name: 'Betony', left: 3, isRevealed: true });
  await press('answer', 'know');
  expect(view().name).toBe('Clover');
  await press('answer', 'know');
  expect(view()).toEqual({ name: 'Aster', left: 1, isRevealed: false });
});

test('undo goes back through the whole sitting, also after the last card', async () => {
  const { device, press, view } = await review();
  const before = new Map(device.rows);
  await press('answer', 'know');
  await press('answer', 'dontKnow');
  expect(view().name).toBeUndefined();
  await press('undo');
  expect(view()).toEqual({ name: 'Betony', left: 1, isRevealed: false });
  await press('undo');
  expect([view(), device.rows]).toEqual([{ name: 'Aster', left: 2, isRevealed: false }, before]);
});

test('the clock set back a year keeps the card on screen, and its early answer is refused', async () => {
  const { controls, device, press, view } = await review();
  const before = new Map(device.rows);
  device.wait(-365 * DAY);
  controls.refresh();
  expect(view()).toMatchObject({ name: 'Aster', left: 1 });
  await press('answer', 'know');
  expect([view(), device.rows]).toEqual([{ left: 0, isRevealed: false, error: 'notDue' }, before]);
});

test('a failed write keeps the revealed card, and a failed undo keeps its way back', async () => {
  const { device, press, view } = await review();
  const setItem = jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('I/O'));
  await press('reveal');
  await press('answer', 'know');
  expect(view()).toEqual({ name: 'Aster', left: 2, isRevealed: true, error: 'writeFailed' });
  await press('answer', 'know');
  setItem.mockRejectedValueOnce(new Error('I/O'));
  await press('undo');
  expect(view()).toMatchObject({ name: 'Betony', error: 'writeFailed' });
  await press('undo');
  expect(view()).toEqual({ name: 'Aster', left: 2, isRevealed: false });
});

test('undo does not take back what another tab did since', async () => {
  const { device, press, view, deck } = await review();
  await press('answer', 'know');
  await (await startApp(device)).actions.resetProgress('aster');
  await press('undo');
  expect([view().error, findRecord(deck(), 'aster').card.state]).toEqual(['cardChanged', 'unsorted']);
});

test('a skipped card is left as it is, and is counted at the end', async () => {
  const { press, view, sitting, deck } = await review();
  await press('skip');
  expect(view()).toMatchObject({ name: 'Betony', left: 1 });
  await press('answer', 'know');
  expect([view().left, sitting.getState().skippedCount, deck().records[0]]).toEqual([0, 1, due('Aster', -2)]);
});
