import { withAnswer, withoutLastAnswer } from '../../domain/history';
import { answerCard, isSameCard, newCard } from '../../domain/ladder';
import { answeredUnderWrongClock } from '../../domain/progress';

export function createCardActions({ store, records, now }) {
  const readHolding = (card) =>
    records.readForChange(card.plantId, { isExpected: (stored) => isSameCard(stored.card, card) });

  return {
    /** Answers the card that was on screen, in one write. Resolves to what `undo` takes. */
    async answer(card, result) {
      const { plant, history } = await readHolding(card);
      const answeredAt = now();
      const after = answerCard(card, result, answeredAt);
      await records.write({ plant, card: after, history: withAnswer(history, card, result, answeredAt) });
      return { before: card, after, result };
    },

    async undo({ before, after }) {
      const { plant, history } = await readHolding(after);
      await records.write({ plant, card: before, history: withoutLastAnswer(history) });
    },

    /** Makes the cards that a wrong clock put out of reach due now, each on the step that it has. */
    async askFarCardsNow() {
      const moment = now();
      for (const { card } of answeredUnderWrongClock(store.getState().deck, moment))
        await records.write({ ...(await readHolding(card)), card: { ...card, dueAt: moment.toISOString() } });
    },

    async resetProgress(plantId) {
      await records.write({ ...(await records.readForChange(plantId)), card: newCard(plantId) });
    },
  };
}
