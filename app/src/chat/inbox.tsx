import { nameMatches } from '@coached/domain/accounts/profile';
import type { ChatMessage } from '@coached/domain/chat/message';
import { searchMessages, type Thread } from '@coached/domain/chat/routes';
import { keyBy, pick } from 'es-toolkit';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Portrait } from '../accounts/portrait.tsx';
import { useGo } from '../navigation/use-go.ts';
import { facts } from '../strings/facts.ts';
import { Answered } from '../sync/answered.tsx';
import { useAnswer } from '../sync/use-answer.ts';
import { useServerSearch } from '../sync/use-server-search.tsx';
import { useMoment } from '../time/use-moment.ts';
import { IconButton } from '../ui/button.tsx';
import { CountBadge } from '../ui/count-badge.tsx';
import { Empty, Loading } from '../ui/empty.tsx';
import { ErrorBanner } from '../ui/failure.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { ListRow } from '../ui/list-row.tsx';
import { List } from '../ui/list.tsx';
import { Caption } from '../ui/text.tsx';
import { useFound } from '../ui/use-found.ts';
import { ScheduledList } from './compose/scheduled-list.tsx';
import { usePreview, useThreads } from './use-threads.ts';
import { useUnread } from './use-unread.ts';

/** A thread with its newest message, or with one that a search found. */
interface Line {
  id: string;
  thread: Thread;
  found?: ChatMessage;
}

export function ThreadRow({
  thread,
  found,
  current,
}: Omit<Line, 'id'> & { current?: boolean }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const preview = usePreview();
  const moment = useMoment();
  const shown = found ?? thread.last;
  const unread = useUnread(found ? [] : [thread]);
  return (
    <ListRow
      // A picture is shared only while the link lasts.
      leading={<Portrait of={thread.ended ? pick(thread.other, ['displayName']) : thread.other} />}
      title={thread.other.displayName}
      detail={
        <Caption numberOfLines={found ? 3 : 1} color={unread > 0 ? 'text' : 'muted'}>
          {facts(thread.ended && t('chat.endedTag'), shown ? preview(shown) : t('chat.empty'))}
        </Caption>
      }
      trailing={
        <Stack gap={2} style={{ alignItems: 'flex-end' }}>
          {shown?.sentAt && <Caption>{moment(shown.sentAt)}</Caption>}
          <CountBadge count={unread} />
        </Stack>
      }
      current={current}
      onPress={() => go.to('Thread', { threadId: thread.id, at: found?.sentAt ?? undefined })}
    />
  );
}

function Lines({
  lines,
  currentId,
  empty,
}: {
  lines: Line[];
  currentId?: string;
  empty: ReactElement;
}): ReactNode {
  return (
    <List
      items={lines}
      currentId={currentId}
      empty={empty}
      renderItem={({ id, ...line }) => <ThreadRow {...line} current={id === currentId} />}
    />
  );
}

function Matches({ all, query }: { all: Line[]; query: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error } = useAnswer(searchMessages, { query });
  const threads = keyBy(all, ({ id }) => id);
  const named = all.filter(({ thread }) => nameMatches(thread.other, query));
  const written = (data?.matches ?? []).flatMap(({ threadId, message: found }) => {
    const line = threads[threadId];
    return line ? { ...line, id: found.id, found } : [];
  });
  const lines = [...named, ...written];
  useFound(query, data && lines.length);
  return (
    <>
      <ErrorBanner error={error} />
      <Lines
        lines={lines}
        empty={
          data || error ? (
            <Empty icon={SearchX} tone="neutral" title={t('chat.inbox.noMatch')} />
          ) : (
            <Loading />
          )
        }
      />
    </>
  );
}

export function Inbox({ currentId }: { currentId?: string }): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const { field, query } = useServerSearch(t('chat.inbox.search'));
  return (
    <Answered answer={useThreads()}>
      {({ threads }) => {
        const all = threads
          .filter(({ role }) => role === 'coach')
          .map((thread) => ({ id: thread.id, thread }));
        return (
          <>
            {all.length > 0 && (
              <Row>
                <Stack grow>{field}</Stack>
                <IconButton
                  label={t('chat.schedule.title')}
                  kind="secondary"
                  icon={Megaphone}
                  onPress={() => go.to('Broadcast')}
                />
              </Row>
            )}
            <ScheduledList />
            {query ? (
              <Matches all={all} query={query} />
            ) : (
              <Lines
                lines={all}
                currentId={currentId}
                empty={
                  <Empty
                    icon={MessageCircle}
                    title={t('chat.inbox.none')}
                    text={t('chat.inbox.noneHint')}
                  />
                }
              />
            )}
          </>
        );
      }}
    </Answered>
  );
}
