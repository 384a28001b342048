import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has a screen reader speak message whenever it changes; null stays silent.
 * It replaces aria-live, which iOS and Text do not support.
 */
export function useAnnouncement(message: string | null): void {
  const previousMessageRef = useRef(message);
  useEffect(() => {
    if (message !== null && message !== previousMessageRef.current) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    previousMessageRef.current = message;
  }, [message]);
}
