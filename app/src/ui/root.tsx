import { type ReactNode, useEffect } from 'react';
import { Appearance } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';
import { useTheme } from './appearance.tsx';
import { TOAST_MARGIN, useColors, useScheme } from './theme.ts';

export function Root({ children }: { children: ReactNode }): ReactNode {
  const [theme] = useTheme();
  // The status bar, the keyboard and the pickers follow this.
  useEffect(() => Appearance.setColorScheme(theme === 'system' ? 'auto' : theme), [theme]);
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <KeyboardProvider>{children}</KeyboardProvider>
      <Toaster
        position="top-center"
        toastOptions={{ style: { marginHorizontal: TOAST_MARGIN } }}
        theme={useScheme()}
      />
    </GestureHandlerRootView>
  );
}
