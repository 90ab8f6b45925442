import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createChoreFlat } from '../testing/chore-flat.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

describe('completing', () => {
  it('gives XP to whoever taps and passes the turn on', async () => {
    const { ana, ben, cleo, path, xp } = await createChoreFlat(server);
    await server.setTime('2027-01-06T10:00:00Z');
    const { body: chore, status } = await cleo.send('POST', `${path}/complete`);
    expect(status).toBe(200);
    expect(chore).toMatchObject({
      assigneeId: ben.id,
      rotationIndex: 1,
      turn: 1,
      dueAt: '2027-01-11T00:00:00.000Z',
    });
    expect((await ben.sync()).chores).toEqual([chore]);
    expect(await xp()).toEqual([0, 0, 10]);
    expect((await ben.get(`${path}/history`)).entries).toMatchObject([
      { userId: cleo.id, assigneeId: ana.id, daysLate: 2, xpAwarded: 10 },
    ]);
  });

  it.each([{ turn: 0 }, {}])(
    'counts one of twelve simultaneous taps with %j',
    async (body) => {
      const names = [...'ABCDEFGHIJKL'];
      const { members, ana, path, xp } = await createChoreFlat(server, names);
      const answers = await Promise.all(
        members.map((member) => member.post(`${path}/complete`, body)),
      );
      const winner = members[answers.findIndex(({ ignored }) => !ignored)];
      expect(
        answers.filter(({ ignored }) => ignored?.byUserId === winner.id),
      ).toHaveLength(11);
      expect(await ana.get(path)).toMatchObject({ turn: 1, rotationIndex: 1 });
      expect((await xp()).filter(Boolean)).toEqual([10]);
    },
  );

  it('tells a phone that was offline who did or skipped the turn', async () => {
    const { ana, ben, cleo, path, xp } = await createChoreFlat(server);
    await ben.post(`${path}/complete`);
    await cleo.post(`${path}/skip`);
    await server.setTime('2027-01-05T10:00:00Z');
    const ignoredOf = async (turn) =>
      (await ana.post(`${path}/complete`, { turn })).ignored;
    expect(await ignoredOf(0)).toEqual({
      reason: 'alreadyDone',
      byUserId: ben.id,
    });
    expect(await ignoredOf(1)).toEqual({
      reason: 'alreadySkipped',
      byUserId: cleo.id,
    });
    expect(
      (await ana.send('POST', `${path}/complete`, { turn: 3 })).status,
    ).toBe(409);
    expect(await xp()).toEqual([0, 10, 0]);
  });

  it('counts turns queued over three days, in the month that they were tapped', async () => {
    const { ana, add } = await createChoreFlat(server);
    const { id } = await add({
      frequency: 'daily',
      dueAt: '2026-12-30T12:00:00Z',
    });
    for (const [turn, day] of [
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
    ].entries()) {
      await ana.post(`/chores/${id}/complete`, {
        turn,
        completedAt: `${day}T19:00:00+01:00`,
      });
    }
    expect(await ana.get(`/chores/${id}`)).toMatchObject({
      turn: 3,
      dueDay: '2027-01-02',
    });
    expect((await ana.sync()).members[0]).toMatchObject({
      xp: 30,
      xpThisMonth: 10,
      choresCompleted: 3,
    });
  });

  it.each(['2030-01-01T00:00:00Z', '9999-12-31T23:59:59Z'])(
    'takes a tap from the future, %s, as now',
    async (completedAt) => {
      const { ana, path } = await createChoreFlat(server);
      const chore = await ana.post(`${path}/complete`, {
        completedAt,
      });
      expect(chore.dueDay).toBe('2027-01-11');
    },
  );

  it('answers a resent request as it did the first time', async () => {
    const { ana, path, xp } = await createChoreFlat(server);
    const key = { 'idempotency-key': randomUUID() };
    const first = await ana.send('POST', `${path}/complete`, {}, key);
    await server.advance(120_000);
    expect((await ana.send('POST', `${path}/complete`, {}, key)).body).toEqual(
      first.body,
    );
    expect(await xp()).toEqual([10, 0, 0]);
  });

  it('syncs a finished one-off for 30 days, and then only pages it', async () => {
    const { ana, add } = await createChoreFlat(server);
    const { id } = await add({ frequency: 'once' });
    await ana.post(`/chores/${id}/complete`);
    await server.setTime('2027-02-03T10:00:00Z');
    expect((await ana.sync()).chores[1]).toMatchObject({ id, status: 'done' });
    await server.setTime('2027-02-04T10:00:00Z');
    expect((await ana.sync()).chores).toHaveLength(1);
    expect((await ana.get('/chores/history')).entries).toMatchObject([
      { choreId: id },
    ]);
  });
});

