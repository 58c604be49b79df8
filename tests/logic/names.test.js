import { languageOf, matchTypedName } from '../../src/domain/names/fold';
import { searchRecords } from '../../src/domain/search';
import { t } from '../../src/i18n';
import { makeRecord } from '../support/records';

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
