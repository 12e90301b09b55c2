import type { ChatMessage } from '@coached/domain/chat/message';
import type { Scope } from '@coached/domain/sync/scope';
import { intersection } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useIsLooking } from '../../navigation/use-is-looking.ts';
import { useClient } from '../../sync/use-client.ts';
import { useAttempt } from '../../ui/use-attempt.ts';

/** Marks messages read while they are in sight. Gives the function that says which are. */
export function useMarkRead(
  scope: Scope,
  unread: readonly ChatMessage[],
): (inSight: string[]) => void {
  const client = useClient();
  const attempt = useAttempt();
  const isLooking = useIsLooking();
  const [inSight, setInSight] = useState<string[]>([]);
  const seen = isLooking
    ? intersection(
        unread.map(({ id }) => id),
        inSight,
      ).join(' ')
    : '';
  useEffect(() => {
    if (!seen) return;
    const input = { readerId: client.userId, ids: seen.split(' '), readAt: client.now() };
    attempt(client.command((command) => command.act(scope, 'readMessages', input)));
  }, [attempt, client, scope, seen]);
  return setInSight;
}
