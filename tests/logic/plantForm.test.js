import { buildDeck } from '../../src/domain/deck';
import { findDuplicate } from '../../src/domain/duplicates';
import { formValuesOf, readPlantForm } from '../../src/domain/plantForm';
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
