import { answersOf, isHistory, withAnswer } from '../../domain/history';
import { isTime } from './checks';

// How records appear in an export. docs/formats.md describes it.

export const EXPORT_FORMAT = 'flower-name-flashcard';
export const EXPORT_VERSION = 1;

/** The export's lists, each with what one record puts in it. */
export const EXPORT_LISTS = { plants: ({ plant }) => plant, cards: ({ card }) => card, answers: answersOf };

const PLANT_FIELDS = [
  'id',
  'displayName',
  'altNames',
  'scientificName',
  'note',
  'sourceId',
  'createdAt',
  'updatedAt',
  'imageUri',
  'imageCredit',
];
const CARD_FIELDS = ['plantId', 'state', 'step', 'dueAt', 'lastAnsweredAt', 'lapses'];
const ANSWER_FIELDS = ['answeredAt', 'result', 'stateBefore', 'stepBefore'];

const only = (fields) => (item) => Object.fromEntries(fields.map((field) => [field, item?.[field] ?? null]));
export const plantFrom = only(PLANT_FIELDS);
export const cardFrom = only(CARD_FIELDS);

/** An exported answer as a piece of a record's history, or null if it would not come out of one the same. */
export function historyFrom(answer) {
  if (!isTime(answer?.answeredAt)) return null;
  const cardBefore = { state: String(answer.stateBefore), step: Number(answer.stepBefore) };
  const history = withAnswer('', cardBefore, String(answer.result), new Date(answer.answeredAt));
  if (!isHistory(history)) return null;
  const [unpacked] = answersOf({ plant: {}, history });
  return ANSWER_FIELDS.every((field) => unpacked[field] === answer[field]) ? history : null;
}
