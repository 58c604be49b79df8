// A record keeps its answers as one string, oldest first, about 20 bytes each:
// "<epoch ms>,<result>,<state before>,<step before>;". They are unpacked only to be shown or exported.

const RESULTS = { k: 'know', d: 'dontKnow' };
const STATES = { u: 'unsorted', l: 'learning', k: 'known' };
const PACKED_ANSWER = /-?\d{1,15},[kd],[ulk],(?:10|\d);/g;

export const isHistory = (value) => typeof value === 'string' && value.replace(PACKED_ANSWER, '') === '';

export function withAnswer(history, cardBefore, result, now) {
  return `${history}${now.getTime()},${result[0]},${cardBefore.state[0]},${cardBefore.step};`;
}

export const withoutLastAnswer = (history) =>
  history.slice(0, history.lastIndexOf(';', history.length - 2) + 1);

/**
 * The step of a sorted card at `moment`, or where sorting has put it since. Reads back no further than that, nor
 * past an answer dated after `now`: a wrong clock gave it, at a time that nobody knows.
 */
export function stepAt({ card, history }, moment, now) {
  let { step } = card;
  for (let rest = history; rest !== '';) {
    const earlier = withoutLastAnswer(rest);
    const [time, , stateBefore, stepBefore] = rest.slice(earlier.length, -1).split(',');
    if (
      Number(time) <= moment.getTime() ||
      Number(time) > now.getTime() ||
      STATES[stateBefore] === 'unsorted'
    )
      break;
    step = Number(stepBefore);
    rest = earlier;
  }
  return step;
}

/** A record's answers in the order they were given. */
export function answersOf({ plant, history }) {
  return history
    .split(';')
    .slice(0, -1)
    .map((packed, index) => {
      const [time, result, state, step] = packed.split(',');
      return {
        id: `${plant.id}.${index + 1}`,
        plantId: plant.id,
        answeredAt: new Date(Number(time)).toISOString(),
        result: RESULTS[result],
        stateBefore: STATES[state],
        stepBefore: Number(step),
      };
    });
}
