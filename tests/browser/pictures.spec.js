import { expect, test } from './support/app';

const GPS_MARK = 'GPS-48.8584N-2.2945E';
// Where a camera puts the upright picture's top left corner, for each EXIF orientation.
const STORED_CORNER = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
  [0, 0],
  [0, 1],
  [1, 1],
  [1, 0],
];

/** A picture with a red quarter in one corner, on blue or on nothing. */
async function draw(page, { width, height, corner = [0, 0], type = 'image/jpeg', isClear = false }) {
  const dataUrl = await page.evaluate(
    (picture) => {
      const canvas = Object.assign(document.createElement('canvas'), {
        width: picture.width,
        height: picture.height,
      });
      const pen = canvas.getContext('2d');
      pen.fillStyle = picture.isClear ? 'transparent' : 'blue';
      pen.fillRect(0, 0, picture.width, picture.height);
      pen.fillStyle = 'red';
      const [halfWidth, halfHeight] = [picture.width / 2, picture.height / 2];
      pen.fillRect(picture.corner[0] * halfWidth, picture.corner[1] * halfHeight, halfWidth, halfHeight);
      return canvas.toDataURL(picture.type);
    },
    { width, height, corner, type, isClear },
  );
  return {
    name: `photo.${type.split('/')[1]}`,
    mimeType: type,
    buffer: Buffer.from(dataUrl.split(',')[1], 'base64'),
  };
}

function withExif(file, orientation) {
  const tiff = `4d4d002a00000008 0001 0112 0003 00000001 000${orientation}0000 00000000`.replaceAll(' ', '');
  const body = Buffer.concat([Buffer.from('Exif\0\0'), Buffer.from(tiff, 'hex'), Buffer.from(GPS_MARK)]);
  const segment = Buffer.concat([Buffer.from([0xff, 0xe1, 0, body.length + 2]), body]);
  return { ...file, buffer: Buffer.concat([file.buffer.subarray(0, 2), segment, file.buffer.subarray(2)]) };
}

async function storedAs(app, file) {
  await app.addPlant('Plant', file);
  await expect(app.text('1 plant')).toBeVisible();
  return app.inStorage(async () => {
    const [imageUri] = await window.appStorage.pictures.list();
    const blob = await (await fetch((await window.appStorage.pictures.open(imageUri)).uri)).blob();
    const bitmap = await createImageBitmap(blob);
    const pen = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    pen.drawImage(bitmap, 0, 0);
    const colourAt = (x, y) =>
      [...pen.getImageData(x, y, 1, 1).data.slice(0, 3)].map((value) => Math.round(value / 255)).join('');
    return {
      type: blob.type,
      size: [bitmap.width, bitmap.height],
      corners: [colourAt(9, 9), colourAt(bitmap.width - 9, 9)],
      hasMetadata: /Exif|GPS-/.test(await blob.text()),
    };
  });
}

const RED_THEN_BLUE = ['100', '001'];

for (const [index, corner] of STORED_CORNER.entries()) {
  test(`a photo with orientation ${index + 1} is stored upright at 1280 px, without its metadata`, async ({
    app,
    page,
  }) => {
    await app.open();
    const [width, height] = index < 4 ? [1800, 1200] : [1200, 1800];
    const file = withExif(await draw(page, { width, height, corner }), index + 1);
    expect(await storedAs(app, file)).toEqual({
      type: 'image/jpeg',
      size: [1280, 853],
      corners: RED_THEN_BLUE,
      hasMetadata: false,
    });
  });
}

test('a small WebP is not enlarged', async ({ app, page }) => {
  await app.open();
  const file = await draw(page, { width: 300, height: 500, type: 'image/webp' });
  expect(await storedAs(app, file)).toMatchObject({
    type: 'image/jpeg',
    size: [300, 500],
    corners: RED_THEN_BLUE,
  });
});

test('a transparent PNG gets a white ground', async ({ app, page }) => {
  await app.open();
  const file = await draw(page, { width: 1000, height: 2000, type: 'image/png', isClear: true });
  expect(await storedAs(app, file)).toMatchObject({ size: [640, 1280], corners: ['100', '111'] });
});

test('a file that is no picture gets a message that says so', async ({ app, page }) => {
  await app.open();
  for (const [name, mimeType] of [
    ['notes.txt', 'text/plain'],
    ['notes.jpg', 'image/jpeg'],
  ]) {
    await app.tap('Add plant', 'Add manually');
    await app.pickFile('Choose from gallery', { name, mimeType, buffer: Buffer.from('Field notes') });
    await expect(page.getByRole('alert')).toContainText('not a picture');
    await app.tap('Back', 'Back');
  }
});

for (const type of ['image/jpeg', 'image/png', 'image/webp']) {
  test(`an ${type} that was cut short gets a message that says so`, async ({ app, page }) => {
    await app.open();
    const file = await draw(page, { width: 1800, height: 1200, type });
    await app.tap('Add plant', 'Add manually');
    await app.pickFile('Choose from gallery', {
      ...file,
      buffer: file.buffer.subarray(0, file.buffer.length / 2),
    });
    await expect(page.getByRole('alert')).toContainText('cut short');
    await expect(app.picture()).toHaveCount(0);
  });
}
