import {
  equalExpense,
  PASSWORD,
  startTestServer,
} from '@flatmate/backend/testing';
import {
  answer,
  button,
  expect,
  expectAccessible,
  field,
  formError,
  openSettings,
  storedKeys,
  test,
  text,
} from './support/index.ts';

async function signUp(page, name, email) {
  await page.getByRole('radio', { name: 'Sign up' }).click();
  await field(page, 'Your name').fill(name);
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
}

async function signIn(page, email, password = PASSWORD) {
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

async function join(page, code) {
  await page.getByRole('radio', { name: 'Join flat' }).click();
  await field(page, 'Invite code').fill(code);
  await button(page, 'Join flat').click();
}

const homeOfElmSt = (page) =>
  page.getByRole('heading', { name: 'Elm St', exact: true });

test('check 1: sign up and create a flat', async ({ openDevice }) => {
  const page = await openDevice(null);
  await expectAccessible(page, 'sign-in');
  await signUp(page, 'Ana', 'ana@example.com');
  await field(page, 'Flat name').fill('Elm St');
  await expect(button(page, 'Time zone: Europe/London')).toBeVisible();
  await expectAccessible(page, 'flat-setup');
  await page.getByRole('button', { name: 'Currency: GBP' }).click();
  await expectAccessible(page, 'currency');
  await field(page, 'Search').fill('euro');
  await page.getByRole('radio', { name: 'EUR – Euro' }).click();
  await button(page, 'Create flat').click();

  await expect(homeOfElmSt(page)).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expectAccessible(page, 'home-empty');
  await openSettings(page);
  await expect(page.getByTestId('invite-code')).toHaveText(
    /^[A-HJ-NP-Z2-9]{6}$/,
  );
  await expect(text(page, 'EUR – Euro')).toBeVisible();
  await expectAccessible(page, 'settings');
});

test('check 2: join with a code', async ({ server, openDevice }) => {
  const { flat, members } = await server.createFlat(['Ana']);
  const ana = await openDevice(members[0], { path: 'settings' });
  await expect(text(ana, '1 member')).toBeVisible();

  const ben = await openDevice(null);
  await signUp(ben, 'Ben', 'ben@example.com');
  await join(ben, flat.inviteCode.toLowerCase().replace(/.../, '$& '));
  await button(ben, 'Join').click();
  await openSettings(ben);

  await expect(text(ben, '2 members')).toBeVisible();
  await expect(text(ana, '2 members')).toBeVisible();
  await expect(text(ana, 'Ben')).toBeVisible();
});

test('check 12: a full flat refuses a thirteenth member', async ({
  server,
  openDevice,
}) => {
  const names = [...'ABCDEFGHIJKL'].map((letter) => letter + 'w'.repeat(39));
  const { flat, members } = await server.createFlat(names, {
    name: 'W'.repeat(40),
  });
  const page = await openDevice(await server.signUp('M'.repeat(40)));
  await join(page, flat.inviteCode);
  await button(page, 'Join').click();
  await expect(formError(page)).toHaveText('Flat is full');
  await expectAccessible(page, 'flat-full');

  const admin = await openDevice(members[0], { path: 'settings' });
  await text(admin, '12 members').scrollIntoViewIfNeeded();
  await expectAccessible(admin, 'settings-full');
});

test('an invite link survives signing up', async ({ server, openDevice }) => {
  const { flat } = await server.createFlat(['Ana']);
  const page = await openDevice(null, { path: `join/${flat.inviteCode}` });
  await expect(text(page, /You have been invited/)).toBeVisible();
  await signUp(page, 'Ben', 'ben@example.com');
  await button(page, 'Join').click();
  await expect(homeOfElmSt(page)).toBeVisible();
});

test('an invite link works as the server address', async ({
  server,
  openDevice,
}) => {
  const { flat } = await server.createFlat(['Ana']);
  const page = await openDevice(null);
  await button(page, 'Use another server').click();
  await field(page, 'Server address').fill(
    `${server.url}/app/join/${flat.inviteCode}`,
  );
  await signUp(page, 'Ben', 'ben@example.com');
  await button(page, 'Join').click();
  await expect(homeOfElmSt(page)).toBeVisible();
});

test('a server for invited people asks for the code at sign-up', async ({
  openDevice,
}) => {
  const closed = await startTestServer({ settings: { signUp: 'invited' } });
  const { flat } = await closed.createFlat(['Ana']);
  const page = await openDevice(null, { baseURL: `${closed.url}/app/` });
  await signUp(page, 'Ben', 'ben@example.com');
  await expect(formError(page)).toHaveText(/This server is for invited people/);
  await field(page, 'Invite code').fill(flat.inviteCode.toLowerCase());
  await button(page, 'Create account').click();
  await button(page, 'Join').click();
  await expect(homeOfElmSt(page)).toBeVisible();
  await closed.close();
});

test('refusals show in the form, which keeps what was typed', async ({
  server,
  openDevice,
}) => {
  const ana = await server.signUp('Ana');
  const page = await openDevice(null);
  await signIn(page, 'not an address');
  await expect(formError(page)).toHaveText('Enter a valid e-mail address');
  await signIn(page, ana.email, 'not the password');
  await expect(formError(page)).toHaveText(/Wrong e-mail or password/);

  await signUp(page, 'Ana again', ana.email);
  await expect(formError(page)).toHaveText(
    'That e-mail address already has an account',
  );
  await expect(field(page, 'E-mail')).toHaveAttribute('aria-invalid', 'true');
  await expect(field(page, 'Your name')).toHaveValue('Ana again');
  await expectAccessible(page, 'sign-up');
});

test('a slow server gets a spinner, then "Try again" after 15 seconds', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana']);
  const page = await openDevice(null);
  await page.route('**/auth/login', () => {}, { times: 1 });
  await signIn(page, members[0].email);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await button(page, 'Try again').click({ timeout: 25_000 });
  await expect(homeOfElmSt(page)).toBeVisible();
});

