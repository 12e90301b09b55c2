import type { NamedPerson } from '@coached/domain/accounts/profile';
import { type RawBuilder, sql } from 'kysely';

/** All that others are told of the user whose id a column holds. */
export function personJson(column: string): RawBuilder<NamedPerson> {
  return sql`(
    select json_build_object('id', id, 'displayName', display_name, 'pictureKey', picture_key)
    from profiles where scope = 'client:' || ${sql.ref(column)}
  )`;
}
