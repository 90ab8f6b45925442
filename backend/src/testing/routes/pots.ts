import { equalExpense } from '../samples.ts';
import { on, withBody, type Route } from './sample.ts';

let count = 0;
const named = () => ({ name: `Kitty ${(count += 1)}` });

/** A flat has few pots, so the empty ones of earlier samples are closed. */
async function roomForAPot({ members: [admin] }) {
  for (const { id, name } of (await admin.sync()).pots) {
    if (name.startsWith('Kitty ')) await admin.delete(`/pots/${id}`);
  }
  return { body: named() };
}

async function pot(scene) {
  const { body } = await roomForAPot(scene);
  return scene.members[0].post('/pots', body);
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
