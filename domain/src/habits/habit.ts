import { MAX_STEPS, METRICS } from '../activity/activity.ts';
import {
  choice,
  day,
  type Infer,
  integer,
  list,
  record,
  requiredText,
  timeOfDay,
  uuid,
  weekdays,
} from '../contract/fields.ts';
import { claimToBe } from '../contract/route.ts';
import { defineEntity } from '../sync/entity.ts';

export const habitTitle = requiredText(80);

/** A day on which a device reports this much is ticked by itself. */
export const habitGoal = record({
  metric: choice(METRICS),
  atLeast: integer(1, MAX_STEPS),
}).nullable();

const schedule = record({ from: day, weekdays });

const schema = record({
  id: uuid,
  title: habitTitle,
  assignedBy: uuid.nullable(),
  /** Every schedule that it has had, oldest first. While it is archived it has no weekdays. */
  schedules: list(schedule, 1000).min(1),
  reminderTime: timeOfDay.nullable(),
  goal: habitGoal,
});

export type Habit = Infer<typeof schema>;
export type Schedule = Infer<typeof schedule>;

export const habits = defineEntity({
  schema,
  scopes: ['client'],
  writes: {
    by: ['owner', 'coach'],
    create: 'append',
    edit: ['title', 'reminderTime', 'goal'],
    claims: ({ assignedBy }) => (typeof assignedBy === 'string' ? claimToBe(assignedBy) : []),
  },
});
