// The rules read word for word, with no code shared with the app. Times are epoch milliseconds.

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const LADDER = [HOUR, 24 * HOUR, 2 * DAY, 4 * DAY, 6 * DAY, 8 * DAY, 10 * DAY, 15 * DAY, 30 * DAY, 90 * DAY];

export const naiveNewCard = () => ({ state: 'unsorted', step: 0, dueAt: null, lapses: 0 });

/** The next card, or null when the answer is early. */
export function naiveAnswer(card, knows, now) {
  if (card.state === 'unsorted') {
    if (knows) return { ...card, state: 'known', step: 10, dueAt: now + 90 * DAY };
    return { ...card, state: 'learning', step: 0, dueAt: now + 5 * MINUTE };
  }
  if (card.dueAt > now) return null;
  if (!knows) return { state: 'learning', step: 0, dueAt: now + 5 * MINUTE, lapses: card.lapses + 1 };
  if (card.state === 'known') return { ...card, dueAt: now + 90 * DAY };
  const state = card.step === 9 ? 'known' : 'learning';
  return { ...card, state, step: card.step + 1, dueAt: now + LADDER[card.step] };
}

export function naiveRate(cards, now) {
  const sorted = cards.filter((card) => card.state !== 'unsorted');
  const remembered = sorted.filter((card) => card.dueAt > now);
  if (sorted.length === 0) return null;
  const rate = Math.round((100 * remembered.length) / sorted.length);
  return rate === 100 && remembered.length < sorted.length ? 99 : rate;
}

/** Indexes of the due cards, oldest first. */
export function naiveQueue(cards, now) {
  const due = [...cards.keys()].filter(
    (index) => cards[index].state !== 'unsorted' && cards[index].dueAt <= now,
  );
  return due.sort((a, b) => cards[a].dueAt - cards[b].dueAt || a - b);
}
