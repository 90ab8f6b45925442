import { expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { checkLedger } from '../ledger/ledger-check.ts';
import {
  expectSoundLedger,
  historyOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import { equalExpense } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
const totalsOf = async (member, query = '') =>
  (await member.get(`/ledger/spending${query}`)).totals.map(Object.values);

it('adds up expenses less refunds by month and category, through edits and deletions', async () => {
  const { flat, members } = await server.createFlat();
  const [ana, ben] = members;
  const shop = await spend(ana, members, { category: 'groceries' });
  await spend(ana, [ben], {
    category: 'groceries',
    kind: 'refund',
    amountMinor: 100,
  });
  const old = await spend(ana, [ana], { date: '2026-02-01' });
  await spend(ana, [ben], { date: '2026-01-31' });
  await pay(ben, ana, 50);
  expect(await totalsOf(ben)).toEqual([
    ['2026-02', 'other', 1000, 0],
    ['2027-01', 'groceries', 900, 233],
  ]);
  expect(await ben.get('/ledger/spending?until=2026-01')).toMatchObject({
    totals: [{ month: '2026-01', myMinor: 1000 }],
    firstMonth: '2026-01',
    lastMonth: '2027-01',
  });
  expect(await historyOf(ben, { category: 'other', month: '2026-02' })).toEqual(
    [old],
  );
  expect(await historyOf(ben, { category: 'other', month: '2027-01' })).toEqual(
    [],
  );

  await ana.patch(`/expenses/${shop.id}`, {
    category: 'leisure',
    date: '2026-12-31',
  });
  await ana.delete(`/expenses/${old.id}`);
  expect(await totalsOf(ben)).toEqual([
    ['2026-12', 'leisure', 1000, 333],
    ['2027-01', 'groceries', -100, -100],
  ]);
  await expectSoundLedger(server, flat.id);
});

it('is audited', async () => {
  const { flat, members } = await server.createFlat();
  await spend(members[0], members);
  await server.database.driver.run({
    text: 'update spending set total_minor = 1 where flat_id = $1',
    parameters: [flat.id],
  });
  expect(await checkLedger(server.database.db, { flatId: flat.id })).toEqual([
    'The spending of 2027-01 differs from its records',
  ]);
});

it('gets a bill’s category with each entry that it posts', async () => {
  const { members } = await server.createFlat();
  await members[0].post(
    '/bills',
    equalExpense(members, {
      category: 'rent',
      frequency: 'monthly',
      dueDay: '2027-01-04',
    }),
  );
  await server.runDueWork();
  expect(await totalsOf(members[0])).toEqual([['2027-01', 'rent', 1000, 334]]);
});

it('remembers what this flat last chose for a description', async () => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const [neighbour] = (await server.createFlat(['Zoe'])).members;
  await spend(ana, [ana], { description: 'Joe’s', category: 'leisure' });
  await spend(ana, [ana], { description: 'Joe’s', category: 'repairs' });
  await spend(ana, [ana], { description: 'Joe’s' });
  const path = '/ledger/category?description=JOES';
  expect(await ana.get(path)).toEqual({ category: 'repairs' });
  expect(await neighbour.get(path)).toEqual({ category: null });
});

it('is worked out for what 1.1 stored', async () => {
  const { server: upgraded, ana } = await upgradeFrom('1.1.0');
  const { monthTotals } = (await ana.sync()).ledger;
  const totals = await totalsOf(ana);
  expect(
    Object.fromEntries(
      totals.map(([month, , flatMinor]) => [month, flatMinor]),
    ),
  ).toMatchObject(monthTotals);
  await expectSoundLedger(upgraded, ana.flatId);
});

it('takes a refund off the category of its expense', async () => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const { id } = await spend(ana, [ana], { category: 'furniture' });
  await spend(ana, [ana], { refundOf: id, amountMinor: 400 });
  expect(await totalsOf(ana)).toEqual([['2027-01', 'furniture', 600, 600]]);
});
