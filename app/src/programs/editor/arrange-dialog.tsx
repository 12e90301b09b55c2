import type { ProgramDay } from '@coached/domain/programs/program';
import { reorderDays } from '@coached/domain/programs/sheet';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOwnExercises } from '../../exercises/use-own-exercises.ts';
import { facts } from '../../strings/facts.ts';
import { useOptions } from '../../strings/use-say.ts';
import { Button } from '../../ui/button.tsx';
import { Dialog } from '../../ui/dialog.tsx';
import type { SortableRow } from '../../ui/draggable-rows.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { SortableList } from '../../ui/sortable-list.tsx';
import { useRevise } from './builder.ts';
import { placeOf, useMoveItem } from './day-card.tsx';

/** One week as a list, in which a finger reorders days, or exercises within and between them. */
export function ArrangeDialog({
  days,
  onClose,
}: {
  days: ProgramDay[];
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const revise = useRevise();
  const move = useMoveItem();
  const [sorting, setSorting] = useState<'exercises' | 'days'>('exercises');
  const known = useOwnExercises();
  const rows = days.flatMap((day): SortableRow[] => [
    {
      id: day.id,
      title: facts(t('programs.day', day), day.title),
      isHeading: sorting === 'exercises',
    },
    ...(sorting === 'days' ? [] : day.items).map((item) => ({
      id: placeOf(day, item),
      title: known.get(item.exerciseId)?.name ?? '',
    })),
  ]);

  function sort(sorted: SortableRow[], to: number): void {
    if (sorting === 'days')
      return revise((sheet) =>
        reorderDays(
          sheet,
          sorted.map(({ id }) => id),
        ),
      );
    const above = sorted.slice(0, to).findLastIndex(({ isHeading }) => isHeading);
    const [moved, heading] = [sorted[to], sorted[above] ?? rows[0]];
    if (moved && heading) move(moved.id, heading.id, to - above - 1);
  }

  return (
    <Dialog
      title={t('programs.arrange.title')}
      tall
      fill
      onClose={onClose}
      actions={<Button label={t('app.done')} kind="primary" grow onPress={onClose} />}
    >
      <Segmented
        label={t('app.sections')}
        options={useOptions(['exercises', 'days'], (each) => `programs.arrange.${each}`)}
        value={sorting}
        onChange={setSorting}
      />
      <SortableList key={sorting} rows={rows} onSort={sort} />
    </Dialog>
  );
}
