import { useEffect } from 'react';
import { AppState } from 'react-native';
import { now } from '../services/clock';
import * as reminders from '../services/reminders';
import { actions, store } from '../store';
import { syncReminder } from '../store/reminderSync';

const TIDY_DELAY_MS = 5000;

/** What goes on behind every screen once the deck is open. */
export function useUpkeep() {
  useEffect(() => {
    if (!reminders.isSupported) return undefined;
    const { stop, resync } = syncReminder({ store, reminders, now });
    resync();
    // On leaving as well, in case the pending reminder fired while the app was open.
    const subscription = AppState.addEventListener('change', resync);
    return () => {
      stop();
      subscription.remove();
    };
  }, []);

  useEffect(() => {
    // A failure leaves only an unused file, which the next start tries again.
    const timer = setTimeout(() => Promise.allSettled([actions.tidyPictures()]), TIDY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
