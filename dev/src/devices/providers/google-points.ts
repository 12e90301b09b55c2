import { crc32 } from 'node:zlib';
import type { Day } from '@coached/domain/time/day';
import { compact, sumBy } from 'es-toolkit';
import { type LivedDay, momentOf } from '../days.ts';

export function civilDate(date: Day): object {
  const [year, month, day] = date.split('-').map(Number);
  return { date: { year, month, day } };
}

/** A day's single records, by the type's name in a path. */
export function googlePoints(
  day: LivedDay,
  timezone: string,
): Record<string, (object & { id: number })[]> {
  const { date, sleepMinutes, weightKg, bodyFatPct, runs = [] } = day;
  const id = crc32(date);
  function interval(time: string, fromMinutes: number, toMinutes: number): object {
    const [start, end] = [
      momentOf(timezone, date, time, fromMinutes),
      momentOf(timezone, date, time, toMinutes),
    ];
    return {
      startTime: start.iso,
      startUtcOffset: `${start.offsetSeconds}s`,
      endTime: end.iso,
      endUtcOffset: `${end.offsetSeconds}s`,
    };
  }
  const weighed = momentOf(timezone, date, '07:10');
  const sampleTime = { physicalTime: weighed.iso, utcOffset: `${weighed.offsetSeconds}s` };
  return {
    sleep: compact([sleepMinutes]).map((minutes) => ({
      id,
      sleep: {
        interval: interval('07:00', -minutes - 15, 0),
        type: 'STAGES',
        summary: { minutesAsleep: String(minutes) },
      },
    })),
    exercise: runs.map((run) => ({
      id: run.id,
      exercise: {
        interval: interval(run.time, 0, run.minutes),
        exerciseType: 'RUNNING',
        displayName: 'Run',
        activeDuration: `${run.minutes * 60}s`,
        metricsSummary: { caloriesKcal: run.kcal, distanceMillimeters: run.meters * 1000 },
      },
    })),
    weight: compact([weightKg]).map((kg) => ({
      id,
      weight: { sampleTime, weightGrams: Math.round(kg * 1000) },
    })),
    'body-fat': compact([bodyFatPct]).map((percentage) => ({
      id,
      bodyFat: { sampleTime, percentage },
    })),
  };
}

/** A day's totals, by the type's name in a path. */
export function googleRollUps({ steps, meals }: LivedDay): Record<string, object | undefined> {
  const total = (field: 'kcal' | 'protein' | 'carbs' | 'fat'): number =>
    sumBy(meals ?? [], (meal) => meal[field]);
  return {
    steps: steps === undefined ? undefined : { steps: { countSum: String(steps) } },
    'nutrition-log': meals && {
      nutritionLog: {
        energy: { kcalSum: total('kcal') },
        totalCarbohydrate: { gramsSum: total('carbs') },
        totalFat: { gramsSum: total('fat') },
        nutrients: [
          { nutrient: 'SODIUM', quantity: { gramsSum: 2 } },
          { nutrient: 'PROTEIN', quantity: { gramsSum: total('protein') } },
        ],
      },
    },
  };
}
