import { type Reminder, remindersIn, STALE_MS, stretchIn } from '@coached/domain/reminders/coming';
import { AGENDA_TABLES } from '@coached/domain/reminders/items';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addMs, toInstant } from '@coached/domain/time/instant';
import { useMemo } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useRows, useTables } from '../sync/use-rows.ts';
import { useClock } from '../time/use-clock.ts';

const TABLES = [...AGENDA_TABLES, 'mealPlans'] as const;

/** The viewer's reminders, from those just due to those `aheadMs` away, looked at every so often. */
export function useReminders(aheadMs: number, everyMs: number): Reminder[] {
  const { id, timezone } = useViewer();
  const now = useClock(everyMs, (instant) =>
    toInstant(Math.floor(Date.parse(instant) / everyMs) * everyMs),
  );
  const reminderSettings = useRows(accountScope(id), 'reminderSettings');
  const tables = useTables(clientScope(id), TABLES);
  const stretch = useMemo(
    () => stretchIn(timezone, addMs(now, -STALE_MS), addMs(now, aheadMs)),
    [timezone, now, aheadMs],
  );
  return useMemo(
    () => remindersIn(stretch, { ...tables, reminderSettings }),
    [stretch, tables, reminderSettings],
  );
}
