import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError, asAppError } from '../domain/AppError';
import { createCardActions } from './actions/cardActions';
import { decodeSettings, plantIdOfKey, SETTINGS_KEY } from './format';
import { createFormActions } from './actions/formActions';
import { createPlantActions } from './actions/plantActions';
import { readEverything } from './storage/readEverything';
import { createRecords } from './storage/records';
import { createSettingsActions, emptyData } from './actions/settingsActions';

const ACTION_GROUPS = [createCardActions, createPlantActions, createSettingsActions, createFormActions];

/**
 * The app's state and every action on it. `outside` holds all that they touch:
 * { storage, pictures, temporaryFiles, asOnlyWriter, now, newId }.
 */
export function createAppStore(outside) {
  const { storage, asOnlyWriter } = outside;
  const store = createStore(() => ({ status: 'loading', reminderError: null, ...emptyData() }));
  const records = createRecords(store, storage);
  const oneAtATime = new Mutex();
  const isReady = () => store.getState().status === 'ready';

  async function load() {
    try {
      const data = await oneAtATime.runExclusive(() => readEverything(storage));
      store.setState({ ...data, status: 'ready' });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  /** Follows a write by another browser tab. A null key means that it cleared the storage. */
  async function followKey(key) {
    if (key === null) return load();
    await oneAtATime.runExclusive(async () => {
      const plantId = plantIdOfKey(key);
      if (plantId) await records.refresh(plantId);
      if (key === SETTINGS_KEY) store.setState({ settings: decodeSettings(await storage.getItem(key)) });
    });
  }

  const asWrite =
    (action) =>
    async (...args) => {
      if (!isReady()) throw new AppError('notLoaded');
      try {
        return await oneAtATime.runExclusive(() => asOnlyWriter(() => action(...args)));
      } catch (error) {
        throw asAppError(error, 'writeFailed');
      }
    };

  const writes = ACTION_GROUPS.flatMap((create) => Object.entries(create({ ...outside, store, records })));
  const actions = Object.fromEntries(writes.map(([name, action]) => [name, asWrite(action)]));
  return { store, actions: { load, followKey, ...actions } };
}
