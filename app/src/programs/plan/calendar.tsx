import { calendarMark } from '@coached/domain/programs/overview';
import { addMonths, type Day, startOfMonth } from '@coached/domain/time/day';
import { dayOfTraining } from '@coached/domain/today/training';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson } from '../../accounts/person.tsx';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { MonthGrid } from '../../time/month-grid.tsx';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { Stack } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Pager } from '../../ui/pager.tsx';
import { LogRow } from '../../workouts/log/log-row.tsx';
import { CalendarDay } from './calendar-day.tsx';
import { usePlan } from './use-plan.ts';
import { WorkoutRow } from './workout-row.tsx';

const styles = StyleSheet.create({ month: { padding: 8, paddingBottom: 0 } });

/** A month of planned, done and missed workouts, and below it those of the chosen day. */
export function Calendar(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { scope, today } = usePerson();
  const [selected = today, setSelected] = useState<Day>();
  const [month = startOfMonth(today), setMonth] = useState<Day>();
  useShelf(scope, 'scheduledWorkouts', month);
  useShelf(scope, 'workoutLogs', month);
  const { workouts } = usePlan();
  const logs = useRows(scope, 'workoutLogs');
  const { due, logged } = dayOfTraining(workouts, logs, selected, today);
  const rows = [
    ...due.map((workout) => <WorkoutRow key={workout.id} workout={workout} />),
    ...logged.map((log) => <LogRow key={log.id} log={log} />),
  ];

  return (
    <Card flush role="group" aria-label={t('programs.calendar.title')}>
      <Stack gap={0} style={styles.month}>
        <Pager
          title={dates.day(month, 'month')}
          earlier={t('programs.calendar.earlier')}
          later={t('programs.calendar.later')}
          onStep={(step) => setMonth(addMonths(month, step))}
        />
        <MonthGrid month={month}>
          {(day) => (
            <CalendarDay
              day={day}
              mark={calendarMark(workouts, logs, day, today)}
              isSelected={day === selected}
              onSelect={setSelected}
            />
          )}
        </MonthGrid>
      </Stack>
      {rows.length > 0 ? (
        rows
      ) : (
        <ListRow title={t('programs.marks.rest')} detail={dates.near(selected, today)} />
      )}
    </Card>
  );
}
