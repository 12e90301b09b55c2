import Users from 'lucide-react-native/icons/users';
import { defineScreen, defineTab } from '../navigation/define.ts';
import { ClientScreen } from './client-screen.tsx';
import { DashboardScreen } from './dashboard-screen.tsx';

export const clientsTab = defineTab({
  path: 'clients',
  title: 'dashboard.title',
  role: 'coach',
  icon: Users,
  getComponent: () => DashboardScreen,
});

export const dashboardScreens = {
  Client: defineScreen({
    path: 'clients/:clientId/:section?',
    role: 'coach',
    under: ['Clients'],
    getComponent: () => ClientScreen,
  }),
};
