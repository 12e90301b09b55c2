import type { Profile } from '@coached/domain/accounts/profile';
import { clientScope, type Scope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { type ReactNode, useMemo } from 'react';
import { useToday } from '../time/use-clock.ts';
import { createRequiredContext } from '../ui/required-context.ts';

/** The signed-in user. Units follow the viewer. */
export const [ViewerContext, useViewer] = createRequiredContext<Profile>('Viewer');

/** Whoever's data is on screen: the viewer, or one of their clients. Days follow this person. */
export interface Person extends Profile {
  scope: Scope;
  today: Day;
  isViewer: boolean;
  /** What a link to another of this person's screens passes as `clientId`. */
  clientId: string | undefined;
}

const [PersonContext, usePerson] = createRequiredContext<Person>('Person');
export { usePerson };

export function PersonProvider({
  profile,
  children,
}: {
  profile: Profile;
  children: ReactNode;
}): ReactNode {
  const today = useToday(profile.timezone);
  const isViewer = useViewer().id === profile.id;
  const person = useMemo(
    () => ({
      ...profile,
      scope: clientScope(profile.id),
      today,
      isViewer,
      clientId: isViewer ? undefined : profile.id,
    }),
    [profile, today, isViewer],
  );
  return <PersonContext value={person}>{children}</PersonContext>;
}
