import { Directory, File, Paths } from 'expo-file-system';

// An imageUri is relative to the document directory, whose path changes when iOS updates the app.

const FOLDER = 'pictures';
const folder = () => new Directory(Paths.document, FOLDER);
const fileOf = (imageUri) => new File(Paths.document, imageUri);

export async function keep(temporaryUri, imageUri) {
  folder().create({ idempotent: true });
  await new File(temporaryUri).copy(fileOf(imageUri));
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

export async function list() {
  const pictures = folder();
  return pictures.exists ? pictures.list().map((file) => `${FOLDER}/${file.name}`) : [];
}

export async function remove(imageUri) {
  const file = fileOf(imageUri);
  if (file.exists) file.delete();
}

export async function removeAll() {
  const pictures = folder();
  if (pictures.exists) pictures.delete();
}
