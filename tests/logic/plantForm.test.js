import { changedFields, checkInput, formValuesOf, readPlantForm } from '../../src/domain/plantForm';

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
    [{ displayName: `a${'\u0301'.repeat(5000)}` }, ['tooManyMarks']],
    [{ altNames: 'a,b,c,d,e' }, []],
    [{ altNames: 'a,b,c,d,e,f' }, ['tooManyNames']],
    [{ altNames: `a,${'b'.repeat(121)}` }, ['altNameTooLong']],
    [{ scientificName: 'a'.repeat(120), note: 'a'.repeat(500) }, []],
    [{ scientificName: 'a'.repeat(121), note: 'a'.repeat(501) }, ['tooLong', 'tooLong']],
  ])('checks each limit (%#)', (values, codes) => {
    expect(codesOf(read(values))).toEqual(codes);
  });

  test('says by how many characters a text is too long', () => {
    const { errors } = read({ altNames: `a,${'𠮷'.repeat(123)}`, note: 'زَ'.repeat(512) });
    expect([errors.altNames.values, errors.note.values]).toEqual([
      { max: 120, excess: 3 },
      { max: 500, excess: 12 },
    ]);
  });

  test('takes in any note that could be saved, and no huge paste', () => {
    expect(checkInput('note', '👨‍👩‍👧‍👦'.repeat(500))).toBeNull();
    expect(checkInput('note', 'ز'.repeat(1e6))).toMatchObject({ code: 'pasteTooLong', values: { max: 500 } });
  });

  test('counts a field as changed only when it would be stored differently', () => {
    const opened = formValuesOf({ displayName: 'Daisy', altNames: ['Gowan', 'Bruisewort'], note: 'Lawns' });
    const { fields } = read({ displayName: 'Daisy ', altNames: 'Gowan; Bruisewort', note: '' });
    expect(changedFields(fields, opened)).toEqual({ note: null });
  });

  test('needs a picture', () => {
    expect(codesOf(read({}, false))).toEqual(['pictureRequired']);
  });
});
