import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { USER_AGENT } from '../config/species';

// The first two are where expo-image-picker and expo-image-manipulator leave their files.
const FOLDERS = ['ImagePicker', 'ImageManipulator', 'downloads', 'exports'];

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

/** Deletes a file in the app's cache. Any other, such as one in the learner's gallery, is left alone. */
export function discard(uri) {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // Already gone, or left for the system, which clears the cache.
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
