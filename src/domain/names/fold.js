const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufe00-\ufe0f\ufeff]/g;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. Kana voicing marks change the word.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const CURLY_APOSTROPHES = /[‘’‛′ʻʼ]/g;
const SEPARATORS = /[\s'`"“”.,()!?/。、·・×\u2010-\u2015\u2212-]/g;
const TYPED_HYBRID_SIGN = /(^|\s)x\s/g;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = 0x60;
// The last two are the same letters on Arabic and Persian keyboards.
const PLAIN_LETTERS = {
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ς: 'σ',
  '\u0643': '\u06a9',
  '\u064a': '\u06cc',
};
const MARKED_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** What two names share when they are the same name: case, width, spacing and curly apostrophes set aside. */
export function foldText(name) {
  // Through both cases, so that ẞ, ß and ss meet.
  const folded = name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return folded.replace(INVISIBLE, '').replace(CURLY_APOSTROPHES, "'").replace(/\s+/g, ' ').trim();
}

/**
 * A name as it is recalled or searched for: accents, punctuation, spaces and kana type set aside too.
 * It stays decomposed, so that a half-typed Korean syllable is the start of the whole one.
 */
export function looseKey(name) {
  return foldText(name)
    .replace(TYPED_HYBRID_SIGN, '')
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(SEPARATORS, '')
    .replace(MARKED_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA));
}

export const namesOf = (plant) =>
  [plant.displayName, ...plant.altNames, plant.scientificName].filter(Boolean);

/** Which of the plant's names was typed: 'display', 'alternative', 'scientific' or 'none'. */
export function matchTypedName(plant, typed) {
  const key = looseKey(typed);
  const matches = (name) => key !== '' && name !== null && looseKey(name) === key;
  if (matches(plant.displayName)) return 'display';
  if (plant.altNames.some(matches)) return 'alternative';
  return matches(plant.scientificName) ? 'scientific' : 'none';
}

/** The language that a name's script gives away, or undefined for the device's own. */
export function languageOf(name) {
  if (/[\u3040-\u30ff\uff66-\uff9f]/.test(name)) return 'ja';
  return /[\uac00-\ud7af]/.test(name) ? 'ko' : undefined;
}
