import { isEqual, mapValues } from 'es-toolkit';
import { faultIn } from '../contract/validate.ts';
import { type EntityName, entityOf } from './entities.ts';
import type { AnyRow } from './entity.ts';

/**
 * A row without its ties to someone or something that is not there: each becomes null, or leaves
 * its list. Gives undefined if the row cannot stand without them.
 */
export function severed(
  entity: EntityName,
  row: AnyRow,
  isTie: (value: string, field: string) => boolean,
): AnyRow | undefined {
  const rest = mapValues(row, (value, field) => {
    const goes = (each: unknown): boolean => typeof each === 'string' && isTie(each, String(field));
    if (Array.isArray(value)) return value.filter((each) => !goes(each));
    return goes(value) ? null : value;
  });
  if (isEqual(rest, row)) return row;
  return faultIn(entityOf(entity).schema, rest) ? undefined : { ...rest, id: row.id };
}
