import { activityRoutes } from './routes/activity';
import { billsRoutes } from './routes/bills';
import { choresRoutes } from './routes/chores';
import { expensesRoutes } from './routes/expenses';
import { importRoutes } from './routes/import';
import { peopleRoutes } from './routes/people';
import { pollsRoutes } from './routes/polls';
import { remindersRoutes } from './routes/reminders';
import { rotaRoutes } from './routes/rota';
import { settingsRoutes } from './routes/settings';
import { TAB_NAMES } from './tabs';

export const FLAT_ROUTES = {
  Tabs: {
    title: 'Home',
    path: '',
    screens: Object.fromEntries(
      TAB_NAMES.map((name) => [name, name.toLowerCase()]),
    ),
  },
  ...activityRoutes,
  ...billsRoutes,
  ...choresRoutes,
  ...expensesRoutes,
  ...importRoutes,
  ...peopleRoutes,
  ...pollsRoutes,
  ...remindersRoutes,
  ...rotaRoutes,
  ...settingsRoutes,
};
