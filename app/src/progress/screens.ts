import ChartLine from 'lucide-react-native/icons/chart-line';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { CompareScreen } from './photos/compare-screen.tsx';
import { PhotoScreen } from './photos/photo-screen.tsx';
import { ProgressScreen } from './progress-screen.tsx';

export const progressTab = defineTab({
  path: 'progress/:section?',
  title: 'progress.title',
  role: 'client',
  icon: ChartLine,
  builtAhead: true,
  getComponent: () => ProgressScreen,
});

export const progressScreens = {
  Photo: defineScreen({
    path: 'photos/:photoId',
    under: ['Progress', 'Clients'],
    getComponent: () => PhotoScreen,
  }),
  ComparePhotos: defineScreen({
    path: 'photos/:photoId/beside/:otherId',
    under: ['Progress', 'Clients'],
    getComponent: () => CompareScreen,
  }),
};
