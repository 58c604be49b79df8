import { makeRecord, minutesAfter } from '../support/records';
import { expect, expectLoaded, PICTURE_PATHS, PICTURES, test } from './support/app';
import { aster, betony, startReview, stepsOf, typeAnswer } from './support/review';

const wordy = makeRecord('Narrow-leaved hawkweed oxtongue of the chalk downs and dunes', {
  step: 4,
  altNames: ['Schmalblättriges Bitterkraut', 'コウゾリナ'],
  note: 'Rough, hooked hairs on every green part. '.repeat(12),
});

for (const [width, height] of [
  [360, 640],
  [390, 844],
  [844, 390],
]) {
  test(`at ${width}x${height} the picture stands still, with no bands, and the verdict is in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await startReview(app, [wordy]);
    await expectLoaded(app.picture());
    const asked = await app.picture().boundingBox();
    expect(asked.width / asked.height).toBeCloseTo(
      await app.picture().evaluate((img) => img.naturalWidth / img.naturalHeight),
      1,
    );
    expect(asked.height).toBeGreaterThan(230);

    await typeAnswer(app, 'w'.repeat(90));
    const verdict = page.getByText('does not match');
    await expect(verdict).toBeInViewport({ ratio: 1 });
    expect(await verdict.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
    expect(await app.picture().boundingBox()).toEqual(asked);
    expect((await verdict.boundingBox()).x > asked.x + asked.width).toBe(width > height);
  });
}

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

test('the picture opens full screen, zooms and pans within view, with the name still hidden', async ({
  app,
  page,
}) => {
  await startReview(app);
  // The zoom is animated by the date, so it has to run.
  await page.clock.setSystemTime(minutesAfter(1));
  await app.tap('Open the picture full screen');
  const picture = page.getByRole('dialog').getByRole('img');
  const whole = await picture.boundingBox();
  await app.tap('Zoom in');
  await expect.poll(async () => (await picture.boundingBox()).width).toBeCloseTo(2 * whole.width, 0);
  const zoomed = await picture.boundingBox();
  for (let drags = 0; drags < 3; drags += 1) {
    await page.mouse.move(10, 10);
    await page.mouse.down();
    await page.mouse.move(380, 700, { steps: 5 });
    expect((await picture.boundingBox()).x).toBeCloseTo(0, 0);
    await page.mouse.up();
  }
  expect(Math.abs((await picture.boundingBox()).y - zoomed.y)).toBeLessThan(20);
  await app.tap('Zoom out');
  await expect.poll(() => picture.boundingBox()).toEqual(whole);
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
