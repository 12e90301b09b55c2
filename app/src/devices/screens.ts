import { DEVICES_PATH } from '@coached/domain/devices/routes';
import { defineScreen } from '../navigation/define.ts';
import { DevicesScreen } from './devices-screen.tsx';

export const deviceScreens = {
  Devices: defineScreen({
    path: DEVICES_PATH,
    role: 'client',
    under: ['Settings'],
    getComponent: () => DevicesScreen,
  }),
};
