import { entitiesIn, type EntityName } from '@coached/domain/sync/entities';
import type { ScopeKind } from '@coached/domain/sync/scope';
import { memoize } from 'es-toolkit';
import { inWorkingSet, tableOf } from './tables.ts';

export const PAGE_ROWS = 500;

export interface PageResult {
  epoch: string;
  /** The scope's counter, in the snapshot that the rows were read in. */
  head: number;
  size: number;
  lowest: number;
  highest: number;
  /** A JSON array. */
  entries: string;
}

function rowsOf(entity: EntityName, condition: string): string {
  const { name, json } = tableOf(entity);
  return `select version, '${entity}' as entity, id, ${json}::text as row
          from ${name} where scope = $1 and ${condition}`;
}

/** One statement is one snapshot, so the rows and the counter always agree. */
function pageOf(sources: string[], order = ''): string {
  const united = sources.map((source) => `(${source} ${order})`).join(' union all ');
  return `
    with given as (select $2::date, $3::bigint)
    select
      (select epoch from scopes where id = $1),
      (select version from scopes where id = $1) as head,
      count(*) as size, min(version) as lowest, max(version) as highest,
      concat('[', string_agg(
        concat('{"entity":"', entity, '","id":', to_json(id), ',"row":', row, '}'),
        ',' order by version
      ), ']') as entries
    from (select * from (${united}) united ${order}) page`;
}

/** Each takes the scope, the first recent day and a version, with null for what it does not use. */
export const feedQueries = memoize((kind: ScopeKind) => {
  const entities = entitiesIn(kind);
  const tombstones = `select version, entity, id, 'null' from tombstones where scope = $1`;
  return {
    workingSet: pageOf(entities.map((entity) => rowsOf(entity, inWorkingSet(entity, '$2')))),
    newer: pageOf(
      [
        ...entities.map((entity) => rowsOf(entity, 'version > $3')),
        `${tombstones} and version > $3`,
      ],
      `order by version limit ${PAGE_ROWS}`,
    ),
    older: pageOf(
      entities.map((entity) =>
        rowsOf(entity, `version < $3 and not ${inWorkingSet(entity, '$2')}`),
      ),
      `order by version desc limit ${PAGE_ROWS}`,
    ),
  };
});
