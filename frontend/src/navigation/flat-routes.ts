import { choresRoutes } from '../screens/chores/routes';
import { expensesRoutes } from '../screens/expenses/routes';
import { importRoutes } from '../screens/import/routes';
import { pollsRoutes } from '../screens/polls/routes';
import { remindersRoutes } from '../screens/reminders/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { TAB_NAMES, Tabs } from './tabs';

export const FLAT_ROUTES = {
  Tabs: {
    screen: Tabs,
    title: 'Home',
    path: '',
    screens: Object.fromEntries(
      TAB_NAMES.map((name) => [name, name.toLowerCase()]),
    ),
  },
  ...choresRoutes,
  ...expensesRoutes,
  ...importRoutes,
  ...pollsRoutes,
  ...remindersRoutes,
  ...settingsRoutes,
};
