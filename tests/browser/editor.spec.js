import { makeRecord } from '../support/records';
import { expect, test } from './support/app';

test('invalid input gets a message beside its field and keeps what was typed', async ({ app }) => {
  await app.open();
  await app.tap('Add plant', 'Add manually');
  await app.field('Alternative names').fill('a, b, c, d, e, f');
  await app.field('Note').fill('n'.repeat(501));
  await app.tap('Save');
  await expect(app.field('Display name')).toHaveAccessibleDescription('Enter a name.');
  await expect(app.field('Alternative names')).toHaveAccessibleDescription(
    'Use at most 5 names. There are 6.',
  );
  await expect(app.field('Note')).toHaveAccessibleDescription('Use at most 500 characters.');
  await expect(app.field('Note')).toHaveValue('n'.repeat(501));
  await expect(app.page.getByText('A plant needs a picture')).toBeVisible();
});

test('a Japanese name composed near the 60-character limit is not cut while typing', async ({
  app,
  page,
  context,
}) => {
  await app.open([makeRecord('草'.repeat(58), { id: 'long' })]);
  await app.tap('Deck');
  await app.row('草草').click();
  await app.tap('Edit');
  await app.field('Display name').press('End');
  const input = await context.newCDPSession(page);
  await input.send('Input.imeSetComposition', { text: 'つゆくさ', selectionStart: 4, selectionEnd: 4 });
  await expect(app.field('Display name')).toHaveValue(`${'草'.repeat(58)}つゆくさ`);
  await input.send('Input.insertText', { text: '露草' });
  await app.tap('Save');
  await expect(page.getByRole('heading', { name: `${'草'.repeat(58)}露草` })).toBeVisible();
});

test('a duplicate name warns, and can be cancelled or saved anyway', async ({ app }) => {
  await app.open([makeRecord('Dayflower')]);
  await app.addPlant(' DAYFLOWER ');
  await app.tap('Cancel');
  await expect(app.field('Display name')).toHaveValue(' DAYFLOWER ');
  await app.tap('Save', 'Save anyway');
  await expect(app.text('2 plants')).toBeVisible();
  await app.tap('Back');
  await expect(app.button('Sort new, 2 to sort')).toBeEnabled();
});
