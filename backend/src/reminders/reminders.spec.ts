import { reminderSchema } from '@flatmate/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { upgradeFrom } from '../backups/testing/upgraded-server.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
let ana, ben, cleo;
const sockets = [];
beforeEach(async () => {
  [ana, ben, cleo] = (await server.createFlat()).members;
});
afterEach(() => sockets.splice(0).forEach((socket) => socket.close()));

const SOON = '2027-01-04T10:02:00.000Z';
const remind = (details = {}) =>
  ana.post('/reminders', {
    title: 'Bins out',
    fireAt: SOON,
    repeat: 'weekly',
    ...details,
  });
const stored = async () => (await ana.sync()).reminders[0];

/** Returns a function that gives all pushes so far: events keep their order, so a later change proves that they have arrived. */
async function listen(member) {
  const live = await member.listen();
  sockets.push(live.socket);
  return async () => {
    await member.post('/shopping', { name: 'Marker' });
    const { revision } = await member.sync();
    await vi.waitFor(() => expect(live.changes).toContainEqual({ revision }));
    return live.pushes;
  };
}

describe('sending', () => {
  it('reaches every active member on time, once, and moves a weekly one 7 days on', async () => {
    const reminder = reminderSchema.strict().parse(await remind());
    await cleo.leave();
    await cleo
      .post('/flats', { name: 'Oak St', currency: 'EUR' })
      .then(({ id }) => (cleo.flatId = id));
    const [toAna, toBen, toCleo] = await Promise.all(
      [ana, ben, cleo].map(listen),
    );
    await server.setTime('2027-01-04T10:01:59Z');
    expect(await toAna()).toEqual([]);
    await server.setTime(SOON);
    await server.advance(5_000);
    const message = {
      key: `reminder:${reminder.id}:${SOON}`,
      kind: 'reminder',
      title: 'Bins out',
      fireAt: SOON,
      subject: { type: 'reminder', id: reminder.id },
      code: 'reminderDue',
      params: { title: 'Bins out' },
    };
    expect([await toAna(), await toBen(), await toCleo()]).toEqual([
      [message],
      [message],
      [],
    ]);
    expect(await stored()).toMatchObject({
      fireAt: '2027-01-11T10:02:00.000Z',
      lastSentAt: SOON,
      status: 'pending',
    });
  });

  it('sends a one-off once and keeps it as sent', async () => {
    await remind({ repeat: 'none' });
    const pushes = await listen(ana);
    await server.setTime(SOON);
    await server.advance(86_400_000);
    expect(await pushes()).toHaveLength(1);
    expect(await stored()).toMatchObject({
      status: 'sent',
      fireAt: SOON,
      lastSentAt: SOON,
    });
  });

  it('sends once after weeks of downtime', async () => {
    await remind();
    const pushes = await listen(ana);
    await server.setTime('2027-01-27T08:00:00Z');
    await server.advance(5_000);
    expect(await pushes()).toMatchObject([
      { fireAt: '2027-01-25T10:02:00.000Z' },
    ]);
    expect((await stored()).fireAt).toBe('2027-02-01T10:02:00.000Z');
  });

  it('keeps its local time when the flat changes zone', async () => {
    await remind({ fireAt: '2027-01-05T19:00:00Z' });
    await ana.patch(`/flats/${ana.flatId}`, {
      timeZone: 'America/Los_Angeles',
    });
    expect((await stored()).fireAt).toBe('2027-01-06T03:00:00.000Z');
  });
});

describe('schedules', () => {
  it.each([
    [
      { repeat: 'monthly', weekdays: [2], weeksOfMonth: [1, 3] },
      '2027-03-02',
      ['03-02', '03-16', '04-06', '04-20'],
    ],
    [
      { repeat: 'monthly', weekdays: [5], weeksOfMonth: [-1] },
      '2027-01-29',
      ['01-29', '02-26', '03-26', '04-30'],
    ],
    [
      { repeat: 'monthly', dayOfMonth: 31 },
      '2027-02-28',
      ['02-28', '03-31', '04-30'],
    ],
    [
      { repeat: 'weekly', weekdays: [1, 4] },
      '2027-01-06',
      ['01-07', '01-11', '01-14'],
    ],
    [{ repeat: 'weekly', interval: 2 }, '2027-01-06', ['01-06', '01-20']],
    [{ repeat: 'daily', interval: 3 }, '2027-01-06', ['01-06', '01-09']],
  ])('%j from %s', async (schedule, firstDay, days) => {
    await remind({ ...schedule, fireAt: `${firstDay}T19:00:00Z` });
    for (const day of days) {
      const reminder = await stored();
      expect([reminder.day, reminder.time]).toEqual([
        `2027-${day}`,
        '19:00:00.000',
      ]);
      await server.setTime(reminder.fireAt);
    }
  });

  it("keeps a 1.0.0 reminder's timing", async () => {
    const upgraded = await upgradeFrom('1.0.0');
    const [reminder] = (await upgraded.ana.sync()).reminders;
    expect(reminderSchema.strict().parse(reminder)).toMatchObject({
      interval: 1,
      weekdays: [],
      weeksOfMonth: [],
      firstDay: reminder.day,
    });
  });
});

