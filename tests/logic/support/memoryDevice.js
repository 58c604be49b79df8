import { createAppStore } from '../../../src/store/createAppStore';
import { encode, plantKey } from '../../../src/store/format';
import { minutesAfter, START } from '../../support/records';

/** Storage, picture files and clocks in memory, behind the interfaces that the store uses. */
export function createDevice({ rows = new Map(), files = new Map(), time = START, ids = 0 } = {}) {
  const device = {
    rows,
    files,
    time,
    ids,
    ticks: 0,
    wait: (minutes) => (device.time = minutesAfter(minutes, device.time)),
    clone: () => createDevice({ ...device, rows: new Map(rows), files: new Map(files) }),

    now: () => device.time,
    elapsed: () => device.ticks,
    newId: () => `00000000-0000-4000-8000-${String((device.ids += 1)).padStart(12, '0')}`,
    asOnlyWriter: (task) => task(),
    storage: {
      getItem: async (key) => rows.get(key) ?? null,
      setItem: async (key, text) => void rows.set(key, text),
      removeItem: async (key) => void rows.delete(key),
      getAllKeys: async () => [...rows.keys()],
      multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
      multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    },
    pictures: {
      keep: async (temporaryUri, imageUri) => void files.set(imageUri, temporaryUri),
      readBase64: async (imageUri) => (files.has(imageUri) ? btoa(files.get(imageUri)) : null),
      list: async () => [...files.keys()],
      remove: async (imageUri) => void files.delete(imageUri),
      removeAll: async () => files.clear(),
    },
    temporaryFiles: { removeAll: async () => {} },
  };
  return device;
}

export function deviceHolding(records) {
  return createDevice({
    rows: new Map(records.map((record) => [plantKey(record.plant.id), encode(record)])),
    files: new Map(records.map(({ plant }) => [plant.imageUri, `picture of ${plant.id}`])),
  });
}

/** Starts the app on a device, as a launch does. */
export async function startApp(device) {
  const app = createAppStore(device);
  await app.actions.load();
  return { ...app, device, deck: () => app.store.getState().deck };
}

export const startWith = (records) => startApp(deviceHolding(records));

export const formFor = (displayName, pictureUri = `photo of ${displayName}`) => ({
  fields: { displayName, altNames: [], scientificName: null, note: null },
  picture: pictureUri && { uri: pictureUri, credit: null },
});

/** A promise that the test settles when it chooses. */
export function deferred() {
  const handle = {};
  handle.promise = new Promise((resolve, reject) => Object.assign(handle, { resolve, reject }));
  return handle;
}

export const settle = () => new Promise(setImmediate);
