import { validate } from '@coached/domain/contract/validate';
import type { Habit } from '@coached/domain/habits/habit';
import { isArchived, usualWeekdays, withSchedule } from '@coached/domain/habits/schedule';
import { type HabitTemplate, habitTemplates } from '@coached/domain/habits/template';
import { changedFields, editRow, type Stamps } from '@coached/domain/sync/change';
import { accountScope } from '@coached/domain/sync/scope';
import { later } from '@coached/domain/time/instant';
import { pick, xor } from 'es-toolkit';
import { type Copy, type CopyUpdate, readCopies } from '../coaching/copies.ts';
import { readStates } from '../sync/read.ts';
import type { Writer } from '../sync/writer.ts';

/** Takes only what the coach has edited since the habit was, so a client's own reminder time stands. */
function caughtUp(
  template: HabitTemplate,
  edited: Stamps,
  { row, stamps, today }: Copy<'habits'>,
): Habit {
  const isNewer = (field: keyof HabitTemplate, own: string = field): boolean =>
    (edited[field] ?? edited.id) >= (stamps[own] ?? '');
  const { weekdays } = template;
  const movesDays = isNewer('weekdays') && xor(weekdays, usualWeekdays(row)).length > 0;
  return {
    ...row,
    ...pick(
      template,
      (['title', 'reminderTime', 'goal'] as const).filter((field) => isNewer(field)),
    ),
    // A habit that has yet to begin keeps its start date.
    ...(movesDays && {
      schedules: withSchedule(row, {
        from: later(today, row.schedules[0]?.from ?? today),
        weekdays,
      }),
    }),
  };
}

export async function habitUpdates(
  reader: Pick<Writer, 'db' | 'now'>,
  coachId: string,
  id: string,
): Promise<CopyUpdate[]> {
  const state = (await readStates(reader.db, accountScope(coachId), 'habitTemplates', [id])).get(
    id,
  );
  if (state?.kind !== 'live') return [];
  const template = validate(habitTemplates.schema, state.row);
  const copies = await readCopies(reader, coachId, 'habits', id);
  return copies
    .filter(({ row }) => !isArchived(row))
    .map((copy) => {
      const fields = changedFields(copy.row, caughtUp(template, state.stamps, copy));
      const changes = Object.keys(fields).length > 0 ? [editRow('habits', id, fields)] : [];
      return { clientId: copy.clientId, changes };
    });
}
