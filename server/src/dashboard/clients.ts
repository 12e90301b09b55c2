import type { DashboardClient } from '@coached/domain/dashboard/routes';
import {
  adherencePercent,
  adherenceWindow,
  dayMark,
  type PlannedDay,
} from '@coached/domain/programs/adherence';
import { type Day, dayIn } from '@coached/domain/time/day';
import { memoize } from 'es-toolkit';
import { sql } from 'kysely';
import type { Services } from '../services.ts';

type Gathered = Omit<DashboardClient, 'days' | 'adherencePercent'> & { planned: PlannedDay[] };

export async function dashboardClients(
  { db, clock }: Services,
  coachId: string,
): Promise<DashboardClient[]> {
  const windowOf = memoize((today: Day) => adherenceWindow(today));
  const zones = await db
    .selectFrom('profiles')
    .select('timezone')
    .distinct()
    .where('coachId', '=', coachId)
    .execute();
  const calendars = zones.map(({ timezone }) => {
    const today = dayIn(timezone, clock());
    return { timezone, today, first: windowOf(today)[0] };
  });

  const { rows } = await sql<Gathered>`
    select client.id, client.display_name, client.picture_key, calendar.today,
      (
        select coalesce(json_agg(json_build_object('date', workout.date, 'done', exists(
          select from workout_logs
          where scope = workout.scope and scheduled_workout_id = workout.id offset 0
        ))), '[]')
        from scheduled_workouts workout
        where workout.scope = client.scope and workout.date between calendar.first and calendar.today
      ) as planned,
      (
        select json_build_object(
          'title', plan.title, 'week', next.week, 'weeks', plan.weeks, 'startDate', plan.start_date
        )
        from (
          select enrollment_id, week from scheduled_workouts
          where scope = client.scope and date >= calendar.today
          order by date limit 1
        ) next
        join enrollments plan on plan.scope = client.scope and plan.id = next.enrollment_id
      ) as plan,
      (select max(date) from workout_logs where scope = client.scope) as last_workout_date,
      (
        select count(*) from messages
        where scope = 'thread:' || client.thread_id and sender_id <> client.coach_id and read_at is null
      ) as unread
    from profiles client
    join json_to_recordset(${JSON.stringify(calendars)})
      as calendar(timezone text, today date, first date) using (timezone)
    where client.coach_id = ${coachId}
    order by lower(client.display_name), client.id`.execute(db);

  return rows.map(({ planned, ...client }) => ({
    ...client,
    days: windowOf(client.today).map((date) => dayMark(planned, date, client.today)),
    adherencePercent: adherencePercent(planned, windowOf(client.today)),
  }));
}
