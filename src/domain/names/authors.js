export const RANK_WORDS = 'subsp|ssp|subspecies|nothosubsp|var|variety|subvar|convar|f|fo|forma|cv';

const SPECIES = /^((?:[×x] ?)?[a-zë]{2,} (?:× ?|x )?([a-zë-]{3,})) ?([ (].*)$/i;
// A rank has an epithet after it. Any other "f." is an author's son.
const LOWER_RANK = new RegExp(` (?!f\\. (?:and|non) )(?:${RANK_WORDS})\\.? [a-zë-]{3,}(?= |$)`, 'g');
const CULTIVAR = / (?!['’]t )['"`‘’‚“„«‹ˋ].*$/;
const JOINING_WORD = /^(&|ex|et|in|and|non|de|du|van|von|der|den|\(?['’]t|\d{4}\)?)$/;

const isAbbreviation = (word) => /\.|^l$/i.test(word) && !/^ste?\./i.test(word);
const hasCapital = (text) => text !== text.toLowerCase();

function areAuthors(words, epithet) {
  const [first] = words;
  // Where the epithet has a capital, capitals tell nothing.
  const startsLikeOne =
    first.startsWith('(') || isAbbreviation(first) || (hasCapital(first) && !hasCapital(epithet));
  const couldBeOne = (word) => hasCapital(word) || isAbbreviation(word) || JOINING_WORD.test(word);
  return startsLikeOne && (words.some(hasCapital) ? words.every(couldBeOne) : words.some(isAbbreviation));
}

/**
 * A scientific name without its authors, or null when it has none. That `isCertain` only when they end in an
 * abbreviation: a plain word with a capital may as well be a cultivar, or the end of a common name.
 */
export function withoutAuthors(name) {
  const [, species, epithet, tail] = SPECIES.exec(name.replace(/\s+/g, ' ')) ?? [];
  if (!species) return null;
  const [cultivar = ''] = CULTIVAR.exec(tail) ?? [];
  const ranked = tail.replace(cultivar, '');
  const words = ranked.replace(LOWER_RANK, '').split(' ').filter(Boolean);
  // An epithet can also follow without its rank.
  const epithets = /^[a-zë-]{4,}$/.test(words[0]) ? words.splice(0, 1) : [];
  if (words.length === 0 || !areAuthors(words, epithet)) return null;
  return {
    name: [species, ...epithets].join(' ') + (ranked.match(LOWER_RANK) ?? []).join('') + cultivar,
    isCertain: isAbbreviation(words.at(-1)),
  };
}
