import { useEffect } from 'react';
import { create } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { now } from '../services/clock';
import * as exportFile from '../services/exportFile';
import * as pictures from '../services/pictureFiles';
import { store } from '../store';
import { exportDeck } from '../store/backup/exportDeck';

const IDLE = { isBusy: false, percent: 0, outcome: null, error: null };

// An export outlives its screen, and a second one would write into the same file.
const useExportState = create(() => IDLE);
const { getState, setState } = useExportState;

function start() {
  if (getState().isBusy) return;
  setState({ ...IDLE, isBusy: true });
  const onProgress = (share) => setState({ percent: Math.floor(share * 100) });
  exportDeck(store.getState(), { pictures, exportFile, now, onProgress }).then(
    (outcome) => setState({ ...IDLE, outcome }),
    (error) => setState({ ...IDLE, error }),
  );
}

function forgetResult() {
  if (!getState().isBusy) setState(IDLE);
}

export function useExport() {
  useEffect(() => forgetResult, []);
  return { ...useExportState(useShallow((state) => state)), start };
}
