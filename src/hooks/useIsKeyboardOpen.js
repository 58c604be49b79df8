import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS says so beforehand.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useIsKeyboardOpen() {
  const [isOpen, setOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setOpen(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isOpen;
}
