import { msg } from '@flatmate/core';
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
import { TappedNotices } from '../screens/home/tapped-notices';
import { later, preloadRest } from './later';
import {
  FLAT_ROUTES,
  SETUP_ROUTES,
  SIGNED_OUT_ROUTES,
  TAB_NAMES,
  type Route,
} from './routes';
import { Stack, type StackEntry } from './stack';
import { Tabs } from './tabs';
import type { RouteName } from './types';

function withScreens(
  routes: Partial<Record<RouteName, Route<never>>>,
): StackEntry[] {
  return Object.entries(routes).map(([name, route]) => ({
    ...route,
    name,
    component: later(`${name as RouteName}Screen`),
  }));
}

const SIGNED_OUT_STACK = withScreens(SIGNED_OUT_ROUTES);
const SETUP_STACK = withScreens(SETUP_ROUTES);
const FLAT_STACK: StackEntry[] = [
  {
    name: 'Tabs',
    title: msg('Home|the first tab'),
    path: '',
    component: Tabs,
    screens: Object.fromEntries(
      TAB_NAMES.map((name) => [name, name.toLowerCase()]),
    ),
  },
  ...withScreens(FLAT_ROUTES),
];

function FlatStack({ flat }: { flat: OpenFlat }): ReactNode {
  const { view } = flat.client;
  const hasSnapshot = useSyncExternalStore(
    view.subscribe,
    () => view.get() !== null,
  );
  return (
    <OpenFlatContext value={flat}>
      {hasSnapshot ? (
        <Stack entries={FLAT_STACK}>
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
  useEffect(() => (isLaunched ? preloadRest() : undefined), [isLaunched]);

  if (state === null) return null;
  if (state.session === null) {
    return <Stack key="signed-out" entries={SIGNED_OUT_STACK} />;
  }
  if (state.session.user.flatId === null) {
    return <Stack key="setup" entries={SETUP_STACK} />;
  }
  return flat === null ? (
    <LoadingState />
  ) : (
    <FlatStack key={flat.key} flat={flat} />
  );
}
