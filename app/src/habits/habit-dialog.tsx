import { addHabit, changeHabit } from '@coached/client/habits/habits';
import { habitAnswers, habitForm } from '@coached/domain/habits/form';
import type { Habit } from '@coached/domain/habits/habit';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useClient } from '../sync/use-client.ts';
import { Button } from '../ui/button.tsx';
import { useSchemaForm } from '../ui/form.tsx';
import { SaveDialog } from '../ui/save-dialog.tsx';
import { HabitFields } from './habit-fields.tsx';

export function HabitDialog({ habit, onClose }: { habit?: Habit; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const person = usePerson();
  // Only what differs from this is saved, so another device's edit meanwhile is not undone.
  const [opened] = useState(habit);
  const form = useSchemaForm(habitForm, habitAnswers(opened));
  return (
    <SaveDialog
      title={t(opened ? 'habits.edit' : 'habits.new')}
      form={form}
      onSave={(answers) =>
        opened ? changeHabit(client, person, opened, answers) : addHabit(client, person, answers)
      }
      onClose={onClose}
    >
      <HabitFields control={form.control} daysHint={opened && t('habits.daysHint')} />
    </SaveDialog>
  );
}

export function AddHabitButton({
  kind = 'primary',
}: {
  kind?: 'primary' | 'secondary';
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Button label={t('habits.add')} kind={kind} icon={Plus} onPress={() => setOpen(true)} />
      {isOpen && <HabitDialog onClose={() => setOpen(false)} />}
    </>
  );
}
