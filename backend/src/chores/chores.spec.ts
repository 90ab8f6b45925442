import { describe, expect, it, vi } from 'vitest';
import { createChoreFlat } from '../testing/chore-flat.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();

describe('adding and editing', () => {
  it('refuses bad input at its field and stores nothing', async () => {
    const { ana, input } = await createChoreFlat(server);
    const cases = [
      ['title', ' '],
      ['title', '\u200b \u200e'],
      ['title', 'x'.repeat(121)],
      ['xpValue', 0],
      ['xpValue', 51],
      ['xpValue', 1.5],
      ['frequency', 'yearly'],
      ['interval', 0],
      ['repeatFrom', 'start'],
      ['passesOn', 'year'],
      ['dayOfMonth', 32],
      ['notes', 'x'.repeat(1001)],
      ['notes', 'a\u0000b'],
      ['checklist', Array(31).fill('Step')],
      ['dueAt', undefined],
      ['dueAt', '2027-02-30T00:00:00Z'],
      ['rotation', [ana.id, ana.id.toUpperCase()]],
    ] as const;
    for (const [field, value] of cases) {
      expect(
        await ana.send('POST', '/chores', { ...input, [field]: value }),
      ).toMatchObject({ status: 400, body: { field } });
    }
    expect((await ana.sync()).chores).toHaveLength(1);
  });

  it('keeps the turn and the day through an edit', async () => {
    const { ana, ben, cleo, path } = await createChoreFlat(server);
    await ana.post(`${path}/complete`);
    const edit = {
      title: 'Glass',
      xpValue: 5,
      weekdays: [1, 4],
      rotation: [cleo.id, ana.id, ben.id],
    };
    const edited = await cleo.patch(path, edit);
    expect(edited).toMatchObject({
      ...edit,
      assigneeId: ben.id,
      rotationIndex: 2,
      dueDay: '2027-01-11',
    });
    expect(await ana.get(path)).toEqual(edited);
  });

  it('reads a time without seconds', async () => {
    const { add } = await createChoreFlat(server);
    expect((await add({ dueAt: '2027-01-05T23:30-02:00' })).dueDay).toBe(
      '2027-01-06',
    );
  });

  it('takes the whole chore back with one field changed', async () => {
    const { ana, ben, cleo, chore, path } = await createChoreFlat(server);
    const moved = await ana.patch(path, {
      ...chore,
      dueAt: '2027-01-06T10:00:00Z',
    });
    expect(moved.dueDay).toBe('2027-01-06');
    expect(
      await ana.patch(path, { ...moved, rotation: [cleo.id, ben.id] }),
    ).toMatchObject({ assigneeId: ben.id, dueDay: '2027-01-06' });
  });

  it('moves a companion by as many places, when the turn is set or evened out', async () => {
    const { ana, ben, cleo, add, chore, path } = await createChoreFlat(server);
    const twin = await add({ sameRotationAs: chore.id });
    const twinsTurn = async () =>
      (await ana.get(`/chores/${twin.id}`)).assigneeId;
    const done = await ana.post(`${path}/complete`);
    await ana.patch(path, { ...done, title: 'Glass' });
    expect(await twinsTurn()).toBe(ana.id);
    await ana.patch(path, { ...done, assigneeId: cleo.id });
    expect(await twinsTurn()).toBe(ben.id);
    await ana.post('/chores/even-out', {
      handovers: [
        { choreId: chore.id, turn: 1, fromId: cleo.id, toId: ana.id },
      ],
    });
    expect(await twinsTurn()).toBe(cleo.id);
  });

  it.each([
    ['complete', 'skip', 1],
    ['skip', 'complete', 1],
    ['skip', 'skip', 0],
  ])(
    'keeps two chores together through a %s of one and a %s of the other',
    async (first, second, place) => {
      const { members, ana, add, chore, path } = await createChoreFlat(server);
      const twin = await add({ sameRotationAs: chore.id });
      await ana.post(`${path}/${first}`);
      await ana.post(`/chores/${twin.id}/${second}`);
      const next = { assigneeId: members[place].id, dueDay: '2027-01-11' };
      expect((await ana.sync()).chores).toMatchObject([next, next]);

      await ana.post(`${path}/undo`);
      await ana.post(`/chores/${twin.id}/undo`);
      const before = { assigneeId: ana.id, dueDay: '2027-01-04' };
      expect((await ana.sync()).chores).toMatchObject([before, before]);
    },
  );

  it('keeps two chores together when a trip begins between their ticks', async () => {
    const { ana, ben, add, chore, path } = await createChoreFlat(server);
    const twin = await add({ sameRotationAs: chore.id });
    await ana.post(`${path}/complete`);
    await ana.post('/absences', { from: '2027-01-04', to: '2027-01-06' });
    await ben.post(`/chores/${twin.id}/complete`);
    const next = { assigneeId: ben.id, turnBalances: {} };
    expect((await ana.sync()).chores).toMatchObject([next, next]);
  });

  it('keeps a chore’s swap when it is linked to one at the same place', async () => {
    const { ana, cleo, add, path } = await createChoreFlat(server);
    await ana.post(`${path}/swap`, { userId: cleo.id });
    const linked = await ana.patch(path, { sameRotationAs: (await add()).id });
    expect(linked.assigneeId).toBe(cleo.id);
  });

  it('links a chore in February to one on the 31st', async () => {
    const { ana, add } = await createChoreFlat(server);
    const monthly = { frequency: 'monthly', dueAt: '2027-01-31T12:00:00Z' };
    const { id } = await add(monthly);
    const { dueAt } = await ana.post(`/chores/${id}/complete`);
    const twin = await add({ ...monthly, dueAt, sameRotationAs: id });
    expect((await ana.post(`/chores/${twin.id}/complete`)).dueDay).toBe(
      '2027-03-31',
    );
  });

  it('stores the finer schedules, notes and a check-list, and takes them back whole', async () => {
    const { ana, add } = await createChoreFlat(server);
    const cases = [
      [
        { weekdays: [1, 4], dueAt: '2027-01-06T12:00:00Z' },
        { dueDay: '2027-01-07' },
      ],
      [
        { frequency: 'monthly', weekdays: [5], weeksOfMonth: [-1] },
        { dueDay: '2027-01-29', weeksOfMonth: [-1] },
      ],
      [{ frequency: 'monthly', dayOfMonth: 31 }, { dueDay: '2027-01-31' }],
      [{ frequency: 'monthly', repeatFrom: 'done' }, { repeatFrom: 'done' }],
      [{ frequency: 'daily', passesOn: 'week' }, { passesOn: 'week' }],
      [
        { frequency: 'needed', dueAt: undefined },
        { dueDay: null, dueAt: null },
      ],
      [
        { notes: ' Gloves\r\nunder the sink ', checklist: ['Sink'] },
        { notes: 'Gloves\nunder the sink', checklist: ['Sink'] },
      ],
    ];
    for (const [input, expected] of cases) {
      const chore = await add(input);
      expect(chore).toMatchObject(expected);
      expect(await ana.get(`/chores/${chore.id}`)).toEqual(chore);
      expect(await ana.patch(`/chores/${chore.id}`, chore)).toEqual(chore);
    }
  });

  it('archives, keeping history and XP', async () => {
    const { ana, ben, path, xp } = await createChoreFlat(server);
    await ana.post(`${path}/complete`);
    await ben.delete(path);
    expect((await ana.sync()).chores).toEqual([]);
    expect((await ana.get(`${path}/history`)).entries).toHaveLength(1);
    expect(await xp()).toEqual([10, 0, 0]);
    expect((await ana.send('POST', `${path}/complete`)).status).toBe(404);
  });

  it('keeps chores that go round together in one order', async () => {
    const { ana, ben, cleo, add, chore, path } = await createChoreFlat(server);
    await ana.post(`${path}/complete`);
    const twin = await add({ rotation: undefined, sameRotationAs: chore.id });
    expect(twin).toMatchObject({
      rotation: chore.rotation,
      assigneeId: ben.id,
    });
    const rotation = [ben.id, ana.id];
    await ana.patch(path, { rotation });
    expect((await ana.get(`/chores/${twin.id}`)).rotation).toEqual(rotation);
    await ana.patch(path, { rotation: [cleo.id], sameRotationAs: null });
    expect((await ana.get(`/chores/${twin.id}`)).rotation).toEqual(rotation);
  });

  it('holds 500 open chores, by adding or by undoing', async () => {
    const { ana, add, input } = await createChoreFlat(server);
    const once = `/chores/${(await add({ frequency: 'once' })).id}`;
    await ana.post(`${once}/complete`);
    for (let count = 1; count < 500; count += 1) await add();
    const refusal = {
      status: 409,
      body: { message: expect.stringContaining('500') },
    };
    expect(await ana.send('POST', '/chores', input)).toMatchObject(refusal);
    expect(await ana.send('POST', `${once}/undo`)).toMatchObject(refusal);
  });

  it('knows nothing of another flat’s chores or people', async () => {
    const ours = await createChoreFlat(server);
    const { ana, input, path, chore } = await createChoreFlat(server);
    const handover = {
      choreId: ours.chore.id,
      turn: 0,
      fromId: ours.ana.id,
      toId: ana.id,
    };
    const calls = [
      ['GET', ours.path],
      ['GET', `${ours.path}/history`],
      ['PATCH', ours.path, { title: 'Mine' }],
      ['DELETE', ours.path],
      ...[
        'complete',
        'skip',
        'undo',
        'take',
        'give-back',
        'needed',
        'remind',
      ].map((verb) => ['POST', `${ours.path}/${verb}`]),
      ['POST', `${ours.path}/swap`, { userId: ours.ben.id }],
      ['POST', `${path}/swap`, { userId: ours.ben.id }],
      ['POST', '/chores', ours.input],
      ['POST', '/chores', { ...input, rotation: [], assigneeId: ours.ana.id }],
      ['POST', '/chores', { ...input, sameRotationAs: ours.chore.id }],
      ['POST', '/chores/even-out', { handovers: [handover] }],
      [
        'POST',
        '/chores/add-to-rotations',
        { userId: ana.id, choreIds: [ours.chore.id] },
      ],
      [
        'POST',
        '/chores/add-to-rotations',
        { userId: ours.ana.id, choreIds: [chore.id] },
      ],
    ];
    for (const call of calls) {
      expect((await ana.send(...call)).status, JSON.stringify(call)).toBe(404);
    }
    expect((await ours.ana.sync()).chores).toEqual([ours.chore]);
  });
});

