import { type EntityName, entityOf } from '@coached/domain/sync/entities';
import { memoize, snakeCase } from 'es-toolkit';

/** An entity's pieces of SQL. They come from its declaration, and never from a request. */
export interface SyncedTable {
  name: string;
  /** By field. */
  columns: Map<string, string>;
  /** The row as devices get it. */
  json: string;
}

export function columnOf(field: string): string {
  return `"${snakeCase(field)}"`;
}

/** SQL for a timestamp as an Instant. Every connection's zone is UTC. */
export function instantText(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

export const tableOf = memoize((entity: EntityName): SyncedTable => {
  const fields = Object.entries(entityOf(entity).schema.describe().fields);
  const members = fields.map(([field, description]) => {
    const isInstant = 'meta' in description && description.meta?.instant === true;
    const column = columnOf(field);
    return `'${field}', ${isInstant ? instantText(column) : column}`;
  });
  return {
    name: snakeCase(entity),
    columns: new Map(fields.map(([field]) => [field, snakeCase(field)])),
    json: `json_build_object(${members.join(', ')})`,
  };
});

/** SQL that is true of the rows in the working set, given SQL for its first day. */
export function inWorkingSet(entity: EntityName, since: string): string {
  const { shelf } = entityOf(entity);
  if (!shelf) return 'true';
  const column = columnOf(shelf.field);
  return shelf.kind === 'group' ? 'false' : `(${column} >= ${since} or ${column} is null)`;
}
