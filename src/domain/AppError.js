/** A failure the learner can be told about: `code` names its message under `errors` in the locale file. */
export class AppError extends Error {
  constructor(code, { values, cause } = {}) {
    super(code, { cause });
    this.name = 'AppError';
    this.code = code;
    this.values = values;
  }
}

const OUT_OF_SPACE = /quota|disk is full|SQLITE_FULL|ENOSPC|no space|enough space|out of space/i;

/** Gives any failure a message. Each platform words a full disk in its own way. */
export function asAppError(error, fallbackCode) {
  if (error instanceof AppError) return error;
  const isFull = OUT_OF_SPACE.test(`${error?.name} ${error?.message}`);
  return new AppError(isFull ? 'storageFull' : fallbackCode, { cause: error });
}
