import type { Readings } from '@coached/domain/devices/batch';
import { deviceWorkout } from '@coached/domain/devices/workout';
import { isDay } from '@coached/domain/time/day';
import { DAY_MS, SECOND_MS } from '@coached/domain/time/instant';
import { capitalize, compact, lowerCase, sum } from 'es-toolkit';
import { dayAtOffset, fromUnix } from '../time.ts';

/** Every measure is optional, and each type of summary has only some of them. */
export interface Summary {
  userId: string;
  summaryId?: string;
  callbackURL?: string;
  calendarDate?: string;
  startTimeInSeconds?: number;
  startTimeOffsetInSeconds?: number;
  durationInSeconds?: number;
  steps?: number;
  deepSleepDurationInSeconds?: number;
  lightSleepDurationInSeconds?: number;
  remSleepInSeconds?: number;
  totalNapDurationInSeconds?: number;
  validation?: string;
  activityId?: number | string;
  activityType?: string;
  activityName?: string;
  activeKilocalories?: number;
  distanceInMeters?: number;
  deviceName?: string;
  measurementTimeInSeconds?: number;
  measurementTimeOffsetInSeconds?: number;
  weightInGrams?: number;
  bodyFatInPercent?: number;
}

const DAY_SECONDS = DAY_MS / SECOND_MS;

/** From the least sure to the most. */
const VALIDATIONS = [
  'OFF_WRIST',
  'MANUAL',
  'DEVICE',
  'AUTO_TENTATIVE',
  'AUTO_FINAL',
  'AUTO_MANUAL',
  'ENHANCED_TENTATIVE',
  'ENHANCED_FINAL',
];

/** A day is sent again as it grows, so the one that covers most of it stands. */
function dailies(summaries: Summary[]): Readings {
  return {
    dailyActivities: summaries.flatMap(({ calendarDate: date = '', steps, durationInSeconds }) =>
      isDay(date) ? { date, steps, revision: durationInSeconds } : [],
    ),
  };
}

function sleeps(summaries: Summary[]): Readings {
  return {
    dailyActivities: summaries.flatMap(({ calendarDate: date = '', validation = '', ...sleep }) => {
      const stages = [
        sleep.deepSleepDurationInSeconds,
        sleep.lightSleepDurationInSeconds,
        sleep.remSleepInSeconds,
      ];
      const seconds = sum(
        compact([sum(compact(stages)) || sleep.durationInSeconds, sleep.totalNapDurationInSeconds]),
      );
      const revision = (VALIDATIONS.indexOf(validation) + 1) * DAY_SECONDS + seconds;
      return isDay(date) && seconds > 0
        ? { date, sleepMinutes: Math.round(seconds / 60), revision }
        : [];
    }),
  };
}

function activities(summaries: Summary[], revision = 0): Readings {
  return {
    workoutLogs: summaries.flatMap((activity) => {
      const { startTimeInSeconds: start, activityId: key = activity.summaryId } = activity;
      if (!start || !key) return [];
      const log = deviceWorkout('garmin', {
        key,
        date: dayAtOffset(fromUnix(start), activity.startTimeOffsetInSeconds),
        startedAt: fromUnix(start),
        endedAt: fromUnix(start + (activity.durationInSeconds ?? 0)),
        title: activity.activityName || capitalize(lowerCase(activity.activityType ?? '')),
        device: activity.deviceName,
        kcal: activity.activeKilocalories,
        distanceMeters: activity.distanceInMeters,
      });
      return { ...log, revision };
    }),
  };
}

function bodyComps(summaries: Summary[]): Readings {
  return {
    measurements: summaries.flatMap(({ measurementTimeInSeconds: time, ...body }) => {
      if (!time) return [];
      // A weigh-in with a date and no time comes as midnight in UTC, wherever the user is.
      const offset = time % DAY_SECONDS === 0 ? 0 : body.measurementTimeOffsetInSeconds;
      return {
        date: dayAtOffset(fromUnix(time), offset),
        weightKg: body.weightInGrams && body.weightInGrams / 1000,
        bodyFatPct: body.bodyFatInPercent,
        revision: time,
      };
    }),
  };
}

export const SUMMARY_TYPES = new Map<string, (summaries: Summary[]) => Readings>([
  ['dailies', dailies],
  ['sleeps', sleeps],
  ['activities', activities],
  ['manuallyUpdatedActivities', (summaries) => activities(summaries, 1)],
  ['bodyComps', bodyComps],
]);
