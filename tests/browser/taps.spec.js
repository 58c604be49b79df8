import { makeRecord } from '../support/records';
import { expect, PICTURE_PATHS, test } from './support/app';
import { aster, betony, centreOf, startReview, stepsOf } from './support/review';

/** Gives the page's events these times, so that "160 ms later" holds however slow the computer is. */
const stampEvents = (page, time) =>
  page.evaluate((timeStamp) => {
    Object.defineProperty(UIEvent.prototype, 'timeStamp', {
      configurable: true,
      get: () => timeStamp ?? performance.now(),
    });
  }, time);

let eventTime = 1e9;

/** Taps a spot twice, `gap` ms apart. The second tap lands once the first has brought up `result`. */
async function doubleTap({ page }, spot, result, gap = 160) {
  await stampEvents(page, (eventTime += 10_000));
  await page.touchscreen.tap(...spot);
  await expect(result).toBeVisible();
  await stampEvents(page, eventTime + gap);
  await page.touchscreen.tap(...spot);
  // Time for a second tap that counted to show it.
  await page.waitForTimeout(300);
  await stampEvents(page, null);
  await expect(result).toBeVisible();
}

async function spotOn(app, label) {
  await app.button(label).scrollIntoViewIfNeeded();
  const { x, y, width, height } = await app.button(label).boundingBox();
  return [x + 0.75 * width, y + height / 2];
}

test('a double tap on Review, Reveal, an answer or Back to Home does each once', async ({ app, page }) => {
  await app.open([aster, betony]);
  await doubleTap(app, await spotOn(app, 'Review'), app.picture());
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await doubleTap(app, await spotOn(app, 'Reveal'), app.text('Sea aster'), 80);
  await doubleTap(app, await spotOn(app, 'I know it'), app.button('Reveal'));
  expect(await stepsOf(app)).toEqual([6, 4]);
  await app.tap('Reveal', 'I know it');
  await doubleTap(app, await spotOn(app, 'Back to Home'), app.ring('100%'));
});

test('a double tap on Close in zoom leaves the card under it alone', async ({ app }) => {
  await startReview(app);
  await app.tap('Reveal', 'Open the picture full screen');
  await doubleTap(app, await spotOn(app, 'Close'), app.text('Sea aster'));
  expect(await stepsOf(app)).toEqual([6, 3]);
});

test('a slow double tap in Sort new gives one answer, and the last leaves the summary up', async ({
  app,
}) => {
  await app.open([makeRecord('Aster'), makeRecord('Betony')]);
  await app.tap('Sort new');
  const spot = await spotOn(app, 'I know it');
  await doubleTap(app, spot, app.text('1 left'), 350);
  await doubleTap(app, spot, app.text('All sorted'), 350);
  await expect(app.button('Undo')).toBeVisible();
});

test('on its side, no double tap on Reset progress or Delete answers the question that it opens', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.open([aster]);
  await app.tap('Deck', 'Sea aster.*');
  for (const label of ['Reset progress', 'Delete']) {
    for (const share of [0.05, 0.5, 0.95]) {
      await app.button('Delete').scrollIntoViewIfNeeded();
      const { y, height } = await app.button(label).boundingBox();
      await doubleTap(app, [422, y + share * height], app.button('Cancel'));
      await page.keyboard.press('Escape');
    }
  }
  expect(await app.records()).toEqual([aster]);
});

test('a double tap on Edit, Save or Save anyway moves one screen', async ({ app, page }) => {
  await app.open(
    ['Aster', 'Betony', 'Clover', 'Daisy', 'Elder', 'Fennel', 'Gorse'].map((name) => makeRecord(name)),
  );
  await app.tap('Deck', 'Gorse.*');
  await doubleTap(app, await spotOn(app, 'Edit'), app.field('Note'));
  await doubleTap(app, await spotOn(app, 'Save'), app.text('Answer history'));
  await app.tap('Back', 'Add plant', 'Add manually');
  await app.field('Display name').fill('Aster');
  await app.pickFile('Take photo', PICTURE_PATHS[0]);
  await app.tap('Save');
  await doubleTap(app, await spotOn(app, 'Save anyway'), page.getByRole('button', { name: /^Clover/ }));
});

test('the second tap does not bring up the keyboard', async ({ app }) => {
  await app.open([aster]);
  await app.tap('Deck', 'Sea aster.*');
  const [x, y] = await centreOf(app.button('Back'));
  await stampEvents(app.page, 1e8);
  await app.page.touchscreen.tap(x, y + 18);
  await expect(app.field('Search deck')).toBeVisible();
  await app.page.touchscreen.tap(x, y + 50);
  await expect(app.field('Search deck')).not.toBeFocused();
  await stampEvents(app.page, null);
  await app.field('Search deck').tap();
  await expect(app.field('Search deck')).toBeFocused();
});

test('a second tap that is held past the wait does nothing', async ({ app, page }) => {
  await startReview(app);
  await stampEvents(page, 1e8);
  await page.mouse.click(...(await spotOn(app, 'Reveal')));
  await page.mouse.down();
  await stampEvents(page, 1e8 + 1000);
  await page.mouse.up();
  expect(await stepsOf(app)).toEqual([6, 3]);
});

test('a press begun on one card and let go on the next leaves the next untouched', async ({ app, page }) => {
  await app.open([makeRecord('Aster'), makeRecord('Betony')]);
  await app.tap('Sort new');
  await page.mouse.move(...(await centreOf(app.button('I know it'))));
  await page.mouse.down();
  await page.keyboard.press('1');
  await expect(app.text('1 left')).toBeVisible();
  await app.letGuardPass();
  await page.mouse.up();
  expect((await app.records()).map(({ card }) => card.state)).toEqual(['learning', 'unsorted']);
});

test('Space reveals, 1 and 2 answer and U undoes, except while typing', async ({ app, page }) => {
  const press = (key) => page.keyboard.press(key).then(app.letGuardPass);
  await startReview(app);
  await press('2');
  await app.field('Type the name').pressSequentially('u 12');
  await expect(app.field('Type the name')).toHaveValue('u 12');
  await app.field('Type the name').blur();
  for (const key of ['Space', '2', 'Space', '1']) await press(key);
  expect(await stepsOf(app)).toEqual([0, 4]);
  for (const key of ['u', 'U']) await press(key);
  expect(await app.records()).toEqual([betony, aster]);
});

test('after a click on an answer or on Undo, Space reveals and does not press it again', async ({
  app,
  page,
}) => {
  await app.open([makeRecord('Aster'), makeRecord('Betony'), makeRecord('Clover')]);
  await app.tap('Sort new', 'I know it', 'I know it');
  await page.keyboard.press('Space').then(app.letGuardPass);
  await expect(page.getByRole('heading', { name: 'Clover' })).toBeVisible();
  await app.tap('Undo');
  await page.keyboard.press('Space');
  await expect(page.getByRole('heading', { name: 'Betony' })).toBeVisible();
  expect(await stepsOf(app)).toEqual([10, 0, 0]);
});

test('a repeating key answers once', async ({ app, page }) => {
  await app.open([makeRecord('Aster'), makeRecord('Betony')]);
  await app.tap('Sort new');
  for (let repeats = 0; repeats < 3; repeats += 1) await page.keyboard.down('2').then(app.letGuardPass);
  expect(await stepsOf(app)).toEqual([10, 0]);
});
