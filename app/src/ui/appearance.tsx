import { type ReactNode, useMemo, useState, useSyncExternalStore } from 'react';
import { Appearance as System, useWindowDimensions } from 'react-native';
import { createRequiredContext } from './required-context.ts';
import { SchemeContext, WideContext } from './theme.ts';

const WIDE_FROM = 900;

export const THEMES = ['system', 'light', 'dark'] as const;
export type Theme = (typeof THEMES)[number];

type Choice = [Theme, (theme: Theme) => void];

const [ThemeContext, useTheme] = createRequiredContext<Choice>('Appearance');
export { useTheme };

/** On the web, `useColorScheme` misses a change if it renders between the change and its event. */
function onSchemeChange(listener: () => void): () => void {
  const subscription = System.addChangeListener(listener);
  return () => subscription.remove();
}

export function Appearance({ children }: { children: ReactNode }): ReactNode {
  const [theme, setTheme] = useState<Theme>('system');
  const choice = useMemo((): Choice => [theme, setTheme], [theme]);
  const system = useSyncExternalStore(onSchemeChange, () =>
    System.getColorScheme() === 'dark' ? 'dark' : 'light',
  );
  return (
    <ThemeContext value={choice}>
      <SchemeContext value={theme === 'system' ? system : theme}>
        <WideContext value={useWindowDimensions().width >= WIDE_FROM}>{children}</WideContext>
      </SchemeContext>
    </ThemeContext>
  );
}
