import { createHash, randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { Transporter } from 'nodemailer';
import { Clock, MINUTE_MS } from '../clock.ts';
import { logFailure, logWarning } from '../log.ts';
import { Settings } from '../settings.ts';
import type { Letter } from './letters.ts';
import { MailFolder } from './mail-folder.ts';
import { openRelay, retryDelayAfter } from './relay.ts';

/** A mail server that hangs must not keep this one from stopping. */
export const SHUTDOWN_WAIT_MS = 2_000;
export const RETRY_CHECK_MS = 2_000;
/** As long as a mailed reset code works. */
const RETRIED_FOR_MS = 15 * MINUTE_MS;

export interface Mail extends Letter {
  /** The same on every try, so that a mailbox drops a copy whose receipt was lost. */
  id: string;
  to: string;
  headers?: Record<string, string>;
}

interface Posted {
  mail: Mail;
  tries: number;
  /** Null while a try is under way. */
  dueAt: number | null;
  expiresAt: number;
}

// As an object, so that nothing in it is read as a list of addresses.
const recipient = (address: string): { name: string; address: string } => ({
  name: '',
  address,
});

@Injectable()
export class Mailer implements OnApplicationShutdown {
  readonly #underWay = new Set<Promise<void>>();
  /** These hold codes, so they are never stored. */
  readonly #posted = new Set<Posted>();
  readonly #folder: MailFolder;
  readonly #relay: Transporter | null;

  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {
    const { dataDir, smtpUrl } = settings;
    this.#folder = new MailFolder(dataDir);
    this.#relay = smtpUrl === undefined ? null : openRelay(smtpUrl);
  }

  /** False when mails are only written as files. */
  get sendsMail(): boolean {
    return this.#relay !== null;
  }

  /** Sends and retries in the background: an answer that waited for the mail server would show that the account exists. */
  send(mail: Omit<Mail, 'id'>): void {
    const posted = {
      mail: { ...mail, id: randomUUID() },
      tries: 0,
      dueAt: null,
      expiresAt: this.clock.now().getTime() + RETRIED_FOR_MS,
    };
    this.#posted.add(posted);
    this.#try(posted);
  }

  @Interval(RETRY_CHECK_MS)
  retryDue(): void {
    const now = this.clock.now().getTime();
    for (const posted of this.#posted) {
      if (posted.expiresAt <= now) this.#posted.delete(posted);
      else if (posted.dueAt !== null && posted.dueAt <= now) this.#try(posted);
    }
  }

  /** One try, for a caller that keeps its own queue. */
  async deliver(
    { id, to, ...content }: Mail,
    signal?: AbortSignal,
  ): Promise<void> {
    const from = this.settings.mailFrom;
    const domain = /@([\w.-]+)>?\s*$/.exec(from)?.[1] ?? 'localhost';
    const messageId = `<${createHash('sha256').update(id).digest('hex').slice(0, 32)}@${domain}>`;
    const mail = { ...content, from, messageId, to: recipient(to) };
    if (this.#relay) {
      await this.#relay.sendMail({ ...mail, signal });
    } else {
      const file = await this.#folder.add(mail, this.clock.now());
      logWarning(
        `SMTP_URL is not set, so “${mail.subject}” was not sent. Read it in ${file}`,
      );
    }
  }

  /** Drops what still waits for an address, and deletes the files that were written for it. */
  async forget(address: string): Promise<void> {
    for (const posted of this.#posted) {
      if (posted.mail.to === address) this.#posted.delete(posted);
    }
    if (!this.sendsMail) await Promise.all(this.#underWay);
    await this.#folder.removeMailsTo(recipient(address));
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.race([
      Promise.all(this.#underWay),
      pause(SHUTDOWN_WAIT_MS, null, { ref: false }),
    ]);
    this.#relay?.close({ force: true });
  }

  #try(posted: Posted): void {
    const startedAt = this.clock.now().getTime();
    posted.tries += 1;
    posted.dueAt = null;
    const sending = this.deliver(posted.mail)
      .then(
        () => null,
        (error: unknown) => {
          logFailure('Sending a mail', error);
          return retryDelayAfter(error, posted.tries);
        },
      )
      .then((delay) => {
        this.#underWay.delete(sending);
        if (delay === null) this.#posted.delete(posted);
        else posted.dueAt = startedAt + delay;
      });
    this.#underWay.add(sending);
  }
}
