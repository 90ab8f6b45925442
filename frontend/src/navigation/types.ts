import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { AuthParams } from '../screens/auth/routes';
import type { ChoresParams } from '../screens/chores/routes';
import type { ExpensesParams } from '../screens/expenses/routes';
import type { ImportParams } from '../screens/import/routes';
import type { PollsParams } from '../screens/polls/routes';
import type { RemindersParams } from '../screens/reminders/routes';
import type { SettingsParams } from '../screens/settings/routes';

export type TabName =
  'Home' | 'Chores' | 'Expenses' | 'Shopping' | 'Polls' | 'Profile';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AuthParams &
  ChoresParams &
  ExpensesParams &
  ImportParams &
  PollsParams &
  RemindersParams &
  SettingsParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export interface Route<Name extends keyof StackParams> {
  screen: ComponentType<ScreenProps<Name>>;
  title: string | ((params: StackParams[Name]) => string);
  /** Under /app/, such as `chores/:choreId`. Other params go in the query and come back as text. */
  path: string;
  /** Turns a param back from the URL's text: `{ amountMinor: Number }`. */
  parse?: Record<string, (text: string) => unknown>;
}

/** A feature's stack screens, by name. */
export type Routes<Params> = {
  [Name in keyof Params & keyof StackParams]: Route<Name>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
