import { beginCorrection } from '@coached/client/workouts/correction';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { itemOf } from '@coached/domain/workouts/routine';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useClient } from '../../sync/use-client.ts';
import { useDeleteRow } from '../../sync/use-command.ts';
import { Menu } from '../../ui/menu.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';
import { SaveRoutineDialog } from '../routines/save-routine-dialog.tsx';
import { useStart } from '../use-start.ts';
import { DetailsDialog } from './details-dialog.tsx';

/** What a log's owner can do with it. */
export function LogMenu({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const client = useClient();
  const start = useStart();
  const attempt = useAttempt();
  const deleteLog = useDeleteRow(usePerson().scope, 'workoutLogs');
  const outline = { title: log.title, items: log.exercises.map(itemOf) };

  function correct(): void {
    attempt(beginCorrection(client, log).then(() => go.to('CorrectLog', { logId: log.id })));
  }

  function remove(): void {
    go.back();
    deleteLog(log, log.title);
  }

  return (
    <Menu
      label={t('app.optionsFor', { name: log.title })}
      title={log.title}
      items={[
        outline.items.length > 0 && {
          label: t('workouts.repeat'),
          icon: Repeat,
          onPress: () => start(outline),
        },
        outline.items.length > 0 && {
          label: t('workouts.routines.save'),
          icon: Bookmark,
          dialog: (close) => <SaveRoutineDialog {...outline} onClose={close} />,
        },
        { label: t('workouts.correction.title'), icon: Pencil, onPress: correct },
        {
          label: t('workouts.details.title'),
          icon: CalendarDays,
          dialog: (close) => <DetailsDialog log={log} onClose={close} />,
        },
        { label: t('workouts.delete'), icon: Trash, destructive: true, onPress: remove },
      ]}
    />
  );
}
