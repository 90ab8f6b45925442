import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { Clock } from '../clock.ts';
import { logFailure } from '../log.ts';
import { Settings } from '../settings.ts';

interface Mail {
  to: string;
  subject: string;
  text: string;
  headers?: Record<string, string>;
}

@Injectable()
export class Mailer implements OnApplicationShutdown {
  readonly #underWay = new Set<Promise<void>>();

  constructor(
    private readonly settings: Settings,
    private readonly clock: Clock,
  ) {}

  /** Sends in the background: an answer that waited for the mail server would show that the account exists. */
  send(mail: Mail): void {
    const sending = this.#deliver(mail)
      .catch((error: unknown) => logFailure('Sending a mail', error))
      .finally(() => this.#underWay.delete(sending));
    this.#underWay.add(sending);
  }

  async onApplicationShutdown(): Promise<void> {
    await Promise.all(this.#underWay);
  }

  async #deliver({ to, ...content }: Mail): Promise<void> {
    const { smtpUrl, mailFrom, dataDir } = this.settings;
    const mail = { ...content, from: mailFrom, to: { name: '', address: to } };
    if (smtpUrl !== undefined) {
      await createTransport(smtpUrl).sendMail(mail);
      return;
    }
    const { message } = await createTransport({
      streamTransport: true,
      buffer: true,
    }).sendMail(mail);
    const folder = join(dataDir, 'mail');
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(
      join(
        folder,
        `${this.clock.now().toISOString().replaceAll(':', '-')}-${randomUUID()}.eml`,
      ),
      message,
      { mode: 0o600 },
    );
  }
}
