import type { EntityName } from '@coached/domain/sync/entities';
import type { Store } from '../store/store.ts';
import { type Entry, outbox, UNTRIED, withDelivery } from './outbox.ts';

export type SyncState = 'pending' | 'synced' | 'failed';

export function hasFailed({ delivery }: Pick<Entry, 'delivery'>): boolean {
  return delivery.state === 'failed' || delivery.state === 'refused';
}

export function isUnsent({ delivery }: Entry): boolean {
  return delivery.state !== 'sent';
}

export function syncStateOf(entries: readonly Entry[], entity: EntityName, id: string): SyncState {
  const own = entries.filter(
    ({ write: { intent } }) =>
      intent.kind !== 'action' && intent.entity === entity && intent.id === id,
  );
  if (own.some(hasFailed)) return 'failed';
  return own.some(isUnsent) ? 'pending' : 'synced';
}

/** Gives every failed entry its tries back. */
export function retryFailed(store: Store): Promise<void> {
  return store.write(async (reader) =>
    (await outbox.list(reader)).filter(hasFailed).map((entry) => withDelivery(entry, UNTRIED)),
  );
}

export function discard(store: Store, writeId: string): Promise<void> {
  return store.write(async () => [outbox.delete(writeId)]);
}
