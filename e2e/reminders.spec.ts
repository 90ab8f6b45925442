import {
  answer,
  button,
  clipboard,
  expect,
  expectAccessible,
  field,
  formError,
  radio,
  test,
  text,
  toast,
} from './support/index.ts';

test('check 10: a reminder notifies every member, and a weekly one moves 7 days forward', async ({
  server,
  openDevice,
  openNewFlat,
}) => {
  const { ana, ben, cleo, page } = await openNewFlat();
  const live = await openDevice(ben, { timezoneId: 'Pacific/Auckland' });
  const polling = await openDevice(cleo, { blockSocket: true });
  await button(page, 'No reminders coming up').click();
  await expectAccessible(page, 'reminders-empty');
  await button(page, 'Add reminder').click();
  await field(page, 'Title').fill('Bins out');
  await field(page, 'Date').fill('2027-01-04');
  await field(page, 'Time').fill('10:02');
  await page.getByRole('radio', { name: 'Weekly' }).click();
  await expectAccessible(page, 'reminder-editor');
  await server.setTime('2027-01-04T10:00:00Z');
  await button(page, 'Save').click();
  const devices = [page, live, polling];
  for (const device of devices) {
    await expect(
      text(device, 'Today at 10:02 · Every week').last(),
    ).toBeVisible();
  }
  await expect(
    live.getByRole('tab', { name: 'Home, 1 to remember today' }),
  ).toBeVisible();

  await server.setTime('2027-01-04T10:01:57Z');
  await Promise.all(
    devices.map((device) => expect(toast(device)).toContainText('🔔 Bins out')),
  );
  for (const device of devices) {
    await expect(
      text(device, 'Mon 11 Jan at 10:02 · Every week').last(),
    ).toBeVisible();
  }
  await expect
    .poll(async () => (await ana.sync()).reminders[0].fireAt)
    .toBe('2027-01-11T10:02:00.000Z');
});

test('a reminder that came while the app was closed waits on Home, also offline', async ({
  server,
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({
    names: ['Ana'],
    blockSocket: true,
  });
  await ana.post('/reminders', {
    title: 'Bins out',
    fireAt: '2027-01-04T19:00:00Z',
    repeat: 'daily',
  });
  await expect(text(page, /^Today at 19:00/)).toBeVisible();
  await page.waitForFunction(() =>
    JSON.stringify(localStorage).includes('Bins out'),
  );
  await page.goto('about:blank');
  await server.setTime('2027-01-06T08:00:00Z');
  const isApi = ({ pathname }) => !pathname.startsWith('/app/');
  await page.route(isApi, (route) => route.abort());

  await page.goto('');
  await expect(text(page, 'Sent yesterday at 19:00')).toBeVisible();
  await button(page, 'Dismiss Bins out').click();
  await expect(button(page, 'Dismiss Bins out')).toBeHidden();
  expect((await ana.sync()).notices).toHaveLength(1);
  await page.unroute(isApi);
  await expect.poll(async () => (await ana.sync()).notices).toEqual([]);
});

test('a reminder is edited and deleted', async ({ server, openDevice }) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  await ana.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-31T09:00:00Z',
    repeat: 'monthly',
  });
  await ana.post('/reminders', {
    title: 'Boiler check',
    fireAt: '2027-01-20T08:30:00Z',
  });
  await ana.post('/reminders', {
    title: 'Landlord visit',
    fireAt: '2027-02-02T17:00:00Z',
  });
  await server.setTime('2027-02-01T10:00:00Z');
  const page = await openDevice(ana, { path: 'reminders' });
  await expect(button(page, /^Boiler/)).toContainText(
    'Sent Wed 20 Jan at 08:30',
  );
  await expectAccessible(page, 'reminders');

  await button(page, /^Rent/).click();
  await field(page, 'Title').fill('Pay rent');
  await button(page, 'Save').click();
  await expect(button(page, /^Pay rent/)).toContainText(
    'Sun 28 Feb at 09:00 · Every month on the last day',
  );

  await button(page, /^Landlord/).click();
  await field(page, 'Date').fill('');
  await button(page, 'Save').click();
  await expect(formError(page)).toHaveText('Choose a date and a time');
  await field(page, 'Date').fill('2027-02-03');
  await button(page, 'Save').click();
  await expect(button(page, /^Landlord/)).toContainText('Wed 3 Feb at 17:00');

  await button(page, 'More for Pay rent').click();
  await answer(page, 'Delete');
  await answer(page, 'Delete');
  await expect(button(page, /^Pay rent/)).toBeHidden();
  expect((await ana.sync()).reminders).toHaveLength(2);
});

test('a toggle silences its kind alone, and outlives a restart', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  await ana.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-05T09:00:00Z',
  });
  await ana.post('/chores', {
    title: 'Bins',
    frequency: 'weekly',
    dueAt: '2027-01-05T12:00:00Z',
    assigneeId: ana.id,
  });
  const page = await openDevice(ana, { path: 'settings' });
  const toggle = page.getByRole('switch', { name: 'Flat reminders' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await page.reload();
  await expect(toggle).not.toBeChecked();
  await server.setTime('2027-01-05T08:59:57Z');
  await expect(toast(page)).toContainText('Your turn today: Bins');
  await expect(toast(page)).not.toContainText('Rent');
});

