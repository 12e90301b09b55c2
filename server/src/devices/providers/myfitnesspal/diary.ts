import type { Readings } from '@coached/domain/devices/batch';
import { deviceWorkout } from '@coached/domain/devices/workout';
import { KILOJOULES_PER_KCAL, sumMacros } from '@coached/domain/nutrition/macros';
import type { Day } from '@coached/domain/time/day';
import { addMs, SECOND_MS, toInstant } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import type { WorkoutLog } from '@coached/domain/workouts/log';

/** Keeps entries with no time of day from being taken for each other's doubles. */
const GAP_SECONDS = 300;

export interface Amount {
  unit: string;
  value: number;
}

export interface DiaryItem {
  type: string;
  date: string;
  id?: string;
  nutritional_contents?: {
    energy?: Amount;
    protein?: number;
    carbohydrates?: number;
    fat?: number;
  };
  start_time?: string;
  duration?: number;
  energy?: Amount;
  exercise?: { description?: string };
  steps?: number;
  primary?: boolean;
}

function kcalIn(energy: Amount | undefined): number {
  return energy?.unit === 'kilojoules' ? energy.value / KILOJOULES_PER_KCAL : (energy?.value ?? 0);
}

/** Those with no time of day are laid one after another from noon. */
function workoutsIn(exercises: DiaryItem[], date: Day, timezone: string): WorkoutLog[] {
  let free = instantAt(timezone, date, '12:00');
  return exercises.map(({ id = '', start_time: start, duration = 0, energy, exercise }) => {
    const startedAt = start ? toInstant(start) : free;
    const endedAt = addMs(startedAt, duration * SECOND_MS);
    if (!start) free = addMs(endedAt, GAP_SECONDS * SECOND_MS);
    const title = exercise?.description ?? '';
    return deviceWorkout('myfitnesspal', {
      key: id,
      date,
      startedAt,
      endedAt,
      title,
      kcal: kcalIn(energy),
    });
  });
}

export function diaryReadings(items: DiaryItem[], date: Day, timezone: string): Readings {
  const ofType = (type: string): DiaryItem[] => items.filter((item) => item.type === type);
  const meals = ofType('diary_meal').map(({ nutritional_contents: meal }) => ({
    kcal: kcalIn(meal?.energy),
    proteinG: meal?.protein ?? 0,
    carbsG: meal?.carbohydrates ?? 0,
    fatG: meal?.fat ?? 0,
  }));
  const total = sumMacros(meals);
  return {
    nutritionEntries: total.kcal > 0 ? [{ date, ...total }] : [],
    dailyActivities: [
      { date, steps: ofType('steps_aggregate').find(({ primary }) => primary)?.steps },
    ],
    workoutLogs: workoutsIn(ofType('exercise'), date, timezone),
  };
}
