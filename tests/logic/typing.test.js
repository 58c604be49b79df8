import { buildDeck } from '../../src/domain/deck';
import { findDuplicate, languageOf, matchTypedName } from '../../src/domain/names';
import { formValuesOf, readPlantForm } from '../../src/domain/plantForm';
import { searchRecords } from '../../src/domain/search';
import { t } from '../../src/i18n';
import { makeRecord } from '../support/records';

describe('the plant form', () => {
  const read = (values, hasPicture = true) =>
    readPlantForm({ ...formValuesOf(), displayName: 'Daisy', ...values }, { hasPicture });
  const codesOf = ({ errors }) => Object.values(errors).map(({ code }) => code);

  test('trims text and turns blanks into null', () => {
    const fields = { displayName: 'Daisy', altNames: [], scientificName: null, note: 'Line one\nLine two' };
    expect(read({ displayName: '\u3000Daisy ', scientificName: ' ', note: 'Line one\nLine two\n' })).toEqual({
      fields,
      errors: {},
    });
  });

  test('alternative names `露草、蛍草，Dayflower, ,` are three names', () => {
    expect(read({ altNames: '露草、蛍草，Dayflower, ,' }).fields.altNames).toEqual([
      '露草',
      '蛍草',
      'Dayflower',
    ]);
  });

  test('a name listed twice counts once', () => {
    expect(read({ altNames: 'Gowan; GOWAN, Bruisewort' }).fields.altNames).toEqual(['Gowan', 'Bruisewort']);
  });

  test.each(['a', '𠮷', 'e\u0301', '👩‍🌾', 'कि'])('counts %s as one character', (character) => {
    expect(codesOf(read({ displayName: character.repeat(60) }))).toEqual([]);
    expect(codesOf(read({ displayName: character.repeat(61) }))).toEqual(['tooLong']);
  });

  test.each([
    [{ displayName: ' \u200b ' }, ['nameRequired']],
    [{ displayName: `a${'\u0301'.repeat(5000)}` }, ['tooLong']],
    [{ altNames: 'a,b,c,d,e' }, []],
    [{ altNames: 'a,b,c,d,e,f' }, ['tooManyNames']],
    [{ altNames: `a,${'b'.repeat(121)}` }, ['altNameTooLong']],
    [{ scientificName: 'a'.repeat(120), note: 'a'.repeat(500) }, []],
    [{ scientificName: 'a'.repeat(121), note: 'a'.repeat(501) }, ['tooLong', 'tooLong']],
  ])('checks each limit (%#)', (values, codes) => {
    expect(codesOf(read(values))).toEqual(codes);
  });

  test('needs a picture', () => {
    expect(codesOf(read({}, false))).toEqual(['pictureRequired']);
  });
});

describe('duplicate names', () => {
  const deck = buildDeck([
    makeRecord('Érable à sucre', { id: 'maple' }),
    makeRecord('Weißdorn', { id: 'hawthorn' }),
    makeRecord("Colt's-foot", { id: 'coltsfoot' }),
  ]);

  test.each([
    ['e\u0301rable  À SUCRE', 'maple'],
    ['WEISSDORN', 'hawthorn'],
    ['WEIẞDORN', 'hawthorn'],
    ['Colt’s-foot', 'coltsfoot'],
    ['Ｗｅｉßｄｏｒｎ', 'hawthorn'],
    ['Érable', undefined],
  ])('%s is a duplicate of %s', (name, id) => {
    expect(findDuplicate(deck, name, 'new')?.id).toBe(id);
  });

  test('a plant is not its own duplicate', () => {
    expect(findDuplicate(deck, 'Weißdorn', 'hawthorn')).toBeNull();
  });
});

describe('a typed name', () => {
  const { plant } = makeRecord("Colt's-foot", {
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
    ['ふきたんほほ', 'none'],
    ['colt', 'none'],
    ['-', 'none'],
  ])('%s matches: %s', (typed, match) => {
    expect(matchTypedName(plant, typed)).toBe(match);
  });

  test('stays text in a message', () => {
    const typed = '<b>{{typed}} $t(appName) $&';
    expect(t('review.match.none', { typed })).toBe(`“${typed}” does not match`);
  });
});

describe('deck search', () => {
  const records = [
    makeRecord('Sweet violet', { scientificName: 'Viola odorata' }),
    makeRecord('Gladiolus'),
    makeRecord('Dog rose'),
    makeRecord('Rosebay', { altNames: ['Fireweed'] }),
    ...['ツユクサ', 'Érable', "Colt's-foot", 'White dead-nettle', '민들레'].map((name) => makeRecord(name)),
    ...Array.from({ length: 500 }, (_, index) => makeRecord(`Fir ${index}`)),
  ];

  test.each([
    ['つゆくさ', ['ツユクサ']],
    ['erable', ['Érable']],
    ['colt’s', ["Colt's-foot"]],
    ['viola', ['Sweet violet']],
    ['rose', ['Rosebay', 'Dog rose']],
    ['white nettle', ['White dead-nettle']],
    ['rose dog', ['Dog rose']],
    ['민드', ['민들레']],
    ['firweed', ['Rosebay']],
    ['gladoilus', ['Gladiolus']],
    ['.*(', []],
    ['zzzz', []],
  ])('`%s` finds %j', (query, names) => {
    expect(searchRecords(records, query).map(({ plant }) => plant.displayName)).toEqual(names);
  });

  test('a blank query lists every plant', () => {
    expect(searchRecords(records, ' ')).toBe(records);
  });
});

test('a name is read aloud in the language its script gives away', () => {
  expect(['ツユクサ', '닭의장풀', 'Dayflower'].map(languageOf)).toEqual(['ja', 'ko', undefined]);
});
