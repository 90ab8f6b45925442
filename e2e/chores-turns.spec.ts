import { addName } from '@flatmate/backend/testing';
import { addChore, nextTurns, openChore, tick } from './support/chores.ts';
import {
  button,
  card,
  chooseAction,
  clipboard,
  expect,
  field,
  heading,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

test('a cover made offline says who owes whom on both phones, and is forgiven in one tap', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members, { dueDay: '2027-01-02' });
  const ana = await openDevice(members[0], { path: `chores/${id}` });
  const ben = await openDevice(members[1], { path: 'chores' });
  await radio(ben, 'All').click();
  await ben.context().setOffline(true);
  await tick(ben, 'Bins');
  await chooseAction(ben, 'They owe me one');
  await expect(toast(ben)).toContainText('+10 XP · Ana owes you a turn');
  await expect(card(ben, 'Bins')).toContainText('Ana’s turn · for you');
  await expect(card(ben, 'Bins')).toContainText('Not sent yet');

  await ben.context().setOffline(false);
  await expect(text(ana, 'You owe Ben a turn')).toBeVisible();
  await expect(text(ana, 'Ben, covering for Ana')).toBeVisible();
  await expect(button(ana, /^Forgive/)).toBeHidden();
  await openChore(ben, 'Bins');
  await button(ben, 'Forgive Ana one turn').click();
  await expect(text(ana, 'Ben’s turn')).toBeVisible();
  await button(ana, 'Show activity').click();
  await expect(text(ana, 'Ben let Ana off a turn of “Bins”')).toBeVisible();
});

test('the swap sheet names the real payback day, and the taker can give the turn back', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  await members[0].post('/absences', { from: '2027-01-11', to: '2027-01-11' });
  const ana = await openDevice(members[0], { path: `chores/${id}` });
  const ben = await openDevice(members[1], { path: `chores/${id}` });
  await button(ana, 'Swap').click();
  await expect(text(ana, /^You pay it back/)).toHaveText([
    /Mon 1 Feb/,
    /Mon 18 Jan/,
  ]);
  await chooseAction(ana, 'Ben');
  await expect(nextTurns(ana)).toHaveText([
    /^Ben · for Ana/,
    /^Ben/,
    /^Cleo/,
    /^Ana/,
    /^Ana · for BenMon 1 Feb/,
  ]);
  await button(ben, 'Take the swap back').click();
  await expect(text(ana, 'Your turn')).toBeVisible();
});

test('a turn of someone without an account is ticked as theirs', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana']);
  const { id: userId } = await addName(members[0], 'Dev');
  await addChore(members, { rotation: [userId, members[0].id] });
  const page = await openDevice(members[0], { path: 'chores' });
  await radio(page, 'All').click();
  await tick(page, 'Bins');
  await chooseAction(page, 'Dev did it');
  await expect(toast(page)).toContainText('+10 XP for Dev · You’re next');
  await expect
    .poll(async () => (await members[0].sync()).members)
    .toMatchObject([{ xp: 0 }, { xp: 10 }]);
});

test('someone without an account is recorded as covering a turn that was not theirs', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana', 'Ben']);
  const { id: userId } = await addName(members[0], 'Dev');
  const rotation = [members[0].id, members[1].id, userId];
  const { id } = await addChore(members, { rotation });
  const ben = await openDevice(members[1], { path: `chores/${id}` });
  await button(ben, 'More for this chore').click();
  await button(ben, 'Someone else did it').click();
  await chooseAction(ben, 'Dev covered');
  await expect(text(ben, 'Ana owes Dev a turn')).toBeVisible();
  await expect(text(ben, 'Dev, covering for Ana')).toBeVisible();
});

