import { DAY, HOUR, makeBacklog, makeRecord, minutesAfter, START } from '../support/records';
import { expect, test } from './support/app';
import { answerByKeys } from './support/review';

const sectionsOf = (page) => page.getByRole('heading', { level: 2 });

test('Home left open past a due time is right at once', async ({ app }) => {
  await app.open([makeRecord('Clover', { step: 0, dueIn: 0.25 })]);
  await expect(app.ring('100%')).toBeVisible();
  await app.waitMinutes(0.25);
  await expect(app.ring('0%')).toBeVisible();
  await expect(app.button('Review, 1 due now')).toBeEnabled();
});

test('the ladder shows each step, the week its moves, and a tap explains them', async ({ app, page }) => {
  await app.open([...makeBacklog(3), makeRecord('Daisy', { step: 10, dueIn: 40 * DAY })]);
  await app.tap('Review');
  await answerByKeys(app, '221');
  await app.tap('Back to Home');
  await expect(app.text('Last 7 days: 2 climbed, 1 slipped')).toBeVisible();
  await app.tap('Ladder, 1 on step 0, 2 on step 4, 1 on step 10');
  await expect(page.getByRole('listitem')).toHaveCount(11);
  await expect(page.getByRole('listitem').nth(4)).toHaveText('Step 44 days2 plants');
});

test('Coming up counts by local day, and Most missed opens a plant', async ({ app, page }) => {
  // START is 11:00 on a Monday.
  const waits = [-HOUR, 13 * HOUR - 1, 13 * HOUR, DAY, 6 * DAY, 7 * DAY];
  await app.open(waits.map((dueIn, lapses) => makeRecord(`Plant ${lapses}`, { step: 3, dueIn, lapses })));
  const days = 'Today 1, Tuesday 2, Wednesday 0, Thursday 0, Friday 0, Saturday 0, Sunday 1';
  await expect(page.getByRole('img', { name: `Plants coming due: ${days}` })).toBeVisible();
  await expect(app.row('Missed')).toContainText(['Missed 5 times', 'Missed 4 times', 'Missed 3 times']);
  await app.row('Plant 4').click();
  await expect(page.getByRole('heading', { name: 'Plant 4' })).toBeVisible();
});

test('a part with nothing to say is absent', async ({ app, page }) => {
  await app.open([makeRecord('Daisy', { step: 1, dueIn: HOUR })]);
  await expect(sectionsOf(page)).toHaveText(['Achievement rate', 'Coming up', 'If you stop reviewing']);
  await app.waitMinutes(HOUR);
  await expect(sectionsOf(page)).toHaveText(['Achievement rate']);
  await expect(page.getByText('Last 7 days')).toHaveCount(0);
});

test('Review works when the clock reads the time shown', async ({ app }) => {
  await app.open([makeRecord('Daisy', { step: 0, dueIn: 1.5 })]);
  await expect(app.text('Next question at 11:02')).toBeVisible();
  await app.tap('Deck');
  await expect(app.row('Daisy')).toContainText('Due today, 11:02');
  await app.setTime(minutesAfter(2));
  await app.tap('Back');
  await expect(app.button('Review')).toBeEnabled();
});

test('three cards answered in 2099 are asked again on request, once the clock is right', async ({
  app,
  page,
}) => {
  await app.setTime(new Date('2099-01-01'));
  await app.open(makeBacklog(3));
  await app.tap('Review');
  await answerByKeys(app, '222');
  await app.setTime(START);
  await app.tap('Back to Home');
  await expect(page.getByRole('status')).toContainText('3 plants were answered under a wrong clock');
  expect((await app.card()).dueAt).toMatch(/^2099/);
  await app.tap('Ask them now');
  await expect(app.button('Review, 3 due now')).toBeEnabled();
  await expect(app.button('Ladder, 3 on step 4')).toBeVisible();
  await expect(page.getByRole('status')).toHaveCount(0);
});
