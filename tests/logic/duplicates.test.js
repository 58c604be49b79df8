import { buildDeck } from '../../src/domain/deck';
import { findDuplicate, sameSpeciesFinder } from '../../src/domain/duplicates';
import { makeRecord } from '../support/records';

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
    expect(findDuplicate(deck, { displayName: name }, { id: 'new' })?.plant.id).toBe(id);
  });

  test('a plant is not its own duplicate', () => {
    expect(findDuplicate(deck, { displayName: 'Weißdorn' }, { id: 'hawthorn' })).toBeNull();
  });
});

describe('the same species under another name', () => {
  const leaf = makeRecord('Comfrey (leaf)', { id: 'leaf', scientificName: 'Symphytum officinale' });
  const deck = buildDeck([
    leaf,
    makeRecord('Comfrey', { scientificName: 'Symphytum officinale' }),
    makeRecord('Duftveilchen', { sourceId: '1' }),
    makeRecord('Pilewort', { scientificName: 'ranunculus  ficaria' }),
    makeRecord('Bellis perennis'),
    makeRecord('Huflattich', { altNames: ['Colt’s foot'] }),
    makeRecord('Bluebell', { scientificName: 'Campanula rotundifolia L.' }),
  ]);

  test.each([
    [{ sourceId: '1', name: 'Sweet violet', scientificName: 'Viola odorata' }, 'Duftveilchen'],
    [{ name: 'Harebell', scientificName: 'Campanula rotundifolia' }, 'Bluebell'],
    [{ scientificName: 'Ficaria verna', matchedName: 'Ranunculus ficaria' }, 'Pilewort'],
    [{ name: 'Lawn daisy', scientificName: 'Bellis perennis' }, 'Bellis perennis'],
    [{ name: "Colt's-foot", scientificName: 'Tussilago farfara' }, 'Huflattich'],
    [{ name: 'Bluebell', scientificName: 'Hyacinthoides non-scripta' }, undefined],
    [{ name: 'Bellflowers', scientificName: 'Campanula' }, undefined],
  ])('the result %j is %s', (species, name) => {
    expect(sameSpeciesFinder(deck)({ sourceId: '99', ...species })?.displayName).toBe(name);
  });

  test('a scientific name typed by hand warns too', () => {
    const fields = { displayName: 'Lesser celandine', scientificName: 'Ranunculus ficaria' };
    expect(findDuplicate(deck, fields, { id: 'new' })).toMatchObject({
      plant: { id: 'pilewort' },
      reason: 'sameSpecies',
    });
  });

  test('an edit that keeps the species does not warn again', () => {
    const fields = { ...leaf.plant, displayName: 'Comfrey leaf' };
    expect(findDuplicate(deck, fields, { id: 'leaf', original: leaf.plant })).toBeNull();
  });
});
