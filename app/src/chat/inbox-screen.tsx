import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabScreen } from '../navigation/tab-screen.tsx';
import { useGo } from '../navigation/use-go.ts';
import { Button } from '../ui/button.tsx';
import { Empty } from '../ui/empty.tsx';
import { Split } from '../ui/split.tsx';
import { useIsWide } from '../ui/theme.ts';
import { Inbox } from './inbox.tsx';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const go = useGo();
  if (!useIsWide())
    return (
      <TabScreen title={t('chat.messages')} fill>
        <Inbox />
      </TabScreen>
    );
  return (
    <Split listTitle={t('chat.inbox.title')} list={<Inbox />}>
      <TabScreen title={t('chat.messages')}>
        <Empty icon={MessageCircle} title={t('chat.inbox.choose')}>
          <Button
            label={t('chat.schedule.title')}
            icon={Megaphone}
            onPress={() => go.to('Broadcast')}
          />
        </Empty>
      </TabScreen>
    </Split>
  );
}
