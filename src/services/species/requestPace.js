import { Semaphore } from 'async-mutex';
import { MAX_REQUESTS_PER_MINUTE } from '../../config/species';

// The minute's allowance is dealt out a few at a time, so that using it up costs seconds and not the
// rest of the minute. The margin is for requests that bunch up on their way.
const TURNS = 4;
const MARGIN = 1.1;
const TURN_MS = (TURNS * 60_000 * MARGIN) / MAX_REQUESTS_PER_MINUTE;

/** A function that resolves when the next request may be sent. One aborted meanwhile uses up no turn. */
export function createRequestPace() {
  const turns = new Semaphore(TURNS);
  return async function waitForTurn(signal) {
    const [, release] = await turns.acquire();
    if (signal?.aborted) release();
    else setTimeout(release, TURN_MS);
  };
}
