import { DAY, HOUR, makeRecord, minutesAfter } from '../support/records';
import { expect, expectLoaded, PICTURE_PATHS, PICTURES, test } from './support/app';

const aster = makeRecord('Sea aster', {
  step: 3,
  dueIn: -2,
  altNames: ['ウラギク'],
  scientificName: 'Tripolium pannonicum',
  note: 'Grows in salt marshes',
  imageCredit: 'A drawing',
});
const betony = makeRecord('Betony', { step: 6, dueIn: -1 });

const stepsOf = async (app) => (await app.records()).map(({ card }) => card.step);
const centreOf = (locator) =>
  locator.boundingBox().then(({ x, y, width, height }) => [x + width / 2, y + height / 2]);

async function startReview(app, records = [aster, betony]) {
  await app.open(records);
  await app.tap('Review');
}

/** Stops the monotonic clock, so that "80 ms later" holds however slow the computer is. */
async function holdTime(page) {
  await page.evaluate(() => {
    window.heldTime = performance.now();
    performance.now = () => window.heldTime;
  });
  return (milliseconds) => page.evaluate((step) => (window.heldTime += step), milliseconds);
}

test('the name is nowhere in the page before Reveal, and all of the answer is there after it', async ({
  app,
  page,
}) => {
  await startReview(app);
  await expectLoaded(app.picture());
  await expect(app.field('Type the name')).not.toBeFocused();
  await expect(app.button('I know it')).toHaveCount(0);
  expect(await page.content()).not.toMatch(/Sea aster|ウラギク|Tripolium|salt marsh|A drawing|Betony/);

  await app.field('Type the name').fill('うらぎく');
  await page.keyboard.press('Enter');
  for (const text of [
    'Sea aster',
    'Also called ウラギク',
    'Tripolium pannonicum',
    'Grows in salt marshes',
    'Photo: A drawing',
    'Learning step 3 of 10',
    '“うらぎく” matches an alternative name',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
  await expect(app.button('I know it, next in 4 days')).toBeVisible();
  await expect(app.button("I don't know, next in 5 minutes")).toBeVisible();
  await app.letGuardPass();
  await app.tap('I know it');
  await expect(app.field('Type the name')).toHaveValue('');
});

test('a double tap on Reveal, then on an answer, does each once', async ({ app, page }) => {
  await startReview(app);
  const pass = await holdTime(page);
  const [x, y] = await centreOf(app.button('Reveal'));
  const doubleTap = async (result) => {
    await page.touchscreen.tap(x + 80, y);
    await expect(result).toBeVisible();
    await pass(80);
    await page.touchscreen.tap(x + 80, y);
    await pass(500);
  };
  await doubleTap(app.text('Sea aster'));
  expect(await stepsOf(app)).toEqual([6, 3]);
  await doubleTap(app.text('1 left'));
  expect(await stepsOf(app)).toEqual([6, 4]);
  await expect(app.button('Reveal')).toBeVisible();
});

test('a second tap that is held past the guard does nothing', async ({ app, page }) => {
  await startReview(app);
  const pass = await holdTime(page);
  await app.button('Reveal').click();
  await page.mouse.move(...(await centreOf(app.button('I know it'))));
  await page.mouse.down();
  await pass(1000);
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

test('a name typed for one card is gone on the next, and when Undo brings the card back', async ({
  app,
  page,
}) => {
  await startReview(app);
  await app.field('Type the name').fill('Thrift');
  await app.tap('Reveal', 'I know it');
  await app.field('Type the name').fill('Bugle');
  await app.tap('Undo');
  await expect(app.field('Type the name')).toHaveValue('');
  expect(await page.content()).not.toContain('Sea aster');
  await app.tap('Reveal');
  await expect(page.getByRole('region', { name: 'Answer' })).not.toContainText(/Thrift|Bugle/);
});

test('a repeating key answers once', async ({ app, page }) => {
  await app.open([makeRecord('Aster'), makeRecord('Betony')]);
  await app.tap('Sort new');
  for (let repeats = 0; repeats < 3; repeats += 1) await page.keyboard.down('2').then(app.letGuardPass);
  expect(await stepsOf(app)).toEqual([10, 0]);
});

test('the end of a sitting sums it up, and Undo still works there', async ({ app, page }) => {
  await startReview(app);
  const before = await app.storedText();
  await app.tap('Reveal', 'I know it', 'Reveal', "I don't know");
  await expect(page.getByTestId('confetti')).toBeAttached();
  await expect(page.getByRole('main').last()).toContainText(/1\s*Known\s*1\s*Missed/);
  await expect(page.getByRole('img', { name: 'Achievement rate from 0% to 100%' })).toBeVisible();
  await expect(app.text('Betony')).toHaveCount(2);
  await app.tap('Undo, Betony', 'Undo, Sea aster');
  await expect(app.text('2 left')).toBeVisible();
  expect(await app.storedText()).toEqual(before);
});

test('the only card, missed, comes back by itself after 5 minutes with its name hidden', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startReview(app, [betony]);
  await app.tap('Reveal', "I don't know");
  await expect(app.text('All caught up, next question at 11:05')).toBeVisible();
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await app.waitMinutes(4.5);
  await expect(app.text('Resumes by itself in 0:30')).toBeVisible();
  await app.waitMinutes(0.5);
  await expect(app.button('Reveal')).toBeVisible();
  expect(await page.content()).not.toContain('Betony');
});

test('the clock set forward during the countdown brings the card back at once', async ({ app }) => {
  await startReview(app, [betony]);
  await app.tap('Reveal', "I don't know");
  await app.setTime(minutesAfter(6));
  await expect(app.button('Reveal')).toBeVisible();
});

test('the progress bar follows cards that join', async ({ app, page }) => {
  await startReview(app, [aster, betony, makeRecord('Clover', { step: 1, dueIn: 2 })]);
  await app.tap('Reveal', 'I know it');
  await app.waitMinutes(2);
  await expect(app.text('2 left')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuemax', '3');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '1');
});

test('Home left open past a due time is right at once', async ({ app }) => {
  await app.open([makeRecord('Clover', { step: 0, dueIn: 0.25 })]);
  await expect(app.ring('100%')).toBeVisible();
  await app.waitMinutes(0.25);
  await expect(app.ring('0%')).toBeVisible();
  await expect(app.button('Review, 1 due now')).toBeEnabled();
});

test('with nothing due for 90 days no timer overflows', async ({ app, page }) => {
  await app.open([makeRecord('Clover', { step: 10 })]);
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.delays = [];
    window.setTimeout = (task, delay) => window.delays.push(delay ?? 0) && setTimeout(task, delay);
  });
  await app.tap('Review', 'Reveal', 'I know it', 'Back to Home');
  expect(await page.evaluate(() => Math.max(...window.delays))).toBe(60_000);
});

test('the clock set back a year keeps due times, shows nothing negative and breaks no button', async ({
  app,
  page,
}) => {
  await startReview(app, [aster, makeRecord('Clover')]);
  await app.setTime(minutesAfter(-365 * DAY));
  await app.tap('Reveal', 'I know it');
  await expect(page.getByRole('alert')).toContainText('The clock has changed');
  await app.tap('Back to Home');
  await expect(app.text('Next question at 10:58 on 3 May 2027')).toBeVisible();
  await app.tap('Sort new', "I don't know", 'Back to Home', 'Deck');
  expect(await page.locator('body').innerText()).not.toMatch(/-\d|NaN/);
  expect((await app.records()).map(({ card }) => card.dueAt)).toEqual([
    minutesAfter(5 - 365 * DAY).toISOString(),
    aster.card.dueAt,
  ]);
});

test('the next picture is loaded ahead, and a slow one never shows the last plant in its place', async ({
  app,
  page,
}) => {
  const sizeShown = () => app.picture().evaluate(async ({ src }) => (await (await fetch(src)).blob()).size);
  await startReview(app, [aster, betony, makeRecord('Clover', { step: 1 })]);
  await expect(page.locator('img')).toHaveCount(2);
  await page.evaluate(() => (IDBObjectStore.prototype.get = () => ({})));
  await app.tap('Reveal', 'I know it');
  expect(await sizeShown()).toBe(PICTURES[1].length);
  await app.tap('Reveal', 'I know it', 'Reveal');
  await expect(app.text('Clover')).toBeVisible();
  await expect(page.locator('img')).toHaveCount(0);
});

test('the picture opens full screen, zooms and pans, with the name still hidden', async ({ app, page }) => {
  await startReview(app);
  // The zoom is animated by the date, so it has to run.
  await page.clock.setSystemTime(minutesAfter(1));
  await app.tap('Open the picture full screen');
  const picture = page.getByRole('dialog').getByRole('img');
  const whole = await picture.boundingBox();
  await app.tap('Zoom in');
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(2 * whole.width, 0);
  const zoomed = await picture.boundingBox();
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 5 });
  await page.mouse.up();
  expect((await picture.boundingBox()).x).toBeGreaterThan(zoomed.x);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect(await page.content()).not.toContain('Sea aster');
  await page.keyboard.press('Space');
  await expect(app.text('Sea aster')).toBeVisible();
});

test('a missing picture can be skipped, or added with a return to the same card', async ({ app }) => {
  await app.open([aster, betony]);
  await app.inStorage(() => window.appStorage.pictures.removeAll());
  await app.tap('Review', 'Skip', 'Edit to add picture');
  await app.pickFile('Choose from gallery', PICTURE_PATHS[1]);
  await expect(app.picture()).toBeVisible();
  await app.tap('Save');
  await expectLoaded(app.picture());
  await app.tap('Reveal');
  await expect(app.text('Betony')).toBeVisible();
  await app.tap('I know it');
  await expect(app.text('1 skipped plant is still waiting')).toBeVisible();
  expect(await stepsOf(app)).toEqual([7, 3]);
});

test('the speaker reads the name', async ({ app, page }) => {
  await startReview(app, [makeRecord('Betony', { step: 1, dueIn: -HOUR })]);
  await page.evaluate(() => (speechSynthesis.speak = ({ text }) => (window.spoken = text)));
  await app.tap('Reveal', 'Read the name aloud');
  expect(await page.evaluate(() => window.spoken)).toBe('Betony');
});
