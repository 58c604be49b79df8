import { plantKey, SETTINGS_KEY } from '../format';
import { batchesOf } from './batches';
import { readEntries, tryReadingEntry } from './readEverything';

const KEYS_PER_TURN = 50;

/** What to do with a key, given its two entries and the last change to it that a browser's crash undid. */
function verdictOn(stored, spare, lostChange) {
  if (stored.fault === 'newer') return null;
  if (spare.value) return !stored.value || (lostChange && spare.text !== stored.text) ? 'putBack' : null;
  if (spare.fault === 'missing') return lostChange?.isRemoval ? 'remove' : null;
  if (!stored.value) return 'unreadable';
  return lostChange && spare.fault === 'failed' ? 'tryAgain' : null;
}

function withRecovered({ recovered }, entries) {
  const plants = entries.filter(({ key }) => key !== SETTINGS_KEY).length;
  return {
    recovered: {
      plants: (recovered?.plants ?? 0) + plants,
      settings: recovered?.settings || plants < entries.length,
    },
  };
}

async function mend({ store, storage, spares, records }, keys, lostChanges) {
  const stored = await readEntries(storage, keys);
  const copies = await Promise.all(keys.map(spares.read));
  const judged = (verdict) =>
    copies.filter((spare, index) => verdictOn(stored[index], spare, lostChanges.get(spare.key)) === verdict);
  const [putBack, removed] = [judged('putBack'), judged('remove')];

  // Shown first, so that on a full disk the plants still open. Another tab may have put some back already.
  records.show([...stored.filter(({ value }) => value), ...putBack, ...removed, ...judged('unreadable')]);
  if (removed.length > 0) await storage.multiRemove(removed.map(({ key }) => key));
  if (putBack.length > 0) {
    store.setState((state) => withRecovered(state, putBack));
    await storage.multiSet(putBack.map(({ key, text }) => [key, text]));
  }
  if (judged('tryAgain').length > 0) throw new Error('A spare that may be newer could not be read');
}

/**
 * Puts back from the spares whatever storage has lost. If it rejects, some spares may still be ahead of their
 * records, and must not be renewed from them.
 */
export async function recover(context) {
  const { store, storage, spares, journal, inTurn } = context;
  const [spareKeys, changes, settings] = await Promise.all([
    spares.list(),
    journal.lostChanges(),
    tryReadingEntry(storage, SETTINGS_KEY),
  ]);
  const lostChanges = new Map(changes);
  const soundKeys = new Set(store.getState().deck.records.map(({ plant }) => plantKey(plant.id)));
  if (settings.value) soundKeys.add(SETTINGS_KEY);
  const keys = new Set([...spareKeys.filter((key) => !soundKeys.has(key)), ...lostChanges.keys()]);

  const failures = [];
  for (const batch of batchesOf([...keys], KEYS_PER_TURN))
    await inTurn(() => mend(context, batch, lostChanges)).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
  if (lostChanges.size > 0) await inTurn(journal.markCaughtUp);
}
