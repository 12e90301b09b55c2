import { defineDraft } from '@coached/client/store/drafts';
import type { Role } from '@coached/domain/accounts/profile';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useClient, useDraft } from '../sync/use-client.ts';
import { useAttempt } from '../ui/use-attempt.ts';

export const HOME_TABS = { client: 'Today', coach: 'Clients' } as const;

const lastRole = defineDraft<Role>('role');

/** The role in which the user is acting. It decides which tabs they see. */
export function useRole(): Role {
  const { roles } = useViewer();
  const last = useDraft(lastRole);
  return roles.find((role) => role === last) ?? roles[0] ?? 'client';
}

/** Notes, while this screen is the one on top, that the user is acting in this role. */
export function useActingAs(role: Role | undefined): void {
  const client = useClient();
  const attempt = useAttempt();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (role && isFocused && client.draft(lastRole) !== role)
      attempt(client.command((command) => command.setDraft(lastRole, role)));
  }, [attempt, client, isFocused, role]);
}
