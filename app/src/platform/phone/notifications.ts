import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import type { Notifications } from '../platform.ts';

const CHANNEL = 'default';

setNotificationHandler({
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

export const notifications: Notifications = {
  async requestPermission() {
    // Android shows its prompt only to an app that has a channel.
    await setNotificationChannelAsync(CHANNEL, {
      name: 'Coached',
      importance: AndroidImportance.HIGH,
    });
    return (await requestPermissionsAsync()).granted;
  },
  async schedule({ id, at, ...content }) {
    if (!(await getPermissionsAsync()).granted) return;
    await scheduleNotificationAsync({
      identifier: id,
      content: { ...content, sound: true },
      trigger: {
        type: SchedulableTriggerInputTypes.DATE,
        date: Date.parse(at),
        channelId: CHANNEL,
      },
    });
  },
  cancel: cancelScheduledNotificationAsync,
};
