import { clientScope } from '@coached/domain/sync/scope';
import { secondsBetween } from '@coached/domain/time/instant';
import { timeIn } from '@coached/domain/time/zone';
import { setCount, type WorkoutLog } from '@coached/domain/workouts/log';
import { compact, isPrimitive, round, sortBy, uniq } from 'es-toolkit';
import Papa from 'papaparse';
import { profileOf } from '../../accounts/users.ts';
import type { Database } from '../../database/schema.ts';
import { readRows } from '../../sync/read.ts';

/** Papa's own pattern misses a formula that goes on over several lines. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** The byte-order mark is what tells Excel that the text is UTF-8. */
export function toCsv(
  rows: readonly Record<string, unknown>[],
  fields = Object.keys(rows[0] ?? {}),
): string {
  const data = rows.map((row) =>
    fields.map((field) => (isPrimitive(row[field]) ? row[field] : JSON.stringify(row[field]))),
  );
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse({ fields, data }, { escapeFormulae: FORMULA })}\r\n`;
}

const SET_COLUMNS = [
  'date',
  'time',
  'workout',
  'workoutMinutes',
  'exercise',
  'superset',
  'set',
  'kind',
  'weightKg',
  'reps',
  'seconds',
  'distanceMeters',
  'rpe',
  'kcal',
  'exerciseNote',
  'workoutNote',
];

function setRows(log: WorkoutLog): Record<string, unknown>[] {
  if (setCount(log) === 0) return [{ ...log.origin }];
  const groups = uniq(compact(log.exercises.map((entry) => entry.group)));
  return log.exercises.flatMap((entry) =>
    entry.sets.map((set, index) => ({
      ...set,
      exercise: entry.name,
      superset: entry.group && groups.indexOf(entry.group) + 1,
      set: index + 1,
      weightKg: set.weightKg && round(set.weightKg, 3),
      exerciseNote: entry.note,
    })),
  );
}

/** A row for each set, with times as the lifter's clock showed them. */
function workoutsCsv(logs: readonly WorkoutLog[], zone: string): string {
  const rows = sortBy(logs, ['startedAt']).flatMap((log) => {
    const shared = {
      date: log.date,
      time: timeIn(zone, log.startedAt),
      workout: log.title,
      workoutMinutes: Math.round(secondsBetween(log.startedAt, log.endedAt) / 60),
      workoutNote: log.note,
    };
    return setRows(log).map((row) => ({ ...row, ...shared }));
  });
  return toCsv(rows, SET_COLUMNS);
}

export async function logsAsCsv(db: Database, userId: string): Promise<string> {
  return workoutsCsv(
    await readRows(db, clientScope(userId), 'workoutLogs'),
    (await profileOf(db, userId)).timezone,
  );
}
