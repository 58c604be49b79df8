import { countDue, findRecord } from './deck';
import { isDue, isUnsorted } from './ladder';

// A queue is the first `size` records of one of the deck's lists.
export const REVIEW_QUEUE = { list: (deck) => deck.schedule, size: countDue, holds: isDue };
export const SORT_QUEUE = {
  list: (deck) => deck.unsorted,
  size: (deck) => deck.unsorted.length,
  holds: isUnsorted,
};

/** A queue without the plants in `skippedIds`: the records at its `front`, two if it has them, and its counts. */
export function peekQueue(queue, deck, now, skippedIds) {
  const size = queue.size(deck, now);
  const front = queue
    .list(deck)
    .slice(0, Math.min(size, skippedIds.length + 2))
    .filter(({ plant }) => !skippedIds.includes(plant.id));
  const skippedCount = skippedIds
    .map((plantId) => findRecord(deck, plantId))
    .filter((record) => record && queue.holds(record.card, now)).length;
  return { front, waiting: size - skippedCount, skippedCount };
}
