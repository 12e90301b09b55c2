import { type Instant, secondsBetween } from '../../time/instant.ts';
import { blockTerm } from '../terms.ts';
import { obstacleTo } from './checks.ts';
import { countdownFrom, secondsLeft, togglePause, turnSeconds } from './countdown.ts';
import { currentExercise, runningBlocks, turnAfter } from './order.ts';
import { completeTurn } from './tick.ts';
import { locate, type RunningWorkout, type Turn } from './workout.ts';

const GET_READY_SECONDS = 10;
/** A countdown that ended longer ago than this was not being followed. */
const AWAY_SECONDS = 90;

/** Whether enough of a workout runs against the clock for it to be followed hands-free. */
export function canFollowAlong({ exercises, isMeantToFollow }: RunningWorkout): boolean {
  const paced = runningBlocks(exercises).flatMap((block) =>
    blockTerm(block.length) === 'circuit'
      ? block
      : block.filter(
          ({ exercise, prescription }) => exercise.measure === 'time' || prescription.everySeconds,
        ),
  );
  return isMeantToFollow || paced.length * 2 > exercises.length;
}

function getReady(workout: RunningWorkout, turn: Turn | undefined, now: Instant): RunningWorkout {
  if (!turn) return { ...workout, countdown: null };
  return {
    ...workout,
    openId: turn.owner.prescription.id,
    countdown: countdownFrom(now, GET_READY_SECONDS, 'rest', turn.set.id),
  };
}

export function followAlong(workout: RunningWorkout, now: Instant): RunningWorkout {
  const waiting = currentExercise(workout)?.sets.find(({ doneAt }) => !doneAt);
  return getReady(
    { ...workout, mode: 'followAlong' },
    locate(workout, waiting?.id) ?? turnAfter(workout),
    now,
  );
}

export function showList(workout: RunningWorkout): RunningWorkout {
  return { ...workout, mode: 'list', countdown: null };
}

/** Ends the step in progress: a rest gives way to its set, and a set is logged. */
export function endStep(workout: RunningWorkout, at: Instant): RunningWorkout {
  const turn = locate(workout, workout.countdown?.setId);
  if (!turn || obstacleTo(turn)) return getReady(workout, turnAfter(workout, turn?.set.id), at);
  if (workout.countdown?.phase === 'work') {
    const logged = completeTurn(workout, turn, at, turnAfter);
    return logged.countdown?.seconds === 0 ? endStep(logged, at) : logged;
  }
  // In an EMOM, reps have the whole minute.
  const { exercise, prescription } = turn.owner;
  const seconds = (exercise.measure !== 'time' && prescription.everySeconds) || turnSeconds(turn);
  return { ...workout, countdown: countdownFrom(at, seconds, 'work', turn.set.id) };
}

/** Passes over a rest, or over a set without logging it. */
export function skipStep(workout: RunningWorkout, now: Instant): RunningWorkout {
  const { countdown } = workout;
  if (!countdown) return workout;
  return countdown.phase === 'rest'
    ? endStep(workout, now)
    : getReady(workout, turnAfter(workout, countdown.setId), now);
}

/** Takes every step that is due. After an absence it pauses, so that it logs nothing undone. */
export function catchUp(workout: RunningWorkout, now: Instant): RunningWorkout {
  const { mode, countdown } = workout;
  if (mode !== 'followAlong' || !countdown || countdown.pausedAt || secondsLeft(countdown, now) > 0)
    return workout;
  const { endsAt } = countdown;
  const stepped = endStep(workout, endsAt);
  return secondsBetween(endsAt, now) > AWAY_SECONDS
    ? togglePause(stepped, endsAt)
    : catchUp(stepped, now);
}
