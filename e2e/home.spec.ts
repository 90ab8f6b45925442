import {
  button,
  expect,
  expectAccessible,
  openTab,
  test,
  text,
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

test('a new flat’s Home leads to inviting a flatmate', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(['Ana']);
  const page = await openDevice(members[0]);
  await expectAccessible(page, 'home-empty');
  await button(page, 'Invite your flatmates').click();
  await expect(page.getByTestId('invite-code')).toHaveText(flat.inviteCode);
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
