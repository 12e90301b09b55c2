import { followDeviceZone } from '@coached/client/accounts/profile';
import { clientScope } from '@coached/domain/sync/scope';
import { MINUTE_MS } from '@coached/domain/time/instant';
import { type ReactNode, useEffect } from 'react';
import { Navigator } from '../navigation/navigator.tsx';
import { deviceTimezone } from '../platform/locale.ts';
import { useSavedTheme } from '../settings/saved-theme.ts';
import { Awaited } from '../sync/awaited.tsx';
import { useClient } from '../sync/use-client.ts';
import { useRow } from '../sync/use-rows.ts';
import { useClock } from '../time/use-clock.ts';
import { useAttempt } from '../ui/use-attempt.ts';
import { Doorway } from './doorway.tsx';
import { LapsedNotice } from './lapsed-notice.tsx';
import { OnboardingScreen } from './onboarding-screen.tsx';
import { PersonProvider, ViewerContext } from './person.tsx';

/** What a signed-in user sees: a wait for their profile, then onboarding, then the app. */
export function Home({ followsLink }: { followsLink: boolean }): ReactNode {
  const client = useClient();
  const attempt = useAttempt();
  const profile = useRow(clientScope(client.userId), 'profiles', client.userId);
  const timezone = useClock(MINUTE_MS, deviceTimezone);
  useEffect(() => attempt(followDeviceZone(client, timezone)), [attempt, client, timezone]);
  useSavedTheme();

  if (!profile) {
    return (
      <Doorway>
        <LapsedNotice />
        <Awaited />
      </Doorway>
    );
  }
  return (
    <ViewerContext value={profile}>
      <PersonProvider profile={profile}>
        {profile.onboarded ? <Navigator followsLink={followsLink} /> : <OnboardingScreen />}
      </PersonProvider>
    </ViewerContext>
  );
}
