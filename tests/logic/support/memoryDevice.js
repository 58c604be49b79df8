import { createAppStore } from '../../../src/store/createAppStore';
import { encode, plantKey } from '../../../src/store/format';
import { minutesAfter, START } from '../../support/records';

/** Storage, spare copies, picture files and clocks in memory, behind the interfaces that the store uses. */
export function createDevice({
  rows = new Map(),
  files = new Map(),
  spares = new Map(),
  changes = [],
  mark = 0,
  time = START,
  ids = 0,
} = {}) {
  const device = {
    rows,
    files,
    spares,
    mark,
    time,
    ids,
    ticks: 0,
    wait: (minutes) => (device.time = minutesAfter(minutes, device.time)),
    clone: () =>
      createDevice({
        ...device,
        rows: new Map(rows),
        files: new Map(files),
        spares: new Map(spares),
        changes: [...changes],
      }),

    /** Returns a function that loses every later write to storage, as a browser's crash can. */
    checkpoint() {
      const saved = device.clone();
      return () => {
        rows.clear();
        saved.rows.forEach((text, key) => rows.set(key, text));
        device.mark = saved.mark;
      };
    },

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
      multiSet: async (pairs) => pairs.forEach(([key, text]) => rows.set(key, text)),
      multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    },
    spareFiles: {
      write: async (key, text) => void spares.set(key, text),
      read: async (key) => spares.get(key) ?? null,
      list: async () => [...spares.keys()],
      remove: async (key) => void spares.delete(key),
      removeAll: async () => spares.clear(),
    },
    journal: {
      note: async (change) => void (device.mark = changes.push(change)),
      markCaughtUp: async () => void (device.mark = changes.length),
      lostChanges: async () =>
        changes.slice(device.mark).flatMap((change) => change.keys.map((key) => [key, change])),
    },
    pictures: {
      writeBase64: async (imageUri, base64) => void files.set(imageUri, atob(base64)),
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

/** Makes every read of a key throw, until its row is written again or removed. */
export function breakRow({ rows, storage }, brokenKey) {
  const BROKEN = 'a row that cannot be read';
  rows.set(brokenKey, BROKEN);
  for (const name of ['getItem', 'multiGet']) {
    const read = storage[name];
    storage[name] = async (keys) => {
      if ([keys].flat().some((key) => rows.get(key) === BROKEN)) throw new Error('Row too big');
      return read(keys);
    };
  }
}

/** Starts the app on a device, as a launch does. */
export async function startApp(device) {
  const app = createAppStore(device);
  await app.actions.load();
  return { ...app, device, deck: () => app.store.getState().deck };
}

/** Starts the app and lets it do what it does behind the screen after a start. */
export async function startAndTidy(device) {
  const app = await startApp(device);
  for (const step of ['recover', 'refreshSpares', 'tidyPictures']) await app.actions[step]();
  return app;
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
