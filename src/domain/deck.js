import bounds from 'binary-search-bounds';
import { isUnsorted, WAIT_ON_STEP } from './ladder';

// A deck keeps its records ({ plant, card, history }) in sorted lists, so that an answer, the rate
// and the queue each take a binary search and never a look at every plant.

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const byId = (a, b) => compareText(a.plant.id, b.plant.id);
const byAge = (a, b) => compareText(a.plant.createdAt, b.plant.createdAt) || byId(a, b);
const byDueTime = (a, b) => compareText(a.card.dueAt, b.card.dueAt) || byAge(a, b);

const LISTS = {
  records: { order: byId, holds: () => true },
  schedule: { order: byDueTime, holds: ({ card }) => !isUnsorted(card) },
  unsorted: { order: byAge, holds: ({ card }) => isUnsorted(card) },
};

export function buildDeck(records) {
  const deck = { stepCounts: WAIT_ON_STEP.map(() => 0) };
  for (const [name, { order, holds }] of Object.entries(LISTS))
    deck[name] = records.filter(holds).sort(order);
  for (const { card } of deck.schedule) deck.stepCounts[card.step] += 1;
  return deck;
}

export function findRecord(deck, plantId) {
  return deck.records[bounds.eq(deck.records, { plant: { id: plantId } }, byId)] ?? null;
}

/** A new deck in which `record` stands for the plant. A null record removes it. */
export function withRecord(deck, plantId, record) {
  const old = findRecord(deck, plantId);
  const next = { stepCounts: deck.stepCounts.slice() };
  for (const [name, { order, holds }] of Object.entries(LISTS)) {
    const list = deck[name].slice();
    if (old && holds(old)) list.splice(bounds.eq(list, old, order), 1);
    if (record && holds(record)) list.splice(bounds.ge(list, record, order), 0, record);
    next[name] = list;
  }
  if (old && !isUnsorted(old.card)) next.stepCounts[old.card.step] -= 1;
  if (record && !isUnsorted(record.card)) next.stepCounts[record.card.step] += 1;
  return next;
}

/** The due cards are the first this many of `deck.schedule`. */
export function countDue(deck, now) {
  return bounds.gt(deck.schedule, now.toISOString(), ({ card }, time) => compareText(card.dueAt, time));
}

/** The first due time after `now`, or null. */
export function nextDueAt(deck, now) {
  const record = deck.schedule[countDue(deck, now)];
  return record ? new Date(record.card.dueAt) : null;
}

export const newestFirst = (deck) => deck.records.slice().sort((a, b) => byAge(b, a));
