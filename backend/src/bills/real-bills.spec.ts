import { describe, expect, it } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import {
  among,
  expectSoundLedger,
  historyOf,
  netsOf,
  sharesOf,
} from '../ledger/testing/ledger-calls.ts';
import { addName, claim, memberPath } from '../people/testing/people-calls.ts';
import {
  billOf,
  latestOf,
  postedDays,
  rentBody,
  useRentFlats,
} from './testing/bill-calls.ts';

const { server, flatWithRent } = useRentFlats();

const EVERYONE = { everyone: true, participants: undefined };

describe('a bill for everyone who lives here', () => {
  it('follows moves in and out without review', async () => {
    const { flat, ana, ben, cleo } = await flatWithRent(EVERYONE);
    await cleo.leave();
    const dan = await addName(ana, 'Dan', '2027-02-10');

    await server.setTime('2027-02-01T00:00:00Z');
    expect((await latestOf(ana)).shares).toMatchObject(among([ana, ben]));
    await server.setTime('2027-03-01T00:00:00Z');
    expect((await latestOf(ana)).shares).toMatchObject(among([ana, ben, dan]));
    await expectSoundLedger(server, flat.id);
  });

  it('is pro rata for the month that begins', async () => {
    await server.setTime('2027-03-20T10:00:00Z');
    const { ana, cleo } = await flatWithRent({
      ...EVERYONE,
      covers: { side: 'after', count: 'lived' },
      dueDay: '2027-04-01',
    });
    await ana.patch(memberPath(cleo, cleo), { movedIn: '2027-04-21' });
    await server.setTime('2027-04-01T10:00:00Z');

    const rent = await latestOf(ana);
    expect(rent.period).toEqual({
      from: '2027-04-01',
      to: '2027-04-30',
      count: 'lived',
    });
    expect(sharesOf(rent)).toEqual([40_000, 40_000, 10_000]);
  });

  it('charges a leaver for their days in the month before', async () => {
    await server.setTime('2027-04-10T10:00:00Z');
    const { ana, cleo } = await flatWithRent({
      ...EVERYONE,
      covers: { side: 'before', count: 'lived' },
      dueDay: '2027-05-01',
    });
    await cleo.leave();
    await server.setTime('2027-05-01T10:00:00Z');
    expect(await netsOf(ana)).toEqual([50_000, -40_000, -10_000]);
  });

  it('waits for review when its payer leaves, or nobody was at home', async () => {
    const { members, ana, cleo } = await flatWithRent({
      ...EVERYONE,
      covers: { side: 'before', count: 'home' },
    });
    await ana.post('/bills', rentBody(cleo, [], EVERYONE));
    for (const member of members) {
      await member.post('/absences', { from: '2027-01-01', to: '2027-01-31' });
    }
    await cleo.leave();
    await server.setTime('2027-02-01T00:00:00Z');
    expect((await ana.sync()).bills.map(({ review }) => review.reason)).toEqual(
      ['nobody', 'left'],
    );
    expect(await postedDays(ana)).toEqual([]);
  });
});

describe('rent by shares for everyone who lives here', () => {
  const weighed = (people, weights) =>
    people.map(({ id }, place) => ({ userId: id, weight: weights[place] }));

  async function start(side) {
    await server.setTime('2027-03-20T10:00:00Z');
    const { flat, members, path } = await flatWithRent({
      ...EVERYONE,
      amountMinor: 105_000,
      covers: { side, count: 'lived' },
      dueDay: side === 'after' ? '2027-04-01' : '2027-05-01',
    });
    await members[0].patch(path, {
      everyone: true,
      splitMethod: 'shares',
      participants: weighed(members, [14, 12, 9]),
    });
    return { flat, members, path };
  }

  it('keeps a leaver’s weight for their last days when the others’ are edited', async () => {
    const { members, path } = await start('before');
    const [ana, ben, cleo] = members;
    await server.setTime('2027-04-10T10:00:00Z');
    await cleo.leave();
    const dan = await addName(ana, 'Dan', '2027-04-11');
    await ana.patch(path, {
      everyone: true,
      participants: weighed([ana, ben, dan], [145, 115, 90]),
      weightDecimals: 1,
    });
    await server.setTime('2027-05-01T10:00:00Z');
    expect(sharesOf(await latestOf(ana))).toEqual([
      43_500, 34_500, 9000, 18_000,
    ]);
  });
});