describe('the flat changing', () => {
  it('passes a leaver’s turn on and leaves their own chores unassigned', async () => {
    const { ana, ben, cleo, add, path } = await createChoreFlat(server);
    await add({ rotation: [], assigneeId: ben.id });
    await ana.post(`${path}/complete`);
    await ben.leave();
    expect((await ana.sync()).chores).toMatchObject([
      {
        rotation: [ana.id, cleo.id],
        assigneeId: cleo.id,
        dueDay: '2027-01-11',
      },
      { assigneeId: null },
    ]);
  });

  it('adds a joiner only to the chosen rotations and their companions', async () => {
    const { flat, ana, add, chore } = await createChoreFlat(server);
    await add();
    await add({ sameRotationAs: chore.id });
    const dev = await server.signUp('Dev');
    await dev.join(flat);
    const places = async () =>
      (await ana.sync()).chores.map(({ rotation }) => rotation.indexOf(dev.id));
    expect(await places()).toEqual([-1, -1, -1]);
    await ana.post('/chores/add-to-rotations', {
      userId: dev.id,
      choreIds: [chore.id],
    });
    expect(await places()).toEqual([3, -1, 3]);
  });

  it('keeps due days as they read when the time zone changes', async () => {
    const { flat, ana } = await createChoreFlat(server);
    await ana.patch(`/flats/${flat.id}`, { timeZone: 'Pacific/Auckland' });
    expect((await ana.sync()).chores).toMatchObject([
      { dueDay: '2027-01-04', dueAt: '2027-01-03T11:00:00.000Z' },
    ]);
  });
});

