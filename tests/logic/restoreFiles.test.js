import { readFileSync } from 'node:fs';
import { MAX_PLANTS } from '../../src/config/limits';
import { messageOf } from '../../src/i18n';
import formatOne from '../fixtures/format-1.json';
import { pickedFile, restore } from './support/exports';
import { createDevice, startApp, startWith } from './support/memoryDevice';

jest.mock('../../src/services/log');

// The first release's export of the deck in format-1.json. Never change it.
const TEXT = readFileSync('tests/fixtures/export-1.json', 'utf8');
const PICTURES = new Map(Object.entries(JSON.parse(TEXT).images).map(([uri, base64]) => [uri, atob(base64)]));
const indented = JSON.stringify(JSON.parse(TEXT), null, 2);

let records;
beforeAll(async () => {
  ({ records } = (await startApp(createDevice({ rows: new Map(Object.entries(formatOne)) }))).deck());
});

function changed(change) {
  const file = JSON.parse(TEXT);
  change(file);
  return JSON.stringify(file);
}

const withKeys = (reorder) =>
  JSON.stringify(JSON.parse(TEXT), (_key, value) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.fromEntries(reorder(Object.entries(value)))
      : value,
  );
const escaped = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

test.each([
  ['as the app wrote it', TEXT],
  ['indented', indented],
  ['with CRLF', `${indented}\n`.replaceAll('\n', '\r\n')],
  ['with a byte-order mark', `\uFEFF${TEXT}`],
  ['with sorted keys', withKeys((entries) => entries.sort())],
  ['with its keys reversed', withKeys((entries) => entries.reverse())],
  ['with escapes', TEXT.replace(/[^ -~]|\//g, escaped)],
  ['with its times in another zone', TEXT.replaceAll('T09:00:00.000Z', 'T14:30:00+05:30')],
  ['without settings', changed((file) => delete file.settings)],
  ['with unknown fields', changed((file) => Object.assign(file.plants[0], { tags: (file.tags = ['a']) }))],
])('an export %s gives the same deck, wherever its chunks end', async (_name, text) => {
  for (const bytesPerRead of [1, 7, Infinity]) {
    const app = await startWith([]);
    expect((await restore(app, text, bytesPerRead)).error).toBeUndefined();
    expect([app.deck().records, app.device.files]).toEqual([records, PICTURES]);
  }
});

test.each([
  ['with', TEXT],
  ['without', changed((file) => (file.answers = []))],
])('an export %s answers is read once, with progress to the end', async (_name, text) => {
  const file = pickedFile(text, 1000);
  const shares = [];
  await (await startWith([])).actions.restoreDeck(file, (share) => shares.push(share));
  expect([file.bytesRead, shares[0], shares.at(-1)]).toEqual([file.size, 1000 / file.size, 1]);
});

test.each([
  ['another app’s file', '{"version":3,"cards":[{"front":"a"}]}', 'not an export from this app'],
  ['another format', changed((file) => (file.format = 'anki')), 'not an export from this app'],
  ['a list', '[1,{"a":[]},"plants"]', 'not an export from this app'],
  ['a table', 'name,note\nDaisy,', 'not an export from this app'],
  ['a picture', readFileSync('src/assets/stand-in/daisy.jpg'), 'not an export from this app'],
  ['endless nesting', '['.repeat(1e6), 'not an export from this app'],
  ['a newer version', changed((file) => (file.version = 2)), 'newer version'],
  ['a newer version, told last', withKeys((entries) => entries.sort()).replace(/1}$/, '2}'), 'newer version'],
  ['no version', changed((file) => delete file.version), 'damaged'],
  ['no answers', changed((file) => delete file.answers), 'damaged'],
  ['a stray character', TEXT.replace('"cards"', '"cards"?'), 'damaged'],
  ['UTF-16', Buffer.from(`\uFEFF${TEXT}`, 'utf16le'), 'UTF-8'],
  ['an empty file', '', 'cut short'],
  ['too many plants', changed((file) => (file.plants = Array(MAX_PLANTS + 1).fill({}))), 'limit of 10'],
])('%s is refused with its cause, and nothing is written', async (_name, content, cause) => {
  const app = await startWith([]);
  expect(messageOf((await restore(app, content)).error)).toContain(cause);
  expect([app.device.rows.size, app.device.files.size]).toEqual([0, 0]);
});

test('a value far larger than any picture is refused long before its end', async () => {
  const file = pickedFile(TEXT.replace('/9j/', 'A'.repeat(40e6)));
  const { error } = await (await startWith([])).actions.restoreDeck(file, () => {});
  expect(messageOf(error)).toContain('far larger than any picture');
  expect(file.bytesRead).toBeLessThan(10e6);
});

test('a file cut short anywhere lands only whole plants, and the whole file adds the rest', async () => {
  const bytes = Buffer.from(TEXT);
  for (let length = bytes.length - 1; length > 0; length -= 23) {
    const app = await startWith([]);
    const { added, error } = await restore(app, bytes.subarray(0, length));
    expect([error.code, app.deck().records]).toEqual(['fileCutShort', records.slice(0, added)]);
    expect([...app.device.files]).toEqual([...PICTURES].slice(0, added));
    await restore(app, TEXT);
    expect(app.store.getState()).toMatchObject({ deck: { records }, settings: { quietStart: '21:30' } });
  }
});

test('a plant that is listed twice lands once', async () => {
  const text = changed(({ plants }) => plants.push(plants[0]));
  expect(await restore(await startWith([]), text)).toMatchObject({ added: 3, unusable: 1 });
});

const { id: FIRST_ID, imageUri: FIRST_PICTURE } = JSON.parse(TEXT).plants[0];

test.each([
  ['is null', changed(({ plants }) => (plants[0] = null))],
  ['has no name', changed(({ plants }) => delete plants[0].displayName)],
  ['has no card', changed(({ cards }) => cards.shift())],
  ['is off the ladder', changed(({ cards }) => (cards[0].step = 11))],
  ['has an answer without a time', changed(({ answers }) => (answers[1].answeredAt = 'today'))],
  ['has a time without a zone', changed(({ cards }) => (cards[0].dueAt = '2027-05-03T10:00:00'))],
  ['has an unknown result', changed(({ answers }) => (answers[1].result = 'kind of'))],
  ['has an answer off the ladder', changed(({ answers }) => (answers[1].stepBefore = 12))],
  ['has an id that climbs out', TEXT.replaceAll(FIRST_ID, '../../a')],
  ['has an id too long for a file name', TEXT.replaceAll(FIRST_ID, 'a'.repeat(300))],
  ['has a path that climbs out', TEXT.replaceAll(FIRST_PICTURE, `pictures/../${FIRST_ID}.a.jpg`)],
  ['has an absolute path', TEXT.replaceAll(FIRST_PICTURE, `file:///${FIRST_PICTURE}`)],
  ['has another plant’s picture', changed(({ plants }) => (plants[0].imageUri = plants[1].imageUri))],
])('a plant that %s is counted as unusable, and the others land', async (_name, text) => {
  const app = await startWith([]);
  expect(await restore(app, text)).toMatchObject({ added: 2, unusable: 1 });
  expect([app.deck().records, [...app.device.files]]).toEqual([records.slice(1), [...PICTURES].slice(1)]);
});

test.each([undefined, '', 'not base64!!', 'AA=A', 'AAAAA', 7])(
  'a plant whose picture is %j lands without it',
  async (picture) => {
    const app = await startWith([]);
    const text = changed(({ images }) => (images[FIRST_PICTURE] = picture));
    expect(await restore(app, text)).toMatchObject({ added: 3, missingPictures: 1 });
    expect([app.deck().records, app.device.files.size]).toEqual([records, 2]);
  },
);
