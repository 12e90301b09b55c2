import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** A phone's screen reader takes no notice of the alert role, so it is told. A browser needs nothing. */
export function useAnnounced(words: string | false | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