describe('editing', () => {
  it.each([{ time: '18:30' }, { fireAt: '2027-02-28T18:30:00Z' }])(
    'keeps the 31st when only the time changes in February: %j',
    async (edit) => {
      const { id } = await remind({
        fireAt: '2027-01-31T09:00:00Z',
        repeat: 'monthly',
      });
      await server.setTime('2027-02-01T00:00:00Z');
      await ben.patch(`/reminders/${id}`, edit);
      await server.setTime('2027-03-01T00:00:00Z');
      expect((await stored()).fireAt).toBe('2027-03-31T17:30:00.000Z');
    },
  );

  it("keeps one person's new day when another changes the time", async () => {
    const { id } = await remind();
    await ana.patch(`/reminders/${id}`, { day: '2027-01-08' });
    await ben.patch(`/reminders/${id}`, { time: '07:15' });
    expect((await stored()).fireAt).toBe('2027-01-08T07:15:00.000Z');
  });

  it('keeps the 31st when only the title changes in February', async () => {
    const { id } = await remind({
      fireAt: '2027-01-31T09:00:00Z',
      repeat: 'monthly',
    });
    await server.setTime('2027-02-01T00:00:00Z');
    await ben.patch(`/reminders/${id}`, {
      title: 'Rent',
      fireAt: '2027-02-28T09:00:00Z',
      repeat: 'monthly',
    });
    await server.setTime('2027-03-01T00:00:00Z');
    expect(await stored()).toMatchObject({
      title: 'Rent',
      fireAt: '2027-03-31T08:00:00.000Z',
    });
  });

  it('sends a sent reminder again once it is given a new time', async () => {
    const { id } = await remind({ repeat: 'none' });
    await server.setTime(SOON);
    await ana.patch(`/reminders/${id}`, { fireAt: '2027-01-05T08:00:00Z' });
    const pushes = await listen(ben);
    await server.setTime('2027-01-05T08:00:00Z');
    expect(await pushes()).toHaveLength(1);
  });

  it('does not send again when it is made weekly just after going off', async () => {
    const { id } = await remind({ repeat: 'none' });
    const pushes = await listen(ana);
    await server.setTime(SOON);
    await ana.patch(`/reminders/${id}`, { repeat: 'weekly' });
    await server.advance(10_000);
    expect(await pushes()).toHaveLength(1);
    expect(await stored()).toMatchObject({
      status: 'pending',
      fireAt: '2027-01-11T10:02:00.000Z',
    });
  });

  it('drops a sent one from phones after a week', async () => {
    await remind({ repeat: 'none' });
    await server.setTime(SOON);
    const { revision } = await ana.sync();
    await server.setTime('2027-01-12T00:00:00Z');
    expect((await ana.sync(revision)).reminders).toEqual([]);
  });

  it('sends nothing for a deleted reminder', async () => {
    const { id } = await remind();
    const pushes = await listen(ana);
    await ben.delete(`/reminders/${id}`);
    await server.setTime(SOON);
    expect([await pushes(), await stored()]).toEqual([[], undefined]);
  });
});

describe('refusing', () => {
  it.each([
    ['title', ' '],
    ['title', 'x'.repeat(121)],
    ['fireAt', 'tomorrow'],
    ['fireAt', '2027-01-04T09:59:00Z'],
    ['repeat', 'yearly'],
    ['interval', 0],
    ['dayOfMonth', 32],
  ])('a bad %s: %s', async (field, value) => {
    expect(
      await ana.send('POST', '/reminders', {
        title: 'Rent',
        fireAt: SOON,
        [field]: value,
      }),
    ).toMatchObject({ status: 400, body: { field } });
  });

  it('more than 200, not counting sent ones', async () => {
    const oneOff = await remind({ repeat: 'none' });
    const later = { title: 'Rent', fireAt: '2030-01-01T09:00:00Z' };
    for (let count = 0; count < 199; count++) await remind(later);
    expect(await ana.send('POST', '/reminders', later)).toMatchObject({
      status: 409,
      body: { message: expect.stringContaining('200') },
    });
    await server.setTime(SOON);
    await remind(later);
    expect(
      (await ana.send('PATCH', `/reminders/${oneOff.id}`, later)).status,
    ).toBe(409);
  });

  it("another flat's reminder", async () => {
    const reminder = await remind();
    const [eve] = (await server.createFlat(['Eve'])).members;
    expect(
      (await eve.send('PATCH', `/reminders/${reminder.id}`, { title: 'Mine' }))
        .status,
    ).toBe(404);
    expect((await eve.send('DELETE', `/reminders/${reminder.id}`)).status).toBe(
      404,
    );
    expect(await stored()).toEqual(reminder);
  });
});
