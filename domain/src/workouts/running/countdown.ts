import { workSeconds } from '../../programs/prescription.ts';
import { addMs, type Instant, msBetween, SECOND_MS } from '../../time/instant.ts';
import { obstacleTo } from './checks.ts';
import { type Countdown, locate, type RunningWorkout, type Turn, withSet } from './workout.ts';

export function countdownFrom(
  start: Instant,
  seconds: number,
  phase: Countdown['phase'],
  setId: string,
): Countdown {
  return { phase, setId, seconds, endsAt: addMs(start, seconds * SECOND_MS), pausedAt: null };
}

export function secondsLeft(countdown: Countdown | null | undefined, now: Instant): number {
  if (!countdown) return 0;
  return Math.max(0, Math.ceil(msBetween(countdown.pausedAt ?? now, countdown.endsAt) / SECOND_MS));
}

export function extendCountdown(workout: RunningWorkout, seconds: number): RunningWorkout {
  const { countdown } = workout;
  if (!countdown) return workout;
  const endsAt = addMs(countdown.endsAt, seconds * SECOND_MS);
  return { ...workout, countdown: { ...countdown, endsAt, seconds: countdown.seconds + seconds } };
}

export function togglePause(workout: RunningWorkout, now: Instant): RunningWorkout {
  const { countdown } = workout;
  if (!countdown) return workout;
  const { pausedAt, endsAt } = countdown;
  const timing = pausedAt
    ? { pausedAt: null, endsAt: addMs(now, msBetween(pausedAt, endsAt)) }
    : { pausedAt: now };
  return { ...workout, countdown: { ...countdown, ...timing } };
}

/** How long a set takes, with both its sides: its time, or else an estimate. */
export function turnSeconds({ owner, set }: Turn): number {
  const { reps, seconds, distanceMeters } = set.values;
  return workSeconds({
    targetReps: reps,
    targetSeconds: seconds,
    targetMeters: distanceMeters,
    perSide: owner.prescription.perSide,
  });
}

export function timeSet(workout: RunningWorkout, setId: string, now: Instant): RunningWorkout {
  const turn = locate(workout, setId);
  return turn && !obstacleTo(turn)
    ? { ...workout, countdown: countdownFrom(now, turnSeconds(turn), 'work', setId) }
    : workout;
}

/** A timed set that is cut short keeps the time that it lasted. One that ran out keeps its own. */
export function stopCountdown(workout: RunningWorkout, now: Instant): RunningWorkout {
  const { countdown } = workout;
  const stopped = { ...workout, countdown: null };
  const owner = locate(workout, countdown?.setId)?.owner;
  const left = secondsLeft(countdown, now);
  if (countdown?.phase !== 'work' || owner?.exercise.measure !== 'time' || left === 0)
    return stopped;
  const seconds = Math.round((countdown.seconds - left) / (owner.prescription.perSide ? 2 : 1));
  return seconds > 0
    ? withSet(stopped, countdown.setId, ({ values }) => ({ values: { ...values, seconds } }))
    : stopped;
}
