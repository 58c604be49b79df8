import { lightFormat } from 'date-fns/lightFormat';
import { asAppError } from '../../domain/AppError';
import { answersOf } from '../../domain/history';

const EXPORT_FORMAT = 'flower-name-flashcard';
const EXPORT_VERSION = 1;
const RECORDS_PER_WRITE = 50;

const LISTS = { plants: ({ plant }) => plant, cards: ({ card }) => card, answers: answersOf };

async function writeList(file, records, itemsOf) {
  let separator = '';
  for (let start = 0; start < records.length; start += RECORDS_PER_WRITE) {
    const items = records.slice(start, start + RECORDS_PER_WRITE).flatMap(itemsOf);
    if (items.length === 0) continue;
    await file.append(separator + JSON.stringify(items).slice(1, -1));
    separator = ',';
  }
}

async function writeImages(file, records, pictures, onProgress) {
  let written = 0;
  for (const [index, { plant }] of records.entries()) {
    const base64 = await pictures.readBase64(plant.imageUri);
    if (base64 !== null) {
      await file.append(`${written > 0 ? ',' : ''}${JSON.stringify(plant.imageUri)}:"${base64}"`);
      written += 1;
    }
    onProgress((index + 1) / records.length);
  }
  return written;
}

/** Writes the deck piece by piece, so that memory stays flat, and shares it. Resolves to what the file holds. */
export async function exportDeck(
  { deck, settings, unreadableIds },
  { pictures, exportFile, now, onProgress },
) {
  const { records } = deck;
  const exportedAt = now();
  try {
    const file = await exportFile.create(`${EXPORT_FORMAT}-${lightFormat(exportedAt, 'yyyy-MM-dd')}.json`);
    try {
      await file.append(
        JSON.stringify({ format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt }).slice(0, -1),
      );
      for (const [name, itemsOf] of Object.entries(LISTS)) {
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
  } catch (error) {
    throw asAppError(error, 'exportFailed');
  }
}
