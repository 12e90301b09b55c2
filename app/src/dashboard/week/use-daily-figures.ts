import { activityOn } from '@coached/domain/activity/activity';
import { WEEK_DAYS } from '@coached/domain/dashboard/facts';
import { nutritionDay, type NutritionDay } from '@coached/domain/nutrition/day';
import { seriesOf } from '@coached/domain/progress/series';
import { addDays, type Day, daysFrom } from '@coached/domain/time/day';
import { toShown, unitOf } from '@coached/domain/units/units';
import { round } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useDiary, useDiaryDays } from '../../nutrition/use-diary.ts';
import { useRows, useShelf } from '../../sync/use-rows.ts';
import { useAmounts } from '../../units/use-amounts.ts';

export interface DailyFigure {
  label: string;
  /** One for each day of the week. */
  cells: (string | undefined)[];
}

/** Meals, steps, sleep and weight over a week. A figure that no day has is left out. */
export function useDailyFigures(first: Day): DailyFigure[] {
  const { t } = useTranslation();
  const amounts = useAmounts();
  const { scope } = usePerson();
  const last = addDays(first, WEEK_DAYS - 1);
  useDiaryDays(first, last);
  useShelf(scope, 'dailyActivities', first, last);
  useShelf(scope, 'measurements', first, last);
  const diary = useDiary();
  const activity = useRows(scope, 'dailyActivities');
  const weights = seriesOf(useRows(scope, 'measurements'), 'weightKg');
  const days = daysFrom(first, WEEK_DAYS).map((date) => nutritionDay(diary, date));

  const whole = (value: number): string => t('app.number', { number: Math.round(value) });
  const figure = (
    label: string,
    valueOn: (day: NutritionDay) => number | undefined,
    say: (value: number, day: NutritionDay) => string = whole,
  ): DailyFigure => ({
    label,
    cells: days.map((day) => {
      const value = valueOn(day);
      return value ? say(value, day) : undefined;
    }),
  });

  return [
    figure(
      t('dashboard.week.meals'),
      ({ meals }) => meals.length,
      (total, { meals }) =>
        t('dashboard.week.mealsEaten', { done: meals.filter(({ eaten }) => eaten).length, total }),
    ),
    figure(t('dashboard.week.energy'), ({ total }) => total.kcal),
    figure(t('dashboard.week.protein'), ({ total }) => total.proteinG),
    figure(t('dashboard.week.steps'), ({ date }) => activityOn(activity, date, 'steps')),
    figure(
      t('dashboard.week.sleep'),
      ({ date }) => activityOn(activity, date, 'sleepMinutes'),
      (minutes) => t('app.number', { number: round(minutes / 60, 1) }),
    ),
    figure(
      t('progress.inUnit', {
        label: t('progress.fields.weightKg'),
        unit: amounts.symbol('weight'),
      }),
      (day) => weights.find(({ date }) => date === day.date)?.value,
      (kg) => t('app.number', { number: toShown(kg, unitOf('weight', amounts.system), 1) }),
    ),
  ].filter(({ cells }) => cells.some(Boolean));
}
