import { INVITE_DAYS } from '@coached/domain/coaching/invite';
import { createInvite, listInvites } from '@coached/domain/coaching/routes';
import { changesRows } from '@coached/domain/sync/live';
import { dayIn } from '@coached/domain/time/day';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useAnswer } from '../sync/use-answer.ts';
import { useCall } from '../sync/use-call.ts';
import { useDates } from '../time/use-dates.ts';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Empty } from '../ui/empty.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { Pill } from '../ui/pill.tsx';
import { InviteCard } from './invite-card.tsx';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation();
  const dates = useDates();
  const { timezone } = usePerson();
  const list = useAnswer(listInvites, {}, { live: changesRows, remember: true });
  const invites = list.data?.invites ?? [];
  const [shown, setShown] = useState<string>();
  const create = useCall(createInvite, ({ code }) => {
    setShown(code);
    list.refetch();
  });
  const isShowing =
    shown !== undefined && !invites.some(({ code, used }) => code === shown && used);
  const createProps = {
    icon: Plus,
    busy: create.isPending,
    onPress: (): void => create.mutate({}),
  };

  return (
    <DetailScreen title={t('coaching.invite.title')} width="form">
      <ErrorBanner error={create.error} />
      {isShowing ? (
        <>
          <InviteCard code={shown} />
          <Button label={t('coaching.invite.another')} {...createProps} />
        </>
      ) : (
        <Empty
          icon={Ticket}
          title={t('coaching.invite.pitch')}
          text={t('coaching.invite.rules', { days: INVITE_DAYS })}
        >
          <Button label={t('coaching.invite.create')} kind="primary" {...createProps} />
        </Empty>
      )}
      {invites.length > 0 && (
        <Card flush title={t('coaching.invite.recent')}>
          {invites.map(({ code, used, expiresAt }) =>
            used ? (
              <ListRow
                key={code}
                title={code}
                trailing={<Pill label={t('coaching.invite.used')} tone="accent" icon={Check} />}
              />
            ) : (
              <ListRow
                key={code}
                title={code}
                detail={t('coaching.invite.expires', {
                  date: dates.day(dayIn(timezone, expiresAt), 'short'),
                })}
                onPress={() => setShown(code)}
              />
            ),
          )}
        </Card>
      )}
    </DetailScreen>
  );
}
