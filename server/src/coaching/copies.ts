import type { Change, Stamps } from '@coached/domain/sync/change';
import type { Row } from '@coached/domain/sync/entities';
import { type Day, dayIn } from '@coached/domain/time/day';
import { query } from '../database/query.ts';
import { tableOf } from '../sync/tables.ts';
import type { Writer } from '../sync/writer.ts';

type CopiedEntity = 'habits' | 'checkIns';

/** A client's copy of one of their coach's templates. */
export interface Copy<Name extends CopiedEntity> {
  clientId: string;
  today: Day;
  row: Row<Name>;
  stamps: Stamps;
}

/** What would bring one client's copy up to date. It has no changes if the copy is. */
export interface CopyUpdate {
  clientId: string;
  changes: Change[];
}

export async function readCopies<Name extends CopiedEntity>(
  { db, now }: Pick<Writer, 'db' | 'now'>,
  coachId: string,
  entity: Name,
  id: string,
): Promise<Copy<Name>[]> {
  const { name, json } = tableOf(entity);
  const copies = await query<{
    clientId: string;
    timezone: string;
    row: Row<Name>;
    stamps: Stamps;
  }>(
    db,
    `select profiles.id as client_id, timezone, copy.row, copy.stamps from profiles
     join (select scope, stamps, ${json} as row from ${name} where id = $2) copy using (scope)
     where coach_id = $1`,
    [coachId, id],
  );
  return copies.map(({ timezone, ...copy }) => ({ ...copy, today: dayIn(timezone, now) }));
}
