import { MAX_PLANTS } from '../../config/limits';
import { AppError } from '../../domain/AppError';
import {
  cardFrom,
  EXPORT_FORMAT,
  EXPORT_LISTS,
  EXPORT_VERSION,
  historyFrom,
  plantFrom,
} from '../format/exported';

const REQUIRED_PARTS = ['format', 'version', ...Object.keys(EXPORT_LISTS)];

export const tooManyPlants = () => new AppError('restoreTooMany', { values: { max: MAX_PLANTS } });

/** Gathers all of an export but its pictures, from pieces that come in any order. */
export function createExportContents() {
  const head = {};
  const endedParts = new Set();
  const plants = [];
  const cards = new Map();
  const histories = new Map();

  const addToList = {
    plants: (plant) => plants.push(plantFrom(plant)),
    cards: (card) => cards.set(card?.plantId, cardFrom(card)),
    answers(answer) {
      if (!histories.has(answer?.plantId)) histories.set(answer?.plantId, []);
      histories.get(answer?.plantId).push(historyFrom(answer));
    },
  };

  const isOurs = () => head.format === EXPORT_FORMAT;
  const hasEnded = (part) => endedParts.has(part);

  function recordOf(plant) {
    const answers = histories.get(plant.id) ?? [];
    // With one bad answer the record fails its check, since a plant lands whole or not at all.
    return { plant, card: cards.get(plant.id), history: answers.includes(null) ? null : answers.join('') };
  }

  return {
    isOurs,
    isComplete: () => [...REQUIRED_PARTS, 'settings'].every(hasEnded),

    /** Refuses the file as soon as a piece shows that it cannot be used. */
    add({ part, value, isEnd }) {
      if (isEnd) endedParts.add(part);
      else if (addToList[part]) addToList[part](value);
      else {
        head[part] = value;
        endedParts.add(part);
      }
      if (hasEnded('format') && !isOurs()) throw new AppError('fileNotOurs');
      if (isOurs() && head.version > EXPORT_VERSION) throw new AppError('fileNewer');
      if (Math.max(plants.length, cards.size, histories.size) > MAX_PLANTS) throw tooManyPlants();
    },

    /** The file's settings and a record for each of its plants, none of them checked yet. */
    finish() {
      if (!isOurs()) throw new AppError('fileNotOurs');
      if (head.version !== EXPORT_VERSION || !REQUIRED_PARTS.every(hasEnded))
        throw new AppError('fileDamaged');
      const records = plants.map(recordOf);
      histories.clear();
      return { records, settings: head.settings };
    },
  };
}
