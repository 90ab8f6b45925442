import { t } from '@flatmate/core';
import {
  NavigationContainer,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createURL } from 'expo-linking';
import { useMemo, type ComponentType, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ConfirmHost } from '../components';
import { OverlayHost } from '../components/overlay';
import { THEMES } from '../theme';
import { backOnlyOnce } from './back-only-once';
import { baseLayout, screenLayout } from './screen-layout';
import { stateWithTabBeneath } from './state-from-path';
import type { Route } from './routes';

export interface StackEntry extends Route<never> {
  name: string;
  component: (props: never) => ReactNode;
  /** The paths of a navigator inside it. */
  screens?: Record<string, string>;
}

interface StackProps {
  /** The first lies under all others, and draws its own app bar if it has one. */
  entries: StackEntry[];
  /** Mounted beside the screens, with access to navigation. */
  children?: ReactNode;
}

const Native = createNativeStackNavigator();

function linkingFor(entries: StackEntry[]): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/')],
    getStateFromPath: stateWithTabBeneath,
    config: {
      path: Platform.OS === 'web' ? 'app' : undefined,
      initialRouteName: entries[0]?.name,
      screens: Object.fromEntries(
        entries.map(({ name, path, screens }) => [name, { path, screens }]),
      ),
    },
  };
}

export function Stack({ entries, children }: StackProps): ReactNode {
  const { dark } = useTheme();
  const linking = useMemo(() => linkingFor(entries), [entries]);
  return (
    <NavigationContainer
      theme={THEMES[dark ? 'dark' : 'light'].navigation}
      linking={linking}
      documentTitle={{
        formatter: (options, route) =>
          `${options?.title ?? route?.name} · Flatmate`,
      }}
    >
      <OverlayHost>
        <Native.Navigator
          UNSTABLE_router={backOnlyOnce}
          screenOptions={{ headerShown: false }}
        >
          {entries.map(({ name, title, component }, index) => (
            <Native.Screen
              key={name}
              name={name}
              layout={index === 0 ? baseLayout : screenLayout}
              component={component as ComponentType}
              options={({ route }) => ({
                title: t(
                  typeof title === 'string'
                    ? title
                    : title(route.params as never),
                ),
              })}
            />
          ))}
        </Native.Navigator>
        {children}
        <ConfirmHost />
      </OverlayHost>
    </NavigationContainer>
  );
}
