import { clear, createStore, del, get, keys, set } from 'idb-keyval';

const blobs = createStore('flowers', 'pictures');

export async function keep(temporaryUri, imageUri) {
  await set(imageUri, await (await fetch(temporaryUri)).blob(), blobs);
  // Asks the browser not to evict the deck. Not awaited, since it may put a question to the learner.
  navigator.storage.persist();
}

export const writeBase64 = (imageUri, base64) => keep(`data:image/jpeg;base64,${base64}`, imageUri);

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
