import type { Exercise } from '@coached/domain/exercises/exercise';
import type { ScheduledWorkout } from '@coached/domain/programs/enrollment';
import { estimatedMinutes } from '@coached/domain/programs/prescription';
import { createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { type Day, daysBetween } from '@coached/domain/time/day';
import { addMs, MINUTE_MS } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { completedIds, type WorkoutLog } from '@coached/domain/workouts/log';
import { beginWorkout, toLog } from '@coached/domain/workouts/running';
import { readRows } from '@coached/server/sync/read';
import { v7 as newId } from 'uuid';
import { commit, type Demo, type Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';
import { perform } from './performance.ts';

/** Whether and how a member trained on a day follows from the two alone, so every start agrees. */
function train(
  member: Member,
  workout: ScheduledWorkout,
  date: Day,
  exercises: Exercise[],
): WorkoutLog[] {
  const daysTrained = daysBetween(member.joinedOn, date);
  const random = seededRandom(`${member.name} ${daysTrained}`);
  if (!random.chance(member.diligence)) return [];
  const now = addMs(
    instantAt(member.timezone, date, workout.time),
    random.integer(-40, 40) * MINUTE_MS,
  );
  const running = beginWorkout(workout, {
    id: newId(),
    now,
    today: date,
    exerciseOf: (exerciseId) => exercises.find(({ id }) => id === exerciseId),
    lastSetsOf: () => [],
  });
  for (const { exercise, sets } of running.exercises) {
    for (const set of sets) {
      set.values = perform(exercise, set.values, { ...member, daysTrained, random });
      set.doneAt = now;
    }
  }
  return [
    toLog(
      running,
      addMs(now, (estimatedMinutes(workout.items) + random.integer(-3, 9)) * MINUTE_MS),
    ),
  ];
}

async function catchUp({ services }: Demo, member: Member): Promise<void> {
  const scope = clientScope(member.id);
  const exercises = await readRows(services.db, scope, 'exercises');
  const done = completedIds(await readRows(services.db, scope, 'workoutLogs'));
  const logs = (await readRows(services.db, scope, 'scheduledWorkouts')).flatMap((workout) =>
    workout.date && workout.date < member.today && !done.has(workout.id)
      ? train(member, workout, workout.date, exercises)
      : [],
  );
  const inOrder = logs.toSorted((a, b) => a.startedAt.localeCompare(b.startedAt));
  await commit(
    services,
    scope,
    inOrder.map((log) => createRow('workoutLogs', log)),
  );
}

export async function logWorkouts(demo: Demo): Promise<void> {
  await Promise.all(demo.members.map((member) => catchUp(demo, member)));
}
