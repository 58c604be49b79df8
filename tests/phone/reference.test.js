import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { deferred } from '../logic/support/memoryDevice';
import { OPEN_PHOTOS, photo, photosReply, VIOLAS } from '../support/taxa';
import { launch, storedRecords, tap, tapText, type, wait } from './support/app';
import { allFiles, allPictures, valueOf } from './support/editor';
import { phone } from './support/phone';

const mockGet = jest.fn();
jest.mock('axios', () => ({
  create: (defaults) => ({
    async get(path, options) {
      if (options.signal.aborted) throw new Error('canceled');
      return mockGet(path, { ...defaults, ...options });
    },
  }),
}));

function serve({ photos = [photo(1)] } = {}) {
  mockGet.mockReset().mockImplementation(async (path) => ({
    data: path.endsWith('autocomplete') ? { results: VIOLAS } : photosReply(await photos),
  }));
}

beforeEach(() => serve());
// The client outlives a test, and must get back the turns that its requests used.
afterEach(() => wait(10_000));

async function choose(name) {
  await launch();
  await tap('Add plant');
  await type('Search species', 'viola');
  await wait(400);
  await tapText(name);
}

test('a reference photo is downloaded once and kept with its credit', async () => {
  await choose('Sweet violet');
  await tap('Save');
  const headers = { 'User-Agent': 'FlowerNameFlashcard/1.0' };
  expect(mockGet.mock.calls[0][1]).toMatchObject({ headers, params: { locale: 'fr' } });
  expect(phone.downloads).toEqual([{ url: `${OPEN_PHOTOS}/1/large.jpg`, headers }]);
  expect(storedRecords()[0].plant).toMatchObject({
    sourceId: '1',
    imageCredit: expect.stringContaining('Test photo 1'),
  });
  expect(await allPictures()).toEqual([{ width: 1024, height: 768 }]);
  await tapText('Sweet violet');
  await fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenLastCalledWith('https://www.inaturalist.org/taxa/1');
});

test('a failed download keeps the form and leaves no partial file', async () => {
  phone.onDownload = () => Promise.reject(new Error('Connection reset'));
  await choose('Sweet violet');
  expect(screen.getByText(/could not be downloaded/)).toBeOnTheScreen();
  expect([valueOf('Display name'), allFiles()]).toEqual(['Sweet violet', []]);
});

test('leaving while Save waits for the photo asks first, and the plant is saved when it arrives', async () => {
  const download = deferred();
  phone.onDownload = () => download.promise;
  await choose('Sweet violet');
  await tap('Save', 'Back', 'Keep editing');
  download.resolve({ width: 1024, height: 768 });
  await wait();
  expect(screen.getByText('1 plant')).toBeOnTheScreen();
});

test('Save during a download that hangs takes a picture from the gallery at once', async () => {
  phone.onDownload = () => new Promise(() => {});
  await choose('Sweet violet');
  await tap('Save', 'Choose from gallery');
  expect(storedRecords().map(({ plant }) => plant.imageCredit)).toEqual([null]);
  expect(await allPictures()).toEqual([{ width: 1280, height: 960 }]);
});

test('Save does not wait for a download to say that the name is missing', async () => {
  phone.onDownload = () => new Promise(() => {});
  await choose('Sweet violet');
  await type('Display name', '');
  await tap('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.queryByText(/needs a picture/)).toBeNull();
});

test('Save waits while photos are looked for', async () => {
  const list = deferred();
  serve({ photos: list.promise });
  await choose('wild pansy');
  await tap('Save');
  expect(screen.getByText(/Looking for photos/)).toBeOnTheScreen();
  expect(screen.queryByText(/needs a picture/)).toBeNull();
  list.resolve([photo(7)]);
  await wait();
  expect(storedRecords()[0].plant.imageCredit).toContain('Test photo 7');
});

test('Save asks for a picture when the photos that it waited for turn out to be none', async () => {
  const list = deferred();
  serve({ photos: list.promise });
  await choose('wild pansy');
  await tap('Save');
  list.resolve([]);
  await wait();
  expect(screen.getByText(/needs a picture/)).toBeOnTheScreen();
  expect(storedRecords()).toEqual([]);
});

test('slow typing sends at most 60 requests in any minute, and the last text is still searched', async () => {
  const sentAt = [];
  mockGet.mockImplementation(async () => {
    sentAt.push(Date.now());
    return { data: { results: [] } };
  });
  await launch();
  await tap('Add plant');
  for (let key = 1; key <= 150; key += 1) {
    await type('Search species', `viola ${key}`);
    await wait(450);
  }
  await wait(3000);
  const inMinuteFrom = (start) => sentAt.filter((time) => time >= start && time <= start + 60_000).length;
  const busiest = Math.max(...sentAt.map(inMinuteFrom));
  expect(busiest).toBeLessThanOrEqual(60);
  expect(busiest).toBeGreaterThan(50);
  expect(mockGet.mock.lastCall[1].params.q).toBe('viola 150');
});
