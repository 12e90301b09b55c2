import { day, record, uuid, weekdays } from '../contract/fields.ts';
import { defineAction } from '../sync/action.ts';
import { deleteRow, editRow } from '../sync/change.ts';
import { withSchedule } from './schedule.ts';

export const rescheduleHabit = defineAction({
  summary: "Change a habit's weekdays from a day on. With none, it is archived",
  input: record({ habitId: uuid, from: day, weekdays }),
  by: ['owner', 'coach'],
  reads: ['habits'],
  subject: ({ habitId }) => habitId,
  run({ habits }, { habitId, ...schedule }) {
    const habit = habits.find(({ id }) => id === habitId);
    return habit ? [editRow('habits', habitId, { schedules: withSchedule(habit, schedule) })] : [];
  },
});

/** Its checks go with it, and those are not a coach's to erase. */
export const deleteHabit = defineAction({
  summary: 'Delete a habit and its checks',
  input: record({ habitId: uuid }),
  by: ['owner'],
  reads: [],
  subject: ({ habitId }) => habitId,
  run: (_, { habitId }) => [deleteRow('habits', habitId)],
});
