import { MAX_PLANTS } from '../../config/limits';
import { AppError } from '../../domain/AppError';
import { newCard } from '../../domain/ladder';
import { pictureUri, plantIdOfPicture } from '../format';
import { dropPictureIfUnused, writeOrDropPicture } from '../storage/unusedPictures';

/** The refusal to add another plant, or null while there is room. */
export function checkRoom({ deck, unreadableIds }) {
  const isFull = deck.records.length + unreadableIds.length >= MAX_PLANTS;
  return isFull ? new AppError('deckFull', { values: { max: MAX_PLANTS } }) : null;
}

export function createPlantActions(context) {
  const { store, records, pictures, now, newId } = context;

  async function writeWithPicture(record, picture) {
    if (!picture) return records.write(record);
    const imageUri = pictureUri(record.plant.id, newId());
    await writeOrDropPicture(context, imageUri, async () => {
      await pictures.keep(picture.uri, imageUri);
      await records.write({ ...record, plant: { ...record.plant, imageUri, imageCredit: picture.credit } });
    });
    // Not waited for: the old picture has to outlast the old spare.
    if (record.plant.imageUri) dropPictureIfUnused(context, record.plant.imageUri);
  }

  async function picturesOf(id) {
    const { value: record } = await records.read(id);
    if (record) return [record.plant.imageUri];
    return (await pictures.list()).filter((imageUri) => plantIdOfPicture(imageUri) === id);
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

    /** Also deletes a plant whose record cannot be read. */
    async deletePlant(id) {
      const imageUris = await picturesOf(id);
      await records.remove(id);
      for (const imageUri of imageUris) await dropPictureIfUnused(context, imageUri);
    },
  };
}
