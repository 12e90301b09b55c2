import type { Topic } from '@coached/domain/chat/topic';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import type { ReactNode } from 'react';
import { type Go, useGo } from '../../navigation/use-go.ts';
import { facts } from '../../strings/facts.ts';
import { useDates } from '../../time/use-dates.ts';
import { Card } from '../../ui/card.tsx';
import { type Glyph, Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';

const KINDS: Record<
  Topic['kind'],
  { icon: Glyph; open(go: Go, id: string, clientId?: string): void }
> = {
  workout: {
    icon: Dumbbell,
    open: (go, logId, clientId) => go.to('WorkoutLog', { logId, clientId }),
  },
  checkIn: {
    icon: ClipboardCheck,
    open: (go, answerId, clientId) => go.to('CheckInAnswer', { answerId, clientId }),
  },
  photo: { icon: Camera, open: (go, photoId, clientId) => go.to('Photo', { photoId, clientId }) },
};

export function TopicCard({
  topic,
  clientId,
}: {
  topic: Topic;
  clientId: string | undefined;
}): ReactNode {
  const go = useGo();
  const { icon, open } = KINDS[topic.kind];
  return (
    <Card flush style={{ minWidth: 220 }}>
      <ListRow
        leading={<Icon glyph={icon} color="accent" />}
        title={topic.part?.name ?? topic.title}
        detail={facts(topic.part && topic.title, useDates().day(topic.date, 'short'))}
        onPress={() => open(go, topic.id, clientId)}
      />
    </Card>
  );
}
