import { DEFAULT_TIME, type Timetable, timetableForm } from '@coached/domain/programs/enrollment';
import type { ProgramDay } from '@coached/domain/programs/program';
import { dateFinder, dayNumbers, defaultWeekdays } from '@coached/domain/programs/schedule';
import { type Day, isDay } from '@coached/domain/time/day';
import { later } from '@coached/domain/time/instant';
import { xor } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../time/use-dates.ts';
import { Field } from '../../ui/field.tsx';
import { useSchemaForm } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { TimetableCard } from './timetable-card.tsx';

export interface TimetableForm {
  card: ReactNode;
  isDirty: boolean;
  /** Calls back with the timetable if it is valid, and otherwise shows what is wrong. */
  submit(onValid: (timetable: Timetable) => void): void;
}

/** The form for when a program's days happen. Until the user picks weekdays, they follow the start date. */
export function useTimetable(
  days: readonly ProgramDay[],
  earliest: Day,
  { firstWeek = 1, from: wanted = earliest }: { firstWeek?: number; from?: Day } = {},
): TimetableForm {
  const { t } = useTranslation();
  const dates = useDates();
  const count = dayNumbers(days).length;
  const start = later(earliest, wanted);
  const first = { startDate: start, weekdays: defaultWeekdays(days, start), time: DEFAULT_TIME };
  const { control, handleSubmit, subscribe, getValues, setValue, formState } = useSchemaForm(
    timetableForm(count),
    first,
  );

  useEffect(() => {
    let proposed = getValues('weekdays');
    return subscribe({
      name: 'startDate',
      formState: { values: true },
      callback({ values: { startDate, weekdays } }) {
        if (!isDay(startDate) || xor(weekdays, proposed).length > 0) return;
        proposed = defaultWeekdays(days, startDate);
        if (xor(weekdays, proposed).length > 0) setValue('weekdays', proposed);
      },
    });
  }, [days, getValues, setValue, subscribe]);

  const [startDate, weekdays] = useWatch({ control, name: ['startDate', 'weekdays'] });
  const dateOf =
    isDay(startDate) &&
    weekdays.length === count &&
    dateFinder(days, { startDate, weekdays, firstWeek });
  const [from, to] = [days[0], days.at(-1)].map(
    (day) => day && dateOf && dates.day(dateOf(day), 'short'),
  );
  const outcome = from ? t('programs.runs', { from, to }) : t('programs.pickWeekdays', { count });
  return {
    card: (
      <TimetableCard control={control} earliest={earliest} outcome={outcome}>
        {dateOf && (
          <Field label={t('programs.assign.preview')}>
            {days
              .filter(({ week }) => week === days[0]?.week)
              .map((day) => (
                <Row key={day.id}>
                  <Text grow>{day.title}</Text>
                  <Caption>{dates.day(dateOf(day), 'short')}</Caption>
                </Row>
              ))}
          </Field>
        )}
      </TimetableCard>
    ),
    isDirty: formState.isDirty,
    submit: (onValid) => void handleSubmit(onValid)(),
  };
}
