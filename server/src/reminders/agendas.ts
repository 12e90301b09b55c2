import type { Agenda } from '@coached/domain/reminders/items';
import type { Row } from '@coached/domain/sync/entities';
import { accountScope, clientScope, ownScopes, type Scope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { query } from '../database/query.ts';
import type { Database } from '../database/schema.ts';
import { tableOf } from '../sync/tables.ts';

const IN_DAYS = 'date between $2 and $3';

/** A plan's recipes are most of its size, and no reminder names them. */
const MEAL_TIMETABLE = `json_build_object(
  'startDate', start_date, 'endDate', end_date, 'times', times,
  'meals', array(select meal - 'dish' from jsonb_array_elements(meals) meal)
)`;

/** Reads many users' agendas for some days at once, and gives the way to look one up. */
export async function readAgendas(
  db: Database,
  userIds: string[],
  days: [first: Day, last: Day],
): Promise<(userId: string) => Agenda> {
  const scopes = userIds.flatMap(ownScopes);

  async function read<Name extends keyof Agenda>(
    entity: Name,
    condition?: string,
    json = tableOf(entity).json,
  ): Promise<(scope: Scope) => Row<Name>[]> {
    const { name } = tableOf(entity);
    const groups = await query<{ scope: Scope; rows: Row<Name>[] }>(
      db,
      `select scope, json_agg(${json}) as rows from ${name}
       where scope = any($1) and ${condition ?? 'true'} group by scope`,
      condition ? [scopes, ...days] : [scopes],
    );
    const byScope = new Map(groups.map(({ scope, rows }) => [scope, rows]));
    return (scope) => byScope.get(scope) ?? [];
  }

  const settings = await read('reminderSettings');
  const workouts = await read('scheduledWorkouts', IN_DAYS);
  const logs = await read(
    'workoutLogs',
    `(scope, scheduled_workout_id) in (select scope, id from scheduled_workouts where scope = any($1) and ${IN_DAYS})`,
  );
  const habits = await read('habits');
  const checks = await read('habitChecks', IN_DAYS);
  const checkIns = await read('checkIns');
  const answers = await read('checkInAnswers', IN_DAYS);
  const measurements = await read('measurements', IN_DAYS);
  const mealPlans = await read(
    'mealPlans',
    'start_date <= $3 and coalesce(end_date, $2) >= $2',
    MEAL_TIMETABLE,
  );
  const mealTicks = await read('mealTicks', IN_DAYS);
  return (userId) => {
    const scope = clientScope(userId);
    return {
      reminderSettings: settings(accountScope(userId)),
      scheduledWorkouts: workouts(scope),
      workoutLogs: logs(scope),
      habits: habits(scope),
      habitChecks: checks(scope),
      checkIns: checkIns(scope),
      checkInAnswers: answers(scope),
      measurements: measurements(scope),
      mealPlans: mealPlans(scope),
      mealTicks: mealTicks(scope),
    };
  };
}
