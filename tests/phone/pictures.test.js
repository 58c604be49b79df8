import { screen } from '@testing-library/react-native';
import { encode } from 'fast-png';
import { Linking } from 'react-native';
import { jpegWith } from '../support/pictureFiles';
import { launch, storedRecords, tap } from './support/app';
import { allFiles, allPictures, onAndroid, openBlankEditor, valueOf } from './support/editor';
import { cachePhoto, pressShutter } from './support/fakeMedia';
import { phone } from './support/phone';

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
  ['camera', 'Take photo'],
  ['gallery', 'Choose from gallery'],
])('a %s allowed in the phone’s settings works, and its note goes', async (source, button) => {
  phone.willGrant[source] = false;
  await openBlankEditor();
  await tap(button, 'Open phone settings');
  phone.willGrant[source] = true;
  await tap(button);
  expect([screen.queryByText(/was refused/), valueOf('Display name')]).toEqual([null, 'Daisy']);
  expect(screen.getByLabelText('Picture of the plant')).toBeOnTheScreen();
});

test.each([
  ['larger than 50 MB', { width: 9000, height: 9000, bytes: 51 * 1024 * 1024 }],
  ['not a picture', { file: 'Field notes' }],
  ['cut short', { file: jpegWith('{"width":800,"height":600}').subarray(0, -4) }],
])('a file that is %s is refused, and nothing is left of it', async (message, picture) => {
  phone.nextPicture = picture;
  await openBlankEditor();
  await tap('Choose from gallery');
  expect(screen.getByText(message, { exact: false })).toBeOnTheScreen();
  expect(allFiles()).toEqual([]);
});

test('a transparent PNG is kept on white', async () => {
  const [red, clear, faintBlue] = [
    [255, 0, 0, 255],
    [0, 0, 0, 0],
    [0, 0, 255, 51],
  ];
  const [white, paleBlue] = [
    [255, 255, 255, 255],
    [204, 204, 255, 255],
  ];
  const size = { width: 3, height: 1 };
  phone.nextPicture = { file: encode({ ...size, data: Uint8Array.of(...red, ...clear, ...faintBlue) }) };
  await openBlankEditor();
  await tap('Choose from gallery', 'Save');
  expect(await allPictures()).toEqual([{ ...size, pixels: [...red, ...white, ...paleBlue] }]);
});

const UPRIGHT_PHOTO = { width: 3000, height: 4000 };

async function leaveForCamera() {
  phone.nextPicture = new Promise(() => {});
  await tap('Take photo');
}

for (const [closed, pendingPicture] of Object.entries({ process: null, activity: UPRIGHT_PHOTO })) {
  onAndroid(
    `the ${closed} is killed behind the camera: the form and the photo are offered again`,
    async () => {
      await openBlankEditor();
      await leaveForCamera();
      pressShutter(UPRIGHT_PHOTO);
      phone.pendingPicture = pendingPicture;
      await launch();
      expect([storedRecords(), valueOf('Display name')]).toEqual([[], 'Daisy']);
      await tap('Save');
      expect(await allPictures()).toEqual([{ width: 960, height: 1280 }]);
      await launch();
      expect(screen.queryByLabelText('Display name')).toBeNull();
    },
  );
}

onAndroid('killed behind a camera that took nothing, the form comes back with no older photo', async () => {
  await openBlankEditor();
  cachePhoto('ImagePicker', UPRIGHT_PHOTO);
  await leaveForCamera();
  await launch();
  expect(screen.getByText('Add a picture of the plant')).toBeOnTheScreen();
  expect([valueOf('Display name'), screen.queryByText(/not a picture/), allFiles()]).toEqual([
    'Daisy',
    null,
    [],
  ]);
});

onAndroid('a photo that an earlier run left in the cache is deleted, and opens no form', async () => {
  cachePhoto('ImagePicker', UPRIGHT_PHOTO);
  await launch();
  expect([screen.queryByLabelText('Display name'), allFiles()]).toEqual([null, []]);
});
