import { estimatedMinutes } from '@coached/domain/programs/prescription';
import type { Routine } from '@coached/domain/workouts/routine';
import { sortBy } from 'es-toolkit';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Card } from '../../ui/card.tsx';
import { IconTile } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { useStart } from '../use-start.ts';
import { RoutineDialog } from './routine-dialog.tsx';
import { RoutineEditor } from './routine-editor.tsx';

/** The ways to train outside the plan: from nothing, or from a routine. */
export function OwnWorkouts(): ReactNode {
  const { t } = useTranslation();
  const start = useStart();
  const routines = sortBy(useRows(usePerson().scope, 'routines'), ['title']);
  const { newId } = useClient();
  const [open, setOpen] = useState<{ shown: Routine } | { editedId: string }>();
  const close = (): void => setOpen(undefined);
  return (
    <Card flush>
      <ListRow
        leading={<IconTile glyph={Plus} tone="accent" />}
        title={t('workouts.startEmpty')}
        detail={routines.length === 0 ? t('workouts.routines.hint') : undefined}
        onPress={() => start({ title: t('workouts.workout'), items: [] })}
      />
      {routines.map((routine) => (
        <ListRow
          key={routine.id}
          leading={<IconTile glyph={Bookmark} />}
          title={routine.title}
          detail={facts(
            t('workouts.routines.exercises', { count: routine.items.length }),
            t('programs.about', { minutes: estimatedMinutes(routine.items) }),
          )}
          onPress={() => setOpen({ shown: routine })}
        />
      ))}
      <ListRow
        leading={<IconTile glyph={Pencil} />}
        title={t('workouts.routines.new')}
        onPress={() => setOpen({ editedId: newId() })}
      />
      {open &&
        ('shown' in open ? (
          <RoutineDialog
            routine={open.shown}
            onEdit={() => setOpen({ editedId: open.shown.id })}
            onClose={close}
          />
        ) : (
          <RoutineEditor id={open.editedId} onClose={close} />
        ))}
    </Card>
  );
}
