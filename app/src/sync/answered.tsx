import type { ReactNode } from 'react';
import { Loading } from '../ui/empty.tsx';
import { Failure } from '../ui/failure.tsx';
import { StaleBanner } from './stale-banner.tsx';
import type { Answer } from './use-answer.ts';

/** Shows an answer of the server's, or that it is awaited, or why there is none or only an old one. */
export function Answered<Output>({
  answer: { data, error, refetch },
  children,
}: {
  answer: Answer<Output>;
  children: (data: Output) => ReactNode;
}): ReactNode {
  if (!data) return error ? <Failure error={error} onRetry={refetch} /> : <Loading />;
  return (
    <>
      {error && <StaleBanner onRetry={refetch} />}
      {children(data)}
    </>
  );
}
