import { type Reminder, remindersIn, STALE_MS, stretchIn } from '@coached/domain/reminders/coming';
import { accountScope, clientScope } from '@coached/domain/sync/scope';
import { addMs, toInstant } from '@coached/domain/time/instant';
import { useMemo } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { useRows } from '../sync/use-rows.ts';
import { useClock } from '../time/use-clock.ts';

/** The viewer's reminders, from those just due to those `aheadMs` away, looked at every so often. */
export function useReminders(aheadMs: number, everyMs: number): Reminder[] {
  const { id, timezone } = useViewer();
  const scope = clientScope(id);
  const now = useClock(everyMs, (instant) =>
    toInstant(Math.floor(Date.parse(instant) / everyMs) * everyMs),
  );
  const reminderSettings = useRows(accountScope(id), 'reminderSettings');
  const scheduledWorkouts = useRows(scope, 'scheduledWorkouts');
  const workoutLogs = useRows(scope, 'workoutLogs');
  const habits = useRows(scope, 'habits');
  const habitChecks = useRows(scope, 'habitChecks');
  const checkIns = useRows(scope, 'checkIns');
  const checkInAnswers = useRows(scope, 'checkInAnswers');
  const measurements = useRows(scope, 'measurements');
  const mealPlans = useRows(scope, 'mealPlans');
  const mealTicks = useRows(scope, 'mealTicks');
  const stretch = useMemo(
    () => stretchIn(timezone, addMs(now, -STALE_MS), addMs(now, aheadMs)),
    [timezone, now, aheadMs],
  );
  return useMemo(
    () =>
      remindersIn(stretch, {
        reminderSettings,
        scheduledWorkouts,
        workoutLogs,
        habits,
        habitChecks,
        checkIns,
        checkInAnswers,
        measurements,
        mealPlans,
        mealTicks,
      }),
    [
      stretch,
      reminderSettings,
      scheduledWorkouts,
      workoutLogs,
      habits,
      habitChecks,
      checkIns,
      checkInAnswers,
      measurements,
      mealPlans,
      mealTicks,
    ],
  );
}
