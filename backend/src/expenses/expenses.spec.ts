import { randomUUID } from 'node:crypto';
import { expenseSchema, ledgerSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { useServer } from '../testing/use-server.ts';
import {
  among,
  expectSoundLedger,
  expenseBody,
  ledgerOf,
  netsOf,
  sharesOf,
  spend,
} from '../ledger/testing/ledger-calls.ts';

const server = useServer();
const xpOf = async (member) =>
  (await member.sync()).members.find(({ userId }) => userId === member.id).xp;

describe('adding an expense', () => {
  it('splits 10.00 among three by join order, whatever order they were picked in', async () => {
    const { members } = await server.createFlat();
    const [ana, ben, cleo] = members;

    const expense = await spend(ana, [cleo, ben, ana]);

    expect(expenseSchema.parse(expense).shares).toEqual([
      { userId: ana.id, shareMinor: 334 },
      { userId: ben.id, shareMinor: 333 },
      { userId: cleo.id, shareMinor: 333 },
    ]);
    expect(await netsOf(ben)).toEqual([666, -333, -333]);
    expect(ledgerSchema.parse(await ledgerOf(ben)).entries).toEqual([expense]);
  });

  it('stores weights, and takes exact shares as given', async () => {
    const { members } = await server.createFlat();
    const [ana] = members;
    const each = (field, values) =>
      members.map(({ id }, place) => ({ userId: id, [field]: values[place] }));

    await spend(ana, [], {
      amountMinor: 145_000,
      splitMethod: 'shares',
      participants: each('weight', [14, 12, 9]),
    });
    await spend(ana, [], {
      splitMethod: 'exact',
      participants: each('shareMinor', [0, 1, 999]),
    });

    const [exact, weighted] = (await ledgerOf(ana)).entries;
    expect(sharesOf(exact)).toEqual([0, 1, 999]);
    expect(sharesOf(weighted)).toEqual([58_001, 49_714, 37_285]);
    expect(weighted.shares.map(({ weight }) => weight)).toEqual([14, 12, 9]);
  });

  it('refuses bad input at its field, and stores nothing', async () => {
    const { members } = await server.createFlat();
    const [ana, ben] = members;
    const refusals = [
      [{ description: '  ' }, 'description', 'required'],
      [{ description: 'x'.repeat(121) }, 'description', '120'],
      [{ amountMinor: 0 }, 'amountMinor', 'more than 0'],
      [{ amountMinor: 10.5 }, 'amountMinor', 'whole number'],
      [{ amountMinor: 100_000_001 }, 'amountMinor', '100,000,000'],
      [{ date: '2027-02-30' }, 'date', 'YYYY-MM-DD'],
      [{ participants: [] }, 'participants', 'at least one'],
      [{ participants: among([ben, ben]) }, 'participants', 'twice'],
      [
        {
          splitMethod: 'exact',
          participants: [{ userId: ben.id, shareMinor: 900 }],
        },
        'participants',
        '€1.00 left',
      ],
      [
        {
          splitMethod: 'exact',
          participants: [{ userId: ben.id, shareMinor: -1 }],
        },
        'participants',
        'negative',
      ],
      [
        {
          splitMethod: 'shares',
          participants: [{ userId: ben.id, weight: 10_001 }],
        },
        'participants',
        '1 to 10000',
      ],
      [{ splitMethod: 'shares' }, 'participants', 'weight'],
    ] as const;

    for (const [changes, field, message] of refusals) {
      expect(
        await ana.send('POST', '/expenses', expenseBody(ana, members, changes)),
      ).toMatchObject({
        status: 400,
        body: {
          field: expect.stringContaining(field),
          message: expect.stringContaining(message),
        },
      });
    }
    expect((await ledgerOf(ana)).entries).toEqual([]);
    expect(await xpOf(ana)).toBe(0);
  });

  it('stores one expense for a request sent five times at once', async () => {
    const { members } = await server.createFlat();
    const [ana] = members;
    const key = { 'idempotency-key': randomUUID() };

    const answers = await Promise.all(
      Array.from({ length: 5 }, () =>
        ana.send('POST', '/expenses', expenseBody(ana, members), key),
      ),
    );

    const { entries } = await ledgerOf(ana);
    expect(answers.map(({ body }) => body)).toEqual(Array(5).fill(entries[0]));
    expect(await netsOf(ana)).toEqual([666, -333, -333]);
  });

  it('earns 5 XP up to 20 a day, which deleting takes back', async () => {
    const { members } = await server.createFlat();
    const [ana] = members;
    const first = await spend(ana, members);
    expect(await xpOf(ana)).toBe(5);
    for (let count = 0; count < 4; count++) await spend(ana, members);
    expect(await xpOf(ana)).toBe(20);

    await ana.delete(`/expenses/${first.id}`);
    expect(await xpOf(ana)).toBe(15);
  });

  it('keeps its date in a flat west of UTC, and its shares when someone joins', async () => {
    const { flat, members } = await server.createFlat(['Ana', 'Ben'], {
      timeZone: 'America/Los_Angeles',
    });
    await spend(members[0], members, { date: '2026-08-01' });
    const cleo = await server.signUp('Cleo');
    await cleo.join(flat);

    expect((await ledgerOf(cleo)).entries[0].date).toBe('2026-08-01');
    expect(await netsOf(cleo)).toEqual([500, -500, 0]);
  });

  it('fixes the currency, even once it is deleted', async () => {
    const { flat, members } = await server.createFlat();
    const [ana] = members;
    await ana.patch(`/flats/${flat.id}`, { currency: 'JPY' });
    await ana.delete(`/expenses/${(await spend(ana, members)).id}`);

    expect(
      await ana.send('PATCH', `/flats/${flat.id}`, { currency: 'EUR' }),
    ).toMatchObject({ status: 409, body: { field: 'currency' } });
  });
});

describe('changing an expense', () => {
  it('keeps what is not sent, and records who changed what and when', async () => {
    const { flat, members } = await server.createFlat();
    const [ana, ben] = members;
    const { id } = await spend(ben, [ana], { amountMinor: 2000 });

    await ben.patch(
      `/expenses/${id}`,
      expenseBody(ben, [ana], { amountMinor: 2000 }),
    );
    await server.advance(60_000);
    await ben.patch(`/expenses/${id}`, { description: 'Gas' });
    await ana.patch(`/expenses/${id}`, { amountMinor: 2500 });

    expect(await netsOf(ana)).toEqual([-2500, 2500, 0]);
    expect(await ben.get(`/ledger/entries/${id}`)).toMatchObject({
      entry: {
        description: 'Gas',
        editedAt: '2027-01-04T10:01:00.000Z',
        shares: [{ userId: ana.id, shareMinor: 2500 }],
      },
      edits: [
        {
          editedBy: ben.id,
          editedAt: '2027-01-04T10:01:00.000Z',
          before: { description: 'Groceries' },
          after: { description: 'Gas' },
        },
        {
          editedBy: ana.id,
          before: { amountMinor: 2000 },
          after: { amountMinor: 2500 },
        },
      ],
    });
    await expectSoundLedger(server, flat.id);
  });

  it('refuses a new amount that the exact shares no longer meet', async () => {
    const [ana] = (await server.createFlat()).members;
    const { id } = await spend(ana, [], {
      splitMethod: 'exact',
      participants: [{ userId: ana.id, shareMinor: 1000 }],
    });
    expect(
      (await ana.send('PATCH', `/expenses/${id}`, { amountMinor: 800 })).body
        .message,
    ).toContain('€2.00 over');
  });

  it('leaves a deleted expense in the history, counting for nothing', async () => {
    const { members } = await server.createFlat();
    const [ana, ben] = members;
    const { id } = await spend(ben, members);

    await ana.delete(`/expenses/${id}`);
    await ben.delete(`/expenses/${id}`);

    expect(await ledgerOf(ana)).toMatchObject({
      plan: [],
      monthTotals: { '2027-01': 0 },
      entries: [{ id, deletedBy: ana.id }],
    });
    expect(await netsOf(ana)).toEqual([0, 0, 0]);
    expect(
      (await ben.send('PATCH', `/expenses/${id}`, { amountMinor: 5 })).status,
    ).toBe(409);
  });

  it('is for its creator or the admin, and unknown to another flat', async () => {
    const { members } = await server.createFlat();
    const [, ben, cleo] = members;
    const [outsider] = (await server.createFlat(['Zed'])).members;
    const { id } = await ben.post('/expenses', expenseBody(cleo, members));

    for (const [member, status] of [
      [cleo, 403],
      [outsider, 404],
    ] as const) {
      expect(
        (await member.send('PATCH', `/expenses/${id}`, { amountMinor: 5 }))
          .status,
      ).toBe(status);
      expect((await member.send('DELETE', `/expenses/${id}`)).status).toBe(
        status,
      );
    }
    expect((await outsider.send('GET', `/ledger/entries/${id}`)).status).toBe(
      404,
    );
    expect(
      (await outsider.send('GET', `/ledger/entries?userId=${ben.id}`)).status,
    ).toBe(404);
    expect(
      (await outsider.send('GET', `/ledger/statements/${ben.id}`)).status,
    ).toBe(404);
    expect((await ben.send('DELETE', `/settlements/${id}`)).status).toBe(404);
    expect(
      (await ben.send('POST', '/expenses', expenseBody(outsider, members)))
        .status,
    ).toBe(404);
    expect(
      (await ben.send('POST', '/expenses', expenseBody(ben, [outsider])))
        .status,
    ).toBe(404);
  });
});

describe('someone who has left', () => {
  it('is named only for a date or a period that touches their stay, and after a question', async () => {
    const { members } = await server.createFlat();
    const [ana, , cleo] = members;
    await cleo.leave();
    const later = { date: '2199-01-01' };
    const period = { from: '2026-12-01', to: '2027-12-01', count: 'lived' };
    const send = (path, ...body) =>
      ana.send('POST', path, expenseBody(...body));

    expect((await send('/expenses', ana, members, later)).status).toBe(400);
    expect(
      (await send('/expenses?confirm=true', cleo, [ana], later)).status,
    ).toBe(400);
    for (const changes of [{ date: '2026-12-01' }, { ...later, period }]) {
      expect(await send('/expenses', ana, members, changes)).toMatchObject({
        status: 409,
        body: { needsConfirmation: true },
      });
      expect(
        (await send('/expenses?confirm=true', ana, members, changes)).status,
      ).toBe(201);
    }
    expect((await ledgerOf(ana)).entries).toHaveLength(2);
  });

  it('stays the payer through an edit, and their net moves only with confirmation', async () => {
    const { members } = await server.createFlat();
    const [ana, , cleo] = members;
    const { id } = await spend(cleo, members, { amountMinor: 900 });
    await cleo.leave();

    const renamed = await ana.patch(
      `/expenses/${id}`,
      expenseBody(cleo, members, { amountMinor: 900, description: 'Gas' }),
    );
    expect(renamed.payerId).toBe(cleo.id);

    const asksFirst = { status: 409, body: { needsConfirmation: true } };
    expect(
      await ana.send('PATCH', `/expenses/${id}`, { amountMinor: 300 }),
    ).toMatchObject(asksFirst);
    expect(await ana.send('DELETE', `/expenses/${id}`)).toMatchObject(
      asksFirst,
    );
    expect(await netsOf(ana)).toEqual([-300, -300, 600]);

    await ana.patch(`/expenses/${id}?confirm=true`, { amountMinor: 300 });
    expect(await netsOf(ana)).toEqual([-100, -100, 200]);
    await ana.delete(`/expenses/${id}?confirm=true`);
    expect(await netsOf(ana)).toEqual([0, 0]);
  });

  it('comes back to their place and their balance', async () => {
    const { flat, members } = await server.createFlat();
    const [ana, ben, cleo] = members;
    await spend(ana, [ben]);
    await ben.leave();
    await ben.join(flat);

    expect(await netsOf(ana)).toEqual([1000, -1000, 0]);
    expect(
      (await spend(ana, [cleo, ben], { amountMinor: 1 })).shares[0],
    ).toEqual({ userId: ben.id, shareMinor: 1 });
  });
});
