import { create } from 'zustand';
import { asAppError } from '../domain/AppError';
import * as exportFile from '../services/exportFile';
import { logError } from '../services/log';
import { actions } from '../store';

const IDLE = { job: null, isBusy: false, percent: null, outcome: null };

/**
 * The one `job`, 'export' or 'restore', that is running or has just ended. It outlives its screen.
 * `outcome` holds its counts and any `error`.
 */
export const useBackup = create(() => IDLE);
const { getState, setState } = useBackup;

function showProgress(share) {
  const percent = Math.floor(share * 100);
  if (percent > (getState().percent ?? -1)) setState({ percent });
}

function run(job, failureCode, work) {
  if (getState().isBusy) return;
  setState({ ...IDLE, job, isBusy: true });
  const finish = (outcome) => setState({ ...IDLE, job, outcome });
  work().then(finish, (error) => {
    logError(`running the ${job}`, error);
    finish({ error: asAppError(error, failureCode) });
  });
}

export const startExport = () =>
  run('export', 'exportFailed', () => {
    showProgress(0);
    return actions.exportDeck(exportFile.create, showProgress);
  });

export const startRestore = () =>
  run('restore', 'fileUnreadable', async () => {
    const file = await exportFile.pick();
    if (!file) return null;
    showProgress(0);
    return actions.restoreDeck(file, showProgress).finally(file.close);
  });

export const forgetOutcome = () => setState({ outcome: null });
