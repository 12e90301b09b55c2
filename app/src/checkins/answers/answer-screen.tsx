import { notFound } from '@coached/domain/contract/problem';
import type { ReactNode } from 'react';
import { usePerson } from '../../accounts/person.tsx';
import { Discussion } from '../../chat/discussion.tsx';
import { ForPerson } from '../../coaching/for-person.tsx';
import { AwaitedScreen, DeadEnd } from '../../navigation/dead-end.tsx';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { facts } from '../../strings/facts.ts';
import { SyncPill } from '../../sync/sync-pill.tsx';
import { useShelvedRow } from '../../sync/use-rows.ts';
import { useDates } from '../../time/use-dates.ts';
import { AnswerTable, useCheckInAnswers } from './answer-table.tsx';

function Review({ answerId }: { answerId: string }): ReactNode {
  const dates = useDates();
  const { scope, isViewer, displayName, today } = usePerson();
  const answer = useShelvedRow(scope, 'checkInAnswers', answerId);
  const all = useCheckInAnswers();
  if (!answer) return answer === null ? <DeadEnd problem={notFound} /> : <AwaitedScreen />;
  const { id, title, date, checkInId } = answer;
  return (
    <DetailScreen
      title={title}
      subtitle={facts(!isViewer && displayName, dates.near(date, today))}
      actions={isViewer && <SyncPill entity="checkInAnswers" id={id} />}
    >
      <AnswerTable
        key={id}
        title={title}
        answers={all.filter((each) => each.checkInId === checkInId)}
        currentId={id}
      />
      <Discussion topic={{ kind: 'checkIn', id, title, date, part: null }} />
    </DetailScreen>
  );
}

/** One answer beside those before it, and what the client and the coach have said about it. */
export function AnswerScreen({
  answerId,
  clientId,
}: {
  answerId: string;
  clientId?: string;
}): ReactNode {
  return (
    <ForPerson clientId={clientId}>
      <Review answerId={answerId} />
    </ForPerson>
  );
}
