import { defineDraft } from '@coached/client/store/drafts';
import { useLayoutEffect } from 'react';
import { useDraft } from '../sync/use-client.ts';
import { type Theme, useTheme } from '../ui/appearance.tsx';

/** It belongs to the device: a phone at night and a desk by day want different ones. */
export const savedTheme = defineDraft<Theme>('theme');

export function useSavedTheme(): void {
  const [, setTheme] = useTheme();
  const theme = useDraft(savedTheme) ?? 'system';
  useLayoutEffect(() => setTheme(theme), [setTheme, theme]);
}
