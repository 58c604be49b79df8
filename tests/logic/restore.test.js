import { MAX_PLANTS } from '../../src/config/limits';
import { plantKey } from '../../src/store/format';
import { makeRecord } from '../support/records';
import { exportedText, pickedFile, restore } from './support/exports';
import { breakRow, deviceHolding, formFor, settle, startApp, startWith } from './support/memoryDevice';

jest.mock('../../src/services/log');

const daisy = makeRecord('Daisy', { step: 1, history: '1,d,u,0;2,k,l,0;', imageCredit: 'Ann' });
const poppy = makeRecord('Poppy');
const manyPlants = (count) => Array.from({ length: count }, (_, index) => makeRecord(`p${10_000 + index}`));
const exportHolding = async (records) => exportedText(await startWith(records));
const NOTHING = { added: 0, present: 0, unusable: 0, missingPictures: 0, filledPictures: 0 };

test.each([0, 1, 60])('export, erase, restore and export give the same file for %i plants', async (count) => {
  const app = await startWith([daisy, ...manyPlants(59)].slice(0, count));
  await app.actions.changeSettings({ quietStart: '20:15' });
  const text = await exportedText(app);
  await app.actions.eraseAll();
  expect(await restore(app, text)).toEqual({ ...NOTHING, added: count });
  await settle();
  expect(JSON.parse(await exportedText(app))).toEqual(JSON.parse(text));
  expect(app.device.spares).toEqual(app.device.rows);
});

test('a plant that is in the deck keeps its newer name, picture and progress', async () => {
  const app = await startWith([daisy]);
  await app.actions.editPlant('daisy', formFor('Gowan'));
  await app.actions.answer(daisy.card, 'know');
  const [gowan] = app.deck().records;
  expect(await restore(app, await exportHolding([daisy, poppy]))).toEqual({
    ...NOTHING,
    added: 1,
    present: 1,
  });
  expect(app.deck().records).toEqual([gowan, poppy]);
  expect([...app.device.files.values()]).toEqual(['photo of Gowan', 'picture of poppy']);
});

test('damaged records are replaced, and one of a newer version is not', async () => {
  const records = [makeRecord('Aster'), daisy, poppy, makeRecord('Rose')];
  const device = deviceHolding(records);
  device.rows
    .set(plantKey('aster'), '{"version":2}')
    .set(plantKey('daisy'), '{"ver')
    .set(plantKey('rose'), null);
  breakRow(device, plantKey('poppy'));
  const app = await startApp(device);
  expect(await restore(app, await exportHolding(records))).toEqual({ ...NOTHING, added: 3, present: 1 });
  expect([app.deck().records, app.store.getState().unreadableIds]).toEqual([records.slice(1), ['aster']]);
});

describe('a missing picture', () => {
  const throwOnce = ({ pictures }) =>
    jest.spyOn(pictures, 'readBase64').mockRejectedValueOnce(new Error('I/O'));

  test.each([
    ['gone', ({ files }) => files.clear()],
    ['empty', ({ files }) => files.set(daisy.plant.imageUri, '')],
    ['unreadable', throwOnce],
  ])('that is %s is filled in', async (_name, spoil) => {
    const app = await startWith([daisy]);
    spoil(app.device);
    expect(await restore(app, await exportHolding([daisy]))).toEqual({
      ...NOTHING,
      present: 1,
      filledPictures: 1,
    });
    expect(app.device.files.get(daisy.plant.imageUri)).toBe('picture of daisy');
  });

  test('that is newer than the export gives way to the old one and its credit, once it is surely gone', async () => {
    const app = await startWith([daisy]);
    const text = await exportedText(app);
    await app.actions.editPlant('daisy', formFor('Gowan'));
    throwOnce(app.device);
    expect(await restore(app, text)).toEqual({ ...NOTHING, present: 1 });
    app.device.files.clear();
    await restore(app, text);
    const { displayName, imageCredit, imageUri } = app.deck().records[0].plant;
    expect([displayName, imageCredit, app.device.files.get(imageUri)]).toEqual([
      'Gowan',
      'Ann',
      'picture of daisy',
    ]);
  });
});

