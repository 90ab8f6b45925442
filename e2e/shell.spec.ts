import { addChore } from './support/chores.ts';
import {
  button,
  expect,
  expectAccessible,
  field,
  formError,
  heading,
  openTab,
  test,
  text,
} from './support/index.ts';

test('the add button lies clear of the list', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat();
  for (let row = 1; row <= 15; row++) {
    await addChore(members, { title: `Chore ${row}` });
  }
  const page = await openDevice(members[0], { path: 'chores' });
  const list = page
    .locator('div[tabindex="0"]:not([role])')
    .filter({ has: page.getByRole('checkbox') });
  const { y, height } = await list.boundingBox();
  expect(
    (await button(page, 'Add chore').boundingBox()).y,
  ).toBeGreaterThanOrEqual(y + height);
});

test('a failed save scrolls to the first error, above or below', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({
    path: 'polls/new',
    viewport: { width: 390, height: 480 },
  });
  await page.getByRole('switch', { name: /clos/i }).click();
  await field(page, 'Date').fill('2020-01-01');
  await button(page, 'Create poll').click();
  await expect(formError(page).first()).toContainText(/question/i);
  await expect(formError(page).first()).toBeInViewport({ ratio: 1 });

  await field(page, 'Option 2').fill('Curry');
  await field(page, 'Option 1').fill('Pizza');
  await field(page, 'Question').fill('Dinner?');
  await button(page, 'Create poll').click();
  await expect(formError(page)).toHaveCount(1);
  await expect(formError(page)).toBeInViewport({ ratio: 1 });
});

test('a covered tab shows what changed once it is back', async ({
  openNewFlat,
}) => {
  const { ben, page } = await openNewFlat({ path: 'shopping' });
  await field(page, 'New item').waitFor();
  await openTab(page, 'Profile');
  await ben.post('/shopping', { name: 'Milk' });
  await ben.patch('/me', { displayName: 'Benedict' });
  await expect(text(page, 'Benedict')).toBeVisible();
  await openTab(page, 'Shopping');
  await expect(text(page, 'Milk')).toBeVisible();
});

test('a crash offers another try and signing out', async ({ openNewFlat }) => {
  const { page } = await openNewFlat();
  // Breaks the drawing of the navigator, which lists its routes.
  await page.addInitScript(() => {
    const entries = Object.entries;
    Object.entries = (object) => {
      if (!('Tabs' in object) || sessionStorage.mended) return entries(object);
      throw new Error('A crash that the test asked for');
    };
  });
  const apology = text(page, /^Something went wrong in the app/);
  await page.reload();
  await expect(apology).toBeVisible();
  await expectAccessible(page, 'crash');
  await page.evaluate(() => (sessionStorage.mended = 'yes'));
  await button(page, 'Try again').click();
  await expect(heading(page, 'Elm St')).toBeVisible();

  await page.evaluate(() => sessionStorage.clear());
  await page.reload();
  await button(page, 'Sign out').click();
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a long list draws what is in view, and the rest as it is scrolled', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  for (let row = 1; row <= 80; row++) {
    await ana.post('/shopping', { name: `Thing ${row}` });
  }
  const page = await openDevice(ana, { path: 'shopping' });
  await expect(text(page, 'Thing 80')).toBeVisible();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(30);
  await text(page, 'Thing 80').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2_000);
    await expect(text(page, 'Thing 1')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
