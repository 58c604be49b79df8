import { asAppError } from '../../domain/AppError';
import { buildDeck } from '../../domain/deck';
import { DEFAULT_SETTINGS } from '../../domain/reminder';
import { decodeSettings, encode, isAppKey, SETTINGS_KEY } from '../format';
import { readEverything } from '../storage/readEverything';

export const emptyData = () => ({ deck: buildDeck([]), unreadableIds: [], settings: DEFAULT_SETTINGS });

export function createSettingsActions({ store, storage, pictures, temporaryFiles }) {
  async function eraseRecords() {
    try {
      const keys = (await storage.getAllKeys()).filter(isAppKey);
      if (keys.length > 0) await storage.multiRemove(keys);
    } catch (error) {
      // Some records may be gone already; show the ones that are left.
      store.setState(await readEverything(storage));
      throw error;
    }
    store.setState(emptyData());
  }

  return {
    async changeSettings(changes) {
      const settings = { ...decodeSettings(await storage.getItem(SETTINGS_KEY)), ...changes };
      await storage.setItem(SETTINGS_KEY, encode(settings));
      store.setState({ settings });
    },

    async eraseAll() {
      try {
        // Records go first, so that being cut off never leaves a plant without its picture.
        await eraseRecords();
        await pictures.removeAll();
        await temporaryFiles.removeAll();
      } catch (error) {
        throw asAppError(error, 'eraseFailed');
      }
    },
  };
}