test('an unreachable server gets the offline banner', async ({
  openDevice,
}) => {
  const page = await openDevice(null);
  await page.context().setOffline(true);
  await signIn(page, 'ana@example.com');
  await expect(page.getByRole('status')).toContainText('Offline');
  await expect(field(page, 'E-mail')).toHaveValue('ana@example.com');
});

test('the server address is checked at its field', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana']);
  const page = await openDevice(null);
  await button(page, 'Use another server').click();
  await field(page, 'Server address').fill('my flat');
  await signIn(page, members[0].email);
  await expect(formError(page)).toHaveText(/Enter an address like/);
  await field(page, 'Server address').fill(
    `${server.url.replace('http://', '')}/app/`,
  );
  await button(page, 'Sign in').click();
  await expect(homeOfElmSt(page)).toBeVisible();
});

test('a mailed code resets the password and signs other devices out', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const oldPhone = await openDevice(ana);
  const page = await openDevice(null);
  await field(page, 'E-mail').fill(ana.email);
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  await expect(
    text(page, /This server sends no mail: ask whoever runs it/),
  ).toBeVisible();
  await page.reload();
  await field(page, 'E-mail').fill(ana.email);
  await button(page, 'I already have a code').click();
  await field(page, 'Code').fill('00000000');
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Set password').click();
  await expect(formError(page)).toHaveText('That code is wrong or has expired');
  await expectAccessible(page, 'reset');

  await expect.poll(() => server.mailsTo(ana.email)).toHaveLength(1);
  const body = server
    .mailsTo(ana.email)[0]
    .split(/\r?\n\r?\n/)
    .slice(1)
    .join('\n');
  await field(page, 'Code').fill(/code is (\w+)/.exec(body)[1]);
  await button(page, 'Set password').click();
  await expect(homeOfElmSt(page)).toBeVisible();

  await expect(text(oldPhone, /Your session has ended/)).toBeVisible();
  await signIn(oldPhone, ana.email, 'a brand new one');
  await expect(homeOfElmSt(oldPhone)).toBeVisible();
});

test('deleting the account signs out and leaves nothing on the phone', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  const page = await openDevice(ben, { path: 'settings' });
  await button(page, 'Delete account').click();
  await answer(page, 'Delete account');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expect(text(page, /Your session has ended/)).toBeHidden();
  await expect.poll(() => storedKeys(page)).toEqual(['account']);
  expect((await ana.sync()).members[1].displayName).toBe('Former flatmate');
});

test('a double tap on Delete account opens one question, which names what follows', async ({
  server,
  openDevice,
}) => {
  const { members } = await server.createFlat(['Ana', 'Ben']);
  await members[0].post(
    '/expenses',
    equalExpense(members, { amountMinor: 3000 }),
  );
  const page = await openDevice(members[0], { path: 'settings' });
  await button(page, 'Delete account').dblclick();
  await expect(page.getByRole('dialog')).toContainText(
    'You are owed €15.00 in Elm St',
  );
  await expect(page.getByRole('dialog')).toContainText('Ben becomes the admin');
  await expectAccessible(page, 'delete-account');
  await members[0].get('/me');
  await answer(page, 'Delete account');
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('the password and the address change in Settings', async ({
  server,
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ names: ['Ana'], path: 'settings' });
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not the one');
  await field(page, 'New password').fill('a brand new one');
  await answer(page, 'Save');
  await expect(formError(page)).toHaveText('That is not your current password');
  await expectAccessible(page, 'change-password');
  await field(page, 'Current password').fill(PASSWORD);
  await answer(page, 'Save');

  await button(page, 'Change e-mail address').click();
  await field(page, 'New e-mail address').fill('ana@example.org');
  await field(page, 'Current password').fill('a brand new one');
  await answer(page, 'Save');
  await expect(text(page, 'ana@example.org')).toBeVisible();
  await server.stranger.post('/auth/login', {
    email: 'ana@example.org',
    password: 'a brand new one',
  });
});
