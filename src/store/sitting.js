import { createStore } from 'zustand/vanilla';
import { nextSitting, startSitting } from '../domain/sitting';

/** A sitting's state, and the controls that write its answers. Its rules are in domain/sitting.js. */
export function createSitting({ store, actions, queue, now }) {
  const look = () => ({ deck: store.getState().deck, now: now() });
  const sitting = createStore(() => startSitting(queue, look()));
  const send = (event) => sitting.setState((state) => nextSitting(state, event, look()), true);
  let isWriting = false;
  // Outside the state until Reveal, so that a keystroke renders nothing.
  let typing = { turn: 0, text: '' };

  /** A control that acts only when `isOffered`, and never during a write: the screen stands still meanwhile. */
  const control = (isOffered, act) => async (argument) => {
    const state = sitting.getState();
    if (!isWriting && isOffered(state)) await act(state, argument);
  };

  async function sendAfterWrite(writing, failure) {
    isWriting = true;
    const event = await writing.catch((error) => ({ type: failure, error }));
    isWriting = false;
    send(event);
  }

  const hasCard = ({ shown }) => shown !== null;

  const controls = {
    type(text) {
      typing = { turn: sitting.getState().turn, text };
    },
    refresh: control(
      () => true,
      () => send({ type: 'looked' }),
    ),
    reveal: control(
      (state) => hasCard(state) && !state.isRevealed,
      ({ turn }) => send({ type: 'revealed', typed: typing.turn === turn ? typing.text.trim() : '' }),
    ),
    answer: control(hasCard, ({ shown }, result) => {
      const writing = actions.answer(shown.card, result).then((answer) => ({ type: 'answered', answer }));
      return sendAfterWrite(writing, 'answerFailed');
    }),
    undo: control(
      ({ answers }) => answers.length > 0,
      ({ answers }) => {
        const writing = actions.undo(answers.at(-1)).then(() => ({ type: 'undone' }));
        return sendAfterWrite(writing, 'undoFailed');
      },
    ),
    skip: control(hasCard, () => send({ type: 'skipped' })),
    keepGoing: control(
      ({ isPaused }) => isPaused,
      () => send({ type: 'resumed' }),
    ),
  };

  return { sitting, controls };
}
