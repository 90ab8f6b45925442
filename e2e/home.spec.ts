import {
  button,
  expect,
  expectAccessible,
  heading,
  openTab,
  test,
  text,
  toast,
} from './support/index.ts';
import { spend } from './support/money.ts';

const addChore = (member, title, day, details = {}) =>
  member.post('/chores', {
    title,
    frequency: 'weekly',
    dueAt: `${day}T12:00:00Z`,
    assigneeId: member.id,
    ...details,
  });
const standings = (page) =>
  page.getByRole('list', { name: 'Leaderboard' }).getByRole('listitem');

test('a new flat’s Home offers setting up, until someone joins', async ({
  server,
  openNewFlat,
}) => {
  const { flat, page } = await openNewFlat({ names: ['Ana'] });
  await expectAccessible(page, 'home-empty');
  await expect(button(page, 'Set up the flat')).toBeVisible();
  await (await server.signUp('Ben')).join(flat);
  await expect(text(page, 'It’s just you so far')).toBeHidden();
});

test('Home shows what needs me, and each card leads to its tab', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  await addChore(ana, 'Take out the bins', '2027-01-04');
  await addChore(ana, 'Clean the bathroom', '2027-01-02');
  await addChore(ana, 'Descale the kettle', '2027-01-05');
  await addChore(ben, 'Hoover', '2027-01-04');
  await spend(ana, members, { amountMinor: 1000 });
  for (const name of ['Milk', 'Eggs']) await ben.post('/shopping', { name });
  await ben.post(
    `/shopping/${(await ben.post('/shopping', { name: 'Tea' })).id}/bought`,
  );
  for (const [title, day] of [
    ['Party', 20],
    ['Rent', 15],
    ['Bin night', 10],
    ['Boiler check', 12],
  ]) {
    await ben.post('/reminders', { title, fireAt: `2027-01-${day}T19:00:00Z` });
  }
  await ben.post('/polls', { question: 'Get a cat?', options: ['Yes', 'No'] });
  const voted = await ben.post('/polls', {
    question: 'New sofa?',
    options: ['Yes', 'No'],
  });
  await ana.put(`/polls/${voted.id}/vote`, {
    optionIds: [voted.options[0].id],
  });

  const page = await openDevice(ana);
  await expect(text(page, /bins|bathroom|kettle|Hoover/)).toHaveText([
    'Clean the bathroom',
    'Take out the bins',
  ]);
  await expect(text(page, /^(Party|Rent|Bin night|Boiler check)$/)).toHaveText([
    'Bin night',
    'Boiler check',
    'Rent',
  ]);
  await expect(text(page, /\?$/)).toHaveText(['Get a cat?']);
  await expectAccessible(page, 'home');

  for (const [card, tab] of [
    ['You are owed €6.66', 'Expenses'],
    ['To buy 2 items', 'Shopping'],
    ['See all chores', 'Chores'],
    ['See all polls', 'Polls'],
  ]) {
    await button(page, card).click();
    await expect(page.getByRole('tab', { selected: true })).toContainText(tab);
    await openTab(page, 'Home');
  }
  await button(page, 'See all 4 reminders').click();
  await expect(button(page, /^Party/)).toBeVisible();
  await expect(button(await openDevice(ben), 'You owe €3.33')).toBeVisible();
});

test('Home adds an expense in one tap, and shows what others have let slip', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  await addChore(ben, 'Hoover', '2027-01-01');
  await addChore(ben, 'Oven', '2027-01-04');
  const page = await openDevice(ana);
  await expect(heading(page, 'Overdue in the flat')).toBeVisible();
  await expect(button(page, /^Hoover/)).toContainText('Ben');
  await expect(text(page, 'Oven')).toBeHidden();
  const line = await button(page, 'Nothing due for you today').boundingBox();
  expect(line.height).toBeLessThan(50);
  await expectAccessible(page, 'home-overdue');
  await button(page, 'Add expense').click();
  await expect(page).toHaveURL(/expenses\/new/);
});

