import { clientScope } from '@coached/domain/sync/scope';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { fromLog, loggedExercises } from '@coached/domain/workouts/running/logging';
import type { RunningWorkout } from '@coached/domain/workouts/running/workout';
import type { Client } from '../client.ts';
import { defineDraft, type Draft } from '../store/drafts.ts';
import { findExercise } from './standings.ts';

/** A log's sets while they are being corrected. Half-typed numbers must not reach its bests. */
export function correctionOf(logId: string): Draft<RunningWorkout> {
  return defineDraft(`correction:${logId}`);
}

/** A correction that was left unsaved is taken up again. */
export function beginCorrection(client: Client, log: WorkoutLog): Promise<void> {
  return client.command(async (command) => {
    if (await command.readDraft(correctionOf(log.id))) return;
    command.setDraft(
      correctionOf(log.id),
      fromLog(log, (id) => findExercise(client, id)),
    );
  });
}

export function saveCorrection(client: Client, logId: string): Promise<void> {
  return client.command(async (command) => {
    const workout = await command.readDraft(correctionOf(logId));
    if (!workout) return;
    command.edit(clientScope(client.userId), 'workoutLogs', logId, {
      exercises: loggedExercises(workout),
    });
    command.setDraft(correctionOf(logId), undefined);
  });
}
