import { threadScope } from '@coached/domain/sync/scope';
import { getFocusedRouteNameFromRoute, type NavigationState } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useViewer } from '../accounts/person.tsx';
import { MessageAnnouncer } from '../chat/announcer.tsx';
import { Wearables } from '../devices/wearables.tsx';
import { KeepVideos } from '../programs/plan/keep-videos.tsx';
import { LocalReminders } from '../reminders/local-reminders.tsx';
import { useVisit } from '../sync/use-visit.ts';
import { Box } from '../ui/elements';
import { useIsWide } from '../ui/theme.ts';
import { useHasPainted } from '../ui/use-first-screen.ts';
import { Alarm } from '../workouts/alarm/alarm.tsx';
import { RunningNotice } from '../workouts/running-notice.tsx';
import { Notices } from './notices.tsx';
import { screens } from './screens.ts';
import { Sidebar } from './sidebar.tsx';
import { HOME_TABS, useRole } from './use-role.ts';

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});

/** Work that draws nothing, and goes on whichever screen is open. */
const Backstage = memo(function Backstage(): ReactNode {
  return (
    useHasPainted() && (
      <>
        <LocalReminders />
        <Wearables />
        <KeepVideos />
        <Alarm />
        <MessageAnnouncer />
      </>
    )
  );
});

/** What stays around every screen at a desk. On a phone, the tab bar does this job. */
export function Shell({
  state,
  children,
}: {
  state: NavigationState;
  children: ReactNode;
}): ReactNode {
  const [base] = state.routes;
  const [, top] =
    Object.entries(screens).find(([name]) => name === state.routes[state.index]?.name) ?? [];
  const home = HOME_TABS[useRole()];
  const tab = (base && getFocusedRouteNameFromRoute(base)) ?? home;
  const isFramed = useIsWide() && !top?.immersive;
  // A client's messages are there to read offline, whether or not Chat has been opened.
  const { threadId } = useViewer();
  useVisit(threadId ? threadScope(threadId) : null);
  return (
    <Box style={styles.shell}>
      {isFramed && <Sidebar current={top?.under ?? [tab]} />}
      <Box role="main" style={styles.main}>
        {children}
        {isFramed ? <Notices /> : top && !top.immersive && <RunningNotice atEdge />}
      </Box>
      <Backstage />
    </Box>
  );
}
