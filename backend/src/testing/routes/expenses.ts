import { randomUUID } from 'node:crypto';
import { LIMITS } from '@flatmate/core';
import {
  cost,
  expense,
  item,
  made,
  on,
  withBody,
  type Route,
} from './sample.ts';

const split = ({ members }) => ({
  name: `By room ${randomUUID().slice(0, 8)}`,
  splitMethod: 'shares',
  participants: members.map(({ id }, place) => ({
    userId: id,
    weight: 95 + place,
  })),
  weightDecimals: 1,
});

/** A flat holds only so many, so a full one is emptied first. */
async function makeRoomForSplit({ members: [admin] }) {
  const { splits = [] } = (await admin.sync()).ledger;
  if (splits.length < LIMITS.namedSplits) return;
  for (const { id } of splits) await admin.delete(`/splits/${id}`);
}

async function namedSplit(scene) {
  await makeRoomForSplit(scene);
  return made('/splits', split)(scene);
}

export const EXPENSES_ROUTES: Record<string, Route> = {
  'POST /expenses': [
    'member',
    async (scene) => ({
      body: {
        ...cost(scene),
        shoppingItemIds: [(await item('bought')(scene)).id],
        kind: 'expense',
        items: [
          {
            description: 'Wine',
            amountMinor: 100,
            userIds: [scene.members[1].id],
          },
        ],
        period: { from: '2027-01-01', to: '2027-01-31', count: 'home' },
        original: { currency: 'CHF', amountMinor: 950 },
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
  'POST /splits': [
    'member',
    async (scene) => {
      await makeRoomForSplit(scene);
      return { body: split(scene) };
    },
  ],
  'PATCH /splits/{id}': ['member', on(namedSplit, withBody(split))],
  'DELETE /splits/{id}': ['member', on(namedSplit)],
  'GET /ledger/resplits': ['member'],
  'DELETE /ledger/resplits/{id}': ['admin', on(expense)],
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
