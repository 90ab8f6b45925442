import { ACCOUNTS_ROUTES } from './routes/accounts.ts';
import { BILLS_ROUTES } from './routes/bills.ts';
import { CHORES_ROUTES } from './routes/chores.ts';
import { EXPENSES_ROUTES } from './routes/expenses.ts';
import { HISTORY_ROUTES } from './routes/history.ts';
import { PEOPLE_ROUTES } from './routes/people.ts';
import { POTS_ROUTES } from './routes/pots.ts';
import { REMINDERS_AND_ROTA_ROUTES } from './routes/reminders-and-rota.ts';
import { ROOMS_ROUTES } from './routes/rooms.ts';
import { SERVER_ROUTES } from './routes/server.ts';
import { SHOPPING_AND_POLLS_ROUTES } from './routes/shopping-and-polls.ts';

export const ROUTES = {
  ...ACCOUNTS_ROUTES,
  ...SERVER_ROUTES,
  ...PEOPLE_ROUTES,
  ...ROOMS_ROUTES,
  ...CHORES_ROUTES,
  ...EXPENSES_ROUTES,
  ...HISTORY_ROUTES,
  ...BILLS_ROUTES,
  ...POTS_ROUTES,
  ...SHOPPING_AND_POLLS_ROUTES,
  ...REMINDERS_AND_ROTA_ROUTES,
};

export async function sampleRequest(route, scene) {
  const [method, template] = route.split(' ');
  const sample = (await ROUTES[route]?.[1]?.(scene)) ?? {};
  const path = template.replace(/{(\w+)}/g, (_, name) => sample[name]);
  const query = sample.query
    ? `?${new URLSearchParams(sample.query as Record<string, string>)}`
    : '';
  return { method, path: path + query, body: sample.body, as: sample.as };
}

/** By "METHOD /path". */
export async function documentedRoutes(client) {
  const { paths } = await client.get('/openapi.json');
  return Object.fromEntries(
    Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, operation]) => [
        `${method.toUpperCase()} ${path}`,
        operation,
      ]),
    ),
  );
}
