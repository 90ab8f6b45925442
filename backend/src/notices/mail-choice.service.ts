import {
  inLanguage,
  phrase,
  required,
  RuleError,
  type MailChoice,
  type MailStatus,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { AttemptLimits, WrongGuess } from '../auth/attempt-limits.ts';
import { Database } from '../db/database.ts';
import {
  deleteConfirmedAddress,
  findAddress,
  saveConfirmedAddress,
  stopMails,
} from '../db/queries/notice-mails.ts';
import { confirmationLetter } from '../mail/letters.ts';
import { Mailer } from '../mail/mailer.ts';
import type { Caller } from '../write/caller.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { flatIdOf } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { MailTokens } from './mail-tokens.ts';

/** Whether a member's notices are mailed too, and the proof that the address is theirs. */
@Injectable()
export class MailChoiceService {
  constructor(
    private readonly database: Database,
    private readonly writer: Writer,
    private readonly mailer: Mailer,
    private readonly tokens: MailTokens,
    private readonly limits: AttemptLimits,
    hooks: FlatHooks,
  ) {
    hooks.on('accountDeleted', ({ db }, { userId }) =>
      deleteConfirmedAddress(db, { userId }),
    );
    // Someone whose claim is taken back is left in no flat that could hear of their account's deletion.
    hooks.on('personMerged', ({ db }, { fromId }) =>
      deleteConfirmedAddress(db, { userId: fromId }),
    );
  }

  async read(caller: Caller): Promise<MailStatus> {
    const { confirmed } = await this.#addressOf(caller);
    return this.#status(confirmed !== null, confirmed?.wantsMail ?? false);
  }

  async choose(
    caller: Caller,
    { isOn, code, serverUrl }: MailChoice & { serverUrl: string },
  ): Promise<MailStatus> {
    const { userId } = caller;
    const { address, confirmed } = await this.#addressOf(caller);
    if (!isOn) {
      return this.writer.inFlat(caller, async ({ db }) => {
        await stopMails(db, { userId });
        return this.#status(confirmed !== null, false);
      });
    }
    if (!this.mailer.sendsMail) {
      throw new RuleError(
        'conflict',
        phrase('sendsNoMail', 'This server sends no mail: ask whoever runs it'),
      );
    }
    if (confirmed === null) {
      if (code === undefined) return this.#mailCode(caller, address);
      await this.#checkCode(userId, address, code);
    }
    return this.writer.inFlat(caller, async ({ db }) => {
      await saveConfirmedAddress(db, {
        userId,
        address,
        wantsMail: true,
        serverUrl: serverUrl.replace(/\/+$/, ''),
      });
      return this.#status(true, true);
    });
  }

  /** For the link in a mail, which needs no session. */
  stop(userId: string): Promise<void> {
    return this.database.transaction((db) => stopMails(db, { userId }));
  }

  #status(isConfirmed: boolean, wantsMail: boolean): MailStatus {
    const isAvailable = this.mailer.sendsMail;
    return { isAvailable, isConfirmed, isOn: isAvailable && wantsMail };
  }

  async #addressOf(caller: Caller) {
    flatIdOf(caller);
    const { address, confirmed } = required(
      await findAddress(this.database.db, caller),
    );
    return { address: required(address), confirmed };
  }

  async #mailCode(
    { userId, language }: Caller,
    address: string,
  ): Promise<MailStatus> {
    await this.limits.of('confirmationMails', userId).count();
    const [code] = this.tokens.confirmationCodes(userId, address);
    this.mailer.send({
      to: address,
      ...inLanguage(language, () => confirmationLetter(required(code))),
    });
    return this.#status(false, false);
  }

  async #checkCode(
    userId: string,
    address: string,
    code: string,
  ): Promise<void> {
    await this.limits.of('wrongConfirmationCodes', userId).guess(async () => {
      const codes = this.tokens.confirmationCodes(userId, address);
      if (!codes.includes(code.replace(/\s/g, ''))) {
        throw new WrongGuess(
          'invalid',
          phrase('wrongCode', 'That code is wrong or has expired'),
          {
            field: 'code',
          },
        );
      }
    });
  }
}
