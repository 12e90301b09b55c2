import { MAX_ROSTER_CLIENTS } from '@coached/domain/transfer/limits';
import { v5 } from 'uuid';
import { holdAssignment } from '../../coaching/held.ts';
import { issueInvite } from '../../coaching/invites.ts';
import { query } from '../../database/query.ts';
import type { Database } from '../../database/schema.ts';
import type { Writer } from '../../sync/writer.ts';
import type { ArchivedClient } from '../archive/clients.ts';
import type { Archive } from '../archive/read.ts';

export interface ClientsPlan {
  /** They become pending clients, with these ids. */
  invited: ArchivedClient[];
  /** Who each of the export's clients is on this server. */
  idsHere: Map<string, string>;
}

/** Everyone whom the coach has or had, by any of their ids and by the address on their invite. */
async function acquaintancesOf(db: Database, coachId: string): Promise<Map<string, string>> {
  const rows = await query<{ key: string; id: string }>(
    db,
    `select unnest(array[id::text, email]) as key, coalesce(used_by, id) as id from invites where coach_id = $1
     union all
     select client_id::text, client_id from coach_links where coach_id = $1`,
    [coachId],
  );
  return new Map(rows.map(({ key, id }) => [key, id]));
}

/** Nobody is linked without their word, so an export's clients come back as pending ones. */
export async function planClients(
  db: Database,
  coachId: string,
  { clients, skipped }: Pick<Archive, 'clients' | 'skipped'>,
): Promise<ClientsPlan> {
  const idsHere = await acquaintancesOf(db, coachId);
  const invited: ArchivedClient[] = [];
  for (const { value: client, place } of clients) {
    // The same at each import, and never one of another coach's.
    const id = v5(client.id, coachId);
    const known = idsHere.get(client.id) ?? idsHere.get(id) ?? idsHere.get(client.email ?? '');
    if (!known && invited.length === MAX_ROSTER_CLIENTS) {
      skipped.push({ ...place, reason: 'outsideLimits' });
      continue;
    }
    if (known) skipped.push({ ...place, reason: 'duplicate' });
    else invited.push({ ...client, id });
    idsHere.set(client.id, known ?? id);
  }
  return { invited, idsHere };
}

export async function storeClients(
  { db, now }: Writer,
  coachId: string,
  invited: readonly ArchivedClient[],
): Promise<void> {
  for (const client of invited) {
    await issueInvite(db, coachId, now, client);
    for (const assignment of client.assignments)
      await holdAssignment(db, coachId, [client.id], assignment);
  }
}
