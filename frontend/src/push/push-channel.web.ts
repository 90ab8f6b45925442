import { t } from '@flatmate/core';
import { onLivePush } from '../session/live-channel';
import { showToast } from '../feedback/toast';
import { newId } from '../platform/new-id';
import { announce } from './announce';
import { localToken } from './local-token';
import { tapped, type Tap } from './tapped';
import type { Permission, PushChannel, ScheduledMessage } from './types';

// Looking at the clock survives a sleeping laptop, and waits longer than the 25 days that a timer can.
const CHECK_EVERY_MS = 1_000;

/** A page can notify only while it is open, so this need not outlive it. */
const scheduled = new Map<string, ScheduledMessage>();

// Safari on iOS has it only for pages on the home screen, and no browser allows it over plain HTTP.
const hasNotifications = 'Notification' in window && window.isSecureContext;

function permission(): Permission {
  if (!hasNotifications) return 'unavailable';
  if (Notification.permission === 'granted') return 'granted';
  return Notification.permission === 'default' ? 'askable' : 'refused';
}

const isAllowed = (): boolean => permission() === 'granted';

async function showInSystem(message: ScheduledMessage): Promise<void> {
  const { key, title } = message;
  try {
    new Notification(title, { tag: key }).onclick = () => {
      window.focus();
      tapped.set(message);
    };
  } catch {
    // Browsers on Android throw, and notify only through a service worker.
    const worker = await navigator.serviceWorker?.getRegistration();
    await worker?.showNotification(title, { tag: key, data: message });
  }
}

function showDue(): void {
  const due = [...scheduled.values()].filter(
    ({ fireAt }) => Date.parse(fireAt) <= Date.now(),
  );
  if (due.length === 0) return;
  for (const { key } of due) scheduled.delete(key);
  announce(...due);
  if (!document.hidden || !isAllowed()) return;
  // Whatever the system refuses still waits on Home.
  for (const message of due) void showInSystem(message).catch(() => undefined);
}

setInterval(showDue, CHECK_EVERY_MS);

export const pushChannel: PushChannel = {
  permission: async () => permission(),
  onReceive: onLivePush,
  listScheduled: async () => [...scheduled.values()],
  cancel: async (key) => void scheduled.delete(key),

  async register() {
    if (hasNotifications) await Notification.requestPermission();
    return isAllowed() ? localToken() : null;
  },

  async openSettings() {
    showToast(
      t('Allow notifications in your browser’s settings for this site.'),
    );
  },

  async scheduleLocal(title, fireAt, key = newId(), subject) {
    scheduled.set(key, { key, title, fireAt: fireAt.toISOString(), subject });
    return true;
  },

  listenForTaps() {
    navigator.serviceWorker?.addEventListener(
      'message',
      ({ data }: MessageEvent<{ tappedNotice?: Tap } | null>) =>
        data?.tappedNotice && tapped.set(data.tappedNotice),
    );
  },
};
