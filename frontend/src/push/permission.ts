import { request } from '../session/request';
import { currentSession, updateUser } from '../session/session';
import { createStore, type Store } from '../offline/store';
import { changePreferences } from './preferences';
import { pushChannel } from './push-channel';

/** Null until the system has answered. */
export const isAllowed: Store<boolean | null> = createStore<boolean | null>(
  null,
);

async function reportToken(pushToken: string | null): Promise<void> {
  const user = currentSession()?.user;
  if (!user || pushToken === null || pushToken === user.pushToken) return;
  await request({ method: 'PATCH', path: '/me', body: { pushToken } });
  if (currentSession()?.user.id === user.id) await updateUser({ pushToken });
}

/** Shows no prompt. */
export async function checkPermission(): Promise<void> {
  isAllowed.set(await pushChannel.isAllowed());
  if (!isAllowed.get()) return;
  // Offline this fails, and the next check tries again.
  await reportToken(await pushChannel.register()).catch(() => undefined);
}

export async function askPermission(): Promise<void> {
  await changePreferences({ hasAsked: true });
  await pushChannel.register();
  await checkPermission();
}
