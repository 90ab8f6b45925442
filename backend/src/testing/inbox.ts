import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** For a handler of `SMTPServer` to answer with. */
export const smtpRefusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** A mail server on loopback that keeps what it takes. That is anything, unless `options` say otherwise. */
export async function openInbox(options = {}, port = 0) {
  const mails: { to: string; unfolded: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    logger: false,
    async onData(stream, { envelope }, done) {
      const unfolded = (await text(stream).catch(() => null))?.replaceAll(
        '=\r\n',
        '',
      );
      if (unfolded) mails.push({ to: envelope.rcptTo[0]!.address, unfolded });
      done();
    },
    ...options,
  });
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo: ({ email }: { email: string }): string[] =>
      mails.filter(({ to }) => to === email).map(({ unfolded }) => unfolded),
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
