import { noAccess } from '@coached/domain/contract/problem';
import { useIsFocused } from '@react-navigation/native';
import { createElement, type ReactNode, useMemo } from 'react';
import { Platform, View } from 'react-native';
import { useViewer } from '../accounts/person.tsx';
import { CrashGuard } from '../monitoring/crash-guard.tsx';
import { useOpeningTrace } from '../monitoring/use-monitor.ts';
import { useHasPainted } from '../ui/use-first-screen.ts';
import { DeadEnd } from './dead-end.tsx';
import type { ScreenDefinition } from './define.ts';
import { useGo } from './use-go.ts';
import { HOME_TABS, useActingAs, useRole } from './use-role.ts';

interface Props {
  screen: ScreenDefinition;
  params: object | undefined;
}

/** Shows a screen to those with its role, and notes that they are now acting in that role. */
export function Guarded({ screen: { getComponent, role, path }, params }: Props): ReactNode {
  const { roles } = useViewer();
  const isAllowed = !role || roles.includes(role);
  const isFocused = useIsFocused();
  useActingAs(isAllowed ? role : undefined);
  const go = useGo();
  const home = HOME_TABS[useRole()];
  useOpeningTrace(`/${path}`);
  const content = useMemo(() => createElement(getComponent(), params), [getComponent, params]);

  // A link opens its screen over the home tab, which can wait.
  const isWanted = useHasPainted() || isFocused;

  // In a browser a covered tab would otherwise still take the keyboard's focus.
  const display = Platform.OS === 'web' && !isFocused ? 'none' : 'flex';
  return (
    <View style={{ flex: 1, display }}>
      <CrashGuard onLeave={() => go.toTab(home)}>
        {isAllowed ? isWanted && content : <DeadEnd problem={noAccess} />}
      </CrashGuard>
    </View>
  );
}
