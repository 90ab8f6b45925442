import { describe, expect, it } from 'vitest';
import {
  addName,
  claim,
  memberOf,
  memberPath,
} from '../people/testing/people-calls.ts';
import { createChoreFlat } from '../testing/chore-flat.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

const days = (from, to = from) => ({ from: `2027-${from}`, to: `2027-${to}` });
const goTo = (day) => server.setTime(`2027-${day}T10:00:00Z`);

async function setUp() {
  const flat = await createChoreFlat(server);
  const { members, ana, path } = flat;
  const letterOf = (userId) =>
    'ABC'[members.findIndex(({ id }) => id === userId)];
  return {
    ...flat,
    /** By sync and by the chore's own route, which must agree. */
    async holder(reader = ana) {
      const chore = await reader.get(path);
      expect((await reader.sync()).chores[0]).toEqual(chore);
      return letterOf(chore.assigneeId);
    },
    /** Who holds this turn and those that follow, as each is ticked with no field. */
    async play(count) {
      const holders = [(await ana.get(path)).assigneeId];
      while (holders.length < count) {
        await server.advance(61_000);
        holders.push((await ana.post(`${path}/complete`)).assigneeId);
      }
      return holders.map(letterOf).join('');
    },
  };
}

describe('covering', () => {
  it('gives the XP to whoever taps, and has the turn paid back', async () => {
    const { ana, ben, path, xp, play } = await setUp();
    const covered = await ben.post(`${path}/complete`, { cover: true });
    expect(covered.turnBalances).toEqual({ [ana.id]: -1, [ben.id]: 1 });
    expect(await xp()).toEqual([0, 10, 0]);
    expect((await ana.get(`${path}/history`)).entries).toMatchObject([
      { userId: ben.id, assigneeId: ana.id, isCover: true },
    ]);
    expect(await play(5)).toBe('ACABC');
  });

  it('credits my own turn to me when it was swapped away before my tick arrived', async () => {
    const { ana, cleo, path, play } = await setUp();
    await cleo.post(`${path}/swap`, { userId: cleo.id });
    await ana.post(`${path}/complete`, { turn: 0, cover: true });
    expect(await play(4)).toBe('BCAB');
  });

  it('is undone exactly', async () => {
    const { ben, chore, path } = await setUp();
    await ben.post(`${path}/complete`, { cover: true });
    expect(await ben.post(`${path}/undo`)).toEqual(chore);
  });

  it('is forgiven once, by whoever is owed', async () => {
    const { ana, ben, cleo, path, play } = await setUp();
    await ben.post(`${path}/complete`, { cover: true });
    const forgive = async (member, body = {}) =>
      (
        await member.send('POST', `${path}/forgive`, {
          userId: ana.id,
          ...body,
        })
      ).status;
    expect(await forgive(ana, { owedId: ben.id })).toBe(403);
    expect([
      await forgive(cleo),
      await forgive(ben),
      await forgive(ben),
    ]).toEqual([409, 200, 409]);
    expect(await play(3)).toBe('BCA');
  });

  it('lapses when the debtor leaves', async () => {
    const { ana, ben, cleo, path } = await setUp();
    await ana.post(`${path}/swap`, { userId: ben.id });
    await ben.post(`${path}/give-back`);
    await ana.patch(path, {
      rotation: [cleo.id, ben.id, ana.id],
      assigneeId: cleo.id,
    });
    await ben.post(`${path}/complete`, { cover: true });
    await cleo.leave();
    const { turnBalances, assigneeId } = await ana.get(path);
    expect([turnBalances, assigneeId]).toEqual([{}, ben.id]);
  });
});

