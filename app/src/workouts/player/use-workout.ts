import { changeWorkout, runningWorkout } from '@coached/client/workouts/player';
import type { Instant } from '@coached/domain/time/instant';
import { secondsLeft } from '@coached/domain/workouts/running/countdown';
import type {
  Countdown,
  RunningExercise,
  RunningWorkout,
} from '@coached/domain/workouts/running/workout';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createContext, use, useCallback, useRef } from 'react';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { useClock } from '../../time/use-clock.ts';
import { useAttempt } from '../../ui/use-attempt.ts';

const LOOK_EVERY_MS = 250;

/** The draft that the player's parts work on: the running workout, or a log being corrected. */
export const WorkoutContext = createContext(runningWorkout);

/**
 * Part of the workout. Each write is parsed afresh from storage, so whatever is unchanged is given
 * its earlier identity, and a tick renders only what it changed.
 */
export function useWorkout<Part>(select: (workout: RunningWorkout) => Part): Part | undefined {
  const draft = use(WorkoutContext);
  const earlier = useRef<Part>(undefined);
  return useSelected((client) => {
    const workout = client.draft(draft);
    earlier.current = replaceEqualDeep(earlier.current, workout && select(workout));
    return earlier.current;
  });
}

export function useRunningExercise<Part>(
  itemId: string,
  select: (running: RunningExercise) => Part,
): Part | undefined {
  return useWorkout(({ exercises }) => {
    const running = exercises.find(({ prescription }) => prescription.id === itemId);
    return running && select(running);
  });
}

type Change = (workout: RunningWorkout, now: Instant) => RunningWorkout;

export function useStore(): (change: Change) => Promise<void> {
  const client = useClient();
  const draft = use(WorkoutContext);
  return useCallback(
    (change) => changeWorkout(client, draft, (workout) => change(workout, client.now())),
    [client, draft],
  );
}

/** Gives the function through which every tap and keystroke of a workout is stored. */
export function useChange(): (change: Change) => void {
  const store = useStore();
  const attempt = useAttempt();
  return useCallback((change) => attempt(store(change)), [attempt, store]);
}

export function useSecondsLeft(countdown: Countdown | null | undefined): number {
  return useClock(LOOK_EVERY_MS, (now) => secondsLeft(countdown, now));
}
