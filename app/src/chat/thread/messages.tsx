import type { Thread } from '@coached/domain/chat/routes';
import { inOrder, isUnreadBy, transcriptOf } from '@coached/domain/chat/transcript';
import { threadScope } from '@coached/domain/sync/scope';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useViewer } from '../../accounts/person.tsx';
import { Awaited } from '../../sync/awaited.tsx';
import { useClient } from '../../sync/use-client.ts';
import { useHistory, useShelf } from '../../sync/use-rows.ts';
import { useToday } from '../../time/use-clock.ts';
import { useDates } from '../../time/use-dates.ts';
import { Button } from '../../ui/button.tsx';
import { Box } from '../../ui/elements';
import { Empty } from '../../ui/empty.tsx';
import { Row, Stack } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { Transcript } from '../../ui/transcript';
import { useSettled } from '../../ui/use-settled.ts';
import { Bubble } from './bubble.tsx';
import { useMarkRead } from './use-mark-read.ts';
import { useWindow } from './use-window.ts';

/** Longer than marking takes, so that messages in sight are not counted. */
const COUNT_AFTER_MS = 800;

const styles = StyleSheet.create({
  day: { paddingTop: 16 },
  jumps: { position: 'absolute', top: 8, alignSelf: 'center' },
});

interface Props {
  thread: Thread;
  /** The time of a message to open at. Left out, it opens at the first unread one. */
  at: string | undefined;
}

export function Messages({
  thread: { id: threadId, role, other, firstUnreadAt },
  at,
}: Props): ReactNode {
  const { t } = useTranslation();
  const client = useClient();
  const dates = useDates();
  const { timezone } = useViewer();
  const today = useToday(timezone);
  const scope = threadScope(threadId);
  const { rows, ...history } = useHistory(scope, 'messages');
  const [opening, setOpening] = useState(at ?? firstUnreadAt);
  useShelf(scope, 'messages', opening ?? firstUnreadAt ?? today);

  const ordered = useMemo(() => inOrder(rows), [rows]);
  const { shown, target, isAtLatest, showOlder, jumpTo } = useWindow(ordered, history);
  const lines = useMemo(
    () => transcriptOf(shown, timezone, client.now()),
    [client, shown, timezone],
  );
  const unread = ordered.filter((each) => isUnreadBy(client.userId, each));
  const onInSight = useMarkRead(scope, unread);
  const count = Math.min(unread.length, useSettled(unread.length, COUNT_AFTER_MS, 0));

  const openAt = opening ? ordered.find(({ sentAt }) => sentAt === opening) : undefined;
  if (openAt) {
    setOpening(null);
    jumpTo(openAt);
  }
  // Sending a message brings its writer to it.
  const newest = ordered.at(-1);
  const [writtenId, setWrittenId] = useState(newest?.id);
  if (newest && !newest.sentAt && newest.id !== writtenId) {
    setWrittenId(newest.id);
    jumpTo();
  }

  if (lines.length === 0) {
    return (
      <Stack grow>
        {history.isComplete ? (
          <Empty
            icon={MessageCircle}
            title={t('chat.empty')}
            text={t('chat.emptyHint', { name: other.displayName })}
          />
        ) : (
          <Awaited />
        )}
      </Stack>
    );
  }
  return (
    <Stack grow>
      <Transcript
        label={t('chat.with', { name: other.displayName })}
        items={lines}
        target={target}
        onInSight={onInSight}
        onStartReached={showOlder}
        renderItem={(line) => (
          <Box>
            {line.opensDay && (
              <Text variant="tag" color="muted" centered style={styles.day}>
                {dates.near(line.opensDay, today)}
              </Text>
            )}
            <Bubble
              threadId={threadId}
              clientId={role === 'coach' ? other.id : undefined}
              otherName={other.displayName}
              shown={line.message}
              continues={line.continues}
            />
          </Box>
        )}
      />
      <Row style={styles.jumps}>
        {count > 0 && (
          <Button
            label={t('app.unread', { count })}
            kind="primary"
            onPress={() => jumpTo(unread[0])}
          />
        )}
        {!isAtLatest && (
          <Button label={t('chat.latest')} icon={ArrowDown} onPress={() => jumpTo()} />
        )}
      </Row>
    </Stack>
  );
}
