import { asAppError } from '../../domain/AppError';
import { logError } from '../../services/log';
import { entryOf, failedEntry, isDeckKey } from '../format';
import { readEntry } from './readEverything';

const RETRIES_PER_COPY = 5;

/**
 * The spare copy of each record and of the settings, under the same keys. `copy`, `remove` and `removeAll`
 * are called only in a turn at writing. docs/backup.md gives the order of writes.
 */
export function createSpares({ storage, spareFiles, journal }) {
  const lastTasks = new Map();
  const owedKeys = new Set();

  /** Runs `task` after all that is under way for these keys, and before whatever is asked for them later. */
  function inOrder(keys, task) {
    const result = Promise.all(keys.map((key) => lastTasks.get(key))).then(task);
    const ended = Promise.allSettled([result]).then(() => {
      for (const key of keys) if (lastTasks.get(key) === ended) lastTasks.delete(key);
    });
    for (const key of keys) lastTasks.set(key, ended);
    return result;
  }

  const settled = () => Promise.all([...lastTasks.values()]);

  const owe = (keys) => (error) => {
    logError('writing a spare copy', error);
    for (const key of keys) owedKeys.add(key);
  };

  async function copyOne(key) {
    // Read now, so that a late copy never brings back what has been changed or deleted since.
    const { text, value } = await readEntry(storage, key);
    if (value) await spareFiles.write(key, text);
    owedKeys.delete(key);
  }

  const noteRemoval = (keys) =>
    journal.note({ keys, isRemoval: true }).catch((error) => {
      // Removing plants is the way out of a full store, so that must not stop it.
      if (asAppError(error).code !== 'browserFull') throw error;
      logError('noting a removal', error);
    });

  return {
    inOrder,
    settled,
    isOwed: (key) => owedKeys.has(key),
    list: async () => (await spareFiles.list()).filter(isDeckKey),

    read: (key) =>
      spareFiles.read(key).then(
        (text) => entryOf(key, text),
        (error) => failedEntry(key, error),
      ),

    /** Starts copying from storage, and is not waited for. A copy that fails is tried again with a later one. */
    copy(changedKeys) {
      const keys = [...new Set([...changedKeys, ...[...owedKeys].slice(0, RETRIES_PER_COPY)])];
      inOrder(keys, async () => {
        await Promise.all(keys.map((key) => copyOne(key).catch(owe([key]))));
        const copied = keys.filter((key) => !owedKeys.has(key));
        await journal.note({ keys: copied, isRemoval: false }).catch(owe(copied));
      });
    },

    remove: (key) =>
      inOrder([key], async () => {
        await spareFiles.remove(key);
        owedKeys.delete(key);
        await noteRemoval([key]);
      }),

    /** `keys` are those that are about to leave storage. */
    async removeAll(keys) {
      await settled();
      await spareFiles.removeAll();
      owedKeys.clear();
      await noteRemoval(keys);
    },
  };
}
