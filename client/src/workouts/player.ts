import { clientScope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { beginWorkout, type WorkoutOutline } from '@coached/domain/workouts/running/begin';
import { toLog } from '@coached/domain/workouts/running/logging';
import type { RunningWorkout } from '@coached/domain/workouts/running/workout';
import { loadForReplay } from '../achievements/replay.ts';
import type { Client } from '../client.ts';
import { defineDraft, type Draft } from '../store/drafts.ts';
import { findExercise, standingsOf } from './standings.ts';

export const runningWorkout = defineDraft<RunningWorkout>('running-workout');

/** The workout as it would begin now, with its proposals. */
export function prepareWorkout(
  client: Client,
  outline: WorkoutOutline,
  today: Day,
): RunningWorkout {
  const standingAt = standingsOf(client);
  return beginWorkout(outline, {
    id: client.newId(),
    now: client.now(),
    today,
    logs: client.rows(clientScope(client.userId), 'workoutLogs'),
    standingAt(exerciseId) {
      const exercise = findExercise(client, exerciseId);
      return exercise && standingAt(exercise);
    },
  });
}

/** Does nothing while another workout is running. */
export async function startWorkout(
  client: Client,
  outline: WorkoutOutline,
  today: Day,
): Promise<void> {
  await loadForReplay(client, clientScope(client.userId));
  await client.command(async (command) => {
    if (await command.readDraft(runningWorkout)) return;
    command.setDraft(runningWorkout, prepareWorkout(client, outline, today));
  });
}

export function changeWorkout(
  client: Client,
  draft: Draft<RunningWorkout>,
  change: (workout: RunningWorkout) => RunningWorkout,
): Promise<void> {
  return client.command(async (command) => {
    const workout = await command.readDraft(draft);
    if (workout) command.setDraft(draft, change(workout));
  });
}

/** The log is queued and the running workout removed together, so there is always exactly one. */
export function finishWorkout(client: Client): Promise<void> {
  return client.command(async (command) => {
    const workout = await command.readDraft(runningWorkout);
    if (!workout) return;
    command.create(clientScope(client.userId), 'workoutLogs', toLog(workout, client.now()));
    command.setDraft(runningWorkout, undefined);
  });
}

export function discardWorkout(client: Client, draft = runningWorkout): Promise<void> {
  return client.command((command) => command.setDraft(draft, undefined));
}
