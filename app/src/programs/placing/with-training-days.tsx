import { type Program, type ProgramDay, trainingDays } from '@coached/domain/programs/program';
import { emptyProgram } from '@coached/domain/programs/routes';
import { type ReactNode, useMemo } from 'react';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useSay } from '../../strings/use-say.ts';
import { Banner } from '../../ui/banner.tsx';
import { type OpenProgram, WithProgram } from '../with-program.tsx';

export interface Placeable {
  program: Program;
  days: ProgramDay[];
}

type Content = (placeable: Placeable) => ReactNode;

function Filtered({ program, days, children }: OpenProgram & { children: Content }): ReactNode {
  const say = useSay();
  const training = useMemo(() => trainingDays(program, days), [program, days]);
  if (training.length > 0) return children({ program, days: training });
  return (
    <DetailScreen title={program.title} width="form">
      <Banner text={say(emptyProgram.message)} />
    </DetailScreen>
  );
}

/** Shows a screen that schedules a program, if the program has anything to schedule. */
export function WithTrainingDays({
  programId,
  children,
}: {
  programId: string;
  children: Content;
}): ReactNode {
  return (
    <WithProgram programId={programId}>
      {(open) => <Filtered {...open}>{children}</Filtered>}
    </WithProgram>
  );
}
