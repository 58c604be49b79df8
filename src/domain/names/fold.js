const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\0-\b\x0e-\x1f\x7f-\x9f\u2800]/gu;
const CURLY_APOSTROPHES = /[‘’‛′ʻʼ]/g;
// What the Turkish İ leaves behind in lower case.
const DOTTED_I = /i\u0307/g;
// Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel marks. Kana voicing marks change the word.
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const SEPARATORS = /[\s\p{P}`ˊˋ\u2212]+/gu;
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
  '×': ' x ',
  "'": '',
  '\u0643': '\u06a9',
  '\u064a': '\u06cc',
};
const MARKED_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const PLAIN_WORDS = /^[A-Za-z]+( [A-Za-z]+)*$/;

/** Text with its case, width, spacing, invisible characters and curly apostrophes set aside. */
export function foldText(text) {
  // Through both cases, so that ẞ, ß and ss meet.
  const folded = text.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
  return folded
    .replace(DOTTED_I, 'i')
    .replace(INVISIBLE, '')
    .replace(CURLY_APOSTROPHES, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * A name's words as they are recalled or searched for: accents, punctuation and kana type set aside too.
 * They stay decomposed, so that a half-typed Korean syllable is the start of the whole one.
 */
export function loosePhrase(name) {
  // Most names are plain, and a search folds every name in the deck.
  if (PLAIN_WORDS.test(name)) return name.toLowerCase();
  return foldText(name)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(MARKED_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA))
    .replace(SEPARATORS, ' ')
    .trim();
}

export const withoutSpaces = (phrase) => phrase.replaceAll(' ', '');

export const looseKey = (name) => withoutSpaces(loosePhrase(name));
