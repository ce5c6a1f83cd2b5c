import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the words as they appear or change. Phones ignore `role="alert"`. */
export const useAnnouncement = (words: string | undefined): void =>
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
