import { nutritionDay, type NutritionDay } from '@coached/domain/nutrition/day';
import { planOn } from '@coached/domain/nutrition/plan';
import { adherenceWindow } from '@coached/domain/programs/adherence';
import { accountScope } from '@coached/domain/sync/scope';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePerson, useViewer } from '../../accounts/person.tsx';
import { AssignButtons } from '../../coaching/assigning/assign-buttons.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { FieldChart } from '../../progress/measurements/field-chart.tsx';
import { useCharted } from '../../progress/measurements/use-charted.ts';
import { useRow } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Box, Touchable } from '../../ui/elements';
import { Row } from '../../ui/layout.tsx';
import { Section } from '../../ui/screen.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { TARGET } from '../../ui/theme.ts';
import { useDiary } from '../use-diary.ts';
import { useFoodWords } from '../use-food-words.ts';
import { NoMealPlan } from './no-meal-plan.tsx';

const TREND_DAYS = 28;
const COLUMNS = ['planned', 'eaten', 'logged'] as const;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 16 },
  day: { minHeight: TARGET },
  cell: { width: '21%', textAlign: 'right' },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 310 },
});

function DayRow({ day }: { day: NutritionDay }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { id: clientId, today } = usePerson();
  const name = useDates().near(day.date, today);
  const kcal = {
    planned: day.planned.kcal,
    eaten: day.eaten.kcal,
    logged: (day.imported ?? day.other).kcal,
  };
  const shown = (column: keyof typeof kcal): string =>
    kcal[column] > 0 ? t('nutrition.figure', { value: Math.round(kcal[column]) }) : t('app.none');
  const spoken = COLUMNS.map((column) =>
    t('app.labelled', { label: t(`nutrition.diary.${column}`), value: shown(column) }),
  );
  return (
    <Touchable
      role="button"
      aria-label={[name, ...spoken].join(', ')}
      style={[styles.row, styles.day]}
      onPress={() => go.to('ClientMeals', { clientId, date: day.date })}
    >
      <Text grow>{name}</Text>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          figures
          color={column === 'planned' ? 'muted' : 'text'}
          style={styles.cell}
        >
          {shown(column)}
        </Text>
      ))}
    </Touchable>
  );
}

/** For the coach: planned, eaten and logged energy by day, beside the weight trend. */
export function ReviewSection(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const words = useFoodWords();
  const diary = useDiary();
  const { id: clientId, today } = usePerson();
  const plan =
    planOn(diary.mealPlans, today) ?? diary.mealPlans.find(({ endDate }) => endDate === null);
  const template = useRow(accountScope(useViewer().id), 'mealTemplates', plan?.templateId ?? '');
  const weight = useCharted(TREND_DAYS).find(({ field }) => field === 'weightKg');
  return (
    <Section>
      {plan ? (
        <Card title={plan.title} gap={8}>
          <Caption>{words.macros(plan.targets)}</Caption>
          <Row wrap>
            {template && (
              <Button
                label={t('app.edit')}
                grow
                onPress={() => go.to('MealPlanBuilder', { templateId: template.id, to: clientId })}
              />
            )}
            <Button
              label={t('nutrition.diary.draftFor')}
              grow
              onPress={() => go.to('DraftMealPlan', { clientId })}
            />
          </Row>
        </Card>
      ) : (
        <NoMealPlan />
      )}
      <AssignButtons to={clientId} kinds={['mealPlan']} />
      <Row wrap top gap={12}>
        <Card flush title={t('nutrition.diary.lastFortnight')} style={styles.half}>
          <Box aria-hidden style={styles.row}>
            <Caption grow>{t('nutrition.diary.day')}</Caption>
            {COLUMNS.map((column) => (
              <Caption key={column} style={styles.cell}>
                {t(`nutrition.diary.${column}`)}
              </Caption>
            ))}
          </Box>
          {adherenceWindow(today)
            .reverse()
            .map((date) => (
              <DayRow key={date} day={nutritionDay(diary, date)} />
            ))}
        </Card>
        {weight && (
          <Card style={styles.half}>
            <FieldChart {...weight} />
          </Card>
        )}
      </Row>
    </Section>
  );
}
