import { type ClientFacts, LOOK_BACK_DAYS, WEEK_DAYS } from '@coached/domain/dashboard/facts';
import { TREND_MEMORY_DAYS } from '@coached/domain/progress/series';
import type { EntityName } from '@coached/domain/sync/entities';
import { sql } from 'kysely';
import { columnOf, instantText, tableOf } from '../sync/tables.ts';

function listOf(item: string, source: string, order = ''): string {
  return `(select coalesce(json_agg(${item} ${order}), '[]') from ${source})`;
}

function objectOf(...fields: string[]): string {
  return `json_build_object(${fields.map((field) => `'${field}', ${columnOf(field)}`).join(', ')})`;
}

const OWN = 'scope = client.scope';
const IN_THREAD = 'scope = thread.id';
const SINCE = `calendar.today - ${LOOK_BACK_DAYS}`;

function within(days: number): string {
  return `date > calendar.today - ${days} and date <= calendar.today`;
}

function rowsOf(entity: EntityName, condition = 'true'): string {
  const { name, json } = tableOf(entity);
  return listOf(json, `${name} where ${OWN} and ${condition}`);
}

function lastSent(condition: string): string {
  return instantText(`max(sent_at) filter (where ${condition})`);
}

export type GatheredFacts = Omit<ClientFacts, 'window'>;

const FACTS: Record<keyof GatheredFacts, string> = {
  today: 'calendar.today',
  timezone: 'client.timezone',
  joinedAt: `(select ${instantText('started_at')} from coach_links where id = client.thread_id)`,
  planned: listOf(
    `json_build_object('date', date, 'skipped', skipped, 'done', exists(
      select from workout_logs where ${OWN} and scheduled_workout_id = workout.id offset 0
    ))`,
    `scheduled_workouts workout where ${OWN} and ${within(LOOK_BACK_DAYS)}`,
    'order by date',
  ),
  plan: `(
    select ${objectOf('title', 'week', 'weeks', 'startDate')}
    from (
      select enrollment_id, week from scheduled_workouts
      where ${OWN} and date >= calendar.today order by date limit 1
    ) next
    join enrollments on ${OWN} and id = next.enrollment_id
  )`,
  lastPlannedDate: `(select max(date) from scheduled_workouts where ${OWN})`,
  lastWorkoutDate: `(select max(date) from workout_logs where ${OWN})`,
  habits: rowsOf('habits'),
  doneChecks: listOf(
    objectOf('habitId', 'date'),
    `habit_checks where ${OWN} and done and ${within(WEEK_DAYS)}`,
  ),
  mealPlans: listOf(
    objectOf('startDate', 'endDate', 'targets', 'restTargets', 'trainingDays'),
    `meal_plans where ${OWN} and (end_date is null or end_date > ${SINCE})`,
  ),
  mealTicks: rowsOf('mealTicks', within(WEEK_DAYS)),
  foodEntries: rowsOf('foodEntries', within(WEEK_DAYS)),
  nutritionEntries: rowsOf('nutritionEntries', within(WEEK_DAYS)),
  measurements: rowsOf('measurements', within(LOOK_BACK_DAYS + TREND_MEMORY_DAYS)),
  bests: listOf(
    objectOf('kind', 'value', 'exerciseId', 'workoutLogId', 'name'),
    `personal_bests, lateral (select name from exercise_records where ${OWN} and id = exercise_id) lift
     where ${OWN} and ${within(WEEK_DAYS)}`,
    'order by achieved_at desc, kind desc, id',
  ),
  shortLifts: listOf(
    objectOf('id', 'name', 'missStreak'),
    `exercise_records where ${OWN} and miss_streak > 0 and last_started_at > ${SINCE}`,
    'order by last_started_at desc, id',
  ),
  answers: listOf(
    objectOf('id', 'title', 'date'),
    `check_in_answers where ${OWN} and date > ${SINCE}`,
    'order by date desc, version desc',
  ),
  thread: `(
    select json_build_object(
      'unread', (
        select count(*) from messages
        where ${IN_THREAD} and sender_id <> client.coach_id and read_at is null
      ),
      'asked', (array_agg(text order by sent_at desc) filter (where sender_id <> client.coach_id))[1],
      'askedAt', ${lastSent('sender_id <> client.coach_id')},
      'filmedAt', ${lastSent('sender_id <> client.coach_id and video_key is not null')},
      'answeredAt', ${lastSent('sender_id = client.coach_id')},
      'topicIds', coalesce(
        json_agg(topic -> 'id') filter (where sender_id = client.coach_id and topic is not null), '[]'
      )
    )
    from messages where ${IN_THREAD} and sent_at > ${SINCE}
  )`,
};

/** SQL for one client's facts, given `client` (their profile), `thread` (its scope) and `calendar`. */
export const CLIENT_FACTS = sql.raw(
  `json_build_object(${Object.entries(FACTS)
    .map(([name, value]) => `'${name}', ${value}`)
    .join(', ')})`,
);
