import { DAY, makeBacklog, makeRecord, minutesAfter } from '../support/records';
import { expect, expectLoaded, test } from './support/app';
import { answerByKeys, aster, betony, startReview } from './support/review';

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
    'Step 3 of 10',
    '“うらぎく” matches an alternative name',
  ]) {
    await expect(app.text(text)).toBeVisible();
  }
  await expect(app.button('I know it, next in 4 days')).toBeVisible();
  await expect(app.button("I don't know, next in 5 minutes")).toBeVisible();
  await app.tap('I know it');
  await expect(app.field('Type the name')).toHaveValue('');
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

test('the end of a sitting sums it up, and Undo still works there', async ({ app, page }) => {
  await startReview(app);
  const before = await app.storedText();
  await app.tap('Reveal', 'I know it', 'Reveal', "I don't know");
  await expect(page.getByRole('main').last()).toContainText(
    /1 of 2\s+named at first try1 comes back at 11:05Achievement rate from 0% to 100%All caught up/,
  );
  await expect(page.getByTestId('confetti')).toHaveCount(0);
  await app.tap('Undo', 'Undo');
  await expect(app.text('2 left')).toBeVisible();
  expect(await app.storedText()).toEqual(before);
});

for (const [reducedMotion, layers] of Object.entries({ 'no-preference': 1, reduce: 0 })) {
  test(`4 of 5 at first try has ${layers} layers of confetti with reduced motion: ${reducedMotion}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await startReview(app, makeBacklog(5));
    await answerByKeys(app, '22122');
    await expect(page.getByRole('heading', { name: '4 of 5 named at first try' })).toBeVisible();
    // Drawn before the text, and so behind it.
    await expect(page.locator('[data-testid=confetti]:first-child')).toHaveCount(layers);
  });
}

test('a long queue pauses after 20 with its score and misses, and Space keeps going', async ({
  app,
  page,
}) => {
  await startReview(app, makeBacklog(100));
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuemax', '20');
  await answerByKeys(app, `22222111${'2'.repeat(12)}`);
  const score = page.getByRole('heading', { name: '17 of 20 named at first try' });
  await expect(app.text('3 come back from 11:05')).toBeVisible();
  await expect(app.text('80 left')).toBeVisible();

  await app.tap('Plant 6');
  await expect(app.text('Learning step 0')).toBeVisible();
  await app.tap('Back');
  await expect(score).toBeVisible();

  await app.waitMinutes(5);
  await expect(app.text('83 left')).toBeVisible();
  await page.keyboard.press('Space');
  await app.tap('Reveal');
  await expect(page.getByRole('heading', { name: 'Plant 5' })).toBeVisible();
  await app.tap('Undo');
  await expect(page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '19');
});

test('the only card, missed, comes back by itself after 5 minutes with its name hidden', async ({
  app,
  page,
}) => {
  await startReview(app, [betony]);
  await app.tap('Reveal', "I don't know");
  await expect(app.text('All caught up, next question at 11:05')).toBeVisible();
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
