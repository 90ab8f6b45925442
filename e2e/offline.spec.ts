import { PASSWORD } from '@flatmate/backend/testing';
import {
  answer,
  button,
  expect,
  field,
  storedKeys,
  test,
  text,
  toast,
} from './support/index.ts';

/** Ben, having ticked `names` with no network. */
async function tickedOffline({ server, openDevice }, names) {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  const items = [];
  for (const name of names) items.push(await ana.post('/shopping', { name }));
  const page = await openDevice(ben, { path: 'shopping' });
  await page.context().setOffline(true);
  await expect(text(page, 'Offline – changes will sync')).toBeVisible();
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
    await expect(page.getByRole('checkbox', { name })).toBeHidden();
  }
  return { ana, ben, items, page };
}

test('signing out warns of unsent changes, and then clears them', async ({
  server,
  openDevice,
}) => {
  const { page } = await tickedOffline({ server, openDevice }, ['Milk', 'Tea']);
  await button(page, 'Flat menu').click();
  await answer(page, 'Sign out');
  await expect(page.getByRole('dialog')).toContainText(
    '2 changes on this phone have not been sent',
  );
  await answer(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['account']);
});

test('an unsent tick outlives an expired session', async ({
  server,
  openDevice,
}) => {
  const { ana, ben, page } = await tickedOffline({ server, openDevice }, [
    'Milk',
  ]);
  await ben.post('/auth/logout');
  await page.context().setOffline(false);
  await expect(field(page, 'E-mail')).toHaveValue(ben.email);
  await page.reload();
  await field(page, 'E-mail').fill(ben.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect
    .poll(async () => (await ana.sync()).shopping[0].boughtBy)
    .toBe(ben.id);
});

test('every tick that did not count is reported', async ({
  server,
  openDevice,
}) => {
  const { ana, items, page } = await tickedOffline({ server, openDevice }, [
    'Milk',
    'Tea',
  ]);
  await ana.delete(`/shopping/${items[0].id}`);
  await ana.post(`/shopping/${items[1].id}/bought`);
  await page.context().setOffline(false);
  await expect(toast(page)).toContainText(
    /“Milk” is no longer on the list\s+Ana .*Tea/,
  );
});
