import type { DeviceConnection } from '@coached/domain/devices/connection';
import { ownScopes } from '@coached/domain/sync/scope';
import { type Day, dayIn } from '@coached/domain/time/day';
import type { Services } from '../services.ts';
import { type Writer, writeScopes } from '../sync/writer.ts';
import { noteConnection } from './connections.ts';
import { findGrant, type Grant, type Link, openVisit } from './grants.ts';
import type { Adapter, Visit } from './providers/adapter.ts';
import { adapterOf } from './providers/adapters.ts';
import { isFault, ProviderFault } from './providers/transport.ts';

/** What work on one live connection has to hand. */
export interface Attendance {
  adapter: Adapter;
  visit: Visit;
  grant: Grant;
  today: Day;
  /** Both do nothing once the user has disconnected, or connected afresh. */
  write(work: (writer: Writer) => Promise<unknown>): Promise<void>;
  note(
    fields: Partial<DeviceConnection>,
    also?: (writer: Writer) => Promise<unknown>,
  ): Promise<void>;
}

/**
 * Does some work at a provider, if the connection is live. Lost access ends it quietly, with the
 * error state. Any other fault of the provider's is noted as a delay and thrown, to be tried again.
 */
export async function attend(
  services: Services,
  link: Link,
  work: (attendance: Attendance) => Promise<unknown>,
): Promise<void> {
  const { userId, provider } = link;
  const adapter = adapterOf(services, provider);
  const grant = await findGrant(services.db, link);
  if (!grant) return;

  const write: Attendance['write'] = (change) =>
    writeScopes(services, ownScopes(userId), async (writer) => {
      if ((await findGrant(writer.db, link))?.id === grant.id) await change(writer);
    });
  const note: Attendance['note'] = (fields, also) =>
    write(async (writer) => {
      await noteConnection(writer, userId, provider, () => fields);
      await also?.(writer);
    });

  try {
    const visit = await openVisit(services, adapter, grant);
    await work({
      adapter,
      visit,
      grant,
      today: dayIn(visit.timezone, services.clock()),
      write,
      note,
    });
  } catch (error) {
    // A token that is turned down straight after a refresh is as good as revoked.
    if (isFault(error, 'revoked', 'expired', 'noProfile')) {
      return note({ state: 'error', delayed: false }, ({ db }) =>
        db.updateTable('grants').set({ pollAt: null }).where('id', '=', grant.id).execute(),
      );
    }
    if (error instanceof ProviderFault) await note({ delayed: true });
    throw error;
  }
}
