import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` to a screen reader whenever it changes. Phones ignore `role="alert"`. */
export const useAnnouncement = (message: string | undefined): void =>
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
