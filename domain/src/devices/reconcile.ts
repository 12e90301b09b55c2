import { groupBy, isEqual, sortBy } from 'es-toolkit';
import { applyChange, latestStamp, type RowState } from '../sync/change.ts';
import { toInstant } from '../time/instant.ts';
import type { WorkoutLog } from '../workouts/log.ts';
import { type Batch, DAY_FIELDS, type RowKey, type Skipped } from './batch.ts';
import { createStarts } from './duplicates.ts';
import { isWithin } from './span.ts';
import { dayStatements, type Statement, workoutStatements } from './statements.ts';

/**
 * A source's writes are stamped in 1970, by their revision. So the ordinary conflict rules let
 * every edit or deletion by the user stand, and a late delivery lose to a newer one.
 */
export const SOURCE_STAMP = toInstant(0);
const FIRST_USER_STAMP = toInstant('1971-01-01');

export interface Stored {
  stateOf(key: RowKey): RowState;
  /** The source's workouts on and around the batch's days. */
  workouts: readonly Pick<WorkoutLog, 'id' | 'date' | 'startedAt' | 'source'>[];
}

export interface Outcome extends RowKey {
  before: RowState;
  after: RowState;
}

function heed(state: RowState, statement: Statement, restores: boolean): RowState {
  const { entity, id, fields, whole, revision = 0 } = statement;
  const isBarred = state.kind === 'deleted' && state.stamp >= FIRST_USER_STAMP && !restores;
  const made: RowState =
    state.kind === 'live' || isBarred || !whole
      ? state
      : { kind: 'live', row: whole, stamps: { id: SOURCE_STAMP } };
  return applyChange(made, { kind: 'edit', entity, id, fields }, toInstant(revision));
}

/** The source has no more of this row. One that the user has edited is theirs now, and stays. */
function withdrawn(state: RowState): RowState {
  const isUntouched = state.kind === 'live' && latestStamp(state, SOURCE_STAMP) < FIRST_USER_STAMP;
  return isUntouched ? { kind: 'deleted', stamp: SOURCE_STAMP } : state;
}

function isEmptied(entity: RowKey['entity'], state: RowState): boolean {
  if (entity === 'workoutLogs' || state.kind !== 'live') return false;
  return DAY_FIELDS[entity].every((field) => state.row[field] == null);
}

/** A field with no stamp of its own has the row's, so such stamps say nothing. */
function tidied(state: RowState): RowState {
  if (state.kind !== 'live') return state;
  const { id } = state.stamps;
  const own = Object.entries(state.stamps).filter(([, stamp]) => stamp !== id);
  return { ...state, stamps: { ...Object.fromEntries(own), id } };
}

/** The duplicate rules: what a batch changes in the stored rows, and what of it is passed over. */
export function reconcile(
  batch: Batch,
  stored: Stored,
  restores = false,
): { outcomes: Outcome[]; skipped: Skipped[] } {
  const outcomes: Outcome[] = [];
  const skipped: Skipped[] = [];

  function settle([first, ...rest]: Statement[]): void {
    if (!first) return;
    const { entity, id, date } = first;
    const said = [first, ...rest];
    const before = stored.stateOf(first);
    const heard = said.reduce((state, each) => heed(state, each, restores), before);
    const after = tidied(isEmptied(entity, heard) ? withdrawn(before) : heard);
    if (!isEqual(after, tidied(before))) outcomes.push({ entity, id, before, after });
    else if (said.some(({ whole }) => whole))
      skipped.push({ entity, id, date, reason: after.kind === 'live' ? 'duplicate' : 'deleted' });
  }

  const incoming = workoutStatements(batch);
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const spans = batch.covers?.filter(({ kind }) => kind === 'workouts') ?? [];
  const starts = createStarts();

  for (const { id, date, startedAt, source } of stored.workouts) {
    const key = { entity: 'workoutLogs', id } as const;
    const isGone =
      source === 'device' && !incomingIds.has(id) && spans.some((span) => isWithin(span, date));
    const before = stored.stateOf(key);
    const after = isGone ? withdrawn(before) : before;
    if (after === before) starts.add(startedAt);
    else outcomes.push({ ...key, before, after });
  }

  // Known workouts come first, so that the double of a deleted one does not take its place.
  const known = new Set(
    incoming.filter((each) => stored.stateOf(each).kind !== 'absent').map(({ id }) => id),
  );
  const taken = new Set<string>();
  const workouts = sortBy(incoming, [({ id }) => !known.has(id), 'startedAt']).filter((workout) => {
    const { entity, id, date, startedAt } = workout;
    const isDouble =
      stored.stateOf(workout).kind !== 'live' && !taken.has(id) && starts.hasNear(startedAt);
    if (isDouble) {
      skipped.push({ entity, id, date, reason: 'duplicate' });
      return false;
    }
    taken.add(id);
    starts.add(startedAt);
    return true;
  });

  const byRow = groupBy(
    [...workouts, ...dayStatements(batch)],
    ({ entity, id }) => `${entity} ${id}`,
  );
  for (const statements of Object.values(byRow)) settle(statements);
  return { outcomes, skipped };
}
