import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something, once it has finished what it is saying. */
export function announce(words: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
}

/** For text in an alert or a live region, of which only a browser's screen reader takes notice. */
export function useAnnounced(words: string | false | undefined): void {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
