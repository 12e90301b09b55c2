import { randomUUID } from 'node:crypto';
import type { Period, Sample } from '@coached/domain/devices/health/sample';
import { dayIn } from '@coached/domain/time/day';
import { type Clock, toInstant } from '@coached/domain/time/instant';
import { toShown } from '@coached/domain/units/units';
import { range } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { mountButtons, type Panel } from '../../page.ts';
import { inventDay, type LivedDay, momentOf } from '../days.ts';
import { emptyJournal } from './store.ts';

function samplesOf(day: LivedDay, timezone: string): Sample[] {
  const {
    date,
    steps = 0,
    sleepMinutes = 0,
    weightKg = 0,
    bodyFatPct = 0,
    meals = [],
    runs = [],
  } = day;
  const during = (time: string, fromMinutes = 0, toMinutes = 0): Period => ({
    startedAt: toInstant(momentOf(timezone, date, time, fromMinutes).iso),
    endedAt: toInstant(momentOf(timezone, date, time, toMinutes).iso),
  });
  return [
    { kind: 'steps', ...during('00:00', 0, 1440), count: steps },
    // A watch and a phone both record the night.
    { kind: 'sleep', ...during('07:00', -sleepMinutes), stage: 'staged' },
    { kind: 'sleep', ...during('07:00', 30 - sleepMinutes), stage: 'unstaged' },
    { kind: 'weight', ...during('07:10'), value: toShown(weightKg, 'lb', 1), unit: 'lb' },
    { kind: 'bodyFat', ...during('07:10'), percent: bodyFatPct },
    ...meals.map(({ kcal, protein, carbs, fat }): Sample => ({
      kind: 'nutrition',
      ...during('12:00'),
      app: 'a food diary',
      kcal,
      proteinG: protein,
      carbsG: carbs,
      fatG: fat,
    })),
    ...runs.map(({ time, minutes, kcal, meters }): Sample => ({
      kind: 'workouts',
      ...during(time, 0, minutes),
      key: randomUUID(),
      sport: 'run',
      kcal,
      distanceMeters: meters,
    })),
  ];
}

export function mountHealthPanel(http: FastifyInstance, clock: Clock, timezone: string): Panel {
  const journal = emptyJournal();
  http.get('/dev/health', () => journal);
  mountButtons(http, '/dev/health/:control', ({ control }) => {
    journal.deleted = range(journal.added.length);
    if (control === 'add')
      journal.added.push(...samplesOf(inventDay(dayIn(timezone, clock()), randomUUID()), timezone));
  });
  return {
    title: 'Apple Health',
    html: () => `<p>It holds ${journal.added.length - journal.deleted.length} samples.</p>
      <form method="post">
        <button formaction="/dev/health/add">Invent today</button>
        <button formaction="/dev/health/delete">Delete them</button>
      </form>`,
  };
}
