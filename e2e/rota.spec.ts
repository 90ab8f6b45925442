import { addChore, rotaRow } from './support/chores.ts';
import {
  button,
  clipboard,
  expect,
  expectAccessible,
  heading,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

const FIVE = ['Ana', 'Ben', 'Cleo', 'Dev', 'Emily-Rose'];

const addTuesdayChore = (members, title, details = {}) =>
  addChore(members, { title, dueDay: '2027-01-05', ...details });

test('the rota has this week first, shows trips and moves, and can be shared and printed', async ({
  server,
  openDevice,
}) => {
  const { flat, members } = await server.createFlat(FIVE);
  const titles = ['Bathroom', 'Kitchen', 'Hoover the stairs', 'Recycling'];
  for (const [at, title] of [...titles, '<b>Fridge</b>'].entries()) {
    await addTuesdayChore(members, title, { assigneeId: members[at].id });
  }
  await addTuesdayChore(members, 'Dishes', { frequency: 'daily' });
  await addTuesdayChore(members, 'Bins', {
    weekdays: [1, 4],
    dueDay: '2026-12-31',
  });
  await members[2].post('/absences', { from: '2027-01-11', to: '2027-01-19' });
  await members[3].patch(`/flats/${flat.id}/members/${members[3].id}`, {
    movedOut: '2027-01-10',
  });

  const page = await openDevice(members[1], { path: 'chores/rota' });
  await expect(rotaRow(page, 'Emily-Rose', '4–10 January')).toBeInViewport({
    ratio: 1,
  });
  await expect(rotaRow(page, 'Cleo', '11–17 January')).toContainText('Away');
  await expect(rotaRow(page, 'Dev', '11–17 January')).toContainText(
    'Moved out',
  );
  await expectAccessible(page, 'rota');

  await button(page, 'Share').click();
  expect(await clipboard(page)).toMatch(
    /^Rota for Elm St\n\n4–10 January\nAna: Bins \(overdue\); Bathroom \(Tue\)/,
  );
  await page.evaluate(
    () => void (window.print = () => void (document.title = 'Printing')),
  );
  await button(page, 'Print').click();
  await expect(page).toHaveTitle('Printing');
  const printed = page.locator('#printed-page');
  await expect(printed).toBeHidden();
  // The page itself, which is all that Chrome and Firefox on iOS can print.
  await page.emulateMedia({ media: 'print' });
  await expect(printed).toBeVisible();
  await expect(page.locator('#root')).toBeHidden();
  await page.emulateMedia({ media: 'screen' });
  await expect(printed.locator('tbody th')).toHaveText(FIVE);
  await expect(printed.locator('table')).toContainText('<b>Fridge</b>');
  const weeklyBoxes = 5 + 7 + 2;
  // The dishes start on the first Tuesday.
  await expect(printed.getByText('☐')).toHaveCount(4 * weeklyBoxes - 1);

  await rotaRow(page, 'Ana', '4–10 January').click();
  await expectAccessible(page, 'rota-cell');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Bathroom' })
    .click();
  await expect(page).toHaveURL(/chores\/[\da-f-]{36}/);
});

test('Fairness names who is behind, and Even out gives them the extra turn', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana, ben, cleo] = members;
  for (const [member, xpValue] of [
    [ana, 50],
    [ana, 40],
    [ben, 30],
  ]) {
    const { id } = await addTuesdayChore([member], 'Oven', {
      frequency: 'once',
      xpValue,
    });
    await member.post(`/chores/${id}/complete`);
  }
  await addTuesdayChore(members, 'Bathroom', { xpValue: 30 });
  await addTuesdayChore(members, 'Bins');

  const page = await openDevice(ben, { path: 'chores/fairness' });
  await expect(heading(page, 'Cleo is furthest behind')).toBeVisible();
  await expect(text(page, /\d (ahead|behind)/)).toHaveText([
    '40 behind',
    '10 behind',
    '50 ahead',
  ]);
  await expectAccessible(page, 'fairness');
  await radio(page, 'Next 4 weeks').click();
  await expectAccessible(page, 'fairness-ahead');

  await button(page, 'Even out').click();
  await expect(text(page, /^Cleo instead of Ana/)).toBeVisible();
  await expectAccessible(page, 'even-out');
  await button(page, 'Move 2 turns').click();
  await expect(toast(page)).toContainText('Rota evened out');
  const { chores } = await ana.sync();
  expect(chores.find(({ title }) => title === 'Bathroom').assigneeId).toBe(
    cleo.id,
  );
});
