import type { Scope } from '@coached/domain/sync/scope';
import type { Client } from '../client.ts';

/** No day is earlier. */
export const BEFORE_ALL_LOGS = '1900';

/**
 * Whether the server's bests are out of date and will stay so for now: the device is offline, and
 * holds a correction or deletion of a log that they count. Only then is all history worth loading.
 */
export function needsReplay(client: Client, scope: Scope): boolean {
  if (client.status().contact !== 'offline' || client.arrived(scope) !== 'everything') return false;
  return client.outbox().some(({ write }) => {
    const { intent } = write;
    if (write.scope !== scope || intent.kind === 'action' || intent.entity !== 'workoutLogs')
      return false;
    const changesBests =
      intent.kind !== 'edit' || 'exercises' in intent.fields || 'startedAt' in intent.fields;
    return changesBests && client.isConfirmed(scope, 'workoutLogs', intent.id);
  });
}

export function canReplay(client: Client, scope: Scope): boolean {
  return needsReplay(client, scope) && client.hasShelf(scope, 'workoutLogs', BEFORE_ALL_LOGS);
}

export async function loadForReplay(client: Client, scope: Scope): Promise<void> {
  if (needsReplay(client, scope)) await client.loadShelf(scope, 'workoutLogs', BEFORE_ALL_LOGS);
}
