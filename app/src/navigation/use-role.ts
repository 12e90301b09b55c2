import { defineDraft } from '@coached/client/store/drafts';
import type { Role } from '@coached/domain/accounts/profile';
import { useCallback } from 'react';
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

export function useRememberRole(): (role: Role) => void {
  const client = useClient();
  const attempt = useAttempt();
  return useCallback(
    (role) => {
      if (client.draft(lastRole) === role) return;
      attempt(client.command((command) => command.setDraft(lastRole, role)));
    },
    [attempt, client],
  );
}
