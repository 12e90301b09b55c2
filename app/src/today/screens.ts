import House from 'lucide-react-native/icons/house';
import { defineTab } from '../navigation/define.ts';
import { TodayScreen } from './today-screen.tsx';

export const todayTab = defineTab({
  path: 'today',
  title: 'today.title',
  role: 'client',
  icon: House,
  getComponent: () => TodayScreen,
});
