import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks an error as it appears. Browsers do so for `role="alert"`; phones do not. */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