describe('a bill that names its people', () => {
  it('posts several payers, items, weights and another currency as an expense has them', async () => {
    const { members } = await server.createFlat();
    const [ana, ben, cleo] = members;
    const cost = {
      payerId: undefined,
      payers: [
        { userId: ana.id, paidMinor: 30_000 },
        { userId: ben.id, paidMinor: 60_000 },
      ],
      items: [{ description: 'Garage', amountMinor: 5000, userIds: [cleo.id] }],
      original: { currency: 'USD', amountMinor: 99_000 },
      splitMethod: 'shares',
      weightDecimals: 1,
      participants: [
        { userId: ana.id, weight: 95 },
        { userId: ben.id, weight: 120 },
      ],
    };
    const body = rentBody(ana, [], { ...cost, date: '2027-01-04' });
    const { id, billId, createdAt, ...byHand } = await ana.post(
      '/expenses',
      body,
    );
    const bill = await ana.post('/bills', { ...body, dueDay: '2027-01-04' });
    expect(await latestOf(ana)).toMatchObject({ ...byHand, billId: bill.id });

    await ana.patch(`/bills/${bill.id}`, { description: 'Flat' });
    const { payerId, ...kept } = cost;
    expect(await billOf(ana)).toMatchObject(kept);
    await ana.patch(`/bills/${bill.id}`, {
      payerId: ana.id,
      items: [],
      original: null,
    });
    for (const name of ['payers', 'items', 'original']) {
      expect(await billOf(ana)).not.toHaveProperty(name);
    }
  });

  it('does not charge someone for the day after their last', async () => {
    const { ana, cleo } = await flatWithRent();
    await cleo.patch(memberPath(cleo, cleo), { movedOut: '2027-01-31' });
    await server.setTime('2027-02-01T00:00:00Z');
    expect((await billOf(ana)).status).toBe('review');
    expect(await postedDays(ana)).toEqual([]);
  });

  it('keeps a leaver through its review for the period that they lived in, and no longer', async () => {
    await server.setTime('2027-04-10T10:00:00Z');
    const { ana, cleo, path } = await flatWithRent({
      covers: { side: 'before', count: 'lived' },
      dueDay: '2027-05-01',
    });
    await cleo.leave();
    await server.setTime('2027-06-02T10:00:00Z');

    expect((await ana.send('PATCH', path, { payerId: cleo.id })).status).toBe(
      400,
    );
    expect(await ana.patch(path, {})).toMatchObject({
      status: 'review',
      dueDay: '2027-06-01',
    });
    expect(await netsOf(ana)).toEqual([50_000, -40_000, -10_000]);
    expect((await ana.send('PATCH', path, {})).status).toBe(400);
  });

  it('takes a newcomer from its next day on, with the weight that is given', async () => {
    const { flat, ana, ben, cleo, bill } = await flatWithRent({
      dueDay: '2027-01-01',
    });
    const byRoom = await ana.post(
      '/bills',
      rentBody(ana, [], {
        splitMethod: 'shares',
        participants: [
          { userId: ana.id, weight: 14 },
          { userId: ben.id, weight: 10 },
        ],
      }),
    );
    const dan = await server.signUp('Dan');
    await dan.join(flat);
    const joining = { userId: dan.id, billIds: [bill.id, byRoom.id] };

    expect((await cleo.send('POST', '/bills/join', joining)).status).toBe(403);
    await expect(dan.post('/bills/join', joining)).rejects.toThrow(
      'needs a weight for Dan',
    );
    await dan.post('/bills/join', {
      ...joining,
      weights: [{ billId: byRoom.id, weight: 120, weightDecimals: 1 }],
    });
    await ana.post('/bills/join', joining);
    expect((await ana.sync()).bills.map(sharesOf)).toEqual([
      [22_500, 22_500, 22_500, 22_500],
      [35_000, 25_000, 30_000],
    ]);
    expect(await netsOf(dan)).toEqual([60_000, -30_000, -30_000, 0]);
  });

  it('charges a newcomer nothing until they have moved in', async () => {
    const { members, ana, bill } = await flatWithRent();
    const dan = await addName(ana, 'Dan', '2027-03-01');
    await ana.post('/bills/join', { userId: dan.id, billIds: [bill.id] });

    await server.setTime('2027-02-01T10:00:00Z');
    expect((await latestOf(ana)).shares).toMatchObject(among(members));
    await server.setTime('2027-03-01T10:00:00Z');
    expect(sharesOf(await latestOf(ana))).toEqual(Array(4).fill(22_500));
  });

  it('follows a name to the account that claims it', async () => {
    const { flat, members } = await server.createFlat(['Ana']);
    const [ana] = members;
    const name = await addName(ana, 'Dan');
    await ana.post('/bills', rentBody(name, [ana, name]));
    const dan = await claim(await server.signUp('Dan'), flat, name);

    await server.setTime('2027-02-01T00:00:00Z');
    expect(await latestOf(ana)).toMatchObject({
      payerId: dan.id,
      shares: among([ana, dan]),
    });
  });

  it.each([
    [{ everyone: true, splitMethod: 'exact' }, 'splitMethod'],
    [{ everyone: true, splitMethod: 'shares' }, 'participants'],
    [{ participants: undefined }, 'participants'],
    [
      { amountMinor: null, original: { currency: 'USD', amountMinor: 5 } },
      'amountMinor',
    ],
    [{ interval: 48, covers: { side: 'after', count: 'lived' } }, 'covers'],
    [{ endDay: '2027-01-31' }, 'endDay'],
  ])('refuses %j', async (changes, field) => {
    const [ana] = (await server.createFlat(['Ana'])).members;
    expect(
      await ana.send('POST', '/bills', rentBody(ana, [ana], changes)),
    ).toMatchObject({ status: 400, body: { field } });
    expect(await billOf(ana)).toBeUndefined();
  });
});

