import type { Exercise } from '@coached/domain/exercises/exercise';
import { bundledKey } from '@coached/domain/media/bundled';
import { omit } from 'es-toolkit';

const MAX_HARDER = 4;

export interface ExerciseEntry extends Omit<
  Exercise,
  'id' | 'harderIds' | 'videoKey' | 'posterKey'
> {
  /** A bodyweight exercise that still takes a bar, a box or the like. */
  needsApparatus?: true;
  /** A whole set on one side and then the other, or a change of side with each rep. */
  sides?: 'inTurn' | 'alternating';
}

/** An exercise's harder alternatives are those that name it as an easier one. */
export function toExercises(entries: Record<string, ExerciseEntry>): Exercise[] {
  const all = Object.entries(entries);
  return all.map(([id, entry]) => ({
    id,
    ...omit(entry, ['needsApparatus', 'sides']),
    harderIds: all
      .flatMap(([other, { easierIds }]) => (easierIds.includes(id) ? other : []))
      .slice(0, MAX_HARDER),
    videoKey: bundledKey(`${id}.mp4`),
    posterKey: bundledKey(`${id}.jpg`),
  }));
}
