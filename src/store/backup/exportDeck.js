import { lightFormat } from 'date-fns/lightFormat';
import { logError } from '../../services/log';
import { EXPORT_FORMAT, EXPORT_LISTS, EXPORT_VERSION } from '../format/exported';
import { batchesOf } from '../storage/batches';

const RECORDS_PER_WRITE = 50;

async function writeList(file, records, itemsOf) {
  let separator = '';
  for (const batch of batchesOf(records, RECORDS_PER_WRITE)) {
    const items = batch.flatMap(itemsOf);
    if (items.length === 0) continue;
    await file.append(separator + JSON.stringify(items).slice(1, -1));
    separator = ',';
  }
}

async function writeImages(file, records, pictures, onProgress) {
  let written = 0;
  for (const [index, { plant }] of records.entries()) {
    const base64 = await pictures
      .readBase64(plant.imageUri)
      .catch((error) => logError('reading a picture to export', error));
    if (base64) {
      await file.append(`${written > 0 ? ',' : ''}${JSON.stringify(plant.imageUri)}:"${base64}"`);
      written += 1;
    }
    onProgress((index + 1) / records.length);
  }
  return written;
}

/** Writes the deck piece by piece, so that memory stays flat, and shares it. Resolves to what the file holds. */
export async function exportDeck({ store, pictures, now }, createFile, onProgress) {
  const { deck, settings, unreadableIds } = store.getState();
  const { records } = deck;
  const exportedAt = now();
  const file = await createFile(`${EXPORT_FORMAT}-${lightFormat(exportedAt, 'yyyy-MM-dd')}.json`);
  try {
    await file.append(
      JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt }).slice(0, -1),
    );
    for (const [name, itemsOf] of Object.entries(EXPORT_LISTS)) {
      await file.append(`,"${name}":[`);
      await writeList(file, records, itemsOf);
      await file.append(']');
    }
    await file.append(`,"settings":${JSON.stringify(settings)},"images":{`);
    const pictureCount = await writeImages(file, records, pictures, onProgress);
    await file.append('}}');
    await file.share();
    return {
      plants: records.length,
      missingPictures: records.length - pictureCount,
      unreadable: unreadableIds.length,
    };
  } catch (error) {
    // A part of an export could be mistaken for a backup, and may be what filled the disk.
    await file.discard();
    throw error;
  }
}
