import { exportDeck } from '../backup/exportDeck';
import { restoreDeck } from '../backup/restoreDeck';

/** `onProgress` is given the share that is done, from 0 to 1. */
export function createBackupActions(context) {
  return {
    exportDeck: (createFile, onProgress) => exportDeck(context, createFile, onProgress),
    restoreDeck: (file, onProgress) => restoreDeck(context, file, onProgress),
  };
}
