import { byDueTime, findRecord } from './deck';
import { isUnsorted } from './ladder';

const SHARE_TO_CELEBRATE = 0.8;

/** Of the plants whose first answer is at `start` or later: how many were `asked`, and `named` at that answer. */
function firstTries(answers, start) {
  const seen = new Set();
  const score = { asked: 0, named: 0 };
  answers.forEach(({ after: { plantId }, result }, index) => {
    if (index >= start && !seen.has(plantId)) {
      score.asked += 1;
      if (result === 'know') score.named += 1;
    }
    seen.add(plantId);
  });
  return score;
}

/** How it went: in a pause, the round that has just ended, and otherwise the whole sitting. */
export function summariseSitting({ answers, rounds, deck, isPaused, left, skippedCount }) {
  const { start, rate: rateBefore } = isPaused ? rounds.at(-1) : rounds[0];
  const ofRound = firstTries(answers, start);
  // A round of nothing but second tries has no score of its own.
  const { asked, named } = ofRound.asked > 0 ? ofRound : firstTries(answers, 0);
  const misses = answers.slice(start).filter(({ result }) => result === 'dontKnow');
  const missedIds = new Set(misses.map(({ after }) => after.plantId));
  const missed = [...missedIds].flatMap((plantId) => findRecord(deck, plantId) ?? []);
  return {
    asked,
    named,
    rateBefore,
    missed,
    comingBack: missed.filter(({ card }) => !isUnsorted(card)).sort(byDueTime),
    isWorthCelebrating: left + skippedCount === 0 && asked > 0 && named / asked >= SHARE_TO_CELEBRATE,
  };
}
