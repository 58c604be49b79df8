import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Modal } from 'react-native';

/**
 * Covers its screen for as long as it is rendered. Android's back button closes it, and so does another
 * screen coming to the front, which a Modal would otherwise hide.
 */
export function Overlay({ label, isDialog = false, onClose, children }) {
  const isInFront = useIsFocused();
  const close = useEffectEvent(onClose);
  useEffect(() => {
    if (!isInFront) close();
  }, [isInFront]);
  // A full-screen view looks like a page, so the browser's Back closes it. A dialog's own button may be what leaves.
  usePreventRemove(!isDialog, onClose);

  return (
    <Modal
      visible={isInFront}
      transparent={isDialog}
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
