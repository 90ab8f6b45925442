import { randomUUID } from 'node:crypto';
import { createFlat, PASSWORD, signUp } from './api-client.ts';
import {
  equalExpense,
  importSample,
  paymentBody,
  splitwiseFile,
  weeklyChore,
} from './samples.ts';

/**
 * Who may call each route, and a valid request for it in a flat of at least three, given as
 * `{ flat, members, url }`. Records are made fresh by the admin, so `admin` also covers "only whoever made it".
 * A sample that is for one person only names them in `as`.
 */
type Audience = 'anyone' | 'account' | 'member' | 'admin';
type Sample = {
  id?: string;
  userId?: string;
  importId?: string;
  query?: object;
  body?: unknown;
  as?: any;
};
type Route = [Audience, ((scene: any) => Sample | Promise<Sample>)?];

const FAR_AHEAD = '2190-01-01';

const cost = ({ members }) => equalExpense(members);
const payment = ({ members }) => paymentBody(members[2], members[0], 100);
const bill = (scene) => ({
  ...cost(scene),
  frequency: 'monthly',
  dueDay: FAR_AHEAD,
});
const poll = () => ({
  question: 'Paint the hall?',
  options: ['Yes', 'No'],
  multi: false,
});
const reminder = () => ({
  title: 'Bin night',
  fireAt: `${FAR_AHEAD}T19:00:00Z`,
  repeat: 'weekly',
});

/** A fresh record, on which the admin has then called `action`. */
const made = (path, bodyOf, action?) => async (scene) => {
  const record = await scene.members[0].post(path, bodyOf(scene));
  if (action) await scene.members[0].post(`${path}/${record.id}/${action}`);
  return record;
};
const on =
  (make, rest = (_scene, _record) => ({})) =>
  async (scene) => {
    const record = await make(scene);
    return { id: record.id, ...rest(scene, record) };
  };
const withBody = (bodyOf) => (scene, record?) => ({
  body: bodyOf(scene, record),
});
const theFlat = ({ flat }) => flat;

const chore = (action?) =>
  made(
    '/chores',
    ({ members }) => weeklyChore([members[0], members[2]]),
    action,
  );
const expense = made('/expenses', cost);
const item = (action?) => made('/shopping', () => ({ name: 'Milk' }), action);
const newcomer = ({ url }) => signUp(url, 'Newcomer');

