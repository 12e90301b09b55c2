import {
  AndroidImportance,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import type { Notifications } from '../platform.ts';

export const notifications: Notifications = {
  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await setNotificationChannelAsync('default', {
      name: 'Coached',
      importance: AndroidImportance.HIGH,
    });
    return (await requestPermissionsAsync()).granted;
  },
};
