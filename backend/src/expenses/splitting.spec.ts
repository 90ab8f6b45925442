import { entryDetailSchema, expenseSchema, ledgerSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { useServer } from '../testing/use-server.ts';
import {
  among,
  expectSoundLedger,
  expenseBody,
  historyOf,
  ledgerOf,
  netsOf,
  sharesOf,
  spend,
} from '../ledger/testing/ledger-calls.ts';

const server = useServer();
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
const paid = (...pairs) => ({
  payerId: undefined,
  payers: pairs.map(([{ id }, paidMinor]) => ({ userId: id, paidMinor })),
});
const item = (amountMinor, people, description?) => ({
  description,
  amountMinor,
  userIds: people.map(({ id }) => id),
});
const descriptionsOf = async (member, query) =>
  (await historyOf(member, query)).map(({ description }) => description);

describe('an expense with every addition', () => {
  async function start() {
    const { flat, members } = await server.createFlat();
    const [ana, ben, cleo] = members;
    await ben.post('/absences', { from: '2027-04-01', to: '2027-04-10' });
    const expense = await spend(ana, [ana, ben], {
      amountMinor: 11_550,
      ...paid([ben, 8000], [ana, 3550]),
      splitMethod: 'shares',
      participants: [
        { userId: ben.id, weight: 120 },
        { userId: ana.id, weight: 95 },
      ],
      weightDecimals: 1,
      items: [item(1050, [cleo, ben], 'Crème brûlée')],
      period: { ...APRIL, count: 'home' },
      original: { currency: 'usd', amountMinor: 12_500 },
    });
    return { flat, ana, ben, cleo, expense };
  }

  it('takes a whole edit at its word, though it names the largest payer', async () => {
    const { ana, ben, cleo, expense } = await start();
    const edited = await ana.patch(
      `/expenses/${expense.id}`,
      expenseBody(ben, [ana, ben, cleo], {
        payerId: ben.id,
        amountMinor: 11_550,
      }),
    );
    expect(edited).not.toHaveProperty('payers');
    expect(edited).toMatchObject({
      payerId: ben.id,
      participants: among([ana, ben, cleo]),
    });
  });

  it('is stored and read back whole, with the days that were counted', async () => {
    const { flat, ana, ben, cleo, expense } = await start();

    expect(expenseSchema.parse(expense)).toEqual(expense);
    expect(expense).toMatchObject({
      kind: 'expense',
      payerId: ben.id,
      weightDecimals: 1,
      original: { currency: 'USD', amountMinor: 12_500 },
      items: [{ userIds: [ben.id, cleo.id] }],
      participants: [
        { days: [APRIL] },
        { days: [{ ...APRIL, from: '2027-04-11' }] },
      ],
    });
    expect(sharesOf(expense)).toEqual([5700, 5325, 525]);
    expect(await netsOf(ana)).toEqual([-2150, 2675, -525]);
    expect(ledgerSchema.parse(await ledgerOf(cleo)).entries).toEqual([expense]);
    await expectSoundLedger(server, flat.id);
  });

  it('stores and records an edit of any one field, and keeps the others', async () => {
    const { flat, ana, ben, expense } = await start();
    const path = `/expenses/${expense.id}`;
    let before = expense;
    const edits = [
      { description: 'Gas' },
      { date: '2027-05-01' },
      { weightDecimals: 2 },
      { original: { currency: 'CHF', amountMinor: 11_000 } },
      { payers: paid([ana, 50], [ben, 11_500]).payers },
      { items: [item(100, [ana], 'Tea')] },
      { period: { ...APRIL, count: 'lived' } },
      { splitMethod: 'equal' },
    ];

    for (const edit of edits) {
      await ana.patch(path, edit);
      const { entry } = await ana.get(`/ledger/entries/${expense.id}`);
      const { shares, participants, editedAt, weightDecimals, ...kept } =
        before;
      expect(entry).toMatchObject({ ...kept, ...edit });
      before = entry;
    }
    await ana.patch(path, {
      period: null,
      original: null,
      items: [],
      payerId: ana.id,
    });

    const detail = entryDetailSchema.parse(
      await ana.get(`/ledger/entries/${expense.id}`),
    );
    expect(detail.edits).toHaveLength(edits.length + 1);
    expect(Object.keys(detail.entry).sort()).toEqual(
      Object.keys(await spend(ana, [ana])).sort(),
    );
    expect(sharesOf(detail.entry as any)).toEqual([5775, 5775]);
    await expectSoundLedger(server, flat.id);
  });

  it('records nothing when it is sent back as it is', async () => {
    const { ana, expense } = await start();
    expect(await ana.patch(`/expenses/${expense.id}`, expense)).toEqual(
      expense,
    );
  });

  it('is found by an item, its currency, and anyone who paid or shared', async () => {
    const { ana, ben, cleo } = await start();
    await spend(ana, [ana], {
      description: 'Sofa',
      ...paid([ana, 900], [cleo, 100]),
    });

    expect(await descriptionsOf(ben, { text: 'BRULEE' })).toEqual([
      'Groceries',
    ]);
    expect(await descriptionsOf(ben, { text: 'usd' })).toEqual(['Groceries']);
    const { lines } = await ben.get(`/ledger/statements/${cleo.id}`);
    expect(lines.map(({ changeMinor }) => changeMinor)).toEqual([100, -525]);
    expect(lines[0].balanceMinor).toBe(-425);
  });
});

it('lets a refund cancel its expense, lower the month and earn nothing', async () => {
  const { flat, members } = await server.createFlat();
  const [ana] = members;
  await spend(ana, members, { kind: 'refund' });

  expect(await netsOf(ana)).toEqual([-666, 333, 333]);
  expect((await ana.sync()).members[0].xp).toBe(0);
  expect((await ledgerOf(ana)).monthTotals).toEqual({ '2027-01': -1000 });
  expect(await ana.get('/ledger/entries?text=refund')).toMatchObject({
    monthTotals: { '2027-01': -1000 },
  });

  const { id } = await spend(ana, members);
  expect((await ana.patch(`/expenses/${id}`, { kind: 'refund' })).kind).toBe(
    'expense',
  );
  expect(await ledgerOf(ana)).toMatchObject({
    plan: [],
    monthTotals: { '2027-01': 0 },
  });
  await expectSoundLedger(server, flat.id);
});

it('says by how much an expense is off, and stores nothing', async () => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  await ben.post('/absences', APRIL);
  for (const [changes, field, message] of [
    [{ items: Array(103).fill(item(1, [ana])) }, 'items', '3 too many'],
    [{ items: [item(1001, [ana])] }, 'items', '€0.01 over'],
    [paid([ana, 400], [ben, 500]), 'payers', '€1.00 left'],
    [paid([ana, 1000], [ben, 0]), 'payers', 'more than 0'],
    [
      { period: { from: '2024-01-01', to: '2027-01-05', count: 'home' } },
      'period',
      '1 day too many',
    ],
    [
      { period: { ...APRIL, count: 'home' }, participants: among([ben]) },
      'period',
      'Nobody',
    ],
    [{ kind: 'settlement' }, 'kind', '"refund"'],
  ] as const) {
    const { status, body } = await ana.send(
      'POST',
      '/expenses',
      expenseBody(ana, members, changes),
    );
    expect([status, body.field, body.message]).toEqual([
      400,
      expect.stringContaining(field),
      expect.stringContaining(message),
    ]);
  }
  expect((await ledgerOf(ana)).entries).toEqual([]);
});

