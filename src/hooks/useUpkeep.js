import { useEffect } from 'react';
import { actions } from '../store';

const TIDY_DELAY_MS = 5000;

/** What goes on behind every screen once the deck is open. */
export function useUpkeep() {
  useEffect(() => {
    // A failure leaves only an unused file, which the next start tries again.
    const timer = setTimeout(() => Promise.allSettled([actions.tidyPictures()]), TIDY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
