import { findUnchanged } from './deck';
import { peekQueue } from './queue';
import { achievementRate } from './rate';

const ROUND_SIZE = 20;
const FEWEST_FOR_A_ROUND = 10;

// After these the same card is of no more use; after any other failure it stays for another try.
const FINAL_REFUSALS = ['notDue', 'cardChanged', 'plantGone', 'plantUnreadable'];

/**
 * @typedef {object} Sitting One visit to Review or Sort new.
 * @property {object} queue REVIEW_QUEUE or SORT_QUEUE
 * @property {Deck} deck as last seen, at `now`
 * @property {?PlantRecord} shown the card on screen; null in a pause and at the end
 * @property {?PlantRecord} next the card that would follow
 * @property {number} turn changes whenever a card is put on screen
 * @property {number} left cards still to answer, the shown one too
 * @property {{ before, after, result }[]} answers those that have not been undone
 * @property {{ start, rate }[]} rounds for each, the number of answers and the rate when it began
 */

/** @returns {Sitting} */
export function startSitting(queue, { deck, now }) {
  return deal({
    queue,
    deck,
    now,
    shown: null,
    next: null,
    turn: 0,
    left: 0,
    isRevealed: false,
    typed: '',
    answers: [],
    rounds: [{ start: 0, rate: achievementRate(deck, now) }],
    isPaused: false,
    skippedIds: [],
    skippedCount: 0,
    error: null,
  });
}

/** Reads the queue. `card` is shown if the deck still holds it unchanged, and otherwise the front of the queue. */
function readQueue(sitting, card) {
  const { queue, deck, now } = sitting;
  const { front, waiting, skippedCount } = peekQueue(sitting);
  const held = card && findUnchanged(deck, card);
  const isPaused = sitting.isPaused && waiting > 0;
  const shown = isPaused ? null : (held ?? front[0] ?? null);
  return {
    ...sitting,
    shown,
    next: front.find((record) => record !== shown) ?? null,
    // A held card may have left the queue, as when the clock is set back.
    left: waiting + (held && !queue.holds(held.card, now) ? 1 : 0),
    skippedCount,
    isPaused,
  };
}

/** Puts a card on screen with its name hidden. */
const deal = (sitting, card) => ({
  ...readQueue(sitting, card),
  turn: sitting.turn + 1,
  isRevealed: false,
  typed: '',
});

/** Catches up with the deck and the clock. The clock never takes a card off the screen. */
function catchUp(sitting) {
  const card = sitting.shown?.card;
  const read = readQueue(sitting, card);
  const isSameTurn = card ? findUnchanged(sitting.deck, card) : read.shown === null;
  return isSameTurn ? read : deal({ ...sitting, error: null });
}

function withoutLastAnswer(sitting) {
  const answers = sitting.answers.slice(0, -1);
  const rounds = sitting.rounds.filter(({ start }) => start <= answers.length);
  return { ...sitting, answers, rounds };
}

const answersInRound = ({ answers, rounds }) => answers.length - rounds.at(-1).start;

const isFinal = (error) => FINAL_REFUSALS.includes(error.code);

const TRANSITIONS = {
  looked: catchUp,

  revealed: (sitting, { typed }) => catchUp({ ...sitting, isRevealed: true, typed }),

  answered(sitting, { answer }) {
    const dealt = deal({ ...sitting, answers: [...sitting.answers, answer] });
    const endsRound = sitting.queue.hasRounds && answersInRound(dealt) % ROUND_SIZE === 0;
    return endsRound && dealt.left >= FEWEST_FOR_A_ROUND ? readQueue({ ...dealt, isPaused: true }) : dealt;
  },

  answerFailed: (sitting, { error }) => ({ ...(isFinal(error) ? deal(sitting) : catchUp(sitting)), error }),

  undone: (sitting) =>
    deal({ ...withoutLastAnswer(sitting), isPaused: false }, sitting.answers.at(-1).before),

  undoFailed: (sitting, { error }) => ({
    ...catchUp(isFinal(error) ? withoutLastAnswer(sitting) : sitting),
    error,
  }),

  skipped: (sitting) => deal({ ...sitting, skippedIds: [...sitting.skippedIds, sitting.shown.plant.id] }),

  resumed(sitting) {
    const round = { start: sitting.answers.length, rate: achievementRate(sitting.deck, sitting.now) };
    return deal({ ...sitting, isPaused: false, rounds: [...sitting.rounds, round] });
  },
};

/** The sitting after `event`, which has the `type` of a transition and happened with `deck` at `now`. */
export function nextSitting(sitting, event, { deck, now }) {
  // A failure is shown until the learner acts again.
  const error = event.type === 'looked' ? sitting.error : null;
  return TRANSITIONS[event.type]({ ...sitting, deck, now, error }, event);
}

/** How many answers of this round are `done`, and its `size`. A short rest of the queue joins the round. */
export function roundProgress(sitting) {
  const { queue, left, isPaused } = sitting;
  const done = answersInRound(sitting);
  if (isPaused) return { done, size: done };
  const untilPause = ROUND_SIZE - (done % ROUND_SIZE);
  const willPause = queue.hasRounds && left - untilPause >= FEWEST_FOR_A_ROUND;
  return { done, size: done + (willPause ? untilPause : left) };
}
