/** A failure the learner can be told about: `code` names its message under `errors` in the locale file. */
export class AppError extends Error {
  constructor(code, { values, cause } = {}) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

const OUT_OF_SPACE = /disk is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space/i;
// A browser gives each site a share of its own, which freeing the disk does not enlarge.
const OVER_QUOTA = /quota/i;

/** Gives any failure a message. Each platform words a full disk in its own way. */
export function asAppError(error, fallbackCode) {
  if (error instanceof AppError) return error;
  const text = `${error?.name} ${error?.message}`;
  // The context picks a wording such as `storageFull_deleteFailed`, where the locale file has one.
  const details = { cause: error, values: { context: fallbackCode } };
  if (OVER_QUOTA.test(text)) return new AppError('browserFull', details);
  if (OUT_OF_SPACE.test(text)) return new AppError('storageFull', details);
  return new AppError(fallbackCode, { cause: error });
}
