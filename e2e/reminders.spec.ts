import {
  answer,
  button,
  expect,
  expectAccessible,
  field,
  formError,
  test,
  text,
  toast,
} from './support/index.ts';

test('check 10: a reminder notifies every member, and a weekly one moves 7 days forward', async ({
  server,
  openDevice,
}) => {
  const [ana, ben, cleo] = (await server.createFlat()).members;
  const page = await openDevice(ana);
  const live = await openDevice(ben, { timezoneId: 'Pacific/Auckland' });
  const polling = await openDevice(cleo, { blockSocket: true });
  await button(page, 'See all reminders').click();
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
    'Sun 28 Feb at 09:00 · Every month on the 31st',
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
  server,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  const page = await openDevice(ana, { path: 'settings' });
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
