import { useRef, useState } from 'react';
import { asAppError } from '../domain/AppError';
import { logError } from '../services/log';

/** Runs one async task at a time, ignoring a second tap, and keeps its failure for the screen to show. */
export function useTask(failureCode = 'writeFailed') {
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: null });

  async function run(task) {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    let error = null;
    try {
      await task();
    } catch (failure) {
      error = asAppError(failure, failureCode);
      logError(`running a task (${error.code})`, error);
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  }

  return { ...state, run };
}
