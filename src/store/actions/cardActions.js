import { answerCard, isSameCard, newCard } from '../../domain/ladder';
import { withAnswer, withoutLastAnswer } from '../../domain/history';

export function createCardActions({ records, now }) {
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

    async resetProgress(plantId) {
      await records.write({ ...(await records.readForChange(plantId)), card: newCard(plantId) });
    },
  };
}