describe('absences', () => {
  it('give the turn back when the trip is cancelled', async () => {
    const { ana, holder } = await setUp();
    const trip = await ana.post('/absences', days('01-04', '01-08'));
    expect(await holder()).toBe('B');
    await ana.delete(`/absences/${trip.id}`);
    expect(await holder()).toBe('A');
  });

  it('give a leaver’s overdue turn to someone at home, who is not late for it', async () => {
    const { ana, ben, cleo, path, holder } = await setUp();
    await ana.patch(path, {
      rotation: [cleo.id, ben.id, ana.id],
      assigneeId: cleo.id,
    });
    await ben.post('/absences', days('01-05', '01-09'));
    await goTo('01-05');
    await cleo.leave();
    expect(await holder()).toBe('A');
    expect((await ana.post(`${path}/complete`)).turnBalances).toEqual({});
    expect((await ana.get(`${path}/history`)).entries).toMatchObject([
      { assigneeId: ana.id, daysLate: 0 },
    ]);
  });

  it('leave a swapped turn with the giver, owing nothing, when the taker goes away', async () => {
    const { ana, cleo, path, holder, play } = await setUp();
    await ana.post(`${path}/swap`, { userId: cleo.id });
    await cleo.post('/absences', days('01-04'));
    expect(await holder()).toBe('A');
    expect(await play(5)).toBe('ABCAB');
  });

  it('put off paying a swap back until the giver is home', async () => {
    const { ana, ben, path, play } = await setUp();
    await ana.post('/absences', days('01-11'));
    await ana.post(`${path}/swap`, { userId: ben.id });
    expect(await play(8)).toBe('BBCAACAB');
  });

  it('pass an overdue turn on at the midnight that a trip begins, with no write', async () => {
    const { ana, ben, path, holder } = await setUp();
    await ana.post('/absences', days('01-05', '01-14'));
    const { revision } = await ben.sync();
    expect(await holder()).toBe('A');
    await goTo('01-05');
    expect((await ben.sync(revision)).chores[0].assigneeId).toBe(ben.id);
    expect((await ben.post(`${path}/complete`)).turnBalances).toEqual({
      [ana.id]: -1,
      [ben.id]: 1,
    });
  });

  it('credit a tick that waited for signal to whoever held the turn that day', async () => {
    const { ana, path } = await setUp();
    await ana.post('/absences', days('01-05', '01-14'));
    await goTo('01-06');
    const tap = { turn: 0, completedAt: '2027-01-04T20:00:00Z' };
    expect((await ana.post(`${path}/complete`, tap)).turnBalances).toEqual({});
  });

  it('pass an overdue turn on from the day that they are backdated', async () => {
    const { ana, ben, path, holder } = await setUp();
    await goTo('01-08');
    await ana.post('/absences', days('01-03', '01-05'));
    expect(await holder()).toBe('B');
    expect((await ben.post(`${path}/complete`)).turnBalances).toEqual({});
    expect((await ana.get(`${path}/history`)).entries[0].daysLate).toBe(0);
  });
});

