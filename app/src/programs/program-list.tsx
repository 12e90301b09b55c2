import type { ProgramFilter } from '@coached/domain/programs/finding';
import { LIBRARY } from '@coached/domain/sync/scope';
import { sumBy } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '../navigation/use-go.ts';
import { Awaited } from '../sync/awaited.tsx';
import { useSelected } from '../sync/use-client.ts';
import { NoMatch } from '../ui/filters.tsx';
import { Grid } from '../ui/grid.tsx';
import { useIsWide } from '../ui/theme.ts';
import { useFound } from '../ui/use-found.ts';
import { ProgramFilters } from './program-filters.tsx';
import { ProgramRow, ProgramTile } from './program-row.tsx';
import { useProgramSections } from './use-program-sections.ts';

interface Props {
  /** The program that is open beside the list, which then has room only for rows. */
  currentId?: string;
  /** Left out, a program opens. */
  onPick?: (programId: string) => void;
}

export function ProgramList({ currentId, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [filter, setFilter] = useState<ProgramFilter>({});
  const sections = useProgramSections(filter);
  const count = sumBy(sections, ({ items }) => items.length);
  useFound(filter.query ?? '', count);
  const isAwaited = useSelected((client) => client.arrived(LIBRARY) === 'nothing');
  const tilesAcross = useIsWide() ? 3 : 2;
  const pick = onPick ?? ((programId: string): void => go.to('Program', { programId }));
  return (
    <Grid
      sections={sections}
      currentId={currentId}
      columns={currentId ? 1 : tilesAcross}
      header={<ProgramFilters filter={filter} onChange={setFilter} />}
      renderItem={(program) =>
        currentId ? (
          <ProgramRow
            program={program}
            current={program.id === currentId}
            onPress={() => pick(program.id)}
          />
        ) : (
          <ProgramTile program={program} onPress={() => pick(program.id)} />
        )
      }
      empty={
        isAwaited ? (
          <Awaited />
        ) : (
          <NoMatch title={t('programs.noMatch')} onClear={() => setFilter({})} />
        )
      }
    />
  );
}
