import { notFound } from '@coached/domain/contract/problem';
import type { WorkoutLog } from '@coached/domain/workouts/log';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { useShelvedRow } from '../../sync/use-rows.ts';

/** Shows a screen about one log, once that has been found. */
export function WithLog({
  logId,
  children,
}: {
  logId: string;
  children: (log: WorkoutLog) => ReactNode;
}): ReactNode {
  const log = useShelvedRow(usePerson().scope, 'workoutLogs', logId);
  if (log) return children(log);
  return log === null ? <DeadEnd problem={notFound} /> : <AwaitedScreen />;
}
