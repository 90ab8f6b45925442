import { randomUUID } from 'node:crypto';
import { statementPageSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { createEntries } from '../db/queries/entries.ts';
import { useServer } from '../testing/use-server.ts';
import {
  allPages,
  expectSoundLedger,
  historyOf,
  ledgerOf,
  mismatchesIn,
  pay,
  spend,
} from './testing/ledger-calls.ts';

const server = useServer();
const descriptionsOf = (entries) =>
  entries.map(({ description }) => description ?? 'payment');

/** 120 expenses of 1.00 by Ana for three, added out of date order over three months. */
async function longHistory() {
  const { members } = await server.createFlat();
  const added = [];
  for (let count = 0; count < 120; count++) {
    added.push(
      await spend(members[0], members, {
        amountMinor: 100,
        date: `2026-1${count % 3}-1${count % 2}`,
      }),
    );
  }
  return { members, added };
}

describe('history', () => {
  it('pages from the latest date without gaps, with whole-month totals', async () => {
    const { members, added } = await longHistory();
    const [ana] = members;

    const pages = await allPages(ana, '/ledger/entries');

    expect(pages.map(({ entries }) => entries.length)).toEqual([50, 50, 20]);
    expect(pages.flatMap(({ entries }) => entries)).toEqual(
      added.reverse().sort((a, b) => b.date.localeCompare(a.date)),
    );
    expect(pages[0].monthTotals).toEqual({ '2026-12': 4000, '2026-11': 4000 });
    expect(await ledgerOf(ana)).toMatchObject(pages[0]);
    expect((await ana.get('/ledger/entries?text=groc')).monthTotals).toEqual(
      pages[0].monthTotals,
    );
  });

  it('is searched by text, whatever the case or accents, and by member', async () => {
    const [ana, ben, cleo] = (await server.createFlat()).members;
    await spend(ana, [ben], { description: 'CAFÉ Ärger', amountMinor: 100 });
    await spend(cleo, [ana], { description: '100% café', amountMinor: 200 });
    await spend(ana, [ana], { description: 'Молоко' });
    await ana.delete(
      `/expenses/${(await spend(ana, [ana], { description: 'Old cafe' })).id}`,
    );
    await pay(ana, ben, 50);
    const search = async (query) => descriptionsOf(await historyOf(ana, query));

    expect(await search({ text: 'cafe' })).toEqual([
      'Old cafe',
      '100% café',
      'CAFÉ Ärger',
    ]);
    expect(await search({ text: 'молок' })).toEqual(['Молоко']);
    expect(await search({ text: '%' })).toEqual(['100% café']);
    expect(await search({ userId: ben.id })).toEqual(['payment', 'CAFÉ Ärger']);
    expect(await search({ userId: cleo.id, text: 'café' })).toEqual([
      '100% café',
    ]);
    expect((await ana.get('/ledger/entries?text=cafe')).monthTotals).toEqual({
      '2027-01': 300,
    });
  });

  it.each(['nonsense', '2027-02-30_1', '2027-01-01_1e99', '2027-01-01'])(
    'refuses the cursor %s',
    async (cursor) => {
      const [ana] = (await server.createFlat(['Ana'])).members;
      expect(
        await ana.send('GET', `/ledger/entries?cursor=${cursor}`),
      ).toMatchObject({ status: 400, body: { field: 'cursor' } });
    },
  );

  it('hides the entries of an import that is not published', async () => {
    const { flat, members } = await server.createFlat();
    const [ana] = members;
    const own = await spend(ana, members);
    const staged = { ...own, id: randomUUID(), importId: randomUUID() };
    await createEntries(server.database.db, [staged]);

    expect(await historyOf(ana)).toEqual([own]);
    expect((await ana.get('/ledger/entries?text=groc')).monthTotals).toEqual({
      '2027-01': 1000,
    });
    expect((await ana.send('DELETE', `/expenses/${staged.id}`)).status).toBe(
      404,
    );
    await expectSoundLedger(server, flat.id);
  });
});

describe('a statement', () => {
  it('adds up to the net, and its balance runs on across pages down to zero', async () => {
    const [ana, ben, cleo] = (await longHistory()).members;
    await pay(ben, ana, 1000);
    await pay(ben, cleo, 1);

    const pages = await allPages(ben, `/ledger/statements/${ana.id}`);

    expect(statementPageSchema.parse(pages[0])).toMatchObject({
      netMinor: 6920,
      totals: {
        paidMinor: 12_000,
        sentMinor: 0,
        sharesMinor: 4080,
        receivedMinor: 1000,
        remainderMinor: 120,
      },
      debts: [
        { userId: ben.id, owedMinor: -2960 },
        { userId: cleo.id, owedMinor: -3960 },
      ],
    });
    const balances = pages.flatMap(({ lines }) =>
      lines.map(({ balanceMinor }) => balanceMinor),
    );
    expect(balances).toEqual([
      6920,
      ...Array.from({ length: 120 }, (_, place) => 66 * (120 - place)),
    ]);

    await pay(ben, ana, 1);
    expect(
      (
        await ana.send(
          'GET',
          `/ledger/statements/${ana.id}?cursor=${pages[0].nextCursor}`,
        )
      ).status,
    ).toBe(409);
  });
});

describe('the ledger check', () => {
  it('finds an entry that the stored figures do not know of', async () => {
    const { flat, members } = await server.createFlat();
    const expense = await spend(members[0], members);
    const stray = { ...expense, id: randomUUID(), amountMinor: 1001 };
    await createEntries(server.database.db, [stray]);

    expect(await mismatchesIn(server, flat.id)).toEqual(
      expect.arrayContaining([
        `The shares or payers of expense ${stray.id} do not add up to its amount`,
        `The net of ${members[1].id} is stored as -333, but the records give -666`,
      ]),
    );
  });
});
