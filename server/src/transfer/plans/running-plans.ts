import type { MealPlan } from '@coached/domain/nutrition/plan';
import { makeRoom } from '@coached/domain/programs/enroll';
import { comingWorkouts, type Plan, PLAN_TABLES } from '@coached/domain/programs/plan';
import type { Change } from '@coached/domain/sync/change';
import type { AnyRow } from '@coached/domain/sync/entity';
import type { Scope } from '@coached/domain/sync/scope';
import { addDays, type Day } from '@coached/domain/time/day';
import { earlier } from '@coached/domain/time/instant';
import type { Database } from '../../database/schema.ts';
import { readWorkingSet } from '../../sync/read.ts';
import { type Archive, archivedRows, type ArchiveTable } from '../archive/read.ts';
import type { Placed } from '../findings/place.ts';

// An account follows one program and one meal plan at a time, and its own go on after a restore.

/** Pauses the export's program if the account is on one, and otherwise closes the account's last. */
export async function programsGivingWay(
  db: Database,
  home: Scope,
  tables: readonly ArchiveTable[],
  today: Day,
): Promise<{ own: Change[]; imported: Change[] }> {
  const imported: Plan = {
    enrollments: archivedRows(tables, 'enrollments'),
    scheduledWorkouts: archivedRows(tables, 'scheduledWorkouts'),
    workoutLogs: archivedRows(tables, 'workoutLogs'),
  };
  const own = await readWorkingSet(db, home, PLAN_TABLES, today);
  if (comingWorkouts(own, today).length > 0)
    return { own: [], imported: makeRoom(imported, today) };
  return { own: imported.enrollments.length > 0 ? makeRoom(own, today) : [], imported: [] };
}

/** Ends the export's meal plans where the account's running one begins, and skips those that begin later. */
export async function endMealPlans(
  db: Database,
  home: Scope,
  { tables, skipped }: Pick<Archive, 'tables' | 'skipped'>,
  today: Day,
): Promise<ArchiveTable[]> {
  const { mealPlans } = await readWorkingSet(db, home, ['mealPlans'], today);
  if (mealPlans.length === 0) return tables;
  const lastDay = addDays(mealPlans.map(({ startDate }) => startDate).reduce(earlier), -1);

  function ended({ value, place }: Placed<AnyRow>): Placed<AnyRow> | [] {
    // It was checked by its schema.
    const { startDate, endDate } = value as MealPlan;
    if (startDate <= lastDay)
      return { place, value: { ...value, endDate: earlier(endDate ?? lastDay, lastDay) } };
    skipped.push({ ...place, reason: 'planInForce' });
    return [];
  }
  return tables.map((table) =>
    table.entity === 'mealPlans' ? { ...table, rows: table.rows.flatMap(ended) } : table,
  );
}
