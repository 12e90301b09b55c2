import type { Thread } from '@coached/domain/chat/routes';
import { threadScope } from '@coached/domain/sync/scope';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../accounts/person.tsx';
import { Unanswered } from '../../sync/answered.tsx';
import { useVisit } from '../../sync/use-visit.ts';
import { Banner } from '../../ui/banner.tsx';
import { AboveKeyboard } from '../../ui/keyboard';
import { Stack } from '../../ui/layout.tsx';
import { Composer } from '../compose/composer.tsx';
import { ScheduledList } from '../compose/scheduled-list.tsx';
import { useThreads } from '../use-threads.ts';
import { Messages } from './messages.tsx';
import { Typing } from './typing.tsx';

export function ThreadView({ thread, at }: { thread: Thread; at?: string }): ReactNode {
  const { t } = useTranslation();
  const { id, role, other, ended } = thread;
  const scope = threadScope(id);
  const clientId = role === 'coach' ? other.id : undefined;
  useVisit(scope);
  return (
    <AboveKeyboard style={{ flex: 1 }}>
      <Messages key={at} thread={thread} at={at} />
      <Stack gap={4} style={{ paddingBottom: 12 }}>
        <Typing scope={scope} name={other.displayName} />
        {clientId !== undefined && <ScheduledList clientId={clientId} />}
        {ended ? (
          <Banner icon={Lock} text={t('chat.ended')} />
        ) : (
          <Composer threadId={id} clientId={clientId} />
        )}
      </Stack>
    </AboveKeyboard>
  );
}

/** The thread between the person on screen and their coach. */
export function PersonThread(): ReactNode {
  const { threadId } = usePerson();
  const { data, error, refetch } = useThreads();
  const thread = data?.threads.find(({ id }) => id === threadId);
  if (thread) return <ThreadView key={thread.id} thread={thread} />;
  return <Unanswered error={error} refetch={refetch} />;
}
