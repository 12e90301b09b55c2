import { addMs, type Instant, msBetween, SECOND_MS } from '../time/instant.ts';
import type { RunningWorkout } from './running.ts';

// The timer is an end instant and never a count of ticks, so it is right after a locked screen.

export function startRest(workout: RunningWorkout, seconds: number, now: Instant): RunningWorkout {
  const rest = seconds > 0 ? { endsAt: addMs(now, seconds * SECOND_MS), seconds } : null;
  return { ...workout, rest };
}

export function extendRest(workout: RunningWorkout, seconds: number): RunningWorkout {
  if (!workout.rest) return workout;
  const endsAt = addMs(workout.rest.endsAt, seconds * SECOND_MS);
  return { ...workout, rest: { endsAt, seconds: workout.rest.seconds + seconds } };
}

export function skipRest(workout: RunningWorkout): RunningWorkout {
  return { ...workout, rest: null };
}

export function restSecondsLeft({ rest }: Pick<RunningWorkout, 'rest'>, now: Instant): number {
  return rest ? Math.max(0, Math.ceil(msBetween(now, rest.endsAt) / SECOND_MS)) : 0;
}
