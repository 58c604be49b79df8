import { plantIdOfPicture } from '../format';
import { recover } from '../storage/recovery';
import { refreshSpares } from '../storage/refreshSpares';
import { dropPictureIfUnused } from '../storage/unusedPictures';

export function createUpkeepActions(context) {
  const { store, pictures, inTurn } = context;
  return {
    recover: () => recover(context),

    refreshSpares: () => refreshSpares(context),

    /** Removes pictures that a save or delete left behind when it was cut off. */
    async tidyPictures() {
      const { deck, unreadableIds } = store.getState();
      const inUse = new Set(deck.records.map(({ plant }) => plant.imageUri));
      // An empty database may have emptied itself, and the pictures would then be all that is left.
      if (inUse.size + unreadableIds.length === 0) return;
      for (const imageUri of await pictures.list()) {
        if (!inUse.has(imageUri) && plantIdOfPicture(imageUri))
          await inTurn(() => dropPictureIfUnused(context, imageUri));
      }
    },
  };
}
