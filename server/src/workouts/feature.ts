import { updateBests } from '../achievements/bests.ts';
import type { Feature } from '../feature.ts';

export const workouts: Feature = {
  effects: { workoutLogs: updateBests },
};
