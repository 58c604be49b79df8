import { byDueTime, countDue, findRecord, findUnchanged } from './deck';
import { isDue, isUnsorted } from './ladder';

// A queue is the first `size` records of one of the deck's lists.
export const REVIEW_QUEUE = { list: (deck) => deck.schedule, size: countDue, holds: isDue, hasRounds: true };
export const SORT_QUEUE = {
  list: (deck) => deck.unsorted,
  size: (deck) => deck.unsorted.length,
  holds: isUnsorted,
  hasRounds: false,
};

/**
 * A sitting's queue, without the plants it skipped: the records at its `front`, at least two if it has them,
 * and its counts. A card that the sitting missed goes ahead of the rest once it is due again.
 */
export function peekQueue({ queue, deck, now, answers, skippedIds }) {
  const isWaiting = (record) => record && queue.holds(record.card, now);
  const size = queue.size(deck, now);
  const missed = answers
    .filter(({ result }) => result === 'dontKnow')
    .map(({ after }) => findUnchanged(deck, after))
    .filter(isWaiting)
    .sort(byDueTime);
  const oldest = queue.list(deck).slice(0, Math.min(size, skippedIds.length + 2));
  const front = [...missed, ...oldest].filter(({ plant }) => !skippedIds.includes(plant.id));
  const skippedCount = skippedIds.filter((plantId) => isWaiting(findRecord(deck, plantId))).length;
  return { front, waiting: size - skippedCount, skippedCount };
}
