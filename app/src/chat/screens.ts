import MessageCircle from 'lucide-react-native/icons/message-circle';
import { defineTab } from '../navigation/define.ts';
import { ChatScreen } from './chat-screen.tsx';

export const chatTab = defineTab({
  path: 'chat',
  title: 'chat.title',
  role: 'client',
  icon: MessageCircle,
  component: ChatScreen,
});
