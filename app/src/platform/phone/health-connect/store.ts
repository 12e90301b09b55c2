import type { HealthStore, StoreChanges } from '@coached/client/devices/health-store';
import { Refusal } from '@coached/domain/contract/problem';
import { DATA_KINDS, type DataKind } from '@coached/domain/devices/batch';
import { storeUnavailable } from '@coached/domain/devices/routes';
import { toInstant } from '@coached/domain/time/instant';
import {
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { timedWaking } from '../background.ts';
import { HEALTH_CONNECT_READERS } from './records.ts';

const RECORD_TYPES = {
  workouts: 'ExerciseSession',
  steps: 'Steps',
  sleep: 'SleepSession',
  nutrition: 'Nutrition',
  weight: 'Weight',
  bodyFat: 'BodyFat',
} as const;

async function open(): Promise<void> {
  const isThere = (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE;
  if (!isThere || !(await initialize())) throw new Refusal(storeUnavailable);
}

/** Each kind has its own token, since a deletion does not name its type. */
async function changesSince(
  kind: DataKind,
  changesToken: string | undefined,
): Promise<StoreChanges> {
  const page = await getChanges({ recordTypes: [RECORD_TYPES[kind]], changesToken });
  if (page.changesTokenExpired)
    return { ...(await changesSince(kind, undefined)), hasDeletions: true };
  const rest = page.hasMore ? await changesSince(kind, page.nextChangesToken) : undefined;
  const starts = page.upsertionChanges.map(({ record }) =>
    toInstant('time' in record ? record.time : record.startTime),
  );
  return {
    cursor: rest?.cursor ?? page.nextChangesToken,
    starts: [...starts, ...(rest?.starts ?? [])],
    hasDeletions: page.deletionChanges.length > 0 || rest?.hasDeletions === true,
  };
}

export const healthConnect: HealthStore = {
  ...timedWaking,
  name: 'healthConnect',

  async requestAccess() {
    await open();
    const reads = Object.values(RECORD_TYPES).map((recordType) => ({
      accessType: 'read' as const,
      recordType,
    }));
    await requestPermission([
      ...reads,
      { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    ]);
  },

  async access() {
    await open();
    const granted = (await getGrantedPermissions()).map(({ recordType }) => recordType);
    return { kinds: DATA_KINDS.filter((kind) => granted.includes(RECORD_TYPES[kind])) };
  },

  changes: changesSince,

  read: (kind, { startedAt, endedAt }) =>
    HEALTH_CONNECT_READERS[kind]({ operator: 'between', startTime: startedAt, endTime: endedAt }),
};
