import { PASSWORD } from '@flatmate/backend/testing';
import STORED_BY_1_0 from '../frontend/src/offline/testing/stored-by-1.0.json' with { type: 'json' };
import STORED_BY_1_2 from '../frontend/src/offline/testing/stored-by-1.2.json' with { type: 'json' };
import {
  answer,
  button,
  card,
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
  await ana.post(`/shopping/${items[0].id}/bought`);
  await ana.post(`/shopping/${items[1].id}/bought`);
  await page.context().setOffline(false);
  await expect(toast(page)).toContainText(
    /Ana had already bought “Milk”\s+Ana .*Tea/,
  );
});

async function offlineDeviceWith({ server, openDevice }, stored) {
  const [, oldUrl, id, flatId] = Object.keys(stored)[0].split('|');
  const user = { id, flatId, email: 'ana@example.com', displayName: 'Ana' };
  const page = await openDevice(null, { blockSocket: true });
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.evaluate(
    (json) => {
      for (const [key, value] of Object.entries(JSON.parse(json))) {
        localStorage.setItem(key, JSON.stringify(value));
      }
      localStorage.setItem('session-token', 'unused');
    },
    JSON.stringify({
      ...stored,
      account: { serverUrl: oldUrl, user },
    }).replaceAll(oldUrl, server.url),
  );
  await page.goto('');
  return page;
}

test('what 1.2 stored opens with no network, its draft too', async ({
  server,
  openDevice,
}) => {
  const page = await offlineDeviceWith({ server, openDevice }, STORED_BY_1_2);
  const [draft] = Object.values(STORED_BY_1_2).at(-1);
  await page.goto(`expenses/new?draftId=${draft.id}`);
  await expect(field(page, 'Description')).toHaveValue('Market');
  await expect(text(page, '€4.10')).toHaveCount(3);
  await page.goto('expenses');
  await expect(card(page, 'Kitty')).toContainText('€30.00');
  await page.goto('rooms');
  await expect(card(page, 'Garden')).toContainText('Ben');
});

test('what 1.0 stored opens on every tab with no network', async ({
  server,
  openDevice,
}) => {
  const page = await offlineDeviceWith({ server, openDevice }, STORED_BY_1_0);
  await expect(text(page, /Bin night/)).toBeVisible();
  for (const [path, content] of [
    ['chores/5c23c48d-4b1e-4a06-8a7e-feeec5a87807', /Ben/],
    ['expenses', /Pizza/],
    ['shopping', /Eggs · Bought by Ana/],
    ['polls', /New sofa/],
    ['profile', /Cleo/],
    ['reminders', /Bin night/],
    ['settings', /Cleo/],
  ]) {
    await page.goto(path);
    await expect(text(page, content).first()).toBeVisible();
  }
  const queued = (await storedKeys(page)).filter((key) =>
    key.includes('|action-1|'),
  );
  expect(queued).toHaveLength(6);
});
