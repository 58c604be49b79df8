import { readFile } from 'node:fs/promises';
import { makeRecord } from '../support/records';
import { expect, PICTURES, test } from './support/app';

test('Settings keeps quiet hours, exports the deck with its pictures, and erases it', async ({
  app,
  page,
}) => {
  const daisy = makeRecord('Daisy', { step: 1 });
  await app.open([daisy]);
  await app.tap('Settings');
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await page.getByLabel('Quiet hours start').fill('21:15');
  await expect.poll(app.storedText).toHaveProperty(['flowers/settings']);
  await app.open();
  await app.tap('Settings');
  await expect(page.getByLabel('Quiet hours start')).toHaveValue('21:15');

  const downloading = page.waitForEvent('download');
  await app.tap('Export deck');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('flower-name-flashcard-2027-05-03.json');
  expect(JSON.parse(await readFile(await download.path()))).toMatchObject({
    plants: [daisy.plant],
    settings: { quietStart: '21:15' },
    images: { [daisy.plant.imageUri]: PICTURES[0].toString('base64') },
  });

  await app.tap('Erase all data');
  await expect(app.button('Erase')).toBeDisabled();
  await app.field('Type ERASE to confirm').fill('ERASE');
  await app.tap('Erase');
  await expect(app.ring('—')).toBeVisible();
  expect([await app.storedText(), await app.pictureFiles()]).toEqual([{}, []]);
});
