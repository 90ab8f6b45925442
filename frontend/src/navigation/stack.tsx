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
import type { Route } from './route';

/** A `Route` of any name. */
interface AnyRoute extends Pick<Route<never>, 'path' | 'parse'> {
  title: string | ((params: never) => string);
  /** The paths of a navigator inside it. */
  screens?: Record<string, string>;
}

interface StackProps<Name extends string> {
  /** The first lies under all others, and draws its own app bar if it has one. */
  routes: Record<Name, AnyRoute>;
  screens: Record<NoInfer<Name>, unknown>;
  /** Mounted beside the screens, with access to navigation. */
  children?: ReactNode;
}

const Native = createNativeStackNavigator();

function linkingFor(
  routes: Record<string, AnyRoute>,
): LinkingOptions<ParamListBase> {
  return {
    prefixes: [createURL('/')],
    getStateFromPath: stateWithTabBeneath,
    config: {
      path: Platform.OS === 'web' ? 'app' : undefined,
      initialRouteName: Object.keys(routes)[0],
      screens: Object.fromEntries(
        Object.entries(routes).map(([name, { path, parse, screens }]) => [
          name,
          { path, parse, screens },
        ]),
      ),
    },
  };
}

export function Stack<Name extends string>({
  routes,
  screens,
  children,
}: StackProps<Name>): ReactNode {
  const { dark } = useTheme();
  const linking = useMemo(() => linkingFor(routes), [routes]);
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
          {Object.entries<AnyRoute>(routes).map(([name, { title }], index) => (
            <Native.Screen
              key={name}
              name={name}
              layout={index === 0 ? baseLayout : screenLayout}
              component={screens[name as Name] as ComponentType}
              options={({ route }) => ({
                title:
                  typeof title === 'string'
                    ? title
                    : title(route.params as never),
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
