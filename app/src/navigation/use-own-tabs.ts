import { keysOf } from '@coached/domain/contract/keys';
import { pick } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Glyph } from '../ui/icon.tsx';
import { type TabName, tabs } from './screens.ts';
import { useRole } from './use-role.ts';

export interface OwnTab {
  name: TabName;
  label: string;
  icon: Glyph;
  badge?: () => ReactNode;
}

export function useOwnTabs(): OwnTab[] {
  const { t } = useTranslation();
  const role = useRole();
  return keysOf(tabs)
    .filter((name) => tabs[name].role === role)
    .map((name) => ({ name, label: t(tabs[name].title), ...pick(tabs[name], ['icon', 'badge']) }));
}
