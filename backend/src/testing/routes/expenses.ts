import { cost, expense, item, on, withBody, type Route } from './sample.ts';

export const EXPENSES_ROUTES: Record<string, Route> = {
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
  'GET /ledger/entries': [
    'member',
    ({ members }) => ({ query: { text: 'gro', userId: members[0].id } }),
  ],
  'GET /ledger/entries/{id}': ['member', on(expense)],
  'GET /ledger/statements/{userId}': [
    'member',
    ({ members }) => ({ userId: members[0].id }),
  ],
};
