import { wordNotice, type PushMessage } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { openFlat, syncInBackground } from '../session/open-flat';
import { currentSession, sessionState } from '../session/session';
import { announce } from './announce';
import { refreshInBackground } from './background-refresh';
import { Notifier } from './notifier';
import { wordsOf } from './plan';
import { loadPreferences } from './preferences';
import { pushChannel } from './push-channel';

const notifier = new Notifier({
  channel: pushChannel,
  storage: AsyncStorage,
  announce,
});

/** Schedules from what the phone now knows of its flat, and cancels everything when it has none. */
export async function reschedule(): Promise<void> {
  const wanted = await loadPreferences();
  if (!currentSession()?.user.flatId) return notifier.cancelAll();
  const flat = openFlat.get();
  const snapshot = flat?.client.view.get();
  if (flat && snapshot) {
    await notifier.follow({ snapshot, userId: flat.scope.userId, wanted });
  }
}

export async function allowExactTimes(): Promise<void> {
  await pushChannel.openExactTimeSettings?.();
  await notifier.setAgain();
}

/** The server's words are in the account's language, which another device may have set. */
function inOwnWords(message: PushMessage): PushMessage {
  const snapshot = openFlat.get()?.client.view.get();
  return snapshot
    ? wordNotice(message, wordsOf(snapshot, new Date()))
    : message;
}

/** The part that needs no screen. Android also unmounts the screens of an app that is merely closed. */
export function startNotifications(): void {
  sessionState.subscribe(() => void reschedule());
  pushChannel.listenForTaps();
  pushChannel.onReceive((message) => {
    void loadPreferences().then((wanted) =>
      wanted[message.kind] ? notifier.receive(inOwnWords(message)) : undefined,
    );
  });
  void refreshInBackground(() => syncInBackground().then(reschedule));
}
