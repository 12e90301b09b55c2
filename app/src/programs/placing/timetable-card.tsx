import type { Timetable } from '@coached/domain/programs/enrollment';
import { type Day, WEEKDAYS, weekdayGap } from '@coached/domain/time/day';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { ChooseMany } from '../../ui/chips.tsx';
import { Field } from '../../ui/field.tsx';
import { FormPicker, useBound } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';

interface Props {
  control: Control<Timetable>;
  earliest: Day;
  /** Says what the choices come to. */
  outcome: string | undefined;
}

export function TimetableCard({ control, earliest, outcome }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { firstWeekday } = useViewer();
  const { value, error, onChange } = useBound({ control, name: 'weekdays' });
  const options = sortBy(
    WEEKDAYS.map((weekday) => ({
      value: weekday,
      label: dates.weekday(weekday, 'weekdayShort'),
      name: dates.weekday(weekday, 'weekday'),
    })),
    [(option) => weekdayGap(firstWeekday, option.value)],
  );
  return (
    <Card gap={16}>
      <Row top>
        <FormPicker
          control={control}
          name="startDate"
          mode="date"
          label={t('programs.startDate')}
          min={earliest}
          grow
        />
        <FormPicker
          control={control}
          name="time"
          mode="time"
          label={t('programs.timeOfDay')}
          grow
        />
      </Row>
      <Field label={t('programs.trainingDays')} error={error} hint={outcome}>
        <ChooseMany<number>
          label={t('programs.trainingDays')}
          even
          options={options}
          value={value}
          onChange={onChange}
        />
      </Field>
    </Card>
  );
}
