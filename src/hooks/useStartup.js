import { loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { hideSplash } from '../services/splash';
import { onOtherTabWrite } from '../services/tabs';
import { actions, store } from '../store';
import { FONT_FILES } from '../styles/fonts';

/** Loads the fonts and the deck side by side: 'loading', then 'ready' or 'failed'. */
export function useStartup() {
  const [areFontsSettled, setFontsSettled] = useState(false);
  const storeStatus = useStore(store, (state) => state.status);
  const status = areFontsSettled ? storeStatus : 'loading';

  useEffect(() => {
    // A font that fails to load is no reason to keep the learner from their deck.
    Promise.allSettled([loadAsync(FONT_FILES)]).then(() => setFontsSettled(true));
    actions.load();
    return onOtherTabWrite(actions.followKey);
  }, []);

  useEffect(() => {
    if (status !== 'loading') hideSplash();
  }, [status]);

  return status;
}
