import type { DataKind } from '@coached/domain/devices/batch';
import type { Period, Sample } from '@coached/domain/devices/health/sample';
import type { Sport } from '@coached/domain/devices/workout';
import { toInstant } from '@coached/domain/time/instant';
import {
  type CategorySample,
  CategoryValueSleepAnalysis as Stage,
  currentAppSource,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  WorkoutActivityType as Type,
} from '@kingstinct/react-native-healthkit';

const NUTRIENTS = [
  { type: 'HKQuantityTypeIdentifierDietaryEnergyConsumed', unit: 'kcal', field: 'kcal' },
  { type: 'HKQuantityTypeIdentifierDietaryProtein', unit: 'g', field: 'proteinG' },
  { type: 'HKQuantityTypeIdentifierDietaryCarbohydrates', unit: 'g', field: 'carbsG' },
  { type: 'HKQuantityTypeIdentifierDietaryFatTotal', unit: 'g', field: 'fatG' },
] as const;

export const SAMPLE_TYPES = {
  workouts: ['HKWorkoutTypeIdentifier'],
  steps: ['HKQuantityTypeIdentifierStepCount'],
  sleep: ['HKCategoryTypeIdentifierSleepAnalysis'],
  nutrition: NUTRIENTS.map(({ type }) => type),
  weight: ['HKQuantityTypeIdentifierBodyMass'],
  bodyFat: ['HKQuantityTypeIdentifierBodyFatPercentage'],
} as const;

const STAGES: Record<number, Sample<'sleep'>['stage']> = {
  [Stage.asleepUnspecified]: 'unstaged',
  [Stage.awake]: 'awake',
  [Stage.asleepCore]: 'staged',
  [Stage.asleepDeep]: 'staged',
  [Stage.asleepREM]: 'staged',
};

const SPORT_OF: Record<number, Sport> = {
  [Type.running]: 'run',
  [Type.walking]: 'walk',
  [Type.hiking]: 'hike',
  [Type.cycling]: 'ride',
  [Type.swimming]: 'swim',
  [Type.rowing]: 'row',
  [Type.elliptical]: 'elliptical',
  [Type.traditionalStrengthTraining]: 'strength',
  [Type.functionalStrengthTraining]: 'strength',
  [Type.highIntensityIntervalTraining]: 'intervals',
  [Type.yoga]: 'yoga',
  [Type.pilates]: 'pilates',
};

/** A limit of 0 is none. */
type Query = { limit: 0; filter: { date: { startDate: Date; endDate: Date } } };

function periodOf({ startDate, endDate }: Pick<CategorySample, 'startDate' | 'endDate'>): Period {
  return { startedAt: toInstant(startDate), endedAt: toInstant(endDate) };
}

/** Each names its unit, or HealthKit would answer in the one that the user prefers. */
export const HEALTH_KIT_READERS: { [Kind in DataKind]: (query: Query) => Promise<Sample<Kind>[]> } =
  {
    // A phone and a watch both record one walk, and only statistics merge them.
    async steps({ filter }) {
      const days = await queryStatisticsCollectionForQuantity(
        SAMPLE_TYPES.steps[0],
        ['cumulativeSum'],
        filter.date.startDate,
        { day: 1 },
        { unit: 'count', filter },
      );
      return days.flatMap(({ startDate, endDate, sumQuantity }) =>
        startDate && endDate && sumQuantity
          ? { kind: 'steps', ...periodOf({ startDate, endDate }), count: sumQuantity.quantity }
          : [],
      );
    },

    async sleep(query) {
      return (await queryCategorySamples(SAMPLE_TYPES.sleep[0], query)).flatMap((sample) => {
        const stage = STAGES[sample.value];
        return stage ? { kind: 'sleep', ...periodOf(sample), stage } : [];
      });
    },

    async weight(query) {
      const samples = await queryQuantitySamples(SAMPLE_TYPES.weight[0], { ...query, unit: 'kg' });
      return samples.map((sample) => ({
        kind: 'weight',
        ...periodOf(sample),
        value: sample.quantity,
        unit: 'kg',
      }));
    },

    // HealthKit's percent is a fraction.
    async bodyFat(query) {
      const samples = await queryQuantitySamples(SAMPLE_TYPES.bodyFat[0], { ...query, unit: '%' });
      return samples.map((sample) => ({
        kind: 'bodyFat',
        ...periodOf(sample),
        percent: sample.quantity * 100,
      }));
    },

    async nutrition(query) {
      const byNutrient = NUTRIENTS.map(async ({ type, unit, field }) =>
        (await queryQuantitySamples(type, { ...query, unit })).map((sample) => ({
          kind: 'nutrition' as const,
          ...periodOf(sample),
          app: sample.sourceRevision.source.bundleIdentifier,
          [field]: sample.quantity,
        })),
      );
      return (await Promise.all(byNutrient)).flat();
    },

    async workouts(query) {
      // The watch app's id begins with the phone app's.
      const ownId = currentAppSource().bundleIdentifier;
      return (await queryWorkoutSamples(query)).flatMap((proxy) => {
        const workout = proxy.toJSON();
        const { bundleIdentifier, name } = workout.sourceRevision.source;
        proxy.dispose();
        if (bundleIdentifier.startsWith(ownId)) return [];
        return {
          kind: 'workouts',
          ...periodOf(workout),
          key: workout.uuid,
          sport: SPORT_OF[workout.workoutActivityType] ?? 'other',
          device: name,
          // The library gives these two in kilocalories and metres.
          kcal: workout.totalEnergyBurned?.quantity,
          distanceMeters: workout.totalDistance?.quantity,
        };
      });
    },
  };
