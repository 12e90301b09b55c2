import { entitiesIn, type EntityName, entityOf } from '@coached/domain/sync/entities';
import type { AnyRow } from '@coached/domain/sync/entity';
import { type Cursor, recentSince } from '@coached/domain/sync/feed';
import { kindOf, type Scope } from '@coached/domain/sync/scope';
import type { Instant } from '@coached/domain/time/instant';
import type { Operation, Range } from '../storage/storage.ts';
import type { Part } from '../store/store.ts';
import { defineTable, type Table } from '../store/table.ts';

/** A scope of which the device holds a copy. */
export interface Held {
  scope: Scope;
  cursor: Cursor | null;
  /** For someone else's scope: when it was last on screen. */
  openedAt?: Instant;
}

export const heldScopes = defineTable<Held>('scopes', ({ openedAt }) => openedAt ?? '');

/** Sorts after every date, since a row with none belongs to the working set. */
const UNDATED = '~';

/** An entity's rows as the server has confirmed them. */
export function confirmedRows(scope: Scope, entity: EntityName): Table<AnyRow> {
  const { shelf } = entityOf(entity);
  return defineTable(`${scope}/${entity}`, (row) => {
    const place = shelf && row[shelf.field];
    return `${typeof place === 'string' ? place : UNDATED} ${row.id}`;
  });
}

/** The rows shelved from one value through another. */
export function shelfRange(from: string, through?: string): Range {
  return { from: `${from} `, below: through && `${through}!` };
}

export function workingSetOf(scope: Scope, now: Instant): Part[] {
  return entitiesIn(kindOf(scope)).flatMap((entity) => {
    const { shelf } = entityOf(entity);
    if (shelf?.kind === 'group') return [];
    return {
      table: confirmedRows(scope, entity).name,
      range: shelf && shelfRange(recentSince(now)),
    };
  });
}

export function clearRows(scope: Scope): Operation[] {
  return entitiesIn(kindOf(scope)).map((entity) => confirmedRows(scope, entity).clear());
}

export function dropScope(scope: Scope): Operation[] {
  return [...clearRows(scope), heldScopes.delete(scope)];
}
