import { WEEKDAYS, weekdayGap } from '@coached/domain/time/day';
import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useViewer } from '../accounts/person.tsx';
import { ChooseMany, type Option } from '../ui/chips.tsx';
import { Field, type FieldProps } from '../ui/field.tsx';
import { useDates } from './use-dates.ts';

export function useWeekdayOptions(first: number): Option<number>[] {
  const dates = useDates();
  return sortBy(
    WEEKDAYS.map((value) => ({
      value,
      label: dates.weekday(value, 'weekdayShort'),
      name: dates.weekday(value, 'weekday'),
    })),
    [({ value }) => weekdayGap(first, value)],
  );
}

interface Props extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
}

export function WeekdaysField({ value, onChange, label, hint, error }: Props): ReactNode {
  const options = useWeekdayOptions(useViewer().firstWeekday);
  return (
    <Field label={label} hint={hint} error={error}>
      <ChooseMany label={label} even options={options} value={value} onChange={onChange} />
    </Field>
  );
}
