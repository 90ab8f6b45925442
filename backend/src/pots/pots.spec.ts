import { describe, expect, it } from 'vitest';
import {
  expectSoundLedger,
  historyOf,
  ledgerOf,
  netsOf,
  pay,
  spend,
} from '../ledger/testing/ledger-calls.ts';
import { addName, claim, memberPath } from '../people/testing/people-calls.ts';
import { paymentBody } from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';
import {
  potExpense,
  potFigures,
  potPayment,
  startPot,
} from './testing/pot-calls.ts';

const server = useServer();

async function flatWithKitty() {
  const { flat, members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  const kitty = await startPot(ana, 'Kitty', members, [3000, 3000, 3000]);
  return { flat, members, ana, ben, cleo, kitty };
}

const refusal = async (...[member, ...request]) => {
  const { status, body } = await member.send(...request);
  return [status, body.code];
};

describe('a pot', () => {
  it('keeps a kitty, whose spending counts and whose entries leave the nets alone', async () => {
    const { flat, members, ana, ben, kitty } = await flatWithKitty();
    expect(await potFigures(ana)).toEqual([9000, [3000, 3000, 3000]]);
    await ben.post('/expenses', potExpense(kitty, kitty, members, 3100));
    expect(await potFigures(ana)).toEqual([5900, [1966, 1967, 1967]]);
    await ben.post('/expenses', potExpense(kitty, ben, members, 1200));
    expect(await potFigures(ana)).toEqual([5900, [1566, 2767, 1567]]);
    await ben.post('/settlements', potPayment(kitty, kitty, ben, 1200));
    expect(await potFigures(ana)).toEqual([4700, [1566, 1567, 1567]]);

    expect(await netsOf(ana)).toEqual([0, 0, 0]);
    expect(await ledgerOf(ana)).toMatchObject({
      plan: [],
      monthTotals: { '2027-01': 4300 },
    });
    await expectSoundLedger(server, flat.id);
  });

  it('keeps a deposit through a change of tenant', async () => {
    const { members } = await server.createFlat(['Ana', 'Ben', 'Cleo', 'Dan']);
    const [ana, ben, cleo, dan] = members as any[];
    const deposit = await startPot(
      ana,
      'Deposit',
      [ana, ben, cleo],
      [120_000, 100_000, 60_000],
    );
    await dan.post('/settlements', potPayment(deposit, dan, cleo, 60_000));
    expect(await potFigures(ana)).toEqual([
      280_000,
      [120_000, 100_000, 0, 60_000],
    ]);
    await ana.post(
      '/expenses',
      potExpense(deposit, deposit, [ana, ben, dan], 9000),
    );
    expect(await potFigures(ana)).toEqual([
      271_000,
      [117_000, 97_000, 0, 57_000],
    ]);
  });

  it('leaves a part-paid plan as it is', async () => {
    const { members } = await server.createFlat(['Ana', 'Ben', 'Cleo', 'Dan']);
    const [ana, ben, cleo, dan] = members as any[];
    await spend(ana, [cleo], { amountMinor: 500 });
    await spend(ben, [cleo], { amountMinor: 200 });
    await spend(ben, [dan], { amountMinor: 400 });
    await pay(cleo, ana, 100);
    const { plan } = await ledgerOf(ana);
    const kitty = await startPot(ana, 'Kitty', [ana], [900]);
    const { id } = await ana.post(
      '/expenses',
      potExpense(kitty, kitty, members, 400),
    );
    await ana.delete(`/expenses/${id}`);
    expect((await ledgerOf(ana)).plan).toEqual(plan);
  });

  it('has payments recorded by that member or the admin, or by anyone for a name', async () => {
    const { ana, ben, cleo, kitty } = await flatWithKitty();
    const dan = await addName(ana, 'Dan');
    const notYours = [403, 'notYourPotPayment'];
    expect(
      await refusal(
        ben,
        'POST',
        '/settlements',
        potPayment(kitty, cleo, kitty, 1),
      ),
    ).toEqual(notYours);
    expect(
      await refusal(
        ben,
        'POST',
        '/settlements',
        potPayment(kitty, kitty, cleo, 1),
      ),
    ).toEqual(notYours);
    const paidIn = [{ userId: cleo.id, amountMinor: 5 }];
    expect(
      await refusal(ben, 'POST', '/pots', { name: 'Deposit', paidIn }),
    ).toEqual(notYours);
    await ben.post('/settlements', potPayment(kitty, dan, kitty, 500));
    expect((await ana.sync()).pots).toMatchObject([{ balanceMinor: 9500 }]);
  });

  it('asks before more is spent, taken out or voided than is in it', async () => {
    const { members, ana, kitty } = await flatWithKitty();
    const [paidIn] = await historyOf(ana);
    const { id } = await ana.post(
      '/expenses',
      potExpense(kitty, kitty, members, 9000),
    );
    for (const request of [
      ['POST', '/expenses', potExpense(kitty, kitty, members, 1)],
      ['POST', '/settlements', potPayment(kitty, kitty, ana, 1)],
      ['PATCH', `/expenses/${id}`, { amountMinor: 9001 }],
      ['DELETE', `/settlements/${paidIn.id}`],
    ]) {
      expect(await refusal(ana, ...request)).toEqual([409, 'potShort']);
    }
    await ana.post(
      '/expenses?confirm=true',
      potExpense(kitty, kitty, members, 300),
    );
    await ana.post('/settlements', potPayment(kitty, ana, kitty, 100));
    expect(await potFigures(ana)).toEqual([-200, [0, -100, -100]]);
  });

  it('is a party only in its own books, which an entry never leaves', async () => {
    const { members, ana, kitty } = await flatWithKitty();
    const deposit = await startPot(ana, 'Deposit');
    const foreign = (await flatWithKitty()).kitty;
    const { id } = await spend(ana, members);
    const statusOf = async (...request) => (await refusal(ana, ...request))[0];
    expect([
      await statusOf('POST', '/settlements', paymentBody(ana, kitty, 1)),
      await statusOf(
        'POST',
        '/settlements',
        potPayment(deposit, kitty, deposit, 1),
      ),
      await statusOf(
        'POST',
        '/expenses',
        potExpense(deposit, kitty, members, 1),
      ),
      await statusOf(
        'POST',
        '/expenses?confirm=true',
        potExpense(foreign, foreign, members, 1),
      ),
      await statusOf('GET', `/ledger/entries?potId=${foreign.id}`),
      await statusOf('PATCH', `/expenses/${id}`, { potId: kitty.id }),
    ]).toEqual([404, 404, 404, 404, 404, 400]);
    expect(await historyOf(ana)).toHaveLength(4);
  });

  it('closes only when every stake is zero, and then takes no change', async () => {
    const { members, ana, ben, kitty } = await flatWithKitty();
    const path = `/pots/${kitty.id}`;
    const { id } = await ana.post(
      '/expenses',
      potExpense(kitty, kitty, members, 9000),
    );
    const moved = await ben.post(
      '/settlements',
      potPayment(kitty, ben, ana, 5),
    );
    expect(await refusal(ben, 'DELETE', path)).toEqual([409, 'potHasStakes']);
    await ben.delete(`/settlements/${moved.id}`);
    await ben.delete(path);

    expect(await ana.sync()).toMatchObject({
      pots: [],
      ledger: { closedPots: [{ name: 'Kitty' }] },
    });
    for (const request of [
      ['DELETE', `/expenses/${id}?confirm=true`],
      ['POST', '/settlements', potPayment(kitty, ana, kitty, 1)],
      ['POST', '/expenses?confirm=true', potExpense(kitty, ana, members, 1)],
    ]) {
      expect(await refusal(ana, ...request)).toEqual([409, 'potClosed']);
    }
  });

  it('is one of at most ten, each with a name of its own', async () => {
    const { ana } = await flatWithKitty();
    expect(await refusal(ana, 'POST', '/pots', { name: ' kitty' })).toEqual([
      409,
      'potNameTaken',
    ]);
    for (let count = 2; count <= 10; count++) {
      await startPot(ana, `Pot ${count}`);
    }
    expect(await refusal(ana, 'POST', '/pots', { name: 'More' })).toEqual([
      409,
      'tooManyPots',
    ]);
  });

  it('has its own statements, search and CSV', async () => {
    const { flat, members, ana, kitty } = await flatWithKitty();
    await spend(ana, members);
    await ana.post('/expenses', potExpense(kitty, kitty, members, 3100));
    const query = `potId=${kitty.id}`;
    const balances = async (books) =>
      (await ana.get(`/ledger/statements/${ana.id}?${books}`)).lines.map(
        ({ balanceMinor }) => balanceMinor,
      );
    expect(await balances('')).toEqual([666]);
    expect(await balances(query)).toEqual([1966, 3000]);
    expect(await historyOf(ana, { text: 'groc' })).toHaveLength(2);
    expect(await ana.get(`/ledger/entries?text=groc&${query}`)).toMatchObject({
      entries: [{ potId: kitty.id }],
      monthTotals: { '2027-01': 3100 },
    });

    const csv = await ana.get(`/flats/${flat.id}/export?${query}`);
    expect(csv).toContain('Currency,Ana,Ben,Cleo,Kitty');
    expect(csv).toContain('Total balance,,,EUR,19.66,19.67,19.67,-59.00');
    expect(await ana.get(`/flats/${flat.id}/export`)).toContain(
      'Total balance,,,EUR,6.66,-3.33,-3.33\r',
    );
  });
});

describe('a stake', () => {
  it('follows a claim and a merge', async () => {
    const { flat, ana, ben, kitty } = await flatWithKitty();
    const [dan, eve] = [await addName(ana, 'Dan'), await addName(ana, 'Eve')];
    await ana.post('/settlements', potPayment(kitty, dan, kitty, 700));
    await ana.post('/settlements', potPayment(kitty, eve, ben, 200));
    await ana.post('/expenses', potExpense(kitty, kitty, [ben, dan, eve], 300));

    await claim(await server.signUp('Dan'), flat, dan);
    await ana.post(`${memberPath(ana, eve)}/merge?confirm=true`, {
      toUserId: ben.id,
    });

    expect(await potFigures(ana)).toEqual([9400, [3000, 2800, 3000, 600]]);
    await expectSoundLedger(server, flat.id);
  });

  it('is a balance for leaving, for deleting an account and on a former flat', async () => {
    const { flat, ana, ben, kitty } = await flatWithKitty();
    expect(
      (await ben.send('DELETE', memberPath(ben, ben))).body.needsConfirmation,
    ).toBe(true);
    expect((await ben.send('DELETE', '/me')).body).toMatchObject({
      needsConfirmation: true,
      message: expect.stringMatching(/Kitty.*€30.00/),
    });
    await ben.leave();
    expect(await potFigures(ana)).toEqual([9000, [3000, 3000, 3000]]);

    const path = `/me/former-flats/${flat.id}`;
    const stakes = [{ potId: kitty.id, name: 'Kitty', stakeMinor: 3000 }];
    expect(await ben.get('/me/former-flats')).toMatchObject([
      { netMinor: 0, stakes },
    ]);
    expect(await ben.get(`${path}?potId=${kitty.id}`)).toMatchObject({
      lines: [{ description: 'Ben paid Kitty', balanceMinor: 3000 }],
    });
    const takeOut = (amountMinor) =>
      ben.send(
        'POST',
        `${path}/settlements`,
        potPayment(kitty, kitty, ben, amountMinor),
      );
    expect((await takeOut(3001)).status).toBe(403);
    expect((await takeOut(3000)).status).toBe(201);
    expect(await potFigures(ana)).toEqual([6000, [3000, 3000]]);
    expect(await ben.get('/me/former-flats')).toHaveLength(1);
    await server.setTime('2027-02-05T10:00:00Z');
    expect(await ben.get('/me/former-flats')).toEqual([]);
  });
});
