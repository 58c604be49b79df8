/** The one place where a caught error leaves a trace. `doing` says what the app was at, and names no plant. */
export function logError(doing, error) {
  console.warn(`Failed while ${doing}:`, error?.cause ?? error);
}
