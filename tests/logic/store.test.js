import { MAX_PLANTS } from '../../src/config/limits';
import { findRecord } from '../../src/domain/deck';
import { newCard } from '../../src/domain/ladder';
import { DEFAULT_SETTINGS } from '../../src/domain/reminder';
import { messageOf } from '../../src/i18n';
import { logError } from '../../src/services/log';
import { createAppStore } from '../../src/store/createAppStore';
import { encode, plantKey, SETTINGS_KEY } from '../../src/store/format';
import { answersOf } from '../../src/domain/history';
import { DAY, makeRecord } from '../support/records';
import {
  breakRow,
  deferred,
  deviceHolding,
  formFor,
  settle,
  startAndTidy,
  startApp,
  startWith,
} from './support/memoryDevice';

jest.mock('../../src/services/log');

const daisy = makeRecord('Daisy', { step: 6, history: '1780000000000,k,l,5;' });
const daisyIn = (app) => findRecord(app.deck(), 'daisy');
const failOnce = (device, method, error = new Error('I/O')) =>
  jest.spyOn(device.storage, method).mockRejectedValueOnce(error);

describe('an answer', () => {
  test('lands with its card in one write, and shows only after it', async () => {
    const app = await startWith([daisy]);
    const { setItem } = app.device.storage;
    const write = deferred();
    const spy = jest
      .spyOn(app.device.storage, 'setItem')
      .mockImplementation((...args) => write.promise.then(() => setItem(...args)));
    const answering = app.actions.answer(daisy.card, 'dontKnow');
    await new Promise(setImmediate);
    expect(daisyIn(app)).toEqual(daisy);
    write.resolve();
    await answering;

    const stored = daisyIn(await startApp(app.device));
    expect(spy).toHaveBeenCalledTimes(1);
    expect(stored.card).toMatchObject({ step: 0, lapses: 1 });
    const answer = {
      answeredAt: app.device.time.toISOString(),
      result: 'dontKnow',
      stateBefore: 'learning',
      stepBefore: 6,
    };
    expect(answersOf(stored)[1]).toEqual({ id: 'daisy.2', plantId: 'daisy', ...answer });
  });

  test('given twice at once counts once', async () => {
    const app = await startWith([daisy]);
    const outcomes = await Promise.allSettled(
      ['know', 'know'].map((result) => app.actions.answer(daisy.card, result)),
    );
    expect(outcomes.map(({ reason }) => reason?.code)).toEqual([undefined, 'cardChanged']);
    expect(daisyIn(app).card.step).toBe(7);
  });

  test.each([
    [new Error('I/O'), 'writeFailed'],
    [new DOMException('', 'QuotaExceededError'), 'browserFull'],
    [new Error('database or disk is full (code 13)'), 'storageFull'],
  ])('that storage refuses with %s changes nothing and can be tried again', async (error, code) => {
    const app = await startWith([daisy]);
    failOnce(app.device, 'setItem', error);
    await expect(app.actions.answer(daisy.card, 'know')).rejects.toMatchObject({ code });
    expect(daisyIn(app)).toEqual(daisy);
    await app.actions.answer(daisy.card, 'know');
    expect(daisyIn(app).card.step).toBe(7);
  });

  test('keeps its place in the history whatever the clock said', async () => {
    const app = await startWith([daisy]);
    await app.actions.resetProgress('daisy');
    expect(daisyIn(app)).toEqual({ ...daisy, card: newCard('daisy') });
    app.device.wait(-900 * DAY);
    await app.actions.answer(daisyIn(app).card, 'dontKnow');
    expect(answersOf(daisyIn(app)).map(({ result }) => result)).toEqual(['know', 'dontKnow']);
  });

  test.each(['1969-12-31T23:00:00.000Z', '1970-01-01T00:00:00.000Z', '2099-12-31T23:59:59.999Z'])(
    'is kept when the clock says %s',
    async (time) => {
      const app = await startWith([makeRecord('Daisy')]);
      app.device.time = new Date(time);
      await app.actions.answer(newCard('daisy'), 'know');
      expect(answersOf(daisyIn(await startApp(app.device)))).toMatchObject([{ answeredAt: time }]);
    },
  );

  test('can be undone after an edit, which stays', async () => {
    const app = await startWith([daisy]);
    const answered = await app.actions.answer(daisy.card, 'know');
    await app.actions.editPlant('daisy', formFor('Gowan', null));
    await app.actions.undo(answered);
    expect(daisyIn(app)).toMatchObject({
      plant: { displayName: 'Gowan' },
      card: daisy.card,
      history: daisy.history,
    });
  });
});

