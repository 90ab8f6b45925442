import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { OpenFlatContext } from '../api/flat';
import { openFlat, startFromCache, type OpenFlat } from '../api/open-flat';
import { sessionState } from '../api/session';
import { useStore } from '../api/use-store';
import { LoadingState } from '../components';
import { PushMount } from '../push/push-mount';
import { FirstSyncScreen } from '../screens/auth/first-sync-screen';
import { useInviteLinks } from '../screens/auth/invite-link';
import { setupRoutes, signedOutRoutes } from '../screens/auth/routes';
import { FLAT_ROUTES } from './flat-routes';
import { Stack } from './stack';

function FlatStack({ flat }: { flat: OpenFlat }): ReactNode {
  const { view } = flat.client;
  const hasSnapshot = useSyncExternalStore(
    view.subscribe,
    () => view.get() !== null,
  );
  return (
    <OpenFlatContext value={flat}>
      {hasSnapshot ? (
        <Stack routes={FLAT_ROUTES}>
          <PushMount />
        </Stack>
      ) : (
        <FirstSyncScreen />
      )}
    </OpenFlatContext>
  );
}

/** Each stage has its own stack, so going back never crosses from one into another. */
export function Root(): ReactNode {
  const state = useStore(sessionState);
  const flat = useStore(openFlat);
  useInviteLinks();
  useEffect(() => void startFromCache().finally(hideSplash), []);

  if (state === null) return null;
  if (state.session === null) {
    return <Stack key="signed-out" routes={signedOutRoutes} />;
  }
  if (state.session.user.flatId === null) {
    return <Stack key="setup" routes={setupRoutes} />;
  }
  return flat === null ? (
    <LoadingState />
  ) : (
    <FlatStack key={flat.key} flat={flat} />
  );
}
