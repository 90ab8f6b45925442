// A whole year: SIMULATED_DAYS=365 SIMULATION_SEED=7 npx vitest run simulation
import { findProblems } from '@flatmate/backend/cli/check';
import { startTestServer } from '@flatmate/backend/testing';
import { expect, onTestFinished, test } from 'vitest';
import { SimulatedFlat } from './testing/simulated-flat';
import { Timeline } from './testing/timeline';

const DAYS = Number(process.env.SIMULATED_DAYS ?? 21);
const SEED = Number(process.env.SIMULATION_SEED ?? 20_270_104);

async function allPages(member, path, cursorName, cursorOf) {
  const entries = [];
  for (let query = ''; query !== null;) {
    const page = await member.get(path + query);
    entries.push(...page.entries);
    query =
      cursorOf(page) && `?${cursorName}=${encodeURIComponent(cursorOf(page))}`;
  }
  return entries;
}

/** From what the phones sent, with none of the app's money code. */
function netsFrom(writes, joinOrder, claims) {
  const now = (userId) => claims.get(userId) ?? userId;
  const nets = Object.fromEntries(joinOrder.map((userId) => [userId, 0]));
  for (const { body } of writes) {
    nets[now(body.payerId ?? body.fromId)] += body.amountMinor;
    const sharing = (body.participants ?? [{ userId: body.toId }])
      .map(({ userId, weight }) => ({
        userId: now(userId),
        weight: body.splitMethod === 'shares' ? weight : 1,
      }))
      .sort(
        (a, b) => joinOrder.indexOf(a.userId) - joinOrder.indexOf(b.userId),
      );
    const total = sum(sharing.map(({ weight }) => weight));
    const floors = sharing.map(({ weight }) =>
      Math.floor((body.amountMinor * weight) / total),
    );
    const remainder = body.amountMinor - sum(floors);
    sharing.forEach(
      ({ userId }, index) =>
        (nets[userId] -= floors[index] + Number(index < remainder)),
    );
  }
  return nets;
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

test(
  `twelve phones agree with the server after ${DAYS} days on a bad network, seed ${SEED}`,
  { timeout: 3_600_000 },
  async () => {
    const timeline = new Timeline();
    const server = await startTestServer({ clock: timeline });
    onTestFinished(() => server.close());
    const flat = new SimulatedFlat(server, timeline, SEED);
    await flat.moveIn();
    for (let day = 0; day < DAYS; day++) await flat.liveOneDay();
    await flat.comeToRest();

    for (const phone of flat.phones) {
      if (phone.hasLeft) {
        expect(phone.endings).toEqual(['membership']);
      } else {
        expect(phone.client.queue.actions.get()).toEqual([]);
        expect(phone.view).toEqual(await phone.member.sync());
        expect((await phone.client.storage.loadCache()).snapshot).toEqual(
          phone.view,
        );
      }
    }

    const unanswered = flat.intents.filter(
      ({ key, isForfeit }) =>
        key &&
        !isForfeit &&
        !flat.accepted.has(key) &&
        !flat.refusedKeys.has(key),
    );
    expect(
      unanswered.map(({ key }) => key),
      'queued actions that were lost',
    ).toEqual([]);

    const accepted = [...flat.accepted.values()];
    const payments = accepted.filter(({ body }) => body?.amountMinor);
    const timesStored = (intent) =>
      payments.filter(({ body }) => body === intent.body).length;
    for (const intent of flat.intents.filter(({ body }) => body)) {
      expect(intent.isSaved ? [1] : [0, 1]).toContain(timesStored(intent));
    }
    const entries = await allPages(
      flat.admin,
      '/ledger/entries',
      'cursor',
      (page) => page.nextCursor,
    );
    expect(entries.map(({ id }) => id).sort()).toEqual(
      payments.map(({ answer }) => answer.id).sort(),
    );

    const { members, ledger, chores } = await flat.admin.sync();
    const nets = netsFrom(
      payments,
      members.map(({ userId }) => userId),
      flat.claims,
    );
    expect(sum(ledger.balances.map(({ netMinor }) => netMinor))).toBe(0);
    const completions = accepted.filter(
      ({ path, answer }) => path.endsWith('/complete') && !answer.ignored,
    );
    for (const { userId, choresCompleted } of members) {
      expect(
        ledger.balances.find((balance) => balance.userId === userId)
          ?.netMinor ?? 0,
      ).toBe(nets[userId]);
      expect(choresCompleted).toBe(
        completions.filter((completion) => completion.userId === userId).length,
      );
    }
    expect(sum(chores.map(({ turn }) => turn))).toBe(completions.length);
    // Recomputes the nets from the records, and each member's XP from its events.
    expect((await findProblems(server.database)).problems).toEqual([]);
    expect(
      Math.min(
        payments.length,
        completions.length,
        flat.counts['names claimed'],
      ),
    ).toBeGreaterThan(0);

    if (process.env.SIMULATED_DAYS) {
      console.table({
        ...flat.counts,
        'writes refused': flat.refusedKeys.size,
        'ledger entries': entries.length,
        'turns completed': completions.length,
        'people in all': members.length,
        XP: sum(members.map(({ xp }) => xp)),
      });
    }
  },
);