it('merges two edits of different fields, whichever form was opened first', async () => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const { id } = await spend(ben, [ana, ben], { amountMinor: 2000 });

  await ben.patch(`/expenses/${id}`, { amountMinor: 5000 });
  expect(
    await ana.patch(`/expenses/${id}`, { description: 'Paint' }),
  ).toMatchObject({
    description: 'Paint',
    amountMinor: 5000,
    shares: [{ shareMinor: 2500 }, { shareMinor: 2500 }],
  });
});

it('ends a page early rather than send megabytes of items', async () => {
  const { members } = await server.createFlat();
  const [ana] = members;
  const items = Array(100).fill(item(1, members, 'x'.repeat(120)));
  for (let count = 0; count < 18; count += 1) {
    await spend(ana, members, { items });
  }

  expect(JSON.stringify(await ledgerOf(ana)).length).toBeLessThan(450_000);
  expect(new Set((await historyOf(ana)).map(({ id }) => id)).size).toBe(18);
});

it('reads and edits the entries and edit records of 1.0.0', async () => {
  const { ana, server: upgraded } = await upgradeFrom('1.0.0');
  const entries = await historyOf(ana);
  expect(new Set(entries.map(({ kind }) => kind))).toEqual(
    new Set(['expense', 'settlement']),
  );

  const { id } = entries.find(
    ({ editedAt, deletedAt }) => editedAt && !deletedAt,
  );
  await ana.patch(`/expenses/${id}`, {
    original: { currency: 'CHF', amountMinor: 100 },
  });
  const { edits } = entryDetailSchema.parse(
    await ana.get(`/ledger/entries/${id}`),
  );
  expect(edits.at(-1)?.before).toEqual(edits.at(-2)?.after);
  await expectSoundLedger(upgraded, ana.flatId);
});
