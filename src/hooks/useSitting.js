import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { elapsed, now } from '../services/clock';
import { actions, store } from '../store';
import { createSitting } from '../store/sitting';
import { timeUntilNextLook } from './useClock';
import { useForeground } from './useForeground';

/** A sitting over `queue` that follows the deck and the clock for as long as its screen is open. */
export function useSitting(queue) {
  const [{ sitting, controls }] = useState(() => createSitting({ store, actions, queue, now, elapsed }));
  const state = useStore(sitting);

  useForeground(controls.refresh);
  useEffect(
    () => store.subscribe((next, before) => next.deck !== before.deck && controls.refresh()),
    [controls],
  );
  useEffect(() => {
    const timer = setTimeout(controls.refresh, timeUntilNextLook(state.deck, state.moment));
    return () => clearTimeout(timer);
  }, [controls, state.deck, state.moment]);

  return [state, controls];
}
