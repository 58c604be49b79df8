import { logError } from '../../services/log';
import { plantIdOfPicture, plantKey } from '../format';
import { readEntry } from './readEverything';
import { isUnreadable } from './records';

/**
 * Removes a picture, once its plant's spare is written, unless the record or the spare could use it. Storage
 * decides, since a write that reported failure may still have landed. The next start tidies after a failure.
 */
export function dropPictureIfUnused({ store, storage, spares, pictures }, imageUri) {
  const plantId = plantIdOfPicture(imageUri);
  const key = plantKey(plantId);
  const couldUseIt = (entry) => isUnreadable(entry) || entry.value?.plant.imageUri === imageUri;

  async function drop() {
    if (spares.isOwed(key) || store.getState().unreadableIds.includes(plantId)) return;
    if (couldUseIt(await readEntry(storage, key)) || couldUseIt(await spares.read(key))) return;
    await pictures.remove(imageUri);
  }

  return spares.inOrder([key], drop).catch((error) => logError('removing an unused picture', error));
}

/** Runs `write`, which stores the picture `imageUri` and then its record. A failure leaves no picture behind. */
export async function writeOrDropPicture(context, imageUri, write) {
  try {
    await write();
  } catch (error) {
    await dropPictureIfUnused(context, imageUri);
    throw error;
  }
}
