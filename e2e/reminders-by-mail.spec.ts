import { openInbox, startTestServer } from '@flatmate/backend/testing';
import {
  answer,
  test as base,
  button,
  expect,
  expectAccessible,
  field,
  formError,
  heading,
} from './support/index.ts';

const test = base.extend<{ inbox: Awaited<ReturnType<typeof openInbox>> }>({
  // eslint-disable-next-line no-empty-pattern
  async inbox({}, use) {
    const inbox = await openInbox();
    await use(inbox);
    inbox.close();
  },
  async server({ inbox: { smtpUrl } }, use) {
    const server = await startTestServer({ settings: { smtpUrl } });
    await use(server);
    await server.close();
  },
});

test('mail is turned on with a code, and off from the link in a reminder', async ({
  server,
  inbox,
  openDevice,
}) => {
  const [ana] = (await server.createFlat(['Ana'])).members;
  await ana.post('/reminders', {
    title: 'Rent',
    fireAt: '2027-01-04T19:00:00Z',
  });
  const nthMail = async (count) => {
    await expect.poll(() => inbox.mailsTo(ana).length).toBe(count);
    return inbox.mailsTo(ana).at(-1);
  };
  const page = await openDevice(ana, { path: 'settings' });
  const toggle = page.getByRole('switch', { name: 'By mail' });
  await toggle.click();
  await field(page, 'Code').fill('123');
  await answer(page, 'Confirm');
  await expect(formError(page)).toHaveText('That code is wrong or has expired');
  await expectAccessible(page, 'mail-code');
  await field(page, 'Code').fill((await nthMail(1)).match(/code is (\d+)/)[1]);
  await answer(page, 'Confirm');
  await expect(toggle).toBeChecked();
  await expectAccessible(page, 'mail-on');

  await server.setTime('2027-01-04T19:00:00Z');
  await page.goto((await nthMail(2)).match(/Stop these mails: (\S+)/)[1]);
  await expectAccessible(page, 'mail-stop');
  await button(page, 'Stop the mails').click();
  await expect(heading(page, 'The mails have stopped')).toBeVisible();
  await page.goto('settings');
  await expect(toggle).toBeEnabled();
  await expect(toggle).not.toBeChecked();
});
