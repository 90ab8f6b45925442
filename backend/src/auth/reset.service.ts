import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import {
  inLanguage,
  INVITE_CODE_ALPHABET,
  phrase,
  say,
  type Language,
  type ResetAnswer,
  type Session,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock, DAY_MS, instantAfter, MINUTE_MS } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { updateCredentials } from '../db/queries/credentials.ts';
import { addResetCode, hasResetCode } from '../db/queries/reset-codes.ts';
import { endSessionsOf } from '../db/queries/sessions.ts';
import { findUserByEmail, lockAccount } from '../db/queries/users.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { Announcer } from '../live/announcer.ts';
import { resetLetter } from '../mail/letters.ts';
import { Mailer } from '../mail/mailer.ts';
import { AttemptLimits, WrongGuess } from './attempt-limits.ts';
import { Passwords } from './passwords.ts';
import { SignInService } from './sign-in.service.ts';
import { SigningKey } from './signing-key.ts';

/** Five bits each. */
const CODE_LENGTH = 10;
const MAILED = {
  lifetimeMs: 15 * MINUTE_MS,
  message: phrase(
    'resetCodeMailed',
    'If that address has an account, a code is on its way. It works for 15 minutes.',
  ),
};
/** Someone has to fetch it from the server's disk. */
const FILED = {
  lifetimeMs: DAY_MS,
  message: phrase(
    'resetCodeFiled',
    'This server sends no mail: ask whoever runs it for your code. It works for a day.',
  ),
};
/** Long enough to hide whether there was an account to store a code for. */
const ANSWER_AFTER_MS = 150;

const wrongCode = (): WrongGuess =>
  new WrongGuess(
    'unauthenticated',
    phrase('wrongCode', 'That code is wrong or has expired'),
    {
      field: 'code',
    },
  );

@Injectable()
export class ResetService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly signingKey: SigningKey,
    private readonly limits: AttemptLimits,
    private readonly mailer: Mailer,
    private readonly passwords: Passwords,
    private readonly signIn: SignInService,
    private readonly announcer: Announcer,
  ) {}

  async requestCode(
    email: string,
    address: string,
    language: Language,
  ): Promise<ResetAnswer> {
    // Narrowest first: what one address is refused must not use up the account's allowance.
    await this.limits.of('resetMailsFromThisAddress', address).count();
    await this.limits
      .of('resetMailsToThisAccountFromHere', email, address)
      .count();
    await this.limits.of('resetMailsToThisAccount', email).count();
    const isMailed = this.mailer.sendsMail;
    const terms = isMailed ? MAILED : FILED;
    await Promise.all([this.#mailCode(email, terms), pause(ANSWER_AFTER_MS)]);
    return {
      message: inLanguage(language, () => say(terms.message)),
      isMailed,
    };
  }

  async setPassword(
    {
      email,
      code,
      password,
    }: { email: string; code: string; password: string },
    address: string,
  ): Promise<Session> {
    const fromHere = this.limits.of(
      'wrongCodesForThisAccountFromHere',
      email,
      address,
    );
    const fromAnywhere = this.limits.of('wrongCodesForThisAccount', email);
    await fromHere.guess(() =>
      fromAnywhere.guess(() =>
        this.#ownerOfCode(this.database.db, email, code),
      ),
    );
    const passwordHash = await this.passwords.hash(password, address);
    const session = await this.database.transaction(async (db) => {
      // It may have been used while the password was being hashed.
      const user = await this.#ownerOfCode(db, email, code);
      await updateCredentials(db, { userId: user.id, passwordHash });
      await endSessionsOf(db, { userId: user.id });
      return this.signIn.startSession(db, user);
    });
    this.announcer.announce({ type: 'access', userId: session.user.id });
    return session;
  }

  async #ownerOfCode(db: Db, email: string, code: string): Promise<UserRow> {
    const known = await findUserByEmail(db, { email });
    const user = known && (await lockAccount(db, { userId: known.id }));
    const isRight =
      user &&
      (await hasResetCode(db, {
        userId: user.id,
        codeHash: this.signingKey.digest(user.id, code),
        now: this.clock.now().toISOString(),
      }));
    if (!isRight) throw wrongCode();
    return user;
  }

  async #mailCode(email: string, { lifetimeMs }: typeof MAILED): Promise<void> {
    const user = await findUserByEmail(this.database.db, { email });
    if (!user) return;
    const code = Array.from(
      { length: CODE_LENGTH },
      () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
    ).join('');
    await this.database.transaction((db) =>
      addResetCode(db, {
        userId: user.id,
        codeHash: this.signingKey.digest(user.id, code),
        expiresAt: instantAfter(this.clock.now(), lifetimeMs),
      }),
    );
    this.mailer.send({
      to: email,
      ...inLanguage(user.language, () =>
        resetLetter({ code, isMailed: this.mailer.sendsMail }),
      ),
    });
  }
}
