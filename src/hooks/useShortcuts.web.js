import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { tapGuard } from './useTapGuard';

// The digit row needs Shift on some layouts, and U is elsewhere on others, so both key and position count.
const KEYS_BY_POSITION = { Digit1: '1', Digit2: '2' };

// Otherwise Space, meant to reveal, would press the button that was last clicked.
const keepFocusOffButtons = (event) => event.target.closest('button') && event.preventDefault();

/** Runs `handlers[key]` for a key press, except while typing, in a dialog, or for Space on a focused button. */
export function useShortcuts(handlers) {
  const isFocused = useIsFocused();

  const onKeyDown = useEffectEvent((event) => {
    const { target } = event;
    if (event.ctrlKey || event.metaKey || event.altKey) return;
    if (target.closest('input, textarea') || document.querySelector('[aria-modal]')) return;
    // A held Enter would go on clicking the focused button.
    if (event.repeat && event.key === 'Enter') event.preventDefault();
    const handler = handlers[KEYS_BY_POSITION[event.code] ?? event.key.toLowerCase()];
    if (!handler || (event.key === ' ' && target.closest('button'))) return;
    event.preventDefault();
    if (!event.repeat && tapGuard.accept({ time: event.timeStamp, key: event.code })) handler();
  });

  useEffect(() => {
    if (!isFocused) return undefined;
    const listener = (event) => onKeyDown(event);
    window.addEventListener('keydown', listener, true);
    window.addEventListener('mousedown', keepFocusOffButtons);
    return () => {
      window.removeEventListener('keydown', listener, true);
      window.removeEventListener('mousedown', keepFocusOffButtons);
    };
  }, [isFocused]);
}
