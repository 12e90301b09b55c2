import type { Scope } from '@coached/domain/sync/scope';
import { useEffect } from 'react';
import { useAttempt } from '../ui/use-attempt.ts';
import { useClient } from './use-client.ts';

/** Follows a scope other than the user's own, for as long as the component is there. */
export function useVisit(scope: Scope | null): void {
  const client = useClient();
  const attempt = useAttempt();
  useEffect(() => {
    if (!scope) return undefined;
    const visit = client.visit(scope);
    attempt(visit);
    return () => attempt(visit.then((leave) => leave()));
  }, [attempt, client, scope]);
}
