import { sleepByDay } from '@coached/domain/activity/sleep';
import type { Readings } from '@coached/domain/devices/batch';
import { deviceWorkout } from '@coached/domain/devices/workout';
import { type Day, toDay } from '@coached/domain/time/day';
import { toInstant } from '@coached/domain/time/instant';
import { capitalize, lowerCase, sortBy } from 'es-toolkit';
import { dayAtOffset } from '../time.ts';

// The Google Health API writes 64-bit integers as strings, and offsets as "-18000s".

interface Interval {
  startTime: string;
  startUtcOffset?: string;
  endTime: string;
  endUtcOffset?: string;
}

interface Sampled {
  sampleTime: { physicalTime: string; utcOffset?: string };
}

interface RolledUp {
  civilStartTime: { date: { year: number; month: number; day: number } };
}

export interface StepsPoint extends RolledUp {
  steps?: { countSum?: string };
}

export interface FoodPoint extends RolledUp {
  nutritionLog?: {
    energy?: { kcalSum?: number };
    totalCarbohydrate?: { gramsSum?: number };
    totalFat?: { gramsSum?: number };
    nutrients?: { nutrient: string; quantity?: { gramsSum?: number } }[];
  };
}

export interface SleepPoint {
  sleep: { interval: Interval; summary?: { minutesAsleep?: string } };
}

export interface ExercisePoint {
  dataPointName: string;
  exercise: {
    interval: Interval;
    exerciseType?: string;
    displayName?: string;
    metricsSummary?: { caloriesKcal?: number; distanceMillimeters?: number | string };
  };
}

export interface BodyPoint {
  weight?: Sampled & { weightGrams: number };
  bodyFat?: Sampled & { percentage: number };
}

function dayOf(time: string, offset = '0s'): Day {
  return dayAtOffset(toInstant(time), Number.parseFloat(offset));
}

export function stepsIn(points: StepsPoint[]): Readings {
  return {
    dailyActivities: points.flatMap(({ civilStartTime, steps }) =>
      steps?.countSum === undefined
        ? []
        : { date: toDay(civilStartTime.date), steps: Number(steps.countSum) },
    ),
  };
}

export function foodIn(points: FoodPoint[]): Readings {
  return {
    nutritionEntries: points.flatMap(({ civilStartTime, nutritionLog: food }) => {
      if (!food?.energy?.kcalSum) return [];
      const protein = food.nutrients?.find(({ nutrient }) => nutrient === 'PROTEIN');
      return {
        date: toDay(civilStartTime.date),
        kcal: food.energy.kcalSum,
        proteinG: protein?.quantity?.gramsSum ?? 0,
        carbsG: food.totalCarbohydrate?.gramsSum ?? 0,
        fatG: food.totalFat?.gramsSum ?? 0,
      };
    }),
  };
}

export function sleepIn(points: SleepPoint[]): Readings {
  const sleeps = points.map(({ sleep: { interval, summary } }) => ({
    date: dayOf(interval.endTime, interval.endUtcOffset),
    seconds: Number(summary?.minutesAsleep ?? 0) * 60,
  }));
  return { dailyActivities: sleepByDay(sleeps) };
}

export function exerciseIn(points: ExercisePoint[]): Readings {
  return {
    workoutLogs: points.map(
      ({ dataPointName, exercise: { interval, metricsSummary, ...exercise } }) =>
        deviceWorkout('fitbit', {
          key: dataPointName.replace(/.*\//, ''),
          date: dayOf(interval.startTime, interval.startUtcOffset),
          startedAt: toInstant(interval.startTime),
          endedAt: toInstant(interval.endTime),
          title: exercise.displayName || capitalize(lowerCase(exercise.exerciseType ?? '')),
          kcal: metricsSummary?.caloriesKcal,
          distanceMeters: Number(metricsSummary?.distanceMillimeters ?? 0) / 1000,
        }),
    ),
  };
}

/** Oldest first, so that a day's last weigh-in stands. */
export function bodyIn(points: BodyPoint[]): Readings {
  const readings = points.flatMap(({ weight, bodyFat }) => {
    const time = (weight ?? bodyFat)?.sampleTime;
    if (!time) return [];
    return {
      takenAt: toInstant(time.physicalTime),
      date: dayOf(time.physicalTime, time.utcOffset),
      weightKg: weight && weight.weightGrams / 1000,
      bodyFatPct: bodyFat?.percentage,
    };
  });
  return { measurements: sortBy(readings, ['takenAt']) };
}
