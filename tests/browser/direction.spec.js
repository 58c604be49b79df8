import { makeRecord } from '../support/records';
import { expect, test } from './support/app';

// Wide enough for the first words of each sentence to share a line.
test.use({ viewport: { width: 600, height: 900 } });

/** `parts` of an element's text, in the order in which they are drawn from the left. */
const drawnOrder = (element, parts) =>
  element.evaluate(({ firstChild: text }, unordered) => {
    const leftEdgeOf = (part) => {
      const range = new Range();
      range.setStart(text, text.data.indexOf(part));
      range.setEnd(text, text.data.indexOf(part) + part.length);
      return range.getBoundingClientRect().left;
    };
    return unordered.sort((a, b) => leftEdgeOf(a) - leftEdgeOf(b));
  }, parts);

const expectDrawnAs = async (element, parts) => expect(await drawnOrder(element, parts)).toEqual(parts);

for (const [kind, name, fromTheLeft] of [
  ['a Hebrew name', 'כלנית מצויה', ['מצויה', 'כלנית']],
  ['an Arabic name that ends in a number and a sign', 'خزامى 2!', ['!', '2', 'خزامى']],
  ['a name pasted with direction controls', 'Iris\u2069\u202E xq', ['Iris', 'q', 'x']],
]) {
  test(`${kind} keeps its own direction, alone and in a left-to-right sentence`, async ({ app, page }) => {
    await app.open([makeRecord(name, { id: 'plant' })]);
    await app.tap('Deck');
    await app.row('Unsorted').click();
    await app.letGuardPass();
    await expectDrawnAs(page.getByRole('heading', { name }), fromTheLeft);
    await app.tap('Delete');
    const sentence = page.getByText('will be removed for good');
    await expect(sentence).toHaveCSS('direction', 'ltr');
    await expectDrawnAs(sentence, ['“', ...fromTheLeft, '”', 'its', 'picture']);
  });
}

test('the verdict on a typed Hebrew name stays left to right', async ({ app, page }) => {
  await app.open([makeRecord('Daisy', { step: 3 })]);
  await app.tap('Review');
  await app.field('Type the name').fill('כלנית מצויה');
  await app.tap('Reveal');
  await expectDrawnAs(page.getByText('does not match'), ['מצויה', 'כלנית', 'does not match']);
});
