import bounds from 'binary-search-bounds';
import { isSameCard, isUnsorted, WAIT_ON_STEP } from './ladder';

/**
 * @typedef {object} PlantRecord All that is stored about one plant.
 * @property {object} plant its names, note and picture
 * @property {object} card its state, step, due time and lapses
 * @property {string} history its answers, packed as history.js describes
 */

/**
 * @typedef {object} Deck The records in sorted lists, so that an answer, the rate and the queue each take a
 * binary search and never a look at every plant.
 * @property {PlantRecord[]} records all of them, by id
 * @property {PlantRecord[]} schedule the sorted cards, by due time
 * @property {PlantRecord[]} unsorted the rest, oldest first
 * @property {number[]} stepCounts how many sorted cards stand on each step
 */

const compareText = (a, b) => (a < b ? -1 : a > b ? 1 : 0);
const byId = (a, b) => compareText(a.plant.id, b.plant.id);
const byAge = (a, b) => compareText(a.plant.createdAt, b.plant.createdAt) || byId(a, b);
export const byDueTime = (a, b) => compareText(a.card.dueAt, b.card.dueAt) || byAge(a, b);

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

/** The record that holds `card`, or null when the card has changed or gone. */
export function findUnchanged(deck, card) {
  const record = findRecord(deck, card.plantId);
  return record && isSameCard(record.card, card) ? record : null;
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
