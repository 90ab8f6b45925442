import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A mail server on loopback that takes anything and keeps it. */
export async function openInbox() {
  const mails: { to: string; unfolded: string }[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const unfolded = (await text(stream)).replaceAll('=\r\n', '');
      mails.push({ to: envelope.rcptTo[0]!.address, unfolded });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    mailsTo: ({ email }: { email: string }): string[] =>
      mails.filter(({ to }) => to === email).map(({ unfolded }) => unfolded),
    close: () => smtp.close(),
  };
}
