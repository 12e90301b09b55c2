import { Refusal } from '@coached/domain/contract/problem';
import type { Report } from '@coached/domain/devices/health/report';
import { withinLimits } from '@coached/domain/devices/limits';
import { notConnected } from '@coached/domain/devices/routes';
import { deviceWorkout } from '@coached/domain/devices/workout';
import { clientScope, ownScopes } from '@coached/domain/sync/scope';
import type { Services } from '../services.ts';
import { writeScopes } from '../sync/writer.ts';
import { noteConnection, storeBatch } from './connections.ts';
import { ingest } from './ingest.ts';

export function storeReport(
  services: Services,
  userId: string,
  { recordings, connects, kinds, ...report }: Report,
): Promise<unknown> {
  const { source } = report;
  const workoutLogs = recordings?.map((each) =>
    deviceWorkout(source, { ...each, title: services.t(`devices.sports.${each.sport}`) }),
  );
  const batch = withinLimits({ ...report, workoutLogs });
  return writeScopes(services, ownScopes(userId), async (writer) => {
    if (source === 'appleWatch') return ingest(writer, clientScope(userId), batch);
    await noteConnection(writer, userId, source, ({ state }) => {
      if (state === 'disconnected' && !connects) throw new Refusal(notConnected);
      return { state: kinds.length > 0 ? 'connected' : 'error', kinds, backfillPercent: 100 };
    });
    return storeBatch(writer, userId, source, batch);
  });
}
