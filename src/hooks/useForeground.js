import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls a stable `listener` each time the app comes back to the foreground. */
export function useForeground(listener) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener());
    return () => subscription.remove();
  }, [listener]);
}
