import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';

/**
 * Covers its screen for as long as it is rendered. Android's back button closes it, and so does another
 * screen coming to the front, which a Modal would otherwise hide.
 */
export function Overlay({ label, transparent, onClose, children }) {
  const isInFront = useIsFocused();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isInFront) close();
  }, [isInFront]);

  return (
    <Modal
      visible={isInFront}
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
