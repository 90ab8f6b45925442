import { openSettings } from 'expo-linking';
import {
  AndroidImportance,
  cancelScheduledNotificationAsync,
  getAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';
import { onLivePush } from '../session/live-channel';
import { localToken } from './local-token';
import type { PushChannel } from './types';

const ANDROID_CHANNEL = 'reminders';
/** iOS refuses a date that has passed by the time it reads it. */
const SHORTEST_WAIT_MS = 1_000;

// Without a handler, a notification that comes while the app is open is dropped.
setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: 'Reminders',
    importance: AndroidImportance.HIGH,
  });
}

async function isAllowed(): Promise<boolean> {
  return (await getPermissionsAsync()).granted;
}

export const pushChannel: PushChannel = {
  isAllowed,
  openSettings,
  onReceive: onLivePush,
  cancel: cancelScheduledNotificationAsync,

  async register() {
    // On Android even a needless request pauses the app, and coming back registers again.
    if (await isAllowed()) return localToken();
    // Android shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    return (await requestPermissionsAsync()).granted ? localToken() : null;
  },

  async scheduleLocal(title, fireAt, key) {
    if (!(await isAllowed())) return false;
    await createAndroidChannel();
    const isDue = fireAt.getTime() < Date.now() + SHORTEST_WAIT_MS;
    const atOnce =
      Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null;
    await scheduleNotificationAsync({
      identifier: key,
      content: { title, sound: true, data: { fireAt: fireAt.toISOString() } },
      trigger: isDue
        ? atOnce
        : {
            type: SchedulableTriggerInputTypes.DATE,
            date: fireAt,
            channelId: ANDROID_CHANNEL,
          },
    });
    return true;
  },

  async listScheduled() {
    return (await getAllScheduledNotificationsAsync()).map(
      ({ identifier, content }) => ({
        key: identifier,
        title: content.title ?? '',
        fireAt: String(content.data?.['fireAt']),
      }),
    );
  },
};
