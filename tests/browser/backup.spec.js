import { readFileSync } from 'node:fs';
import { makeRecord } from '../support/records';
import { expect, expectLoaded, PICTURE_PATHS, PICTURES, test } from './support/app';

const FIRST_EXPORT = 'tests/fixtures/export-1.json';
const daisy = makeRecord('Daisy', { step: 1 });
const contentsOf = (path) => JSON.parse(readFileSync(path));

async function exportDeck(app) {
  const downloading = app.page.waitForEvent('download');
  await app.tap('Export deck');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('flower-name-flashcard-2027-05-03.json');
  return download.path();
}

test('Settings keeps quiet hours, and export, erase, restore and export give the same contents', async ({
  app,
  page,
}) => {
  await app.open([daisy]);
  await app.tap('Settings');
  await expect(page.getByText('Reminders need the phone app')).toBeVisible();
  await page.getByLabel('Quiet hours start').fill('21:15');
  await expect.poll(app.storedText).toHaveProperty(['flowers/settings']);
  await app.open();
  await app.tap('Settings');
  await expect(page.getByLabel('Quiet hours start')).toHaveValue('21:15');

  const file = await exportDeck(app);
  expect(contentsOf(file)).toMatchObject({
    plants: [daisy.plant],
    settings: { quietStart: '21:15' },
    images: { [daisy.plant.imageUri]: PICTURES[0].toString('base64') },
  });

  await app.tap('Erase all data');
  await expect(app.button('Erase')).toBeDisabled();
  await app.field('Type ERASE to confirm').fill('ERASE');
  await app.tap('Erase');
  await expect(app.ring('—')).toBeVisible();
  await app.open();
  expect([await page.evaluate(() => localStorage.length), await app.pictureFiles()]).toEqual([0, []]);

  await app.tap('Settings');
  await app.pickFile('Restore deck', file);
  await expect(app.text('1 plant added.')).toBeVisible();
  expect(contentsOf(await exportDeck(app))).toEqual(contentsOf(file));
});

test('the empty Home refuses a picture, and restores the first release’s export whatever its type', async ({
  app,
  page,
}) => {
  await app.open();
  await app.pickFile('Restore deck', PICTURE_PATHS[0]);
  await expect(page.getByRole('alert')).toContainText('not an export from this app');
  await app.letGuardPass();
  await app.pickFile('Restore deck', {
    name: 'deck.txt',
    mimeType: 'text/plain',
    buffer: readFileSync(FIRST_EXPORT),
  });
  await expect(app.text('3 plants added.')).toBeVisible();
  await app.letGuardPass();
  await app.tap('Sort new');
  await expectLoaded(app.picture());

  await app.open();
  await app.tap('Settings');
  const { settings, ...deck } = contentsOf(FIRST_EXPORT);
  expect(contentsOf(await exportDeck(app))).toEqual({
    ...deck,
    settings: { ...settings, remindersOn: false },
  });
  await app.pickFile('Restore deck', FIRST_EXPORT);
  await expect(app.text('0 plants added. 3 were already there.')).toBeVisible();
});

test('without IndexedDB the deck opens, takes answers and is exported less its pictures', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
  });
  await app.open([makeRecord('Poppy')]);
  await app.tap('Sort new', 'I know it', 'Back to Home', 'Settings');
  expect(contentsOf(await exportDeck(app)).cards).toMatchObject([{ state: 'known' }]);
  await expect(page.getByText('1 picture is missing')).toBeVisible();
});
