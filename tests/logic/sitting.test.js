import { findRecord } from '../../src/domain/deck';
import { DAY, makeBacklog, makeRecord } from '../support/records';
import { deferred, settle, startApp } from './support/memoryDevice';
import { openSitting } from './support/review';

const due = (name, dueIn) => makeRecord(name, { step: 6, dueIn });
const review = (records = [due('Aster', -2), due('Betony', -1)]) => openSitting(records);

test('while a write is slow nothing else acts: one answer, and the next card is untouched and hidden', async () => {
  const { controls, device, view, deck } = await review();
  const write = deferred();
  const { setItem } = device.storage;
  device.storage.setItem = (...args) => write.promise.then(() => setItem(...args));
  const taps = [controls.answer('know')];
  await settle();
  taps.push(controls.answer('know'), controls.skip(), controls.reveal());
  expect(view()).toEqual({ name: 'Aster', left: 2, isRevealed: false });
  write.resolve();
  await Promise.all(taps);
  expect(view()).toEqual({ name: 'Betony', left: 1, isRevealed: false });
  expect(deck().records.map(({ card }) => card.step)).toEqual([7, 6]);
});

test('an answer changes the screen once, with its card and its count together', async () => {
  const { controls, sitting } = await review();
  const screens = [];
  sitting.subscribe(({ shown, answers }) => screens.push([shown.plant.displayName, answers.length]));
  await controls.answer('know');
  expect(screens).toEqual([['Betony', 1]]);
});

test('with 100 due, a miss at card 6 is next once its 5 minutes are up, and not before', async () => {
  const { controls, answerMany, wait, view } = await review(makeBacklog(100));
  await answerMany(5);
  await controls.answer('dontKnow');
  await wait(4.99);
  await controls.answer('know');
  await controls.reveal();
  await wait(0.01);
  expect(view()).toEqual({ name: 'Plant 7', left: 94, isRevealed: true });
  await controls.answer('know');
  expect(view()).toEqual({ name: 'Plant 5', left: 93, isRevealed: false });
});

test('any other card joins at the back, also one missed in an earlier sitting', async () => {
  const records = [
    due('Aster', -2),
    due('Betony', -1),
    makeRecord('Clover', { step: 0, dueIn: 3, lapses: 1 }),
  ];
  const { controls, wait, view } = await review(records);
  await wait(5);
  await controls.answer('know');
  expect(view()).toEqual({ name: 'Betony', left: 2, isRevealed: false });
});

test('an edit leaves the card on screen revealed, with what was typed', async () => {
  const { controls, actions, sitting, view } = await review();
  controls.type(' astra ');
  await controls.reveal();
  await actions.editPlant('aster', { fields: { displayName: 'Sea aster' } });
  expect([view(), sitting.getState().typed]).toEqual([
    { name: 'Sea aster', left: 2, isRevealed: true },
    'astra',
  ]);
});

test('a message does not outlast the card that it was about', async () => {
  const { controls, wait, view } = await review();
  await wait(-DAY);
  await controls.answer('know');
  await wait(1);
  expect(view().error).toBe('notDue');
  await wait(DAY);
  expect(view()).toEqual({ name: 'Aster', left: 2, isRevealed: false });
});

test('undo goes back through the whole sitting, also after the last card', async () => {
  const { device, controls, view } = await review();
  const before = new Map(device.rows);
  await controls.answer('know');
  await controls.answer('dontKnow');
  expect(view().name).toBeUndefined();
  await controls.undo();
  expect(view()).toEqual({ name: 'Betony', left: 1, isRevealed: false });
  await controls.undo();
  expect([view(), device.rows]).toEqual([{ name: 'Aster', left: 2, isRevealed: false }, before]);
});

test('the clock set back a year keeps the card on screen, and its early answer is refused', async () => {
  const { device, controls, view } = await review();
  const before = new Map(device.rows);
  device.wait(-365 * DAY);
  controls.refresh();
  expect(view()).toMatchObject({ name: 'Aster', left: 1 });
  await controls.answer('know');
  expect([view(), device.rows]).toEqual([{ left: 0, isRevealed: false, error: 'notDue' }, before]);
});

test('a failed write keeps the revealed card, and a failed undo keeps its way back', async () => {
  const { device, controls, view } = await review();
  const setItem = jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('I/O'));
  await controls.reveal();
  await controls.answer('know');
  expect(view()).toEqual({ name: 'Aster', left: 2, isRevealed: true, error: 'writeFailed' });
  await controls.answer('know');
  setItem.mockRejectedValueOnce(new Error('I/O'));
  await controls.undo();
  expect(view()).toMatchObject({ name: 'Betony', error: 'writeFailed' });
  await controls.undo();
  expect(view()).toEqual({ name: 'Aster', left: 2, isRevealed: false });
});

test('undo does not take back what another tab did since', async () => {
  const { device, controls, view, deck } = await review();
  await controls.answer('know');
  await (await startApp(device)).actions.resetProgress('aster');
  await controls.undo();
  expect([view().error, findRecord(deck(), 'aster').card.state]).toEqual(['cardChanged', 'unsorted']);
});

test('a skipped card is left as it is, and is counted at the end', async () => {
  const { controls, view, sitting, deck } = await review();
  await controls.skip();
  expect(view()).toMatchObject({ name: 'Betony', left: 1 });
  await controls.answer('know');
  expect([view().left, sitting.getState().skippedCount, deck().records[0]]).toEqual([0, 1, due('Aster', -2)]);
});
