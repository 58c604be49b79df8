export const GUARD_MS = 250;

/**
 * Lets one action through at a time, then stays shut for a moment so that a double tap cannot land
 * on what the first tap brought up. `elapsed` is a monotonic clock in milliseconds.
 */
export function createTapGuard(elapsed) {
  let opensAt = -Infinity;
  let cancellations = 0;
  const isOpen = () => elapsed() >= opensAt;
  return {
    async run(action) {
      if (!isOpen()) return;
      opensAt = Infinity;
      try {
        await action();
      } finally {
        opensAt = elapsed() + GUARD_MS;
      }
    },

    /** Returns the test for the release: a press counts if the guard was open and nothing cancelled it. */
    beginPress() {
      const [wasOpen, cancelledBefore] = [isOpen(), cancellations];
      return () => wasOpen && cancellations === cancelledBefore;
    },

    cancelPresses() {
      cancellations += 1;
    },
  };
}
