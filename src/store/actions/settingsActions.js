import { SETTINGS_KEY } from '../format';
import { readEntry } from '../storage/readEverything';

export function createSettingsActions({ store, storage, records }) {
  return {
    async changeSettings(changes) {
      const { value: stored } = await readEntry(storage, SETTINGS_KEY);
      await records.writeSettings({ ...(stored ?? store.getState().settings), ...changes });
    },
  };
}
