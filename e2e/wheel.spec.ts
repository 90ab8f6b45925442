import {
  addChore,
  nextTurns,
  openChore,
  rotaRow,
  tick,
} from './support/chores.ts';
import {
  answer,
  button,
  card,
  chooseAction,
  expect,
  expectAccessible,
  field,
  heading,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

const SIX = ['Ana', 'Ben', 'Cleo', 'Dev', 'Emily-Rose', 'Finn'];

async function addSundayChores(members) {
  const choreIds: string[] = [];
  for (const title of ['Bath', 'Kitchen', 'Floors']) {
    choreIds.push(
      (await addChore(members, { title, dueDay: '2027-01-10' })).id,
    );
  }
  return choreIds;
}

async function fromMenu(page, item) {
  await button(page, 'More for this chore').click();
  await button(page, item).click();
}

test('the starter chores go on a wheel, which a weekly chore joins and Rota and Fairness show on one screen', async ({
  server,
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ names: SIX, path: 'chores' });
  await button(page, 'Add 6 chores').click();
  await expect(card(page, 'Take out the bins')).toContainText('Finn’s turn');
  await server.setTime('2027-01-10T10:00:00Z');
  await button(page, 'Rota').click();
  await expect(
    rotaRow(page, 'Finn', '10 January').getByText('Take out the bins'),
  ).toBeInViewport({ ratio: 1 });
  await expect(heading(page, '1–6 February')).toBeAttached();
  await expect(button(page, 'Even out')).toBeHidden();
  await expectAccessible(page, 'wheel-rota');
  await page.goBack();

  await tick(page, 'Vacuum');
  await chooseAction(page, 'They owe me one');
  await tick(page, 'Clean the kitchen');
  await chooseAction(page, 'Ben did it');
  await expect.poll(async () => (await ana.sync()).members[1].xp).toBe(15);
  await button(page, 'Fairness').click();
  await expect(text(page, '5 behind · Owes 1 turn')).toBeVisible();
  await expect(text(page, '10 ahead')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page, 'wheel-fairness');
  await page.goBack();

  await button(page, 'Add chore').click();
  await expect(radio(page, 'On the wheel')).toBeChecked();
  await expectAccessible(page, 'wheel-new-chore');
  await radio(page, 'Daily').click();
  await expect(radio(page, 'Its own order')).toBeChecked();
  await radio(page, 'On the wheel').click();
  await expect(nextTurns(page)).toHaveCount(5);
  await radio(page, 'Weekly').click();
  await field(page, 'Title').fill('Recycling');
  await button(page, 'Save').click();
  await expect
    .poll(async () => (await ana.sync()).flat.wheels[0].choreIds)
    .toHaveLength(7);
});

test('separate rotations are offered a wheel, with four weeks before and after', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addSundayChores(members);
  const page = await openDevice(members[0], { path: 'chores' });
  await card(page, 'Put these on a wheel').click();
  for (const counts of ['3, 0, 0, 3', '1, 1, 1, 1']) {
    await expect(
      page.getByRole('group', { name: `Ana, week by week: ${counts}` }),
    ).toBeVisible();
  }
  await expectAccessible(page, 'wheel-offer');
  expect((await members[0].sync()).flat.wheels).toEqual([]);
  await button(page, 'Put these on a wheel').click();
  await expect(toast(page)).toContainText('Wheel saved');
  await expect(card(page, 'Kitchen')).toBeHidden();

  await openChore(page, 'Bath');
  await fromMenu(page, 'Edit wheel');
  await button(page, 'Take the wheel apart').click();
  await answer(page, 'Take it apart');
  await expect(text(page, 'Every week · 10 XP')).toBeVisible();
});

test('nobody waits for a turn that is left, and its holder can still say when they did it', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const choreIds = await addSundayChores(members);
  await members[0].post('/wheels', { choreIds });
  await server.setTime('2027-01-12T10:00:00Z');
  const ana = await openDevice(members[0]);
  const ben = await openDevice(members[1], { path: 'chores' });
  await expect(card(ben, 'Bath')).toContainText('Sun 17 Jan · Your turn');
  await ben.context().setOffline(true);
  await tick(ben, 'Bath');
  await expect(toast(ben)).toContainText('Ana owes you a turn');
  await expect(card(ben, 'Bath')).toBeHidden();
  await ben.context().setOffline(false);

  await text(ana, '“Bath” has moved on from your turn of Sun 10 Jan').click();
  await expect(text(ana, 'Missed by Ana')).toBeVisible();
  await expect(text(ana, 'You owe Ben a turn')).toBeVisible();
  await fromMenu(ana, 'Done on…');
  await field(ana, 'Done on').fill('2027-01-10');
  await answer(ana, 'Mark done');
  await expect(text(ana, 'You owe Ben a turn')).toBeHidden();
  await expect(text(ana, 'Missed by Ana')).toBeHidden();
});

test('a turn is moved, ticked for an earlier day, and its chore paused, all from the menu', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members, {
    frequency: 'daily',
    interval: 30,
    repeatFrom: 'done',
  });
  const page = await openDevice(members[0], { path: `chores/${id}` });
  await fromMenu(page, 'Move this turn');
  await expectAccessible(page, 'move-turn');
  await answer(page, 'Move');
  await expect(text(page, 'Due tomorrow · Tue 5 Jan')).toBeVisible();
  await fromMenu(page, 'Done on…');
  await field(page, 'Done on').fill('2027-01-01');
  await answer(page, 'Mark done');
  await expect(nextTurns(page).first()).toHaveText('BenSun 31 Jan');
  await fromMenu(page, 'Pause');
  await answer(page, 'Pause with no end');
  await expect(text(page, 'No turns until it resumes.')).toBeVisible();
  await expect(button(page, 'Mark done')).toBeHidden();
  await button(page, 'Resume').click();
  await expect(nextTurns(page).first()).toHaveText('BenSun 31 Jan');
});
