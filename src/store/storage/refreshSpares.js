import { logError } from '../../services/log';
import { batchesOf } from './batches';
import { readDeckKeys } from './readEverything';

const KEYS_AT_ONCE = 10;

/** Copies each record whose spare is missing, damaged or out of date, a few at a time. */
export async function refreshSpares({ storage, spareFiles, spares, inTurn }) {
  async function isStale(key) {
    try {
      return (await spareFiles.read(key)) !== (await storage.getItem(key));
    } catch (error) {
      logError('checking a spare copy', error);
      return true;
    }
  }

  for (const batch of batchesOf(await readDeckKeys(storage), KEYS_AT_ONCE)) {
    const verdicts = await Promise.all(batch.map(isStale));
    const staleKeys = batch.filter((_key, index) => verdicts[index]);
    if (staleKeys.length === 0) continue;
    await inTurn(() => spares.copy(staleKeys));
    await spares.settled();
    // With a full disk the rest would fail too.
    if (batch.every(spares.isOwed)) return;
  }
}
