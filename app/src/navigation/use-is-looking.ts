import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether this screen is the one on top, in an app that is in sight. */
export function useIsLooking(): boolean {
  const isInFront = useSyncExternalStore(subscribe, () => AppState.currentState === 'active');
  return useIsFocused() && isInFront;
}
