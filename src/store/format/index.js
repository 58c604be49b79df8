import { TOP_STEP } from '../../domain/ladder';
import { isClockTime } from '../../domain/quietHours';
import { DEFAULT_SETTINGS } from '../../domain/reminder';
import { isHistory } from '../../domain/history';

// What is stored, and under which key. docs/formats.md describes it.

const FORMAT_VERSION = 1;
const APP_PREFIX = 'flowers/';
const PLANT_PREFIX = `${APP_PREFIX}plant/`;
export const SETTINGS_KEY = `${APP_PREFIX}settings`;
export const OPEN_FORM_KEY = `${APP_PREFIX}open-form`;

export const isAppKey = (key) => key.startsWith(APP_PREFIX);
export const plantKey = (plantId) => PLANT_PREFIX + plantId;
export const plantIdOfKey = (key) => (key.startsWith(PLANT_PREFIX) ? key.slice(PLANT_PREFIX.length) : null);

// A picture's name holds its plant's id, so its owner is known even when that record cannot be read.
const PICTURE_URI = /^pictures\/([\w-]+)\.\w+\.jpg$/;
export const pictureUri = (plantId, uuid) => `pictures/${plantId}.${uuid.slice(-8)}.jpg`;
export const plantIdOfPicture = (imageUri) => PICTURE_URI.exec(imageUri)?.[1] ?? null;

const ISO_TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const isText = (value) => typeof value === 'string';
const isTime = (value) => isText(value) && ISO_TIME.test(value);
const isOptionalText = (value) => value === null || isText(value);
const isCount = (value) => Number.isInteger(value) && value >= 0;

const isPlant = (plant, plantId) =>
  plant.id === plantId &&
  isText(plant.displayName) &&
  plant.altNames.every(isText) &&
  [plant.scientificName, plant.note, plant.imageCredit, plant.sourceId].every(isOptionalText) &&
  plantIdOfPicture(plant.imageUri) === plantId &&
  isTime(plant.createdAt) &&
  isTime(plant.updatedAt);

const FITS_STATE = {
  unsorted: (card) => card.step === 0 && card.dueAt === null,
  learning: (card) => isCount(card.step) && card.step < TOP_STEP && isTime(card.dueAt),
  known: (card) => card.step === TOP_STEP && isTime(card.dueAt),
};

const isCard = (card, plantId) =>
  card.plantId === plantId &&
  FITS_STATE[card.state](card) === true &&
  isCount(card.lapses) &&
  (card.lastAnsweredAt === null || isTime(card.lastAnsweredAt));

const isSettings = ({ remindersOn, quietStart, quietEnd }) =>
  typeof remindersOn === 'boolean' && isClockTime(quietStart) && isClockTime(quietEnd);

export const encode = (value) => JSON.stringify({ version: FORMAT_VERSION, ...value });

/** The stored value, or null when it is absent, damaged or of a version this app does not know. */
function decode(text, isValid) {
  try {
    const { version, ...value } = JSON.parse(text);
    return version === FORMAT_VERSION && isValid(value) ? value : null;
  } catch {
    return null;
  }
}

export const decodeRecord = (text, plantId) =>
  decode(
    text,
    ({ plant, card, history }) => isPlant(plant, plantId) && isCard(card, plantId) && isHistory(history),
  );

export const decodeSettings = (text) => decode(text, isSettings) ?? DEFAULT_SETTINGS;

export const decodeOpenForm = (text) => decode(text, ({ values }) => Object.values(values).every(isText));
