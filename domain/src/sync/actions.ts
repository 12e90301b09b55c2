import { readMessages } from '../chat/read.ts';
import { keysOf } from '../contract/keys.ts';
import { deleteOwnExercise, saveOwnExercise } from '../exercises/own.ts';
import { deleteHabit, rescheduleHabit } from '../habits/actions.ts';
import { reviseItems } from '../programs/merge.ts';
import { pauseEnrollment } from '../programs/pause.ts';
import { endEnrollment, moveWorkout, replanEnrollment, skipWorkout } from '../programs/replan.ts';
import { swapInPlan, tailorWorkout } from '../programs/tailor.ts';
import type { Action } from './action.ts';

const actions = {
  deleteHabit,
  rescheduleHabit,
  pauseEnrollment,
  replanEnrollment,
  endEnrollment,
  moveWorkout,
  skipWorkout,
  reviseItems,
  tailorWorkout,
  swapInPlan,
  saveOwnExercise,
  deleteOwnExercise,
  readMessages,
};

export type ActionName = keyof typeof actions;
export type ActionInput<Name extends ActionName> = (typeof actions)[Name]['input']['__outputType'];

export const ACTION_NAMES = keysOf(actions);

/** A declaration as the sync machinery sees it, which treats all inputs alike. */
export function actionOf(name: ActionName): Action {
  return actions[name];
}
