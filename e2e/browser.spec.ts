import { addChore } from './support/chores.ts';
import {
  answer,
  button,
  card,
  expect,
  expectAccessible,
  field,
  heading,
  test,
  text,
  toast,
} from './support/index.ts';

test('Back from a linked screen leads to its own tab', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  const page = await openDevice(members[0]);
  for (const [path, tab] of [
    [`chores/${id}`, 'Chores'],
    ['chores/rota', 'Chores'],
    ['expenses/new?description=Milk', 'Expenses'],
    ['settings', 'Home'],
  ]) {
    await page.goto(path);
    await button(page, 'Back').click();
    await expect(page.getByRole('tab', { selected: true })).toContainText(tab);
  }
});

test('a link to something unknown says so', async ({ openNewFlat }) => {
  const { page } = await openNewFlat({ path: 'chores/unknown' });
  await expect(text(page, /^Nothing here/)).toBeVisible();
  await expect(button(page, 'Try again')).toBeHidden();
});

test('the browser’s back button, and closing the tab, ask before typed text is lost', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ path: 'chores' });
  await button(page, 'Add chore').click();
  await field(page, 'Title').fill('Bins');
  await page.goBack();
  await answer(page, 'Keep editing');

  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await expect(field(page, 'Title')).toHaveValue('Bins');
});

test('the focus enters a sheet, and returns to what opened it', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  const { id } = await addChore(members);
  const page = await openDevice(members[0], { path: `chores/${id}` });
  await button(page, 'Swap').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Swap')).toBeFocused();
  await button(page, 'Back').click();

  await button(page, 'Flat menu').press('Enter');
  await button(page, 'Invite a flatmate').press('Enter');
  await answer(page, 'Close');
  await expect(button(page, 'Flat menu')).toBeFocused();
});

test('a toast makes way for a sheet', async ({ server, openDevice }) => {
  const { members } = await server.createFlat();
  await addChore(members);
  const page = await openDevice(members[0], { path: 'chores' });
  await card(page, 'Bins').click();
  await button(page, 'Skip').click();
  await expect(toast(page)).toContainText('skipped');
  await button(page, 'Swap').click();
  await expect(text(page, 'You pay it back on Mon 18 Jan')).toBeVisible();
  expect(await toast(page).count()).toBe(0);
});

test('offline changes made in two tabs both arrive', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const first = await openDevice(ana, { path: 'shopping' });
  const second = await first.context().newPage();
  await second.goto('shopping');
  await field(second, 'New item').waitFor();
  await first.context().setOffline(true);
  for (const [page, name] of [
    [first, 'Milk'],
    [second, 'Eggs'],
  ] as const) {
    await field(page, 'New item').fill(name);
    await button(page, 'Add item').click();
    await expect(text(page, name)).toBeVisible();
  }
  await first.close();
  await second.context().setOffline(false);
  await expect
    .poll(async () => (await ana.sync()).shopping.map(({ name }) => name))
    .toEqual(['Milk', 'Eggs']);
});

test('in a desktop window the app is a centred card', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({
    viewport: { width: 1280, height: 800 },
  });
  await expect(heading(page, 'Elm St')).toBeVisible();
  expect(await page.locator('#root').boundingBox()).toEqual({
    x: 400,
    y: 20,
    width: 480,
    height: 760,
  });
  await expectAccessible(page, 'desktop');
});
