import {
  answer,
  button,
  clipboard,
  expect,
  expectAccessible,
  field,
  formError,
  openSettings,
  openTab,
  storedKeys,
  test,
  text,
  toast,
} from './support/index.ts';
import { spend } from './support/money.ts';

const flatSetup = (page) => page.getByRole('radio', { name: 'Create flat' });

test('the admin renames the flat and changes its zone and currency, live', async ({
  openDevice,
  openNewFlat,
}) => {
  const { ana, ben, page } = await openNewFlat({
    names: ['Ana', 'Ben'],
    path: 'settings',
  });
  const other = await openDevice(ben, { blockSocket: true });

  await button(page, /^Flat name/).click();
  await field(page, 'Flat name').fill(' ');
  await answer(page, 'Save');
  await expect(formError(page)).toHaveText('Flat name is required');
  await expectAccessible(page, 'rename');
  await page.keyboard.press('Escape');
  await expectAccessible(page, 'discard');
  await answer(page, 'Keep editing');
  await field(page, 'Flat name').fill('Oak Rd');
  await answer(page, 'Save');
  await expect(other.getByRole('heading', { name: 'Oak Rd' })).toBeVisible();

  await button(page, /^Time zone/).click();
  await field(page, 'Search').fill('new york');
  await page.getByRole('radio', { name: 'America/New York' }).click();
  await expect(toast(page)).toContainText('Time zone changed');
  await button(page, /^Currency/).click();
  await field(page, 'Search').fill('yen');
  await page.getByRole('radio', { name: /JPY/ }).click();
  await expect(toast(page)).toContainText('JPY');
  expect((await ana.sync()).flat).toMatchObject({
    timeZone: 'America/New_York',
    currency: 'JPY',
  });

  await openSettings(other);
  await expect(text(other, 'Only the admin can change these.')).toBeVisible();
  await expect(button(other, /^Flat name/)).toBeHidden();
});

test('a save whose answer is lost can be changed and tried again', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ names: ['Ana'], path: 'settings' });
  await page.route(
    '**/me',
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await button(page, /^Ana .*@/).click();
  await field(page, 'Your name').fill('Anna');
  await answer(page, 'Save');
  await expect(formError(page)).toContainText('Can’t reach the server');
  await field(page, 'Your name').fill('Annabel');
  await expect(text(page, 'Offline – changes will sync')).toBeHidden();
  await answer(page, 'Try again');
  await expect(text(page, 'Annabel (you)')).toBeVisible();
});

test('the invite can be copied, shared and replaced', async ({
  server,
  openNewFlat,
}) => {
  const { flat, page } = await openNewFlat({ names: ['Ana'] });
  await button(page, 'Flat menu').click();
  await expectAccessible(page, 'menu');
  await button(page, 'Invite a flatmate').click();
  await answer(page, 'Copy code');
  await expect.poll(() => clipboard(page)).toBe(flat.inviteCode);
  await expectAccessible(page, 'invite');
  await answer(page, 'Share link');
  await expect
    .poll(() => clipboard(page))
    .toContain(`${server.url}/app/join/${flat.inviteCode}`);

  await answer(page, 'Make a new code');
  await answer(page, 'New code');
  await expect(page.getByTestId('invite-code')).not.toHaveText(flat.inviteCode);
  await expect((await server.signUp('Ben')).join(flat)).rejects.toThrow('404');
});

test('removing a member wipes the flat from their phone', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  const admin = await openDevice(ana, { path: 'settings' });
  const removed = await openDevice(ben);
  await expect
    .poll(() => storedKeys(removed))
    .toContainEqual(expect.stringContaining('|members'));

  await button(admin, 'Ben').click();
  await button(admin, 'Remove from flat').click();
  await button(admin, 'Remove Ben').click();
  await answer(admin, 'Remove');
  await expect(toast(admin)).toContainText('Ben has moved out');
  await button(admin, 'Back').click();
  await expect(text(admin, '1 member')).toBeVisible();
  await expect(flatSetup(removed)).toBeVisible();
  await expect
    .poll(() => storedKeys(removed))
    .toEqual(['account', 'former-flats', 'session-token']);
  expect(
    await removed.evaluate(() => JSON.parse(localStorage['former-flats'])),
  ).toEqual({ [ben.id]: [] });
});

test('an admin hands over on leaving, and the last member is asked first', async ({
  openDevice,
  openNewFlat,
}) => {
  const { ben, page } = await openNewFlat({
    names: ['Ana', 'Ben'],
    path: 'settings',
  });
  await button(page, 'Leave flat').click();
  await button(page, 'Leave Elm St').click();
  await answer(page, 'Leave');
  await expect(flatSetup(page)).toBeVisible();
  expect((await ben.sync()).flat.adminId).toBe(ben.id);

  const last = await openDevice(ben, { path: 'settings' });
  await button(last, 'Leave flat').click();
  await button(last, 'Leave Elm St').click();
  await expect(last.getByRole('dialog')).toContainText('last member');
  await answer(last, 'Leave');
  await expect(flatSetup(last)).toBeVisible();
});

test('leaving with a balance asks once, names it, and hands nothing over on Cancel', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  await spend(ben, [ana, ben]);
  const page = await openDevice(ana, { path: 'settings' });
  await button(page, 'Leave flat').click();
  async function startLeaving() {
    await button(page, 'Leave Elm St').click();
    await expect(page.getByRole('dialog')).toContainText('You owe €5.00');
  }
  await startLeaving();
  await answer(page, 'Cancel');
  expect((await ben.sync()).flat.adminId).toBe(ana.id);
  await startLeaving();
  await answer(page, 'Leave');
  await expect(flatSetup(page)).toBeVisible();
});

test('the app starts from its cache with no server, and refuses what needs one', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({
    names: ['Ana', 'Ben'],
    blockSocket: true,
  });
  await expect
    .poll(() => storedKeys(page))
    .toContainEqual(expect.stringContaining('|cache'));
  const isApi = (url) => !url.pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort());
  await page.reload();

  await expect(text(page, 'Offline – changes will sync')).toBeVisible();
  await openSettings(page);
  await expect(text(page, '2 members')).toBeVisible();
  await button(page, 'Make a new code').click();
  await answer(page, 'New code');
  await expect(toast(page)).toContainText('You’re offline');
  await expectAccessible(page, 'offline');

  await page.unroute(isApi);
  await expect(text(page, 'Offline – changes will sync')).toBeHidden();
});

test('a tab has its own address, and signing out clears the phone', async ({
  server,
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ names: ['Ana'] });
  await openTab(page, 'Polls');
  await expect(page).toHaveURL(`${server.url}/app/polls`);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Polls' })).toHaveAttribute(
    'aria-selected',
    'true',
  );

  await button(page, 'Flat menu').click();
  await answer(page, 'Sign out');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual(['account']);
  await expect
    .poll(async () => (await ana.send('GET', '/me')).status)
    .toBe(401);
});
