import { Readable } from 'node:stream';
import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from '../settings.ts';
import { openRelay, type RelayError } from './relay.ts';

const ANSWER_WITHIN_MS = 7_000;

/** Goes as far as the relay's request for a message's text, and hangs up: nothing is delivered. */
function rehearse(smtpUrl: string, sender: string): Promise<void> {
  const relay = openRelay(smtpUrl);
  return new Promise<void>((resolve, reject) => {
    relay.use('stream', ({ message }, done) => {
      message.createReadStream = () => new Readable({ read: () => resolve() });
      done();
    });
    const signal = AbortSignal.timeout(ANSWER_WITHIN_MS);
    relay.sendMail({ from: sender, to: sender, signal }).catch(reject);
  }).finally(() => relay.close({ force: true }));
}

function explain({
  name,
  message,
  code,
  command,
  response = '',
}: RelayError): string | null {
  if (name === 'AbortError') return 'The server at SMTP_URL does not answer.';
  const cause = (response || message).replace(/\s+/g, ' ');
  if (code === 'EAUTH') {
    return `The user or password in SMTP_URL is refused (${cause}).`;
  }
  if (code !== 'EENVELOPE') {
    return `The server at SMTP_URL cannot be used (${cause}).`;
  }
  // Postfix judges the sender only at the recipient, but a sender such as noreply@ need have no mailbox.
  return command === 'RCPT TO' && !/sender|relay|auth|client/i.test(response)
    ? null
    : `The server at SMTP_URL takes no mail from MAIL_FROM (${cause}).`;
}

/** Why mail would not arrive, for whoever runs the server. */
export async function findMailProblems({
  smtpUrl,
  mailFrom,
}: Pick<Settings, 'smtpUrl' | 'mailFrom'>): Promise<string[]> {
  if (smtpUrl === undefined) return [];
  const sender =
    addressparser(mailFrom, { flatten: true })[0]?.address || mailFrom;
  return [
    await rehearse(smtpUrl, sender).then(() => null, explain),
    /@.+\./.test(sender)
      ? null
      : `Mail from ${sender} is refused or dropped on its way: set MAIL_FROM to an address that you may send from.`,
  ].filter((problem) => problem !== null);
}
