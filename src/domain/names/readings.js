import { RANK_WORDS, withoutAuthors } from './authors';
import { loosePhrase } from './fold';

const SPELT_OUT_VOWELS = { ä: 'ae', ö: 'oe', ü: 'ue', å: 'aa', ø: 'oe' };
const MARKED_VOWELS = /[äöüåø]/gi;
const AMPERSAND = /(\S)\s*[&＆+]\s*(?=\S)/g;
const SAINT = /\b(st|ste|sainte|sankt)\b/g;
// No word starts with x and a consonant, so that x is a hybrid sign.
const HYBRID_SIGN = /(^| )x( |(?=[b-df-hj-np-tv-xz]))/g;
const RANK = new RegExp(`( \\S+) (${RANK_WORDS})(?= |$)`, 'g');
const BRACKETS = /^(.+?) ?[([（【](.*?)[)\]）】](.*)$/;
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

/**
 * The ways to write a name. The `full` ones say all that it says. The `short` ones leave out something that
 * could tell two plants apart, such as brackets. `listed` are the names in a list of several.
 */
export function formsOf(written) {
  const name = written.normalize().trim();
  const [full, short] = [[name], []];
  const bare = withoutAuthors(name);
  if (bare) (bare.isCertain ? full : short).push(bare.name);
  const brackets = !bare?.isCertain && BRACKETS.exec(name);
  if (brackets) {
    const [, before, inside, after] = brackets;
    full.push(`${inside} ${before}${after}`);
    short.push(before + after);
  }
  const parts = (short.at(-1) ?? full.at(-1)).split(LIST_SEPARATOR);
  return { full, short, listed: parts.length > 1 ? parts : [] };
}

/** The spellings of a name's `full` forms, of its `short` forms, and of `all` its forms. */
export function readingsOf(name) {
  const forms = formsOf(name);
  const [full, short] = [forms.full.flatMap(spellingsOf), forms.short.flatMap(spellingsOf)];
  return { full, short, all: full.concat(short, forms.listed.flatMap(spellingsOf)) };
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
