import type { Routine } from '@coached/domain/workouts/routine';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { ItemLines } from '../../programs/item-lines.tsx';
import { useDeleteRow } from '../../sync/use-command.ts';
import { Button, IconButton } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { useStart } from '../use-start.ts';

export function RoutineDialog({
  routine,
  onEdit,
  onClose,
}: {
  routine: Routine;
  onEdit: () => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const start = useStart();
  const { scope } = usePerson();
  const deleteRoutine = useDeleteRow(scope, 'routines');

  function begin(): void {
    onClose();
    start(routine);
  }

  function remove(): void {
    onClose();
    deleteRoutine(routine, routine.title);
  }

  return (
    <Dialog
      title={routine.title}
      onClose={onClose}
      actions={
        <>
          <IconButton label={t('app.delete')} kind="danger" icon={Trash} onPress={remove} />
          <Button label={t('app.edit')} onPress={onEdit} />
          <Button label={t('workouts.start')} kind="primary" icon={Play} grow onPress={begin} />
        </>
      }
    >
      <ItemLines items={routine.items} scope={scope} />
    </Dialog>
  );
}
