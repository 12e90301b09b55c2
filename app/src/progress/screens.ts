import ChartLine from 'lucide-react-native/icons/chart-line';
import { defineTab } from '../navigation/define.ts';
import { ProgressScreen } from './progress-screen.tsx';

export const progressTab = defineTab({
  path: 'progress/:section?',
  title: 'progress.title',
  role: 'client',
  icon: ChartLine,
  component: ProgressScreen,
});
