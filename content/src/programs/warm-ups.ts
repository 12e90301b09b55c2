import type { ExerciseId } from '../exercises/exercises.ts';
import { type Block, each, work } from './blocks.ts';

export const WARM_UP_NOTE = 'Warm up gently.';

function warmUp(...ids: ExerciseId[]): Block {
  return each(ids, '1x45/5', 0, { notes: WARM_UP_NOTE });
}

export function easyStart(id: ExerciseId): Block {
  return work(id, '1x300s', 0, { notes: WARM_UP_NOTE });
}

export const GENTLE_WARM_UP = warmUp('march', 'arm-circle', 'hip-circle');
export const WHOLE_BODY_WARM_UP = warmUp('jumping-jack', 'hip-opener', 'inchworm');
export const UPPER_BODY_WARM_UP = warmUp('shadow-boxing', 'arm-circle', 'wall-slide');
export const LOWER_BODY_WARM_UP = warmUp('heel-flick', 'knee-hug', 'hip-opener');
export const FLOOR_WARM_UP = warmUp('cat-cow', 'knee-roll');
export const WALKING_WARM_UP = warmUp('hip-circle', 'knee-hug');
export const RUNNING_WARM_UP = [...easyStart('run'), ...warmUp('leg-swing', 'heel-flick')];

export const LEG_COOL_DOWN = each(['quad-stretch', 'calf-stretch'], '1x25/5');
export const BACK_COOL_DOWN = each(['knee-to-chest-stretch', 'childs-pose'], '1x30/5');
