import {
  bestFitFirst,
  isRecommended,
  matchesFilter,
  type ProgramFilter,
} from '@coached/domain/programs/finding';
import { outlineOf } from '@coached/domain/programs/outline';
import { type Program, trainingDays } from '@coached/domain/programs/program';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import { groupBy, partition, sortBy } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { useRole } from '../navigation/use-role.ts';
import { useClient } from '../sync/use-client.ts';
import { useRows } from '../sync/use-rows.ts';
import type { GridSection } from '../ui/grid.tsx';
import { useAttempt } from '../ui/use-attempt.ts';

/** A coach's programs store no outline, so their days are loaded, but only when it is needed. */
function useOwnPrograms(needsOutlines: boolean): readonly Program[] {
  const client = useClient();
  const attempt = useAttempt();
  const scope = accountScope(client.userId);
  const programs = useRows(scope, 'programs');
  const days = useRows(scope, 'programDays');
  useEffect(() => {
    if (needsOutlines) attempt(client.loadShelf(scope, 'programDays', ''));
  }, [attempt, client, scope, needsOutlines]);
  if (!needsOutlines) return programs;
  const byProgram = groupBy(days, ({ programId }) => programId);
  return programs.map((program) => ({
    ...program,
    outline: outlineOf(trainingDays(program, byProgram[program.id] ?? [])),
  }));
}

/** The viewer's own programs, then the library's: for a client, those that suit them first. */
export function useProgramSections(filter: ProgramFilter): GridSection<Program>[] {
  const { t } = useTranslation();
  const viewer = useViewer();
  const matches = (program: Program): boolean => matchesFilter(program, filter);
  const own = useOwnPrograms(filter.daysPerWeek !== undefined).filter(matches);
  const bundled = useRows(LIBRARY, 'programs').filter(matches);
  const [archived, current] = partition(sortBy(own, ['title']), (program) => program.archived);
  const yours = { title: t('programs.yours'), items: current };
  if (useRole() === 'coach')
    return [
      yours,
      { title: t('programs.library'), items: sortBy(bundled, ['title']) },
      { title: t('programs.archived'), items: archived },
    ];

  const [recommended, others] = partition(bestFitFirst(bundled, viewer), (program) =>
    isRecommended(program, viewer),
  );
  return [
    yours,
    { title: t('programs.recommended'), items: recommended },
    { title: t(recommended.length > 0 ? 'programs.more' : 'programs.library'), items: others },
  ];
}
