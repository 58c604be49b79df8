import { searchRecords } from '../../src/domain/names/search';
import { makeRecord } from '../support/records';
import { SAME_NAMES } from '../support/sameNames';

const named = (...names) => names.map((name) => makeRecord(name));
const find = (records, query) => searchRecords(records, query).found.map(({ plant }) => plant.displayName);

const violet = makeRecord('Sweet violet', { scientificName: 'Viola odorata' });
const rosebay = makeRecord('Rosebay', { altNames: ['Fireweed'] });
const sedges = Array.from({ length: 40 }, (_, index) => `Carex ${index}`);
const records = [
  violet,
  rosebay,
  ...named('Gladiolus', 'Dog rose', 'ツユクサ', 'Érable', "Colt's-foot", 'White dead-nettle', '민들레'),
  ...named('Oxeye daisy', 'Daisy', 'Clover', 'Fuchsia', 'Ivy', 'Crab apple', 'Field maple', ...sedges),
  ...named(
    'Stechapfel',
    'Apfel-Rose',
    'Apfel',
    'スミレサイシン',
    'スミレ',
    'Eastern redbud',
    'Sea aster',
    'Aster',
  ),
  ...Array.from({ length: 500 }, (_, index) => makeRecord(`Fir ${index}`)),
];

test.each([
  ['つゆくさ', ['ツユクサ']],
  ['erable', ['Érable']],
  ['colt’s', ["Colt's-foot"]],
  ['viola', ['Sweet violet']],
  ['rose', ['Dog rose', 'Apfel-Rose', 'Rosebay']],
  ['white nettle', ['White dead-nettle']],
  ['rose dog', ['Dog rose']],
  ['민드', ['민들레']],
  ['firweed', ['Rosebay']],
  ['gladoil', ['Gladiolus']],
  ['sweetvoilet', ['Sweet violet']],
  ['Voila', ['Sweet violet']],
  ['Diasy', ['Daisy', 'Oxeye daisy']],
  ['clvoer', ['Clover']],
  ['fushia', ['Fuchsia']],
  ['ivi', ['Ivy']],
  ['odorta viola', ['Sweet violet']],
  ['carrex', sedges],
  ['aple', ['Field maple', 'Crab apple']],
  ['Apfel', ['Apfel', 'Apfel-Rose', 'Stechapfel']],
  ['スミレ', ['スミレ', 'スミレサイシン']],
  ['aster', ['Aster', 'Sea aster', 'Eastern redbud']],
  ['?', []],
  ['.*(', []],
  ['zzzz', []],
])('`%s` finds its plants, the closest first', (query, names) => {
  expect(find(records, query)).toEqual(names);
});

test.each(SAME_NAMES)('`%s` and `%s` find each other first', (one, other) => {
  const others = records.filter((record) => record !== violet);
  expect(find([...others, makeRecord(one)], other)[0]).toBe(one);
  expect(find([...others, makeRecord(other)], one)[0]).toBe(other);
});

test.each([
  ['odorata', violet, 'Viola odorata'],
  ['firweed', rosebay, 'Fireweed'],
  ['viol', violet, null],
  ['', violet, null],
])('`%s` tells which other name it matched', (query, { plant }, name) => {
  expect(searchRecords(records, query).matchedName(plant)).toBe(name);
});

test('a blank query lists every plant', () => {
  expect(searchRecords(records, ' ').found).toBe(records);
});
