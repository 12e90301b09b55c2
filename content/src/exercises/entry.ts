import type { Exercise } from '@coached/domain/exercises/exercise';
import { bundledKey } from '@coached/domain/media/bundled';

export type ExerciseEntry = Omit<Exercise, 'id' | 'videoKey' | 'posterKey'> & { hasClip?: true };

export function toExercise(id: string, { hasClip, ...entry }: ExerciseEntry): Exercise {
  return {
    id,
    ...entry,
    videoKey: hasClip ? bundledKey(`${id}.mp4`) : null,
    posterKey: hasClip ? bundledKey(`${id}.jpg`) : null,
  };
}
