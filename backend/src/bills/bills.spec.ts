import { recurringBillSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import {
  among,
  expectSoundLedger,
  expenseBody,
  historyOf,
  netsOf,
  sharesOf,
} from '../expenses/testing/ledger-calls.ts';
import { startTestServer } from '../testing/test-server.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

const rentBody = (payer, people, changes = {}) =>
  expenseBody(payer, people, {
    description: 'Rent',
    amountMinor: 90_000,
    frequency: 'monthly',
    dueDay: '2027-02-01',
    ...changes,
  });
const postedDays = async (member) =>
  (await historyOf(member)).map(({ date }) => date).reverse();
const billOf = async (member) => (await member.sync()).bills[0];

async function flatWithRent(changes = {}, details = {}) {
  const { flat, members } = await server.createFlat(undefined, details);
  const bill = await members[1].post(
    '/bills',
    rentBody(members[0], members, changes),
  );
  return { flat, members, path: `/bills/${bill.id}` };
}

describe('a recurring bill', () => {
  it('posts rent by shares when the 1st begins in the flat, and earns no XP', async () => {
    const { members } = await server.createFlat(undefined, {
      timeZone: 'Pacific/Auckland',
    });
    const [ana] = members;
    const participants = [14, 12, 9].map((weight, place) => ({
      userId: members[place].id,
      weight,
    }));
    const bill = await ana.post(
      '/bills',
      rentBody(ana, [], {
        amountMinor: 145_000,
        splitMethod: 'shares',
        participants,
      }),
    );
    expect(recurringBillSchema.parse(await billOf(ana))).toEqual(bill);

    await server.setTime('2027-01-31T10:59:59Z');
    expect(await postedDays(ana)).toEqual([]);
    await server.setTime('2027-01-31T11:00:00Z');

    const { ledger, members: profiles } = await ana.sync();
    expect(ledger.entries).toMatchObject([
      { date: '2027-02-01', description: 'Rent', billId: bill.id },
    ]);
    expect(sharesOf(ledger.entries[0])).toEqual([58_001, 49_714, 37_285]);
    expect(profiles[0].xp).toBe(0);
  });

  it('catches up on a year of downtime exactly once, with two servers', async () => {
    const second = await startTestServer({ database: server.database });
    const { flat, members } = await flatWithRent();

    await Promise.all(
      [server, second].map(({ setTime }) => setTime('2028-01-02T12:00:00Z')),
    );
    await second.close();
    await server.setTime('2027-01-04T10:00:00Z');

    const days = await postedDays(members[0]);
    expect(days.map((day) => day.slice(8))).toEqual(Array(12).fill('01'));
    expect(new Set(days).size).toBe(12);
    await expectSoundLedger(server, flat.id);
  });

  it('posts at once for a start in the past', async () => {
    const { members } = await flatWithRent({ dueDay: '2026-10-31' });
    expect(await postedDays(members[0])).toEqual([
      '2026-10-31',
      '2026-11-30',
      '2026-12-31',
    ]);
  });

  it('takes an edit from the next one on, and never posts a day twice', async () => {
    const { members, path } = await flatWithRent({ dueDay: '2027-01-01' });
    const [ana] = members;

    await ana.patch(path, { amountMinor: 93_000 });
    expect(
      await ana.send('PATCH', path, { dueDay: '2027-01-01' }),
    ).toMatchObject({ status: 400, body: { field: 'dueDay' } });
    await server.setTime('2027-02-01T00:00:00Z');

    expect(
      (await historyOf(ana)).map(({ amountMinor }) => amountMinor),
    ).toEqual([93_000, 90_000]);
  });

  it('skips a pause, and leaves its expenses when it is stopped', async () => {
    const { members, path } = await flatWithRent();
    const [, ben] = members;

    await ben.post(`${path}/pause`);
    await server.setTime('2027-02-10T00:00:00Z');
    expect(await ben.post(`${path}/resume`)).toMatchObject({
      status: 'active',
      dueDay: '2027-03-01',
    });
    await server.setTime('2027-03-01T00:00:00Z');
    await ben.delete(path);
    await server.setTime('2027-04-02T00:00:00Z');

    expect(await postedDays(ben)).toEqual(['2027-03-01']);
    expect(await billOf(ben)).toBeUndefined();
  });

  it('waits for review when someone on it leaves, then posts what was held', async () => {
    const { members, path } = await flatWithRent();
    const [ana, ben, cleo] = members;
    await ana.post('/bills', rentBody(ana, [ben], { dueDay: '2027-06-01' }));

    await cleo.leave();
    await server.setTime('2027-02-03T00:00:00Z');
    expect((await ana.sync()).bills.map(({ status }) => status)).toEqual([
      'review',
      'active',
    ]);
    expect(await postedDays(ana)).toEqual([]);
    expect((await ben.send('POST', `${path}/resume`, {})).status).toBe(409);
    expect((await ben.send('PATCH', path, { amountMinor: 5 })).status).toBe(
      400,
    );

    await ben.patch(path, { participants: among([ana, ben]) });
    expect(await postedDays(ana)).toEqual(['2027-02-01']);
    expect(await netsOf(ana)).toEqual([45_000, -45_000]);
  });

  it('follows a change of time zone, and holds the currency', async () => {
    const { flat, members } = await flatWithRent();
    const [ana] = members;
    expect(
      (await ana.send('PATCH', `/flats/${flat.id}`, { currency: 'JPY' }))
        .status,
    ).toBe(409);

    await ana.patch(`/flats/${flat.id}`, { timeZone: 'Asia/Tokyo' });
    await server.setTime('2027-01-31T15:00:00Z');
    expect(await postedDays(ana)).toEqual(['2027-02-01']);
  });

  it('is changed by its creator or the admin, and is unknown to another flat', async () => {
    const { members, path } = await flatWithRent();
    const [outsider] = (await server.createFlat(['Zed'])).members;

    for (const [member, status] of [
      [members[2], 403],
      [outsider, 404],
    ] as const) {
      for (const [method, route] of [
        ['PATCH', path],
        ['POST', `${path}/pause`],
        ['POST', `${path}/resume`],
        ['DELETE', path],
      ]) {
        expect((await member.send(method, route, {})).status).toBe(status);
      }
    }
  });

  it('is refused past 100 in a flat', async () => {
    const [ana] = (await server.createFlat(['Ana'])).members;
    const body = rentBody(ana, [ana], { dueDay: '2030-01-01' });
    for (let count = 0; count < 100; count++) await ana.post('/bills', body);
    expect(await ana.send('POST', '/bills', body)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('100') },
    });
  });
});