describe('a plant', () => {
  test('keeps its progress through an edit, and only its new picture', async () => {
    const app = await startWith([daisy]);
    await app.actions.editPlant('daisy', formFor('Gowan'));
    await settle();
    const { plant, ...progress } = daisyIn(await startApp(app.device));
    expect(progress).toEqual({ card: daisy.card, history: daisy.history });
    expect([...app.device.files]).toEqual([[plant.imageUri, 'photo of Gowan']]);
  });

  test('takes only the edited fields, and the time of the edit', async () => {
    const app = await startWith([daisy]);
    await app.actions.editPlant('daisy', { fields: { note: 'On lawns' } });
    expect(daisyIn(app).plant).toEqual({
      ...daisy.plant,
      note: 'On lawns',
      updatedAt: app.device.time.toISOString(),
    });
  });

  test('that is saved again after a write that landed keeps its answers, and one picture', async () => {
    const app = await startWith([]);
    await app.actions.addPlant('daisy', formFor('Daisy'));
    const { after } = await app.actions.answer(newCard('daisy'), 'know');
    await app.actions.addPlant('daisy', formFor('Gowan'));
    await settle();
    expect([daisyIn(app).card, [...app.device.files.values()]]).toEqual([after, ['photo of Gowan']]);
  });

  test.each([
    ['no name', { displayName: null }],
    ['names that are no list', { altNames: 'Gowan' }],
    ['a field left undefined', { note: undefined }],
    ['more text than Android can read back', { note: '露'.repeat(700_000) }],
  ])('with %s is not written, since it could not be read', async (_name, fields) => {
    const app = await startWith([daisy]);
    const before = app.device.clone();
    await expect(app.actions.editPlant('daisy', { ...formFor('Gowan'), fields })).rejects.toThrow(
      'notStorable',
    );
    expect([app.device.rows, app.device.files]).toEqual([before.rows, before.files]);
  });

  test.each(['I/O', 'ENOSPC'])(
    'that cannot be deleted (%s) stays, and the message speaks of deleting',
    async (cause) => {
      const app = await startAndTidy(deviceHolding([daisy]));
      failOnce(app.device, 'removeItem', new Error(cause));
      expect(await app.actions.deletePlant('daisy').catch(messageOf)).toContain('could not be deleted');
      await settle();
      expect([daisyIn(app), app.device.spares, app.device.files.size]).toEqual([daisy, app.device.rows, 1]);
    },
  );

  test('whose record cannot be written leaves no picture behind', async () => {
    const app = await startWith([]);
    failOnce(app.device, 'setItem');
    await expect(app.actions.addPlant('new', formFor('Gowan'))).rejects.toThrow('writeFailed');
    expect(app.device.files.size).toBe(0);
  });

  test('is refused past the limit, before anything is written', async () => {
    const app = await startWith(
      Array.from({ length: MAX_PLANTS - 1 }, (_, index) => makeRecord(`p${index}`)),
    );
    await app.actions.addPlant('last', formFor('Last'));
    await expect(app.actions.addPlant('extra', formFor('Extra'))).rejects.toThrow('deckFull');
    expect([app.device.rows.size, app.device.files.size]).toEqual([MAX_PLANTS, MAX_PLANTS]);
  });

  test('deleted in another tab does not come back', async () => {
    const stale = await startWith([daisy]);
    await (await startApp(stale.device)).actions.deletePlant('daisy');
    await expect(stale.actions.answer(daisy.card, 'know')).rejects.toThrow('plantGone');
    await expect(stale.actions.editPlant('daisy', formFor('Gowan'))).rejects.toThrow('plantGone');
    await expect(stale.actions.resetProgress('daisy')).rejects.toThrow('plantGone');
    expect([stale.device.rows.size, stale.device.files.size, stale.deck().records]).toEqual([0, 0, []]);
  });
});

