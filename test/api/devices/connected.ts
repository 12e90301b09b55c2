import type { LivedDay } from '@coached/dev/devices/days';
import type { Provider } from '@coached/domain/devices/connection';
import { syncConnection } from '@coached/domain/devices/routes';
import { addDays, type Day, dayIn } from '@coached/domain/time/day';
import { timeIn } from '@coached/domain/time/zone';
import { readRows } from '@coached/server/sync/read';
import { isNil, omitBy, round } from 'es-toolkit';
import { newPerson } from '../../harness/people.ts';
import { connectProvider } from '../../harness/providers.ts';
import { serverForFile } from '../../harness/suite.ts';

const timezone = 'America/New_York';
export const server = await serverForFile({
  withProviders: { timezone },
  environment: { LOG_LEVEL: 'silent' },
});
export const { services } = server;
export const { db } = services;

export const daysAgo = (count: number) => addDays(dayIn(timezone, server.clock()), -count);

/** Its run is late enough to fall on the next day in UTC. */
export function fullDay(date: Day): LivedDay {
  return {
    date,
    steps: 8412,
    sleepMinutes: 425,
    weightKg: 68.3,
    bodyFatPct: 24.6,
    meals: [
      { kcal: 640, protein: 42, carbs: 61, fat: 22 },
      { kcal: 210, protein: 30, carbs: 9, fat: 0 },
    ],
    runs: [
      { id: Number(date.replaceAll('-', '')), time: '21:00', minutes: 45, meters: 7000, kcal: 420 },
    ],
  };
}

export async function connected(
  provider: Provider,
  options?: Parameters<typeof connectProvider>[3],
) {
  const person = await newPerson(server, 'client', { timezone });
  const rowsOn = (entity, date: Day) =>
    readRows(db, person.scope, entity, { field: 'date', anyOf: [date] });
  return {
    person,
    ...(await connectProvider(server, person, provider, options)),
    syncNow() {
      // Withings turns down a call that is repeated within ten seconds.
      server.clock.advance(11_000);
      return person.api.call(syncConnection, { provider });
    },
    async storedOn(date: Day) {
      const [[activity], [body], [food], [log]] = await Promise.all(
        ['dailyActivities', 'measurements', 'nutritionEntries', 'workoutLogs'].map((entity) =>
          rowsOn(entity, date),
        ),
      );
      const stored = {
        steps: activity?.steps,
        sleep: activity?.sleepMinutes,
        weight: body && round(body.weightKg, 1),
        bodyFat: body?.bodyFatPct,
        nutrition: food && [Math.round(food.kcal), food.proteinG, food.carbsG, food.fatG],
        workouts: log && [
          log.title,
          timeIn(timezone, log.startedAt),
          timeIn(timezone, log.endedAt),
          log.origin.kcal,
        ],
      };
      return omitBy(stored, isNil);
    },
  };
}
