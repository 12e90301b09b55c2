import type { ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { SchemeContext, WideContext } from './theme.ts';

const WIDE_FROM = 900;

export function Appearance({ children }: { children: ReactNode }): ReactNode {
  return (
    <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <WideContext value={useWindowDimensions().width >= WIDE_FROM}>{children}</WideContext>
    </SchemeContext>
  );
}
