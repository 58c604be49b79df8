import { buildDeck } from '../../domain/deck';
import { DEFAULT_SETTINGS } from '../../domain/reminder';
import { logError } from '../../services/log';
import { entryOf, failedEntry, isDeckKey, plantIdOfKey, SETTINGS_KEY, UNUSED_KEY } from '../format';
import { batchesOf } from './batches';

// On a phone, multiGet takes time in the square of the number of keys asked for at once.
const KEYS_PER_READ = 200;

export const emptyData = () => ({
  deck: buildDeck([]),
  unreadableIds: [],
  settings: DEFAULT_SETTINGS,
  recovered: null,
});

export const readEntry = async (storage, key) => entryOf(key, await storage.getItem(key));

export const tryReadingEntry = (storage, key) =>
  readEntry(storage, key).catch((error) => failedEntry(key, error));

async function readBatch(storage, keys) {
  try {
    return (await storage.multiGet(keys)).map(([key, text]) => entryOf(key, text));
  } catch (error) {
    logError('reading several records', error);
    // One bad row fails its whole batch. If no row at all can be read, this throws and none counts as bad.
    await storage.getItem(UNUSED_KEY);
    return Promise.all(keys.map((key) => tryReadingEntry(storage, key)));
  }
}

export async function readEntries(storage, keys) {
  const entries = [];
  for (const batch of batchesOf(keys, KEYS_PER_READ)) entries.push(...(await readBatch(storage, batch)));
  return entries;
}

export const readDeckKeys = async (storage) => (await storage.getAllKeys()).filter(isDeckKey);

/** The store's data as storage has it. `looksWhole` is false when there is no plant, or something is unreadable. */
export async function readEverything(storage) {
  const entries = await readEntries(storage, await readDeckKeys(storage));
  const records = [];
  const unreadableIds = [];
  let settings = DEFAULT_SETTINGS;
  for (const { key, value } of entries) {
    if (key === SETTINGS_KEY) settings = value ?? settings;
    else if (value) records.push(value);
    else unreadableIds.push(plantIdOfKey(key));
  }
  const looksWhole = records.length > 0 && entries.every(({ value }) => value);
  return { deck: buildDeck(records), unreadableIds, settings, looksWhole };
}
