import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_ALT_NAMES, MAX_DISPLAY_NAME, MAX_NOTE, MAX_OTHER_NAME } from '../config/limits';
import { AppError } from './AppError';
import { foldText } from './names/fold';

const LIST_SEPARATOR = /[,;、，；､،\n]/;
// One character can stack any number of accents; this bounds what is stored.
const MAX_UNITS_PER_CHARACTER = 16;

const isBlank = (text) => foldText(text) === '';
const orNull = (text) => (isBlank(text) ? null : text.trim());

function checkLength(text, max, code = 'tooLong') {
  if (text === null) return null;
  const isTooLong = text.length > max * MAX_UNITS_PER_CHARACTER || countGraphemes(text) > max;
  return isTooLong ? new AppError(code, { values: { max } }) : null;
}

function splitAltNames(text) {
  const names = new Map();
  for (const name of text.split(LIST_SEPARATOR)) {
    const key = foldText(name);
    if (key !== '' && !names.has(key)) names.set(key, name.trim());
  }
  return [...names.values()];
}

function checkAltNames(names) {
  if (names.length > MAX_ALT_NAMES) {
    return new AppError('tooManyNames', { values: { max: MAX_ALT_NAMES, found: names.length } });
  }
  return names.map((name) => checkLength(name, MAX_OTHER_NAME, 'altNameTooLong')).find(Boolean);
}

/** The editor's text fields, filled from a plant or from the part of one that is known. */
export function formValuesOf({ displayName, altNames = [], scientificName, note } = {}) {
  return {
    displayName: displayName ?? '',
    altNames: altNames.join(', '),
    scientificName: scientificName ?? '',
    note: note ?? '',
  };
}

/** Typed text as a plant's `fields`, and an AppError under `errors` for each field that breaks a rule. */
export function readPlantForm(values, { hasPicture }) {
  const fields = {
    displayName: orNull(values.displayName),
    altNames: splitAltNames(values.altNames),
    scientificName: orNull(values.scientificName),
    note: orNull(values.note),
  };
  const checks = {
    picture: hasPicture ? null : new AppError('pictureRequired'),
    displayName: fields.displayName
      ? checkLength(fields.displayName, MAX_DISPLAY_NAME)
      : new AppError('nameRequired'),
    altNames: checkAltNames(fields.altNames),
    scientificName: checkLength(fields.scientificName, MAX_OTHER_NAME),
    note: checkLength(fields.note, MAX_NOTE),
  };
  return { fields, errors: Object.fromEntries(Object.entries(checks).filter(([, error]) => error)) };
}
