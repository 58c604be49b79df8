import { makeRecord } from '../support/records';
import { expect, test } from './support/app';
import { openEditor } from './support/editor';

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
  await expect(app.field('Note')).toHaveAccessibleDescription(
    'Use at most 500 characters. That is 1 too many.',
  );
  await expect(app.field('Note')).toHaveValue('n'.repeat(501));
  await expect(app.page.getByText('A plant needs a picture')).toBeVisible();
});

test('a Japanese name composed near the 60-character limit is not cut while typing', async ({
  app,
  page,
  context,
}) => {
  await openEditor(app, '草草', [makeRecord('草'.repeat(58), { id: 'long' })]);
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

const PASTES = { Arabic: 'زهرة برية ', 'short lines': 'ز\n', emoji: '🌼' };
for (const [kind, piece] of Object.entries(PASTES)) {
  test(`1 MB of ${kind} pasted into a field is refused, and what was there stays`, async ({
    app,
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openEditor(app, 'Daisy', [makeRecord('Daisy', { note: 'Lawn' })]);
    await page.evaluate(
      (text) => navigator.clipboard.writeText(text),
      piece.repeat(1e6 / Buffer.byteLength(piece)),
    );
    for (const [label, text] of Object.entries({ 'Display name': 'Daisy', Note: 'Lawn' })) {
      await app.field(label).press('ControlOrMeta+v');
      await expect(app.field(label)).toHaveAccessibleDescription(/far too long, so it was left out/);
      await expect(app.field(label)).toHaveValue(text);
    }
    await app.field('Note').press('!');
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}

test('a note saved in one tab and a name in another are both kept', async ({ app }) => {
  await openEditor(app, 'Daisy', [makeRecord('Daisy')]);
  const second = await app.inNewTab();
  await openEditor(second, 'Daisy');
  for (const [tab, label, text] of [
    [app, 'Note', 'Lawns'],
    [second, 'Display name', 'Lawn daisy'],
  ]) {
    await tab.field(label).fill(text);
    await tab.tap('Save');
    await expect(tab.button('Edit')).toBeVisible();
  }
  expect((await app.records())[0].plant).toMatchObject({ displayName: 'Lawn daisy', note: 'Lawns' });
});

test('Add a hint opens on the note, above the keyboard, and Back or Save returns to the card', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await app.open([makeRecord('Daisy', { step: 0, lapses: 3 })]);
  await app.tap('Review', 'Reveal', 'Add a hint', 'Back', 'Add a hint');
  await expect(app.field('Note')).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 340 });
  await expect(app.field('Note')).toBeInViewport({ ratio: 1 });
  await page.keyboard.type('Yellow eye');
  await page.setViewportSize({ width: 360, height: 640 });
  await app.tap('Save');
  await expect(app.text('Yellow eye')).toBeVisible();
  await expect(app.button('I know it')).toBeVisible();
});
