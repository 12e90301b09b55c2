import { type Instant, secondsBetween } from '../../time/instant.ts';
import { obstacleTo } from './checks.ts';
import { countdownFrom, secondsLeft, stopCountdown, turnSeconds } from './countdown.ts';
import { nextTurn } from './order.ts';
import { type Countdown, locate, type RunningWorkout, type Turn, withSet } from './workout.ts';

const WARMUP_REST_SECONDS = 60;

/** How long a set took: by its own countdown, or since its rest ended, or else by estimate. */
function secondsTaken(turn: Turn, countdown: Countdown | null, now: Instant): number {
  if (countdown?.setId !== turn.set.id) return turnSeconds(turn);
  return countdown.phase === 'work'
    ? countdown.seconds - secondsLeft(countdown, now)
    : Math.max(0, secondsBetween(countdown.endsAt, now));
}

function restSecondsBetween(turn: Turn, next: Turn, taken: number): number {
  const { restSeconds, everySeconds } = turn.owner.prescription;
  if (next.set.kind === 'drop') return 0;
  if (turn.set.kind === 'warmup') return Math.min(restSeconds, WARMUP_REST_SECONDS);
  return everySeconds === undefined ? restSeconds : Math.max(0, everySeconds - taken);
}

/** Logs a set, opens the exercise of the set that `findNext` names, and starts the rest before it. */
export function completeTurn(
  workout: RunningWorkout,
  turn: Turn,
  now: Instant,
  findNext = nextTurn,
): RunningWorkout {
  const ticked = withSet(stopCountdown(workout, now), turn.set.id, () => ({ doneAt: now }));
  const next = workout.mode === 'correction' ? undefined : findNext(ticked, turn.set.id);
  if (!next) return { ...ticked, openId: turn.owner.prescription.id };
  const seconds = restSecondsBetween(turn, next, secondsTaken(turn, workout.countdown, now));
  return {
    ...ticked,
    openId: next.owner.prescription.id,
    countdown: countdownFrom(now, seconds, 'rest', next.set.id),
  };
}

/** Ticks a set that can be logged, or takes the tick back. */
export function toggleSet(workout: RunningWorkout, setId: string, now: Instant): RunningWorkout {
  const turn = locate(workout, setId);
  if (!turn) return workout;
  const { doneAt } = turn.set;
  if (!doneAt) return obstacleTo(turn) ? workout : completeTurn(workout, turn, now);
  const { countdown } = workout;
  const isOwnRest = countdown && secondsBetween(doneAt, countdown.endsAt) === countdown.seconds;
  return {
    ...withSet(workout, setId, () => ({ doneAt: null })),
    countdown: isOwnRest ? null : countdown,
  };
}
