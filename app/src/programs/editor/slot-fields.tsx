import type { Slot } from '@coached/domain/programs/sheet';
import { WEEKDAYS } from '@coached/domain/time/day';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField, type Option } from '../../ui/chips.tsx';
import { Row } from '../../ui/layout.tsx';
import { Select } from '../../ui/select.tsx';

export function useWeekOptions(count: number): Option<number>[] {
  const { t } = useTranslation();
  return range(1, count + 1).map((week) => ({ value: week, label: t('programs.week', { week }) }));
}

export function SlotFields({
  weeks,
  slot: { week, day },
  onChange,
}: {
  weeks: number;
  slot: Slot;
  onChange: (slot: Slot) => void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Select
          label={t('programs.editor.week')}
          options={useWeekOptions(weeks)}
          value={week}
          onChange={(chosen) => onChange({ week: chosen, day })}
        />
      </Row>
      <ChoiceField<number>
        label={t('programs.editor.dayOfWeek')}
        hint={t('programs.editor.dayHint')}
        even
        options={WEEKDAYS.map((value) => ({
          value,
          label: String(value),
          name: t('programs.day', { day: value }),
        }))}
        value={day}
        onChange={(chosen) => onChange({ week, day: chosen })}
      />
    </>
  );
}
