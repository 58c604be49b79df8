import { useState } from 'react';
import { createStore, useStore } from 'zustand';
import { now } from '../services/clock';
import { store } from '../store';
import { useLookout } from './useLookout';

const look = () => ({ deck: store.getState().deck, now: now() });

/** The `deck` and the time `now`, kept current for as long as the screen is in front. */
export function useDeck() {
  // In a store, whose changes React draws at once: a screen that returns never shows its old figures.
  const [lastLook] = useState(() => createStore(look));
  const seen = useStore(lastLook);
  useLookout(seen, () => lastLook.setState(look()));
  return seen;
}
