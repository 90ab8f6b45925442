import { formerStatementSchema } from '@flatmate/core';
import { describe, expect, it } from 'vitest';
import { netsOf, pay, spend } from '../ledger/testing/ledger-calls.ts';
import {
  dumpText,
  equalExpense,
  paymentBody,
  weeklyChore,
} from '../testing/samples.ts';
import { useServer } from '../testing/use-server.ts';
import {
  activeNames,
  addName,
  memberOf,
  memberPath,
} from './testing/people-calls.ts';

const server = useServer();

async function three() {
  const { flat, members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  return { flat, ana, ben, cleo };
}

describe('a last day', () => {
  it('is today unless another is given, and coming back begins a second stay', async () => {
    const { flat, ana, ben, cleo } = await three();
    await ben.leave();
    await cleo.delete(`${memberPath(cleo, cleo)}?movedOut=2026-12-31`);
    expect((await memberOf(ana, cleo)).stays).toEqual([
      { from: null, to: '2026-12-31' },
    ]);
    await server.setTime('2027-02-01T10:00:00Z');
    await ben.join(flat);
    expect((await memberOf(ana, ben)).stays).toEqual([
      { from: null, to: '2027-01-04' },
      { from: '2027-02-01', to: null },
    ]);
  });

  it('in the future ends the membership after it', async () => {
    const { ana, ben, cleo } = await three();
    await ana.post('/chores', weeklyChore([ben, cleo, ana]));
    await ben.patch(memberPath(ben, ben), { movedOut: '2027-01-06' });
    await server.setTime('2027-01-06T23:59:00Z');
    expect(await activeNames(ben)).toEqual(['Ana', 'Ben', 'Cleo']);
    await server.setTime('2027-01-09T00:00:00Z');
    await expect(ben.sync()).rejects.toThrow('404');
    expect(await memberOf(ana, ben)).toMatchObject({
      status: 'left',
      stays: [{ from: null, to: '2027-01-06' }],
    });
    expect((await ana.sync()).chores[0].rotation).toEqual([cleo.id, ana.id]);
  });

  it('in the future is over before the next day’s bills are posted', async () => {
    const { ana, ben, cleo } = await three();
    const monthly = { frequency: 'monthly', dueDay: '2027-02-01' };
    await ana.post('/bills', equalExpense([ana, ben, cleo], monthly));
    await ana.post(
      '/bills',
      equalExpense([ana], {
        ...monthly,
        everyone: true,
        participants: undefined,
      }),
    );
    await ben.patch(memberPath(ben, ben), { movedOut: '2027-01-31' });
    await server.setTime('2027-02-01T00:00:00Z');
    expect(await netsOf(ana)).toEqual([500, -500]);
    expect((await ana.sync()).bills).toMatchObject([
      { status: 'review' },
      { status: 'active' },
    ]);
  });

  it('takes their vote out of open polls', async () => {
    const { ana, ben } = await three();
    const poll = await ana.post('/polls', {
      question: 'Paint?',
      options: ['Yes', 'No'],
      multi: false,
    });
    const optionIds = [poll.options[0].id];
    for (const voter of [ana, ben]) {
      await voter.put(`/polls/${poll.id}/vote`, { optionIds });
    }
    await ben.patch(memberPath(ben, ben), { movedOut: '2027-01-05' });
    await server.setTime('2027-01-06T00:00:00Z');
    expect((await ana.sync()).polls[0].counts[optionIds[0]]).toBe(1);
  });

  it('can be cancelled until it has passed', async () => {
    const { ana, ben } = await three();
    await ana.patch(memberPath(ana, ben), { movedOut: '2027-01-06' });
    await ana.patch(memberPath(ana, ben), { movedOut: null });
    await server.setTime('2027-01-09T00:00:00Z');
    expect(await activeNames(ben)).toContain('Ben');
    await ben.leave();
    expect(
      await ana.send('PATCH', memberPath(ana, ben), { movedOut: null }),
    ).toMatchObject({ status: 400, body: { field: 'movedOut' } });
  });

  it('stays the decision of whoever set it when it is moved', async () => {
    const { flat, ana, ben, cleo } = await three();
    await spend(ana, [ana, ben, cleo]);
    const mayPay = async (leaver) =>
      (await leaver.get(`/me/former-flats/${flat.id}`)).mayPay;
    await ben.patch(memberPath(ben, ben), { movedOut: '2027-01-06' });
    await ana.patch(memberPath(ana, ben), { movedOut: '2027-01-07' });
    await ana.patch(memberPath(ana, cleo), { movedOut: '2027-01-09' });
    await ana.patch(memberPath(ana, cleo), { movedOut: '2027-01-10' });
    await server.setTime('2027-01-08T00:00:00Z');
    expect(await mayPay(ben)).toBe(true);
    expect((await ana.sync()).flat.inviteCode).toBe(flat.inviteCode);
    await server.setTime('2027-01-11T00:00:00Z');
    expect(await mayPay(cleo)).toBe(false);
    expect((await ana.sync()).flat.inviteCode).not.toBe(flat.inviteCode);
  });

  it('tells namesakes apart when it asks', async () => {
    const { ana, ben } = await three();
    await addName(ana, 'ben');
    await spend(ana, [ben]);
    expect(
      (await ana.send('DELETE', memberPath(ana, ben))).body.message,
    ).toMatch("Ben (1)'s balance");
  });

  it('that has passed is a leaving, and asks about a balance', async () => {
    const { ana, ben } = await three();
    await spend(ana, [ana, ben]);
    const body = { movedOut: '2027-01-02' };
    expect(await ben.send('PATCH', memberPath(ben, ben), body)).toMatchObject({
      status: 409,
      body: { needsConfirmation: true },
    });
    const left = await ben.patch(`${memberPath(ben, ben)}?confirm=true`, body);
    expect(left.status).toBe('left');
  });

  it('never comes before the first, and is set by the member or the admin', async () => {
    const { ana, ben, cleo } = await three();
    await ana.patch(memberPath(ana, ben), { movedIn: '2027-02-01' });
    const before = await dumpText(server.database);
    expect(
      await ben.send('PATCH', memberPath(ben, ben), {
        payTo: 'Cash',
        movedOut: '2027-01-31',
      }),
    ).toMatchObject({ status: 400, body: { field: 'movedOut' } });
    expect(
      (await cleo.send('PATCH', memberPath(cleo, ben), { movedIn: null }))
        .status,
    ).toBe(403);
    expect(await dumpText(server.database)).toBe(before);
  });
});

describe('a removal that is still to come', () => {
  it.each([
    ['leaves', (ben) => ben.leave()],
    ['deletes the account', (ben) => ben.delete('/me?confirm=true')],
  ])(
    'is the admin’s alone to change, and stands if the member %s first',
    async (_, go) => {
      const { flat, ana, ben } = await three();
      const path = memberPath(ben, ben);
      await ben.patch(path, { movedOut: '2027-12-31' });
      await ana.delete(`${path}?movedOut=2027-01-31`);
      for (const movedOut of [null, '2027-01-20', '2027-02-28']) {
        await expect(ben.patch(path, { movedOut })).rejects.toThrow('403');
      }
      await expect(ben.delete(`${path}?movedOut=2027-02-28`)).rejects.toThrow(
        '403',
      );
      expect((await memberOf(ben, ben)).removalPending).toBe(true);
      await go(ben);
      expect((await ana.sync()).flat.inviteCode).not.toBe(flat.inviteCode);
    },
  );
});

describe('the admin leaving', () => {
  it('names a successor in the same request: all or nothing', async () => {
    const { ana, ben, cleo } = await three();
    const dan = await addName(ana, 'Dan');
    await spend(ana, [ana, ben]);
    const leave = (query) =>
      ana.send('DELETE', `${memberPath(ana, ana)}?${query}`);
    expect((await leave(`successorId=${cleo.id}`)).status).toBe(409);
    expect((await leave(`successorId=${dan.id}&confirm=true`)).status).toBe(
      400,
    );
    expect((await ana.sync()).flat.adminId).toBe(ana.id);

    await leave(`successorId=${cleo.id}&confirm=true`);
    expect((await ben.sync()).flat.adminId).toBe(cleo.id);
    expect(await activeNames(ben)).toEqual(['Ben', 'Cleo', 'Dan']);
  });

  it('stays admin until a later last day has passed', async () => {
    const { ana, ben, cleo } = await three();
    await ana.delete(
      `${memberPath(ana, ana)}?movedOut=2027-01-10&successorId=${cleo.id}`,
    );
    await ana.patch(memberPath(ana, ana), { movedOut: '2027-01-12' });
    expect((await ben.sync()).flat.adminId).toBe(ana.id);
    await server.setTime('2027-01-13T00:00:00Z');
    expect((await ben.sync()).flat.adminId).toBe(cleo.id);
  });

  it('by deleting the account is followed by whom the warning names', async () => {
    const { ana, ben, cleo } = await three();
    await ana.delete(
      `${memberPath(ana, ana)}?movedOut=2027-01-10&successorId=${cleo.id}`,
    );
    expect((await ana.get('/me/deletion')).consequences).toEqual([
      'Ben becomes the admin of Elm St.',
    ]);
    await ana.delete('/me');
    expect((await ben.sync()).flat.adminId).toBe(ben.id);
  });

  it('is the last member when only names remain', async () => {
    const { flat, members } = await server.createFlat(['Ana']);
    const [ana] = members;
    await addName(ana, 'Dan');
    expect(
      (await ana.send('DELETE', memberPath(ana, ana))).body.needsConfirmation,
    ).toBe(true);
    await ana.leave();
    const stranger = await server.signUp();
    expect(
      (await stranger.send('GET', `/invites/${flat.inviteCode}`)).status,
    ).toBe(404);
    await ana.join(flat);
    expect(await activeNames(ana)).toEqual(['Ana', 'Dan']);
  });
});

describe('a leaver with a balance', () => {
  /** Ben owes Ana 4.00, after a payment of 1.00. */
  async function owing() {
    const { flat, ana, ben, cleo } = await three();
    for (const each of [ana, cleo]) {
      await each.patch(memberPath(each, each), {
        payTo: `IBAN of ${each.name}`,
      });
    }
    const expense = await spend(ana, [ana, ben]);
    await spend(ana, [ana, cleo], { description: 'Private' });
    const early = await pay(ben, ana, 100);
    await server.advance(60_000);
    return {
      flat,
      ana,
      ben,
      cleo,
      expense,
      early,
      path: `/me/former-flats/${flat.id}`,
    };
  }

  it('sees their own statement and whom to pay, and nothing else', async () => {
    const { flat, ana, ben, cleo, path } = await owing();
    expect((await ben.send('GET', path)).status).toBe(404);
    await ben.leave();
    expect(await ben.get('/me/former-flats')).toEqual([
      {
        flatId: flat.id,
        name: 'Elm St',
        netMinor: -400,
        currency: 'EUR',
        currencyDecimals: 2,
      },
    ]);
    const statement = await ben.get(path);
    expect(formerStatementSchema.strict().parse(statement)).toMatchObject({
      debts: [{ toId: ana.id, amountMinor: 400, payTo: 'IBAN of Ana' }],
      lines: [
        { description: 'Ben paid Ana', changeMinor: 100, balanceMinor: -400 },
        { description: 'Groceries', changeMinor: -500, balanceMinor: -500 },
      ],
    });
    expect(JSON.stringify(statement)).not.toMatch(
      new RegExp(`Cleo|Private|${cleo.id}|${flat.inviteCode}`),
    );
  });

  it('is not shown how to pay someone who owes them', async () => {
    const { flat, ana, ben } = await three();
    await ana.patch(memberPath(ana, ana), { payTo: 'IBAN' });
    await spend(ben, [ana]);
    await ben.leave();
    expect((await ben.get(`/me/former-flats/${flat.id}`)).debts).toMatchObject([
      { fromId: ana.id, displayName: 'Ana', payTo: null },
    ]);
  });

  it('records their own payments, and voids only those recorded since', async () => {
    const { ana, ben, cleo, early, expense, path } = await owing();
    await ben.leave();
    const record = (from, to) =>
      ben.send('POST', `${path}/settlements`, paymentBody(from, to, 300));
    const statusOfVoid = async ({ id }) =>
      (await ben.send('DELETE', `${path}/settlements/${id}`)).status;
    expect((await record(cleo, ana)).status).toBe(403);
    const own = (await record(ben, ana)).body;
    expect(await netsOf(ana)).toEqual([600, -100, -500]);
    expect([
      await statusOfVoid(early),
      await statusOfVoid(await pay(ben, ana, 1, ana)),
      await statusOfVoid(await pay(cleo, ana, 1)),
      await statusOfVoid(expense),
      await statusOfVoid(own),
    ]).toEqual([403, 403, 404, 404, 200]);
    expect(await netsOf(ana)).toEqual([898, -399, -499]);
  });

  it('records only what their lines of the plan call for', async () => {
    const { ana, ben, cleo, path } = await owing();
    await ben.leave();
    const statusOf = async (from, to, amountMinor) =>
      (
        await ben.send(
          'POST',
          `${path}/settlements?confirm=true`,
          paymentBody(from, to, amountMinor),
        )
      ).status;
    expect([
      await statusOf(ben, ana, 401),
      await statusOf(ana, ben, 1),
      await statusOf(ben, cleo, 1),
      await statusOf(cleo, ben, 1),
      await statusOf(ben, ana, 400),
      await statusOf(ben, ana, 1),
    ]).toEqual([403, 403, 403, 403, 201, 403]);
  });

  it('is made read-only by the admin, who can take that back', async () => {
    const { flat, ana, ben, cleo, path } = await owing();
    const setReadOnly = (asker, readOnly) =>
      asker.patch(memberPath(asker, ben), { readOnly });
    const record = () =>
      ben.post(`${path}/settlements`, paymentBody(ben, ana, 400));
    await expect(setReadOnly(ben, false)).rejects.toThrow('400');
    await ben.leave();
    await expect(setReadOnly(cleo, true)).rejects.toThrow('403');
    expect((await setReadOnly(ana, true)).readOnly).toBe(true);
    await expect(record()).rejects.toThrow('403');
    await expect(ben.join(flat)).rejects.toThrow('404');
    await setReadOnly(ana, false);
    expect((await record()).amountMinor).toBe(400);
  });

  it('only reads after being removed', async () => {
    const { ana, ben, path } = await owing();
    await ana.delete(`${memberPath(ana, ben)}?confirm=true`);
    expect((await ben.get(path)).mayPay).toBe(false);
    expect(
      (
        await ben.send(
          'POST',
          `${path}/settlements`,
          paymentBody(ben, ana, 400),
        )
      ).status,
    ).toBe(403);
  });

  it('sees it for 30 days after zero, and again when it reopens', async () => {
    const { ana, ben, expense, path } = await owing();
    await ben.leave();
    await server.setTime('2027-01-10T10:00:00Z');
    await pay(ben, ana, 400, ana);
    await server.setTime('2027-02-09T23:00:00Z');
    expect(await ben.get('/me/former-flats')).toMatchObject([{ netMinor: 0 }]);
    await server.setTime('2027-02-10T00:00:00Z');
    expect(await ben.get('/me/former-flats')).toEqual([]);
    expect((await ben.send('GET', path)).status).toBe(404);
    await ana.patch(`/expenses/${expense.id}?confirm=true`, {
      amountMinor: 2000,
    });
    expect(await ben.get('/me/former-flats')).toMatchObject([
      { netMinor: -500 },
    ]);
  });

  it('sees nothing after leaving with none', async () => {
    const { ben } = await three();
    await ben.leave();
    expect(await ben.get('/me/former-flats')).toEqual([]);
  });
});