test('a swapped turn is covered at the giver’s cost, and the giver can still do it', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  await members[0].post(`/chores/${id}/swap`, { userId: members[2].id });
  const ana = await openDevice(members[0], { path: `chores/${id}` });
  const ben = await openDevice(members[1], { path: `chores/${id}` });
  await button(ben, 'Mark done').click();
  await expect(text(ben, /Ana takes a turn of yours/)).toBeVisible();
  await button(ana, 'Mark done').click();
  await chooseAction(ana, 'I did it after all');
  await expect(nextTurns(ana)).toHaveText([
    /^Ben/,
    /^Cleo/,
    /^Ana/,
    /^Ben/,
    /^Cleo/,
  ]);
});

test('a chore that is done when needed waits until someone says so', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const ana = await openDevice(members[0], { path: 'chores' });
  const ben = await openDevice(members[1], { path: 'chores' });
  await button(ana, 'Add chore').click();
  await field(ana, 'Title').fill('Dishwasher');
  await ana.getByRole('switch', { name: 'Only when needed' }).click();
  await expect(nextTurns(ana).first()).toHaveText('AnaWhen needed');
  await button(ana, 'Save').click();
  await expect(heading(ana, 'When needed')).toBeVisible();

  await radio(ben, 'All').click();
  await button(ben, 'It needs doing: Dishwasher').click();
  await expect(heading(ana, 'Today')).toBeVisible();
  await tick(ana, 'Dishwasher');
  await expect(card(ben, 'Dishwasher')).toContainText('Your turn');
  await expect(heading(ben, 'When needed')).toBeVisible();
});

test('notes and a check-list are shared, tick offline, and clear with the turn', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  const ana = await openDevice(members[0], { path: `chores/${id}` });
  const ben = await openDevice(members[1], { path: `chores/${id}` });
  const step = (page, name) =>
    page.getByRole('checkbox', { name, exact: true });
  await button(ana, 'Edit chore').click();
  await button(ana, 'Notes or check-list').click();
  await field(ana, 'Notes').fill('Blue bags');
  await field(ana, 'Check-list').fill('Step\n'.repeat(31));
  await button(ana, 'Save').click();
  await expect(text(ana, 'A check-list has at most 30 steps')).toBeVisible();
  await field(ana, 'Check-list').fill('Paper\nGlass');
  await button(ana, 'Save').click();
  await expect(text(ben, 'Blue bags')).toBeVisible();

  await ben.context().setOffline(true);
  await step(ben, 'Glass').click();
  await expect(step(ben, 'Glass')).toBeChecked();
  await step(ana, 'Paper').click();
  await ben.context().setOffline(false);
  await expect(text(ana, '2 of 2 done this turn')).toBeVisible();
  await button(ana, 'Mark done').click();
  await expect(text(ben, '0 of 2 done this turn')).toBeVisible();
});

test('an overdue turn’s holder is reminded once a day, or by a message', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members, { dueDay: '2027-01-02' });
  const ben = await openDevice(members[1], { path: `chores/${id}` });
  for (const said of ['Ana has been reminded', 'once a day']) {
    await button(ben, 'Remind').click();
    await chooseAction(ben, 'Send a notice');
    await expect(toast(ben)).toContainText(said);
  }
  expect((await members[0].sync()).notices).toMatchObject([
    { title: 'Still to do: Bins' },
  ]);
  await button(ben, 'Remind').click();
  await chooseAction(ben, 'Share a message');
  await expect
    .poll(() => clipboard(ben))
    .toContain('Hi Ana, it’s your turn for “Bins”');
});

test('an overdue turn passes on when a trip begins, also with no signal', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  await addChore(members, { frequency: 'daily' });
  await members[0].post('/absences', { from: '2027-01-05', to: '2027-01-14' });
  const ben = await openDevice(members[1], { path: 'chores' });
  await expect(text(ben, 'Nothing is yours right now.')).toBeVisible();
  await ben.context().setOffline(true);
  await server.setTime('2027-01-05T08:00:00Z');
  await ben.clock.fastForward('01:01');
  await openChore(ben, 'Bins');
  await expect(text(ben, 'Ana is away, so Ben stands in.')).toBeVisible();
});
