import { expect, it, onTestFinished, vi } from 'vitest';
import {
  dumpText,
  openInbox,
  PASSWORD,
  startTestServer,
} from '../testing/index.ts';

const EVENING = '2027-01-04T19:00:00Z';
const NEXT_WEEK = '2027-01-11T19:00:00Z';

async function scene() {
  const { smtpUrl, mailsTo, close } = await openInbox();
  const settings = { smtpUrl };
  const server = await startTestServer({ settings });
  onTestFinished(() => server.close().then(close));
  const [ana, ben, cleo] = (await server.createFlat()).members;
  const nthMailTo = (member, count) =>
    vi.waitFor(() => {
      expect(mailsTo(member)).toHaveLength(count);
      return mailsTo(member).at(-1);
    }, 10_000);
  const askForCode = async (member) => {
    const count = mailsTo(member).length + 1;
    await member.put('/me/mail', { isOn: true });
    return (await nthMailTo(member, count)).match(/code is (\d+)/)[1];
  };
  const optIn = async (member) =>
    member.put('/me/mail', { isOn: true, code: await askForCode(member) });
  const remind = (title = 'Bins out') =>
    ana.post('/reminders', { title, fireAt: EVENING, repeat: 'weekly' });
  return {
    ...{ server, settings, ana, ben, cleo },
    ...{ mailsTo, nthMailTo, askForCode, optIn, remind },
  };
}

it('mails a reminder once, and only to someone who opted in and confirmed', async () => {
  const { server, settings, ana, ben, cleo, ...mail } = await scene();
  expect(await mail.optIn(ana)).toEqual({
    isAvailable: true,
    isConfirmed: true,
    isOn: true,
  });
  await mail.askForCode(ben);
  await mail.remind();

  const second = await startTestServer({ settings, database: server.database });
  await Promise.all([server.setTime(EVENING), second.setTime(EVENING)]);
  await second.close();
  const content = await mail.nthMailTo(ana, 2);
  expect(content).toContain('Subject: Bins out');
  expect(content).toContain('Elm St, Mon 4 Jan at 19:00');

  await server.setTime(NEXT_WEEK);
  expect(await mail.nthMailTo(ana, 3)).toContain('Mon 11 Jan');
  expect([ben, cleo].map((each) => mail.mailsTo(each).length)).toEqual([1, 0]);
});

it('stops from the link with no session, but not when the link is merely opened', async () => {
  const { server, ana, ben, optIn, remind, nthMailTo, mailsTo } = await scene();
  await optIn(ana);
  await optIn(ben);
  await remind();
  await server.setTime(EVENING);
  const content = await nthMailTo(ana, 2);
  const [, url] = content.match(/Stop these mails: (\S+)/);
  expect(content).toMatch(/List-Unsubscribe:\s+</);

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  const others = url.replace(ana.id, ben.id);
  expect((await fetch(others, { method: 'POST' })).status).toBe(404);
  expect((await ana.get('/me/mail')).isOn).toBe(true);

  expect(content).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );
  const multipart = new FormData();
  multipart.set('List-Unsubscribe', 'One-Click');
  for (const body of [
    new URLSearchParams('List-Unsubscribe=One-Click'),
    multipart,
  ]) {
    expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  }
  await server.setTime(NEXT_WEEK);
  await nthMailTo(ben, 3);
  expect(mailsTo(ana)).toHaveLength(2);
  expect((await ana.put('/me/mail', { isOn: true })).isOn).toBe(true);
});

it('refuses a wrong code, another’s, an old one, and too many', async () => {
  const { server, ana, ben, askForCode } = await scene();
  const code = await askForCode(ana);
  const confirm = (member, code) =>
    member.send('PUT', '/me/mail', { isOn: true, code });
  const refused = { status: 400, body: { field: 'code' } };
  expect(await confirm(ben, code)).toMatchObject(refused);
  await server.advance(2 * 3_600_000);
  expect(await confirm(ana, code)).toMatchObject(refused);
  for (let count = 0; count < 9; count++) await confirm(ana, '1');
  expect((await confirm(ana, await askForCode(ana))).status).toBe(429);
  expect((await ana.get('/me/mail')).isConfirmed).toBe(false);
});

it('counts a changed address as unconfirmed', async () => {
  const { server, ana, ben, optIn, remind, nthMailTo, mailsTo } = await scene();
  await optIn(ana);
  await optIn(ben);
  const moved = { email: 'moved@example.com' };
  await ana.post('/me/email', { ...moved, current: PASSWORD });
  expect(await ana.get('/me/mail')).toMatchObject({
    isConfirmed: false,
    isOn: false,
  });
  await remind();
  await server.setTime(EVENING);
  await nthMailTo(ben, 2);
  expect([mailsTo(ana), mailsTo(moved)].join()).not.toContain('Bins out');
});

it('erases the address with the account', async () => {
  const { server, ben, optIn } = await scene();
  await optIn(ben);
  await ben.delete('/me?confirm=true');
  expect(await dumpText(server.database)).not.toContain(ben.email);
});

it('says so on a server that sends no mail', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const [ana] = (await server.createFlat(['Ana'])).members;
  expect((await ana.get('/me/mail')).isAvailable).toBe(false);
  expect(await ana.send('PUT', '/me/mail', { isOn: true })).toMatchObject({
    status: 409,
    body: { message: expect.stringContaining('sends no mail') },
  });
});
