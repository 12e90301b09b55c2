import { intersection, orderBy } from 'es-toolkit';
import type { Exercise } from './exercise.ts';

function likeness(to: Exercise, other: Exercise): number {
  const shared = intersection(to.muscleGroups, other.muscleGroups).length;
  const isNamed = [...to.easierIds, ...to.harderIds].includes(other.id);
  const isSamePattern = to.pattern !== null && to.pattern === other.pattern;
  if (!isNamed && !isSamePattern && (shared === 0 || to.measure !== other.measure)) return 0;
  return (
    (isSamePattern ? 10 : 0) + (isNamed ? 5 : 0) + shared * 2 + (to.load === other.load ? 1 : 0)
  );
}

/** Exercises that do the same job with the equipment at hand, the most alike first. */
export function likeExercises(
  to: Exercise,
  among: readonly Exercise[],
  missingEquipment: readonly Exercise['equipment'][],
): Exercise[] {
  const like = among.filter(
    (other) =>
      other.id !== to.id && !missingEquipment.includes(other.equipment) && likeness(to, other) > 0,
  );
  return orderBy(like, [(other) => likeness(to, other), 'name'], ['desc', 'asc']);
}
