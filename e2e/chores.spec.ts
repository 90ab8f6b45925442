import { addChore, nextTurns, openChore, tick } from './support/chores.ts';
import {
  answer,
  button,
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
  await expect(heading(ana, 'Every week → Ana')).toBeVisible();
  await expect(text(ana, 'Due today')).toBeVisible();

  await openChore(ana, 'Bins');
  await button(ana, 'Mark done').click();
  await expect(toast(ana)).toContainText('+10 XP · Ben is next');
  await expect(heading(ben, 'Every week → Ben')).toBeVisible();
  await expect(text(ben, 'Due in 7 days')).toBeVisible();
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
  await expect(heading(page, 'Every week → Ana')).toBeVisible();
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

test('a double tap does not tick the chore that comes next', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members);
  await addChore(members, { title: 'Hall' });
  const page = await openDevice(members[0], { path: 'chores' });
  const { x, y } = await page
    .getByRole('checkbox', { name: 'Mark Bins done' })
    .boundingBox();
  // The taps are 200 ms apart on the app's clock, however slow the machine is.
  await page.clock.pauseAt(server.now().getTime() + 10_000);
  for (let tap = 0; tap < 2; tap++) {
    await page.mouse.click(x + 22, y + 22);
    await page.clock.runFor(200);
  }
  await page.clock.resume();
  await expect(text(page, 'Bins')).toBeHidden();
  expect((await members[0].sync()).chores).toMatchObject([
    { turn: 1 },
    { turn: 0 },
  ]);
});

test('history says who did it, for whom and how late; a turn far ahead asks first', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members, { dueDay: '2027-01-02' });
  await addChore(members, { title: 'Oven', dueDay: '2027-01-11' });
  const page = await openDevice(members[1], { path: 'chores' });
  await radio(page, 'All').click();
  await expect(text(page, 'Overdue by 2 days')).toBeVisible();
  await tick(page, 'Oven');
  await answer(page, 'Cancel');
  await tick(page, 'Bins');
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

test('a swap gives C, B, A and then the old order', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  const page = await openDevice(members[0], { path: `chores/${id}` });
  await button(page, 'Swap').click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Cleo' }).click();
  await expect(nextTurns(page)).toHaveText([
    /^Cleo/,
    /^Ben/,
    /^Ana/,
    /^Ana/,
    /^Ben/,
  ]);
  await expect(button(page, 'Swap')).toBeHidden();
});

test('going away passes the turn on, and the rota shows it', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members);
  await addChore(members, {
    title: 'Plants',
    rotation: [],
    assigneeId: members[0].id,
    dueDay: '2027-01-05',
  });
  const page = await openDevice(members[0], { path: 'chores' });
  await button(page, 'Away').click();
  await field(page, 'Last day').fill('2027-01-03');
  await answer(page, 'Save');
  await expect(
    text(page, 'The last day cannot be before the first'),
  ).toBeVisible();
  await field(page, 'Last day').fill('2027-01-08');
  await answer(page, 'Save');
  await radio(page, 'All').click();
  await expect(heading(page, 'Every week → Ben')).toBeVisible();
  await expect(text(page, 'Due tomorrow · away')).toBeVisible();
  await button(page, 'Rota').click();
  await expect(text(page, '10 XP · Away Mon 4 Jan – Fri 8 Jan')).toBeVisible();
  await expect(text(page, 'Tue (away)')).toBeVisible();

  await page.goBack();
  await button(page, 'Away').click();
  await answer(page, 'I’m back');
  await expect(text(page, 'Due tomorrow')).toBeVisible();
  await expect(heading(page, 'Every week → Ben')).toBeVisible();
});

test('evening out gives three people a room each, once confirmed', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  for (const title of ['Bathroom', 'Kitchen', 'Hall']) {
    await addChore(members, { title });
  }
  const assignees = async () =>
    new Set(
      (await members[0].sync()).chores.map(({ assigneeId }) => assigneeId),
    );
  const page = await openDevice(members[0], { path: 'chores' });
  await button(page, 'Fairness').click();
  await button(page, 'Even out').click();
  await expect(heading(page, 'Heaviest week: 30 → 10 XP')).toBeVisible();
  expect((await assignees()).size).toBe(1);
  await button(page, 'Move 2 turns').click();
  await expect(toast(page)).toContainText('Rota evened out');
  expect((await assignees()).size).toBe(3);
  await button(page, 'Even out').click();
  await expect(text(page, /^Nothing to even out/)).toBeVisible();
});

test('starter chores are spread out, and a joiner is added only where chosen', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat();
  const page = await openDevice(members[0], { path: 'chores' });
  await button(page, 'Add 3 chores').click();
  for (const { name } of members) {
    await expect(heading(page, `Every week → ${name}`)).toBeVisible();
  }

  await (await server.signUp('Dev')).join(flat);
  await button(page, 'Add to rotations').click();
  await page
    .getByRole('checkbox', { name: 'Clean the kitchen', exact: true })
    .click();
  await button(page, 'Add to 2 rotations').click();
  await expect(toast(page)).toHaveText('Dev joined 2 rotations');
  expect(
    (await members[0].sync()).chores.map(({ rotation }) => rotation.length),
  ).toEqual([4, 4, 3]);
});

test('a leaver’s chore is taken, and then deleted', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members, { rotation: [], assigneeId: members[2].id });
  await members[2].leave();
  const page = await openDevice(members[1], { path: 'chores' });
  await expect(heading(page, 'Every week → Unassigned')).toBeVisible();
  await openChore(page, 'Bins');
  await button(page, 'Take it').click();
  await expect(heading(page, 'Every week → Ben')).toBeVisible();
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
  const { id } = await addChore(members);
  const page = await openDevice(members[0], {
    path: `chores/${id}`,
    timezoneId: 'America/Los_Angeles',
  });
  await expect(text(page, 'Due today · Mon 4 Jan')).toBeVisible();
});
