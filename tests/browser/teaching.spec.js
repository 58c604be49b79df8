import { DAY, makeRecord } from '../support/records';
import { expect, expectLoaded, test } from './support/app';
import { aster, betony, startReview, typeAnswer } from './support/review';

const panelOf = (page) => page.getByRole('region', { name: 'Answer' });

test('a slip is almost right, with the letters that differ marked', async ({ app, page }) => {
  await startReview(app, [makeRecord('Fuchsia', { step: 1 })]);
  await typeAnswer(app, 'fuchsea');
  await expect(panelOf(page)).toContainText('“fuchsea” is almost right');
  await expect(page.getByTestId('differs')).toHaveText(['e', 'i']);
});

test('the name of another plant shows its thumbnail, and Compare shows both', async ({ app, page }) => {
  await startReview(app, [
    makeRecord('Red campion', { step: 1, note: 'Opens by day' }),
    makeRecord('White campion', { step: 3, dueIn: DAY, note: 'Scented at night' }),
  ]);
  await typeAnswer(app, 'white campion');
  await expect(app.text('“white campion” is another plant in your deck')).toBeVisible();
  await expectLoaded(panelOf(page).locator('img'));
  await app.tap('Compare');
  const comparison = page.getByRole('dialog', { name: 'Compare' });
  await expect(comparison).toContainText(/Red campionOpens by dayWhite campionScented at night/);
  for (const place of [0, 1])
    await expect(comparison.getByRole('img').nth(place)).toBeInViewport({ ratio: 0.99 });
  await page.evaluate(() => history.back());
  await expect(comparison).toHaveCount(0);
  await expect(app.button('I know it')).toBeVisible();
  await expect(page).toHaveURL(/review/);
});

test('misses are told from the second, and a third with no note offers a hint', async ({ app, page }) => {
  const missed = (lapses, note = null) =>
    makeRecord(`Plant ${lapses}`, { step: 1, dueIn: lapses - 9, lapses, note });
  await startReview(app, [missed(1), missed(2), missed(3), missed(4, 'Hairy')]);
  const told = [];
  for (let card = 0; card < 4; card += 1) {
    await app.tap('Reveal');
    told.push((await panelOf(page).innerText()).match(/Add a hint|Missed \d times/g));
    await app.tap('I know it');
  }
  expect(told).toEqual([null, ['Missed 2 times'], ['Add a hint', 'Missed 3 times'], ['Missed 4 times']]);
});

test('Add a hint goes straight to the note, and it and Edit return to the revealed card', async ({
  app,
  page,
}) => {
  await startReview(app, [makeRecord('Comfrey', { step: 1, dueIn: -9, lapses: 3 }), betony]);
  await app.tap('Reveal', 'Add a hint');
  await expect(app.field('Note')).toBeFocused();
  await page.keyboard.type('Winged stem, 1 or 2 m');
  await app.tap('Save', 'Edit');
  await app.field('Display name').fill('Common comfrey');
  await app.tap('Save');
  await expect(panelOf(page)).toContainText(/Common comfrey.*Winged stem, 1 or 2 m/);
  await expect(app.button('Add a hint')).toHaveCount(0);
  await expect(app.text('2 left')).toBeVisible();
});

test('Sort new names the plant just sorted beside its own picture, but never the card on screen', async ({
  app,
  page,
}) => {
  await app.open(
    ['Betony', 'Comfrey (leaf)', 'Comfrey'].map((name, place) => makeRecord(name, { id: `p${place}` })),
  );
  await app.tap('Sort new', "I don't know");
  await expect(page.getByTestId('just-sorted')).toContainText('Betony');
  await expectLoaded(page.getByTestId('just-sorted').locator('img'));
  await app.tap("I don't know");
  expect(await page.content()).not.toContain('Comfrey');
  await app.tap('I know it');
  await expect(app.row('Comfrey (leaf)')).toBeVisible();
});

test('the speaker reads the name, and stops with the answer', async ({ app, page }) => {
  await startReview(app, [aster, betony]);
  await page.evaluate(() => {
    speechSynthesis.speak = ({ text }) => (window.speaking = text);
    speechSynthesis.cancel = () => (window.speaking = null);
  });
  await app.tap('Reveal', 'Read the name aloud');
  expect(await page.evaluate(() => window.speaking)).toBe('Sea aster');
  await app.tap('I know it');
  expect(await page.evaluate(() => window.speaking)).toBeNull();
});
