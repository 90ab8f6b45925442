import { addChore, nextTurns, openChore, tick } from './support/chores.ts';
import {
  answer,
  button,
  card,
  chooseAction,
  expect,
  field,
  heading,
  openTab,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

const undoFromToast = (page) =>
  toast(page).getByRole('button', { name: 'Undo' }).click();

test('check 3: a weekly chore rotates from A to B', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana', 'Ben']);
  const ana = await openDevice(members[0], { path: 'chores' });
  const ben = await openDevice(members[1], { path: 'chores' });
  await button(ana, 'Add chore').click();
  await field(ana, 'Title').fill('Bins');
  await button(ana, 'Save').click();
  await expect(heading(ana, 'Today')).toBeVisible();
  await expect(card(ana, 'Bins')).toContainText('Your turn');

  await openChore(ana, 'Bins');
  await button(ana, 'Mark done').click();
  await expect(toast(ana)).toContainText('+10 XP · Ben is next');
  await expect(card(ben, 'Bins')).toContainText('Mon 11 Jan · Your turn');
  expect(await members[0].sync()).toMatchObject({
    members: [{ xp: 10 }, { xp: 0 }],
    chores: [{ dueDay: '2027-01-11' }],
  });
});

test('check 11: 190 XP and a 10 XP chore make level 3', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana']);
  for (const xpValue of [50, 50, 50, 40]) {
    const { id } = await addChore(members, {
      title: 'Earlier',
      frequency: 'once',
      xpValue,
    });
    await members[0].post(`/chores/${id}/complete`);
  }
  await addChore(members);
  const page = await openDevice(members[0], { path: 'chores' });
  await tick(page, 'Bins');
  await expect(toast(page)).toContainText('You reached level 3');
  await openTab(page, 'Profile');
  await expect(page.getByTestId('level')).toHaveText('Level 3');
  await expect
    .poll(async () => (await members[0].sync()).members)
    .toMatchObject([{ xp: 200, level: 3 }]);
});

test('a tick is undone from the toast, and a skip from the chore', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const chore = await addChore(members);
  const stored = () => members[0].get(`/chores/${chore.id}`);
  const page = await openDevice(members[0], { path: 'chores' });
  await tick(page, 'Bins');
  await expect(text(page, 'Nothing is yours right now.')).toBeVisible();
  await undoFromToast(page);
  await expect(card(page, 'Bins')).toBeVisible();
  expect(await stored()).toEqual(chore);
  expect((await members[0].sync()).members[0].xp).toBe(0);

  await openChore(page, 'Bins');
  await button(page, 'Skip').click();
  await expect(text(page, 'Skipped by Ana')).toBeVisible();
  await expect(nextTurns(page).first()).toHaveText('AnaMon 11 Jan');
  await button(page, 'Undo skip').click();
  await expect(text(page, 'Nobody has done this yet.')).toBeVisible();
  expect(await stored()).toEqual(chore);
});

test('history says who did it, for whom and how late; a turn far ahead asks first', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members, { dueDay: '2027-01-02' });
  await addChore(members, {
    title: 'Oven',
    dueDay: '2027-01-11',
    assigneeId: members[1].id,
  });
  const page = await openDevice(members[1], { path: 'chores' });
  await radio(page, 'All').click();
  await expect(card(page, 'Bins')).toContainText('Overdue by 2 days');
  await tick(page, 'Oven');
  await answer(page, 'Cancel');
  await tick(page, 'Bins');
  await chooseAction(page, 'Just a favour');
  await radio(page, 'Done').click();
  await expect(text(page, 'Ben, for Ana · 2 days late')).toBeVisible();
  await expect(text(page, 'Oven')).toBeHidden();
});

test('offline ticks queue, can be undone, and tell who was first', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members);
  await addChore(members, { title: 'Hall' });
  const oven = await addChore(members, { title: 'Oven' });
  const page = await openDevice(members[0], { path: 'chores' });
  await page.context().setOffline(true);
  await expect(text(page, 'Offline – changes will sync')).toBeVisible();
  await tick(page, 'Hall');
  await expect(text(page, 'Hall')).toBeHidden();
  await undoFromToast(page);
  await expect(text(page, 'Hall')).toBeVisible();
  await tick(page, 'Bins');
  await expect(text(page, 'Bins')).toBeHidden();
  await tick(page, 'Oven');
  await radio(page, 'Done').click();
  await expect(text(page, 'Bins')).toBeVisible();
  await members[1].post(`/chores/${oven.id}/complete`);

  await page.context().setOffline(false);
  await expect(toast(page)).toContainText('Ben already did “Oven”');
  await expect(text(page, 'Ben, for Ana')).toBeVisible();
  expect(await members[0].sync()).toMatchObject({
    chores: [{ turn: 1 }, { turn: 0 }, { turn: 1 }],
    members: [{ xp: 10 }, { xp: 10 }, { xp: 0 }],
  });
});

test('six chores fit on a phone, in panels by when they are due', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const days = ['01-02', '01-04', '01-04', '01-06', '01-08', '01-20'];
  for (const [at, day] of days.entries()) {
    await addChore(members, { title: `Chore ${at}`, dueDay: `2027-${day}` });
  }
  const page = await openDevice(members[0], { path: 'chores' });
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Overdue',
    'Today',
    'Next 7 days',
    'Later',
  ]);
  await expect(card(page, 'Chore 5')).toBeInViewport({ ratio: 1 });
});

test('a leaver’s chore is taken, given back and deleted', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members, { rotation: [], assigneeId: members[2].id });
  await members[2].leave();
  const page = await openDevice(members[1], { path: 'chores' });
  await expect(card(page, 'Bins')).toContainText('Unassigned');
  await openChore(page, 'Bins');
  await button(page, 'Take it').click();
  await expect(text(page, 'Your turn')).toBeVisible();
  await button(page, 'Give it back').click();
  await expect(text(page, 'Unassigned').first()).toBeVisible();
  await button(page, 'More for this chore').click();
  await button(page, 'Delete chore').click();
  await answer(page, 'Delete');
  await expect(heading(page, 'No chores yet')).toBeVisible();
});

test('a due day reads the same on a phone in another zone', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana'], {
    timeZone: 'Pacific/Auckland',
  });
  const { id } = await addChore(members, { dueDay: '2027-01-04' });
  const page = await openDevice(members[0], {
    path: `chores/${id}`,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(text(page, 'Due today · Mon 4 Jan')).toBeVisible();
});
