import { useState } from 'react';
import { useStore } from 'zustand';
import { now } from '../services/clock';
import { actions, store } from '../store';
import { createSitting } from '../store/sitting';
import { useLookout } from './useLookout';

const COUNTDOWN_TICK_MS = 1000;

/** A sitting over `queue` and its controls, for as long as the screen is open. */
export function useSitting(queue) {
  const [{ sitting, controls }] = useState(() => createSitting({ store, actions, queue, now }));
  const state = useStore(sitting);
  useLookout(state, controls.refresh, state.left === 0 ? COUNTDOWN_TICK_MS : undefined);
  return [state, controls];
}
