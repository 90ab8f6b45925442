import { join } from 'node:path';
import { sumOf } from '@flatmate/core';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';
import { writeBackup } from '../backups/backup-file.ts';
import { restoreBackup } from '../backups/restore.ts';
import { dumpText, openEmptyDatabase } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';
import {
  expectSoundLedger,
  historyOf,
  netsOf,
  spend,
} from './testing/ledger-calls.ts';
import { ACTION_NAMES, anyRound, takeStep } from './testing/money-steps.ts';

const server = useServer();
const NAMES = ['Ana', 'Ben', 'Cleo', 'Dev', 'Eli', 'Fay'];
const ROUNDS = 3;
/** A restore rebuilds the whole schema, which costs as much as dozens of steps. */
const STEPS_BETWEEN_RESTORES = 72;

/** Paid + sent − shares − received, written out afresh so that it shares no code with the server. */
function netsFrom(entries) {
  const nets = {};
  const add = (userId, amount) => (nets[userId] = (nets[userId] ?? 0) + amount);
  for (const entry of entries.filter(({ deletedAt }) => deletedAt === null)) {
    const sign = entry.kind === 'refund' ? -1 : 1;
    for (const { userId, paidMinor } of entry.payers ?? [
      { userId: entry.payerId ?? entry.fromId, paidMinor: entry.amountMinor },
    ]) {
      add(userId, sign * paidMinor);
    }
    for (const { userId, shareMinor } of entry.shares ?? [
      { userId: entry.toId, shareMinor: entry.amountMinor },
    ]) {
      add(userId, -sign * shareMinor);
    }
  }
  return Object.fromEntries(
    Object.entries(nets).filter(([, net]) => net !== 0),
  );
}

const withoutZeros = (pairs) =>
  Object.fromEntries(pairs.filter(([, minor]) => minor !== 0));

async function expectRightBooks(admin, { ledger, pots, members }) {
  const entries = await historyOf(admin);
  const netsIn = (id) => netsFrom(entries.filter(({ potId }) => potId === id));
  const nets = withoutZeros(
    ledger.balances.map(({ userId, netMinor }) => [userId, netMinor]),
  );
  expect(nets).toEqual(netsIn(undefined));
  expect(sumOf(Object.values(nets))).toBe(0);

  for (const { id, balanceMinor, stakes } of pots) {
    expect(sumOf(stakes.map(({ stakeMinor }) => stakeMinor))).toBe(
      balanceMinor,
    );
    expect(
      withoutZeros([
        [id, -balanceMinor],
        ...stakes.map(({ userId, stakeMinor }) => [userId, stakeMinor]),
      ]),
    ).toEqual(netsIn(id));
  }

  const planned = netsFrom(
    ledger.plan.map((line) => ({ ...line, deletedAt: null })),
  );
  const leftOf = (id) => (nets[id] ?? 0) + (planned[id] ?? 0);
  for (const { userId, settlesWith } of members) {
    expect(leftOf(userId) + leftOf(settlesWith)).toBe(0);
  }
  await expectSoundLedger(server, admin.flatId);
}

async function expectSameAfterRestore(database) {
  const [dataDir, now] = [
    join(server.dataDir, crypto.randomUUID()),
    server.now(),
  ];
  const file = `${dataDir}.gz`;
  await writeBackup(server.database, file, now);
  await restoreBackup(database, { file, dataDir, now });
  const booksIn = async (each) => [
    await dumpText(each, 'flats'),
    await each.driver.run({ text: 'select ledger from flats order by id' }),
  ];
  expect(await booksIn(database)).toEqual(await booksIn(server.database));
}

describe('the ledger', () => {
  it.each([
    ['one at a time', 1],
    ['eight at once', 8],
  ])(
    'equals its records through any mix of entries, pots, couples, standing orders and moves, %s',
    { timeout: 180_000 },
    async (_, together) => {
      const { database, dispose } = await openEmptyDatabase();
      onTestFinished(dispose);
      const { members: phones } = await server.createFlat(NAMES);
      const [admin] = phones;
      await admin.post('/pots', { name: 'Kitty' });
      const steps = fc
        .sample(anyRound, {
          seed: 2027 + together,
          numRuns: ROUNDS,
          unbiased: true,
        })
        .flat();
      const untried = new Set(ACTION_NAMES);
      let snapshot = await admin.sync();
      for (let taken = together; taken <= steps.length; taken += together) {
        await Promise.all(
          steps.slice(taken - together, taken).map(async (step) => {
            const answer = await takeStep(step, { server, phones, snapshot });
            if (!answer) return;
            expect(answer.status, step.action).toBeLessThan(500);
            if (answer.status < 300) untried.delete(step.action);
          }),
        );
        snapshot = await admin.sync();
        await expectRightBooks(admin, snapshot);
        if (taken % STEPS_BETWEEN_RESTORES === 0) {
          await expectSameAfterRestore(database);
        }
      }
      // Steps that race may all lose.
      if (together === 1) expect([...untried]).toEqual([]);
    },
  );

  it('counts an expense once when it is edited and deleted at the same instant', async () => {
    const { flat, members } = await server.createFlat();
    const [ana] = members;
    const { id } = await spend(ana, members);

    await Promise.all(
      [1, 2, 3, 4].flatMap((amountMinor) => [
        ana.send('PATCH', `/expenses/${id}`, { amountMinor }),
        ana.send('DELETE', `/expenses/${id}`),
      ]),
    );

    expect(await netsOf(ana)).toEqual([0, 0, 0]);
    await expectSoundLedger(server, flat.id);
  });

  it('keeps the balance of a deleted account under "Former flatmate"', async () => {
    const { members } = await server.createFlat();
    const [ana, ben] = members;
    await spend(ben, members);

    expect((await ben.send('DELETE', '/me')).status).toBe(409);
    await ben.delete('/me?confirm=true');

    expect((await ana.sync()).members[1].displayName).toBe('Former flatmate');
    expect(await netsOf(ana)).toEqual([-334, 667, -333]);
  });
});
