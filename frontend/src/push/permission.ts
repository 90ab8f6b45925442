import { request } from '../session/request';
import { currentSession, updateUser } from '../session/session';
import { createStore, type Store } from '../offline/store';
import { changePreferences } from './preferences';
import { pushChannel } from './push-channel';
import type { Permission } from './types';

/** Null until the system has answered. */
export const permission: Store<Permission | null> =
  createStore<Permission | null>(null);

async function reportToken(pushToken: string | null): Promise<void> {
  const user = currentSession()?.user;
  if (!user || pushToken === null || pushToken === user.pushToken) return;
  await request({ method: 'PATCH', path: '/me', body: { pushToken } });
  if (currentSession()?.user.id === user.id) await updateUser({ pushToken });
}

/** Shows no prompt. */
export async function checkPermission(): Promise<void> {
  permission.set(await pushChannel.permission());
  if (permission.get() !== 'granted') return;
  // Offline this fails, and the next check tries again.
  await reportToken(await pushChannel.register()).catch(() => undefined);
}

export async function askPermission(): Promise<void> {
  // Safari prompts only while the tap is being handled.
  await Promise.all([
    pushChannel.register(),
    changePreferences({ hasAsked: true }),
  ]);
  await checkPermission();
}
