import { deleteMessage, entryFor } from '@coached/client/chat/messages';
import type { Entry } from '@coached/client/sync/outbox';
import { hasFailed, isUnsent } from '@coached/client/sync/unsent';
import type { ChatMessage } from '@coached/domain/chat/message';
import { timeIn } from '@coached/domain/time/zone';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../../accounts/person.tsx';
import { facts } from '../../strings/facts.ts';
import { useSay } from '../../strings/use-say.ts';
import { useClient, useSelected } from '../../sync/use-client.ts';
import { useDates } from '../../time/use-dates.ts';
import { Banner } from '../../ui/banner.tsx';
import { Confirm } from '../../ui/dialog.tsx';
import { Box, Touchable } from '../../ui/elements';
import { Icon } from '../../ui/icon.tsx';
import { Stack } from '../../ui/layout.tsx';
import { LinkedText } from '../../ui/linked-text.tsx';
import { useMenu } from '../../ui/menu.tsx';
import { Caption, Text } from '../../ui/text.tsx';
import { makeStyles, RADIUS } from '../../ui/theme.ts';
import { toast } from '../../ui/toast';
import { useAttempt } from '../../ui/use-attempt.ts';
import { MessageMedia } from './message-media.tsx';
import { TopicCard } from './topic-card.tsx';

const STATES = {
  queued: { glyph: Clock, color: 'muted' },
  failed: { glyph: CircleAlert, color: 'red' },
  sent: { glyph: Check, color: 'muted' },
  read: { glyph: CheckCheck, color: 'accent' },
} as const;

const useStyles = makeStyles((colors) => ({
  line: { paddingTop: 10, alignItems: 'flex-start' },
  own: { alignItems: 'flex-end' },
  continues: { paddingTop: 3 },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 2,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  theirs: { borderTopLeftRadius: 4, borderColor: colors.line, backgroundColor: colors.card },
  mine: {
    borderTopRightRadius: 4,
    borderColor: colors.accentSoft,
    backgroundColor: colors.accentSoft,
  },
  foot: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 24,
    marginTop: -4,
  },
}));

interface Props {
  threadId: string;
  /** Set where the viewer is the coach. */
  clientId: string | undefined;
  otherName: string;
  shown: ChatMessage;
  continues?: boolean;
  /** It stands beside what it is about, and so needs no card that leads there. */
  isAtTopic?: boolean;
}

function stateOf({ readAt }: ChatMessage, entry: Entry | undefined): keyof typeof STATES {
  if (entry && isUnsent(entry)) return hasFailed(entry) ? 'failed' : 'queued';
  return readAt ? 'read' : 'sent';
}

export const Bubble = memo(function Bubble({
  threadId,
  clientId,
  otherName,
  shown,
  continues,
  isAtTopic,
}: Props): ReactNode {
  const { t } = useTranslation();
  const say = useSay();
  const styles = useStyles();
  const client = useClient();
  const attempt = useAttempt();
  const dates = useDates();
  const viewer = useViewer();
  const isOwn = shown.senderId === viewer.id;
  const name = isOwn ? viewer.displayName : otherName;
  const entry = useSelected(() => (shown.sentAt ? undefined : entryFor(client, shown.id)));
  const state = stateOf(shown, entry);
  const time = shown.sentAt && dates.time(timeIn(viewer.timezone, shown.sentAt));
  const menu = useMenu(t('chat.options'), [
    shown.text !== '' && {
      label: t('chat.copy'),
      icon: Copy,
      onPress: () => attempt(setStringAsync(shown.text).then(() => toast(t('app.copied')))),
    },
    isOwn && {
      label: t('app.delete'),
      icon: Trash,
      destructive: true,
      dialog: (close) => (
        <Confirm
          title={t('chat.deleteTitle')}
          text={t('chat.deleteText')}
          confirm={t('app.delete')}
          destructive
          onConfirm={() => deleteMessage(client, threadId, shown)}
          onClose={close}
        />
      ),
    },
  ]);
  return (
    <Stack gap={4} style={[styles.line, isOwn && styles.own, continues && styles.continues]}>
      <Stack
        gap={4}
        role="article"
        aria-label={name}
        style={[styles.bubble, isOwn ? styles.mine : styles.theirs]}
      >
        {shown.topic && !isAtTopic && <TopicCard topic={shown.topic} clientId={clientId} />}
        {shown.topic?.part && isAtTopic && (
          <Text variant="tag" color="accent">
            {shown.topic.part.name}
          </Text>
        )}
        <MessageMedia of={shown} name={name} />
        {shown.text !== '' && <LinkedText>{shown.text}</LinkedText>}
        <Touchable
          role="button"
          aria-label={facts(time, isOwn && t(`chat.state.${state}`), t('chat.options'))}
          hitSlop={10}
          style={styles.foot}
          onPress={menu.open}
        >
          {time !== null && <Caption figures>{time}</Caption>}
          {isOwn && <Icon {...STATES[state]} size={16} />}
          <Icon glyph={ChevronDown} color="outline" size={14} />
        </Touchable>
      </Stack>
      {state === 'failed' && (
        <Box style={{ alignSelf: 'stretch' }}>
          <Banner
            tone="red"
            text={
              entry?.delivery.state === 'refused'
                ? say(entry.delivery.problem.message)
                : t('chat.state.failed')
            }
            action={{ label: t('app.retry'), onPress: () => attempt(client.retryFailed()) }}
          />
        </Box>
      )}
      {menu.dialogs}
    </Stack>
  );
});
