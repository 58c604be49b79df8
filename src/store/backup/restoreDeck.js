import { MAX_PLANTS } from '../../config/limits';
import { AppError, asAppError } from '../../domain/AppError';
import { findRecord } from '../../domain/deck';
import { logError } from '../../services/log';
import { plantIdOfKey, plantKey, SETTINGS_KEY, storableText } from '../format';
import { readDeckKeys } from '../storage/readEverything';
import { tooManyPlants } from './exportContents';
import { readExport } from './readExport';
import { restorePlant } from './restorePlant';

// Showing each plant as it lands would draw Home thousands of times.
const PLANTS_PER_SHOWING = 25;

function isBase64(value) {
  try {
    return typeof value === 'string' && value.length % 4 === 0 && atob(value) !== '';
  } catch (error) {
    logError('decoding a picture', error);
    return false;
  }
}

async function takeQuietHours({ store, records }, exported) {
  const settings = {
    ...store.getState().settings,
    quietStart: exported?.quietStart,
    quietEnd: exported?.quietEnd,
  };
  if (storableText(SETTINGS_KEY, settings)) await records.writeSettings(settings);
}

/**
 * Adds to the deck what it lacks of an export, a plant at a time. `file` is { size, read(offset, length) }.
 * Resolves to the counts, with an `error` if it had to stop.
 */
export async function restoreDeck(context, file, onProgress) {
  const { store, storage, records, spares, inTurn } = context;
  const outcome = { added: 0, present: 0, unusable: 0, missingPictures: 0, filledPictures: 0 };
  const waitingByPicture = new Map();
  const unseenKeys = [];
  let idsAtStart;
  let lastAddedKey;

  async function begin(contents) {
    for (const record of contents.records) {
      const { id, imageUri } = record.plant;
      if (storableText(plantKey(id), record) && !waitingByPicture.has(imageUri))
        waitingByPicture.set(imageUri, record);
      else outcome.unusable += 1;
    }
    const storedIds = (await storage.getAllKeys()).map(plantIdOfKey).filter(Boolean);
    const fileIds = [...waitingByPicture.values()].map(({ plant }) => plant.id);
    if (new Set([...storedIds, ...fileIds]).size > MAX_PLANTS) throw tooManyPlants();
    idsAtStart = new Set(storedIds);
    for (const id of store.getState().unreadableIds) idsAtStart.delete(id);
    // Before any plant, since a second run would no longer find the deck empty.
    if (storedIds.length + store.getState().deck.records.length === 0)
      await inTurn(() => takeQuietHours(context, contents.settings));
  }

  async function showAdded() {
    const keys = unseenKeys.splice(0);
    if (keys.length === 0) return;
    await inTurn(() => {
      spares.copy(keys);
      return records.refresh(keys);
    });
  }

  // Another tab can erase while this one restores.
  async function stopIfErased() {
    if (!lastAddedKey || (await storage.getItem(lastAddedKey)) || (await readDeckKeys(storage)).length > 0)
      return;
    for (const name of Object.keys(outcome)) outcome[name] = 0;
    throw new AppError('erasedMeanwhile');
  }

  async function land(imageUri, picture) {
    const record = waitingByPicture.get(imageUri);
    if (!waitingByPicture.delete(imageUri)) return;
    const { id } = record.plant;
    const base64 = isBase64(picture) ? picture : null;
    const counts = await inTurn(async () => {
      await stopIfErased();
      return restorePlant(context, record, base64, { wasInDeck: idsAtStart.has(id) });
    });
    if (counts.includes('added')) lastAddedKey = plantKey(id);
    for (const name of counts) outcome[name] += 1;
    // A plant that is there but not shown was stored by a write that reported failure.
    if (counts.includes('added') || !findRecord(store.getState().deck, id)) unseenKeys.push(plantKey(id));
    if (unseenKeys.length >= PLANTS_PER_SHOWING) await showAdded();
  }

  try {
    try {
      await readExport(file, { onContents: begin, onPicture: land, onProgress });
      for (const imageUri of [...waitingByPicture.keys()]) await land(imageUri, null);
    } finally {
      await showAdded();
    }
    return outcome;
  } catch (error) {
    logError('restoring a deck', error);
    return { ...outcome, error: asAppError(error, 'restoreFailed') };
  }
}
