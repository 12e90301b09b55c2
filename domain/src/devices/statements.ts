import { isNil, omitBy, pick } from 'es-toolkit';
import { MACRO_FIELDS } from '../nutrition/macros.ts';
import type { AnyRow } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import type { Instant } from '../time/instant.ts';
import { type Batch, DAY_FIELDS, type DayEntity, dayRowId, type RowKey } from './batch.ts';
import { daysOfSpan } from './span.ts';

/** What a source says of one row. */
export interface Statement extends RowKey {
  date: Day;
  /** The values that it gives. A null takes one back. */
  fields: Record<string, unknown>;
  /** The row to make if there is none. Left out where values are only taken back. */
  whole?: AnyRow;
  revision?: number;
}

const DAY_KINDS = {
  steps: { entity: 'dailyActivities', fields: ['steps'] },
  sleep: { entity: 'dailyActivities', fields: ['sleepMinutes'] },
  nutrition: { entity: 'nutritionEntries', fields: MACRO_FIELDS },
  weight: { entity: 'measurements', fields: ['weightKg'] },
  bodyFat: { entity: 'measurements', fields: ['bodyFatPct'] },
} as const;

function given({ source, ...batch }: Batch, entity: DayEntity): Statement[] {
  const blank = Object.fromEntries(DAY_FIELDS[entity].map((field) => [field, null]));
  return (batch[entity] ?? []).flatMap(({ date, revision, ...values }) => {
    const id = dayRowId(source, date);
    const fields = Object.fromEntries(
      Object.entries(values).filter(([field, value]) => field in blank && !isNil(value)),
    );
    const whole = { id, date, source, ...blank, ...fields };
    return Object.keys(fields).length > 0 ? { entity, id, date, fields, whole, revision } : [];
  });
}

/** Each covered day is first emptied, and then given what the batch holds for it. */
export function dayStatements(batch: Batch): Statement[] {
  const emptied = (batch.covers ?? []).flatMap(({ kind, from, through }) => {
    if (kind === 'workouts') return [];
    const { entity } = DAY_KINDS[kind];
    const fields = Object.fromEntries(DAY_KINDS[kind].fields.map((field) => [field, null]));
    return daysOfSpan({ from, through }).map((date) => ({
      entity,
      id: dayRowId(batch.source, date),
      date,
      fields,
    }));
  });
  return [
    ...emptied,
    ...given(batch, 'measurements'),
    ...given(batch, 'dailyActivities'),
    ...given(batch, 'nutritionEntries'),
  ];
}

export function workoutStatements({
  source,
  workoutLogs = [],
}: Batch): (Statement & { startedAt: Instant })[] {
  return workoutLogs.map(({ revision, ...log }) => {
    const whole = { ...log, origin: omitBy({ source, ...log.origin }, isNil) };
    const fields = pick(whole, ['date', 'startedAt', 'endedAt', 'title', 'origin']);
    return {
      entity: 'workoutLogs',
      ...pick(log, ['id', 'date', 'startedAt']),
      fields,
      whole,
      revision,
    };
  });
}