test.each([
  ['an empty deck', [], '20:15'],
  ['no other deck', [poppy], '22:00'],
])('quiet hours are taken into %s, and reminders stay off', async (_name, records, quietStart) => {
  const source = await startWith([daisy]);
  await source.actions.changeSettings({ remindersOn: true, quietStart: '20:15' });
  const app = await startWith(records);
  await restore(app, await exportedText(source));
  expect((await startApp(app.device)).store.getState().settings).toMatchObject({
    remindersOn: false,
    quietStart,
  });
});

test('a file that would pass the limit is refused before anything is written', async () => {
  const deck = manyPlants(MAX_PLANTS - 1);
  const app = await startWith(deck);
  expect(await restore(app, await exportHolding([daisy, poppy]))).toMatchObject({
    added: 0,
    error: { code: 'restoreTooMany' },
  });
  expect(await restore(app, await exportHolding([daisy, deck[0]]))).toEqual({
    ...NOTHING,
    added: 1,
    present: 1,
  });
});

test.each([
  ['pictures', 'writeBase64'],
  ['storage', 'setItem'],
])('a disk that fills in %s leaves whole plants, and a second run finishes', async (service, method) => {
  const text = await exportHolding(manyPlants(3));
  const app = await startWith([daisy]);
  const write = app.device[service][method];
  jest
    .spyOn(app.device[service], method)
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error('ENOSPC'));
  expect(await restore(app, text)).toMatchObject({ added: 1, error: { code: 'storageFull' } });
  expect([app.deck().records.length, app.device.rows.size, app.device.files.size]).toEqual([2, 2, 2]);
  expect(await restore(app, text)).toEqual({ ...NOTHING, added: 2, present: 1 });
});

test('a delete during a restore does not wait for it, and is not undone by it', async () => {
  const text = await exportHolding([...manyPlants(40), poppy]);
  const { actions, device, deck } = await startWith([poppy]);
  let rowsAtDelete;
  const deleteOnceBegun = () => {
    if (device.rows.size > 1) rowsAtDelete ??= actions.deletePlant('poppy').then(() => device.rows.size);
  };
  await actions.restoreDeck(pickedFile(text, 50), deleteOnceBegun);
  expect([await rowsAtDelete, deck().records]).toEqual([1, manyPlants(40)]);
});

test('a damaged plant keeps a photo that is newer than the export', async () => {
  const app = await startWith([poppy]);
  const text = await exportedText(app);
  await app.actions.editPlant('poppy', formFor('Poppy'));
  await settle();
  app.device.rows.set(plantKey('poppy'), '{"ver');
  app.device.spares.clear();
  expect(await restore(await startApp(app.device), text)).toEqual({ ...NOTHING, added: 1 });
  const [{ plant }] = (await startApp(app.device)).deck().records;
  expect([...app.device.files]).toEqual([[plant.imageUri, 'photo of Poppy']]);
});

test('a picture that is no JPEG gives way to one that is, and never the other way', async () => {
  const [sound, broken] = [await startWith([daisy]), await startWith([daisy])];
  const jpeg = '\xff\xd8\xff daisy';
  sound.device.files.set(daisy.plant.imageUri, jpeg);
  await restore(sound, await exportedText(broken));
  await restore(broken, await exportedText(sound));
  expect([...sound.device.files.values(), ...broken.device.files.values()]).toEqual([jpeg, jpeg]);
});

test('erasing during a restore stops it, and the deck stays empty', async () => {
  const text = await exportHolding(manyPlants(40));
  const app = await startWith([]);
  const { writeBase64 } = app.device.pictures;
  let erasing;
  app.device.pictures.writeBase64 = (...args) => {
    if (app.device.files.size === 10) erasing ??= app.actions.eraseAll();
    return writeBase64(...args);
  };
  expect(await restore(app, text)).toMatchObject({ added: 0, error: { code: 'erasedMeanwhile' } });
  await settle();
  expect([app.device.rows.size, app.device.files.size, app.device.spares.size]).toEqual([0, 0, 0]);
});
