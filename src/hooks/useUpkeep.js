import { useEffect } from 'react';
import { logError } from '../services/log';
import { actions } from '../store';

const TIDY_DELAY_MS = 5000;

/** What goes on behind every screen once the deck is open. Each step counts on the one before it. */
export function useUpkeep() {
  useEffect(() => {
    let timer;
    const delay = new Promise((resolve) => {
      timer = setTimeout(resolve, TIDY_DELAY_MS);
    });
    Promise.all([actions.recover(), delay])
      .then(() => actions.refreshSpares())
      .then(() => actions.tidyPictures())
      .catch((error) => logError('looking after stored data', error));
    return () => clearTimeout(timer);
  }, []);
}
