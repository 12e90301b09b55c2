import { nutritionDay } from '@coached/domain/nutrition/day';
import { addDays, type Day, startOfWeek } from '@coached/domain/time/day';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { sourceName } from '../../strings/source-name.ts';
import { useDates } from '../../time/use-dates.ts';
import { WeekStrip } from '../../time/week-strip.tsx';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Pager } from '../../ui/pager.tsx';
import { Section } from '../../ui/screen.tsx';
import { Totals } from '../totals.tsx';
import { useDiary, useDiaryDays, useShowsNumbers } from '../use-diary.ts';
import { useFoodWords } from '../use-food-words.ts';
import { MealRows } from './meal-rows.tsx';
import { NoMealPlan } from './no-meal-plan.tsx';
import { OtherFood } from './other-food.tsx';

/** A week of days, and for one of them its totals, planned meals and whatever else was eaten. */
export function DiarySection({ first }: { first?: Day }): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const words = useFoodWords();
  const showsNumbers = useShowsNumbers();
  const { today, firstWeekday } = usePerson();
  const [date = today, setDate] = useState(first);
  const week = startOfWeek(date, firstWeekday);
  useDiaryDays(addDays(week, -1), addDays(week, 6));
  const diary = useDiary();
  const day = nutritionDay(diary, date);
  const { imported } = day;
  return (
    <Section>
      <Pager
        title={dates.near(date, today)}
        earlier={t('app.previousWeek')}
        later={t('app.nextWeek')}
        onStep={(step) => setDate(addDays(date, step * 7))}
      />
      <WeekStrip
        selected={date}
        markOf={(each) =>
          nutritionDay(diary, each).total.kcal > 0
            ? { mark: 'done', label: t('nutrition.diary.eaten') }
            : undefined
        }
        onSelect={setDate}
      />
      {!day.plan && date >= today && day.total.kcal === 0 && <NoMealPlan />}
      {showsNumbers && (day.plan !== undefined || day.total.kcal > 0) && (
        <Card>
          <Totals total={day.total} targets={day.targets} large />
        </Card>
      )}
      {day.meals.length > 0 && (
        <Card flush>
          <MealRows day={day} withMacros />
        </Card>
      )}
      {imported && (
        <Card flush>
          <ListRow
            leading={<IconTile glyph={Download} size={36} />}
            title={t('nutrition.diary.logged')}
            detail={facts(
              words.macros(imported),
              t('nutrition.diary.importedFrom', { source: sourceName(imported.source) }),
            )}
          />
        </Card>
      )}
      {date <= today && <OtherFood day={day} dayBefore={nutritionDay(diary, addDays(date, -1))} />}
    </Section>
  );
}
