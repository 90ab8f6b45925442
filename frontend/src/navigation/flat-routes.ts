import { choresRoutes } from '../screens/chores/routes';
import { expensesRoutes } from '../screens/expenses/routes';
import { homeRoutes } from '../screens/home/routes';
import { importRoutes } from '../screens/import/routes';
import { pollsRoutes } from '../screens/polls/routes';
import { profileRoutes } from '../screens/profile/routes';
import { remindersRoutes } from '../screens/reminders/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { shoppingRoutes } from '../screens/shopping/routes';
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
  ...homeRoutes,
  ...choresRoutes,
  ...expensesRoutes,
  ...importRoutes,
  ...shoppingRoutes,
  ...pollsRoutes,
  ...remindersRoutes,
  ...profileRoutes,
  ...settingsRoutes,
};
