import { keysOf } from '@coached/domain/contract/keys';
import { MAX_WEEKS, nextFreeDay, type ProgramDay } from '@coached/domain/programs/program';
import { copyWeek, type Sheet, withDays } from '@coached/domain/programs/sheet';
import { type Step, STEP_QUANTITIES, stepped } from '@coached/domain/programs/step';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../sync/use-client.ts';
import { Button } from '../../ui/button.tsx';
import { ChoiceField } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Row } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { QuantityField } from '../../units/quantity-field.tsx';
import { useAmounts } from '../../units/use-amounts.ts';
import { useBuilder, useRevise } from './builder.ts';
import { SlotFields } from './slot-fields.tsx';

const COPIES = [1, 2, 3, 4, 5, 7, 11];

interface Props {
  title: string;
  copy: (sheet: Sheet, step: Step) => Sheet;
  onClose: () => void;
  children: ReactNode;
}

function CopyDialog({ title, copy, onClose, children }: Props): ReactNode {
  const { t } = useTranslation();
  const revise = useRevise();
  const unit = useAmounts().symbol('weight');
  const [step, setStep] = useState<Step>({});
  function finish(): void {
    revise((sheet) => copy(sheet, step));
    onClose();
  }
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={<Button label={t('programs.copy.action')} kind="primary" grow onPress={finish} />}
    >
      {children}
      <Row top>
        {keysOf(STEP_QUANTITIES).map((field) => (
          <QuantityField
            key={field}
            label={t(`programs.copy.steps.${field}`, { unit })}
            quantity={STEP_QUANTITIES[field]}
            optional
            value={step[field]}
            onChange={(value) => setStep({ ...step, [field]: value })}
          />
        ))}
      </Row>
      <Caption>{t('programs.copy.hint')}</Caption>
    </Dialog>
  );
}

export function CopyWeekDialog({
  week,
  onClose,
}: {
  week: number;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { newId } = useClient();
  const room = MAX_WEEKS - useBuilder().program.weeks;
  const [copies, setCopies] = useState(1);
  return (
    <CopyDialog
      title={t('programs.copy.week')}
      copy={(sheet, step) => copyWeek(sheet, week, { copies, step }, newId)}
      onClose={onClose}
    >
      <ChoiceField
        label={t('programs.copy.copies')}
        even
        options={COPIES.filter((value) => value <= room).map((value) => ({
          value,
          label: String(value),
        }))}
        value={copies}
        onChange={setCopies}
      />
    </CopyDialog>
  );
}

export function CopyDayDialog({
  day,
  onClose,
}: {
  day: ProgramDay;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { newId } = useClient();
  const { program, days } = useBuilder();
  const [slot, setSlot] = useState({
    week: day.week,
    day: nextFreeDay(days.filter(({ week }) => week === day.week)),
  });
  const copy = (sheet: Sheet, step: Step): Sheet =>
    withDays(sheet, [
      { ...day, ...slot, id: newId(), items: day.items.map((item) => stepped(item, step, 1)) },
    ]);
  return (
    <CopyDialog title={t('programs.copy.day')} copy={copy} onClose={onClose}>
      <SlotFields weeks={Math.min(MAX_WEEKS, program.weeks + 1)} slot={slot} onChange={setSlot} />
    </CopyDialog>
  );
}
