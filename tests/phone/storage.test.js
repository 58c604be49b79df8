import { screen } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PLANTS } from '../../src/config/limits';
import * as rate from '../../src/domain/rate';
import { store } from '../../src/store';
import { answersOf } from '../../src/domain/history';
import { makeRecord } from '../support/records';
import { control, filesUnder, install, launch, quit, storedRecords, tap, tapText, wait } from './support/app';
import { phone } from './support/phone';

const daisy = makeRecord('Daisy', { step: 2 });
const manyPlants = (count, options) =>
  Array.from({ length: count }, (_, index) => makeRecord(`p${index}`, options));

test('300 plants with 15,000 answers all open from a store that refuses rows over 2 MB', async () => {
  install(manyPlants(300, { step: 4, history: '1809334800000,k,l,3;'.repeat(50) }));
  await launch();
  expect(control('Review, 300 due now')).toBeEnabled();
  expect(store.getState().deck.records.flatMap(answersOf)).toHaveLength(15_000);
});

test('a failed load shows an error with Retry, never an empty deck', async () => {
  install([daisy]);
  phone.storageFault = 'multiGet';
  await launch();
  await wait(10_000);
  expect(screen.getByText('Your deck did not open')).toBeOnTheScreen();
  expect([storedRecords().length, filesUnder(Paths.document).length]).toEqual([1, 1]);
  phone.storageFault = null;
  await tap('Retry');
  expect(control('Review, 1 due now')).toBeEnabled();
});

test('an update moves the document directory: pictures load, and Delete removes them', async () => {
  install([daisy]);
  await launch();
  await quit();
  const moved = new Directory('file:///mock/after-update/');
  new Directory(moved, 'pictures').create({ intermediates: true });
  await new File(Paths.document, daisy.plant.imageUri).move(new File(moved, daisy.plant.imageUri));
  phone.modules.FileSystem.documentDirectory = moved.uri;

  await launch();
  await tap('Deck');
  await tapText('Daisy');
  expect(screen.getByLabelText('Picture of the plant').props.source).toEqual([
    { uri: `${moved.uri}${daisy.plant.imageUri}` },
  ]);
  await tap('Open the picture full screen', 'Close', 'Delete', 'Delete');
  expect(filesUnder(moved)).toEqual([]);
});

test('a picture that no plant uses is removed a while after the start', async () => {
  install([daisy]);
  new File(Paths.document, 'pictures/deleted.00000000.jpg').create();
  await launch();
  await wait(5000);
  expect(filesUnder(Paths.document).map(({ name }) => `pictures/${name}`)).toEqual([daisy.plant.imageUri]);
});

test('a full deck is refused before any form is filled in', async () => {
  install(manyPlants(MAX_PLANTS));
  await launch();
  await tap('Add plant');
  expect(screen.getByText(/The deck is full/)).toBeOnTheScreen();
  expect(screen.queryByText('Add manually')).toBeNull();
});

test('a rendering error shows a way back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  install([daisy]);
  await launch();
  const broken = jest.spyOn(rate, 'achievementRate').mockImplementation(() => {
    throw new Error('broken');
  });
  await tap('Review');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken.mockRestore();
  quiet.mockRestore();
  await tap('Back to Home');
  expect(control('Review, 1 due now')).toBeEnabled();
});

test('every screen keeps clear of the notch and the home bar', async () => {
  useSafeAreaInsets.mockReturnValue({ top: 59, right: 0, bottom: 34, left: 0 });
  const expectInside = (element) => {
    const styles = [];
    for (let node = element; node; node = node.parent) styles.push([node.props.style].flat(9));
    expect(styles.flat()).toContainEqual(expect.objectContaining({ paddingTop: 59, paddingBottom: 34 }));
  };
  install([daisy, makeRecord('Poppy')]);
  await launch();
  expectInside(control('Settings'));
  for (const button of ['Review', 'Sort new', 'Settings', 'Deck']) {
    await tap(button);
    expectInside(control('Back'));
    if (button !== 'Deck') await tap('Back');
  }
  await tapText('Daisy');
  expectInside(control('Edit'));
  await tap('Back', 'Add plant');
  expectInside(control('Add manually'));
  await tap('Add manually');
  expectInside(control('Save'));
});
