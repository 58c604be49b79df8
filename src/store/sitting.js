import { createStore } from 'zustand/vanilla';
import { findRecord } from '../domain/deck';
import { isSameCard } from '../domain/ladder';
import { peekQueue } from '../domain/queue';
import { achievementRate } from '../domain/rate';
import { createTapGuard } from '../domain/tapGuard';

// After these the same card is of no more use; after any other failure it stays for another try.
const FINAL_REFUSALS = ['notDue', 'cardChanged', 'plantGone', 'plantUnreadable'];

/**
 * One visit to Review or Sort new: the card on screen, the answers given and the way back through them.
 * `turn` changes whenever a card is put on screen.
 */
export function createSitting({ store, actions, queue, now, elapsed }) {
  const guard = createTapGuard(elapsed);
  const sitting = createStore(() => ({
    shown: null,
    turn: 0,
    isRevealed: false,
    typed: '',
    answers: [],
    skippedIds: [],
    error: null,
    rateBefore: achievementRate(store.getState().deck, now()),
  }));
  let isWriting = false;
  // Outside the state until Reveal, so that a keystroke renders nothing.
  let typing = '';

  /** Applies `changes` and reads the queue again in one update. `card` stays on screen while it is unchanged. */
  function present(card, changes = {}) {
    const state = { ...sitting.getState(), ...changes };
    const { deck } = store.getState();
    const moment = now();
    const stored = card && findRecord(deck, card.plantId);
    const held = stored && isSameCard(stored.card, card) ? stored : null;
    const { front, waiting, skippedCount } = peekQueue(queue, deck, moment, state.skippedIds);
    const shown = held ?? front[0] ?? null;
    const isNewTurn = held ? card !== state.shown?.card : shown !== state.shown;
    if (isNewTurn) {
      guard.cancelPresses();
      typing = '';
    }
    sitting.setState({
      ...changes,
      ...(isNewTurn && { turn: state.turn + 1, isRevealed: false, typed: '' }),
      deck,
      moment,
      shown,
      next: front.find((record) => record !== shown) ?? null,
      // A held card may have left the queue, as when the clock is set back.
      left: waiting + (held && !queue.holds(held.card, moment) ? 1 : 0),
      skippedCount,
    });
  }

  const shownCard = () => sitting.getState().shown?.card ?? null;

  /** Runs `write`, which resolves to the arguments for `present`, while the screen stands still. */
  function writeThenPresent(write, onRefusal) {
    return guard.run(async () => {
      isWriting = true;
      try {
        const [card, changes] = await write();
        present(card, { ...changes, error: null });
      } catch (error) {
        const [card, changes] = FINAL_REFUSALS.includes(error.code) ? onRefusal() : [shownCard()];
        present(card, { ...changes, error });
      } finally {
        isWriting = false;
      }
    });
  }

  const controls = {
    guard,

    /** Catches up with the clock and the deck. The clock never takes a card off the screen. */
    refresh() {
      if (!isWriting) present(shownCard());
    },

    type(text) {
      typing = text;
    },

    async reveal() {
      const { shown, isRevealed } = sitting.getState();
      if (shown && !isRevealed)
        await guard.run(() => sitting.setState({ isRevealed: true, typed: typing.trim(), error: null }));
    },

    async answer(result) {
      const { shown, answers } = sitting.getState();
      if (!shown) return;
      await writeThenPresent(
        async () => [null, { answers: [...answers, await actions.answer(shown.card, result)] }],
        () => [null],
      );
    },

    async undo() {
      const { answers } = sitting.getState();
      const last = answers.at(-1);
      if (!last) return;
      const changes = { answers: answers.slice(0, -1) };
      await writeThenPresent(
        () => actions.undo(last).then(() => [last.before, changes]),
        () => [shownCard(), changes],
      );
    },

    async skip() {
      const { shown, skippedIds } = sitting.getState();
      if (shown)
        await guard.run(() => present(null, { skippedIds: [...skippedIds, shown.plant.id], error: null }));
    },
  };

  present(null);
  return { sitting, controls };
}
