import { createFlat } from '../api-client.ts';
import { equalExpense } from '../samples.ts';
import { on, withBody, type Route } from './sample.ts';

let count = 0;
const named = () => ({ name: `Kitty ${(count += 1)}` });

/** A flat has few pots, so one that is there is used again. */
const pot = async ({ members: [admin] }) =>
  (await admin.sync()).pots[0] ?? admin.post('/pots', named());

async function roomForAPot({ url, members: [admin] }) {
  const isFull = (await admin.sync()).pots.length > 5;
  const as = isFull ? (await createFlat(url)).members[0] : undefined;
  return { as, body: named() };
}

async function unevenCents({ members }) {
  const body = equalExpense(members, { amountMinor: members.length + 1 });
  for (let times = 0; times < 4; times++) {
    await members[0].post('/expenses', body);
  }
  return {};
}

export const POTS_ROUTES: Record<string, Route> = {
  'POST /pots': ['member', roomForAPot],
  'PATCH /pots/{id}': ['member', on(pot, withBody(named))],
  'DELETE /pots/{id}': ['member', on(pot)],
  'POST /expenses/even-cents': ['member', unevenCents],
};
