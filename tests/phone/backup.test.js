import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { deferred } from '../logic/support/memoryDevice';
import { makeRecord } from '../support/records';
import {
  control,
  filesUnder,
  install,
  launch,
  pendingReminders,
  storedRecords,
  tap,
  type,
  wait,
} from './support/app';
import { fillDisk, freeDisk } from './support/fakeDisk';
import { offerDocument } from './support/fakeDocuments';
import { phone } from './support/phone';

const daisy = makeRecord('Daisy', { step: 2 });
const FIRST_EXPORT = readFileSync('tests/fixtures/export-1.json', 'utf8');
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

async function erase() {
  await tap('Erase all data');
  await type('Type ERASE to confirm', 'ERASE');
  await tap('Erase');
}

test('an export restored on the empty Home, exported, erased and restored keeps its contents', async () => {
  await launch();
  offerDocument(FIRST_EXPORT, 'application/octet-stream');
  await tap('Restore deck');
  expectText('3 plants added.');
  await tap('Settings');
  expect(screen.queryByText('3 plants added.')).toBeNull();
  await tap('Export deck');
  await erase();
  expect([phone.rows.size, Paths.document.list()]).toEqual([0, []]);

  offerDocument(phone.shared[0].text);
  await tap('Settings', 'Restore deck');
  expectText('3 plants added.');
  expect([filesUnder(Paths.cache), pendingReminders()]).toEqual([[], []]);
  await launch();
  await tap('Settings', 'Export deck');
  const first = JSON.parse(FIRST_EXPORT);
  const same = {
    ...first,
    exportedAt: expect.any(String),
    settings: { ...first.settings, remindersOn: false },
  };
  expect(phone.shared.map(({ text }) => JSON.parse(text))).toEqual([same, same]);
});

test('an export goes on when Settings is left, and holds back a second export, Restore and Erase', async () => {
  install([daisy]);
  await launch();
  const reading = deferred();
  const slowRead = jest.spyOn(File.prototype, 'base64').mockReturnValue(reading.promise);
  await tap('Settings', 'Export deck', 'Back', 'Settings');
  for (const label of ['Export deck', 'Restore deck', 'Erase all data'])
    expect(control(label)).toBeDisabled();
  reading.resolve('AAAA');
  slowRead.mockRestore();
  await wait();
  expectText('The export holds 1 plant.');
  expect(phone.shared.map(({ text }) => JSON.parse(text).images)).toEqual([
    { [daisy.plant.imageUri]: 'AAAA' },
  ]);
});

test('a restore shows its progress on Home and in Settings', async () => {
  await launch();
  const writing = deferred();
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function slowWrite(...args) {
    return writing.promise.then(() => write.apply(this, args));
  });
  offerDocument(FIRST_EXPORT);
  await tap('Restore deck');
  expect(control('Restore deck', 'progressbar')).toBeOnTheScreen();
  await tap('Settings');
  expectText('Restoring… 0%');
  writing.resolve();
  File.prototype.write.mockRestore();
  await wait();
  expectText('3 plants added.');
});

test('a cancelled picker changes nothing and says nothing', async () => {
  await launch();
  const before = JSON.stringify(screen.toJSON());
  await tap('Restore deck');
  expect([JSON.stringify(screen.toJSON()), phone.rows.size]).toEqual([before, 0]);
});

test('a cancelled share sheet, which neither phone reports, leaves Export ready again', async () => {
  install([daisy]);
  await launch();
  await tap('Settings');
  jest.spyOn(phone.modules.ExpoSharing, 'shareAsync').mockResolvedValueOnce(null);
  await tap('Export deck');
  expect([screen.queryByText(/could not/), phone.shared]).toEqual([null, []]);
  await tap('Export deck');
  expect([phone.shared.length, filesUnder(Paths.cache).length]).toEqual([1, 1]);
});

test('a failing share sheet gives a message, and leaves no file', async () => {
  install([daisy]);
  await launch();
  await tap('Settings');
  jest
    .spyOn(phone.modules.ExpoSharing, 'shareAsync')
    .mockRejectedValueOnce(new Error('Failed to share the file'));
  await tap('Export deck');
  expectText(/The export could not be made/);
  expect(filesUnder(Paths.cache)).toEqual([]);
});

test('a full disk stops export and restore with its cause, and both work once there is room', async () => {
  install([daisy]);
  await launch();
  fillDisk();
  await tap('Settings', 'Export deck');
  expectText(/Storage is full/);
  expect([phone.shared, filesUnder(Paths.cache)]).toEqual([[], []]);

  freeDisk();
  const { getDocumentAsync } = phone.modules.ExpoDocumentPicker;
  jest
    .spyOn(phone.modules.ExpoDocumentPicker, 'getDocumentAsync')
    .mockImplementationOnce((options) => getDocumentAsync(options).finally(fillDisk));
  offerDocument(FIRST_EXPORT);
  await tap('Restore deck');
  expectText(/Storage is full, so the restore stopped/);
  expect([storedRecords().length, filesUnder(Paths.document).length]).toEqual([1, 1]);

  freeDisk();
  offerDocument(FIRST_EXPORT);
  await tap('Restore deck', 'Export deck');
  expectText('The export holds 4 plants.');
});

test('no notice lingers in Settings or in the erase dialog', async () => {
  install([daisy]);
  await launch();
  await tap('Settings', 'Export deck', 'Back', 'Settings');
  expect(screen.queryByText(/The export holds/)).toBeNull();
  await tap('Export deck');
  phone.storageFault = 'multiRemove';
  await erase();
  expectText(/Not everything could be erased/);
  await tap('Cancel');
  expect(screen.queryByText(/The export holds/)).toBeNull();
  await tap('Erase all data');
  expect(screen.queryByText(/Not everything could be erased/)).toBeNull();
});
