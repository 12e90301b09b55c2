import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Answers Android's back button outside the navigator. Given nothing, it lets the app close. */
export function useBackButton(onBack: (() => void) | undefined): void {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return onBack !== undefined;
    });
    return () => subscription.remove();
  }, [onBack]);
}
