import type { Habit } from '@coached/domain/habits/habit';
import { isArchived, usualWeekdays } from '@coached/domain/habits/schedule';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { facts } from '../strings/facts.ts';
import { useDates } from '../time/use-dates.ts';
import { useWeekdayOptions } from '../time/weekdays-field.tsx';

/** A habit's days, reminder and origin, in one line. */
export function useHabitFacts(): (habit: Habit) => string {
  const { t } = useTranslation();
  const dates = useDates();
  const week = useWeekdayOptions(useViewer().firstWeekday);
  return (habit) => {
    if (isArchived(habit)) return t('habits.archived');
    const days = week.filter(({ value }) => usualWeekdays(habit).includes(value));
    return facts(
      days.length === week.length
        ? t('habits.everyDay')
        : days.map(({ label }) => label).join(', '),
      habit.reminderTime && dates.time(habit.reminderTime),
      habit.assignedBy && t('habits.fromCoach'),
    );
  };
}