test('what came while the app was closed waits on Home until it is seen', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben] = members;
  const bath = await addChore(ana, 'Bathroom', '2027-01-02');
  await addChore(ana, 'Bins', '2027-01-05');
  await spend(ben, members, { amountMinor: 3000 });
  await ben.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-04T19:00:00Z',
  });
  await server.setTime('2027-01-05T09:30:00Z');
  await ben.post(`/chores/${bath.id}/remind`);
  await ben.post('/settlements/remind', { userId: ana.id });

  const page = await openDevice(ana);
  const badge = (name) => page.getByRole('tab', { name, exact: true });
  await expect(badge('Home, 4 new')).toBeVisible();
  await expectAccessible(page, 'home-notices');
  await button(page, 'Show all 4').click();
  await expect(button(page, /^Rent/)).toContainText('Sent yesterday at 19:00');

  await button(page, /Bathroom From Ben/).click();
  await expect(page).toHaveURL(new RegExp(bath.id));
  await button(page, 'Back').click();
  await button(page, /10\.00 From Ben/).click();
  await expect(page).toHaveURL(/settle/);
  await button(page, 'Back').click();
  await page.getByRole('checkbox', { name: 'Mark Bins done' }).click();
  await expect(badge('Home, 1 new')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Dismiss Rent').click();
  await expect(heading(page, 'New for you')).toBeHidden();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await ana.sync()).notices.map(({ title }) => title))
    .not.toContain('Rent');
  await expect(button(await openDevice(ben), /^Rent/)).toBeVisible();
});

test('a nudge that comes while the app is open leads to its chore', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  const { id } = await addChore(ana, 'Bathroom', '2027-01-02');
  const page = await openDevice(ana);
  await ben.post('/shopping', { name: 'Milk' });
  await openTab(page, 'Shopping');
  await text(page, 'Milk').waitFor();
  await ben.post(`/chores/${id}/remind`);
  await toast(page).getByRole('button', { name: 'Open' }).click();
  await expect(page).toHaveURL(new RegExp(id));
  await expect.poll(async () => (await ana.sync()).notices).toEqual([]);
});

test('Profile shows my level, and ranks the flat by month and for all time', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat()).members;
  const earn = async (member, xpValue) =>
    member.post(
      `/chores/${(await addChore(member, 'Oven', '2027-01-04', { xpValue })).id}/complete`,
    );
  await earn(ana, 50);
  await server.setTime('2027-02-01T10:00:00Z');
  await earn(ana, 30);
  await earn(ben, 45);

  const page = await openDevice(ana, { path: 'profile' });
  await expect(page.getByTestId('level')).toHaveText('Level 2');
  await expect(text(page, '120 XP to level 3')).toBeVisible();
  await expect(text(page, '2 chores completed')).toBeVisible();
  await expect(standings(page)).toHaveText([
    /^1Ben.*45 XP/,
    /^2Ana.*30 XP/,
    /^3Cleo.*0 XP/,
  ]);
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(standings(page)).toHaveText([
    /^1Ana.*80 XP/,
    /^2Ben.*45 XP/,
    /^3Cleo/,
  ]);
  await expectAccessible(page, 'profile');
  await button(page, /^Settings/).click();
  await expect(
    page.getByRole('heading', { name: 'Notifications' }),
  ).toBeVisible();
});

test('twelve 40-character names and the longest texts break no screen', async ({
  server,
  openDevice,
}) => {
  const names = [...'ABCDEFGHIJKL'].map((initial) => initial.padEnd(40, 'w'));
  const { members } = await server.createFlat(names);
  const [me, other] = members;
  const longest = (start) => start.padEnd(120, 'm');
  await spend(other, [me], { amountMinor: 100_000_000 });
  await other.post('/shopping', {
    name: longest('Milk'),
    quantity: '9'.repeat(40),
  });
  await other.post(
    `/shopping/${(await other.post('/shopping', { name: 'Tea' })).id}/bought`,
  );
  await other.post('/reminders', {
    title: longest('Rent'),
    fireAt: '2028-01-31T09:00:00Z',
    repeat: 'monthly',
  });
  const poll = await other.post('/polls', {
    question: longest('Who'),
    options: names.slice(0, 6),
  });

  const page = await openDevice(me);
  await expectAccessible(page, 'long-home');
  for (const tab of ['Shopping', 'Polls', 'Profile']) {
    await openTab(page, tab);
    await expectAccessible(page, `long-${tab}`);
  }
  await expect(standings(page)).toHaveCount(12);
  for (const path of ['reminders', `polls/${poll.id}`]) {
    await page.goto(path);
    await button(page, 'Back').waitFor();
    await expectAccessible(page, `long-${path.split('/')[0]}-screen`);
  }
});
