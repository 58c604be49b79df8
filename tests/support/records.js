import { addMinutes } from 'date-fns/addMinutes';
import { newCard, TOP_STEP } from '../../src/domain/ladder';
import { pictureUri } from '../../src/store/format';

export const START = new Date('2027-05-03T09:00:00.000Z');
export const HOUR = 60;
export const DAY = 24 * HOUR;

export const minutesAfter = (minutes, from = START) => addMinutes(from, minutes);

/**
 * A stored record. With a `step` the card is sorted, and due `dueIn` minutes after START.
 * Other options replace fields of the plant.
 */
export function makeRecord(name, { id, step, dueIn = 0, lapses = 0, history = '', ...plant } = {}) {
  const plantId = id ?? name.toLowerCase().replace(/\W+/g, '-');
  const createdAt = minutesAfter(-365 * DAY).toISOString();
  const progress = step !== undefined && {
    state: step === TOP_STEP ? 'known' : 'learning',
    step,
    dueAt: minutesAfter(dueIn).toISOString(),
    lastAnsweredAt: createdAt,
    lapses,
  };
  return {
    plant: {
      id: plantId,
      displayName: name,
      altNames: [],
      scientificName: null,
      note: null,
      imageUri: pictureUri(plantId, '00000000'),
      imageCredit: null,
      sourceId: null,
      createdAt,
      updatedAt: createdAt,
      ...plant,
    },
    card: { ...newCard(plantId), ...progress },
    history,
  };
}

/** `size` due cards, asked in the order Plant 0, Plant 1 and so on. */
export const makeBacklog = (size) =>
  Array.from({ length: size }, (_, index) => makeRecord(`Plant ${index}`, { step: 3, dueIn: index - size }));