describe('a bill without an amount', () => {
  const GAS = { description: 'Gas', amountMinor: null };

  it('asks its payer on each due day, and posts only what it is told', async () => {
    const { ana, cleo, path } = await flatWithRent(GAS);
    const { pushes, socket } = await ana.listen();
    for (const day of ['02-01', '02-02', '03-01', '04-01']) {
      await server.setTime(`2027-${day}T00:00:00Z`);
    }
    await expect
      .poll(() => pushes.map(({ title }) => title))
      .toEqual(Array(3).fill('How much is “Gas” this time?'));
    socket.close();
    expect(await postedDays(ana)).toEqual([]);

    const tell = async (member, dueDay, amountMinor) =>
      (await member.send('POST', `${path}/amount`, { dueDay, amountMinor }))
        .status;
    expect(await tell(cleo, '2027-02-01', 3000)).toBe(403);
    expect(await tell(ana, '2027-02-01', 3000)).toBe(200);
    expect(await tell(ana, '2027-02-01', 3000)).toBe(409);
    expect(await tell(ana, '2027-03-01', null)).toBe(200);
    expect(await tell(ana, '2027-04-01', 600)).toBe(200);
    expect(await tell(ana, '2027-05-01', 600)).toBe(409);
    expect(await postedDays(ana)).toEqual(['2027-02-01', '2027-04-01']);
    expect(await netsOf(ana)).toEqual([2400, -1200, -1200]);
    expect((await billOf(ana)).amountMinor).toBeNull();
  });

  it('lets the payer correct the amount that they gave', async () => {
    const [ana, ben] = (await server.createFlat()).members;
    const dueDay = '2027-01-04';
    const { id } = await ana.post(
      '/bills',
      rentBody(ben, [ana], { ...GAS, dueDay }),
    );
    await ben.post(`/bills/${id}/amount`, { dueDay, amountMinor: 72_000 });
    await ben.patch(`/expenses/${(await latestOf(ben)).id}`, {
      amountMinor: 7200,
    });
    expect(await netsOf(ana)).toEqual([-7200, 7200, 0]);
  });

  it('charges a leaver for a day that was open when they left, and for no later one', async () => {
    const { ana, cleo, path } = await flatWithRent(GAS);
    const tell = (dueDay) =>
      ana.send('POST', `${path}/amount`, { dueDay, amountMinor: 3000 });
    await server.setTime('2027-02-05T10:00:00Z');
    await cleo.leave();
    await ana.patch(path, {});
    await tell('2027-02-01');

    await server.setTime('2027-03-01T10:00:00Z');
    expect((await tell('2027-03-01')).status).toBe(409);
    expect((await billOf(ana)).review.reason).toBe('left');
    expect(await netsOf(ana)).toEqual([2000, -1000, -1000]);
  });
});