describe('loading', () => {
  test.each([
    ['slow', () => new Promise(() => {}), 'loading'],
    ['fails', () => Promise.reject(new Error('I/O')), 'failed'],
  ])('is %s and then the learner acts: the stored bytes are unchanged', async (_name, read, status) => {
    const device = deviceHolding([daisy]);
    const before = device.clone();
    Object.assign(device.storage, { multiGet: read, getItem: read });
    const { store, actions } = createAppStore(device);
    actions.load();
    await new Promise(setImmediate);
    const { load, followKeys, dismissRecovered, ...writes } = actions;
    for (const write of Object.values(writes))
      await expect(write('daisy', formFor('Gowan'))).rejects.toThrow('notLoaded');
    expect([store.getState().status, device.rows, device.files]).toEqual([status, before.rows, before.files]);
  });

  const poppy = makeRecord('Poppy', { step: 2 });
  test.each([
    ['cut short', encode(poppy).slice(0, -9)],
    ['empty', ''],
    ['null', 'null'],
    ['from a newer version', JSON.stringify({ version: 2, ...poppy })],
    ['off the ladder', encode({ ...poppy, card: { ...poppy.card, step: 11 } })],
    ['in an unknown state', encode({ ...poppy, card: { ...poppy.card, state: 'constructor' } })],
    ['without a due time', encode({ ...poppy, card: { ...poppy.card, dueAt: 'soon' } })],
    ['with a broken history', encode({ ...poppy, history: '12,x' })],
    ['naming a file elsewhere', encode({ ...poppy, plant: { ...poppy.plant, imageUri: '../other.jpg' } })],
  ])('leaves a record that is %s untouched with its picture, until it is deleted', async (_name, text) => {
    const device = deviceHolding([daisy, poppy]);
    device.rows.set(plantKey('poppy'), text);
    const app = await startAndTidy(device);
    await expect(app.actions.resetProgress('poppy')).rejects.toThrow('plantUnreadable');
    expect([app.deck().records, app.store.getState().unreadableIds]).toEqual([[daisy], ['poppy']]);
    expect([device.rows.get(plantKey('poppy')), device.files.has(poppy.plant.imageUri)]).toEqual([
      text,
      true,
    ]);
    await app.actions.deletePlant('poppy');
    expect([[...device.rows.keys()], [...device.files.keys()], app.store.getState().unreadableIds]).toEqual([
      [plantKey('daisy')],
      [daisy.plant.imageUri],
      [],
    ]);
  });

  test('opens the other plants when one throws on reading, logs it, and can delete it', async () => {
    const device = deviceHolding([daisy, poppy]);
    breakRow(device, plantKey('poppy'));
    const app = await startAndTidy(device);
    expect([app.deck().records, app.store.getState().unreadableIds, device.files.size]).toEqual([
      [daisy],
      ['poppy'],
      2,
    ]);
    expect(logError).toHaveBeenCalledWith('reading stored data', new Error('Row too big'));
    await app.actions.deletePlant('poppy');
    expect([device.rows.size, device.files.size]).toEqual([1, 1]);
  });
});

describe.each([{ remindersOn: 'yes' }, { quietStart: '25:00' }, { quietEnd: ['07:00'] }])(
  'settings with %j',
  (bad) => {
    test('are not read', async () => {
      const device = deviceHolding([daisy]);
      device.rows.set(SETTINGS_KEY, encode({ ...DEFAULT_SETTINGS, ...bad }));
      expect((await startApp(device)).store.getState().settings).toEqual(DEFAULT_SETTINGS);
    });

    test('are not written', async () => {
      const app = await startWith([]);
      await expect(app.actions.changeSettings(bad)).rejects.toThrow('notStorable');
      expect(app.device.rows.size).toBe(0);
    });
  },
);

describe('erasing', () => {
  test('removes all that is the app’s, and nothing else', async () => {
    const app = await startAndTidy(deviceHolding([daisy]));
    const { rows, files, spares } = app.device;
    rows.set('another-app', 'kept').set(plantKey('damaged'), '{');
    await app.actions.changeSettings({ remindersOn: true });
    await app.actions.eraseAll();
    await settle();
    expect([[...rows.keys()], files.size, spares.size]).toEqual([['another-app'], 0, 0]);
    expect(app.store.getState()).toMatchObject({ deck: { records: [] }, settings: { remindersOn: false } });
  });

  test('that fails half way shows the plants that are left, and gives them their spares again', async () => {
    const { actions, device, deck } = await startAndTidy(deviceHolding([daisy, makeRecord('Poppy')]));
    device.storage.multiRemove = async () => {
      device.rows.delete(plantKey('poppy'));
      throw new Error('I/O');
    };
    await expect(actions.eraseAll()).rejects.toThrow('eraseFailed');
    await settle();
    expect([deck().records, device.spares]).toEqual([[daisy], device.rows]);
    expect(device.files.has(daisy.plant.imageUri)).toBe(true);
  });

  test('in another tab is followed in one change', async () => {
    const app = await startWith(Array.from({ length: 500 }, (_, index) => makeRecord(`p${index}`)));
    const keys = [...app.device.rows.keys()];
    await (await startApp(app.device)).actions.eraseAll();
    const sizes = [];
    app.store.subscribe(({ deck }) => sizes.push(deck.records.length));
    await app.actions.followKeys(keys);
    expect(sizes).toEqual([0]);
  });
});

test('3,000 plants with 30 answers each fit in 5 MB', async () => {
  const app = await startWith([]);
  const fields = {
    displayName: 'Common meadow buttercup',
    altNames: ['Tall buttercup', 'Giant buttercup'],
    scientificName: 'Ranunculus acris',
    note: 'n'.repeat(150),
  };
  await app.actions.addPlant(app.device.newId(), {
    fields,
    picture: { uri: 'photo', credit: 'c'.repeat(80) },
    sourceId: '123456',
  });
  for (let answers = 0; answers < 30; answers += 1) {
    await app.actions.answer(app.deck().records[0].card, 'know');
    app.device.wait(90 * DAY);
  }
  expect([...app.device.rows].flat().join('').length * 3000).toBeLessThan(5_000_000);
});
