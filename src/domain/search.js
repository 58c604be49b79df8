import Fuse from 'fuse.js';
import { looseKey, namesOf } from './names/fold';

const FUZZY_OPTIONS = { keys: ['text'], threshold: 0.3, ignoreLocation: true, ignoreFieldNorm: true };
const FUZZY_CANDIDATES = 24;
const LONGEST_FUZZY_QUERY = 64;

function oncePerObject(compute) {
  const results = new WeakMap();
  return (object) => results.get(object) ?? results.set(object, compute(object)).get(object);
}

// Each name starts a line, so a match cannot span two names and a prefix is "\n" plus the query.
const searchTextOf = oncePerObject((plant) => `\n${namesOf(plant).map(looseKey).join('\n')}`);

/** Each record with its names folded. Call it ahead of the first keystroke. */
export const prepareSearch = oncePerObject((records) =>
  records.map((record) => ({ record, text: searchTextOf(record.plant) })),
);

// Fuse is too slow for a whole deck on a phone, so it ranks only the plants that share the most letter pairs.
function searchWithTypos(records, key) {
  const pairs = Array.from({ length: key.length - 1 }, (_, start) => key.slice(start, start + 2));
  const byPairsShared = Array.from({ length: pairs.length + 1 }, () => []);
  for (const entry of prepareSearch(records)) {
    let shared = 0;
    for (const pair of pairs) if (entry.text.includes(pair)) shared += 1;
    if (shared > 0) byPairsShared[shared].push(entry);
  }
  const candidates = byPairsShared.reverse().flat().slice(0, FUZZY_CANDIDATES);
  return new Fuse(candidates, FUZZY_OPTIONS).search(key).map(({ item }) => item.record);
}

/**
 * Plants with a name that starts with the query, then those that contain it, then those that have all its
 * words in any order. Failing these, near misses.
 */
export function searchRecords(records, query) {
  const key = looseKey(query);
  if (key === '') return records;
  const prefix = `\n${key}`;
  const words = query.split(/\s+/).map(looseKey).filter(Boolean);
  const [starting, containing, scattered] = [[], [], []];
  for (const { record, text } of prepareSearch(records)) {
    if (text.includes(key)) (text.includes(prefix) ? starting : containing).push(record);
    else if (words.length > 1 && words.every((word) => text.includes(word))) scattered.push(record);
  }
  const found = starting.concat(containing, scattered);
  return found.length > 0 || key.length > LONGEST_FUZZY_QUERY ? found : searchWithTypos(records, key);
}
