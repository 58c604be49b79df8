import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { actions } from '../../src/store';
import { plantKey } from '../../src/store/format';
import { makeRecord } from '../support/records';
import { control, filesUnder, install, launch, storedRecords, tap, tapText, wait } from './support/app';
import { fillDisk, freeDisk } from './support/fakeDisk';
import { phone } from './support/phone';

const daisy = makeRecord('Daisy', { step: 2 });
// Long enough for iOS to give it a file of its own.
const longDaisy = makeRecord('Daisy', { step: 2, note: 'n'.repeat(500), history: '1,k,l,3;'.repeat(30) });
const UPKEEP_MS = 6000;

async function launchAndTidy() {
  await launch();
  await wait(UPKEEP_MS);
}

function expectKept(record) {
  expect(storedRecords()).toEqual([{ version: 1, ...record }]);
  expect(new File(Paths.document, record.plant.imageUri).exists).toBe(true);
}

test('after the database has emptied itself everything is back, and Home says so once', async () => {
  install([daisy], { remindersOn: true });
  await launchAndTidy();
  const before = new Map(phone.rows);
  phone.rows.clear();
  await launchAndTidy();
  expect(screen.getByText(/1 plant and your settings were recovered/)).toBeOnTheScreen();
  expect(phone.rows).toEqual(before);
  expectKept(daisy);
  await tap('Close');
  expect(screen.queryByText(/recovered/)).toBeNull();
  await launch();
  expect(screen.queryByText(/recovered/)).toBeNull();
});

test('one record that has gone is put back right after the start', async () => {
  install([daisy, makeRecord('Poppy')]);
  await launchAndTidy();
  phone.rows.delete(plantKey('daisy'));
  await launch();
  await wait();
  expect(control('Review, 1 due now')).toBeEnabled();
});

test('a row that cannot be read is listed in Deck, and is deleted after a question', async () => {
  install([daisy, makeRecord('Poppy')]);
  phone.rows.set(plantKey('poppy'), 'x'.repeat(3 * 1024 * 1024));
  await launchAndTidy();
  expect(control('Review, 1 due now')).toBeEnabled();
  await tap('Deck', 'Delete', 'Cancel');
  expect(filesUnder(Paths.document)).toHaveLength(2);
  await tap('Delete', 'Delete');
  expect([screen.queryByText('Unreadable plant'), filesUnder(Paths.document).length]).toEqual([null, 1]);
  expectKept(daisy);
});

test('a tap on an unreadable plant, beside its Delete, does nothing', async () => {
  install([daisy]);
  phone.rows.set(plantKey('poppy'), '{"ver');
  await launch();
  await tap('Deck');
  await tapText('Unreadable plant');
  expect(screen.queryByRole('button', { name: /Unreadable plant/ })).toBeNull();
  expect(control('Delete')).toBeEnabled();
});

test.each([
  ['write', (draft) => draft.writeSync('{"ver'), 2],
  ['move', (_draft, spare) => spare.delete(), 3],
])('a kill in the middle of a spare’s %s leaves a whole spare', async (method, doHalf, step) => {
  install([daisy]);
  await launchAndTidy();
  const cutOff = jest.spyOn(File.prototype, method).mockImplementation(async function half(target) {
    doHalf(this, target);
    throw new Error('killed');
  });
  await tap('Review', 'Reveal', 'I know it');
  cutOff.mockRestore();
  phone.rows.clear();
  await launch();
  expect(storedRecords()[0].card.step).toBe(step);
});

describe.each([
  ['short', daisy],
  ['long', longDaisy],
])('on a full disk, with a %s record that has no spare yet,', (_name, record) => {
  beforeEach(async () => {
    install([record]);
    await launch();
    fillDisk();
  });

  test('an answer leaves the same card on screen, and trying again works', async () => {
    await tap('Review', 'Reveal', 'I know it');
    expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
    freeDisk();
    await tap('I know it');
    expect(storedRecords()[0].card.step).toBe(3);
  });

  test('an edit that shortens it keeps the plant and its picture', async () => {
    await expect(actions.editPlant('daisy', { fields: { note: null } })).rejects.toThrow('storageFull');
    await launchAndTidy();
    expectKept(record);
  });

  test('a delete either fails whole or holds', async () => {
    const [deleting] = await Promise.allSettled([actions.deletePlant('daisy'), wait()]);
    await launchAndTidy();
    if (deleting.status === 'rejected') expectKept(record);
    else expect([phone.rows.size, filesUnder(Paths.document)]).toEqual([0, []]);
  });
});
