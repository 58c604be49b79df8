import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { AppError } from './AppError';

const RELEARN = 5;
const STEPS = [60, 1440, 2880, 5760, 8640, 11520, 14400, 21600, 43200, 129600];
const MANY_LAPSES = 3;
export const TOP_STEP = STEPS.length;

/** Minutes a card waits after arriving on each step, from 0 to TOP_STEP. */
export const WAIT_ON_STEP = [RELEARN, ...STEPS];

export function newCard(plantId) {
  return { plantId, state: 'unsorted', step: 0, dueAt: null, lastAnsweredAt: null, lapses: 0 };
}

export const isUnsorted = (card) => card.state === 'unsorted';

// Times are ISO strings in UTC, which sort as text, so no date is parsed.
export const isDue = (card, now) => !isUnsorted(card) && card.dueAt <= now.toISOString();

export const isOftenMissed = (card) => card.lapses >= MANY_LAPSES;

export const isSameCard = (a, b) => Object.keys(a).every((field) => a[field] === b[field]);

function stepAfter(card, result) {
  if (result === 'dontKnow') return 0;
  return card.state === 'learning' ? card.step + 1 : TOP_STEP;
}

/** The card after `result` ('know' or 'dontKnow'). Refuses a sorted card that is not due. */
export function answerCard(card, result, now) {
  if (!isUnsorted(card) && !isDue(card, now)) throw new AppError('notDue');
  const step = stepAfter(card, result);
  const isLapse = result === 'dontKnow' && !isUnsorted(card);
  return {
    plantId: card.plantId,
    state: step === TOP_STEP ? 'known' : 'learning',
    step,
    dueAt: addMinutes(now, WAIT_ON_STEP[step]).toISOString(),
    lastAnsweredAt: now.toISOString(),
    lapses: card.lapses + (isLapse ? 1 : 0),
  };
}

/** Minutes until the card would come back, found by answering it at its own due time. */
export function previewWait(card, result) {
  const moment = new Date(card.dueAt ?? 0);
  return differenceInMinutes(answerCard(card, result, moment).dueAt, moment);
}
