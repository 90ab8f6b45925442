import { dayAt, formatDay, timeAt, type PushMessage } from '@flatmate/core';
import {
  Injectable,
  type BeforeApplicationShutdown,
  type OnModuleInit,
} from '@nestjs/common';
import { Database } from '../db/database.ts';
import { claimMails, type MailRecipient } from '../db/queries/notice-mails.ts';
import { Announcer } from '../live/announcer.ts';
import { logFailure } from '../log.ts';
import { Mailer } from '../mail/mailer.ts';
import { MailTokens } from '../notices/mail-tokens.ts';
import type { PushChannel } from './push-channel.ts';

/** Every server hears each message, and the claim on its stored notice lets one of them mail it. */
@Injectable()
export class MailChannel
  implements PushChannel, OnModuleInit, BeforeApplicationShutdown
{
  #sending: Promise<void> = Promise.resolve();

  constructor(
    private readonly database: Database,
    private readonly announcer: Announcer,
    private readonly mailer: Mailer,
    private readonly tokens: MailTokens,
  ) {}

  onModuleInit(): void {
    if (!this.mailer.sendsMail) return;
    this.announcer.on('announcement', (announcement) => {
      if (announcement.type !== 'push') return;
      this.send(announcement.userIds, announcement.message);
    });
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.#sending;
  }

  send(userIds: string[], message: PushMessage): void {
    this.#sending = this.#sending
      .then(async () => {
        const recipients = await this.database.transaction((db) =>
          claimMails(db, { userIds, key: message.key }),
        );
        for (const recipient of recipients) this.#mail(recipient, message);
      })
      .catch((error: unknown) => logFailure('Mailing a notice', error));
  }

  #mail(
    { userId, address, serverUrl, flatName, timeZone }: MailRecipient,
    { title, fireAt }: PushMessage,
  ): void {
    const instant = new Date(fireAt);
    const day = dayAt(instant, timeZone);
    const when = `${formatDay(day, day)} at ${timeAt(instant, timeZone).slice(0, 5)}`;
    const stopUrl = `${serverUrl}/stop-mails/${userId}/${this.tokens.stopToken(userId)}`;
    this.mailer.send({
      to: address,
      subject: title,
      text: `${title}\n${flatName}, ${when}\n\nOpen Flatmate: ${serverUrl}/app/\n\nStop these mails: ${stopUrl}\n`,
      headers: {
        'List-Unsubscribe': `<${stopUrl}>`,
        'Auto-Submitted': 'auto-generated',
      },
    });
  }
}
