import { makeRecord } from '../support/records';
import { expect, expectLoaded, PICTURE_PATHS, test } from './support/app';
import { chooseRow, openEditor } from './support/editor';
import { CORS, interceptSpecies, LARGE_PHOTOS, PHOTO_LIST, search, THUMBNAILS } from './support/species';

async function chooseViola(app, name) {
  await search(app, 'viola');
  await chooseRow(app, name);
}

/** Fails the requests that match, until the function that it resolves to is called. */
async function cutOff(page, ...patterns) {
  const fail = (route) => route.abort();
  for (const pattern of patterns) await page.route(pattern, fail);
  return () => Promise.all(patterns.map((pattern) => page.unroute(pattern, fail)));
}

test('a photo without a licence is never fetched, and the licensed ones are offered', async ({
  app,
  page,
}) => {
  const asked = await interceptSpecies(page);
  await chooseViola(app, 'wild pansy');
  await expect(page.getByRole('radio')).toHaveCount(2);
  await expect(page.getByRole('radio').first()).toBeChecked();
  await page.getByRole('radio').last().click();
  await app.tap('Save');
  await expect(app.row('wild pansy')).toContainText('Unsorted');
  expect((await app.records())[0].plant.imageCredit).toContain('Test photo 8');
  expect(asked.filter((url) => LARGE_PHOTOS.test(url)).map((url) => url.split('/').at(-2))).toEqual([
    '7',
    '8',
  ]);
});

test('HTML sent in place of a picture keeps the form and offers the gallery', async ({ app, page }) => {
  await interceptSpecies(page);
  await page.route(LARGE_PHOTOS, (route) =>
    route.fulfill({ headers: CORS, contentType: 'text/html', body: '<p>Sign in' }),
  );
  await chooseViola(app, 'Sweet violet');
  await expect(page.getByRole('alert')).toContainText('could not be downloaded');
  await app.tap('Save');
  expect(await app.pictureFiles()).toEqual([]);
  await app.pickFile('Choose from gallery', PICTURE_PATHS[0]);
  await expect(app.picture()).toBeVisible();
  await app.tap('Save');
  expect((await app.records())[0].plant).toMatchObject({ displayName: 'Sweet violet', imageCredit: null });
});

test('a photo that fails has a Retry, which also brings back the thumbnails', async ({ app, page }) => {
  await interceptSpecies(page);
  const reconnect = await cutOff(page, LARGE_PHOTOS, THUMBNAILS);
  await chooseViola(app, 'Sweet violet');
  await expect(page.getByRole('radio').getByTestId('leaf')).toHaveCount(3);
  await reconnect();
  await app.tap('Retry');
  await expectLoaded(app.picture());
  await expectLoaded(page.getByRole('radio').last().locator('img'));
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Save tries a failed photo again, and says why when it cannot save', async ({ app, page }) => {
  await interceptSpecies(page);
  const reconnect = await cutOff(page, LARGE_PHOTOS);
  await chooseViola(app, 'Sweet violet');
  await app.tap('Save');
  await expect(page.getByRole('alert')).toHaveText([/needs a picture/, /could not be downloaded/]);
  await reconnect();
  await app.tap('Save');
  await expect(app.text('1 plant')).toBeVisible();
});

for (const [name, photos] of Object.entries({ 'Sweet violet': 3, 'wild pansy': 2 })) {
  test(`a photo list that fails has a Retry (${name})`, async ({ app, page }) => {
    await interceptSpecies(page);
    const reconnect = await cutOff(page, PHOTO_LIST);
    await chooseViola(app, name);
    await expect(page.getByText('photos could not be loaded')).toBeVisible();
    await reconnect();
    await app.tap('Retry');
    await expect(page.getByRole('radio')).toHaveCount(photos);
    await expectLoaded(app.picture());
  });
}

test('Back asks first once another reference photo is chosen, and not before', async ({ app, page }) => {
  await interceptSpecies(page);
  await chooseViola(app, 'Sweet violet');
  await expectLoaded(app.picture());
  await app.tap('Back');
  await chooseRow(app, 'Sweet violet');
  await page.getByRole('radio').last().click();
  await app.tap('Back', 'Keep editing');
  await expect(page.getByRole('radio').last()).toBeChecked();
});

const SOUGHT_BY = {
  source: { plant: { sourceId: '2' }, paths: ['2'] },
  name: { plant: { scientificName: 'Viola tricolor' }, paths: ['autocomplete', '2'] },
};
for (const [way, { plant, paths }] of Object.entries(SOUGHT_BY)) {
  test(`Edit finds reference photos by the plant’s ${way}, when asked`, async ({ app, page }) => {
    const asked = await interceptSpecies(page);
    await openEditor(app, 'Heartsease', [makeRecord('Heartsease', { step: 3, ...plant })]);
    expect(asked).toEqual([]);
    await app.tap('Find reference photos');
    await expect(page.getByRole('radio', { checked: false })).toHaveCount(2);
    const requests = asked.filter((url) => !THUMBNAILS.test(url));
    expect(requests.map((url) => new URL(url).pathname.split('/').at(-1))).toEqual(paths);
    await page.getByRole('radio').last().click();
    await app.tap('Save');
    await expect(app.button('Edit')).toBeVisible();
    expect(await app.records()).toMatchObject([
      { plant: { imageCredit: expect.stringContaining('Test photo 8') }, card: { step: 3 } },
    ]);
  });
}

test('Edit with no network is calm until photos are asked for, and still saves', async ({ app, page }) => {
  await openEditor(app, 'Heartsease', [makeRecord('Heartsease', { sourceId: '2' })]);
  await app.field('Note').fill('Three colours');
  await expect(page.getByRole('alert').or(page.getByRole('status'))).toHaveCount(0);
  await app.tap('Find reference photos');
  await expect(app.button('Retry')).toBeVisible();
  await app.tap('Save');
  await expect(app.button('Edit')).toBeVisible();
  expect((await app.records())[0].plant.note).toBe('Three colours');
});