test('without permission, Settings leads to enabling notifications', async ({
  openNewFlat,
}) => {
  const { ana, page } = await openNewFlat({ names: ['Ana'], path: 'settings' });
  await button(page, 'Enable notifications').click();
  await button(page, 'Enable notifications').click();
  await expect(toast(page)).toContainText('browser’s settings');
  await expectAccessible(page, 'notifications');
  expect((await ana.get('/me')).pushToken).toBeNull();

  // Headless browsers refuse notifications whatever has been granted.
  await page.addInitScript(() =>
    Object.defineProperty(Notification, 'permission', { value: 'granted' }),
  );
  await page.reload();
  await expect
    .poll(async () => (await ana.get('/me')).pushToken)
    .toMatch(/^local-/);
  await expect(button(page, 'Enable notifications')).toBeHidden();
});

test('an edit sends only what was changed, and the 31st outlasts February', async ({
  server,
  openDevice,
}) => {
  const [ana, ben] = (await server.createFlat(['Ana', 'Ben'])).members;
  const { id } = await ana.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-31T09:00:00Z',
    repeat: 'monthly',
  });
  await server.setTime('2027-02-01T10:00:00Z');
  const page = await openDevice(ana, {
    path: `reminders/edit?reminderId=${id}`,
  });
  await field(page, 'Time').fill('18:30');
  await expect(text(page, /Sun 28 Feb, Wed 31 Mar, Fri 30 Apr/)).toBeVisible();
  await ben.patch(`/reminders/${id}`, { title: 'Rent, to the new account' });
  const saving = page.waitForRequest((request) => request.method() === 'PATCH');
  await button(page, 'Save').click();
  expect((await saving).postDataJSON()).toEqual({ time: '18:30' });
  await expect(toast(page)).toContainText('saved');
  await server.setTime('2027-03-01T10:00:00Z');
  expect((await ana.sync()).reminders).toMatchObject([
    { title: 'Rent, to the new account', fireAt: '2027-03-31T17:30:00.000Z' },
  ]);
});

test('a reminder repeats on the first and third Tuesday', async ({
  openNewFlat,
}) => {
  const { page } = await openNewFlat({ names: ['Ana'], path: 'reminders' });
  await button(page, 'Add reminder').click();
  await field(page, 'Title').fill('Recycling');
  await field(page, 'Date').fill('2027-03-02');
  await radio(page, 'Monthly').click();
  await radio(page, 'A weekday').click();
  await page.getByRole('checkbox', { name: '3rd' }).click();
  await expect(text(page, /Tue 2 Mar, Tue 16 Mar, Tue 6 Apr/)).toBeVisible();
  await expectAccessible(page, 'reminder-schedule');

  await field(page, 'Every how many months').fill('');
  await button(page, 'Save').click();
  await expect(formError(page)).toContainText('from 1 to 365');
  await field(page, 'Every how many months').fill('1');
  await button(page, 'Save').click();
  await expect(button(page, /^Recycling/)).toContainText(
    'Every month on the 1st and 3rd Tue',
  );
});

test('the calendar’s address is made, copied and replaced', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  await ana.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-31T09:00:00Z',
  });
  const page = await openDevice(ana, { path: 'reminders' });
  await button(page, 'Add to your calendar').click();
  await answer(page, 'Make my calendar address');
  await answer(page, 'Copy address');
  const url = await clipboard(page);
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Rent');
  await expect(text(page, /“From URL”/)).toBeVisible();
  await expectAccessible(page, 'calendar');
  await radio(page, 'Apple').click();
  await expect(text(page, /Add Subscription Calendar/)).toBeVisible();
  await expect(button(page, 'Subscribe')).toBeHidden();

  await answer(page, 'Make a new address');
  await answer(page, 'New address');
  await expect(page.getByTestId('calendar-address')).not.toHaveText(url);
  expect((await fetch(url)).status).toBe(404);
});

test('a browser that cannot construct notifications uses its service worker', async ({
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  await ana.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-04T19:00:00Z',
  });
  const page = await openDevice(ana, { serviceWorkers: 'allow' });
  await page.evaluate(async () => {
    await navigator.serviceWorker.ready;
    const phone = window as any;
    phone.Notification = class {
      static permission = 'granted';
      constructor() {
        throw new TypeError('Illegal constructor');
      }
    };
    Object.defineProperty(document, 'hidden', { value: true });
    ServiceWorkerRegistration.prototype.showNotification = async (
      title,
      { data },
    ) => void (phone.shown = { title, data });
  });
  await server.setTime('2027-01-04T19:00:00Z');
  await expect
    .poll(() => page.evaluate(() => (window as any).shown?.title))
    .toBe('Rent');

  await page.evaluate(() =>
    navigator.serviceWorker.dispatchEvent(
      new MessageEvent('message', {
        data: { tappedNotice: (window as any).shown.data },
      }),
    ),
  );
  await expect(page).toHaveURL(/reminders$/);
  await expect.poll(async () => (await ana.sync()).notices).toEqual([]);
});
