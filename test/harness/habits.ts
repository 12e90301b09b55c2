import { randomUUID } from 'node:crypto';
import { commit } from '@coached/dev/demo/step';
import { habitCheck } from '@coached/domain/habits/check';
import type { Habit } from '@coached/domain/habits/habit';
import { createRow } from '@coached/domain/sync/change';
import { type Day, WEEKDAYS } from '@coached/domain/time/day';
import type { Host, TestPerson } from './people.ts';

export function sampleHabit(
  from: Day,
  { weekdays = [...WEEKDAYS], ...rest }: Partial<Habit> & { weekdays?: number[] } = {},
): Habit {
  return {
    id: randomUUID(),
    title: 'Stretch',
    assignedBy: null,
    schedules: [{ from, weekdays }],
    reminderTime: null,
    goal: null,
    ...rest,
  };
}

export async function saveHabit(
  { services }: Host,
  { scope }: TestPerson,
  habit: Habit,
  doneDays: Day[] = [],
) {
  const checks = doneDays.map((day) => createRow('habitChecks', habitCheck(habit.id, day)));
  await commit(services, scope, [createRow('habits', habit), ...checks]);
  return habit;
}
