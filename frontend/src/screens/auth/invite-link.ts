import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { startFromCache } from '../../session/open-flat';
import { currentSession } from '../../session/session';
import { showToast } from '../../components';
import { createStore, type Store } from '../../offline/store';

/** The code of an opened invite link, kept through sign-up until Flat setup has used it. */
export const pendingInvite: Store<string | null> = createStore<string | null>(
  null,
);

async function accept(url: string | null): Promise<void> {
  const code = /\/join\/([a-z\d]+)\/?([?#]|$)/i.exec(url ?? '')?.[1];
  if (code === undefined) return;
  await startFromCache();
  if (currentSession()?.user.flatId) {
    showToast(
      'You are already in a flat. Leave it in Settings to join another.',
    );
  } else {
    pendingInvite.set(code.toUpperCase());
  }
}

/** Reads /app/join/CODE and flatmate://join/CODE. */
export function useInviteLinks(): void {
  useEffect(() => {
    void getInitialURL().then(accept);
    // A browser opens every link as a new page.
    if (Platform.OS === 'web') return;
    const subscription = addEventListener('url', ({ url }) => void accept(url));
    return () => subscription.remove();
  }, []);
}
