import { plantKey } from '../../src/store/format';
import { makeRecord } from '../support/records';
import { expect, expectLoaded, PICTURE_PATHS, test } from './support/app';

const daisy = makeRecord('Daisy', { step: 2 });
const poppy = makeRecord('Poppy');
const LEFTOVER = 'pictures/zzz.00000000.jpg';

const spareKeys = (app) => app.inStorage(() => window.appStorage.spares.list());
const removeSpares = (app) => app.inStorage(() => window.appStorage.spares.removeAll());

/** Starts the app, and waits until it has tidied away a picture left for it. */
async function openAndTidy(app) {
  await app.inStorage((imageUri) => window.appStorage.pictures.writeBase64(imageUri, 'AAAA'), LEFTOVER);
  await app.open();
  await app.waitMinutes(1);
  await expect.poll(app.pictureFiles).not.toContain(LEFTOVER);
}

async function openPlant(app, name) {
  await app.open();
  await app.tap('Deck');
  await app.row(name).click();
  await app.letGuardPass();
}

test('a deck without spares gains them, and is back after its records are emptied', async ({ app, page }) => {
  await app.open([daisy, poppy]);
  await removeSpares(app);
  await openAndTidy(app);
  await page.evaluate(() => localStorage.clear());
  await openAndTidy(app);
  await expect(page.getByText('2 plants were recovered')).toBeVisible();
  expect([await app.records(), (await app.pictureFiles()).length]).toEqual([[daisy, poppy], 2]);
  await openAndTidy(app);
  await expect(page.getByText('recovered')).toBeHidden();
});

test('a crash that sets localStorage back keeps a new picture and a delete', async ({ app, page }) => {
  await app.open([daisy, poppy]);
  await app.tap('Review', 'Reveal', 'I know it');
  await page.waitForFunction(() => localStorage['flowers/journal']);
  const flushed = await page.evaluate(() => ({ ...localStorage }));

  await openPlant(app, 'Daisy');
  await app.tap('Edit');
  await app.pickFile('Choose from gallery', PICTURE_PATHS[2]);
  await app.tap('Save');
  await expect.poll(app.pictureFiles).not.toContain(daisy.plant.imageUri);
  await openPlant(app, 'Poppy');
  await app.tap('Delete', 'Delete');
  const [edited] = await app.records();

  await page.evaluate((rows) => void Object.assign(localStorage, rows), flushed);
  await openAndTidy(app);
  expect([await app.records(), await app.pictureFiles(), await spareKeys(app)]).toEqual([
    [edited],
    [edited.plant.imageUri],
    [plantKey('daisy')],
  ]);
});

test('records that cannot be put back are listed in Deck with their pictures, and can be deleted', async ({
  app,
  page,
}) => {
  await app.open([daisy, poppy]);
  await page.evaluate((rows) => void Object.assign(localStorage, rows), {
    [plantKey('daisy')]: '{"ver',
    [plantKey('poppy')]: '{"version":2}',
  });
  await removeSpares(app);
  await openAndTidy(app);
  await expect(page.getByText('2 plants could not be read')).toBeVisible();
  await app.tap('Deck');
  await expect(app.text('Unreadable plant')).toHaveCount(2);
  await expectLoaded(page.locator('img').last());
  await expect(page.getByText('No plants yet')).toHaveCount(0);

  await app.tap('Delete', 'Delete');
  await expect(app.text('Unreadable plant')).toHaveCount(1);
  await app.tap('Delete', 'Delete');
  await expect.poll(app.pictureFiles).toEqual([]);
  expect(await app.storedText()).toEqual({});
});
