import { makeRecord } from '../../support/records';

export const aster = makeRecord('Sea aster', {
  step: 3,
  dueIn: -2,
  altNames: ['ウラギク'],
  scientificName: 'Tripolium pannonicum',
  note: 'Grows in salt marshes',
  imageCredit: 'A drawing',
});
export const betony = makeRecord('Betony', { step: 6, dueIn: -1 });

export const stepsOf = async (app) => (await app.records()).map(({ card }) => card.step);
export const centreOf = (locator) =>
  locator.boundingBox().then(({ x, y, width, height }) => [x + width / 2, y + height / 2]);

export async function startReview(app, records = [aster, betony]) {
  await app.open(records);
  await app.tap('Review');
}

/** Reveals and answers a card for each key: 1 for a miss, 2 for a plant named. */
export async function answerByKeys({ page }, keys) {
  for (const key of keys) {
    await page.keyboard.press('Space');
    await page.keyboard.press(key);
    await page.getByRole('region', { name: 'Answer' }).waitFor({ state: 'hidden' });
  }
}

export async function typeAnswer(app, name) {
  await app.field('Type the name').fill(name);
  await app.page.keyboard.press('Enter');
}
