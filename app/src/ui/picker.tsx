import { toDay } from '@coached/domain/time/day';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useDates } from '../time/use-dates.ts';
import { Button } from './button.tsx';
import type { PickerProps } from './picker-props.ts';

/** The system's pickers work in the device's zone, so these go there and back unchanged. */
function toDate(mode: PickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00`);
}

function fromDate(mode: PickerProps['mode'], date: Date): string {
  if (mode === 'time') return date.toTimeString().slice(0, 5);
  return toDay({ year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() });
}

export function Picker({ label, mode, value, min, max, onChange }: PickerProps): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const picker = {
    mode,
    value: toDate(mode, value),
    minimumDate: min ? toDate(mode, min) : undefined,
    maximumDate: max ? toDate(mode, max) : undefined,
    onValueChange: (_: unknown, date: Date): void => onChange(fromDate(mode, date)),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        accessibilityLabel={label}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }
  const shown = mode === 'date' ? dates.day(toDay(value), 'short') : dates.time(value);
  return (
    <Button
      label={shown}
      name={t('app.labelled', { label, value: shown })}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
