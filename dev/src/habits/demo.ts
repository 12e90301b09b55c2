import { dailyActivity } from '@coached/domain/activity/activity';
import { habitCheck } from '@coached/domain/habits/check';
import type { Habit } from '@coached/domain/habits/habit';
import { isDueOn } from '@coached/domain/habits/schedule';
import { type Change, createRow } from '@coached/domain/sync/change';
import { clientScope } from '@coached/domain/sync/scope';
import { addDays, type Day, daysBetween, daysFrom, WEEKDAYS } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { instantAt } from '@coached/domain/time/zone';
import { readRows } from '@coached/server/sync/read';
import { chunk } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { at, commit, type Demo, type Member } from '../demo/step.ts';
import { seededRandom } from '../random.ts';

const HISTORY_DAYS = 45;
/** The most diligent have missed none of these last days, so that there is a streak to show. */
const GOOD_RUN_DAYS = 12;

function firstHabits({ joinedOn, today }: Member, coachId: string): Habit[] {
  const from = later(joinedOn, addDays(today, -HISTORY_DAYS));
  const daily = {
    assignedBy: coachId,
    schedules: [{ from, weekdays: [...WEEKDAYS] }],
    reminderTime: null,
    goal: null,
  };
  return [
    { ...daily, id: newId(), title: 'Walk 8,000 steps', goal: { metric: 'steps', atLeast: 8000 } },
    { ...daily, id: newId(), title: 'In bed by 23:00', reminderTime: '22:30' },
    {
      ...daily,
      id: newId(),
      title: 'Pack a lunch',
      assignedBy: null,
      schedules: [{ from, weekdays: [1, 2, 3, 4, 5] }],
    },
  ];
}

function livedDay({ name, diligence, today }: Member, habits: Habit[], day: Day): Change[] {
  const random = seededRandom(`${name} habits ${day}`);
  const walks =
    (diligence > 0.9 && daysBetween(day, today) <= GOOD_RUN_DAYS) ||
    random.chance(diligence - 0.15);
  const steps = walks ? random.integer(8000, 13_500) : random.integer(2500, 7900);
  return [
    createRow(
      'dailyActivities',
      dailyActivity('garmin', day, { steps, sleepMinutes: random.integer(370, 510) }),
    ),
    ...habits
      .filter((habit) => !habit.goal && isDueOn(habit, day) && random.chance(diligence - 0.1))
      .map(({ id }) => createRow('habitChecks', habitCheck(id, day))),
  ];
}

async function catchUp({ services, coachId }: Demo, member: Member): Promise<void> {
  const scope = clientScope(member.id);
  const worn = await readRows(services.db, scope, 'dailyActivities', {
    field: 'source',
    anyOf: ['garmin'],
  });
  const lived = worn.map(({ date }) => date);
  const first = addDays(
    lived.reduce(later, later(member.joinedOn, addDays(member.today, -HISTORY_DAYS))),
    lived.length > 0 ? 1 : 0,
  );
  if (first >= member.today) return;
  if (lived.length === 0)
    await commit(
      services,
      scope,
      firstHabits(member, coachId).map((habit) => createRow('habits', habit)),
    );
  const habits = await readRows(services.db, scope, 'habits');
  // A part at a time, so that badges are dated near the day that earned them.
  for (const days of chunk(daysFrom(first, daysBetween(first, member.today)), 15)) {
    const then = at(services, instantAt(member.timezone, days.reduce(later), '21:00'));
    await commit(
      then,
      scope,
      days.flatMap((day) => livedDay(member, habits, day)),
    );
  }
}

export async function keepHabits(demo: Demo): Promise<void> {
  await Promise.all(
    demo.members.filter(({ programId }) => programId).map((member) => catchUp(demo, member)),
  );
}
