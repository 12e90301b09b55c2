import { blocksOf, type Prescription } from '@coached/domain/programs/prescription';
import { blockTerm, type Term } from '@coached/domain/workouts/terms';
import { useTranslation } from 'react-i18next';

export interface BlockTag {
  term: Term;
  /** As coaches write it: "A1", "A2". */
  mark: string;
  label: string;
}

/** Tags for those of a workout's exercises that are in a superset or circuit, by id. */
export function useBlockTags(
  items: readonly Pick<Prescription, 'id' | 'group'>[],
): Map<string, BlockTag> {
  const { t } = useTranslation();
  const groups = blocksOf(items, ({ group }) => group).filter((block) => block.length > 1);
  return new Map(
    groups.flatMap((block, nth) =>
      block.map(({ id }, index) => {
        const term = blockTerm(block.length);
        const mark = `${(10 + nth).toString(36).toUpperCase()}${index + 1}`;
        return [
          id,
          {
            term,
            mark,
            label: t('workouts.player.inBlock', { name: t(`workouts.terms.${term}.name`), mark }),
          },
        ];
      }),
    ),
  );
}
