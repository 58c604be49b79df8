import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a phone's screen reader say `text`, once for each `occasion`. A role or a live region is silent on iOS. */
export function useAnnouncement(text, occasion) {
  const announce = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(text));
  const trigger = occasion ?? text;
  useEffect(() => {
    announce();
  }, [trigger]);
}
