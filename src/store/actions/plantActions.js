import { MAX_PLANTS } from '../../config/limits';
import { AppError } from '../../domain/AppError';
import { newCard } from '../../domain/ladder';
import { pictureUri, plantIdOfPicture } from '../format';

/** The refusal to add another plant, or null while there is room. */
export function checkRoom({ deck, unreadableIds }) {
  const isFull = deck.records.length + unreadableIds.length >= MAX_PLANTS;
  return isFull ? new AppError('deckFull', { values: { max: MAX_PLANTS } }) : null;
}

export function createPlantActions({ store, records, pictures, now, newId }) {
  // Storage decides, since a write that reported failure may still have landed.
  async function dropPictureIfUnused(imageUri) {
    try {
      const { record, isUnreadable } = await records.read(plantIdOfPicture(imageUri));
      if (!isUnreadable && record?.plant.imageUri !== imageUri) await pictures.remove(imageUri);
    } catch {
      // The plant itself is settled, and the next start's tidyPictures tries again.
    }
  }

  async function writeWithPicture(record, picture) {
    if (!picture) return records.write(record);
    const imageUri = pictureUri(record.plant.id, newId());
    try {
      await pictures.keep(picture.uri, imageUri);
      await records.write({ ...record, plant: { ...record.plant, imageUri, imageCredit: picture.credit } });
    } catch (error) {
      await dropPictureIfUnused(imageUri);
      throw error;
    }
    if (record.plant.imageUri) await dropPictureIfUnused(record.plant.imageUri);
  }

  return {
    /** The caller picks the id, so that trying again after a failure cannot add the plant twice. */
    async addPlant(id, { fields, picture, sourceId = null }) {
      const earlierTry = await records.readForChange(id, { mayBeMissing: true });
      const refusal = picture ? !earlierTry && checkRoom(store.getState()) : new AppError('pictureRequired');
      if (refusal) throw refusal;
      const time = now().toISOString();
      const plant = { id, ...earlierTry?.plant, ...fields, sourceId, createdAt: time, updatedAt: time };
      await writeWithPicture({ card: newCard(id), history: '', ...earlierTry, plant }, picture);
    },

    async editPlant(id, { fields, picture }) {
      const stored = await records.readForChange(id);
      const plant = { ...stored.plant, ...fields, updatedAt: now().toISOString() };
      await writeWithPicture({ ...stored, plant }, picture);
    },

    async deletePlant(id) {
      const record = await records.readForChange(id, { mayBeMissing: true });
      await records.remove(id);
      if (record) await dropPictureIfUnused(record.plant.imageUri);
    },

    /** Removes pictures that a save or delete left behind when it was cut off. */
    async tidyPictures() {
      const inUse = new Set(store.getState().deck.records.map(({ plant }) => plant.imageUri));
      for (const imageUri of await pictures.list()) {
        if (!inUse.has(imageUri) && plantIdOfPicture(imageUri)) await dropPictureIfUnused(imageUri);
      }
    },
  };
}
