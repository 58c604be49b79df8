// Bundled and run in a page of the app's origin, to reach stored data through the app's own storage code.
import storage from '@react-native-async-storage/async-storage';
import * as pictures from '../../src/services/pictureFiles';
import * as spares from '../../src/services/spareFiles';
import { encode, plantKey } from '../../src/store/format';
import { readEverything } from '../../src/store/storage/readEverything';

window.appStorage = {
  pictures,
  spares,
  read: () => readEverything(storage),

  /** `jpegs` are base64, and are dealt out to the records in turn. */
  async write(records, jpegs) {
    const uris = [];
    for (const jpeg of jpegs)
      uris.push(URL.createObjectURL(await (await fetch(`data:image/jpeg;base64,${jpeg}`)).blob()));
    for (const [index, record] of records.entries()) {
      await pictures.keep(uris[index % uris.length], record.plant.imageUri);
      await storage.setItem(plantKey(record.plant.id), encode(record));
      await spares.write(plantKey(record.plant.id), encode(record));
    }
  },
};
