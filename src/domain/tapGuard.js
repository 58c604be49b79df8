export const GUARD_MS = 450;
// About a fingertip.
const SAME_SPOT_RADIUS = 40;

/**
 * Tells the second half of a double tap from a tap that was meant. A tap is { time, x, y }, and a key press
 * { time, key }. Only a tap that is accepted starts the wait, so steady tapping gets through in the end.
 */
export function createTapGuard() {
  let accepted = null;

  function isEcho({ time, x = 0, y = 0, key }) {
    if (!accepted || key !== accepted.key || !(Math.abs(time - accepted.time) < GUARD_MS)) return false;
    return Math.hypot(x - (accepted.x ?? 0), y - (accepted.y ?? 0)) <= SAME_SPOT_RADIUS;
  }

  function accept(tap) {
    if (isEcho(tap)) return false;
    accepted = tap;
    return true;
  }

  return { isEcho, accept };
}
