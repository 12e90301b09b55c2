import { type ReactNode, useState } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { createRequiredContext } from './required-context.ts';
import { SchemeContext, WideContext } from './theme.ts';

const WIDE_FROM = 900;

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

const [ThemeContext, useTheme] =
  createRequiredContext<[Theme, (theme: Theme) => void]>('Appearance');
export { useTheme };

export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const choice = useState<Theme>('system');
  const [theme] = choice;
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ThemeContext value={choice}>
      <SchemeContext value={theme === 'system' ? system : theme}>
        <WideContext value={useWindowDimensions().width >= WIDE_FROM}>{children}</WideContext>
      </SchemeContext>
    </ThemeContext>
  );
}
