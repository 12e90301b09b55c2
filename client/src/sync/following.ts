import { LIBRARY, ownScopes, type Scope } from '@coached/domain/sync/scope';
import type { Device } from './device.ts';
import { dropScope, heldScopes, workingSetOf } from './rows.ts';

/** A coach's device keeps the last few clients and threads that were open, and drops the rest. */
const MAX_VISITED_SCOPES = 20;

export interface Following {
  /** The user's own scopes, and those open in this tab. */
  scopes(): Scope[];
  /** Follows someone else's scope until the function that it resolves to is called. */
  visit(scope: Scope): Promise<() => void>;
}

export async function startFollowing({ userId, store, clock }: Device): Promise<Following> {
  const own: Scope[] = [...ownScopes(userId), LIBRARY];
  const visits = new Set<{ scope: Scope }>();
  const scopes = (): Scope[] => [...own, ...[...visits].map(({ scope }) => scope)];
  await store.load(own.flatMap((scope) => workingSetOf(scope, clock())));

  function noteVisit(scope: Scope): Promise<void> {
    return store.write(async (reader) => {
      const held = await heldScopes.list(reader);
      const closed = held.filter((each) => !scopes().includes(each.scope));
      const cursor = held.find((each) => each.scope === scope)?.cursor ?? null;
      return [
        ...closed.slice(0, -MAX_VISITED_SCOPES).flatMap((each) => dropScope(each.scope)),
        heldScopes.put(scope, { scope, cursor, openedAt: clock() }),
      ];
    });
  }

  return {
    scopes,
    async visit(scope) {
      const visit = { scope };
      visits.add(visit);
      await store.load(workingSetOf(scope, clock()));
      await noteVisit(scope);
      return () => void visits.delete(visit);
    },
  };
}
