import MessageCircle from 'lucide-react-native/icons/message-circle';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { ChatBadge, InboxBadge } from './badges.tsx';
import { BroadcastScreen } from './broadcast-screen.tsx';
import { ChatScreen } from './chat-screen.tsx';
import { InboxScreen } from './inbox-screen.tsx';
import { ThreadScreen } from './thread-screen.tsx';

export const chatTab = defineTab({
  path: 'chat/:section?',
  title: 'chat.title',
  role: 'client',
  icon: MessageCircle,
  badge: ChatBadge,
  getComponent: () => ChatScreen,
});

export const messagesTab = defineTab({
  path: 'messages',
  title: 'chat.messages',
  role: 'coach',
  icon: MessageCircle,
  badge: InboxBadge,
  getComponent: () => InboxScreen,
});

export const chatScreens = {
  Thread: defineScreen({
    path: 'messages/:threadId',
    under: ['Chat', 'Messages'],
    getComponent: () => ThreadScreen,
  }),
  Broadcast: defineScreen({
    path: 'messages/new',
    role: 'coach',
    under: ['Messages'],
    getComponent: () => BroadcastScreen,
  }),
};
