import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTransport, type SendMailOptions } from 'nodemailer';

const composer = createTransport({ streamTransport: true, buffer: true });

/** Where a server that sends no mail writes it instead. */
export class MailFolder {
  readonly #path: string;

  constructor(dataDir: string) {
    this.#path = join(dataDir, 'mail');
  }

  /** Returns the file's path. */
  async add(mail: SendMailOptions, now: Date): Promise<string> {
    const { message } = await composer.sendMail(mail);
    await mkdir(this.#path, { recursive: true, mode: 0o700 });
    const file = join(
      this.#path,
      `${now.toISOString().replaceAll(':', '-')}-${randomUUID()}.eml`,
    );
    await writeFile(file, message, { mode: 0o600 });
    return file;
  }

  async removeMailsTo(to: SendMailOptions['to']): Promise<void> {
    if (!existsSync(this.#path)) return;
    // As the header spells it: a domain with accents is in Punycode there.
    const [address] = (await composer.sendMail({ to })).envelope.to;
    for (const name of await readdir(this.#path)) {
      if (!name.endsWith('.eml')) continue;
      const file = join(this.#path, name);
      const recipient = /^To:\s+<?([^\s>]+)/m.exec(
        await readFile(file, 'utf8'),
      )?.[1];
      if (recipient === address) await rm(file, { force: true });
    }
  }
}
