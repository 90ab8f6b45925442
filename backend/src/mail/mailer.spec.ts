import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { Logger } from '@nestjs/common';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../testing/index.ts';

// The mail server's own test certificate is signed by nobody.
const TRUSTING = 'tls.rejectUnauthorized=false';

/** Asks for a reset code on a server that mails through a loopback SMTP server with `options`. */
async function askThrough({
  scheme = 'smtp',
  login = 'flatmate:secret@',
  query = TRUSTING,
  ...options
}) {
  const [received, logins] = [[], []];
  const smtp = new SMTPServer({
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ secure });
      if (password === 'secret') done(null, { user: username });
      else done(new Error('Wrong password'));
    },
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        content: await text(stream),
      });
      done();
    },
    ...options,
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `${scheme}://${login}127.0.0.1:${smtp.server.address().port}?${query}`;
  const server = await startTestServer({
    settings: { smtpUrl, mailFrom: 'Elm St <home@example.com>' },
  });
  const logged = vi
    .spyOn(Logger.prototype, 'error')
    .mockImplementation(() => {});
  onTestFinished(async () => {
    await server.close();
    smtp.close();
    logged.mockRestore();
  });
  const { email } = await server.signUp();
  const answer = await server.stranger.post('/auth/reset', { email });
  await vi.waitFor(
    () => expect(received.length + logged.mock.calls.length).toBe(1),
    30_000,
  );
  return {
    server,
    email,
    answer,
    received,
    logins,
    failure: logged.mock.lastCall?.[0],
  };
}

it.each([
  ['STARTTLS', {}],
  ['TLS from the start', { scheme: 'smtps', secure: true }],
])('sends a working reset code over %s', async (_, options) => {
  const { server, email, answer, received, logins } = await askThrough(options);
  expect(answer.isMailed).toBe(true);
  expect(logins).toEqual([{ secure: true }]);
  expect(received).toEqual([
    {
      to: [email],
      content: expect.stringContaining('From: Elm St <home@example.com>'),
    },
  ]);
  expect(server.mailsTo(email)).toEqual([]);
  const [, code] = received[0].content.match(/code is (\w+)/);
  expect(
    (
      await server.stranger.post('/auth/reset', {
        email,
        code,
        password: 'another horse',
      })
    ).user.email,
  ).toBe(email);
});

it('sends in the clear to a relay that takes no login, with a code for fifteen minutes', async () => {
  const { server, email, received } = await askThrough({
    login: '',
    authOptional: true,
    disabledCommands: ['STARTTLS'],
  });
  const [, code] = received[0].content.match(/code is (\w+)/);
  await server.advance(15 * 60_000);
  await expect(
    server.stranger.post('/auth/reset', {
      email,
      code,
      password: 'another horse',
    }),
  ).rejects.toThrow('401');
});

it.each([
  ['offers no STARTTLS', { disabledCommands: ['STARTTLS'] }, /STARTTLS/],
  ['has a certificate that cannot be trusted', { query: '' }, /certificate/],
  [
    'never greets',
    { query: 'greetingTimeout=200', onConnect() {} },
    /Greeting never received/,
  ],
])('keeps the password from a server that %s', async (_, options, cause) => {
  const { logins, failure } = await askThrough(options);
  expect(logins).toEqual([]);
  expect(failure).toMatch(cause);
});

it.each([
  ['refuses the login', { login: 'flatmate:wrong@' }, /Invalid login/],
  [
    'refuses the recipient',
    { onRcptTo: (_to, _session, done) => done(new Error('No such mailbox')) },
    /No such mailbox/,
  ],
  [
    'hangs on the message',
    { query: `${TRUSTING}&socketTimeout=3000`, onData() {} },
    /Timeout/,
  ],
])(
  'logs the cause, and goes on, when the server %s',
  async (_, options, cause) => {
    const { server, failure } = await askThrough(options);
    expect(failure).toMatch(cause);
    await server.stranger.get('/health');
  },
);
