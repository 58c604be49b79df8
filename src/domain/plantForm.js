import { countGraphemes } from 'unicode-segmenter/grapheme';
import { MAX_ALT_NAMES, MAX_DISPLAY_NAME, MAX_NOTE, MAX_OTHER_NAME } from '../config/limits';
import { AppError } from './AppError';
import { foldText } from './names/fold';

const LIST_SEPARATOR = /[,;、，；､،\n]/;
// One character can stack any number of accents; this bounds what is stored.
const MAX_UNITS_PER_CHARACTER = 16;
const LONGEST = {
  displayName: MAX_DISPLAY_NAME,
  altNames: MAX_OTHER_NAME,
  scientificName: MAX_OTHER_NAME,
  note: MAX_NOTE,
};

// The most UTF-16 units that a field takes in. A far longer text can take minutes to lay out.
const MAX_INPUT_UNITS = MAX_NOTE * MAX_UNITS_PER_CHARACTER;
/** Where an input cuts a huge paste: one character further on, so that `checkInput` still refuses it. */
export const INPUT_CUT_OFF = MAX_INPUT_UNITS + MAX_UNITS_PER_CHARACTER;

const isBlank = (text) => foldText(text) === '';
const orNull = (text) => (isBlank(text) ? null : text.trim());

function checkLength(text, max, code = 'tooLong') {
  if (text === null) return null;
  const excess = countGraphemes(text) - max;
  if (excess > 0) return new AppError(code, { values: { max, excess } });
  return text.length > max * MAX_UNITS_PER_CHARACTER ? new AppError('tooManyMarks') : null;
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

const fieldsOf = (values) => ({
  displayName: orNull(values.displayName),
  altNames: splitAltNames(values.altNames),
  scientificName: orNull(values.scientificName),
  note: orNull(values.note),
});

/** The editor's text fields, filled from a plant or from the part of one that is known. */
export function formValuesOf({ displayName, altNames = [], scientificName, note } = {}) {
  return {
    displayName: displayName ?? '',
    altNames: altNames.join(', '),
    scientificName: scientificName ?? '',
    note: note ?? '',
  };
}

/** The refusal of a paste that is too large for the field to hold, or null. */
export function checkInput(field, text) {
  const values = { max: LONGEST[field] };
  return text.length > MAX_INPUT_UNITS ? new AppError('pasteTooLong', { values }) : null;
}

/** Typed text as a plant's `fields`, and an AppError under `errors` for each field that breaks a rule. */
export function readPlantForm(values, { hasPicture }) {
  const fields = fieldsOf(values);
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

/** Those of `fields` that differ from what the form opened with. */
export function changedFields(fields, initialValues) {
  const before = fieldsOf(initialValues);
  const isChanged = ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]);
  return Object.fromEntries(Object.entries(fields).filter(isChanged));
}
