import type { Timetable } from '@coached/domain/programs/enrollment';
import type { Day } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WeekdaysField } from '../../time/weekdays-field.tsx';
import { Card } from '../../ui/card.tsx';
import { FormPicker, useBound } from '../../ui/form.tsx';
import { Row } from '../../ui/layout.tsx';

interface Props {
  control: Control<Timetable>;
  earliest: Day;
  /** Says what the choices come to. */
  outcome: string | undefined;
  children?: ReactNode;
}

export function TimetableCard({ control, earliest, outcome, children }: Props): ReactNode {
  const { t } = useTranslation();
  const weekdays = useBound({ control, name: 'weekdays' });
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
      <WeekdaysField {...weekdays} label={t('programs.trainingDays')} hint={outcome} />
      {children}
    </Card>
  );
}
