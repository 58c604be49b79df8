import AsyncStorage from '@react-native-async-storage/async-storage';
import { logError } from './log';

// On iOS, AsyncStorage keeps short values in a manifest and each long one in a file. It changes its memory
// and deletes files before it saves the manifest, so on a full disk a call that fails still has an effect.

const LONGEST_IN_MANIFEST = 1024;
const SCRATCH_KEY = 'flowers/scratch';

async function setItem(key, text) {
  const before = await AsyncStorage.getItem(key);
  try {
    // Spaces after the JSON keep a long value long, so that its file is replaced and never deleted.
    await AsyncStorage.setItem(
      key,
      before?.length > LONGEST_IN_MANIFEST ? text.padEnd(LONGEST_IN_MANIFEST + 1) : text,
    );
  } catch (error) {
    // Even when this fails as well, it takes the refused value out of memory.
    const undoing = before === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, before);
    await undoing.catch((cause) => logError('taking back a refused write', cause));
    throw error;
  }
}

async function multiRemove(keys) {
  // The scratch key fails before anything is deleted if the manifest cannot be saved, and has the manifest
  // saved even when the keys have already left its copy in memory.
  await AsyncStorage.setItem(SCRATCH_KEY, '');
  await AsyncStorage.multiRemove([...keys, SCRATCH_KEY]);
}

export const storage = { ...AsyncStorage, setItem, multiRemove, removeItem: (key) => multiRemove([key]) };
