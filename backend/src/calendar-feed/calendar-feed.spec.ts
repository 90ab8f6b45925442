import ICAL from 'ical.js';
import { beforeEach, expect, it } from 'vitest';
import { equalExpense, weeklyChore } from '../testing/index.ts';
import { useServer } from '../testing/use-server.ts';

const server = useServer();
let flat, ana, ben;
beforeEach(async () => {
  ({
    flat,
    members: [ana, ben],
  } = await server.createFlat(['Ana', 'Ben'], { timeZone: 'Europe/Berlin' }));
});

const subscribe = async (member) => (await member.post('/me/calendar')).url;
const statusOf = async (url) => (await fetch(url)).status;

async function read(url) {
  const response = await fetch(url);
  expect(response.headers.get('content-type')).toContain('text/calendar');
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  const events = calendar.getAllSubcomponents('vevent').map((component) => {
    const { uid, summary, startDate } = new ICAL.Event(component);
    const alarm = component.getFirstSubcomponent('valarm');
    return {
      uid,
      summary,
      start: startDate.toString(),
      alarm: alarm.getFirstPropertyValue('trigger').toString(),
    };
  });
  return { calendar, events };
}

it('lists my turns as whole days, with an alarm at 09:00 in the flat', async () => {
  await ana.post('/chores', { ...weeklyChore([ana, ben]), title: 'Bins' });
  const { calendar, events } = await read(await subscribe(ben));
  expect(calendar.getFirstPropertyValue('x-wr-timezone')).toBe('Europe/Berlin');
  expect(events.map(({ start }) => start.slice(5))).toEqual([
    ...['01-11', '01-25', '02-08', '02-22', '03-08', '03-22', '04-05'],
  ]);
  expect([events[0], events[6]]).toMatchObject([
    { summary: 'Your turn: Bins', alarm: '2027-01-11T08:00:00Z' },
    { alarm: '2027-04-05T07:00:00Z' },
  ]);
});

it('keeps a reminder’s local time and its text, and lists bills that are not paused', async () => {
  const title = 'Rent; pay, \\n END:VEVENT 🏠 ' + 'é'.repeat(80);
  await ana.post('/reminders', {
    title,
    fireAt: '2027-01-31T08:00:00Z',
    repeat: 'monthly',
  });
  const bill = (description) =>
    ana.post('/bills', {
      ...equalExpense([ana, ben]),
      description,
      frequency: 'monthly',
      interval: 12,
      dueDay: '2027-09-01',
    });
  await bill('Licence');
  await ana.post(`/bills/${(await bill('Paused')).id}/pause`);
  expect((await read(await subscribe(ana))).events).toMatchObject([
    { summary: title, start: '2027-01-31T08:00:00Z' },
    { start: '2027-02-28T08:00:00Z' },
    { start: '2027-03-31T07:00:00Z', alarm: '2027-03-31T07:00:00Z' },
    { summary: 'Bill due: Licence', start: '2027-09-01' },
  ]);
});

it('lists a standing order as one', async () => {
  await ben.post('/bills', {
    kind: 'settlement',
    description: 'Rent',
    fromId: ben.id,
    toId: ana.id,
    amountMinor: 30_000,
    frequency: 'monthly',
    dueDay: '2027-02-01',
  });
  expect((await read(await subscribe(ben))).events[0].summary).toBe(
    'Standing order: Rent',
  );
});

it('lists a bill only until its end', async () => {
  await ana.post('/bills', {
    ...equalExpense([ana, ben]),
    frequency: 'monthly',
    dueDay: '2027-02-01',
    endDay: '2027-03-15',
  });
  const { events } = await read(await subscribe(ana));
  expect(events.map(({ start }) => start)).toEqual([
    '2027-02-01',
    '2027-03-01',
  ]);
});

it('keeps each event’s id through edits, ticks and passing time', async () => {
  const chore = await ana.post('/chores', weeklyChore([ana, ben]));
  const reminder = await ana.post('/reminders', {
    title: 'Bins out',
    fireAt: '2027-01-04T19:00:00Z',
    repeat: 'weekly',
  });
  const url = await subscribe(ana);
  const ids = async () => (await read(url)).events.map(({ uid }) => uid);
  const before = await ids();
  expect(new Set(before).size).toBe(before.length);

  await ana.post(`/chores/${chore.id}/complete`);
  await ana.patch(`/reminders/${reminder.id}`, { time: '21:00', title: 'Bin' });
  await server.setTime('2027-01-04T21:00:00Z');
  expect(await ids()).toEqual(before.slice(1));
});

it('is valid with no events and with some, whatever the flat is called', async () => {
  const {
    members: [dev],
  } = await server.createFlat(['Dev'], { name: 'Elm St 4, top; a\\b' });
  const url = await subscribe(dev);
  const feed = async () => (await fetch(url)).text();
  // Properties, then at least one component, then nothing else.
  const grammar =
    /^BEGIN:VCALENDAR\r\n((?!BEGIN|END).*\r\n)+(BEGIN:(V\w+)\r\n((?!END:\3).*\r\n)+END:\3\r\n)+END:VCALENDAR\r\n$/;
  expect(await feed()).toMatch(grammar);
  expect(await feed()).toContain(
    String.raw`X-WR-CALNAME:Elm St 4\, top\; a\\b`,
  );
  await dev.post('/chores', weeklyChore([dev]));
  expect(await feed()).toMatch(grammar);
});

it('keeps reminders and bills on their day for a month after it', async () => {
  await ana.post('/reminders', {
    title: 'Boiler',
    fireAt: '2027-01-05T08:00:00Z',
  });
  await ana.post('/reminders', {
    title: 'Bins',
    fireAt: '2027-01-06T19:00:00Z',
    repeat: 'weekly',
  });
  await ana.post('/bills', {
    ...equalExpense([ana, ben]),
    description: 'Rent',
    frequency: 'monthly',
    dueDay: '2027-01-14',
  });
  const url = await subscribe(ana);
  const firstEvents = async (count) =>
    (await read(url)).events
      .slice(0, count)
      .map(({ summary, start }) => `${start.slice(5, 10)} ${summary}`);
  await server.setTime('2027-01-14T06:00:00Z');
  expect(await firstEvents(5)).toEqual([
    '01-05 Boiler',
    '01-06 Bins',
    '01-13 Bins',
    '01-14 Bill due: Rent',
    '01-20 Bins',
  ]);
  await server.setTime('2027-02-10T06:00:00Z');
  expect(await firstEvents(1)).toEqual(['01-13 Bins']);
});

it('ends when it is replaced, turned off, or its member leaves', async () => {
  const first = await subscribe(ben);
  const second = await subscribe(ben);
  expect([await statusOf(first), await statusOf(second)]).toEqual([404, 200]);
  expect((await ben.get('/me/calendar')).url).toBe(second);
  expect((await ana.get('/me/calendar')).url).toBeNull();

  await ben.delete('/me/calendar');
  expect(await statusOf(second)).toBe(404);

  const third = await subscribe(ben);
  await ben.leave();
  await ben.join(flat);
  expect(await statusOf(third)).toBe(404);
});
