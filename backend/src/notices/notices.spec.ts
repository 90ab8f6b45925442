import { waitingNotices } from '@flatmate/core';
import { beforeEach, expect, it } from 'vitest';
import { dumpText, weeklyChore } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
let flat, ana, ben;
beforeEach(async () => {
  ({
    flat,
    members: [ana, ben],
  } = await server.createFlat(['Ana', 'Ben']));
});

const EVENING = '2027-01-04T19:00:00.000Z';
const remind = (title = 'Bins out', repeat = 'weekly') =>
  ana.post('/reminders', { title, fireAt: EVENING, repeat });
const noticesOf = async (member) => (await member.sync()).notices;

it('keeps a reminder for each member until that member has seen it', async () => {
  const { id } = await remind();
  await server.setTime(EVENING);
  const notice = {
    key: `reminder:${id}:${EVENING}`,
    kind: 'reminder',
    code: 'reminderDue',
    params: { title: 'Bins out' },
    title: 'Bins out',
    fireAt: EVENING,
    subject: { type: 'reminder', id },
    fromId: null,
  };
  expect(await noticesOf(ana)).toEqual([notice]);

  const { revision } = await ana.sync();
  await ana.post('/notices/seen', { keys: [notice.key, 'unknown'] });
  expect((await ana.sync(revision)).notices).toEqual([]);
  expect(await noticesOf(ben)).toEqual([notice]);
});

it('shows only the latest occurrence of a reminder', async () => {
  await remind();
  await server.setTime(EVENING);
  await server.setTime('2027-01-11T19:00:00Z');
  expect(await noticesOf(ana)).toMatchObject([
    { fireAt: '2027-01-11T19:00:00.000Z' },
  ]);
});

it('takes a deleted reminder’s notice back from everyone', async () => {
  const { id } = await remind();
  await remind('Rent');
  await server.setTime(EVENING);
  const { revision } = await ben.sync();
  await ana.delete(`/reminders/${id}`);
  expect((await ben.sync(revision)).notices).toMatchObject([{ title: 'Rent' }]);
});

it('tells only the holder of a turn, and lets the notice lapse with the turn', async () => {
  const chore = await ana.post('/chores', {
    ...weeklyChore([ana, ben]),
    dueAt: '2027-01-05T12:00:00Z',
  });
  await server.setTime('2027-01-05T09:00:00Z');
  const waiting = async (member) =>
    waitingNotices(await member.sync(), member.id);
  expect(await waiting(ana)).toMatchObject([{ kind: 'chore' }]);
  expect(await waiting(ben)).toEqual([]);

  await ben.post(`/chores/${chore.id}/complete`);
  expect(await waiting(ana)).toEqual([]);
});

it('keeps one notice of a chore, so that past turns crowd nothing out', async () => {
  await remind('Boiler visit', 'none');
  const { id } = await ana.post('/chores', {
    ...weeklyChore([ana]),
    frequency: 'daily',
    dueAt: '2027-01-05T12:00:00Z',
  });
  for (const day of ['05', '06', '07']) {
    await server.setTime(`2027-01-${day}T09:00:00Z`);
    await ana.post(`/chores/${id}/complete`);
  }
  expect(await noticesOf(ana)).toMatchObject([
    { subject: { id, turn: 2 } },
    { title: 'Boiler visit' },
  ]);
});

it('shows the newest fifty, then the rest', async () => {
  for (let count = 0; count < 52; count++) await remind(`${count}`, 'none');
  await server.setTime(EVENING);
  const keys = (await noticesOf(ana)).map(({ key }) => key);
  expect(keys).toHaveLength(50);
  await ana.post('/notices/seen', { keys });
  expect(await noticesOf(ana)).toHaveLength(2);
});

it('forgets a leaver’s notices, and everyone’s after sixty days', async () => {
  const { id } = await remind('Boiler visit', 'none');
  await server.setTime(EVENING);
  await ben.leave();
  await ben.join(flat);
  expect(await noticesOf(ben)).toEqual([]);

  await server.advance(59 * 86_400_000);
  expect(await noticesOf(ana)).toHaveLength(1);
  await server.advance(2 * 86_400_000);
  expect(await noticesOf(ana)).toEqual([]);
  expect(await dumpText(server.database)).not.toContain(`reminder:${id}`);
});
