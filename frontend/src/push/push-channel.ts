import { t, type Subject } from '@flatmate/core';
import { openSettings } from 'expo-linking';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  cancelScheduledNotificationAsync,
  clearLastNotificationResponse,
  getAllScheduledNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationRequest,
  type NotificationResponse,
} from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';
import { onLivePush } from '../session/live-channel';
import { localToken } from './local-token';
import { tapped } from './tapped';
import type { Permission, PushChannel, ScheduledMessage } from './types';

const ANDROID_CHANNEL = 'reminders';
const EXACT_ALARM_SETTINGS = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';
/** Android 12, from which an app needs leave to set exact alarms. */
const EXACT_ALARMS_API_LEVEL = 31;
/** iOS refuses a date that has passed by the time it reads it. */
const SHORTEST_WAIT_MS = 1_000;
/** A title gets one line, and only a body wraps and expands. */
const TITLE_LENGTH = 28;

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
  // Expo Go rejects this. A notification whose channel is missing goes to the library's fallback channel.
  await setNotificationChannelAsync(ANDROID_CHANNEL, {
    name: t('Reminders'),
    importance: AndroidImportance.HIGH,
  }).catch(() => null);
}

async function openExactAlarmSettings(): Promise<void> {
  await Linking.sendIntent(EXACT_ALARM_SETTINGS).catch(openSettings);
  await new Promise<void>((resolve) => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      watch.remove();
      resolve();
    });
  });
}

function messageOf({
  identifier,
  content,
}: NotificationRequest): ScheduledMessage {
  return {
    key: identifier,
    title: content.body || content.title || '',
    fireAt: String(content.data?.['fireAt']),
    subject: content.data?.['subject'] as Subject | undefined,
  };
}

function passOnTap(response: NotificationResponse | null): void {
  if (response === null) return;
  tapped.set(messageOf(response.notification.request));
  clearLastNotificationResponse();
}

async function permission(): Promise<Permission> {
  const { granted, canAskAgain } = await getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'refused';
}

async function isAllowed(): Promise<boolean> {
  return (await permission()) === 'granted';
}

export const pushChannel: PushChannel = {
  permission,
  openSettings,
  openExactTimeSettings:
    Platform.OS === 'android' && Platform.Version >= EXACT_ALARMS_API_LEVEL
      ? openExactAlarmSettings
      : undefined,
  onReceive: onLivePush,
  cancel: cancelScheduledNotificationAsync,

  async register() {
    // On Android even a needless request pauses the app, and coming back registers again.
    if (await isAllowed()) return localToken();
    // Android shows its prompt only to an app that has a channel.
    await createAndroidChannel();
    return (await requestPermissionsAsync()).granted ? localToken() : null;
  },

  async scheduleLocal(title, fireAt, key, subject) {
    if (!(await isAllowed())) return false;
    await createAndroidChannel();
    const isDue = fireAt.getTime() < Date.now() + SHORTEST_WAIT_MS;
    const atOnce =
      Platform.OS === 'android' ? { channelId: ANDROID_CHANNEL } : null;
    await scheduleNotificationAsync({
      identifier: key,
      content: {
        ...(title.length > TITLE_LENGTH
          ? { title: 'Flatmate', body: title }
          : { title }),
        sound: true,
        data: { fireAt: fireAt.toISOString(), ...(subject && { subject }) },
      },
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
    return (await getAllScheduledNotificationsAsync()).map(messageOf);
  },

  listenForTaps() {
    passOnTap(getLastNotificationResponse());
    addNotificationResponseReceivedListener(passOnTap);
  },
};
