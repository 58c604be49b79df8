import { AppError } from '../../domain/AppError';
import { logError } from '../../services/log';
import { isOpenForm, isRecord, isSettings } from './checks';
import { plantIdOfKey, SETTINGS_KEY } from './names';

// How values are stored. docs/formats.md describes it.

export * from './names';

const FORMAT_VERSION = 1;
// Android writes a row of any size but cannot read one over 2 MB, and a character takes up to 3 bytes.
const MAX_STORED_LENGTH = 600_000;

export const encode = (value) => JSON.stringify({ version: FORMAT_VERSION, ...value });

function decode(text, isValid) {
  if (text === null) return { value: null, fault: 'missing' };
  try {
    const { version, ...value } = JSON.parse(text);
    if (version > FORMAT_VERSION) return { value: null, fault: 'newer' };
    if (version === FORMAT_VERSION && isValid(value)) return { value, fault: null };
  } catch (error) {
    logError('decoding stored data', error);
  }
  return { value: null, fault: 'damaged' };
}

const belongsUnder = (key) => (value) =>
  key === SETTINGS_KEY ? isSettings(value) : isRecord(value, plantIdOfKey(key));

/**
 * What the text under a key amounts to: { key, text, value, fault }. `value` is a plant's record or the
 * settings, unless `fault` is 'missing', 'damaged' or 'newer'.
 */
export const entryOf = (key, text) => ({ key, text, ...decode(text, belongsUnder(key)) });

/** The entry for a key whose reading threw. */
export function failedEntry(key, error) {
  logError('reading stored data', error);
  return { key, text: null, value: null, fault: 'failed' };
}

/** The text to store under a key, or null for a value that reading would refuse. */
export function storableText(key, value) {
  const text = encode(value);
  return text.length <= MAX_STORED_LENGTH && belongsUnder(key)(value) ? text : null;
}

export function encodeChecked(key, value) {
  const text = storableText(key, value);
  if (text === null) throw new AppError('notStorable');
  return text;
}

export const decodeOpenForm = (text) => decode(text, isOpenForm).value;
