import { isEqual, mapValues, omit, pickBy } from 'es-toolkit';
import { type Instant, later } from '../time/instant.ts';
import { type EntityName, entityOf, type Row } from './entities.ts';
import type { AnyRow } from './entity.ts';

type Fields = Record<string, unknown>;

/** One thing done to one row. */
export type Change = { entity: EntityName; id: string } & (
  | { kind: 'create'; row: AnyRow }
  | { kind: 'edit'; fields: Fields }
  | { kind: 'delete' }
);

export function createRow<Name extends EntityName>(entity: Name, row: Row<Name>): Change {
  return { kind: 'create', entity, id: row.id, row };
}

export function editRow<Name extends EntityName>(
  entity: Name,
  id: string,
  fields: Partial<Row<Name>>,
): Change {
  return { kind: 'edit', entity, id, fields };
}

export function deleteRow(entity: EntityName, id: string): Change {
  return { kind: 'delete', entity, id };
}

/** What an edit should send: only the fields that differ, so that it competes for no others. */
export function changedFields<Values extends Fields>(
  before: NoInfer<Values>,
  after: Values,
): Partial<Values> {
  return pickBy(after, (value, field) => !isEqual(value, before[field]));
}

/** When each field was last written. A field with no stamp of its own is as old as `id`. */
export type Stamps = { id: Instant } & Record<string, Instant>;

export interface LiveRow {
  kind: 'live';
  row: AnyRow;
  stamps: Stamps;
}

export type RowState = LiveRow | { kind: 'deleted'; stamp: Instant } | { kind: 'absent' };

/** A stamp that no write to this row beats, and that is no earlier than `now`. */
export function latestStamp(state: RowState, now: Instant): Instant {
  if (state.kind === 'absent') return now;
  return state.kind === 'deleted'
    ? later(state.stamp, now)
    : Object.values(state.stamps).reduce(later, now);
}

function mergeFields(
  state: LiveRow,
  fields: Fields,
  stamp: Instant,
  madeAt = state.stamps.id,
): LiveRow {
  const newer = pickBy(fields, (_, field) => stamp >= (state.stamps[field] ?? madeAt));
  if (Object.keys(newer).length === 0) return state;
  return {
    kind: 'live',
    row: { ...state.row, ...omit(newer, ['id']) },
    stamps: { ...state.stamps, ...mapValues(newer, () => stamp) },
  };
}

/** The conflict rules. Returns the same object when the change loses or repeats an append. */
export function applyChange(state: RowState, change: Change, stamp: Instant): RowState {
  const appends = entityOf(change.entity).writes?.create === 'append';
  switch (change.kind) {
    case 'create':
      if (state.kind === 'live') return appends ? state : mergeFields(state, change.row, stamp);
      if (state.kind === 'deleted' && stamp < state.stamp) return state;
      return { kind: 'live', row: change.row, stamps: { id: stamp } };
    case 'edit':
      if (state.kind !== 'live') return state;
      // Appending contests no field: another device may have stored a setting's usual values later.
      return mergeFields(state, change.fields, stamp, appends ? stamp : undefined);
    case 'delete':
      if (state.kind === 'live' && stamp < state.stamps.id) return state;
      return {
        kind: 'deleted',
        stamp: state.kind === 'deleted' ? later(state.stamp, stamp) : stamp,
      };
  }
}
