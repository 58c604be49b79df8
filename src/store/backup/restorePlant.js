import { logError } from '../../services/log';
import { plantIdOfPicture } from '../format';
import { writeOrDropPicture } from '../storage/unusedPictures';

const isJpeg = (base64) => base64.startsWith('/9j/');

async function lacksPicture(pictures, imageUri, offered) {
  try {
    const stored = await pictures.readBase64(imageUri);
    return !stored || (!isJpeg(stored) && isJpeg(offered.base64));
  } catch (error) {
    logError('checking a picture', error);
    // It may be readable again later, so only the same picture may take its place.
    return imageUri === offered.imageUri;
  }
}

async function fillInPicture(context, stored, { imageUri, imageCredit }, base64) {
  const { records, pictures } = context;
  if (!base64 || !(await lacksPicture(pictures, stored.plant.imageUri, { imageUri, base64 }))) return false;
  await writeOrDropPicture(context, imageUri, async () => {
    await pictures.writeBase64(imageUri, base64);
    if (imageUri !== stored.plant.imageUri)
      await records.write({ ...stored, plant: { ...stored.plant, imageUri, imageCredit } });
  });
  return true;
}

/** The picture that a damaged plant was given after the export was made, if it was. */
async function newerPicture(pictures, { id, imageUri }) {
  if (!(await lacksPicture(pictures, imageUri, { base64: '' }))) return undefined;
  return (await pictures.list()).find((other) => plantIdOfPicture(other) === id);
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

  const newerUri = fault !== 'missing' && (await newerPicture(pictures, record.plant));
  if (newerUri) {
    await records.writeUnseen({
      ...record,
      plant: { ...record.plant, imageUri: newerUri, imageCredit: null },
    });
    return ['added'];
  }

  await writeOrDropPicture(context, imageUri, async () => {
    if (base64) await pictures.writeBase64(imageUri, base64);
    await records.writeUnseen(record);
  });
  return base64 ? ['added'] : ['added', 'missingPictures'];
}
