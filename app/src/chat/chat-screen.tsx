import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useViewer } from '../accounts/person.tsx';
import { CoachCard } from '../coaching/coach-card.tsx';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';

export function ChatScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <TabScreen title={t('chat.title')}>
      {useViewer().coachId ? (
        <CoachCard />
      ) : (
        <Empty icon={MessageCircle} title={t('chat.noCoach')}>
          <Button
            label={t('coaching.join.enterCode')}
            kind="primary"
            onPress={() => go.to('Join')}
          />
        </Empty>
      )}
    </TabScreen>
  );
}
