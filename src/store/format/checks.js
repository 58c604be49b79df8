import { isHistory } from '../../domain/history';
import { TOP_STEP } from '../../domain/ladder';
import { isClockTime } from '../../domain/quietHours';
import { plantIdOfPicture } from './names';

// The one validator, for what is read, written and restored.

const ISO_TIME = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;
const isText = (value) => typeof value === 'string';
export const isTime = (value) => isText(value) && ISO_TIME.test(value);
const isOptionalText = (value) => value === null || isText(value);
const isCount = (value) => Number.isInteger(value) && value >= 0;

const isPlant = (plant, plantId) =>
  plant?.id === plantId &&
  isText(plant.displayName) &&
  Array.isArray(plant.altNames) &&
  plant.altNames.every(isText) &&
  [plant.scientificName, plant.note, plant.imageCredit, plant.sourceId].every(isOptionalText) &&
  isText(plant.imageUri) &&
  plantIdOfPicture(plant.imageUri) === plantId &&
  isTime(plant.createdAt) &&
  isTime(plant.updatedAt);

function fitsState({ state, step, dueAt }) {
  if (state === 'unsorted') return step === 0 && dueAt === null;
  if (state === 'learning') return isCount(step) && step < TOP_STEP && isTime(dueAt);
  return state === 'known' && step === TOP_STEP && isTime(dueAt);
}

const isCard = (card, plantId) =>
  card?.plantId === plantId &&
  fitsState(card) &&
  isCount(card.lapses) &&
  (card.lastAnsweredAt === null || isTime(card.lastAnsweredAt));

export const isRecord = ({ plant, card, history }, plantId) =>
  isPlant(plant, plantId) && isCard(card, plantId) && isHistory(history);

export const isSettings = ({ remindersOn, quietStart, quietEnd }) =>
  typeof remindersOn === 'boolean' &&
  [quietStart, quietEnd].every((time) => isText(time) && isClockTime(time));

export const isOpenForm = ({ values }) => Object.values(values).every(isText);
