import { defineScreen } from '../navigation/define.ts';
import { OpenScreen } from './open.ts';

export const notificationScreens = {
  Open: defineScreen({ path: 'open/:kind/:id', title: 'app.loading', component: OpenScreen }),
};
