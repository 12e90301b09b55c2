import { getPendingClient, type PendingClient } from '@coached/domain/coaching/pending';
import { changesRoster } from '@coached/domain/sync/live';
import { dayIn } from '@coached/domain/time/day';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { PendingNotes } from '../../dashboard/detail/notes-section.tsx';
import { TagsButton } from '../../dashboard/detail/tags-button.tsx';
import { useTags } from '../../dashboard/use-tags.ts';
import { DetailScreen } from '../../navigation/detail-screen.tsx';
import { useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { Answered } from '../../sync/answered.tsx';
import { useAnswer } from '../../sync/use-answer.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Empty } from '../../ui/empty.tsx';
import { Row } from '../../ui/layout.tsx';
import { Caption } from '../../ui/text.tsx';
import { InviteCard } from '../invite-card.tsx';
import { CorrectButton } from './correct-button.tsx';
import { HeldCard } from './held-card.tsx';
import { InviteActions } from './invite-actions.tsx';
import { InvitePill, useHasExpired } from './pending-row.tsx';

function Details({
  pending: { invite, assignments, clientId },
  onChange,
}: {
  pending: PendingClient;
  onChange: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const hasExpired = useHasExpired(invite);
  const date = useDates().day(dayIn(useViewer().timezone, invite.expiresAt), 'short');
  if (invite.used) {
    return (
      <Empty icon={UserCheck} title={t('coaching.pending.joined')}>
        {clientId !== null && (
          <Button
            label={t('coaching.pending.open')}
            kind="primary"
            onPress={() => go.instead('Client', { clientId })}
          />
        )}
      </Empty>
    );
  }
  return (
    <>
      <Row>
        <InvitePill invite={invite} />
        <Caption>
          {hasExpired ? t('coaching.pending.lapsed') : t('coaching.invite.expires', { date })}
        </Caption>
      </Row>
      {!hasExpired && <InviteCard code={invite.code} />}
      <InviteActions invite={invite} onChange={onChange} />
      {invite.name !== null && (
        <>
          <HeldCard inviteId={invite.id} assignments={assignments} onChange={onChange} />
          <PendingNotes inviteId={invite.id} />
        </>
      )}
    </>
  );
}

export function PendingScreen({ inviteId }: { inviteId: string }): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswer(getPendingClient, { inviteId }, { live: changesRoster });
  const invite = answer.data?.invite;
  const { name, email } = invite ?? {};
  const tags = useTags().of(inviteId);
  return (
    <DetailScreen
      title={name ?? t('coaching.pending.title')}
      subtitle={facts(email !== name && email, ...tags)}
      actions={
        invite?.used === false && (
          <Row gap={2}>
            <TagsButton clientId={inviteId} />
            <CorrectButton invite={invite} onChange={answer.refetch} />
          </Row>
        )
      }
      width="form"
    >
      <Answered answer={answer}>
        {(pending) => <Details pending={pending} onChange={answer.refetch} />}
      </Answered>
    </DetailScreen>
  );
}