describe('a member without an account', () => {
  async function withDev() {
    const flat = await setUp();
    const { ana, ben, add } = flat;
    const { id: devId } = await addName(ana, 'Dev');
    const { id } = await add({ rotation: [devId, ana.id, ben.id] });
    return { ...flat, devId, path: `/chores/${id}` };
  }

  it('gets the XP for a turn that someone records, who can undo it', async () => {
    const { ben, devId, path, xp } = await withDev();
    const done = await ben.post(`${path}/complete`, { doneBy: devId });
    expect(done.lastCompletion.userId).toBe(devId);
    expect(await xp()).toEqual([0, 0, 0, 10]);
    await ben.post(`${path}/undo`);
    expect(await xp()).toEqual([0, 0, 0, 0]);
  });

  it.each(['claimed', 'merged', 'removed'])(
    'is still credited with a tick that waited for signal while the name was %s',
    async (fate) => {
      const { flat, ana, ben, cleo, devId, path } = await withDev();
      const name = { id: devId };
      const completedAt = server.now().toISOString();
      await server.advance(3_600_000);
      let doer = name;
      if (fate === 'claimed') {
        doer = await claim(await server.signUp('Dev'), flat, name);
      } else if (fate === 'merged') {
        doer = cleo;
        await ana.post(`${memberPath(ana, name)}/merge`, { toUserId: cleo.id });
      } else {
        await ana.delete(memberPath(ana, name));
      }

      const tap = { turn: 0, completedAt, doneBy: devId };
      expect(await ben.post(`${path}/complete`, tap)).toMatchObject({
        turn: 1,
        lastCompletion: { userId: doer.id },
      });
      expect((await memberOf(ana, doer)).xp).toBe(10);
    },
  );

  it('keeps their place, balance and history when the name is claimed', async () => {
    const { flat, ana, ben, devId, path } = await withDev();
    await ana.post(`${path}/complete`, { cover: true });
    await ben.post(`${path}/skip`);
    const dev = await claim(await server.signUp('Dev'), flat, { id: devId });
    const claimed = {
      rotation: [dev.id, ana.id, ben.id],
      assigneeId: dev.id,
      turnBalances: { [dev.id]: -1, [ana.id]: 1 },
    };
    expect(await ana.get(path)).toMatchObject(claimed);
    expect(await ben.post(`${path}/undo`)).toMatchObject(claimed);
    expect(
      JSON.stringify([await ana.get(path), await ana.get(`${path}/history`)]),
    ).not.toContain(devId);
  });
});

describe('telling the holder', () => {
  const noticesOf = async (member) =>
    (await member.sync()).notices.map(({ title }) => title);

  it('happens once when a chore needs doing', async () => {
    const { ana, ben, cleo, add } = await setUp();
    const { id } = await add({
      title: 'Dishwasher',
      frequency: 'needed',
      dueAt: undefined,
    });
    await goTo('01-06');
    for (const member of [ben, cleo]) {
      expect((await member.post(`/chores/${id}/needed`)).dueDay).toBe(
        '2027-01-06',
      );
    }
    expect(await noticesOf(ana)).toEqual(['It needs doing: Dishwasher']);
    expect(await noticesOf(ben)).toEqual([]);
    expect(await ana.post(`/chores/${id}/complete`)).toMatchObject({
      dueDay: null,
      assigneeId: ben.id,
    });
  });

  it('is for an overdue turn, once a day at most', async () => {
    const { ana, ben, cleo, path } = await setUp();
    const remind = async (member) =>
      (await member.send('POST', `${path}/remind`)).status;
    expect(await remind(ben)).toBe(409);
    await goTo('01-05');
    expect([await remind(ben), await remind(cleo)]).toEqual([200, 409]);
    expect(await noticesOf(ana)).toEqual(['Still to do: Bins']);
    await goTo('01-06');
    expect(await remind(cleo)).toBe(200);
  });
});

it('shares the check-list’s ticks, and clears them when the turn ends', async () => {
  const { ana, ben, add } = await setUp();
  const path = `/chores/${(await add({ checklist: ['Sink', 'Floor'] })).id}`;
  const tick = (member, step) =>
    member.post(`${path}/check`, { turn: 0, step, checked: true });
  await Promise.all([tick(ana, 1), tick(ben, 0)]);
  expect((await ben.sync()).chores[1].checkedSteps).toEqual([0, 1]);
  await ana.post(`${path}/complete`);
  expect((await tick(ben, 0)).checkedSteps).toEqual([]);
  expect((await ana.post(`${path}/undo`)).checkedSteps).toEqual([0, 1]);
});

it('leaves a trace when someone edits themselves out of a turn', async () => {
  const { flat, ana, ben, cleo, path } = await setUp();
  await ana.patch(path, { rotation: [ben.id, cleo.id] });
  expect(
    (await ben.get(`/flats/${flat.id}/activity`)).entries[0],
  ).toMatchObject({
    kind: 'choreEdited',
    actorId: ana.id,
    before: { assigneeId: ana.id },
    after: { assigneeId: ben.id, rotation: [ben.id, cleo.id] },
  });
});
