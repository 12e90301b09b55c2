import type { Assignment } from '@coached/domain/coaching/assignment';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../database/schema.ts';
import { announceInvite, unusedInvite } from './invites.ts';

/** Keeps an assignment for these pending clients of the coach's, until each joins. */
export async function holdAssignment(
  db: Database,
  coachId: string,
  inviteIds: readonly string[],
  assignment: Assignment,
): Promise<void> {
  for (const inviteId of uniq(inviteIds).sort()) {
    await unusedInvite(db, coachId, inviteId);
    await releaseAssignment(db, inviteId, assignment.sourceId);
    await db
      .insertInto('heldAssignments')
      .values({
        inviteId,
        coachId,
        sourceId: assignment.sourceId,
        assignment: JSON.stringify(assignment),
      })
      .execute();
    await announceInvite(db, coachId);
  }
}

/** In the order that they were made. */
export async function heldFor(db: Database, inviteId: string): Promise<Assignment[]> {
  const rows = await db
    .selectFrom('heldAssignments')
    .select(sql<Assignment>`assignment`.as('assignment'))
    .where('inviteId', '=', inviteId)
    .orderBy('position')
    .execute();
  return rows.map(({ assignment }) => assignment);
}

export async function releaseAssignment(
  db: Database,
  inviteId: string,
  sourceId: string,
): Promise<void> {
  await db
    .deleteFrom('heldAssignments')
    .where('inviteId', '=', inviteId)
    .where('sourceId', '=', sourceId)
    .execute();
}
