import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useReducer, useState } from 'react';
import { nextDueAt } from '../domain/deck';
import { now } from '../services/clock';
import { useForeground } from './useForeground';

const MINUTE_MS = 60_000;

/** Milliseconds until the clock needs another look: when a card comes due, or after `periodMs` at the latest. */
export function timeUntilNextLook(deck, moment, periodMs = MINUTE_MS) {
  // The cap also keeps a far due time from overflowing the timer, which would fire at once.
  return Math.min(periodMs, (nextDueAt(deck, moment) ?? Infinity) - moment);
}

/** The time, read anew on focus, on foreground, when the deck changes, when a card comes due and every `periodMs`. */
export function useClock(deck, periodMs) {
  const isFocused = useIsFocused();
  const [ticks, tick] = useReducer((count) => count + 1, 0);
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    // Not on leaving: that would redraw a list or a chart while the next screen opens.
    if (isFocused) tick();
  }
  // eslint-disable-next-line react-hooks/exhaustive-deps -- these are the occasions to read the clock
  const moment = useMemo(() => now(), [ticks, deck]);

  useForeground(tick);
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setTimeout(tick, timeUntilNextLook(deck, moment, periodMs));
    return () => clearTimeout(timer);
  }, [deck, moment, periodMs, isFocused]);

  return moment;
}
