import { Mutex } from 'async-mutex';
import { encode, plantKey, SETTINGS_KEY } from '../../src/store/format';
import formatOne from '../fixtures/format-1.json';
import { makeRecord } from '../support/records';
import {
  breakRow,
  createDevice,
  deferred,
  deviceHolding,
  formFor,
  settle,
  startAndTidy,
  startApp,
} from './support/memoryDevice';

jest.mock('../../src/services/log');

const daisy = makeRecord('Daisy', { step: 6 });
const poppy = makeRecord('Poppy');
const DAISY = plantKey('daisy');
const failing = (message) => () => Promise.reject(new Error(message));

async function startWithSpares() {
  const app = await startAndTidy(deviceHolding([daisy, poppy]));
  await app.actions.changeSettings({ remindersOn: true });
  await settle();
  return app;
}

/** Holds back every write of a spare until the returned function is called. */
function holdSpares({ spareFiles }) {
  const gate = deferred();
  const { write } = spareFiles;
  spareFiles.write = (...args) => gate.promise.then(() => write(...args));
  return () => {
    gate.resolve();
    return settle();
  };
}

describe('a start', () => {
  test.each([
    ['an emptied database', ({ rows }) => rows.clear(), { plants: 2, settings: true }],
    ['a missing record', ({ rows }) => rows.delete(DAISY), { plants: 1, settings: false }],
    ['a damaged record', ({ rows }) => rows.set(DAISY, '{"ver'), { plants: 1, settings: false }],
    ['a record that throws', (device) => breakRow(device, DAISY), { plants: 1, settings: false }],
    ['damaged settings', ({ rows }) => rows.set(SETTINGS_KEY, '[]'), { plants: 0, settings: true }],
  ])('after %s puts everything back, and says so once', async (_name, damage, recovered) => {
    const { device, store } = await startWithSpares();
    const before = device.clone();
    damage(device);
    expect((await startAndTidy(device)).store.getState()).toEqual({ ...store.getState(), recovered });
    expect([device.rows, device.files]).toEqual([before.rows, before.files]);
    expect((await startAndTidy(device)).store.getState().recovered).toBeNull();
  });

  test('shows no empty deck before it has looked at the spares', async () => {
    const { device } = await startWithSpares();
    device.rows.clear();
    expect((await startApp(device)).deck().records).toEqual([daisy, poppy]);
  });

  test('in two tabs at once gives both the deck', async () => {
    const { device } = await startWithSpares();
    const lock = new Mutex();
    device.asOnlyWriter = (task) => lock.runExclusive(task);
    device.rows.clear();
    for (const tab of await Promise.all([startApp(device), startApp(device)]))
      expect(tab.deck().records).toEqual([daisy, poppy]);
  });

  test('puts no older spare over a record that another tab has just written', async () => {
    const { device, actions, deck } = await startApp(deviceHolding([poppy]));
    device.rows.set(DAISY, encode(daisy));
    device.spares.set(DAISY, encode(makeRecord('Daisy')));
    await actions.recover();
    expect(deck().records).toEqual([daisy, poppy]);
  });

  test('with a deck of format 1 waits for no spare, and makes them afterwards', async () => {
    const device = createDevice({ rows: new Map(Object.entries(formatOne)) });
    const calls = ['list', 'read', 'write'].map((name) => jest.spyOn(device.spareFiles, name));
    const { actions } = await startApp(device);
    expect(calls.flatMap(({ mock }) => mock.calls)).toEqual([]);
    await actions.refreshSpares();
    expect(Object.fromEntries(device.spares)).toEqual(formatOne);
  });

  test('renews a spare that is damaged or out of date, and no other', async () => {
    const { device } = await startWithSpares();
    device.spares.set(DAISY, encode(makeRecord('Daisy'))).set(SETTINGS_KEY, '{');
    const write = jest.spyOn(device.spareFiles, 'write');
    expect((await startAndTidy(device)).deck().records).toEqual([daisy, poppy]);
    expect([device.spares, write.mock.calls.length]).toEqual([device.rows, 2]);
  });

  test('leaves a record of a newer version untouched, and its spare', async () => {
    const { device } = await startWithSpares();
    device.rows.set(DAISY, '{"version":2}');
    const before = device.clone();
    const { store, actions } = await startAndTidy(device);
    expect(store.getState().unreadableIds).toEqual(['daisy']);
    await expect(actions.answer(daisy.card, 'know')).rejects.toThrow('plantUnreadable');
    expect([device.rows, device.spares, device.files]).toEqual([before.rows, before.spares, before.files]);
  });

  test('lists a lost plant whose spare is damaged, and keeps its picture', async () => {
    const { device } = await startWithSpares();
    device.rows.clear();
    device.spares.set(DAISY, '{"ver');
    expect((await startAndTidy(device)).store.getState().unreadableIds).toEqual(['daisy']);
    expect(device.files.size).toBe(2);
  });

  test('on a full disk opens the plants from their spares, to be answered once there is room', async () => {
    const { device } = await startWithSpares();
    device.rows.clear();
    device.storage.multiSet = failing('ENOSPC');
    const { actions, deck } = await startApp(device);
    await actions.answer(daisy.card, 'know');
    expect([deck().records.map(({ card }) => card.step), device.files.size]).toEqual([[7, 0], 2]);
  });
});

