import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  historyOf,
  ledgerOf,
  netsOf,
} from '../ledger/testing/ledger-calls.ts';
import { addName, claim, memberPath } from '../people/testing/people-calls.ts';
import { potFigures, startPot } from '../pots/testing/pot-calls.ts';
import { rentBody, useRentFlats } from './testing/bill-calls.ts';

const { server, flatWithRent } = useRentFlats();

const orderBody = (from, to, changes = {}) => ({
  kind: 'settlement',
  fromId: from.id,
  toId: to.id,
  amountMinor: 30_000,
  frequency: 'monthly',
  dueDay: '2027-02-01',
  ...changes,
});
const goTo = (day) => server.setTime(`${day}T10:00:00Z`);
const titlesFor = async (member) =>
  (await member.sync()).notices.map(({ title }) => title);
const stored = async (member, { id }) =>
  (await member.sync()).bills.find((bill) => bill.id === id);

it('posts income as a refund', async () => {
  const { ana } = await flatWithRent({ kind: 'refund', amountMinor: 6000 });
  await goTo('2027-02-01');
  expect(await historyOf(ana)).toMatchObject([{ kind: 'refund' }]);
  expect(await netsOf(ana)).toEqual([-4000, 2000, 2000]);
});

describe('a standing order', () => {
  it('keeps everyone settled up, month after month', async () => {
    const { flat, ana, ben, cleo } = await flatWithRent();
    for (const payer of [ben, cleo]) {
      await payer.post('/bills', orderBody(payer, ana));
    }
    for (const day of ['2027-02-01', '2027-03-01']) {
      await goTo(day);
      expect((await ledgerOf(ana)).plan).toEqual([]);
    }
    expect(await historyOf(ana)).toHaveLength(6);
    expect(await titlesFor(ben)).toEqual([]);
    await expectSoundLedger(server, flat.id);
  });

  it('fills a joint account that pays the rent, which cannot close meanwhile', async () => {
    const { members } = await server.createFlat();
    const [ana] = members;
    const pot = await startPot(ana, 'Joint account');
    await ana.post('/bills', rentBody(pot, members, { potId: pot.id }));
    for (const payer of members) {
      await payer.post(
        '/bills',
        orderBody(payer, pot, { potId: pot.id, amountMinor: 31_000 }),
      );
    }
    expect((await ana.send('DELETE', `/pots/${pot.id}`)).body.code).toBe(
      'potHasBill',
    );
    await goTo('2027-02-01');
    expect(await potFigures(ana)).toEqual([3000, [1000, 1000, 1000]]);
    expect(await netsOf(ana)).toEqual([0, 0, 0]);
  });

  it('is set up by someone who may record its payment, and stopped by either party', async () => {
    const { ana, ben, cleo } = await flatWithRent();
    expect(
      (await cleo.send('POST', '/bills', orderBody(ben, ana))).status,
    ).toBe(403);
    const toAna = await ben.post('/bills', orderBody(ben, ana));
    expect((await cleo.send('DELETE', `/bills/${toAna.id}`)).status).toBe(403);
    expect(
      (await ben.send('PATCH', `/bills/${toAna.id}`, { fromId: cleo.id }))
        .status,
    ).toBe(400);
    const toCleo = await ben.post('/bills', orderBody(ben, cleo));
    await cleo.delete(`/bills/${toCleo.id}`);
    expect(await stored(ana, toCleo)).toBeUndefined();
  });

  it('names what is wrong with it, and stores nothing', async () => {
    const { ana, ben } = await flatWithRent();
    for (const [changes, code] of [
      [{ amountMinor: null }, 'orderNeedsAmount'],
      [{ toId: undefined }, 'orderNeedsParties'],
      [{ toId: ben.id }, 'paymentToSelf'],
      [{ everyone: true }, 'orderIsNotSplit'],
      [{ potId: crypto.randomUUID() }, 'potNotFound'],
      [{ kind: 'expense', description: 'Rent' }, 'partiesWithoutOrder'],
    ]) {
      expect(
        (await ben.send('POST', '/bills', orderBody(ben, ana, changes))).body
          .code,
      ).toBe(code);
    }
    expect((await ana.sync()).bills).toHaveLength(1);
  });

  it('tells its payer once when their share changes, until it matches again', async () => {
    const { ana, ben, cleo, path } = await flatWithRent();
    const order = await cleo.post('/bills', orderBody(cleo, ana));
    await ben.post('/bills', orderBody(ben, ana, { amountMinor: 2000 }));
    await ana.patch(path, { amountMinor: 96_000 });
    await ana.patch(path, { description: 'The rent' });

    expect(await titlesFor(cleo)).toEqual([
      expect.stringMatching(/no longer matches.*€300.00.*€320.00/),
    ]);
    expect(await titlesFor(ben)).toEqual([]);
    await cleo.patch(`/bills/${order.id}`, { amountMinor: 32_000 });
    expect(await titlesFor(cleo)).toEqual([]);
  });

  it.each([
    ['two of three bills', 40_000, '€420.00'],
    ['the rent, and something towards bills that vary', 34_500, '€320.00'],
    ['a couple who say so afterwards', 60_000, '€640.00'],
  ])(
    'tells of a change to the rent when it pays for %s',
    async (what, amountMinor, share) => {
      const { members, ana, ben, cleo, path } = await flatWithRent();
      await cleo.post('/bills', orderBody(cleo, ana, { amountMinor }));
      for (const other of [30_000, 75_000]) {
        await ana.post(
          '/bills',
          rentBody(ana, members, { amountMinor: other }),
        );
      }
      if (what.includes('couple')) {
        await cleo.patch(memberPath(cleo, cleo), { settlesWith: ben.id });
      }
      expect(await titlesFor(cleo)).toEqual([]);
      await ana.patch(path, { amountMinor: 96_000 });
      expect(await titlesFor(cleo)).toEqual([expect.stringContaining(share)]);
    },
  );

  it('tells its payer when someone moves in to share the rent', async () => {
    const { ana, ben } = await flatWithRent({
      everyone: true,
      participants: undefined,
    });
    await ben.post('/bills', orderBody(ben, ana));
    await addName(ana, 'Dan', '2027-02-01');
    expect(await titlesFor(ben)).toContainEqual(
      expect.stringContaining('€225.00'),
    );
  });

  it('stops with the last day of either party', async () => {
    const { ana, ben, cleo } = await flatWithRent({ dueDay: '2030-01-01' });
    const orders = [
      await cleo.post('/bills', orderBody(cleo, ana)),
      await ben.post('/bills', orderBody(ben, cleo)),
    ];
    await cleo.patch(memberPath(cleo, cleo), { movedOut: '2027-02-28' });
    await goTo('2027-02-01');
    await goTo('2027-03-01');
    expect((await historyOf(ana)).map(({ date }) => date)).toEqual([
      '2027-02-01',
      '2027-02-01',
    ]);
    for (const order of orders) {
      expect((await stored(ana, order)).status).toBe('ended');
    }
  });

  it('follows a claim', async () => {
    const { flat, ana } = await flatWithRent({ dueDay: '2030-01-01' });
    const name = await addName(ana, 'Dan');
    await ana.post('/bills', orderBody(name, ana));
    const dan = await claim(await server.signUp('Dan'), flat, name);
    await goTo('2027-02-01');
    expect(await historyOf(ana)).toMatchObject([{ fromId: dan.id }]);
  });

  it.each([
    [null, 1],
    [30_000, 2],
  ])(
    'waits and asks its payer when it meets a payment like its own, answered with %s',
    async (amountMinor, count) => {
      const { ana, ben } = await flatWithRent({ dueDay: '2030-01-01' });
      const order = await ana.post('/bills', orderBody(ben, ana));
      await ben.post('/settlements', {
        ...orderBody(ben, ana),
        date: '2027-01-30',
      });
      await goTo('2027-02-01');
      await goTo('2027-02-10');
      expect(await historyOf(ana)).toHaveLength(1);
      expect(await titlesFor(ben)).toEqual([
        expect.stringContaining('Was it paid twice?'),
      ]);

      await ben.post(`/bills/${order.id}/amount`, {
        dueDay: '2027-02-01',
        amountMinor,
      });
      expect(await historyOf(ana)).toHaveLength(count);
      await goTo('2027-03-01');
      expect(await historyOf(ana)).toHaveLength(count + 1);
    },
  );

  it('makes even its own payer’s record ask first, and never takes itself for a duplicate', async () => {
    const { ana, ben } = await flatWithRent();
    await ben.post(
      '/bills',
      orderBody(ben, ana, { frequency: 'daily', dueDay: '2027-01-03' }),
    );
    await goTo('2027-01-05');
    expect(await historyOf(ana)).toHaveLength(3);
    const again = await ben.send('POST', '/settlements', {
      ...orderBody(ben, ana),
      date: '2027-01-05',
    });
    expect(again.body).toMatchObject({
      code: 'paidByStandingOrder',
      needsConfirmation: true,
    });
  });
});
