import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer } from '../testing/index.ts';

it('sends a working reset code through SMTP', async () => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) =>
      password === 'secret'
        ? done(null, { user: username })
        : done(new Error('Wrong password')),
    async onData(stream, { envelope }, done) {
      received.push({
        to: envelope.rcptTo.map(({ address }) => address),
        content: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const smtpUrl = `smtp://flatmate:secret@127.0.0.1:${smtp.server.address().port}`;
  const server = await startTestServer({
    settings: { smtpUrl, mailFrom: 'Elm St <home@example.com>' },
  });
  onTestFinished(() => server.close().then(() => smtp.close()));

  const { email } = await server.signUp();
  await server.stranger.post('/auth/reset', { email });
  await vi.waitFor(() => expect(received).toHaveLength(1), 10_000);

  expect(received[0]).toEqual({
    to: [email],
    content: expect.stringContaining('From: Elm St <home@example.com>'),
  });
  expect(server.mailsTo(email)).toEqual([]);
  const [, code] = received[0].content.match(/code is (\d+)/);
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