describe('tidying keeps the picture', () => {
  test('of a record that storage lists but has no value for', async () => {
    const device = deviceHolding([daisy]);
    device.rows.set(DAISY, null);
    expect((await startAndTidy(device)).store.getState().unreadableIds).toEqual(['daisy']);
    expect(device.files.size).toBe(1);
  });

  test.each([
    ['that only a spare uses', () => {}],
    ['of a spare that cannot be read', ({ spareFiles }) => (spareFiles.read = failing('I/O'))],
  ])('%s', async (_name, spoil) => {
    const { device } = await startWithSpares();
    device.rows.clear();
    device.spareFiles.list = failing('I/O');
    spoil(device);
    await (await startApp(device)).actions.tidyPictures();
    expect(device.files.size).toBe(2);
  });
});

describe('while a spare is being written', () => {
  test('an answer, a new picture and a setting do not wait, and the old picture stays', async () => {
    const { device, actions } = await startWithSpares();
    const release = holdSpares(device);
    await actions.answer(daisy.card, 'know');
    await actions.editPlant('daisy', formFor('Gowan'));
    await actions.changeSettings({ remindersOn: false });
    await settle();
    expect(device.files.has(daisy.plant.imageUri)).toBe(true);
    await release();
    expect([device.spares, device.files.has(daisy.plant.imageUri)]).toEqual([device.rows, false]);
  });

  test('for a deck that had none, an answer does not wait', async () => {
    const { device, actions } = await startApp(deviceHolding([daisy, poppy]));
    const release = holdSpares(device);
    const refreshing = actions.refreshSpares();
    await settle();
    await actions.answer(daisy.card, 'know');
    await Promise.all([release(), refreshing]);
    expect(device.spares).toEqual(device.rows);
  });

  test.each([
    ['deleted', 'deletePlant', [poppy]],
    ['erased', 'eraseAll', []],
  ])('a plant that is %s does not come back', async (_name, action, left) => {
    const { device, actions } = await startWithSpares();
    const release = holdSpares(device);
    await actions.answer(daisy.card, 'know');
    await settle();
    await Promise.all([actions[action]('daisy'), settle().then(release)]);
    device.rows.clear();
    expect((await startAndTidy(device)).deck().records).toEqual(left);
  });
});

test('a spare that could not be written is written with the next one', async () => {
  const { device, actions } = await startWithSpares();
  jest.spyOn(device.spareFiles, 'write').mockImplementationOnce(failing('ENOSPC'));
  await actions.answer(daisy.card, 'know');
  await settle();
  await actions.answer(poppy.card, 'know');
  await settle();
  expect(device.spares).toEqual(device.rows);
});

test('a read that fails once refuses the change, so that no older spare is written over the record', async () => {
  const { device, actions } = await startWithSpares();
  jest.spyOn(device.storage, 'getItem').mockImplementationOnce(failing('I/O'));
  await expect(actions.resetProgress('daisy')).rejects.toThrow('writeFailed');
});

test.each([
  ['I/O', [daisy, poppy]],
  ['QuotaExceededError', [poppy]],
])('a delete that cannot be noted (%s) goes on only if the store is full', async (cause, left) => {
  const { device, actions, deck } = await startWithSpares();
  device.journal.note = failing(cause);
  await Promise.allSettled([actions.deletePlant('daisy')]);
  expect(deck().records).toEqual(left);
});

describe('after a crash that loses the last writes to storage', () => {
  test.each([
    ['an answer', (actions) => actions.answer(daisy.card, 'know')],
    ['a new picture', (actions) => actions.editPlant('daisy', formFor('Gowan'))],
    ['a setting', (actions) => actions.changeSettings({ quietEnd: '08:00' })],
    ['a delete', (actions) => actions.deletePlant('daisy')],
    ['an erase', (actions) => actions.eraseAll()],
  ])('%s still holds', async (_name, act) => {
    const { device, actions, deck } = await startWithSpares();
    const crash = device.checkpoint();
    await act(actions);
    await settle();
    const confirmed = device.clone();
    crash();
    expect((await startAndTidy(device)).deck().records).toEqual(deck().records);
    expect([device.rows, device.files]).toEqual([confirmed.rows, confirmed.files]);
    expect(await device.journal.lostChanges()).toEqual([]);
  });

  test.each([
    ['spareFiles', 'read'],
    ['storage', 'multiSet'],
  ])('a start at which %s.%s fails leaves the newer spare for the next', async (service, method) => {
    const { device, actions } = await startWithSpares();
    const crash = device.checkpoint();
    const { after } = await actions.answer(daisy.card, 'know');
    await settle();
    crash();
    jest.spyOn(device[service], method).mockImplementationOnce(failing('I/O'));
    await expect(startAndTidy(device)).rejects.toThrow('writeFailed');
    expect((await startAndTidy(device)).deck().records[0].card).toEqual(after);
  });

  test('a plant whose first spare could not be written has its old picture', async () => {
    const { device, actions } = await startApp(deviceHolding([daisy]));
    const crash = device.checkpoint();
    device.spareFiles.write = failing('I/O');
    await actions.editPlant('daisy', formFor('Gowan'));
    await settle();
    crash();
    await startAndTidy(device);
    expect(device.files.has(daisy.plant.imageUri)).toBe(true);
  });
});

test('a database that empties itself before there are spares does not take the pictures with it', async () => {
  const device = deviceHolding([makeRecord('Aster'), makeRecord('Betony')]);
  device.rows.clear();
  await (await startApp(device)).actions.tidyPictures();
  expect(device.files.size).toBe(2);
});
