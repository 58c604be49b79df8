import { foldText, withoutSpaces } from './names/fold';
import { namesOf, readingsOf } from './names/readings';

const keysOf = (names) => names.flatMap((name) => (name ? readingsOf(name).full : [])).map(withoutSpaces);
const isSameText = (a, b) => foldText(a ?? '') === foldText(b ?? '');

function findNamesake(plants, displayName) {
  const key = foldText(displayName);
  return plants.find((plant) => foldText(plant.displayName) === key);
}

function indexSpecies(plants) {
  const index = { bySource: new Map(), byScientificName: new Map(), byCommonName: new Map() };
  for (const plant of plants) {
    if (plant.sourceId) index.bySource.set(plant.sourceId, plant);
    // Species share common names, so those count only where there is no scientific one.
    const names = namesOf(plant).filter(({ kind }) => kind === 'scientific' || !plant.scientificName);
    const byName = plant.scientificName ? index.byScientificName : index.byCommonName;
    for (const reading of names.flatMap(({ all }) => all)) byName.set(withoutSpaces(reading), plant);
  }
  return index;
}

const plantsBut = (deck, ownId) => deck.records.map(({ plant }) => plant).filter(({ id }) => id !== ownId);

/** A function from a species, as the reference gives it, to the deck's plant of that species or null. */
export function sameSpeciesFinder(deck, ownId) {
  let index;
  return ({ sourceId, name, scientificName, matchedName }) => {
    index ??= indexSpecies(plantsBut(deck, ownId));
    const matches = [
      index.bySource.get(sourceId),
      ...keysOf([scientificName, matchedName]).map((key) => index.byScientificName.get(key)),
      ...keysOf([scientificName, matchedName, name]).map((key) => index.byCommonName.get(key)),
    ];
    return matches.find(Boolean) ?? null;
  };
}

/**
 * The `plant` that saving `fields` under `id` would repeat, with the `reason` 'sameName' or 'sameSpecies',
 * or null. What an edit leaves as it was in `original` has been warned of before.
 */
export function findDuplicate(deck, { displayName, scientificName }, { id, original, species }) {
  const isNewName = !isSameText(displayName, original?.displayName);
  const namesake = isNewName && findNamesake(plantsBut(deck, id), displayName);
  if (namesake) return { plant: namesake, reason: 'sameName' };
  const isNewSpecies = species || !isSameText(scientificName, original?.scientificName);
  const plant = isNewSpecies && sameSpeciesFinder(deck, id)({ ...species, scientificName });
  return plant ? { plant, reason: 'sameSpecies' } : null;
}
