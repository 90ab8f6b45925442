import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  FLAT_ROUTES,
  Route,
  SETUP_ROUTES,
  SIGNED_OUT_ROUTES,
  TAB_NAMES,
} from './routes';

export type TabName = (typeof TAB_NAMES)[number];
export type TabParams = Record<TabName, undefined>;

type Routes = typeof SIGNED_OUT_ROUTES &
  typeof SETUP_ROUTES &
  typeof FLAT_ROUTES;
export type RouteName = keyof Routes;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & {
  [Name in RouteName]: Routes[Name] extends Route<infer Params>
    ? Params
    : never;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
