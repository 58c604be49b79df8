import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { documentFolder, removeIfThere } from './documentFolder';

// An imageUri is relative to the document directory.

const FOLDER = 'pictures';
const folder = documentFolder(FOLDER);
const fileOf = (imageUri) => new File(Paths.document, imageUri);

export async function keep(temporaryUri, imageUri) {
  folder.create();
  await new File(temporaryUri).copy(fileOf(imageUri));
}

export async function writeBase64(imageUri, base64) {
  folder.create();
  // Half a picture must never bear the real name. A draft left by a kill is tidied like any unused picture.
  const draft = folder.file(`${randomUUID()}.draft.jpg`);
  try {
    await draft.write(base64, { encoding: 'base64' });
    await draft.move(fileOf(imageUri), { overwrite: true });
  } catch (error) {
    removeIfThere(draft);
    throw error;
  }
}

/** A `uri` that an Image can show until `close` is called, or null when the picture is missing. */
export async function open(imageUri) {
  const file = fileOf(imageUri);
  return file.exists ? { uri: file.uri, close() {} } : null;
}

export async function readBase64(imageUri) {
  const file = fileOf(imageUri);
  return file.exists ? file.base64() : null;
}

export const list = async () => folder.fileNames().map((name) => `${FOLDER}/${name}`);

export const remove = async (imageUri) => removeIfThere(fileOf(imageUri));

export const removeAll = async () => folder.remove();
