import { describe, expect, it } from 'vitest';
import { addName } from '../people/testing/people-calls.ts';
import { DAY_MS } from '../clock.ts';
import { paymentBody } from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';
import {
  ledgerOf,
  netsOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';

const server = useServer();

describe('a settlement', () => {
  it('clears a debt in parts, and reverses it when too much is paid', async () => {
    const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
    await spend(ana, [ben], { amountMinor: 666 });

    await pay(ben, ana, 600);
    expect(await netsOf(ana)).toEqual([66, -66]);
    await pay(ben, ana, 66, ana);
    expect(await netsOf(ana)).toEqual([0, 0]);
    await pay(ben, ana, 100);
    expect((await ledgerOf(ana)).plan).toEqual([
      { fromId: ana.id, toId: ben.id, amountMinor: 100 },
    ]);
  });

  it('is recorded and voided by either party or the admin', async () => {
    const [ana, ben, cleo, dev] = (
      await server.createFlat(['Ana', 'Ben', 'Cleo', 'Dev'])
    ).members;
    const [outsider] = (await server.createFlat(['Zed'])).members;
    const { id } = await pay(ben, cleo, 500, ana);

    expect(
      (await dev.send('POST', '/settlements', paymentBody(ben, cleo, 1)))
        .status,
    ).toBe(403);
    expect((await dev.send('DELETE', `/settlements/${id}`)).status).toBe(403);
    expect((await outsider.send('DELETE', `/settlements/${id}`)).status).toBe(
      404,
    );
    expect(
      (await ben.send('POST', '/settlements', paymentBody(ben, outsider, 1)))
        .status,
    ).toBe(404);
    expect(
      (await ben.send('POST', '/settlements', paymentBody(ben, ben, 1))).status,
    ).toBe(400);

    await cleo.delete(`/settlements/${id}`);
    await ben.delete(`/settlements/${id}`);
    expect(await netsOf(ana)).toEqual([0, 0, 0, 0]);
    expect((await ledgerOf(ana)).entries).toMatchObject([
      { id, kind: 'settlement', deletedBy: cleo.id },
    ]);
  });

  it('takes a leaver out of the balances, and voiding it asks first', async () => {
    const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
    await spend(ana, [ben]);
    await ben.leave();
    expect(await netsOf(ana)).toEqual([1000, -1000]);

    const { id } = await pay(ben, ana, 1000, ana);
    expect(await netsOf(ana)).toEqual([0]);

    expect(await ana.send('DELETE', `/settlements/${id}`)).toMatchObject({
      status: 409,
      body: { needsConfirmation: true },
    });
    await ana.delete(`/settlements/${id}?confirm=true`);
    expect(await netsOf(ana)).toEqual([1000, -1000]);
  });

  it('leaves the other lines of the plan alone until all eight are paid', async () => {
    const { members } = await server.createFlat([...'ABCDEFGHI']);
    const [a, b, c, d, e, f, g, h, i] = members;
    await spend(a, [d], { amountMinor: 700 });
    await spend(b, [e, f, g], { amountMinor: 1100 });
    await spend(c, [d, g, h, i], { amountMinor: 1303 });
    await spend(a, [e, i], { amountMinor: 59 });
    const { plan } = await ledgerOf(a);
    expect(plan).toHaveLength(8);

    while (plan.length > 0) {
      const [line] = plan.splice(plan.length >> 1, 1);
      await a.post('/settlements', { ...line, date: '2027-01-04' });
      expect((await ledgerOf(a)).plan).toEqual(plan);
    }
    expect(await netsOf(a)).toEqual(Array(9).fill(0));
  });
});

describe('a payment that payer and receiver each record', () => {
  async function owing() {
    const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
    await spend(ana, [ben], { amountMinor: 1600 });
    const record = (member, query = '') =>
      member.send('POST', `/settlements${query}`, paymentBody(ben, ana, 1600));
    return { ana, ben, record };
  }

  it('counts once when they do so at once', async () => {
    const { ana, ben, record } = await owing();
    const answers = await Promise.all([record(ana), record(ben)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await netsOf(ana)).toEqual([0, 0]);
  });

  it('is asked about for three days, naming who recorded it', async () => {
    const { ana, ben, record } = await owing();
    await record(ben);
    await server.advance(DAY_MS);
    expect((await record(ana)).body).toMatchObject({
      needsConfirmation: true,
      message: expect.stringContaining(
        'Ben already recorded this payment of €16.00 yesterday',
      ),
    });
    expect(await netsOf(ana)).toEqual([0, 0]);
  });

  it('is asked about at any later time, if it is dated within three days of the first', async () => {
    const { ana, ben, record } = await owing();
    await record(ben);
    const statusFor = async (date) =>
      (
        await ana.send('POST', '/settlements', {
          ...paymentBody(ben, ana, 1600),
          date,
        })
      ).status;
    expect(await statusFor('2026-12-01')).toBe(409);
    await server.advance(3 * DAY_MS + 1);
    expect([
      await statusFor('2027-01-04'),
      await statusFor('2027-01-07'),
      await statusFor('2027-01-08'),
    ]).toEqual([409, 409, 201]);
  });

  it('goes through once confirmed, after a void, and for another amount', async () => {
    const { ana, ben, record } = await owing();
    await ben.delete(`/settlements/${(await record(ben)).body.id}`);
    expect((await record(ana)).status).toBe(201);
    expect((await record(ben, '?confirm=true')).status).toBe(201);
    await pay(ben, ana, 1599);
    expect(await netsOf(ana)).toEqual([-3199, 3199]);
  });
});

describe('someone without an account', () => {
  it('has their payments recorded by the other party or the admin', async () => {
    const [ana, ben, cleo] = (await server.createFlat()).members;
    const dan = await addName(ana, 'Dan');
    await pay(dan, ben, 100, ben);
    await pay(ben, dan, 30, ana);
    expect(
      (await cleo.send('POST', '/settlements', paymentBody(dan, ben, 5)))
        .status,
    ).toBe(403);
    expect(await netsOf(ana)).toEqual([0, -70, 0, 70]);
  });
});

describe('reminding a debtor', () => {
  it('sends the amount once a day, and only along a line of the plan', async () => {
    const [ana, ben, cleo] = (await server.createFlat()).members;
    await spend(ana, [ben], { amountMinor: 1254 });
    const remind = async (from, { id }) =>
      (await from.send('POST', '/settlements/remind', { userId: id })).status;

    expect([await remind(cleo, ben), await remind(ben, ana)]).toEqual([
      409, 409,
    ]);
    expect(await remind(ana, ben)).toBeLessThan(300);
    expect((await ben.sync()).notices).toMatchObject([
      { title: 'Please settle up: €12.54', fromId: ana.id },
    ]);
    expect(await remind(ana, ben)).toBe(409);
    await server.advance(DAY_MS);
    expect(await remind(ana, ben)).toBeLessThan(300);
  });

  it('goes for good once they pay, or the line is gone', async () => {
    const [ana, ben, cleo] = (await server.createFlat()).members;
    await spend(ana, [ben], { amountMinor: 3000 });
    const { id } = await spend(cleo, [ben]);
    for (const owed of [ana, cleo]) {
      await owed.post('/settlements/remind', { userId: ben.id });
    }

    await pay(ben, ana, 3000);
    expect((await ben.sync()).notices).toMatchObject([{ fromId: cleo.id }]);
    await cleo.delete(`/expenses/${id}`);
    await spend(ana, [ben]);
    expect((await ben.sync()).notices).toEqual([]);
  });
});
