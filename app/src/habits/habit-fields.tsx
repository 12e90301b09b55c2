import { METRICS } from '@coached/domain/activity/activity';
import type { HabitAnswers } from '@coached/domain/habits/form';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOptions } from '../strings/use-say.ts';
import { WeekdaysField } from '../time/weekdays-field.tsx';
import { FormChoice, FormPicker, FormText, useBound } from '../ui/form.tsx';
import { SwitchRow } from '../ui/switch-row.tsx';

export function HabitFields({
  control,
  daysHint,
}: {
  control: Control<HabitAnswers>;
  daysHint?: string;
}): ReactNode {
  const { t } = useTranslation();
  const weekdays = useBound({ control, name: 'weekdays' });
  const hasReminder = useBound({ control, name: 'hasReminder' });
  const tickedBy = useWatch({ control, name: 'tickedBy' });
  const tickers = useOptions(['hand', ...METRICS], (each) => `habits.tickers.${each}`);
  return (
    <>
      <FormText
        control={control}
        name="title"
        label={t('habits.name')}
        placeholder={t('habits.example')}
      />
      <WeekdaysField {...weekdays} label={t('habits.days')} hint={daysHint} />
      <FormChoice
        control={control}
        name="tickedBy"
        label={t('habits.tickedBy')}
        options={tickers}
      />
      {tickedBy !== 'hand' && (
        <FormText
          control={control}
          name="amount"
          label={t(`habits.amount.${tickedBy}`)}
          hint={t('habits.amountHint')}
          inputMode="decimal"
          selectTextOnFocus
        />
      )}
      <SwitchRow {...hasReminder} label={t('habits.ownReminder')} />
      {hasReminder.value && (
        <FormPicker
          control={control}
          name="reminderTime"
          mode="time"
          label={t('habits.reminderTime')}
        />
      )}
    </>
  );
}