describe('undoing', () => {
  it('restores the chore and the XP, and counts nowhere', async () => {
    const { ana, ben, chore, path, xp } = await createChoreFlat(server);
    await ben.post(`${path}/complete`);
    expect(await ben.post(`${path}/undo`, { turn: 0 })).toEqual(chore);
    expect((await ana.sync()).chores).toEqual([chore]);
    expect((await ana.sync()).members[1]).toMatchObject({
      xp: 0,
      xpThisMonth: 0,
      choresCompleted: 0,
    });
    expect((await ana.get('/chores/history')).entries).toEqual([]);
    expect((await ana.get('/chores/fairness')).thisMonth[1].doneXp).toBe(0);
    await ben.post(`${path}/complete`, { turn: 0 });
    expect(await xp()).toEqual([0, 10, 0]);
  });

  it('is for whoever tapped or the admin, once, until its schedule changes', async () => {
    const { ana, ben, cleo, path } = await createChoreFlat(server);
    const undo = async (user) =>
      (await user.send('POST', `${path}/undo`)).status;
    expect(await undo(ana)).toBe(409);
    await ben.post(`${path}/complete`);
    await ben.post(`${path}/skip`);
    expect([await undo(cleo), await undo(ana), await undo(ana)]).toEqual([
      403, 200, 409,
    ]);
    await ben.post(`${path}/skip`);
    await cleo.patch(path, { title: 'Glass', notes: 'Rinse', xpValue: 5 });
    expect(await undo(ben)).toBe(200);
    await ben.post(`${path}/skip`);
    await cleo.patch(path, { interval: 2 });
    expect(await undo(ben)).toBe(409);
  });

  it('does not reopen a one-off for someone who has left', async () => {
    const { ana, ben, add } = await createChoreFlat(server);
    const { id } = await add({
      frequency: 'once',
      rotation: [],
      assigneeId: ben.id,
    });
    await ben.post(`/chores/${id}/complete`);
    await ben.leave();
    expect((await ana.send('POST', `/chores/${id}/undo`)).status).toBe(409);
  });
});

it('skips without XP, keeping the person', async () => {
  const { ana, path, xp } = await createChoreFlat(server);
  expect(await ana.post(`${path}/skip`, { turn: 0 })).toMatchObject({
    assigneeId: ana.id,
    dueDay: '2027-01-11',
    turn: 1,
  });
  expect((await ana.send('POST', `${path}/skip`, { turn: 0 })).status).toBe(
    409,
  );
  expect(await xp()).toEqual([0, 0, 0]);
  expect((await ana.get(`${path}/history`)).entries).toMatchObject([
    { kind: 'skipped' },
  ]);
});

it('stops skipping at the end of the calendar', async () => {
  const { ana, add } = await createChoreFlat(server);
  const { id } = await add({ dueAt: '2199-12-20T12:00:00Z' });
  await ana.post(`/chores/${id}/skip`);
  expect(await ana.send('POST', `/chores/${id}/skip`)).toMatchObject({
    status: 409,
    body: { message: 'A chore cannot be due after 2199' },
  });
});

it('swaps: C, then B, A, A, B, C', async () => {
  const { ana, ben, cleo, path } = await createChoreFlat(server);
  const order = [
    (await ana.post(`${path}/swap`, { userId: cleo.id })).assigneeId,
  ];
  expect(
    (await ana.send('POST', `${path}/swap`, { userId: ben.id })).status,
  ).toBe(409);
  while (order.length < 6) {
    await server.advance(61_000);
    order.push((await ana.post(`${path}/complete`)).assigneeId);
  }
  expect(order).toEqual([cleo, ben, ana, ana, ben, cleo].map(({ id }) => id));
});

it('lets one person take a turn that nobody has, and give it back', async () => {
  const { ben, cleo, add } = await createChoreFlat(server);
  const path = `/chores/${(await add({ rotation: undefined })).id}`;
  expect((await ben.post(`${path}/take`)).assigneeId).toBe(ben.id);
  expect((await cleo.send('POST', `${path}/take`)).status).toBe(409);
  expect((await cleo.send('POST', `${path}/give-back`)).status).toBe(403);
  expect((await ben.post(`${path}/give-back`)).assigneeId).toBeNull();
  await cleo.post(`${path}/take`);
  expect((await ben.post(`${path}/complete`)).assigneeId).toBeNull();
});

it('pages history without gaps or repeats', async () => {
  const { ana, path } = await createChoreFlat(server);
  for (let turn = 0; turn < 60; turn += 1) await ana.post(`${path}/skip`);
  for (const list of ['/chores/history', `${path}/history`]) {
    const first = await ana.get(list);
    const second = await ana.get(`${list}?cursor=${first.nextCursor}`);
    expect(
      [...first.entries, ...second.entries].map(({ turn }) => turn),
    ).toEqual(Array.from({ length: 60 }, (_, at) => 59 - at));
    expect(second.nextCursor).toBeNull();
    expect((await ana.send('GET', `${list}?cursor=x`)).status).toBe(400);
  }
});
