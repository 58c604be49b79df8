export const RANK_WORDS = 'subsp|ssp|subspecies|nothosubsp|var|variety|subvar|convar|f|fo|forma|cv|agg';

const RANK = new RegExp(`^(${RANK_WORDS})\\.?$`, 'i');
const GENUS_AND_EPITHET = /^((?:[×x] ?)?[a-zë]{2,} (?:× ?|x )?([a-zë-]{3,})) ?([ (].*)$/i;
const LOWER_CASE_EPITHET = /^[a-zë-]{3,}$/;
const PARTICLE = /^(\d{4}\)?|&|ex|et|in|and|non|de|du|van|von|der|den|[dl]?['’]t?[A-Z].*|['’]t\)?)$/;
const ABBREVIATION = /\.|^[a-z]$/i;
const SAINT = /^ste?\./i;
const CULTIVAR = / (?!['’]t )['"`‘’‚“„«‹ˋ].*$/;

const isAbbreviation = (word) => ABBREVIATION.test(word) && !SAINT.test(word);
const hasCapital = (word) => word !== word.toLowerCase();

/**
 * A scientific name without its authors, or null when it has none. Only an abbreviation makes that `isCertain`:
 * a plain word with a capital may as well be a cultivar, or the end of a common name.
 */
export function withoutAuthors(name) {
  const [, species, epithet, tail] = GENUS_AND_EPITHET.exec(name.replace(/\s+/g, ' ')) ?? [];
  if (!species) return null;
  // Where the epithet has a capital, capitals tell nothing.
  const capitalsTell = !hasCapital(epithet);
  const startsAuthors = (word) =>
    word.startsWith('(') || isAbbreviation(word) || (capitalsTell && hasCapital(word));
  const words = tail.replace(CULTIVAR, '').split(' ').filter(Boolean);
  const [kept, authors] = [[species], []];
  let isInAuthors = false;

  for (let index = 0; index < words.length; index += 1) {
    const [word, following = ''] = words.slice(index);
    // "f." is a rank before an epithet, and otherwise an author's son.
    const isSon = /^f\.?$/i.test(word) && (!LOWER_CASE_EPITHET.test(following) || PARTICLE.test(following));
    if (RANK.test(word) && !isSon) {
      kept.push(word, following);
      index += 1;
      isInAuthors = false;
    } else if (startsAuthors(word) || PARTICLE.test(word) || (isInAuthors && hasCapital(word))) {
      authors.push(word);
      isInAuthors = true;
    } else if (!isInAuthors) kept.push(word);
    // Typed all in lower case, the last author is one more plain word.
    else if (!authors.some(hasCapital) && authors.some(isAbbreviation)) authors.push(word);
    else return null;
  }

  if (authors.length === 0) return null;
  return { name: kept.join(' ') + (CULTIVAR.exec(tail)?.[0] ?? ''), isCertain: authors.some(isAbbreviation) };
}
