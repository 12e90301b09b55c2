import { withinLimits } from '@coached/domain/devices/limits';
import { daysOfSpan } from '@coached/domain/devices/span';
import { deviceWorkout } from '@coached/domain/devices/workout';
import { clientScope, ownScopes } from '@coached/domain/sync/scope';
import { addDays, weekdayOf } from '@coached/domain/time/day';
import { addMs, MINUTE_MS } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { storeBatch } from '@coached/server/devices/connections';
import { beginConsent, finishConsent, returnFromConsent } from '@coached/server/devices/consent';
import { ingest } from '@coached/server/devices/ingest';
import { offeredProviders } from '@coached/server/devices/providers/adapters';
import { writeScopes } from '@coached/server/sync/writer';
import type { Demo, Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';
import { agreeAt } from './consent-page.ts';

const RUN_DAYS_AGO = { first: 35, last: 5 };

/** The stand-in forgets its tokens at each start, so the connection is made again each time. */
async function connectGarmin({ services }: Demo, { id: userId, name }: Member): Promise<void> {
  if (!offeredProviders(services.settings).includes('garmin')) return;
  const page = await beginConsent(services, { userId, provider: 'garmin' }, 'web');
  const callback = await agreeAt(
    page,
    name,
    (permission) => permission !== 'HISTORICAL_DATA_EXPORT',
  );
  const back = new URL(await returnFromConsent(services, 'garmin', callback.searchParams));
  await finishConsent(services, userId, back.searchParams.get('ticket') ?? '');
}

function sundayRuns({ today, timezone }: Member): WorkoutLog[] {
  return daysOfSpan({
    from: addDays(today, -RUN_DAYS_AGO.first),
    through: addDays(today, -RUN_DAYS_AGO.last),
  })
    .filter((date) => weekdayOf(date) === 7)
    .map((date) => {
      const minutes = seededRandom(date).integer(26, 42);
      const startedAt = instantAt(timezone, date, '09:30');
      return deviceWorkout('garmin', {
        key: date,
        date,
        startedAt,
        endedAt: addMs(startedAt, minutes * MINUTE_MS),
        title: 'Morning run',
        device: 'venu3',
        kcal: minutes * 9,
        distanceMeters: minutes * 155,
      });
    });
}

/** The demo's client wears a Garmin, and her phone has counted this morning. */
export async function wearDevices(demo: Demo): Promise<void> {
  for (const member of demo.members.slice(0, 1)) {
    const { id, today } = member;
    await connectGarmin(demo, member);
    const runs = withinLimits({ source: 'garmin', workoutLogs: sundayRuns(member) });
    const morning = withinLimits({
      source: 'appleHealth',
      dailyActivities: [{ date: today, steps: 5240, sleepMinutes: 452 }],
    });
    await writeScopes(demo.services, ownScopes(id), async (writer) => {
      await storeBatch(writer, id, 'garmin', runs);
      await ingest(writer, clientScope(id), morning);
    });
  }
}