describe('fairness', () => {
  it('sums this month and the last 90 days', async () => {
    const { ana, ben, add } = await createChoreFlat(server, ['Ana', 'Ben']);
    const { id } = await add({
      dueAt: '2026-09-01T12:00:00Z',
      rotation: [ana.id],
    });
    for (const day of ['2026-10-06', '2026-10-07', '2027-01-01']) {
      await ben.post(`/chores/${id}/complete`, {
        completedAt: `${day}T12:00:00Z`,
      });
    }
    expect(await ana.get('/chores/fairness')).toMatchObject({
      thisMonth: [
        { doneXp: 0, assignedXp: 10 },
        { doneXp: 10, assignedXp: 0 },
      ],
      last90Days: [
        { doneXp: 0, assignedXp: 20 },
        { doneXp: 20, assignedXp: 0 },
      ],
    });
  });

  it('applies a proposal whole or not at all', async () => {
    const { ana, ben, cleo, add, chore } = await createChoreFlat(server);
    const other = await add();
    const handovers = (turn) => [
      { choreId: chore.id, turn: 0, fromId: ana.id, toId: ben.id },
      { choreId: other.id, turn, fromId: ana.id, toId: cleo.id },
    ];
    const assignees = async () =>
      (await ana.sync()).chores.map(({ assigneeId }) => assigneeId);
    expect(
      (await ana.send('POST', '/chores/even-out', { handovers: handovers(1) }))
        .status,
    ).toBe(409);
    expect(await assignees()).toEqual([ana.id, ana.id]);
    await ana.post('/chores/even-out', { handovers: handovers(0) });
    expect(await assignees()).toEqual([ben.id, cleo.id]);
  });
});

