import { createStore, promisifyRequest } from 'idb-keyval';

// A browser that crashes loses its last writes to localStorage, and keeps those to IndexedDB. So each change
// gets a number in IndexedDB, and localStorage holds the newest number: changes past it were lost.

const MARK_KEY = 'flowers/journal';
const CHANGES_KEPT = 1000;

const changes = createStore('flowers-journal', 'changes');

/** `change` is { keys, isRemoval }. */
export async function note(change) {
  const number = await changes('readwrite', async (table) => {
    const last = await promisifyRequest(table.openKeyCursor(null, 'prev'));
    const next = (last?.key ?? 0) + 1;
    table.put(change, next);
    table.delete(next - CHANGES_KEPT);
    await promisifyRequest(table.transaction);
    return next;
  });
  localStorage.setItem(MARK_KEY, number);
}

export const markCaughtUp = () => note({ keys: [], isRemoval: false });

/** [key, change] for the last change to each key, where localStorage has lost it. */
export async function lostChanges() {
  const mark = Number(localStorage.getItem(MARK_KEY)) || 0;
  const lost = await changes('readonly', (table) =>
    promisifyRequest(table.getAll(IDBKeyRange.lowerBound(mark, true))),
  );
  const lastChanges = new Map(lost.flatMap((change) => change.keys.map((key) => [key, change])));
  // Without a mark there is no telling whether a record is older than a removal.
  return [...lastChanges].filter(([, { isRemoval }]) => mark > 0 || !isRemoval);
}
