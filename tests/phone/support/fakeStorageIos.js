import { needRoom } from './fakeDisk';
import { phone } from './phone';

// Follows RNCAsyncStorage.mm. A manifest holds the short values and the keys of the long ones, each of which
// has a file. In `phone.rows`, null is a key that the manifest on disk lists but whose file is gone.

const INLINE_LIMIT = 1024;
const IN_FILE = Symbol('in a file');

let manifestInMemory;
let cache;

/** Ends the app's process, and with it what the library keeps in memory. */
export function endProcess() {
  manifestInMemory = null;
  cache = new Map();
}
beforeEach(endProcess);

const isInline = (text) => text !== null && text.length <= INLINE_LIMIT;

function manifest() {
  manifestInMemory ??= new Map([...phone.rows].map(([key, text]) => [key, isInline(text) ? text : IN_FILE]));
  return manifestInMemory;
}

function saveManifest() {
  needRoom();
  phone.rows = new Map(
    [...manifest()].map(([key, text]) => [key, text === IN_FILE ? phone.rows.get(key) : text]),
  );
}

function deleteFile(key) {
  if (manifest().get(key) !== IN_FILE) return;
  phone.rows.set(key, null);
  cache.delete(key);
}

function read(key) {
  if (manifest().get(key) !== IN_FILE) return manifest().get(key) ?? null;
  const text = cache.get(key) ?? phone.rows.get(key);
  if (text === null) manifest().delete(key);
  return text;
}

/** Returns whether the manifest changed. */
function write([key, text]) {
  const hadFile = manifest().get(key) === IN_FILE;
  if (isInline(text)) {
    deleteFile(key);
    manifest().set(key, text);
    return true;
  }
  cache.set(key, text);
  needRoom();
  phone.rows.set(key, text);
  manifest().set(key, IN_FILE);
  return !hadFile;
}

function remove(key) {
  deleteFile(key);
  return manifest().delete(key);
}

const eachThenSave = (change) => (items) => {
  if (items.map(change).includes(true)) saveManifest();
};

export const iosStorage = {
  getAllKeys: () => [...manifest().keys()],
  multiGet: (keys) => keys.map((key) => [key, read(key)]),
  multiSet: eachThenSave(write),
  multiRemove: eachThenSave(remove),
};
