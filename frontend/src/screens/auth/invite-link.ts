import { codeInInviteLink, t } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { knownInvite } from '../../api/flats';
import { showToast } from '../../components';
import { createStore, type Store } from '../../offline/store';
import { startFromCache } from '../../session/open-flat';
import { currentSession, sessionState } from '../../session/session';

const KEY = 'pending-invite';

/** The code of an invite, kept through sign-up and restarts until its flat is joined. */
export const pendingInvite: Store<string | null> = createStore<string | null>(
  null,
);

export function setPendingInvite(code: string | null): void {
  pendingInvite.set(code);
  const storing =
    code === null
      ? AsyncStorage.removeItem(KEY)
      : AsyncStorage.setItem(KEY, code);
  // Then it lasts only until the app is closed.
  storing.catch(() => undefined);
}

/** Keeps the code of an invite link. Any other text is ignored. */
export function rememberInvite(text: string): void {
  const code = codeInInviteLink(text);
  if (code !== null) setPendingInvite(code);
}

const isInFlat = (): boolean => !!currentSession()?.user.flatId;

/** In a flat, the only invite of any use is one to a statement. Says whether it was dropped. */
async function dropIfUseless(): Promise<boolean> {
  const code = pendingInvite.get();
  if (code === null || !isInFlat()) return false;
  const invite = await knownInvite(code).catch(() => null);
  if (invite?.statementOf !== undefined || !isInFlat()) return false;
  setPendingInvite(null);
  return true;
}

async function accept(url: string): Promise<void> {
  if (codeInInviteLink(url) === null) return;
  await startFromCache();
  rememberInvite(url);
  if (await dropIfUseless()) {
    showToast(
      t('You are already in a flat. Leave it in Settings to join another.'),
    );
  }
}

async function start(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  pendingInvite.set(pendingInvite.get() ?? stored);
  // React Native knows of no link when iOS first started it in the background.
  await accept((await getInitialURL()) ?? getLinkingURL() ?? '');
}

/** Reads /app/join/CODE and flatmate://join/CODE. */
export function useInviteLinks(): void {
  useEffect(() => sessionState.subscribe(() => void dropIfUseless()), []);
  useEffect(() => {
    void start();
    // A browser opens every link as a new page.
    if (Platform.OS === 'web') return;
    const subscription = addEventListener('url', ({ url }) => void accept(url));
    return () => subscription.remove();
  }, []);
}
