import type { Exercise } from '@coached/domain/exercises/exercise';
import { motions } from '../motions/motions.ts';
import { animate, type Animation } from '../rig/animate.ts';
import type { Motion } from '../rig/motion.ts';
import type { Skeleton } from '../rig/skeleton.ts';
import type { Solid } from '../shapes/solid.ts';

/** All that an exercise's video shows, before anything is drawn. */
export interface Clip {
  exercise: Exercise;
  motion: Motion;
  animation: Animation;
  gearAt: (frame: Skeleton) => Solid[];
}

const byId = new Map<string, Motion>(Object.entries(motions));

export function clipOf(exercise: Exercise): Clip {
  const motion = byId.get(exercise.id);
  if (!motion) throw new Error('It has no motion');
  const animation = animate(motion);
  return {
    exercise,
    motion,
    animation,
    gearAt: (frame) => motion.gear?.flatMap((gear) => gear(frame, animation)) ?? [],
  };
}
