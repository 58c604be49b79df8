import { buildDeck } from '../../src/domain/deck';
import { foldText } from '../../src/domain/names/fold';
import { givesAway } from '../../src/domain/names/givesAway';
import { languageOf } from '../../src/domain/names/language';
import { markDifferences } from '../../src/domain/names/slips';
import { judgeTypedName } from '../../src/domain/names/verdict';
import { t } from '../../src/i18n';
import { makeRecord } from '../support/records';
import { SAME_NAMES } from '../support/sameNames';

const whiteCampion = makeRecord('White campion', { scientificName: 'Silene latifolia Poir.' });
const deck = buildDeck([
  whiteCampion,
  makeRecord('Potentilla recta'),
  makeRecord('Prunus cerasifera Pissardii'),
]);
const plantNamed = (name, options) => makeRecord(name, options).plant;
const judge = (stored, typed) => judgeTypedName(plantNamed(stored), typed, deck);

describe('a typed name', () => {
  const plant = plantNamed("Colt's-foot", {
    altNames: ['フキタンポポ', 'Pas-d’âne', 'Coughwort (old)', '\u06a9اسن\u06cc'],
    scientificName: 'Mentha ×piperita',
  });

  test.each([
    ['COLTS FOOT', 'display'],
    ['colt´sfoot', 'display'],
    ['ふきたんぽぽ', 'alternative'],
    ['ﾌｷﾀﾝﾎﾟﾎﾟ', 'alternative'],
    ["pas d'ane", 'alternative'],
    ['ふきたんぽぽ。', 'alternative'],
    ['coughwort old', 'alternative'],
    ['\u0643اسن\u064a', 'alternative'],
    ['mentha x piperita', 'scientific'],
    ['Coltsfoot (Mentha piperita)', 'display'],
    ['ふきたんほほ', 'none'],
    ['colt', 'none'],
    ['-', 'none'],
  ])('%s matches: %s', (typed, kind) => {
    expect(judgeTypedName(plant, typed, deck)).toEqual({ kind });
  });

  test.each(SAME_NAMES)('`%s` and `%s` match each other', (one, other) => {
    expect([judge(one, other).kind, judge(other, one).kind]).toEqual(['display', 'display']);
  });

  test.each([
    ['Dayflower (Asiatic)', 'Dayflower'],
    ['Dayflower (Asiatic)', 'asiatic dayflower'],
    ['Zierquitte, Scheinquitte', 'Zierquitte'],
    ['Zierquitte, Scheinquitte', 'scheinquitte'],
    ['Zierquitte, Scheinquitte', 'Scheinquitte, Zierquitte'],
    ['Comfrey, common', 'Common comfrey'],
    ['Cowslip (Primula veris)', 'Primula veris'],
    ['Viola odorata', 'V. odorata'],
  ])('`%s` is matched by `%s`', (stored, typed) => {
    expect(judge(stored, typed).kind).toBe('display');
  });

  test.each([
    ['Fuchsia', 'Fuchisa', 'Fuchsia'],
    ['Fuchsia', 'Fuchsea', 'Fuchsia'],
    ['Stachys officinalis (L.) Trevis.', 'stachis oficinalis', 'Stachys officinalis'],
    ['Zierquitte, Scheinquitte', 'Scheinquite', 'Scheinquitte'],
  ])('for `%s`, `%s` is almost right', (stored, typed, name) => {
    expect(judge(stored, typed)).toEqual({ kind: 'almost', name });
  });

  test.each([
    ['Viola Odorata', 'Viola Canina'],
    ['Viola odorata', 'Viola'],
    ['Viola', 'Viola odorata'],
    ['Viola odorata L.', 'Viola canina L.'],
    ['Daucus carota L. subsp. sativus', 'Daucus carota L. subsp. gummifer'],
    ['Prunus cerasifera Nigra', 'Prunus cerasifera Hessei'],
    ["Prunus cerasifera Ehrh. 'Nigra'", "Prunus cerasifera Ehrh. 'Hessei'"],
    ['Dayflower (Asiatic)', 'Dayflower (Virginia)'],
    ["Pale marsh St. John's wort", 'pale marsh'],
    ['Red campion', 'sea campion, red campion'],
    ['Red campion', 'Sea campion'],
    ['Eastern redbud', 'Western redbud'],
    ['Fuchsia', 'Fushia'],
    ['Great Blue Lobelia', 'great blue'],
    ['Rue', 'Rye'],
    ['Cowslip', 'Cowslip (Primula elatior)'],
    ['Viola odorata', 'R. odorata'],
    ['Acer palmatum Thunb. Bloodgood', 'Acer palmatum Thunb. Osakazuki'],
    ['西洋蒲公英', '東洋蒲公英'],
  ])('for `%s`, `%s` does not match', (stored, typed) => {
    expect(judge(stored, typed)).toEqual({ kind: 'none' });
  });

  test.each(['white campion', 'silene latifolia'])('`%s` is another plant in the deck', (typed) => {
    expect(judge('Red campion', typed)).toEqual({ kind: 'other', otherPlant: whiteCampion.plant });
  });

  test.each([
    ['Potentilla erecta', 'Potentilla recta'],
    ['Prunus cerasifera', 'Prunus cerasifera Pissardii'],
  ])('for `%s`, `%s` is no slip and no author when another plant has that name', (stored, typed) => {
    expect(judge(stored, typed).kind).toBe('other');
  });

  test('stays text in a message', () => {
    const typed = '<b>{{typed}} $t(appName) $&';
    expect(t('review.match.none', { typed })).toBe(`“${typed}” does not match`);
  });
});

