import { codeInInviteLink } from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, getInitialURL, getLinkingURL } from 'expo-linking';
import { useEffect } from 'react';
import { Platform } from 'react-native';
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

async function accept(url: string): Promise<void> {
  if (codeInInviteLink(url) === null) return;
  await startFromCache();
  if (isInFlat()) {
    showToast(
      'You are already in a flat. Leave it in Settings to join another.',
    );
  } else rememberInvite(url);
}

async function start(): Promise<void> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null);
  pendingInvite.set(pendingInvite.get() ?? stored);
  // React Native knows of no link when iOS first started it in the background.
  await accept((await getInitialURL()) ?? getLinkingURL() ?? '');
}

function forgetOnceInFlat(): void {
  if (isInFlat() && pendingInvite.get() !== null) setPendingInvite(null);
}

/** Reads /app/join/CODE and flatmate://join/CODE. */
export function useInviteLinks(): void {
  useEffect(() => sessionState.subscribe(forgetOnceInFlat), []);
  useEffect(() => {
    void start();
    // A browser opens every link as a new page.
    if (Platform.OS === 'web') return;
    const subscription = addEventListener('url', ({ url }) => void accept(url));
    return () => subscription.remove();
  }, []);
}
