import assert from 'node:assert/strict';
import { habitCheck } from '@coached/domain/habits/check';
import { foldChecks, streakOf } from '@coached/domain/habits/streak';
import { addDays, daysFrom, WEEKDAYS } from '@coached/domain/time/day';
import { readRow, readRows } from '@coached/server/sync/read';
import { sampleHabit, saveHabit } from '../../harness/habits.ts';
import { sampleHabitTemplate } from '../../harness/templates.ts';
import type { SimulatedFeature, Turn } from '../move.ts';

const TICKED = '0190a000-0000-7000-8000-000000000001';
const DELETED = '0190a000-0000-7000-8000-000000000002';

function reschedule({ command, athlete, random }: Turn) {
  const weekdays = WEEKDAYS.filter(() => random.chance(0.6));
  command.act(athlete.scope, 'rescheduleHabit', {
    habitId: random.pick([TICKED, DELETED]),
    from: athlete.today(),
    weekdays,
  });
}

export const feature: SimulatedFeature = {
  async prepare({ server, athlete }) {
    const from = addDays(athlete.today(), -9);
    for (const id of [TICKED, DELETED])
      await saveHabit(server, athlete, sampleHabit(from, { id }), daysFrom(from, 8));
  },
  athleteMoves: [
    ({ command, athlete, random }) => {
      const today = athlete.today();
      command.create(
        athlete.scope,
        'habitChecks',
        habitCheck(TICKED, addDays(today, -random.integer(0, 1)), random.chance(0.7), today),
      );
    },
    ({ command, athlete }) => command.act(athlete.scope, 'deleteHabit', { habitId: DELETED }),
    reschedule,
  ],
  coachMoves: [
    ({ command, coach: { account }, random }) => {
      command.create(account, 'habitTemplates', sampleHabitTemplate({ id: TICKED }));
      if (random.chance(0.3)) command.delete(account, 'habitTemplates', TICKED);
      else command.edit(account, 'habitTemplates', TICKED, { weekdays: [random.integer(1, 7)] });
    },
    ({ command, athlete, coach }) =>
      command.create(
        athlete.scope,
        'habits',
        sampleHabit(athlete.today(), { assignedBy: coach.userId }),
      ),
    reschedule,
  ],
  async check({ server, athlete: { scope, today } }) {
    const { db } = server.services;
    const habit = await readRow(db, scope, 'habits', TICKED);
    const replayed = foldChecks(habit, undefined, await readRows(db, scope, 'habitChecks'));
    assert.deepEqual(
      streakOf(habit, await readRow(db, scope, 'habitRecords', TICKED), today()),
      streakOf(habit, replayed, today()),
    );
  },
};
