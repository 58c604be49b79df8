import { holdPicture, uriIfHeld } from '../../src/services/openPictures';
import { makeRecord } from '../support/records';
import { install } from './support/app';

const daisy = makeRecord('Daisy');
const { imageUri } = daisy.plant;

test('a picture is ready at once for as long as anyone holds it', async () => {
  install([daisy]);
  const [row, detail] = [holdPicture(imageUri), holdPicture(imageUri)];
  const uri = await row.opening;
  row.release();
  expect([uri, uriIfHeld(imageUri)]).toEqual([expect.stringContaining(imageUri), uri]);
  detail.release();
  expect(uriIfHeld(imageUri)).toBeUndefined();
});

test('a missing picture is looked for again, though it is still held', async () => {
  expect(await holdPicture(imageUri).opening).toBeNull();
  install([daisy]);
  expect(await holdPicture(imageUri).opening).toContain(imageUri);
});
