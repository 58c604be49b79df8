export const now = () => new Date();

/** Milliseconds on a clock that setting the device's time does not move. */
export const elapsed = () => performance.now();
