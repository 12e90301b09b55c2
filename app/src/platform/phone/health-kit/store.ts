import type { HealthStore } from '@coached/client/devices/health-store';
import { Refusal } from '@coached/domain/contract/problem';
import { DATA_KINDS } from '@coached/domain/devices/batch';
import { storeUnavailable } from '@coached/domain/devices/routes';
import { type Instant, later, toInstant } from '@coached/domain/time/instant';
import {
  clearBackgroundTypes,
  configureBackgroundTypes,
  getEarliestAuthorizedSampleDates,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  queryCategorySamplesWithAnchor,
  queryQuantitySamplesWithAnchor,
  queryWorkoutSamplesWithAnchor,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { timedWaking } from '../background.ts';
import { HEALTH_KIT_READERS, SAMPLE_TYPES } from './samples.ts';

const ALL_TYPES = Object.values(SAMPLE_TYPES).flat();

interface Anchored {
  samples: readonly { startDate: Date }[];
  deletedSamples: readonly unknown[];
  newAnchor: string;
}

async function sinceAnchor(
  type: (typeof ALL_TYPES)[number],
  anchor: string | undefined,
  since: Instant,
): Promise<Anchored> {
  const query = { anchor, limit: 0, filter: { date: { startDate: new Date(since) } } };
  if (type === SAMPLE_TYPES.sleep[0]) return queryCategorySamplesWithAnchor(type, query);
  if (type !== SAMPLE_TYPES.workouts[0]) return queryQuantitySamplesWithAnchor(type, query);
  const { workouts, ...rest } = await queryWorkoutSamplesWithAnchor(query);
  return { ...rest, samples: workouts };
}

export const healthKit: HealthStore = {
  name: 'appleHealth',

  async requestAccess() {
    if (!isHealthDataAvailable()) throw new Refusal(storeUnavailable);
    await requestAuthorization({ toRead: ALL_TYPES });
  },

  // HealthKit never tells which reads were refused. While the phone is locked, all come back empty.
  async access() {
    if (!isProtectedDataAvailable()) throw new Refusal(storeUnavailable);
    const limits = Object.values(await getEarliestAuthorizedSampleDates(ALL_TYPES)).map(toInstant);
    return { kinds: [...DATA_KINDS], since: limits.length > 0 ? limits.reduce(later) : undefined };
  },

  async changes(kind, cursor, since) {
    const anchors = cursor?.split(' ') ?? [];
    const answers = await Promise.all(
      SAMPLE_TYPES[kind].map((type, nth) => sinceAnchor(type, anchors[nth], since)),
    );
    return {
      cursor: answers.map(({ newAnchor }) => newAnchor).join(' '),
      starts: answers.flatMap(({ samples }) =>
        samples.map(({ startDate }) => toInstant(startDate)),
      ),
      hasDeletions: answers.some(({ deletedSamples }) => deletedSamples.length > 0),
    };
  },

  read: (kind, { startedAt, endedAt }) =>
    HEALTH_KIT_READERS[kind]({
      limit: 0,
      filter: { date: { startDate: new Date(startedAt), endDate: new Date(endedAt) } },
    }),

  setWaking: (isOn) =>
    Promise.all([
      timedWaking.setWaking(isOn),
      isOn ? configureBackgroundTypes(ALL_TYPES, UpdateFrequency.hourly) : clearBackgroundTypes(),
    ]),

  onChange(listener) {
    const observers = ALL_TYPES.map((type) => subscribeToChanges(type, () => void listener()));
    const stop = timedWaking.onChange(listener);
    return () => {
      for (const observer of observers) observer.remove();
      stop();
    };
  },
};
