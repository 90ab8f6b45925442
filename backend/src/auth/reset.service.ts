import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { RESET_CODE_LENGTH, RuleError, type Session } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock, instantAfter, MINUTE_MS } from '../clock.ts';
import { Database } from '../db/database.ts';
import { replaceResetCode, tryResetCode } from '../db/queries/reset-codes.ts';
import { endSessionsOf } from '../db/queries/sessions.ts';
import {
  findUserByEmail,
  lockAccount,
  updateUser,
} from '../db/queries/users.ts';
import { Announcer } from '../live/announcer.ts';
import { Mailer } from '../mail/mailer.ts';
import { AttemptLimits } from './attempt-limits.ts';
import { SignInService } from './sign-in.service.ts';
import { SigningKey } from './signing-key.ts';

const CODE_MINUTES = 15;
const CODE_TRIES = 5;
/** Long enough to hide whether there was an account to store a code for. */
const ANSWER_AFTER_MS = 150;

@Injectable()
export class ResetService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly signingKey: SigningKey,
    private readonly limits: AttemptLimits,
    private readonly mailer: Mailer,
    private readonly signIn: SignInService,
    private readonly announcer: Announcer,
  ) {}

  async requestCode(email: string, address: string): Promise<void> {
    await this.limits.of('reset mails from this address', address).count();
    await this.limits.of('reset mails to this account', email).count();
    await Promise.all([this.#mailCode(email), pause(ANSWER_AFTER_MS)]);
  }

  async setPassword({
    email,
    code,
    password,
  }: {
    email: string;
    code: string;
    password: string;
  }): Promise<Session> {
    const passwordHash = await this.signIn.hashPassword(password);
    // A wrong code returns instead of throwing, so that the try it used is committed.
    const session = await this.database.transaction(async (db) => {
      const known = await findUserByEmail(db, { email });
      const user = known && (await lockAccount(db, { userId: known.id }));
      if (!user) return null;
      const codeHash = this.signingKey.digest(user.id, code);
      if (
        !(await tryResetCode(db, {
          userId: user.id,
          codeHash,
          now: this.clock.now().toISOString(),
        }))
      ) {
        return null;
      }
      await updateUser(db, { userId: user.id, passwordHash });
      await endSessionsOf(db, { userId: user.id });
      return this.signIn.startSession(db, user);
    });
    if (!session) {
      throw new RuleError(
        'unauthenticated',
        'That code is wrong or has expired',
        { field: 'code' },
      );
    }
    this.announcer.announce({ type: 'access', userId: session.user.id });
    return session;
  }

  async #mailCode(email: string): Promise<void> {
    const user = await findUserByEmail(this.database.db, { email });
    if (!user) return;
    const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
      RESET_CODE_LENGTH,
      '0',
    );
    await this.database.transaction((db) =>
      replaceResetCode(db, {
        userId: user.id,
        codeHash: this.signingKey.digest(user.id, code),
        triesLeft: CODE_TRIES,
        expiresAt: instantAfter(this.clock.now(), CODE_MINUTES * MINUTE_MS),
      }),
    );
    this.mailer.send({
      to: email,
      subject: 'Reset your Flatmate password',
      text: `Your code is ${code}\n\nType it into Flatmate within ${CODE_MINUTES} minutes.\nIf you did not ask for it, your password stays as it is.\n`,
    });
  }
}
