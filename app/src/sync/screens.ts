import { defineScreen } from '../navigation/define.ts';
import { SyncScreen } from './sync-screen.tsx';

export const syncScreens = {
  Sync: defineScreen({ path: 'sync', getComponent: () => SyncScreen }),
};
