import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const blobs = createStore('flowers', 'pictures');
let persisting;

async function write(imageUri, blob) {
  await set(imageUri, blob, blobs);
  // Asks the browser not to evict the deck. Not awaited, since it may put a question to the learner.
  persisting ??= navigator.storage.persist();
}

export const keep = async (temporaryUri, imageUri) =>
  write(imageUri, await (await fetch(temporaryUri)).blob());

export const writeBase64 = async (imageUri, base64) =>
  write(imageUri, new Blob([Uint8Array.fromBase64(base64)], { type: 'image/jpeg' }));

export async function open(imageUri) {
  const blob = await get(imageUri, blobs);
  if (!blob) return null;
  const uri = URL.createObjectURL(blob);
  return { uri, close: () => URL.revokeObjectURL(uri) };
}

export async function readBase64(imageUri) {
  const blob = await get(imageUri, blobs);
  if (!blob) return null;
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.slice(reader.result.indexOf(',') + 1));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const list = async () => keys(blobs);
export const remove = (imageUri) => del(imageUri, blobs);
export const removeAll = () => clear(blobs);
