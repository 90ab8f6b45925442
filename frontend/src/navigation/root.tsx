import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { OpenFlatContext } from '../api/flat';
import { openFlat, startFromCache, type OpenFlat } from '../session/open-flat';
import { sessionState } from '../session/session';
import { useStore } from '../offline/use-store';
import { LoadingState } from '../components';
import { PushMount } from '../push/push-mount';
import { FirstSyncScreen } from '../screens/auth/first-sync-screen';
import { useInviteLinks } from '../screens/auth/invite-link';
import * as signedOutScreens from '../screens/auth/screens';
import * as flatScreens from '../screens/flat-screens';
import * as setupScreens from '../screens/people/setup-screens';
import { FLAT_ROUTES } from './flat-routes';
import { signedOutRoutes } from './routes/auth';
import { setupRoutes } from './routes/setup';
import { Stack } from './stack';
import { Tabs } from './tabs';

function FlatStack({ flat }: { flat: OpenFlat }): ReactNode {
  const { view } = flat.client;
  const hasSnapshot = useSyncExternalStore(
    view.subscribe,
    () => view.get() !== null,
  );
  return (
    <OpenFlatContext value={flat}>
      {hasSnapshot ? (
        <Stack routes={FLAT_ROUTES} screens={{ Tabs, ...flatScreens }}>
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
    return (
      <Stack
        key="signed-out"
        routes={signedOutRoutes}
        screens={signedOutScreens}
      />
    );
  }
  if (state.session.user.flatId === null) {
    return <Stack key="setup" routes={setupRoutes} screens={setupScreens} />;
  }
  return flat === null ? (
    <LoadingState />
  ) : (
    <FlatStack key={flat.key} flat={flat} />
  );
}
