import { act, fireEvent, screen } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { BackHandler, Linking, Platform } from 'react-native';
import { deferred } from '../logic/support/memoryDevice';
import { makeRecord } from '../support/records';
import { OPEN_PHOTOS, photo, photosReply, VIOLAS } from '../support/taxa';
import { control, filesUnder, install, launch, storedRecords, tap, tapText, type, wait } from './support/app';
import { phone } from './support/phone';

const mockGet = jest.fn();
jest.mock('axios', () => ({
  create: (defaults) => ({ get: (path, options) => mockGet(path, { ...defaults, ...options }) }),
}));

const onAndroid = Platform.OS === 'android' ? test : () => {};
const allFiles = () => [...filesUnder(Paths.document), ...filesUnder(Paths.cache)];

async function openBlankEditor() {
  await launch();
  await tap('Add plant', 'Add manually');
  await type('Display name', 'Daisy');
}

async function chooseSweetViolet() {
  mockGet.mockImplementation(async (path) => ({
    data: path.endsWith('autocomplete') ? { results: VIOLAS } : photosReply([photo(1)]),
  }));
  await launch();
  await tap('Add plant');
  await type('Search species', 'viola');
  await wait(400);
  await tapText('Sweet violet');
}

test.each([
  ['camera', 'Take photo', 'Choose from gallery', /Camera access was refused/],
  ['gallery', 'Choose from gallery', 'Take photo', /Access to your photos was refused/],
])('a refused %s leaves a note and the other source open', async (source, refused, other, note) => {
  phone.willGrant[source] = false;
  await openBlankEditor();
  await tap(refused);
  expect(screen.getByText(note)).toBeOnTheScreen();
  Linking.openSettings.mockClear();
  await tap('Open phone settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await tap(other, 'Save');
  expect(storedRecords()).toHaveLength(1);
});

test.each([
  [{ width: 9000, height: 9000, bytes: 51 * 1024 * 1024 }, /larger than 50 MB/],
  [{ text: 'notes' }, /not a picture/],
])('the file %j is refused, and nothing is left of it', async (file, message) => {
  phone.nextPicture = file;
  await openBlankEditor();
  await tap('Choose from gallery');
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(allFiles()).toEqual([]);
});

test('a failed save keeps the form, and trying again works', async () => {
  await openBlankEditor();
  await tap('Take photo');
  phone.storageFault = 'multiSet';
  await tap('Save');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  phone.storageFault = null;
  await tap('Save');
  expect([storedRecords().map(({ plant }) => plant.displayName), allFiles().length]).toEqual([['Daisy'], 1]);
});

test('a reference photo is downloaded once and kept with its credit', async () => {
  await chooseSweetViolet();
  await tap('Save');
  const headers = { 'User-Agent': 'FlowerNameFlashcard/1.0' };
  expect(mockGet.mock.calls[0][1]).toMatchObject({ headers, params: { locale: 'fr' } });
  expect(phone.downloads).toEqual([{ url: `${OPEN_PHOTOS}/1/large.jpg`, headers }]);
  expect(storedRecords()[0].plant).toMatchObject({
    sourceId: '1',
    imageCredit: expect.stringContaining('Test photo 1'),
  });
  expect(await Promise.all(allFiles().map((file) => file.json()))).toEqual([{ width: 1024, height: 768 }]);
  await tapText('Sweet violet');
  await fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.inaturalist.org/taxa/1');
});

test('a failed download keeps the form and leaves no partial file', async () => {
  phone.onDownload = () => Promise.reject(new Error('Connection reset'));
  await chooseSweetViolet();
  expect(screen.getByText(/could not be downloaded/)).toBeOnTheScreen();
  expect([screen.getByLabelText('Display name').props.value, allFiles()]).toEqual(['Sweet violet', []]);
});

test('leaving while Save waits for the photo asks first, and the plant is saved when it arrives', async () => {
  const download = deferred();
  phone.onDownload = () => download.promise;
  await chooseSweetViolet();
  await tap('Save', 'Back', 'Keep editing');
  download.resolve({ width: 1024, height: 768 });
  await wait();
  expect(screen.getByText('1 plant')).toBeOnTheScreen();
});

test('leaving an edited form asks first, and an abandoned one leaves no file', async () => {
  await openBlankEditor();
  await tap('Take photo', 'Back', 'Keep editing');
  expect(screen.getByLabelText('Display name').props.value).toBe('Daisy');
  await tap('Back', 'Discard');
  expect([screen.queryByLabelText('Display name'), allFiles(), phone.rows.size]).toEqual([null, [], 0]);
});

onAndroid('the back button leaves each screen, and asks before it leaves an edited form', async () => {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    handlers.push(handler);
    return { remove() {} };
  });
  const pressBack = () => act(async () => handlers.at(-1)());
  install([makeRecord('Poppy'), makeRecord('Aster', { step: 1 })]);
  await launch();
  for (const button of ['Review', 'Sort new', 'Deck', 'Settings', 'Add plant']) {
    await tap(button);
    expect(screen.queryByLabelText('Achievement rate 0%')).toBeNull();
    await pressBack();
    expect(screen.getByLabelText('Achievement rate 0%')).toBeOnTheScreen();
  }
  await tap('Add plant', 'Add manually');
  await type('Note', 'By the stream');
  await pressBack();
  expect(control('Keep editing')).toBeOnTheScreen();
});

onAndroid(
  'the app is killed while the camera is open: no half-saved plant, and the photo is offered again',
  async () => {
    await openBlankEditor();
    phone.nextPicture = new Promise(() => {});
    await tap('Take photo');
    phone.pendingPicture = { width: 3000, height: 4000 };
    await launch();
    expect([storedRecords(), screen.getByLabelText('Display name').props.value]).toEqual([[], 'Daisy']);
    await tap('Save');
    expect(await filesUnder(Paths.document)[0].json()).toEqual({ width: 960, height: 1280 });
    await launch();
    expect(screen.queryByLabelText('Display name')).toBeNull();
  },
);
