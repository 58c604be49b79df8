import { DAY, HOUR, makeRecord, minutesAfter } from '../support/records';
import { expect, expectLoaded, test } from './support/app';
import { interceptSpecies, LARGE_PHOTOS } from './support/species';

// Check 11, reminders, runs the phone's code: tests/phone/reminders.test.js.

const iso = (minutes, from) => minutesAfter(minutes, from).toISOString();

async function startWithOneUnsorted(app) {
  await app.open();
  await app.addPlant('Dayflower');
  await expect(app.row('Dayflower')).toBeVisible();
  await app.open();
}

test('acceptance check 1: empty start', async ({ app }) => {
  await app.open();
  await expect(app.text('No plants yet. Add your first plant')).toBeVisible();
  await expect(app.ring('—')).toBeVisible();
  await expect(app.button('Sort new')).toBeDisabled();
  await expect(app.button('Review')).toBeDisabled();
  expect(await app.storedText()).toEqual({});
});

test('acceptance check 2: manual add', async ({ app, context }) => {
  await app.open();
  await context.setOffline(true);
  await app.addPlant('Dayflower');
  await expect(app.row('Dayflower')).toContainText('Unsorted');
  await context.setOffline(false);
  await app.open();
  await app.tap('Deck');
  await expect(app.row('Dayflower')).toContainText('Unsorted');
  await expectLoaded(app.row('Dayflower').locator('img'));
});

test('acceptance check 3: sorting as known', async ({ app }) => {
  await startWithOneUnsorted(app);
  await app.tap('Sort new', 'I know it');
  await expect(app.page.getByRole('main').last()).toContainText(/1\s*Known\s*0\s*Unknown/);
  await app.tap('Back to Home');
  await expect(app.ring('100%')).toBeVisible();
  await app.open();
  await expect(app.ring('100%')).toBeVisible();
  expect(await app.card()).toMatchObject({ state: 'known', dueAt: iso(90 * DAY) });
});

test('acceptance check 4: sorting as unknown', async ({ app }) => {
  await startWithOneUnsorted(app);
  await app.tap('Sort new', "I don't know");
  expect(await app.card()).toMatchObject({ state: 'learning', step: 0, dueAt: iso(5) });
  await app.setTime(minutesAfter(5) - 1000);
  await app.open();
  await expect(app.text('Next question at 11:05')).toBeVisible();
  await expect(app.button('Review')).toBeDisabled();
  await app.waitMinutes(1 / 60);
  await expect(app.button('Review')).toBeEnabled();
});

test('acceptance check 5: climbing the ladder', async ({ app }) => {
  await startWithOneUnsorted(app);
  await app.tap('Sort new', "I don't know");
  const waits = [HOUR, ...[1, 2, 4, 6, 8, 10, 15, 30, 90].map((days) => days * DAY)];
  for (const [step, wait] of waits.entries()) {
    const due = new Date((await app.card()).dueAt);
    await app.setTime(due);
    await app.open();
    await app.tap('Review', 'Reveal', 'I know it');
    expect(await app.card()).toMatchObject({
      state: step < 9 ? 'learning' : 'known',
      step: step + 1,
      dueAt: iso(wait, due),
    });
  }
});

test('acceptance check 6: reset on "I don\'t know"', async ({ app }) => {
  await app.open([makeRecord('Dayflower', { step: 6 })]);
  await app.tap('Review', 'Reveal', "I don't know");
  await app.open();
  expect(await app.card()).toMatchObject({ state: 'learning', step: 0, dueAt: iso(5), lapses: 1 });
});

test('acceptance check 7: rate decay', async ({ app }) => {
  await app.open([1, 2, 3, 4].map((days) => makeRecord(`Plant ${days}`, { step: 4, dueIn: days * DAY })));
  await expect(app.ring('100%')).toBeVisible();
  await expect(app.text('75% by this time tomorrow')).toBeVisible();
  await app.waitMinutes(DAY);
  await expect(app.ring('75%')).toBeVisible();
  await app.open();
  await expect(app.ring('75%')).toBeVisible();
  await expect(app.text('3 of 4 remembered right now')).toBeVisible();
});

test('acceptance check 8: reference search', async ({ app, page, context }) => {
  const asked = await interceptSpecies(page);
  await app.open();
  await app.tap('Add plant');
  await app.field('Search species').fill('Viola');
  await expectLoaded(app.row('Sweet violet').locator('img'));
  await app.row('Sweet violet').click();
  await expect(app.field('Display name')).toHaveValue('Sweet violet');
  await expect(app.field('Scientific name')).toHaveValue('Viola odorata');
  await app.tap('Save');
  await expect(app.row('Sweet violet')).toContainText('Unsorted');

  await page.unrouteAll();
  await app.open();
  await context.setOffline(true);
  await app.tap('Deck');
  await app.row('Sweet violet').click();
  await expectLoaded(app.picture());
  await expect(app.text('Photo: (c) Test photo 1, some rights reserved')).toBeVisible();
  await expect(page.getByRole('link', { name: 'View on iNaturalist' })).toBeVisible();
  expect(asked.filter((url) => LARGE_PHOTOS.test(url))).toHaveLength(1);
});

test('acceptance check 9: search failure', async ({ app }) => {
  await app.open();
  await app.tap('Add plant');
  await app.field('Search species').fill('Viola');
  await expect(app.text('Search unavailable, add manually')).toBeVisible();
  await app.tap('Add manually');
  await expect(app.field('Display name')).toHaveValue('');
});

test('acceptance check 10: delete', async ({ app }) => {
  const kept = makeRecord('Poppy', { step: 3, dueIn: DAY });
  await app.open([makeRecord('Dayflower', { step: 1, history: '1809334800000,k,l,0;' }), kept]);
  await expect(app.ring('50%')).toBeVisible();
  await app.tap('Deck');
  await app.row('Dayflower').click();
  await app.tap('Delete', 'Cancel', 'Delete', 'Delete');
  await expect(app.text('1 plant')).toBeVisible();
  await expect(app.row('Dayflower')).toHaveCount(0);
  await app.tap('Back');
  await expect(app.ring('100%')).toBeVisible();
  await expect(app.button('Review, 0 due now')).toBeDisabled();
  expect([await app.records(), await app.pictureFiles()]).toEqual([[kept], [kept.plant.imageUri]]);
});
