import {
  inLanguage,
  phrase,
  required,
  RuleError,
  type EmailChange,
  type PasswordChange,
  type Session,
  type User,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Database, type Db } from '../db/database.ts';
import { isDuplicate } from '../db/failure.ts';
import {
  endOtherSessions,
  hasChangedPassword,
  notePasswordChange,
  updateCredentials,
} from '../db/queries/credentials.ts';
import { lockAccount } from '../db/queries/users.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { Announcer } from '../live/announcer.ts';
import { addressChangedLetter } from '../mail/letters.ts';
import { Mailer } from '../mail/mailer.ts';
import type { Caller } from '../write/caller.ts';
import { sessionEnded } from '../write/refusals.ts';
import { AttemptLimits } from './attempt-limits.ts';
import { Passwords } from './passwords.ts';
import { Sessions } from './sessions.ts';
import { addressTaken, SignInService } from './sign-in.service.ts';
import { describeUser } from './user-answer.ts';

// Not 401, which tells an app that its session has ended.
const wrongCurrent = (): RuleError =>
  new RuleError(
    'forbidden',
    phrase('wrongCurrentPassword', 'That is not your current password'),
    {
      field: 'current',
    },
  );

/**
 * These keep no hash of the request, which would be a quick way to guess the password.
 * A repeat of either is harmless, and succeeds.
 */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly passwords: Passwords,
    private readonly signIn: SignInService,
    private readonly sessions: Sessions,
    private readonly limits: AttemptLimits,
    private readonly mailer: Mailer,
    private readonly announcer: Announcer,
  ) {}

  async changePassword(
    caller: Caller,
    { current, password }: PasswordChange,
    address: string,
  ): Promise<Session> {
    const { userId, sessionId, idempotency } = caller;
    // After a lost answer, the new password is already the current one.
    const isRepeat =
      !!idempotency &&
      (await hasChangedPassword(this.database.db, {
        sessionId,
        key: idempotency.key,
      }));
    const user = await this.#accountProvedBy(
      userId,
      isRepeat ? password : current,
      address,
    );
    const answerIn = async (db: Db): Promise<Session> => ({
      token: this.sessions.tokenOf(sessionId),
      user: await describeUser(db, user),
    });
    if (isRepeat) return answerIn(this.database.db);
    const passwordHash = await this.passwords.hash(password, address);
    const answer = await this.#change(user, async (db) => {
      await updateCredentials(db, { userId, passwordHash });
      await notePasswordChange(db, {
        sessionId,
        key: idempotency?.key ?? null,
      });
      await endOtherSessions(db, caller);
      return answerIn(db);
    });
    this.announcer.announce({ type: 'access', userId: user.id });
    return answer;
  }

  async changeEmail(
    caller: Caller,
    { current, email }: EmailChange,
    address: string,
  ): Promise<User> {
    const user = await this.#accountProvedBy(caller.userId, current, address);
    const oldEmail = required(user.email);
    if (email === oldEmail) return describeUser(this.database.db, user);
    await this.limits.of('changesOfAddress', user.id).count();
    const answer = await this.#change(user, async (db) => {
      await updateCredentials(db, { userId: user.id, email });
      return describeUser(db, { ...user, email });
    }).catch((error: unknown) => {
      throw isDuplicate(error) ? addressTaken() : error;
    });
    this.announcer.announce({ type: 'account', userId: user.id });
    await this.mailer.forget(oldEmail);
    if (this.mailer.sendsMail) {
      this.mailer.send({
        to: oldEmail,
        ...inLanguage(caller.language, () => addressChangedLetter(email)),
      });
    }
    return answer;
  }

  async #accountProvedBy(
    userId: string,
    password: string,
    address: string,
  ): Promise<UserRow> {
    const user = await lockAccount(this.database.db, { userId });
    if (!user) throw sessionEnded();
    const account = { ...user, email: required(user.email) };
    const isProved = await this.signIn.isPasswordOf(account, password, address);
    if (!isProved) throw wrongCurrent();
    return user;
  }

  #change<Answer>(
    user: UserRow,
    apply: (db: Db) => Promise<Answer>,
  ): Promise<Answer> {
    return this.database.transaction(async (db) => {
      const current = await lockAccount(db, { userId: user.id });
      // A reset or a deletion may have come while the password was being compared.
      if (current?.passwordHash !== user.passwordHash) throw wrongCurrent();
      return apply(db);
    });
  }
}
