import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Toaster } from 'sonner-native';
import { useColors, useScheme } from './theme.ts';

export function Root({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().background }}>
      <KeyboardProvider>{children}</KeyboardProvider>
      <Toaster position="top-center" theme={useScheme()} />
    </GestureHandlerRootView>
  );
}
