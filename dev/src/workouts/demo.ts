import type { Exercise } from '@coached/domain/exercises/exercise';
import type { ScheduledWorkout } from '@coached/domain/programs/enrollment';
import { estimatedMinutes } from '@coached/domain/programs/prescription';
import { createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { type Day, daysBetween } from '@coached/domain/time/day';
import { addMs, MINUTE_MS } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { completedIds, type WorkoutLog } from '@coached/domain/workouts/log';
import { USUAL_RACKS } from '@coached/domain/workouts/rack';
import { beginWorkout } from '@coached/domain/workouts/running/begin';
import { toLog } from '@coached/domain/workouts/running/logging';
import { withShares } from '@coached/domain/workouts/running/sets';
import { isWorking } from '@coached/domain/workouts/set';
import { readRows } from '@coached/server/sync/read';
import { v7 as newId } from 'uuid';
import { commit, type Demo, type Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';
import { perform } from './performance.ts';

const NOTES = [
  'Felt strong today.',
  'Slept badly, so the last sets were slow.',
  'Gym was busy; long rests.',
];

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
  const rack = USUAL_RACKS[member.units ?? 'metric'];
  const running = beginWorkout(
    { ...workout, scheduledWorkoutId: workout.id },
    {
      id: newId(),
      now,
      today: date,
      logs: [],
      standingAt(exerciseId) {
        const exercise = exercises.find(({ id }) => id === exerciseId);
        return exercise && { exercise, record: undefined, trainingMaxKg: undefined, rack };
      },
    },
  );
  for (const each of running.exercises) {
    for (const set of each.sets.filter(isWorking))
      set.values = perform(each.exercise, set.values, { ...member, daysTrained, random });
    each.sets = withShares(each.sets, each.exercise, rack).map((set) => ({ ...set, doneAt: now }));
  }
  const minutes = estimatedMinutes(workout.items) + random.integer(-3, 9);
  const note = random.chance(0.25) ? (random.pick(NOTES) ?? '') : '';
  return [
    { ...toLog(running, addMs(now, minutes * MINUTE_MS)), effort: random.integer(2, 4), note },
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

const INTERVAL = { sets: 3, targetSeconds: 30, restSeconds: 15, group: 'circuit' };

/** Gives the first member a routine to follow along with, a pinned note and a training max. */
async function settleIn({ services, members: [first] }: Demo): Promise<void> {
  const scope = first && clientScope(first.id);
  if (!scope || (await readRows(services.db, scope, 'trainingMaxes')).length > 0) return;
  const items = ['push-up', 'walking-lunge', 'plank'].map((id) => ({
    ...INTERVAL,
    id,
    exerciseId: id,
  }));
  await commit(services, scope, [
    createRow('routines', { id: 'hotel', title: 'Hotel room circuit', items }),
    createRow('exerciseNotes', { id: 'back-squat', note: 'Hooks at 9, safety bars at 4.' }),
    createRow('trainingMaxes', { id: 'back-squat', weightKg: 70 }),
  ]);
}

export async function logWorkouts(demo: Demo): Promise<void> {
  await settleIn(demo);
  await Promise.all(demo.members.map((member) => catchUp(demo, member)));
}
