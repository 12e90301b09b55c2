import type { TemplateEditor } from '@coached/client/nutrition/templates';
import { copyDay } from '@coached/domain/nutrition/plan';
import { WEEKDAYS } from '@coached/domain/time/day';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { ChooseMany } from '../../ui/chips.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { Field } from '../../ui/field.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

interface Props {
  weekday: number;
  editor: TemplateEditor;
  onClose: () => void;
}

export function CopyDayDialog({ weekday, editor, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const attempt = useAttempt();
  const [chosen, setChosen] = useState<number[]>([]);
  const options = WEEKDAYS.filter((each) => each !== weekday).map((value) => ({
    value,
    label: dates.weekday(value, 'weekday'),
  }));
  const copy = (): void =>
    attempt(editor.changeMeals((meals) => copyDay(meals, weekday, chosen)).then(onClose));
  return (
    <Dialog
      title={t('nutrition.plan.copyDay', { day: dates.weekday(weekday, 'weekday') })}
      onClose={onClose}
      actions={
        <Button
          label={t('nutrition.plan.copy')}
          kind="primary"
          grow
          disabled={chosen.length === 0}
          onPress={copy}
        />
      }
    >
      <Field label={t('nutrition.plan.copyTo')} hint={t('nutrition.plan.copyHint')}>
        <ChooseMany<number>
          label={t('nutrition.plan.copyTo')}
          options={options}
          value={chosen}
          onChange={setChosen}
        />
      </Field>
    </Dialog>
  );
}
