import { noAccess } from '@coached/domain/contract/problem';
import { useIsFocused } from '@react-navigation/native';
import { Activity, createElement, memo, type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useViewer } from '../accounts/person.tsx';
import { CrashGuard } from '../monitoring/crash-guard.tsx';
import { OpeningTrace } from '../monitoring/use-monitor.ts';
import { Box } from '../ui/elements';
import { DeadEnd } from './dead-end.tsx';
import type { ScreenDefinition } from './define.ts';
import { QuietWhileCovered } from './quiet-while-covered.tsx';
import { useGo } from './use-go.ts';
import { HOME_TABS, useActingAs, useRole } from './use-role.ts';

const Content = memo(function Content({
  getComponent,
  ...params
}: Pick<ScreenDefinition, 'getComponent'>): ReactNode {
  return createElement(getComponent(), params);
});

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
  const [wasOpened, setOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setOpened(true);

  // In a browser a covered tab would otherwise still take the keyboard's focus.
  const display = Platform.OS === 'web' && !isFocused ? 'none' : 'flex';
  return (
    <Box style={{ flex: 1, display }}>
      {wasOpened && <OpeningTrace name={`/${path}`} />}
      {/* Until it is opened, React builds it only when there is nothing else to do, and runs no effect. */}
      <Activity mode={wasOpened ? 'visible' : 'hidden'}>
        <QuietWhileCovered>
          <CrashGuard onLeave={() => go.toTab(home)}>
            {isAllowed ? (
              <Content {...params} getComponent={getComponent} />
            ) : (
              <DeadEnd problem={noAccess} />
            )}
          </CrashGuard>
        </QuietWhileCovered>
      </Activity>
    </Box>
  );
}
