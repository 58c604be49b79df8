import { buildDeck } from '../../domain/deck';
import { decodeRecord, decodeSettings, plantIdOfKey, SETTINGS_KEY } from '../format';

// On a phone, multiGet takes time in the square of the number of keys asked for at once.
const KEYS_PER_READ = 200;

export async function readEverything(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => plantIdOfKey(key) !== null);
  const records = [];
  const unreadableIds = [];
  for (let start = 0; start < keys.length; start += KEYS_PER_READ) {
    for (const [key, text] of await storage.multiGet(keys.slice(start, start + KEYS_PER_READ))) {
      const plantId = plantIdOfKey(key);
      const record = decodeRecord(text, plantId);
      if (record) records.push(record);
      else unreadableIds.push(plantId);
    }
  }
  const settings = decodeSettings(await storage.getItem(SETTINGS_KEY));
  return { deck: buildDeck(records), unreadableIds, settings };
}
