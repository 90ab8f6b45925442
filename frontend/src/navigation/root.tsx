import { hide as hideSplash } from 'expo-splash-screen';
import {
  useEffect,
  useSyncExternalStore,
  type ComponentType,
  type ReactNode,
} from 'react';
import { OpenFlatContext } from '../api/flat';
import { openFlat, startFromCache, type OpenFlat } from '../session/open-flat';
import { sessionState } from '../session/session';
import { useStore } from '../offline/use-store';
import { lazyPart, LoadingState, preloadParts } from '../components';
import { PushMount } from '../push/push-mount';
import { FirstSyncScreen } from '../screens/auth/first-sync-screen';
import { useInviteLinks } from '../screens/auth/invite-link';
import { TappedNotices } from '../screens/home/tapped-notices';
import { FLAT_ROUTES } from './flat-routes';
import { loadRest } from './load-rest';
import { signedOutRoutes } from './routes/auth';
import { setupRoutes } from './routes/setup';
import { Stack } from './stack';
import { Tabs } from './tabs';

/** Each route's screen, from a module that must export one under every route's name. */
function screensOf<Name extends string>(
  routes: Record<Name, unknown>,
  load: () => Promise<Record<NoInfer<Name>, unknown>>,
): Record<Name, ComponentType> {
  const entries = (Object.keys(routes) as Name[]).map((name) => [
    name,
    lazyPart(async () => (await load())[name] as ComponentType),
  ]);
  return Object.fromEntries(entries);
}

const { Tabs: _home, ...ROUTES_ABOVE_TABS } = FLAT_ROUTES;
const flatScreens = { Tabs, ...screensOf(ROUTES_ABOVE_TABS, loadRest) };
const signedOutScreens = screensOf(signedOutRoutes, loadRest);
const setupScreens = screensOf(setupRoutes, loadRest);

function FlatStack({ flat }: { flat: OpenFlat }): ReactNode {
  const { view } = flat.client;
  const hasSnapshot = useSyncExternalStore(
    view.subscribe,
    () => view.get() !== null,
  );
  return (
    <OpenFlatContext value={flat}>
      {hasSnapshot ? (
        <Stack routes={FLAT_ROUTES} screens={flatScreens}>
          <PushMount />
          <TappedNotices />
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
  const isLaunched = flat !== null;
  useEffect(() => (isLaunched ? preloadParts() : undefined), [isLaunched]);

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
