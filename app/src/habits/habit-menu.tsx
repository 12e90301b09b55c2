import { setWeekdays } from '@coached/client/habits/habits';
import type { Habit } from '@coached/domain/habits/habit';
import { isArchived, usualWeekdays } from '@coached/domain/habits/schedule';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useClient } from '../sync/use-client.ts';
import { Confirm } from '../ui/dialog.tsx';
import { Menu } from '../ui/menu.tsx';
import { useAttempt, useUndoable } from '../ui/use-attempt.ts';
import { HabitDialog } from './habit-dialog.tsx';

export function HabitMenu({ habit }: { habit: Habit }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const person = usePerson();
  const { id: habitId, title: name } = habit;
  const restore = (): Promise<void> => setWeekdays(client, person, habitId, usualWeekdays(habit));
  const archive = (): void =>
    undoable(setWeekdays(client, person, habitId, []), t('habits.wasArchived', { name }), restore);
  const erase = (): Promise<void> =>
    client
      .command((command) => command.act(person.scope, 'deleteHabit', { habitId }))
      .then(go.back);

  return (
    <Menu
      label={t('app.optionsFor', { name })}
      title={name}
      items={[
        !isArchived(habit) && {
          label: t('app.edit'),
          icon: Pencil,
          dialog: (close) => <HabitDialog habit={habit} onClose={close} />,
        },
        isArchived(habit)
          ? { label: t('habits.restore'), icon: ArchiveRestore, onPress: () => attempt(restore()) }
          : { label: t('habits.archive'), icon: Archive, onPress: archive },
        person.isViewer && {
          label: t('app.delete'),
          icon: Trash,
          destructive: true,
          dialog: (close) => (
            <Confirm
              title={t('habits.deleteTitle', { name })}
              text={t('habits.deleteText')}
              confirm={t('app.delete')}
              destructive
              onConfirm={erase}
              onClose={close}
            />
          ),
        },
      ]}
    />
  );
}
