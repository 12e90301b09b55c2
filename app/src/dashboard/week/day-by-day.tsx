import { WEEK_DAYS } from '@coached/domain/dashboard/facts';
import { isDueOn } from '@coached/domain/habits/schedule';
import { habitMark } from '@coached/domain/habits/standing';
import { dayMark } from '@coached/domain/programs/adherence';
import { type Day, daysFrom } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useHabits } from '../../habits/use-habits.ts';
import { usePlan } from '../../programs/plan/use-plan.ts';
import { useShelf } from '../../sync/use-rows.ts';
import { MARKS } from '../../time/marks.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { Box } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Row } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { makeStyles } from '../../ui/theme.ts';
import { useDailyFigures } from './use-daily-figures.ts';

const useStyles = makeStyles((colors) => ({
  line: { borderTopWidth: 1, borderColor: colors.line, paddingVertical: 6 },
  // On a phone the label takes a line of its own, which leaves the days room for five digits.
  label: { flexGrow: 1, flexBasis: 130 },
  cells: { flexGrow: 4, flexShrink: 1, flexBasis: 320 },
  cell: { flex: 1, alignItems: 'center' },
}));

const HABIT_MARKS = { ...MARKS, due: MARKS.planned };

interface LineProps {
  label: string;
  days: Day[];
  cellOn: (day: Day, index: number) => { spoken: string; shown: ReactNode };
}

function Line({ label, days, cellOn }: LineProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  return (
    <Row role="group" aria-label={label} wrap gap={2} style={styles.line}>
      <Caption style={styles.label}>{label}</Caption>
      <Row gap={0} style={styles.cells}>
        {days.map((day, index) => {
          const { spoken, shown } = cellOn(day, index);
          const name = t('app.labelled', { label: dates.day(day, 'weekday'), value: spoken });
          return (
            <Box key={day} accessible role="img" aria-label={name} style={styles.cell}>
              {shown}
            </Box>
          );
        })}
      </Row>
    </Row>
  );
}

export function DayByDay({ first }: { first: Day }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dates = useDates();
  const { scope, today } = usePerson();
  const days = daysFrom(first, WEEK_DAYS);
  useShelf(scope, 'habitChecks', first, days.at(-1));
  const { workouts } = usePlan();
  const habits = useHabits().filter((habit) => days.some((day) => isDueOn(habit, day)));
  return (
    <Card role="group" aria-label={t('dashboard.week.days')} gap={0}>
      <Row aria-hidden wrap gap={2} style={{ paddingBottom: 6 }}>
        <Box style={styles.label} />
        <Row gap={0} style={styles.cells}>
          {days.map((day) => (
            <Text key={day} variant="tag" color={day === today ? 'accent' : 'muted'} grow centered>
              {dates.day(day, 'weekdayShort')}
            </Text>
          ))}
        </Row>
      </Row>
      <Line
        label={t('dashboard.logs')}
        days={days}
        cellOn={(day) => {
          const mark = dayMark(workouts, day, today);
          return {
            spoken: t(`programs.marks.${mark}`),
            shown: mark !== 'rest' && <Icon {...MARKS[mark]} size={18} />,
          };
        }}
      />
      {habits.map((habit) => (
        <Line
          key={habit.id}
          label={habit.title}
          days={days}
          cellOn={(day) => {
            const mark = habitMark(habit, day, today);
            return {
              spoken: t(`habits.marks.${mark}`),
              shown: mark !== 'off' && <Icon {...HABIT_MARKS[mark]} size={18} />,
            };
          }}
        />
      ))}
      {useDailyFigures(first).map(({ label, cells }) => (
        <Line
          key={label}
          label={label}
          days={days}
          cellOn={(day, index) => {
            const spoken = (day <= today && cells[index]) || t('app.none');
            return {
              spoken,
              shown: (
                <Caption color="text" numberOfLines={1}>
                  {spoken}
                </Caption>
              ),
            };
          }}
        />
      ))}
    </Card>
  );
}
