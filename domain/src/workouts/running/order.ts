import { sortBy } from 'es-toolkit';
import { blocksOf } from '../../programs/prescription.ts';
import { isWorking } from '../set.ts';
import type { RunningExercise, RunningWorkout, Turn } from './workout.ts';

export function runningBlocks(exercises: readonly RunningExercise[]): RunningExercise[][] {
  return blocksOf(exercises, ({ prescription }) => prescription.group);
}

/** A block's sets as they are done: the warm-ups, then round by round. A drop stays with its set. */
function turnsOf(block: readonly RunningExercise[]): Turn[] {
  const turns = block.flatMap((owner) => {
    let round = 0;
    return owner.sets.map((set) => ({ owner, set, round: isWorking(set) ? ++round : round }));
  });
  return sortBy(turns, ['round']);
}

function isWaiting({ set }: Turn): boolean {
  return set.doneAt === null;
}

function after(turns: readonly Turn[], setId: string | undefined): Turn[] {
  return turns.slice(turns.findIndex(({ set }) => set.id === setId) + 1);
}

/** The first set left to do after this one, or with none given, in the whole workout. */
export function turnAfter({ exercises }: RunningWorkout, setId?: string): Turn | undefined {
  return after(runningBlocks(exercises).flatMap(turnsOf), setId).find(isWaiting);
}

/** Where a tick leads. Sets can be done in any order, so it comes back for those passed over. */
export function nextTurn(workout: RunningWorkout, setId: string): Turn | undefined {
  const own =
    runningBlocks(workout.exercises)
      .map(turnsOf)
      .find((turns) => turns.some(({ set }) => set.id === setId)) ?? [];
  // A warm-up is of no use once the work has begun.
  const isOwed = (turn: Turn): boolean => isWaiting(turn) && turn.set.kind !== 'warmup';
  return (
    after(own, setId).find(isWaiting) ??
    own.find(isOwed) ??
    turnAfter(workout, setId) ??
    runningBlocks(workout.exercises).flatMap(turnsOf).find(isOwed)
  );
}

/** The exercise that the lifter opened or was led to, or else the first with a set left to do. */
export function currentExercise(workout: RunningWorkout): RunningExercise | undefined {
  const { exercises, openId } = workout;
  return (
    exercises.find(({ prescription }) => prescription.id === openId) ??
    turnAfter(workout)?.owner ??
    exercises[0]
  );
}

export function openExercise(workout: RunningWorkout, openId: string): RunningWorkout {
  return { ...workout, openId };
}
