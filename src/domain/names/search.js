import { foldText, withoutSpaces } from './fold';
import { nearWords, oneSlipAway, vocabularyOf } from './nearWords';
import { namesOf, readingsOf } from './readings';

const [WHOLE_NAME, WHOLE_WORDS, START_OF_WORD, INSIDE, SCATTERED, NEAR_NAME, NEAR_WORDS, NO_MATCH] =
  Array(8).keys();

// A reading has a line of its own with a space at each end, so that one `includes` tests each kind of match.
function textOf(names) {
  const spaced = `\n ${names.map(({ all }) => all.join(' \n ')).join(' \n ')} \n`;
  return { spaced, tight: withoutSpaces(spaced) };
}

const indexes = new WeakMap();

/** The records' names, ready to be searched. Call it ahead of the first keystroke. */
export function prepareSearch(records) {
  if (!indexes.has(records)) {
    const texts = records.map(({ plant }) => textOf(namesOf(plant)));
    const vocabulary = vocabularyOf(texts.flatMap(({ spaced }) => spaced.split(' ')));
    const wholeNames = vocabularyOf(texts.flatMap(({ tight }) => tight.trim().split('\n')));
    indexes.set(records, { texts, vocabulary, wholeNames });
  }
  return indexes.get(records);
}

function createRanking(query, { vocabulary, wholeNames }) {
  const { full, doubtful } = readingsOf(query);
  const phrases = full.concat(doubtful).map((phrase) => ({ phrase, key: withoutSpaces(phrase) }));
  const nearNames = oneSlipAway(phrases[0]?.key ?? '', wholeNames).map((key) => `\n${key}\n`);
  const words = (full.at(-1)?.split(' ') ?? []).map((word) => ({
    word,
    near: nearWords(word, vocabulary).map((other) => ` ${other} `),
  }));

  return function rankOf({ spaced, tight }) {
    let best = NO_MATCH;
    for (const { phrase, key } of phrases) {
      if (!tight.includes(key)) continue;
      if (tight.includes(`\n${key}\n`)) return WHOLE_NAME;
      if (spaced.includes(` ${phrase} `)) best = WHOLE_WORDS;
      else best = Math.min(best, spaced.includes(` ${phrase}`) ? START_OF_WORD : INSIDE);
    }
    if (best !== NO_MATCH || words.length === 0) return best;
    if (nearNames.some((name) => tight.includes(name))) return NEAR_NAME;
    best = SCATTERED;
    for (const { word, near } of words) {
      if (tight.includes(word)) continue;
      if (!near.some((other) => spaced.includes(other))) return NO_MATCH;
      best = NEAR_WORDS;
    }
    return best;
  };
}

/**
 * The records `found` by a query, the closest first. `matchedName(plant)` is the name that a plant was found
 * by, or null for its display name.
 */
export function searchRecords(records, query) {
  if (foldText(query) === '') return { found: records, matchedName: () => null };
  const index = prepareSearch(records);
  const rankOf = createRanking(query, index);
  const byRank = Array.from({ length: NO_MATCH }, () => []);
  index.texts.forEach((text, place) => byRank[rankOf(text)]?.push(records[place]));

  function matchedName(plant) {
    const ranks = namesOf(plant).map((name) => rankOf(textOf([name])));
    const best = ranks.indexOf(Math.min(...ranks));
    return best > 0 ? namesOf(plant)[best].name : null;
  }
  return { found: byRank.flat(), matchedName };
}
