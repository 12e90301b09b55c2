import { partition } from 'es-toolkit';
import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { Portrait } from '../accounts/portrait.tsx';
import { CommunityList } from '../communities/community-list.tsx';
import { RepliesBadge } from '../communities/replies.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { type Sections, useSections } from '../navigation/use-sections.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Empty } from '../ui/empty.tsx';
import { Row, Stack } from '../ui/layout.tsx';
import { Menu } from '../ui/menu.tsx';
import { Section } from '../ui/screen.tsx';
import { Text } from '../ui/text.tsx';
import { OwnCoachBadge } from './badges.tsx';
import { ThreadRow } from './inbox.tsx';
import { PersonThread } from './thread/thread-view.tsx';
import { useThreadsAs } from './use-threads.ts';

function NoCoach(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const earlier = useThreadsAs('client');
  return (
    <Section>
      <Empty icon={MessageCircle} title={t('chat.noCoach')}>
        <Button label={t('coaching.join.enterCode')} kind="primary" onPress={() => go.to('Join')} />
      </Empty>
      {earlier.length > 0 && (
        <Card flush title={t('chat.earlier')}>
          {earlier.map((thread) => (
            <ThreadRow key={thread.id} thread={thread} />
          ))}
        </Card>
      )}
    </Section>
  );
}

function CoachLine(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  const [earlier, [current]] = partition(useThreadsAs('client'), ({ ended }) => ended);
  if (!current) return null;
  return (
    <Row gap={12}>
      <Portrait of={current.other} size={36} />
      <Text variant="strong" level={2} grow numberOfLines={1}>
        {current.other.displayName}
      </Text>
      <Menu
        label={t('app.optionsFor', { name: t('chat.title') })}
        title={t('chat.title')}
        items={[
          {
            label: t('notifications.settings.title'),
            icon: Bell,
            onPress: () => go.to('NotificationSettings'),
          },
          ...earlier.map(({ id: threadId, other }, index) => ({
            label: t('chat.earlierWith', { name: other.displayName, number: index + 1 }),
            icon: Archive,
            onPress: () => go.to('Thread', { threadId }),
          })),
        ]}
      />
    </Row>
  );
}

function CoachSection(): ReactNode {
  if (!useViewer().threadId) return <NoCoach />;
  return (
    <Stack gap={0} grow>
      <CoachLine />
      <PersonThread />
    </Stack>
  );
}

const SECTIONS: Sections = [
  { name: 'coach', title: 'chat.coach', component: CoachSection, badge: OwnCoachBadge },
  {
    name: 'communities',
    title: 'communities.title',
    component: CommunityList,
    badge: RepliesBadge,
  },
];

export function ChatScreen({ section }: { section?: string }): ReactNode {
  const { t } = useTranslation();
  return <TabScreen title={t('chat.title')} {...useSections(SECTIONS, section)} />;
}
