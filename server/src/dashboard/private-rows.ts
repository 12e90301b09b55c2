import { deleteRow, editRow } from '@coached/domain/sync/change';
import { accountScope, idIn, type Scope } from '@coached/domain/sync/scope';
import { query } from '../database/query.ts';
import type { Job } from '../jobs/job.ts';
import { commitChanges } from '../sync/commit.ts';
import { tableOf } from '../sync/tables.ts';
import { type Writer, writeScopes } from '../sync/writer.ts';

export const PRIVATE_ENTITIES = ['clientTags', 'clientNotes', 'dismissals'] as const;

/**
 * What a coach keeps on a pending client passes to whoever used the invite. What they keep on
 * somebody who is gone goes too, even if a device that was offline has only now sent it.
 */
export async function settlePrivateRows(writer: Writer, account: Scope): Promise<void> {
  for (const entity of PRIVATE_ENTITIES) {
    const strays = await query<{ id: string; usedBy: string | null }>(
      writer.db,
      `select kept.id, used_by from ${tableOf(entity).name} kept
       left join invites on invites.id = kept.client_id and invites.coach_id = $2
       where scope = $1 and (invites.id is null or used_by is not null)
         and kept.client_id not in (select client_id from coach_links where coach_id = $2)`,
      [account, idIn(account)],
    );
    const changes = strays.map(({ id, usedBy }) =>
      usedBy ? editRow(entity, id, { clientId: usedBy }) : deleteRow(entity, id),
    );
    await commitChanges(writer, account, changes);
  }
}

/** A client who joins does not hold the lock of their coach's account. */
export const handOverPrivateRows: Job<{ coachId: string }> = {
  name: 'hand-over-private-rows',
  run({ coachId }, services) {
    const account = accountScope(coachId);
    return writeScopes(services, [account], (writer) => settlePrivateRows(writer, account));
  },
};