test.each([
  ['fuchs[e]a', 'Fuchs[i]a'],
  ['ganseblumchn', 'Gänseblümch[e]n'],
  ['potentila anserin[n]a', 'Potentil[l]a anserina'],
])('only the letters that differ are marked in %s and %s', (typed, name) => {
  const unmarked = (text) => text.replace(/[[\]]/g, '');
  const written = (runs) => runs.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');
  expect(Object.values(markDifferences(unmarked(typed), unmarked(name))).map(written)).toEqual([typed, name]);
});

test.each([
  ['Comfrey (leaf)', 'Comfrey', true],
  ['Comfrey (leaf)', 'Comfrey (flower)', true],
  ['comfrey', 'Common comfrey', true],
  ['Comfrey leaf', 'Comfrey flower', true],
  ['スミレ', 'タチツボスミレ', true],
  ['Rose', 'Primrose', false],
  ['Common mallow', 'Common comfrey', false],
  ['Yarrow (leaf)', 'Daisy (Leaf)', false],
  ['Beinwell (Blüte)', 'Schafgarbe [Blüte]', false],
  ['スミレ（葉）', 'ツユクサ（葉）', false],
  ['Comfrey (leaf)', 'Russian comfrey (leaf)', true],
  ['Knitbone (leaf)', 'Comfrey (Knitbone)', true],
  ['Knitbone (Symphytum officinale)', 'Comfrey (Symphytum officinale)', true],
])('showing %s gives away %s: %s', (shown, hidden, expected) => {
  expect(givesAway(plantNamed(shown), plantNamed(hidden))).toBe(expected);
});

test.each(['\u3164', '\u2066\u2069', '\u2800 \u200b', '\u{e0041}\u0007'])('%j folds to nothing', (text) => {
  expect(foldText(text)).toBe('');
});

test.each([
  ['ツユクサ', [], ['en'], 'ja'],
  ['닭의장풀', [], ['en'], 'ko'],
  ['Одуванчик', [], ['en'], 'ru'],
  ['Глухарче', [], ['en', 'bg'], 'bg'],
  ['露草', ['ツユクサ'], ['en'], 'ja'],
  ['露草', [], ['ja'], 'ja'],
  ['鸭跖草', [], ['en'], 'zh'],
  ['כלנית מצויה', [], ['en'], 'he'],
  ['Dayflower', ['ツユクサ'], ['en'], undefined],
])('%s, also called %j, is read on a phone set to %j in %s', (name, altNames, languages, language) => {
  expect(languageOf(plantNamed(name, { altNames }), languages)).toBe(language);
});
