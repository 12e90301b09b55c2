import { validate } from '@coached/domain/contract/validate';
import { type EntityName, entityOf } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { memoize } from 'es-toolkit';

// Publishing a program puts the very same lists into the rows of every client.
const validLists = memoize((_column: string) => new WeakSet<object>());

/** Valid edits can still merge into a row that is not. Checks the new values, and the rules that span fields. */
export function validateEdited(entity: EntityName, before: AnyRow, after: AnyRow): void {
  const listsOf = (field: string): WeakSet<object> => validLists(`${entity} ${field}`);
  const unchecked = Object.entries(after).filter(
    ([field, value]) =>
      value !== before[field] && !(Array.isArray(value) && listsOf(field).has(value)),
  );
  validate(
    entityOf(entity)
      .schema.pick(unchecked.map(([field]) => field))
      .unknown(),
    after,
  );
  for (const [field, value] of unchecked) if (Array.isArray(value)) listsOf(field).add(value);
}
