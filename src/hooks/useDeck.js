import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { store } from '../store';

const neverChanges = () => () => {};
const readDeck = () => store.getState().deck;

/** The deck. A screen hidden in the stack does not follow it, so an answer renders only the screen in front. */
export function useDeck() {
  return useSyncExternalStore(useIsFocused() ? store.subscribe : neverChanges, readDeck);
}
