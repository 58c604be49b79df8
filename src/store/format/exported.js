import { parseISO } from 'date-fns/parseISO';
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

const ENDS_WITH_ZONE = /:\d\d(\.\d+)?(Z|[+-]\d\d:?\d\d)$/;

/** Some JSON tools write times back in a form of their own. One that names no zone is left to be refused. */
function asStored(time) {
  if (isTime(time) || typeof time !== 'string' || !ENDS_WITH_ZONE.test(time)) return time;
  return parseISO(time).toJSON() ?? time;
}

const only = (fields) => (item) =>
  Object.fromEntries(
    fields.map((field) => [field, (field.endsWith('At') ? asStored(item?.[field]) : item?.[field]) ?? null]),
  );

export const plantFrom = only(PLANT_FIELDS);
export const cardFrom = only(CARD_FIELDS);
const answerFrom = only(ANSWER_FIELDS);

/** An exported answer as a piece of a record's history, or null if it would not come out of one the same. */
export function historyFrom(item) {
  const answer = answerFrom(item);
  const { answeredAt, result, stateBefore, stepBefore } = answer;
  if (!isTime(answeredAt) || !result || !stateBefore) return null;
  const history = withAnswer('', { state: stateBefore, step: stepBefore }, result, new Date(answeredAt));
  if (!isHistory(history)) return null;
  const [unpacked] = answersOf({ plant: {}, history });
  return ANSWER_FIELDS.every((field) => unpacked[field] === answer[field]) ? history : null;
}
