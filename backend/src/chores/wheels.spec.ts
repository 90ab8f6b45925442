import { describe, expect, it } from 'vitest';
import { addName, claim, memberPath } from '../people/testing/people-calls.ts';
import { weeklyChore } from '../testing/samples.ts';
import { startTestServer } from '../testing/test-server.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

const at = (day) => `2027-${day}T10:00:00Z`;
const goTo = (day) => server.setTime(at(day));

async function setUp(names?) {
  const { flat, members } = await server.createFlat(names);
  const [ana, ben, cleo] = members;
  const add = (title, more = {}) =>
    ana.post(
      '/chores',
      weeklyChore(members, { title, dueDay: '2027-01-10', ...more }),
    );
  const choreIds: string[] = [];
  for (const title of ['Bath', 'Kitchen', 'Floors']) {
    choreIds.push((await add(title)).id);
  }
  const wheel = await ana.post('/wheels', { choreIds });
  const bath = `/chores/${choreIds[0]}`;
  const letterOf = (userId) =>
    'ABCD'[members.findIndex(({ id }) => id === userId)];
  return {
    ...{ flat, members, ana, ben, cleo, add, choreIds, wheel, bath },
    holders: async () =>
      (await ana.sync()).chores
        .map(({ assigneeId }) => letterOf(assigneeId))
        .join(''),
    endings: async () =>
      (await ana.get(`${bath}/history`)).entries
        .map(({ kind, userId }) => `${kind} ${letterOf(userId)}`)
        .reverse(),
    missNotices: async (member) =>
      (await member.sync()).notices.filter(
        ({ code, subject }) =>
          code === 'turnMissed' && subject.id === choreIds[0],
      ),
  };
}

describe('a wheel', () => {
  it('deals at once, and follows a trip and its cancelling', async () => {
    const { ben, holders, add } = await setUp();
    expect(await holders()).toBe('ABC');
    const trip = await ben.post('/absences', {
      from: '2027-01-04',
      to: '2027-01-17',
    });
    expect(await holders()).toBe('ACC');
    await ben.delete(`/absences/${trip.id}`);
    expect(await holders()).toBe('ABC');
    expect((await add('Bins')).wheelId).toBeNull();
  });

  it('follows a name, its claim and a leaver with no edit', async () => {
    const { members, ana, cleo, holders } = await setUp();
    const name = await addName(ana, 'Dev');
    await cleo.leave();
    expect(await holders()).toBe('ABA');
    await goTo('01-17');
    members.push(name);
    const dealt = await holders();
    expect([...dealt].sort()).toEqual([...'ABD']);
    members[3] = await claim(
      await server.signUp('Dev'),
      (await ana.sync()).flat,
      name,
    );
    expect(await holders()).toBe(dealt);
    const { flat: synced, chores } = await ana.sync();
    expect(JSON.stringify([synced, chores])).not.toContain(name.id);
  });

  it('takes chores on and off, and leaves plain rotations when it goes', async () => {
    const { ana, ben, cleo, wheel, choreIds, add, holders } = await setUp();
    const path = `/wheels/${wheel.id}`;
    await ana.patch(path, {
      choreIds: choreIds.slice(0, 2),
      order: [ana.id, ben.id],
    });
    await ana.post('/chores/add-to-rotations', { userId: cleo.id, choreIds });
    expect(await add('Bins', { wheelId: wheel.id })).toMatchObject({
      wheelId: wheel.id,
      assigneeId: cleo.id,
    });
    await ben.delete(path);
    expect(await holders()).toBe('ABCC');
    await goTo('02-01');
    expect(await ana.sync()).toMatchObject({
      flat: { wheels: [] },
      chores: Array(4).fill({ wheelId: null, turn: 0 }),
    });
  });

  it('refuses what does not fit, with the reason, and an eleventh wheel', async () => {
    const { ana, add, bath, choreIds } = await setUp();
    const refusal = async (method, path, body) => {
      const { status, body: error } = await ana.send(method, path, body);
      return `${status} ${error.code}`;
    };
    const alone = async (more?) => ({
      choreIds: [(await add('Oven', more)).id],
    });
    expect(await refusal('POST', '/wheels', { choreIds })).toBe(
      '409 alreadyOnWheel',
    );
    expect(
      await refusal('POST', '/wheels', await alone({ frequency: 'needed' })),
    ).toBe('400 wheelNeedsRepeat');
    await ana.patch(`/chores/${choreIds[1]}`, { frequency: 'monthly' });
    expect(await refusal('PATCH', bath, { interval: 2 })).toBe(
      '400 wheelMixesPeriods',
    );
    for (let count = 1; count < 10; count += 1) {
      await ana.post('/wheels', await alone());
    }
    expect(await refusal('POST', '/wheels', await alone())).toBe(
      '409 tooManyWheels',
    );
  });
});

