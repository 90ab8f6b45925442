import { recurringBillSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import {
  among,
  expectSoundLedger,
  historyOf,
  netsOf,
  sharesOf,
} from '../ledger/testing/ledger-calls.ts';
import { startTestServer } from '../testing/test-server.ts';
import {
  billOf,
  postedDays,
  rentBody,
  useRentFlats,
} from './testing/bill-calls.ts';

const { server, flatWithRent } = useRentFlats();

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

  it('catches up on five weeks of downtime exactly once, with two servers', async () => {
    const second = await startTestServer({ database: server.database });
    const { flat, ana } = await flatWithRent({ frequency: 'weekly' });

    await Promise.all(
      [server, second].map(({ setTime }) => setTime('2027-03-08T12:00:00Z')),
    );
    await second.close();

    expect(await postedDays(ana)).toEqual(
      ['02-01', '02-08', '02-15', '02-22', '03-01', '03-08'].map(
        (day) => `2027-${day}`,
      ),
    );
    await expectSoundLedger(server, flat.id);
  });

  it('posts nothing for a clock that is 400 days ahead, and goes on after its review', async () => {
    const { ana, path } = await flatWithRent();
    await server.setTime('2028-02-08T10:00:00Z');
    await server.setTime('2027-01-04T11:00:00Z');
    expect(await billOf(ana)).toMatchObject({
      status: 'review',
      review: { reason: 'behind' },
      dueDay: '2027-02-01',
    });

    await ana.patch(path, {});
    expect(await postedDays(ana)).toEqual([]);
    await server.setTime('2027-02-01T00:00:00Z');
    expect(await postedDays(ana)).toEqual(['2027-02-01']);
  });

  it('posts a long downtime once it is reviewed', async () => {
    const { ana, path } = await flatWithRent();
    await server.setTime('2027-03-09T12:00:00Z');
    expect(await postedDays(ana)).toEqual([]);
    await ana.patch(path, {});
    expect(await postedDays(ana)).toEqual(['2027-02-01', '2027-03-01']);
  });

  it('goes back to a day whose expense is deleted, and passes over those that stand', async () => {
    const { ana, path } = await flatWithRent({ dueDay: '2026-11-01' });
    const [, , november] = await historyOf(ana);
    await ana.delete(`/expenses/${november.id}`);

    expect(await ana.patch(path, { dueDay: '2026-11-01' })).toMatchObject({
      dueDay: '2027-02-01',
    });
    expect(await netsOf(ana)).toEqual([180_000, -90_000, -90_000]);
  });

  it('asks before it is moved into a month that is posted', async () => {
    await server.setTime('2027-07-03T10:00:00Z');
    const { ana, path } = await flatWithRent({ dueDay: '2027-07-01' });

    expect(
      (await ana.send('PATCH', path, { dueDay: '2027-07-05' })).body,
    ).toMatchObject({
      needsConfirmation: true,
      message:
        'July 2027 is already posted, on Thu 1 Jul. This posts it again on Mon 5 Jul.',
    });
    expect((await billOf(ana)).dueDay).toBe('2027-08-01');
    await ana.patch(path, { dueDay: '2027-08-05' });
    await ana.patch(`${path}?confirm=true`, { dueDay: '2027-07-02' });
    expect(await postedDays(ana)).toEqual(['2027-07-01', '2027-07-02']);
  });

  it('stays paused through a review', async () => {
    const { ana, ben, cleo, path } = await flatWithRent({
      amountMinor: 8000,
      frequency: 'weekly',
      dueDay: '2027-01-05',
    });
    await ben.post(`${path}/pause`);
    await cleo.leave();
    await server.setTime('2027-02-04T10:00:00Z');

    expect(
      await ben.patch(path, { participants: among([ana, ben]) }),
    ).toMatchObject({ status: 'paused', review: null });
    expect((await ben.post(`${path}/resume`)).dueDay).toBe('2027-02-09');
    expect(await postedDays(ana)).toEqual([]);
  });

  it('cannot fill the books by being back-dated and stopped in a loop', async () => {
    const [ana] = (await server.createFlat(['Ana'])).members;
    const body = rentBody(ana, [ana], {
      frequency: 'daily',
      dueDay: '2026-01-05',
    });
    for (let round = 0; round < 5; round++) {
      await ana.delete(`/bills/${(await ana.post('/bills', body)).id}`);
    }
    expect(await ana.send('POST', '/bills', body)).toMatchObject({
      status: 409,
      body: {
        message: expect.stringContaining('at most 2,000 expenses in a day'),
      },
    });
    expect((await ana.sync()).bills).toEqual([]);
  });

  it('posts at once for a start in the past', async () => {
    const { ana } = await flatWithRent({ dueDay: '2026-10-31' });
    expect(await postedDays(ana)).toEqual([
      '2026-10-31',
      '2026-11-30',
      '2026-12-31',
    ]);
  });

  it('takes an edit from the next one on, and never posts a day twice', async () => {
    const { ana, path } = await flatWithRent({ dueDay: '2027-01-01' });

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
    const { ben, path } = await flatWithRent();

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
    const { ana, ben, cleo, path } = await flatWithRent();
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
    const { flat, ana } = await flatWithRent();
    expect(
      (await ana.send('PATCH', `/flats/${flat.id}`, { currency: 'JPY' }))
        .status,
    ).toBe(409);

    await ana.patch(`/flats/${flat.id}`, { timeZone: 'Asia/Tokyo' });
    await server.setTime('2027-01-31T15:00:00Z');
    expect(await postedDays(ana)).toEqual(['2027-02-01']);
  });

  it('is changed by its creator or the admin, and is unknown to another flat', async () => {
    const { cleo, path } = await flatWithRent();
    const [outsider] = (await server.createFlat(['Zed'])).members;

    for (const [member, status] of [
      [cleo, 403],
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
