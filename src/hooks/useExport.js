import { useState } from 'react';
import { now } from '../services/clock';
import * as exportFile from '../services/exportFile';
import * as pictures from '../services/pictureFiles';
import { store } from '../store';
import { exportDeck } from '../store/exportDeck';
import { useTask } from './useTask';

export function useExport() {
  const { run, isBusy, error } = useTask();
  const [percent, setPercent] = useState(0);
  const [outcome, setOutcome] = useState(null);

  const start = () =>
    run(async () => {
      setOutcome(null);
      setPercent(0);
      const onProgress = (share) => setPercent(Math.floor(share * 100));
      setOutcome(await exportDeck(store.getState(), { pictures, exportFile, now, onProgress }));
    });

  return { start, isBusy, error, percent, outcome };
}
