import { AppError } from '../../domain/AppError';
import { withRecord } from '../../domain/deck';
import { DEFAULT_SETTINGS } from '../../domain/reminder';
import { encodeChecked, entryOf, failedEntry, plantIdOfKey, plantKey, SETTINGS_KEY } from '../format';
import { readEntries, readEntry, readEverything } from './readEverything';

export const isUnreadable = ({ value, fault }) => !value && fault !== 'missing';

function withEntries({ deck, unreadableIds, settings }, entries) {
  const next = { deck, settings };
  const unreadable = new Set(unreadableIds);
  for (const entry of entries) {
    if (entry.key === SETTINGS_KEY) {
      next.settings = entry.value ?? DEFAULT_SETTINGS;
      continue;
    }
    const plantId = plantIdOfKey(entry.key);
    next.deck = withRecord(next.deck, plantId, entry.value);
    if (isUnreadable(entry)) unreadable.add(plantId);
    else unreadable.delete(plantId);
  }
  return { ...next, unreadableIds: [...unreadable] };
}

/** Reads and writes the plants' records and the settings. The store shows a change only after storage has taken it. */
export function createRecords({ store, storage, spares }) {
  const show = (entries) => store.setState((state) => withEntries(state, entries));
  const put = (key, value) => storage.setItem(key, encodeChecked(key, value));

  async function save(key, value) {
    await put(key, value);
    spares.copy([key]);
    show([{ key, value }]);
  }

  /** The plant's entry in storage, or its spare when storage has lost it. */
  async function read(plantId) {
    const key = plantKey(plantId);
    const stored = await readEntry(storage, key).catch((error) => {
      // A row that could be read at the start is likely to be readable again, and must not be written over.
      if (!store.getState().unreadableIds.includes(plantId)) throw error;
      return failedEntry(key, error);
    });
    if (stored.value || stored.fault === 'newer') return stored;
    const spare = await spares.read(key);
    return spare.text === null ? stored : spare;
  }

  return {
    read,
    show,

    refresh: async (keys) => show(await readEntries(storage, keys)),

    /** Shows all that storage holds, and resolves to whether it looks whole. */
    async reload() {
      const { looksWhole, ...data } = await readEverything(storage);
      store.setState(data);
      return looksWhole;
    },

    /**
     * The record as stored now, which another tab may have changed. Refuses, and brings the store up
     * to date, when it cannot be read, is missing or fails `isExpected`.
     */
    async readForChange(plantId, { mayBeMissing = false, isExpected = () => true } = {}) {
      const entry = await read(plantId);
      const record = entry.value;
      if (record ? isExpected(record) : mayBeMissing && !isUnreadable(entry)) return record;
      show([entry]);
      if (isUnreadable(entry)) throw new AppError('plantUnreadable');
      throw new AppError(record ? 'cardChanged' : 'plantGone');
    },

    write: (record) => save(plantKey(record.plant.id), record),

    /** For one of many: the caller has it copied and shown along with the others. */
    writeUnseen: (record) => put(plantKey(record.plant.id), record),

    writeSettings: (settings) => save(SETTINGS_KEY, settings),

    async remove(plantId) {
      const key = plantKey(plantId);
      try {
        // The spare goes first, or being cut off would bring the plant back.
        await spares.remove(key);
        await storage.removeItem(key);
      } catch (error) {
        spares.copy([key]);
        throw error;
      }
      show([entryOf(key, null)]);
    },
  };
}
