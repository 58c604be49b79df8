import { logError } from '../../services/log';
import { isAppKey } from '../format';
import { emptyData, readDeckKeys } from '../storage/readEverything';
import { refreshSpares } from '../storage/refreshSpares';

export function createEraseActions(context) {
  const { store, storage, records, spares, pictures, temporaryFiles } = context;

  async function keepWhatIsLeft() {
    refreshSpares(context).catch((error) => logError('copying what an erase left', error));
    await records.reload();
  }

  return {
    /** In this order, so that being cut off neither brings a plant back nor leaves one without its picture. */
    async eraseAll() {
      try {
        await spares.removeAll(await readDeckKeys(storage));
        const keys = (await storage.getAllKeys()).filter(isAppKey);
        if (keys.length > 0) await storage.multiRemove(keys);
      } catch (error) {
        await keepWhatIsLeft();
        throw error;
      }
      store.setState(emptyData());
      await pictures.removeAll();
      await temporaryFiles.removeAll();
    },
  };
}
