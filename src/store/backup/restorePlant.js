import { logError } from '../../services/log';
import { writeOrDropPicture } from '../storage/unusedPictures';

async function lacksPicture(pictures, imageUri, offeredUri) {
  try {
    return !(await pictures.readBase64(imageUri));
  } catch (error) {
    logError('checking a picture', error);
    // It may be readable again later, so only the same picture may take its place.
    return imageUri === offeredUri;
  }
}

async function fillInPicture(context, stored, { imageUri, imageCredit }, base64) {
  const { records, pictures } = context;
  if (!base64 || !(await lacksPicture(pictures, stored.plant.imageUri, imageUri))) return false;
  await writeOrDropPicture(context, imageUri, async () => {
    await pictures.writeBase64(imageUri, base64);
    if (imageUri !== stored.plant.imageUri)
      await records.write({ ...stored, plant: { ...stored.plant, imageUri, imageCredit } });
  });
  return true;
}

/**
 * Brings one plant of an export into the deck, in a turn at writing. Resolves to the names of the counts that
 * it adds to. `wasInDeck` is as of the restore's start, so that a plant deleted since then stays deleted.
 */
export async function restorePlant(context, record, base64, { wasInDeck }) {
  const { records, pictures } = context;
  const { id, imageUri } = record.plant;
  const { value: stored, fault } = await records.read(id);
  if (stored && (await fillInPicture(context, stored, record.plant, base64)))
    return ['present', 'filledPictures'];
  if (stored || fault === 'newer' || (fault === 'missing' && wasInDeck)) return ['present'];

  await writeOrDropPicture(context, imageUri, async () => {
    if (base64) await pictures.writeBase64(imageUri, base64);
    await records.writeUnseen(record);
  });
  return base64 ? ['added'] : ['added', 'missingPictures'];
}
