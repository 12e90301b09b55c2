import {
  ANDROID_CHANNEL,
  type LocalNotification,
  subject,
} from '@coached/domain/notifications/notification';
import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as system from 'expo-notifications';
import { Platform } from 'react-native';
import type { Notifications } from '../platform.ts';

system.setNotificationHandler({
  async handleNotification({ request }) {
    // In front, the player itself says that the rest is over.
    const shows = request.content.data?.kind !== 'rest';
    return {
      shouldShowBanner: shows,
      shouldShowList: shows,
      shouldPlaySound: shows,
      shouldSetBadge: false,
    };
  },
});

// It is made at the start, since before Android 13 nobody is ever asked for permission.
const channel = system.setNotificationChannelAsync(ANDROID_CHANNEL, {
  name: 'Coached',
  importance: system.AndroidImportance.HIGH,
});

async function schedule({ id, at, ...content }: LocalNotification): Promise<void> {
  if (!(await system.getPermissionsAsync()).granted) return;
  await system.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger: {
      type: system.SchedulableTriggerInputTypes.DATE,
      date: Date.parse(at),
      channelId: ANDROID_CHANNEL,
    },
  });
}

const scheduling = { schedule, cancel: system.cancelScheduledNotificationAsync };

export const notifications: Notifications = {
  ...scheduling,
  async permission() {
    const { granted, canAskAgain } = await system.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'default' : 'denied';
  },
  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await channel;
    return system.requestPermissionsAsync();
  },
  async pushAddress() {
    const { data: to } = await system.getDevicePushTokenAsync();
    if (Platform.OS === 'android') return { service: 'fcm', to, keys: null };
    const isSandbox = (await getIosPushNotificationServiceEnvironmentAsync()) === 'development';
    return { service: isSandbox ? 'apnsSandbox' : 'apns', to, keys: null };
  },
  onOpen(listener) {
    function open(response: system.NotificationResponse | null): void {
      const data = response?.notification.request.content.data;
      system.clearLastNotificationResponse();
      if (subject.isValidSync(data)) listener(data);
    }
    open(system.getLastNotificationResponse());
    const subscription = system.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
  alarms: {
    ...scheduling,
    scheduledIds: async () =>
      (await system.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    areOnTime: async () =>
      Platform.OS === 'ios' || (await system.getExactAlarmPermissionsAsync()).granted,
    askToBeOnTime: system.requestExactAlarmPermissionsAsync,
  },
};
