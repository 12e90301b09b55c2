import { defineScreen } from '../navigation/define.ts';
import { SyncScreen } from './sync-screen.tsx';

export const syncScreens = {
  Sync: defineScreen({ path: 'sync', title: 'sync.title', getComponent: () => SyncScreen }),
};
