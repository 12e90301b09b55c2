import type { Topic } from '@coached/domain/chat/topic';
import { inOrder } from '@coached/domain/chat/transcript';
import { threadScope } from '@coached/domain/sync/scope';
import { addDays } from '@coached/domain/time/day';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../accounts/person.tsx';
import { useRows, useShelf } from '../sync/use-rows.ts';
import { useVisit } from '../sync/use-visit.ts';
import { Stack } from '../ui/layout.tsx';
import { Text } from '../ui/text.tsx';
import { Composer } from './compose/composer.tsx';
import { Bubble } from './thread/bubble.tsx';

function InThread({ threadId, topic }: { threadId: string; topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const { clientId, displayName } = usePerson();
  const scope = threadScope(threadId);
  useVisit(scope);
  // A day early, since messages are shelved by UTC.
  useShelf(scope, 'messages', addDays(topic.date, -1));
  const about = useRows(scope, 'messages').filter(
    (each) => each.topic?.kind === topic.kind && each.topic.id === topic.id,
  );
  return (
    <Stack gap={8} role="group" aria-label={t('chat.comments')} style={{ marginTop: 8 }}>
      <Text variant="label" level={2}>
        {t('chat.comments')}
      </Text>
      {inOrder(about).map((each) => (
        <Bubble
          key={each.id}
          threadId={threadId}
          clientId={clientId}
          otherName={clientId ? displayName : t('coaching.yourCoach')}
          shown={each}
          continues
          isAtTopic
        />
      ))}
      <Composer threadId={threadId} clientId={clientId} topic={topic} />
    </Stack>
  );
}

/** What the person on screen and their coach have said about one thing, and a box to say more. */
export function Discussion({ topic }: { topic: Topic }): ReactNode {
  const { threadId } = usePerson();
  return threadId && <InThread key={topic.id} threadId={threadId} topic={topic} />;
}
