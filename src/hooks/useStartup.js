import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import { create, useStore } from 'zustand';
import { logError } from '../services/log';
import { hideSplash } from '../services/splash';
import { onOtherTabWrite } from '../services/tabs';
import { actions, store } from '../store';
import { FONT_FILES } from '../styles/fonts';

const useFontsSettled = create(() => false);

/** Asks for the fonts and the deck. Called before the first render, so that they arrive while it runs. */
export function beginStartup() {
  // A font that fails to load is no reason to keep the learner from their deck.
  loadAsync(FONT_FILES)
    .catch((error) => logError('loading the fonts', error))
    .then(() => useFontsSettled.setState(true));
  onOtherTabWrite(actions.followKeys);
  actions.load();
}

/** 'loading' until the fonts and the deck are there, then 'ready' or 'failed'. */
export function useStartup() {
  const storeStatus = useStore(store, (state) => state.status);
  const status = useFontsSettled() ? storeStatus : 'loading';

  useEffect(() => {
    if (status !== 'loading') hideSplash();
  }, [status]);

  return status;
}
