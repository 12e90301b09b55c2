import type { ReactNode } from 'react';
import { Loading } from '../ui/empty.tsx';
import { Failure } from '../ui/failure.tsx';
import { StaleBanner } from './stale-banner.tsx';
import type { Answer } from './use-answer.ts';

/** Says that an answer of the server's is awaited, or why there is none. */
export function Unanswered({ error, refetch }: Omit<Answer<unknown>, 'data'>): ReactNode {
  return error ? <Failure error={error} onRetry={refetch} /> : <Loading />;
}

/** Shows an answer of the server's, or that it is awaited, or why there is none or only an old one. */
export function Answered<Output>({
  answer: { data, error, refetch },
  children,
}: {
  answer: Answer<Output>;
  children: (data: Output) => ReactNode;
}): ReactNode {
  if (!data) return <Unanswered error={error} refetch={refetch} />;
  return (
    <>
      {error && <StaleBanner onRetry={refetch} />}
      {children(data)}
    </>
  );
}
