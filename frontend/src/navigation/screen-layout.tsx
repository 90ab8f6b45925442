import { useIsFocused, useNavigationState } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import {
  use,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FlatViewContext, OpenFlatContext } from '../api/flat';
import { createStore } from '../offline/store';
import { AppBar } from './app-bar';
import { CrashBoundary } from './crash-boundary';

interface Content {
  children: ReactNode;
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  // A browser stacks the tabs on each other. Unlike `display: none`, this keeps their layout.
  hidden:
    Platform.OS === 'web'
      ? ({ visibility: 'hidden', contentVisibility: 'hidden' } as object)
      : {},
});

/** A covered screen keeps the flat as it last saw it, so that no tap pays for redrawing it. */
function FrozenWhileCovered({ children }: Content): ReactNode {
  const live = use(OpenFlatContext)?.client.view;
  const isShown = useIsFocused();
  const [view] = useState(() => createStore(live?.get() ?? null));
  useLayoutEffect(() => {
    if (!live || !isShown) return;
    const follow = (): void => view.set(live.get() ?? view.get());
    follow();
    return live.subscribe(follow);
  }, [live, isShown, view]);
  return (
    <FlatViewContext value={view}>
      <CrashBoundary>{children}</CrashBoundary>
    </FlatViewContext>
  );
}

function TabScreen({ name, children }: Content & { name: string }): ReactNode {
  const isChosen = useNavigationState(
    ({ routes, index }) => routes[index]?.name === name,
  );
  return (
    <View style={[styles.tab, !isChosen && styles.hidden]}>
      <FrozenWhileCovered>{children}</FrozenWhileCovered>
    </View>
  );
}

/** For the screen that lies under all others. */
export function baseLayout({ children }: Content): ReactElement {
  return <FrozenWhileCovered>{children}</FrozenWhileCovered>;
}

/** With the app bar. As the navigator's header it would be measured, and then drawn again. */
export function screenLayout({
  options,
  navigation,
  children,
}: Content & {
  options: NativeStackNavigationOptions;
  navigation: { goBack: () => void };
}): ReactElement {
  return (
    <>
      <AppBar
        title={options.title ?? ''}
        onBack={navigation.goBack}
        action={options.headerRight?.({})}
      />
      <FrozenWhileCovered>{children}</FrozenWhileCovered>
    </>
  );
}

export function tabLayout({
  route,
  children,
}: Content & { route: { name: string } }): ReactElement {
  return <TabScreen name={route.name}>{children}</TabScreen>;
}
