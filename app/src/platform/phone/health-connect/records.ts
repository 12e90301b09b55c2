import type { DataKind } from '@coached/domain/devices/batch';
import type { Period, Sample } from '@coached/domain/devices/health/sample';
import type { Sport } from '@coached/domain/devices/workout';
import { toInstant } from '@coached/domain/time/instant';
import {
  aggregateGroupByPeriod,
  ExerciseType as Type,
  readRecords,
  type RecordResult,
  type RecordType,
  SleepStageType as Stage,
} from 'react-native-health-connect';

const AWAKE: number[] = [Stage.AWAKE, Stage.OUT_OF_BED];

const SPORT_OF: Record<number, Sport> = {
  [Type.RUNNING]: 'run',
  [Type.RUNNING_TREADMILL]: 'run',
  [Type.WALKING]: 'walk',
  [Type.HIKING]: 'hike',
  [Type.BIKING]: 'ride',
  [Type.BIKING_STATIONARY]: 'ride',
  [Type.SWIMMING_POOL]: 'swim',
  [Type.SWIMMING_OPEN_WATER]: 'swim',
  [Type.ROWING]: 'row',
  [Type.ROWING_MACHINE]: 'row',
  [Type.ELLIPTICAL]: 'elliptical',
  [Type.STRENGTH_TRAINING]: 'strength',
  [Type.WEIGHTLIFTING]: 'strength',
  [Type.HIGH_INTENSITY_INTERVAL_TRAINING]: 'intervals',
  [Type.YOGA]: 'yoga',
  [Type.PILATES]: 'pilates',
};

interface Range {
  operator: 'between';
  startTime: string;
  endTime: string;
}

async function allRecords<Name extends RecordType>(
  type: Name,
  timeRangeFilter: Range,
  pageToken?: string,
): Promise<RecordResult<Name>[]> {
  const page = await readRecords(type, { timeRangeFilter, pageToken });
  return page.pageToken
    ? [...page.records, ...(await allRecords(type, timeRangeFilter, page.pageToken))]
    : page.records;
}

/** A time with no zone, as a day's total has, is read as the phone's own. */
function periodOf(start: string, end = start): Period {
  return { startedAt: toInstant(start), endedAt: toInstant(end) };
}

export const HEALTH_CONNECT_READERS: {
  [Kind in DataKind]: (range: Range) => Promise<Sample<Kind>[]>;
} = {
  // A phone and a watch both record one walk, and only an aggregate merges them.
  async steps(timeRangeFilter) {
    const days = await aggregateGroupByPeriod({
      recordType: 'Steps',
      timeRangeFilter,
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    return days
      .filter(({ result }) => result.COUNT_TOTAL > 0)
      .map(({ startTime, endTime, result }) => ({
        kind: 'steps',
        ...periodOf(startTime, endTime),
        count: result.COUNT_TOTAL,
      }));
  },

  sleep: async (range) =>
    (await allRecords('SleepSession', range)).flatMap((session) =>
      [session, ...(session.stages?.filter(({ stage }) => AWAKE.includes(stage)) ?? [])].map(
        (part) => ({
          kind: 'sleep',
          ...periodOf(part.startTime, part.endTime),
          stage: part === session ? 'unstaged' : 'awake',
        }),
      ),
    ),

  weight: async (range) =>
    (await allRecords('Weight', range)).map(({ time, weight }) => ({
      kind: 'weight',
      ...periodOf(time),
      value: weight.inKilograms,
      unit: 'kg',
    })),

  bodyFat: async (range) =>
    (await allRecords('BodyFat', range)).map(({ time, percentage }) => ({
      kind: 'bodyFat',
      ...periodOf(time),
      percent: percentage,
    })),

  nutrition: async (range) =>
    (await allRecords('Nutrition', range)).map((food) => ({
      kind: 'nutrition',
      ...periodOf(food.startTime, food.endTime),
      app: food.metadata?.dataOrigin ?? '',
      kcal: food.energy?.inKilocalories,
      proteinG: food.protein?.inGrams,
      carbsG: food.totalCarbohydrate?.inGrams,
      fatG: food.totalFat?.inGrams,
    })),

  workouts: async (range) =>
    (await allRecords('ExerciseSession', range)).map(
      ({ startTime, endTime, exerciseType, metadata }) => ({
        kind: 'workouts',
        ...periodOf(startTime, endTime),
        key: metadata?.id ?? startTime,
        sport: SPORT_OF[exerciseType] ?? 'other',
        device: metadata?.device?.model ?? undefined,
      }),
    ),
};
