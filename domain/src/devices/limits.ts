import { attempt, intersection, isNil, omit, omitBy } from 'es-toolkit';
import { faultIn } from '../contract/validate.ts';
import { entityOf } from '../sync/entities.ts';
import type { Day } from '../time/day.ts';
import { workoutLogs } from '../workouts/log.ts';
import { type Batch, DAY_FIELDS, type DayEntity, dayRowId, type Skipped } from './batch.ts';

/** A batch that the database will take, and what was left out to make it so. */
export type CheckedBatch = Batch & { skipped: readonly Skipped[] };

/** Leaves out each value that is outside its limits, and keeps the rest. Call it before locking. */
export function withinLimits(batch: Batch): CheckedBatch {
  const skipped: Skipped[] = [];
  const reason = 'outsideLimits';

  function wrongFields(entity: DayEntity, values: { date: Day }): string[] {
    const { date } = values;
    const given = Object.keys(omitBy(values, isNil));
    const wrong = intersection(DAY_FIELDS[entity], given).filter(
      (field) =>
        attempt(() => entityOf(entity).schema.validateSyncAt(field, values, { strict: true }))[0],
    );
    const id = dayRowId(batch.source, date);
    for (const field of wrong) skipped.push({ entity, id, date, reason, field });
    return wrong;
  }

  function soundPart<Values extends { date: Day }>(entity: DayEntity, values: Values): Values {
    const blanks = wrongFields(entity, values).map((field) => [field, null]);
    return { ...values, ...Object.fromEntries(blanks) };
  }

  return {
    ...batch,
    workoutLogs: batch.workoutLogs?.filter((log) => {
      const fault = faultIn(workoutLogs.schema, omit(log, ['revision']));
      if (fault) skipped.push({ entity: 'workoutLogs', id: log.id, date: log.date, reason });
      return !fault;
    }),
    measurements: batch.measurements?.map((values) => soundPart('measurements', values)),
    dailyActivities: batch.dailyActivities?.map((values) => soundPart('dailyActivities', values)),
    nutritionEntries: batch.nutritionEntries?.filter(
      (values) => wrongFields('nutritionEntries', values).length === 0,
    ),
    skipped,
  };
}
