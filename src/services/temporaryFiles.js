import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { USER_AGENT } from '../config/species';
import { logError } from './log';

const PICKER_FOLDER = 'ImagePicker';
// The first three are where Expo's modules leave their files.
const FOLDERS = [PICKER_FOLDER, 'ImageManipulator', 'DocumentPicker', 'downloads', 'exports'];

function removeFolder(name) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
}

export function newFile(folderName, fileName, { replacingOthers = false } = {}) {
  if (replacingOthers) removeFolder(folderName);
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return new File(folder, fileName);
}

export const readBytes = (uri) => new File(uri).bytes();

/** What the camera and the gallery have left in the cache, newest first. */
export function pickerFiles() {
  const folder = new Directory(Paths.cache, PICKER_FOLDER);
  return folder.exists ? folder.list().sort((a, b) => b.lastModified - a.lastModified) : [];
}

/** Deletes a file in the app's cache. Any other, such as one in the learner's gallery, is left alone. */
export function discard(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    const file = new File(uri);
    if (file.exists) file.delete();
  } catch (error) {
    // Left for the system, which clears the cache.
    logError('deleting a temporary file', error);
  }
}

export async function download(url, signal) {
  const file = newFile('downloads', randomUUID());
  try {
    await File.downloadFileAsync(url, file, { signal, headers: { 'User-Agent': USER_AGENT } });
    return file.uri;
  } catch (error) {
    // Android can leave a partial file.
    discard(file.uri);
    throw error;
  }
}

export async function removeAll() {
  FOLDERS.forEach(removeFolder);
}
