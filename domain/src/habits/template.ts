import { type Infer, record, timeOfDay, uuid, weekdays } from '../contract/fields.ts';
import { defineEntity } from '../sync/entity.ts';
import type { Day } from '../time/day.ts';
import { type HabitAnswers, habitFields } from './form.ts';
import { type Habit, habitGoal, habitTitle } from './habit.ts';
import { withSchedule } from './schedule.ts';

const schema = record({
  id: uuid,
  title: habitTitle,
  weekdays: weekdays.min(1),
  reminderTime: timeOfDay.nullable(),
  goal: habitGoal,
});

export type HabitTemplate = Infer<typeof schema>;

export const habitTemplates = defineEntity({
  schema,
  scopes: ['account'],
  writes: {
    by: ['owner'],
    role: 'coach',
    create: 'append',
    edit: ['title', 'weekdays', 'reminderTime', 'goal'],
    delete: true,
  },
});

/** The habit takes its template's id, so assigning again updates it and keeps its streak. */
export function habitFromTemplate(
  { weekdays: days, ...shared }: HabitTemplate,
  from: Day,
  current?: Habit,
): Habit {
  return {
    ...shared,
    assignedBy: null,
    schedules: withSchedule(current ?? { schedules: [] }, { from, weekdays: days }),
  };
}

export function templateFields(answers: HabitAnswers): Omit<HabitTemplate, 'id'> {
  return { ...habitFields(answers), title: answers.title.trim(), weekdays: answers.weekdays };
}
