import type { Exercise } from '@coached/domain/exercises/exercise';
import { clientScope, LIBRARY } from '@coached/domain/sync/scope';
import type { ExerciseStanding } from '@coached/domain/workouts/proposal';
import { achievementsOf } from '../achievements/achievements.ts';
import type { Client } from '../client.ts';
import { ownRack } from './settings.ts';

/** The user's own exercise or their plan's copy, or else the library's. */
export function findExercise(client: Client, exerciseId: string): Exercise | undefined {
  return [
    ...client.rows(clientScope(client.userId), 'exercises'),
    ...client.rows(LIBRARY, 'exercises'),
  ].find(({ id }) => id === exerciseId);
}

export function standingsOf(client: Client): (exercise: Exercise) => ExerciseStanding {
  const scope = clientScope(client.userId);
  const { records } = achievementsOf(client, scope);
  return (exercise) => ({
    exercise,
    record: records.find(({ id }) => id === exercise.id),
    trainingMaxKg:
      client.rows(scope, 'trainingMaxes').find(({ id }) => id === exercise.id)?.weightKg ??
      undefined,
    rack: ownRack(client),
  });
}
