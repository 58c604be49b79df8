import { countDue, findRecord } from './deck';
import { isDue, isUnsorted } from './ladder';

// A queue is the first `size` records of one of the deck's lists.
export const REVIEW_QUEUE = { list: (deck) => deck.schedule, size: countDue, holds: isDue };
export const SORT_QUEUE = {
  list: (deck) => deck.unsorted,
  size: (deck) => deck.unsorted.length,
  holds: isUnsorted,
};

/** The front of a queue without the plants in `passedOver`: its first two records, and how many wait. */
export function peekQueue(queue, deck, now, passedOver) {
  const size = queue.size(deck, now);
  const front = queue
    .list(deck)
    .slice(0, Math.min(size, passedOver.length + 2))
    .filter(({ plant }) => !passedOver.includes(plant.id));
  const passedCount = passedOver
    .map((plantId) => findRecord(deck, plantId))
    .filter((record) => record && queue.holds(record.card, now)).length;
  return { first: front[0] ?? null, second: front[1] ?? null, waiting: size - passedCount, passedCount };
}
