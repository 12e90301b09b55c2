import { nutritionDay } from '@coached/domain/nutrition/day';
import type { Day } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Box } from '../../ui/elements';
import { Totals } from '../totals.tsx';
import { useDiary, useShowsNumbers } from '../use-diary.ts';
import { MealRows } from './meal-rows.tsx';

const styles = StyleSheet.create({ totals: { paddingHorizontal: 16, paddingVertical: 4 } });

/** The card on Today, for a day that has a meal plan. */
export function DayMeals({ day: date }: { day: Day }): ReactNode {
  const { t } = useTranslation();
  const showsNumbers = useShowsNumbers();
  const day = nutritionDay(useDiary(), date);
  if (!day.plan || (day.meals.length === 0 && !showsNumbers)) return null;
  return (
    <Card flush title={t('nutrition.meals')}>
      {showsNumbers && (
        <Box style={styles.totals}>
          <Totals total={day.total} targets={day.targets} />
        </Box>
      )}
      <MealRows day={day} />
    </Card>
  );
}
