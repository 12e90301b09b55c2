import { ownerOf } from '@coached/domain/media/key';
import { ENTITY_NAMES, entityOf } from '@coached/domain/sync/entities';
import { sql } from 'kysely';
import type { Services } from '../services.ts';
import { SCOPE_READERS } from '../sync/access.ts';

const NAMED_IN_SCOPES = sql.join(
  ENTITY_NAMES.flatMap((entity) =>
    (entityOf(entity).media ?? []).map(
      (field) => sql`select scope, ${sql.ref(field)} as key from ${sql.table(entity)}`,
    ),
  ),
  sql` union all `,
);

/** A file is for its owner, the readers of any synced row that names it, and whomever a feature adds. */
export async function maySee(
  { db, features }: Services,
  userId: string,
  key: string,
): Promise<boolean> {
  if (ownerOf(key) === userId) return true;
  const { rows } = await sql`
    select from (${NAMED_IN_SCOPES}) named join ${sql.raw(SCOPE_READERS)} readers using (scope)
    where key = ${key} and user_id = ${userId} limit 1`.execute(db);
  if (rows.length > 0) return true;
  for (const feature of features) if (await feature.grantsMedia?.(db, userId, key)) return true;
  return false;
}
