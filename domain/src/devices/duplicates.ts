import { groupBy, sortBy } from 'es-toolkit';
import { earlier, type Instant, later, MINUTE_MS, msBetween } from '../time/instant.ts';
import { setCount, type WorkoutLog } from '../workouts/log.ts';

const SAME_START_MS = 2 * MINUTE_MS;

interface Starts {
  add(start: Instant): void;
  hasNear(start: Instant): boolean;
}

/** The starts of one source's workouts. Two within two minutes are the same workout. */
export function createStarts(): Starts {
  const slots = new Map<number, number[]>();
  const slotOf = (start: Instant): number => Math.floor(Date.parse(start) / SAME_START_MS);
  return {
    add(start) {
      slots.set(slotOf(start), [...(slots.get(slotOf(start)) ?? []), Date.parse(start)]);
    },
    hasNear: (start) =>
      [-1, 0, 1]
        .flatMap((step) => slots.get(slotOf(start) + step) ?? [])
        .some((other) => Math.abs(other - Date.parse(start)) <= SAME_START_MS),
  };
}

function lengthMs({ startedAt, endedAt }: WorkoutLog): number {
  return msBetween(startedAt, endedAt);
}

/** Two sources' records of one activity: they start together, or one is mostly inside the other. */
export function areTwins(a: WorkoutLog, b: WorkoutLog): boolean {
  if (a.origin?.source === b.origin?.source) return false;
  if (Math.abs(msBetween(a.startedAt, b.startedAt)) <= SAME_START_MS) return true;
  const sharedMs = msBetween(later(a.startedAt, b.startedAt), earlier(a.endedAt, b.endedAt));
  return sharedMs > Math.min(lengthMs(a), lengthMs(b)) / 2;
}

/** Each activity once. What was logged here stands for it, or else the record that says most. */
export function distinctWorkouts(logs: readonly WorkoutLog[]): WorkoutLog[] {
  const hidden = new Set<WorkoutLog>();
  for (const ofDay of Object.values(groupBy(logs, ({ date }) => date))) {
    const shown: WorkoutLog[] = [];
    const ranked = sortBy(ofDay, [
      ({ origin }) => origin !== null,
      (log) => -setCount(log),
      ({ scheduledWorkoutId }) => scheduledWorkoutId === null,
      'id',
    ]);
    for (const log of ranked) {
      if (shown.some((other) => areTwins(log, other))) hidden.add(log);
      else shown.push(log);
    }
  }
  return logs.filter((log) => !hidden.has(log));
}