describe('a missed turn', () => {
  it('is recorded once by two servers after downtime, and its holder is told once', async () => {
    const second = await startTestServer({ database: server.database });
    const { ana, ben, cleo, bath, endings, missNotices } = await setUp();
    await Promise.all(
      [server, second].map(({ setTime }) => setTime(at('01-31'))),
    );
    await second.close();
    expect(await endings()).toEqual(['missed A', 'missed B', 'missed C']);
    expect(await missNotices(ben)).toMatchObject([
      { title: '“Bath” has moved on from your turn of Sun 17 Jan' },
    ]);
    expect((await ana.post(`${bath}/complete`)).turnBalances).toEqual({
      [ana.id]: 1,
      [cleo.id]: -1,
    });
  });

  it('stays a leaver’s, when their last day passes in the same downtime', async () => {
    const { ben, endings } = await setUp();
    await ben.patch(memberPath(ben, ben), { movedOut: '2027-02-20' });
    await goTo('03-01');
    expect((await endings()).slice(0, 6).join()).toBe(
      'missed A,missed B,missed C,missed A,missed B,missed C',
    );
  });

  it.each([false, true])(
    'is cancelled by a tick that was made in time (next turn done: %s)',
    async (isNextDone) => {
      const { ana, ben, bath, endings, missNotices } = await setUp();
      await goTo('01-17');
      if (isNextDone) await ben.post(`${bath}/complete`);
      const arrive = (day) =>
        ana.post(`${bath}/complete`, { turn: 0, completedAt: at(day) });
      expect((await arrive('01-17')).ignored.reason).toBe('alreadyMissed');
      expect((await arrive('01-10')).ignored).toBeUndefined();
      expect((await arrive('01-10')).ignored.reason).toBe('alreadyDone');
      if (!isNextDone) await ben.post(`${bath}/complete`);
      expect(await endings()).toEqual(['done A', 'done B']);
      expect((await ana.get(bath)).turnBalances).toEqual({});
      expect((await ana.sync()).members[0].xp).toBe(10);
      expect(await missNotices(ana)).toEqual([]);
    },
  );

  it('comes of the next owner’s tick, and goes with its undo', async () => {
    const { ana, ben, bath, endings, missNotices } = await setUp();
    await goTo('01-12');
    const before = await ben.get(bath);
    await ben.post(`${bath}/complete`, { turn: 0 });
    expect(await endings()).toEqual(['missed A', 'done B']);
    expect(await ben.post(`${bath}/undo`)).toEqual(before);
    expect([await endings(), await missNotices(ana)]).toEqual([[], []]);

    await goTo('01-18');
    await ben.post(`${bath}/complete`, { turn: 0, completedAt: at('01-13') });
    expect(await endings()).toEqual(['missed A', 'done B']);
  });
});

it('moves a turn, and pauses a chore until a day', async () => {
  const { ana, bath, endings } = await setUp();
  expect(
    await ana.post(`${bath}/move`, { dueDay: '2027-01-12' }),
  ).toMatchObject({ dueDay: '2027-01-12', ownerId: ana.id });
  expect(
    (await ana.post(`${bath}/pause`, { until: '2027-01-27' })).dueDay,
  ).toBeNull();
  await goTo('01-27');
  expect(await ana.get(bath)).toMatchObject({
    pause: null,
    dueDay: '2027-01-31',
  });
  expect(await endings()).toEqual([]);
});

it('gives the turn and the XP to a flatmate who is said to have done it', async () => {
  const { ana, ben, bath } = await setUp();
  await ben.post(`${bath}/complete`, { doneBy: ana.id });
  expect((await ana.get(`${bath}/history`)).entries).toMatchObject([
    { userId: ana.id, recordedBy: ben.id },
  ]);
  expect((await ana.sync()).members).toMatchObject([{ xp: 10 }, { xp: 0 }, {}]);
});

it('counts a cover against whoever owned the turn when it was made', async () => {
  const { ana, cleo, bath } = await setUp();
  const completedAt = server.now().toISOString();
  await server.advance(3_600_000);
  await ana.post('/absences', { from: '2027-01-09', to: '2027-01-11' });
  const { turnBalances } = await cleo.post(`${bath}/complete`, {
    cover: true,
    completedAt,
  });
  expect(turnBalances).toEqual({ [ana.id]: -1, [cleo.id]: 1 });
});
