import { addChore } from './support/chores.ts';
import {
  aimAt,
  answer,
  button,
  doubleTap,
  expect,
  field,
  heading,
  item,
  openTab,
  tapHastily,
  test,
  text,
} from './support/index.ts';

test('a double tap on Back goes back once', async ({ server, openDevice }) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  const page = await openDevice(members[0], {
    path: `chores/${id}`,
    hasTouch: true,
  });
  await button(page, 'Edit chore').tap();
  await doubleTap(button(page, 'Back'));
  await expect(button(page, 'Edit chore')).toBeVisible();
});

test('a double tap neither answers nor dismisses the dialog that it opens', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'chores/editor', hasTouch: true });
  await field(page, 'Title').fill('Bins');
  await doubleTap(button(page, 'Back'));
  await answer(page, 'Keep editing');
  await expect(field(page, 'Title')).toHaveValue('Bins');
});

test('a double tap does not hit the Undo that appears under it', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  for (let row = 1; row <= 15; row++) {
    await members[0].post('/shopping', { name: `Thing ${row}` });
  }
  const page = await openDevice(members[0], {
    path: 'shopping',
    hasTouch: true,
  });
  await page.getByRole('checkbox').first().tap();
  const undoSpot = await aimAt(button(page, 'Undo'));
  await page.reload();
  await page.getByRole('checkbox').nth(9).waitFor();

  await tapHastily(page, [undoSpot, undoSpot]);
  await expect
    .poll(
      async () =>
        (await members[0].sync()).shopping.filter(({ boughtBy }) => boughtBy)
          .length,
    )
    .toBe(2);
  await expect(button(page, 'Undo')).toBeVisible();
});

test('a double tap on Home dismisses one notice, and ticks one chore', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const [ana] = members;
  await addChore(members);
  await addChore(members, { title: 'Hall' });
  const fireAt = new Date(server.now().getTime() + 120_000).toISOString();
  for (const title of ['Meter', 'Parcel']) {
    await ana.post('/reminders', { title, fireAt, repeat: 'none' });
  }
  await server.advance(180_000);
  const page = await openDevice(ana, { hasTouch: true });
  const crosses = button(page, /^Dismiss (?!all$)/);
  await crosses.nth(1).waitFor();
  for (let left = await crosses.count(); left > 0; left--) {
    await doubleTap(crosses.first());
    await expect(crosses).toHaveCount(left - 1);
  }

  await doubleTap(item(page, 'Mark Bins done'));
  await expect(text(page, 'Bins')).toBeHidden();
  expect((await ana.sync()).chores).toMatchObject([{ turn: 1 }, { turn: 0 }]);
});

test('a double tap on a suggestion only adds it, while quick ticks and keys all count', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat()).members;
  const milk = await ana.post('/shopping', { name: 'Milk' });
  await ana.post(`/shopping/${milk.id}/bought`);
  await ana.post('/shopping/clear', { itemIds: [milk.id] });
  const names = ['Eggs', 'Rice', 'Soap'];
  for (const name of names) await ana.post('/shopping', { name });
  const toBuy = async () =>
    (await ana.sync()).shopping
      .filter(({ boughtBy }) => !boughtBy)
      .map(({ name }) => name);
  const page = await openDevice(ana, { path: 'shopping', hasTouch: true });

  await field(page, 'New item').fill('mi');
  await doubleTap(button(page, 'Milk'));
  await expect.poll(toBuy).toEqual([...names, 'Milk']);

  const rows = [];
  for (const name of names) rows.push(await aimAt(item(page, name)));
  await tapHastily(page, rows, 50);
  await expect.poll(toBuy).toEqual(['Milk']);

  await openTab(page, 'Home');
  await button(page, 'Add expense').tap();
  await button(page, 'Show the sum keys').tap();
  await doubleTap(button(page, 'Plus'));
  await expect(field(page, 'Amount')).toHaveValue('++');
});

test('a double tap on Skip skips one step of the set-up', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'first-evening', hasTouch: true });
  await button(page, 'Next').tap();
  await heading(page, 'Share out the chores').waitFor();
  for (const starter of await page.getByRole('checkbox').all()) {
    await starter.uncheck();
  }
  await doubleTap(button(page, 'Skip'));
  await expect(heading(page, 'Split the rent')).toBeVisible();
});
