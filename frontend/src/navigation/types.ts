import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ActivityParams } from './routes/activity';
import type { AuthParams } from './routes/auth';
import type { BillsParams } from './routes/bills';
import type { ChoresParams } from './routes/chores';
import type { ExpensesParams } from './routes/expenses';
import type { ImportParams } from './routes/import';
import type { PeopleParams } from './routes/people';
import type { PollsParams } from './routes/polls';
import type { RemindersParams } from './routes/reminders';
import type { RotaParams } from './routes/rota';
import type { SettingsParams } from './routes/settings';
import type { SetupParams } from './routes/setup';

export type TabName =
  'Home' | 'Chores' | 'Expenses' | 'Shopping' | 'Polls' | 'Profile';
export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & ActivityParams &
  AuthParams &
  BillsParams &
  ChoresParams &
  ExpensesParams &
  ImportParams &
  PeopleParams &
  PollsParams &
  RemindersParams &
  RotaParams &
  SettingsParams &
  SetupParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
