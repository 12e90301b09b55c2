import type { ScheduledWorkout } from '@coached/domain/programs/enrollment';
import { clientScope } from '@coached/domain/sync/scope';
import type { Day } from '@coached/domain/time/day';
import { beginWorkout, type RunningWorkout, toLog } from '@coached/domain/workouts/running';
import { achievementsOf } from '../achievements/achievements.ts';
import type { Client } from '../client.ts';
import { defineDraft } from '../store/drafts.ts';

export const runningWorkout = defineDraft<RunningWorkout>('running-workout');

/** Does nothing while another workout is running. */
export function startWorkout(
  client: Client,
  scheduled: ScheduledWorkout,
  today: Day,
): Promise<void> {
  return client.command(async (command) => {
    if (await command.readDraft(runningWorkout)) return;
    const scope = clientScope(client.userId);
    const { records } = achievementsOf(client, scope);
    const workout = beginWorkout(scheduled, {
      id: client.newId(),
      now: client.now(),
      today,
      exerciseOf: (exerciseId) =>
        client.rows(scope, 'exercises').find(({ id }) => id === exerciseId),
      lastSetsOf: (exerciseId) => records.find(({ id }) => id === exerciseId)?.lastSets ?? [],
    });
    command.setDraft(runningWorkout, workout);
  });
}

export function changeWorkout(
  client: Client,
  change: (workout: RunningWorkout) => RunningWorkout,
): Promise<void> {
  return client.command(async (command) => {
    const workout = await command.readDraft(runningWorkout);
    if (workout) command.setDraft(runningWorkout, change(workout));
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

export function discardWorkout(client: Client): Promise<void> {
  return client.command((command) => command.setDraft(runningWorkout, undefined));
}
