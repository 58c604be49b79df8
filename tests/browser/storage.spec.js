import { encode, plantKey } from '../../src/store/format';
import { makeRecord } from '../support/records';
import { expect, test } from './support/app';

const daisy = makeRecord('Daisy', { step: 2 });

async function openTwoTabs(app, records) {
  await app.open(records);
  const other = await app.inNewTab();
  await other.open();
  return [app, other];
}

/** A tab that hears nothing of the other's writes, like one that the browser has put to sleep. */
const deafen = ({ page }) =>
  page.addInitScript(() => addEventListener('storage', (event) => event.stopImmediatePropagation()));

/** Keeps every tab from the stored pictures until the returned function is called. */
async function holdPictures({ page, pictureFiles }) {
  await pictureFiles();
  await page.evaluate(() => {
    indexedDB.open('flowers').onsuccess = ({ target }) => {
      const pictures = target.result.transaction('pictures', 'readwrite').objectStore('pictures');
      const keepBusy = () => !window.isReleased && (pictures.count().onsuccess = keepBusy);
      keepBusy();
    };
  });
  return () => page.evaluate(() => (window.isReleased = true));
}

const fillStorage = ({ page }) =>
  page.evaluate(() => {
    for (let size = 2 ** 22, filler = ''; size >= 1; size /= 2) {
      try {
        localStorage.filler = filler + 'x'.repeat(size);
        filler = localStorage.filler;
      } catch {
        // Too much: try half.
      }
    }
  });

test('an answer in one tab shows in the other', async ({ app }) => {
  const [one, two] = await openTwoTabs(app, [daisy]);
  await one.tap('Review', 'Reveal', 'I know it');
  await expect(two.ring('100%')).toBeVisible();
});

test('two tabs answering at the same moment lose no answer and answer no card twice', async ({ app }) => {
  const plants = Array.from({ length: 12 }, (_, index) => makeRecord(`Plant ${index}`));
  const tabs = await openTwoTabs(app, plants);
  for (const tab of tabs) await tab.tap('Sort new');
  while ((await app.text('All sorted').count()) === 0) {
    await Promise.all(tabs.map(({ page }, index) => page.keyboard.press(`${index + 1}`)));
    await app.letGuardPass();
  }
  const confirmed = await Promise.all(
    tabs.map(({ page }) =>
      page
        .getByRole('progressbar')
        .count()
        .then((bars) => bars && page.getByRole('progressbar').getAttribute('aria-valuenow')),
    ),
  );
  const histories = (await app.records()).map(({ history }) => history.replace(/\d/g, ''));
  expect([',d,u,;', ',k,u,;'].map((answer) => histories.filter((each) => each === answer).length)).toEqual(
    confirmed.map(Number),
  );
  expect(Number(confirmed[0]) + Number(confirmed[1])).toBe(plants.length);
});

test('a stale tab can neither answer a card again nor bring back a deleted plant', async ({ app }) => {
  await deafen(app);
  const [stale, fresh] = await openTwoTabs(app, [daisy, makeRecord('Poppy', { step: 2 })]);
  await fresh.tap('Review', 'Reveal', 'I know it', 'Back', 'Deck');
  await fresh.row('Poppy').click();
  await fresh.tap('Delete', 'Delete');
  await expect(fresh.text('1 plant')).toBeVisible();
  const stored = await fresh.storedText();

  await stale.tap('Review', 'Reveal', "I don't know");
  await expect(stale.page.getByRole('alert')).toContainText('already been answered');
  await stale.letGuardPass();
  await stale.tap('Reveal', 'I know it');
  await expect(stale.page.getByRole('alert')).toContainText('has been deleted');
  expect(await stale.storedText()).toEqual(stored);
});

test('a full store leaves the same card on screen with a message, and trying again works', async ({
  app,
  page,
}) => {
  await app.open([daisy]);
  await fillStorage(app);
  await app.tap('Review', 'Reveal', 'I know it');
  await expect(page.getByRole('alert')).toContainText('Export your deck, then delete some plants');
  await expect(app.text('Daisy')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.tap('I know it');
  expect((await app.card()).step).toBe(3);
});

test('a full store can still be exported, and have a plant deleted', async ({ app, page }) => {
  await app.open([daisy, makeRecord('Poppy')]);
  await fillStorage(app);
  await app.tap('Settings', 'Export deck');
  await expect(page.getByText('The export holds 2 plants.')).toBeVisible();
  await app.tap('Back', 'Deck');
  await app.row('Poppy').click();
  await app.letGuardPass();
  await app.tap('Delete', 'Delete');
  expect(await app.records()).toEqual([daisy]);
});

test('erasing 3,000 plants shows that it is at work, and a second tab follows in a few steps', async ({
  app,
  page,
}) => {
  const records = Array.from({ length: 3000 }, (_, index) => makeRecord(`p${index}`, { step: 2 }));
  const rows = Object.fromEntries(records.map((record) => [plantKey(record.plant.id), encode(record)]));
  await app.inStorage((stored) => void Object.assign(localStorage, stored), rows);
  const [one, two] = await openTwoTabs(app);
  const countsShown = await two.button('Review').evaluateHandle((button) => {
    const labels = new Set();
    new MutationObserver(() => labels.add(button.ariaLabel)).observe(button, { attributes: true });
    return labels;
  });
  await one.tap('Settings', 'Erase all data');
  await one.field('Type ERASE to confirm').fill('ERASE');
  const release = await holdPictures(two);
  await one.tap('Erase');
  await expect(page.getByText('Erasing…')).toBeVisible();
  await expect(one.button('Erase')).toBeDisabled();
  await release();
  for (const tab of [one, two]) await expect(tab.text('No plants yet. Add your first plant')).toBeVisible();
  expect(await countsShown.evaluate((labels) => labels.size)).toBeLessThan(100);
  expect(await app.inStorage(() => window.appStorage.spares.list())).toEqual([]);
});
