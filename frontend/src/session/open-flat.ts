import { t, type FlatSnapshot, type Session, type User } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { showError, showToast } from '../feedback/toast';
import { ACTION_KINDS } from '../offline/actions';
import { FlatClient } from '../offline/flat-client';
import { forgetFlats, type FlatScope } from '../offline/flat-storage';
import { oneAtATime } from '../offline/one-at-a-time';
import { scheduleInRealTime } from '../offline/schedule';
import { createStore, type Store } from '../offline/store';
import { newId } from '../platform/new-id';
import { createSend } from '../offline/http';
import { restoreLanguage } from './language';
import { openLiveChannel } from './live-channel';
import { queryClient } from './query-client';
import { reportFromQueue } from './queue-report';
import { request } from './request';
import { serverVersionOf } from './server-version';
import {
  currentServerUrl,
  currentSession,
  expireSession,
  restoreSession,
  sessionState,
  updateUser,
} from './session';

export interface OpenFlat {
  client: FlatClient;
  scope: FlatScope;
  token: string;
  /** Differs each time a flat is opened. */
  key: string;
  disconnect: () => void;
}

/** The signed-in user's flat, once its cache has been read. */
export const openFlat: Store<OpenFlat | null> = createStore<OpenFlat | null>(
  null,
);

/** Learns of a flat that was joined on another device. Offline, the stored user stands. */
export async function refreshUser(): Promise<void> {
  const asked = currentSession();
  const user = await request<User>({ path: '/me' }).catch(() => null);
  if (user !== null && currentSession() === asked) await updateUser(user);
}

function createClient(scope: FlatScope, token: string): FlatClient {
  return new FlatClient({
    scope,
    kinds: ACTION_KINDS,
    storage: AsyncStorage,
    send: createSend(scope.serverUrl, token),
    server: serverVersionOf(scope.serverUrl),
    schedule: scheduleInRealTime,
    newId,
    onNotice: reportFromQueue,
    onSectionsChanged: (names) =>
      names.forEach(
        (name) => void queryClient.invalidateQueries({ queryKey: [name] }),
      ),
    onSessionEnded: () => void expireSession(token),
    onRemoved: () => {
      showToast(t('You are no longer a member of that flat.'));
      void updateUser({ flatId: null }).then(refreshUser);
    },
  });
}

async function open({ token, user }: Session): Promise<void> {
  const userScope = { serverUrl: currentServerUrl(), userId: user.id };
  await forgetFlats(AsyncStorage, userScope, user.flatId);
  if (user.flatId === null) return;
  const scope = { ...userScope, flatId: user.flatId };
  const client = createClient(scope, token);
  client.syncer.connection.subscribe(() => {
    if (!client.syncer.isOnline()) return;
    void queryClient.invalidateQueries({
      predicate: ({ state }) => state.status === 'error',
    });
  });
  await client.start();
  const disconnect = openLiveChannel(
    scope.serverUrl,
    token,
    client.syncer,
    () => void refreshUser(),
  );
  openFlat.set({ client, scope, token, key: newId(), disconnect });
}

async function close({ client, scope, disconnect }: OpenFlat): Promise<void> {
  openFlat.set(null);
  await client.stop();
  disconnect();
  queryClient.clear();
  // Only the token is new, as after a change of password.
  const user = currentSession()?.user;
  if (user?.id === scope.userId && user.flatId === scope.flatId) return;
  // Unsent changes outlive an expired session, and nothing outlives leaving or signing out.
  if (sessionState.get()?.expiredEmail === undefined) {
    await forgetFlats(AsyncStorage, scope);
  } else await client.storage.forgetSnapshot();
}

/** Resolves once the open flat is the session's. */
export const followSession: () => Promise<void> = oneAtATime(async () => {
  const session = currentSession();
  const flat = openFlat.get();
  if (
    flat &&
    flat.token === session?.token &&
    flat.scope.flatId === session.user.flatId
  ) {
    return;
  }
  try {
    if (flat !== null) await close(flat);
    if (session !== null) await open(session);
  } catch {
    showError(t('This phone’s storage could not be read. Restart the app.'));
  }
});

let starting: Promise<void> | undefined;

/** Reads the language, the session and the cache from the phone, once. */
export function startFromCache(): Promise<void> {
  starting ??= restoreLanguage()
    .then(restoreSession)
    .then(() => {
      sessionState.subscribe(() => void followSession());
      return followSession();
    });
  return starting;
}

/** For work with no screen: sends what is queued, syncs, and gives what is known either way. */
export async function syncInBackground(): Promise<{
  snapshot: FlatSnapshot;
  userId: string;
} | null> {
  await startFromCache();
  await openFlat.get()?.client.syncer.sync();
  await openFlat.get()?.client.flush();
  await followSession();
  const flat = openFlat.get();
  const snapshot = flat?.client.view.get();
  return flat && snapshot ? { snapshot, userId: flat.scope.userId } : null;
}
