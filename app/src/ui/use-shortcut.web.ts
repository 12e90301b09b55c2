import { useIsFocused } from '@react-navigation/native';
import { useHotkeys } from 'react-hotkeys-hook';

/** A shortcut of the screen on top. It does nothing while a field has the focus. */
export function useShortcut(keys: string, run: () => void): void {
  useHotkeys(keys, run, { enabled: useIsFocused(), preventDefault: true }, [run]);
}
