import { noAccess } from '@coached/domain/contract/problem';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AwaitedScreen, DeadEnd } from '../navigation/dead-end.tsx';
import { DetailScreen } from '../navigation/detail-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { useActingAs } from '../navigation/use-role.ts';
import { Button } from '../ui/button.tsx';
import { Stack } from '../ui/layout.tsx';
import { Split } from '../ui/split.tsx';
import { Inbox } from './inbox.tsx';
import { ThreadView } from './thread/thread-view.tsx';
import { useThreads } from './use-threads.ts';

export function ThreadScreen({ threadId, at }: { threadId: string; at?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { bottom } = useSafeAreaInsets();
  const threads = useThreads().data?.threads;
  const thread = threads?.find(({ id }) => id === threadId);
  useActingAs(thread?.role);
  if (!thread) return threads ? <DeadEnd problem={noAccess} /> : <AwaitedScreen />;
  const isCoach = thread.role === 'coach';
  const screen = (
    <DetailScreen
      title={thread.other.displayName}
      fill
      actions={
        isCoach &&
        !thread.ended && (
          <Button
            label={t('chat.openClient')}
            onPress={() => go.to('Client', { clientId: thread.other.id })}
          />
        )
      }
    >
      <Stack grow style={{ paddingBottom: bottom }}>
        <ThreadView key={threadId} thread={thread} at={at} />
      </Stack>
    </DetailScreen>
  );
  return isCoach ? (
    <Split listTitle={t('chat.inbox.title')} list={<Inbox currentId={threadId} />}>
      {screen}
    </Split>
  ) : (
    screen
  );
}
