import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError, asAppError } from '../domain/AppError';
import { logError } from '../services/log';
import { createBackupActions } from './actions/backupActions';
import { createCardActions } from './actions/cardActions';
import { createEraseActions } from './actions/eraseActions';
import { createFormActions } from './actions/formActions';
import { createPlantActions } from './actions/plantActions';
import { createSettingsActions } from './actions/settingsActions';
import { createUpkeepActions } from './actions/upkeepActions';
import { isDeckKey } from './format';
import { emptyData } from './storage/readEverything';
import { createRecords } from './storage/records';
import { recover } from './storage/recovery';
import { createSpares } from './storage/spares';

// A short action is one turn at writing. A long one takes a turn for each small step, so taps come between.
const SHORT_ACTIONS = [
  createCardActions,
  createPlantActions,
  createSettingsActions,
  createFormActions,
  createEraseActions,
];
const LONG_ACTIONS = [createUpkeepActions, createBackupActions];

const FAILURE_CODES = {
  deletePlant: 'deleteFailed',
  eraseAll: 'eraseFailed',
  exportDeck: 'exportFailed',
};

/**
 * The app's state and every action on it. `outside` holds all that they touch:
 * { storage, spareFiles, journal, pictures, temporaryFiles, asOnlyWriter, now, newId }.
 */
export function createAppStore(outside) {
  const { storage, asOnlyWriter } = outside;
  const store = createStore(() => ({ status: 'loading', reminderError: null, ...emptyData() }));
  const spares = createSpares(outside);
  const records = createRecords({ store, storage, spares });
  const oneAtATime = new Mutex();
  const inTurn = (task) => oneAtATime.runExclusive(() => asOnlyWriter(task, spares.settled));
  const context = { ...outside, store, records, spares, inTurn };

  async function load() {
    try {
      const looksWhole = await oneAtATime.runExclusive(records.reload);
      // A deck that looks whole is checked against its spares once it is on screen.
      if (!looksWhole) await recover(context).catch((error) => logError('recovering the deck', error));
      store.setState({ status: 'ready' });
    } catch (error) {
      logError('opening the deck', error);
      store.setState({ status: 'failed' });
    }
  }

  /** Follows writes by another browser tab. A null key means that it cleared the storage. */
  async function followKeys(keys) {
    if (keys.includes(null)) return load();
    const deckKeys = keys.filter(isDeckKey);
    if (deckKeys.length === 0) return;
    await oneAtATime
      .runExclusive(() => records.refresh(deckKeys))
      .catch((error) => logError('following another tab', error));
  }

  const actions = { load, followKeys, dismissRecovered: () => store.setState({ recovered: null }) };

  function addActions(groups, run) {
    for (const [name, action] of groups.flatMap((create) => Object.entries(create(context)))) {
      actions[name] = async (...args) => {
        if (store.getState().status !== 'ready') throw new AppError('notLoaded');
        try {
          return await run(() => action(...args));
        } catch (error) {
          throw asAppError(error, FAILURE_CODES[name] ?? 'writeFailed');
        }
      };
    }
  }

  addActions(SHORT_ACTIONS, inTurn);
  addActions(LONG_ACTIONS, (task) => task());
  return { store, actions };
}
