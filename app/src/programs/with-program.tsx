import { noAccess } from '@coached/domain/contract/problem';
import { inProgramOrder, type Program, type ProgramDay } from '@coached/domain/programs/program';
import { accountScope, LIBRARY } from '@coached/domain/sync/scope';
import { type ReactNode, useMemo } from 'react';
import { AwaitedScreen, DeadEnd } from '../navigation/dead-end.tsx';
import { useClient, useSelected } from '../sync/use-client.ts';
import { useRow, useRows, useShelf } from '../sync/use-rows.ts';

export interface OpenProgram {
  program: Program;
  /** In order. */
  days: ProgramDay[];
  /** It is the viewer's own, rather than the library's. */
  isOwn: boolean;
}

/** Shows a screen about one program, once its days are loaded. */
export function WithProgram({
  programId,
  children,
}: {
  programId: string;
  children: (open: OpenProgram) => ReactNode;
}): ReactNode {
  const account = accountScope(useClient().userId);
  const bundled = useRow(LIBRARY, 'programs', programId);
  const own = useRow(account, 'programs', programId);
  const scope = own ? account : LIBRARY;
  const isLoaded = useShelf(scope, 'programDays', programId, programId);
  const hasArrived = useSelected((client) => client.arrived(scope) === 'everything');
  const rows = useRows(scope, 'programDays');
  const days = useMemo(
    () => inProgramOrder(rows.filter((day) => day.programId === programId)),
    [rows, programId],
  );
  const program = own ?? bundled;
  if (!isLoaded || !hasArrived) return <AwaitedScreen />;
  return program ? (
    children({ program, days, isOwn: own !== undefined })
  ) : (
    <DeadEnd problem={noAccess} />
  );
}
