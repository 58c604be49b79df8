import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { nextDueAt } from '../domain/deck';
import { store } from '../store';
import { useForeground } from './useForeground';

const MINUTE_MS = 60_000;

/**
 * The one place that follows the clock. A screen last saw `deck` at `now`; this calls `look` when the deck
 * changes, a card comes due, `periodMs` pass or the app returns. A covered screen looks once it is in front again.
 */
export function useLookout({ deck, now }, look, periodMs = MINUTE_MS) {
  const navigation = useNavigation();
  const wasCovered = useRef(false);

  function lookIfInFront() {
    wasCovered.current = !navigation.isFocused();
    if (!wasCovered.current) look();
  }
  const onOccasion = useEffectEvent(lookIfInFront);

  useForeground(lookIfInFront);

  useEffect(() => {
    const stops = [
      store.subscribe((state, before) => state.deck !== before.deck && onOccasion()),
      navigation.addListener('blur', () => onOccasion()),
      navigation.addListener('focus', () => wasCovered.current && onOccasion()),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  useEffect(() => {
    if (deck !== store.getState().deck) onOccasion();
    // The period also keeps a far due time from overflowing the timer, which would fire at once.
    const timer = setTimeout(
      () => onOccasion(),
      Math.min(periodMs, (nextDueAt(deck, now) ?? Infinity) - now),
    );
    return () => clearTimeout(timer);
  }, [deck, now, periodMs]);
}
