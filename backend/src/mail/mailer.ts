import { setTimeout as pause } from 'node:timers/promises';
import { Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Clock } from '../clock.ts';
import { logFailure } from '../log.ts';
import { Settings } from '../settings.ts';
import { MailFolder } from './mail-folder.ts';

const TIMEOUTS_MS = {
  connectionTimeout: 15_000,
  greetingTimeout: 15_000,
  socketTimeout: 30_000,
};
/** A mail server that hangs must not keep this one from stopping. */
const SHUTDOWN_WAIT_MS = 3000;

interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

/** Nodemailer reads its options from the address. A password is only ever sent over TLS. */
function withSafeOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const [name, milliseconds] of Object.entries(TIMEOUTS_MS)) {
    if (!url.searchParams.has(name)) {
      url.searchParams.set(name, String(milliseconds));
    }
  }
  if (url.username !== '' || url.password !== '') {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return url.href;
}

// As an object, so that nothing in it is read as a list of addresses.
const recipient = (address: string): { name: string; address: string } => ({
  name: '',
  address,
});

@Injectable()
export class Mailer implements OnApplicationShutdown {
  readonly #underWay = new Set<Promise<void>>();
  readonly #folder: MailFolder;

  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    this.#folder = new MailFolder(settings.dataDir);
  }

  /** False when mails are only written as files. */
  get sendsMail(): boolean {
    return this.settings.smtpUrl !== undefined;
  }

  /** Sends in the background: an answer that waited for the mail server would show that the account exists. */
  send(mail: Mail): void {
    const sending = this.#deliver(mail)
      .catch((error: unknown) => logFailure('Sending a mail', error))
      .finally(() => this.#underWay.delete(sending));
    this.#underWay.add(sending);
  }

  /** Deletes the files that were written for an address. */
  async forget(address: string): Promise<void> {
    if (!this.sendsMail) await Promise.all(this.#underWay);
    await this.#folder.removeMailsTo(recipient(address));
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.race([
      Promise.all(this.#underWay),
      pause(SHUTDOWN_WAIT_MS, null, { ref: false }),
    ]);
  }

  async #deliver({ to, ...content }: Mail): Promise<void> {
    const { smtpUrl, mailFrom } = this.settings;
    const mail = { ...content, from: mailFrom, to: recipient(to) };
    if (smtpUrl === undefined) {
      const file = await this.#folder.add(mail, this.clock.now());
      Logger.warn(
        `SMTP_URL is not set, so “${mail.subject}” was not sent. Read it in ${file}`,
        'Flatmate',
      );
    } else {
      await createTransport(withSafeOptions(smtpUrl)).sendMail(mail);
    }
  }
}
