import type { Prescription } from '@coached/domain/programs/prescription';
import { title as routineTitle } from '@coached/domain/programs/program';
import { changedFields } from '@coached/domain/sync/change';
import type { Edit } from '@coached/domain/sync/entities';
import type { Routine } from '@coached/domain/workouts/routine';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useOwnExercises } from '../../exercises/use-own-exercises.ts';
import type { ChangeItems } from '../../programs/editor/builder.ts';
import { ItemList } from '../../programs/editor/items/item-list.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useRow } from '../../sync/use-rows.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import { SavedText } from '../../ui/saved-text.tsx';
import { SortableList } from '../../ui/sortable-list.tsx';
import { UndoButton, useUndo } from '../../ui/undo.tsx';
import { useAttempt } from '../../ui/use-attempt.ts';

function Order({
  items,
  onSort,
}: Pick<Routine, 'items'> & { onSort: (items: Prescription[]) => void }): ReactNode {
  const known = useOwnExercises();
  const rows = items.map(({ id, exerciseId }) => ({
    id,
    title: known.get(exerciseId)?.name ?? '',
  }));
  return (
    <SortableList
      rows={rows}
      onSort={(sorted) => onSort(sorted.flatMap((row) => items.filter(({ id }) => id === row.id)))}
    />
  );
}

/** It saves as it goes. A new routine is stored with its first change. */
export function RoutineEditor({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const attempt = useAttempt();
  const undo = useUndo();
  const { scope } = usePerson();
  const [isOrdering, setOrdering] = useState(false);
  const blank: Routine = { id, title: t('workouts.routines.untitled'), items: [] };
  const { title, items } = useRow(scope, 'routines', id) ?? blank;

  async function revise(change: (routine: Routine) => Edit<'routines'>): Promise<void> {
    let back: Edit<'routines'> = {};
    await client.command((command) => {
      const stored = client.rows(scope, 'routines').find((routine) => routine.id === id);
      const before = stored ?? blank;
      const fields = change(before);
      if (stored) command.edit(scope, 'routines', id, fields);
      else command.create(scope, 'routines', { ...blank, ...fields });
      back = changedFields({ ...before, ...fields }, before);
    });
    undo.remember(() => client.command((command) => command.edit(scope, 'routines', id, back)));
  }

  const changeItems: ChangeItems = (change) =>
    revise((routine) => ({ items: change(routine.items) }));

  return (
    <Dialog
      title={t(isOrdering ? 'programs.arrange.title' : 'workouts.routines.edit')}
      tall
      fill={isOrdering}
      onClose={onClose}
      actions={
        <>
          <UndoButton undo={undo} />
          {!isOrdering && items.length > 1 && (
            <Button label={t('workouts.routines.reorder')} onPress={() => setOrdering(true)} />
          )}
          <Button
            label={t('app.done')}
            kind="primary"
            grow
            onPress={isOrdering ? () => setOrdering(false) : onClose}
          />
        </>
      }
    >
      {isOrdering ? (
        <Order items={items} onSort={(sorted) => attempt(changeItems(() => sorted))} />
      ) : (
        <>
          <SavedText
            label={t('workouts.details.name')}
            schema={routineTitle}
            value={title}
            onSave={(typed) => attempt(revise(() => ({ title: typed })))}
          />
          <ItemList items={items} changeItems={changeItems} />
        </>
      )}
    </Dialog>
  );
}
