import { documentFolder, removeIfThere } from './documentFolder';

// A file is not written in one step, so a spare is written as a draft and then moved into place. The move
// deletes the old spare first; if the app is killed just then, the draft stands in for it.

const folder = documentFolder('spares');
const fileOf = (key, ending) => folder.file(`${key.replaceAll('/', '.')}.${ending}`);
const keyOf = (fileName) => fileName.split('.').slice(0, -1).join('/');
const spareOf = (key) => fileOf(key, 'json');
const draftOf = (key) => fileOf(key, 'draft');

export async function write(key, text) {
  folder.create();
  if (!spareOf(key).exists && draftOf(key).exists) await draftOf(key).move(spareOf(key));
  await draftOf(key).write(text);
  await draftOf(key).move(spareOf(key), { overwrite: true });
}

export async function read(key) {
  return [spareOf(key), draftOf(key)].find((file) => file.exists)?.text() ?? null;
}

export const list = async () => [...new Set(folder.fileNames().map(keyOf))];

export const remove = async (key) => [draftOf(key), spareOf(key)].forEach(removeIfThere);

export const removeAll = async () => folder.remove();
