import { RANK_WORDS, withoutAuthors } from './authors';
import { loosePhrase } from './fold';

const SPELT_OUT_VOWELS = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
const MARKED_VOWELS = /[äöüåø]/gi;
const AMPERSAND = /(\S)\s*[&＆+]\s*(?=\S)/g;
const SAINT = /\b(st|ste|sainte|sankt)\b/g;
// No word starts with x and a consonant, so that x is a hybrid sign.
const HYBRID_SIGN = /(^| )x( |(?=[b-df-hj-np-tv-xz]))/g;
const RANK = new RegExp(`( \\S+) (?:${RANK_WORDS})(?= |$)| (?:sp|spp|agg)$`, 'g');
const BRACKETS = /^(.+?) ?[([（【](.*?)[)\]）】](.*)$/;
const BINOMIAL = /^[A-Z][a-z]+ [a-z×]/;
const LIST_SEPARATOR = / ?[,;/、，；] ?/;

/** The loose phrases for one name: as written, and with its signs and abbreviations in one form. */
export function spellingsOf(name) {
  const withAnd = name.replace(AMPERSAND, '$1 and ');
  const withPlainVowels = withAnd.replace(MARKED_VOWELS, (vowel) => SPELT_OUT_VOWELS[vowel.toLowerCase()]);
  const spellings = new Set();
  for (const text of new Set([name, withAnd, withPlainVowels])) {
    const phrase = loosePhrase(text);
    const withoutRanks = phrase.replace(RANK, '$1');
    spellings
      .add(phrase)
      .add(withoutRanks)
      .add(withoutRanks.replace(SAINT, 'saint').replace(HYBRID_SIGN, '$1'));
  }
  spellings.delete('');
  return [...spellings];
}

/** Each name in a list, and for two of them the one name that an index turns round: "Comfrey, common". */
function listedIn(text) {
  const names = text.split(LIST_SEPARATOR);
  if (names.length === 1) return [];
  return names.length === 2 ? [...names, `${names[1]} ${names[0]}`] : names;
}

/** What a name says `outside` and `inside` its brackets. Anything there but a scientific name is a note. */
export function bracketsOf(name) {
  const [, before, inside, after] = BRACKETS.exec(name) ?? [];
  return before ? { outside: before + after, inside, isNote: !BINOMIAL.test(inside) } : null;
}

function partsOf(name) {
  const brackets = bracketsOf(name);
  if (!brackets) return listedIn(name);
  const { outside, inside, isNote } = brackets;
  return [outside, isNote ? `${inside} ${outside}` : inside, ...listedIn(outside)];
}

/**
 * The ways to write a name. The `full` ones say all that it says, and its `parts` are the names within it.
 * A `doubtful` one leaves out what is probably an author, but may be a cultivar.
 */
export function formsOf(written) {
  const name = written.normalize().trim();
  const bare = withoutAuthors(name);
  if (bare?.isCertain) return { full: [name, bare.name], doubtful: [], parts: [] };
  return { full: [name], doubtful: bare ? [bare.name] : [], parts: partsOf(name) };
}

/** The spellings of each kind of form that a name has, and `all` of them together. */
export function readingsOf(name) {
  const [full, doubtful, parts] = Object.values(formsOf(name)).map((forms) => forms.flatMap(spellingsOf));
  return { full, doubtful, parts, all: full.concat(doubtful, parts) };
}

const readNames = new WeakMap();

/** A plant's names, each with its `kind` and readings. They are worked out once for each plant. */
export function namesOf(plant) {
  if (!readNames.has(plant)) {
    const read = (kind) => (name) => ({ kind, name, ...readingsOf(name) });
    readNames.set(plant, [
      read('display')(plant.displayName),
      ...plant.altNames.map(read('alternative')),
      ...(plant.scientificName ? [read('scientific')(plant.scientificName)] : []),
    ]);
  }
  return readNames.get(plant);
}
