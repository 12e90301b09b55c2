import { displayName } from '@coached/domain/accounts/profile';
import { heldAssignment } from '@coached/domain/coaching/assignment';
import { email, type Infer, list, record, uuid } from '@coached/domain/contract/fields';
import { sortBy } from 'es-toolkit';
import { heldFor } from '../../coaching/held.ts';
import { pendingClientsOf } from '../../coaching/invites.ts';
import { query } from '../../database/query.ts';
import type { Database } from '../../database/schema.ts';

/** What a coach knows of a client or a pending one. The address is the one on their invite. */
export const archivedClient = record({
  id: uuid,
  name: displayName,
  email: email.nullable(),
  /** What waits for a pending client to join. */
  assignments: list(heldAssignment, 200),
});

export type ArchivedClient = Infer<typeof archivedClient>;

export async function clientsToArchive(db: Database, coachId: string): Promise<ArchivedClient[]> {
  const joined = await query<ArchivedClient>(
    db,
    `select client_id as id, display_name as name, email, '[]'::json as assignments from coach_links
     join profiles on thread_id = coach_links.id left join invites on code = invite_code
     where coach_links.coach_id = $1`,
    [coachId],
  );
  const pending: ArchivedClient[] = [];
  for (const { id, name, email: address } of await pendingClientsOf(db, coachId))
    pending.push({ id, name: name ?? '', email: address, assignments: await heldFor(db, id) });
  return sortBy([...joined, ...pending], ['name', 'email']);
}