describe('a bill’s calendar', () => {
  it('ends, and goes on when the end is moved', async () => {
    const { ana, cleo, path } = await flatWithRent({
      dueDay: '2026-11-01',
      endDay: '2026-12-15',
    });
    expect((await billOf(ana)).status).toBe('ended');
    expect((await ana.send('POST', `${path}/resume`, {})).status).toBe(409);
    expect((await ana.patch(path, { endDay: '2027-01-01' })).status).toBe(
      'ended',
    );
    await cleo.leave();
    await server.setTime('2027-02-01T00:00:00Z');
    expect((await billOf(ana)).status).toBe('ended');
    expect(await postedDays(ana)).toEqual([
      '2026-11-01',
      '2026-12-01',
      '2027-01-01',
    ]);
  });

  it('asks before a month that was paid in advance is paid afterwards too', async () => {
    const { ana, path } = await flatWithRent({
      dueDay: '2027-01-01',
      covers: { side: 'after', count: 'lived' },
    });
    const covers = { side: 'before', count: 'lived' };
    expect((await ana.send('PATCH', path, { covers })).body).toMatchObject({
      needsConfirmation: true,
      message: expect.stringContaining('January 2027 is already posted'),
    });
    expect(
      await ana.patch(path, { covers, dueDay: '2027-03-01' }),
    ).toMatchObject({ covers });
  });

  it('can be the last Friday of the month', async () => {
    const { ana } = await flatWithRent({
      weekdays: [5],
      weeksOfMonth: [-1],
      dueDay: '2026-10-01',
    });
    expect(await postedDays(ana)).toEqual([
      '2026-10-30',
      '2026-11-27',
      '2026-12-25',
    ]);
  });
});

it('opens a 1.0.0 bill that waits for review, and asks before posting days that may have been paused', async () => {
  const { ana } = await upgradeFrom('1.0.0', {
    prepare: (sql) =>
      sql(
        `update bills set status = 'review', post_at = null, due_day = '2027-01-02', day_of_month = 2, last_posted_day = null`,
      ),
  });
  const bill = await billOf(ana);
  expect(bill).toMatchObject({
    everyone: false,
    review: { reason: 'left', wasPaused: null },
  });
  const path = `/bills/${bill.id}`;
  const review = { participants: among([ana]) };

  expect((await ana.send('PATCH', path, review)).body).toMatchObject({
    needsConfirmation: true,
    message: expect.stringContaining('posts 1 expense, from Sat 2 Jan'),
  });
  expect(await billOf(ana)).toEqual(bill);
  await ana.patch(`${path}?confirm=true`, review);
  expect(
    (await historyOf(ana)).filter(({ date }) => date === '2027-01-02'),
  ).toMatchObject([
    {
      billId: bill.id,
      description: bill.description,
      amountMinor: bill.amountMinor,
    },
  ]);
});