describe('the 09:00 reminder', () => {
  /** A socket delivers in order, so once a later change has arrived, so has every push. */
  async function titlesSentTo(member, live) {
    await member.post('/chores', {
      title: 'Marker',
      frequency: 'once',
      dueDay: '2030-01-01',
    });
    const { revision } = await member.sync();
    await vi.waitFor(() =>
      expect(live.changes.at(-1)?.revision).toBe(revision),
    );
    return live.pushes.map(({ title }) =>
      title.replace('Your turn today: ', ''),
    );
  }

  it('goes once, to the assignee alone, unless they are away', async () => {
    const { flat, ana, ben, cleo, add, path } = await createChoreFlat(server);
    const dueDay = '2027-01-11';
    await add({ title: 'Plants', dueDay, rotation: [], assigneeId: cleo.id });
    await add({ title: 'Post', dueDay, rotation: [] });
    await cleo.post('/absences', { from: dueDay, to: dueDay });
    await ana.post(`${path}/complete`);
    const [toAna, toBen, toCleo] = await Promise.all(
      [ana, ben, cleo].map((member) => member.listen()),
    );

    await server.setTime('2027-01-11T08:59:59Z');
    expect(await titlesSentTo(ben, toBen)).toEqual([]);
    await server.setTime('2027-01-11T09:00:00Z');
    expect(await titlesSentTo(ben, toBen)).toEqual(['Bins']);

    await ana.patch(path, { xpValue: 20 });
    await ana.patch(`/flats/${flat.id}`, { timeZone: 'America/New_York' });
    await server.setTime('2027-01-11T15:00:00Z');
    expect(await titlesSentTo(ben, toBen)).toEqual(['Bins']);
    expect(await titlesSentTo(ana, toAna)).toEqual([]);
    expect(await titlesSentTo(cleo, toCleo)).toEqual([]);
    for (const { socket } of [toAna, toBen, toCleo]) socket.close();
  });

  it('follows a new time zone and an early return', async () => {
    const { flat, ana, add } = await createChoreFlat(server, ['Ana']);
    const trip = await ana.post('/absences', {
      from: '2027-01-05',
      to: '2027-01-09',
    });
    await add({ title: 'Plants', dueDay: '2027-01-06' });
    await ana.delete(`/absences/${trip.id}`);
    await ana.patch(`/flats/${flat.id}`, { timeZone: 'Europe/Berlin' });
    const live = await ana.listen();
    await server.setTime('2027-01-06T08:00:00Z');
    expect(await titlesSentTo(ana, live)).toEqual(['Plants']);
    live.socket.close();
  });
});