export const ROUTES: Record<string, Route> = {
  'GET /': ['anyone'],
  'GET /health': ['anyone'],
  'POST /auth/signup': [
    'anyone',
    () => ({
      body: {
        email: `${randomUUID()}@example.com`,
        password: PASSWORD,
        displayName: 'New',
      },
    }),
  ],
  'POST /auth/login': [
    'anyone',
    async (scene) => ({
      body: { email: (await newcomer(scene)).email, password: PASSWORD },
    }),
  ],
  'POST /auth/reset': [
    'anyone',
    () => ({ body: { email: `${randomUUID()}@example.com` } }),
  ],
  'POST /auth/logout': [
    'account',
    async (scene) => ({ as: await newcomer(scene) }),
  ],
  'GET /me': ['account'],
  'PATCH /me': [
    'account',
    async ({ url }) => ({
      as: (await createFlat(url, ['Old name'])).members[0],
      body: { displayName: 'New name' },
    }),
  ],
  'DELETE /me': [
    'account',
    async ({ url }) => ({
      as: (await createFlat(url, ['Leaving'])).members[0],
    }),
  ],

  'POST /flats': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      body: { name: 'Oak Rd', currency: 'GBP' },
    }),
  ],
  'POST /flats/join': [
    'account',
    async (scene) => ({
      as: await newcomer(scene),
      body: { code: (await createFlat(scene.url, ['Host'])).flat.inviteCode },
    }),
  ],
  'PATCH /flats/{id}': [
    'admin',
    on(
      theFlat,
      withBody(({ members }) => ({
        name: 'Elm Street',
        adminId: members[0].id,
      })),
    ),
  ],
  'POST /flats/{id}/invite-code': ['admin', on(theFlat)],
  'DELETE /flats/{id}/members/{userId}': [
    'admin',
    on(theFlat, ({ members }) => ({
      userId: members[2].id,
      query: { confirm: true },
    })),
  ],
  'GET /flats/{id}/sync': ['member', on(theFlat)],

  'POST /chores': [
    'member',
    async (scene) => ({
      body: {
        title: 'Bins',
        frequency: 'weekly',
        dueDay: '2027-01-04',
        sameRotationAs: (await chore()(scene)).id,
      },
    }),
  ],
  'GET /chores/history': ['member'],
  'GET /chores/fairness': ['member'],
  'GET /chores/{id}': ['member', on(chore())],
  'GET /chores/{id}/history': ['member', on(chore('complete'))],
  'PATCH /chores/{id}': [
    'member',
    on(
      chore(),
      withBody(({ members }) => ({
        rotation: [members[1].id, members[0].id],
        assigneeId: members[1].id,
      })),
    ),
  ],
  'DELETE /chores/{id}': ['member', on(chore())],
  'POST /chores/{id}/complete': ['member', on(chore())],
  'POST /chores/{id}/skip': ['member', on(chore())],
  'POST /chores/{id}/undo': ['admin', on(chore('complete'))],
  'POST /chores/{id}/swap': [
    'member',
    on(
      chore(),
      withBody(({ members }) => ({ userId: members[2].id })),
    ),
  ],
  'POST /chores/{id}/take': [
    'member',
    on(made('/chores', () => weeklyChore([]))),
  ],
  'POST /chores/add-to-rotations': [
    'member',
    async (scene) => ({
      body: {
        userId: scene.members[1].id,
        choreIds: [(await chore()(scene)).id],
      },
    }),
  ],
  'POST /chores/even-out': [
    'member',
    async (scene) => ({
      body: {
        handovers: [
          {
            choreId: (await chore()(scene)).id,
            turn: 0,
            fromId: scene.members[0].id,
            toId: scene.members[2].id,
          },
        ],
      },
    }),
  ],
  'PUT /me/away': [
    'member',
    () => ({ body: { from: FAR_AHEAD, to: FAR_AHEAD } }),
  ],
  'DELETE /me/away': ['member'],

  'POST /expenses': [
    'member',
    async (scene) => ({
      body: {
        ...cost(scene),
        shoppingItemId: (await item('bought')(scene)).id,
      },
    }),
  ],
  'PATCH /expenses/{id}': [
    'admin',
    on(
      expense,
      withBody((scene) => ({ ...cost(scene), amountMinor: 2500 })),
    ),
  ],
  'DELETE /expenses/{id}': ['admin', on(expense)],
  'POST /settlements': ['admin', withBody(payment)],
  'DELETE /settlements/{id}': ['admin', on(made('/settlements', payment))],
  'GET /ledger/entries': [
    'member',
    ({ members }) => ({ query: { text: 'gro', userId: members[0].id } }),
  ],
  'GET /ledger/entries/{id}': ['member', on(expense)],
  'GET /ledger/statements/{userId}': [
    'member',
    ({ members }) => ({ userId: members[0].id }),
  ],
  'POST /bills': ['member', withBody(bill)],
  'PATCH /bills/{id}': ['admin', on(made('/bills', bill), withBody(cost))],
  'POST /bills/{id}/pause': ['admin', on(made('/bills', bill))],
  'POST /bills/{id}/resume': ['admin', on(made('/bills', bill, 'pause'))],
  'DELETE /bills/{id}': ['admin', on(made('/bills', bill))],

  'POST /flats/{id}/import/preview': [
    'admin',
    on(
      theFlat,
      withBody(({ members }) => splitwiseFile(members)),
    ),
  ],
  'POST /flats/{id}/import': [
    'admin',
    on(theFlat, ({ members }) => ({
      body: splitwiseFile(members),
      query: { people: `${members[0].id},${members[2].id}` },
    })),
  ],
  'GET /flats/{id}/imports': ['member', on(theFlat)],
  'DELETE /flats/{id}/imports/{importId}': [
    'admin',
    async ({ flat, members }) => ({
      id: flat.id,
      importId: (await importSample(members)).importId,
    }),
  ],
  'POST /flats/{id}/members/{userId}/hand-over': [
    'admin',
    async ({ flat, members }) => {
      await importSample(members, randomUUID());
      const { userId } = (await members[0].sync()).members.findLast(
        ({ imported }) => imported,
      );
      return { id: flat.id, userId, body: { toUserId: members[2].id } };
    },
  ],
  'GET /flats/{id}/export': ['member', on(theFlat)],

  'POST /shopping': ['member', () => ({ body: { name: 'Milk' } })],
  'POST /shopping/clear': [
    'member',
    async (scene) => ({
      body: { itemIds: [(await item('bought')(scene)).id] },
    }),
  ],
  'POST /shopping/{id}/bought': ['member', on(item())],
  'DELETE /shopping/{id}/bought': ['admin', on(item('bought'))],
  'DELETE /shopping/{id}': ['member', on(item())],
  'POST /polls': ['member', withBody(poll)],
  'PUT /polls/{id}/vote': [
    'member',
    on(
      made('/polls', poll),
      withBody((_, { options }) => ({ optionIds: [options[0].id] })),
    ),
  ],
  'POST /polls/{id}/close': ['admin', on(made('/polls', poll))],
  'POST /reminders': ['member', withBody(reminder)],
  'PATCH /reminders/{id}': [
    'member',
    on(
      made('/reminders', reminder),
      withBody(() => ({ title: 'Recycling' })),
    ),
  ],
  'DELETE /reminders/{id}': ['member', on(made('/reminders', reminder))],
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
