import type { Exercise } from '@coached/domain/exercises/exercise';
import { pick } from 'es-toolkit';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { useAct } from '../../sync/use-command.ts';
import { Menu } from '../../ui/menu.tsx';
import { useUndoable } from '../../ui/use-attempt.ts';
import { OwnExerciseDialog } from '../own-exercise-dialog.tsx';

export function OwnExerciseMenu({ exercise }: { exercise: Exercise }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const undoable = useUndoable();
  const act = useAct(usePerson().scope);
  const own = pick(exercise, ['id', 'name', 'measure', 'load', 'equipment', 'muscleGroups']);
  const { id, name } = own;

  function remove(): void {
    go.back();
    undoable(act('deleteOwnExercise', { id }), t('app.removed', { name }), () =>
      act('saveOwnExercise', own),
    );
  }

  return (
    <Menu
      label={t('app.optionsFor', { name })}
      title={name}
      items={[
        {
          label: t('app.edit'),
          icon: Pencil,
          dialog: (close) => <OwnExerciseDialog from={own} onClose={close} />,
        },
        { label: t('app.delete'), icon: Trash, destructive: true, onPress: remove },
      ]}
    />
  );
}
