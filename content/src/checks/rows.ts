import { faultIn } from '@coached/domain/contract/validate';
import { entitiesIn, entityOf } from '@coached/domain/sync/entities';
import { library } from '../library.ts';
import { unless } from './rule.ts';

export function rowFaults(): string[] {
  return entitiesIn('library').flatMap((entity) => {
    const rows = library[entity] ?? [];
    return [
      ...unless(
        new Set(rows.map(({ id }) => id)).size === rows.length,
        `Two ${entity} share an id`,
      ),
      ...rows.flatMap((row) => {
        const fault = faultIn(entityOf(entity).schema, row);
        return unless(!fault, `${row.id}: ${JSON.stringify(fault)}`);
      }),
    ];
  });
}
