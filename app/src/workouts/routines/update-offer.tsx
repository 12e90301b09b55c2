import type { Prescription } from '@coached/domain/programs/prescription';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import { itemsAfter, routineBehind } from '@coached/domain/workouts/routine';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useRows } from '../../sync/use-rows.ts';
import { Banner } from '../../ui/banner.tsx';
import { useUndoable } from '../../ui/use-attempt.ts';

/** Offers to keep, in a routine, what was changed while doing it. */
export function UpdateOffer({ log }: { log: WorkoutLog }): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const undoable = useUndoable();
  const { scope } = usePerson();
  const routine = routineBehind(log, useRows(scope, 'routines'));
  const items = routine && itemsAfter(routine, log);
  if (!items) return null;

  const save = (saved: Prescription[]): Promise<void> =>
    client.command((command) => command.edit(scope, 'routines', routine.id, { items: saved }));
  return (
    <Banner
      icon={Bookmark}
      text={t('workouts.routines.differs')}
      action={{
        label: t('workouts.routines.update'),
        onPress: () =>
          undoable(save(items), t('workouts.routines.updated'), () => save(routine.items)),
      }}
    />
  );
}
