import { randomUUID } from 'node:crypto';
import {
  RuleError,
  type Session,
  type SignInInput,
  type SignUpInput,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { endSession } from '../db/queries/sessions.ts';
import {
  createUser,
  findUserByEmail,
  lockAccount,
} from '../db/queries/users.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { Announcer } from '../live/announcer.ts';
import { Settings } from '../settings.ts';
import type { Caller } from '../write/caller.ts';
import { AttemptLimits } from './attempt-limits.ts';
import { Sessions } from './sessions.ts';
import { describeUser } from './user-answer.ts';

const wrongPassword = (): RuleError =>
  new RuleError('unauthenticated', 'Wrong e-mail or password', {
    field: 'password',
  });

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sessions: Sessions,
    private readonly limits: AttemptLimits,
    private readonly announcer: Announcer,
  ) {}

  async signUp(
    { email, password, displayName }: SignUpInput,
    address: string,
  ): Promise<Session> {
    await this.limits.of('sign-ups from this address', address).count();
    const passwordHash = await this.hashPassword(password);
    return this.database.transaction(async (db) => {
      const user = await createUser(db, {
        id: randomUUID(),
        email,
        displayName,
        passwordHash,
        createdAt: this.clock.now().toISOString(),
      });
      if (!user) {
        throw new RuleError(
          'conflict',
          'That e-mail address already has an account',
          { field: 'email' },
        );
      }
      return this.startSession(db, user);
    });
  }

  async signIn(
    { email, password }: SignInInput,
    address: string,
  ): Promise<Session> {
    const wrongPasswords = this.limits.of('wrong passwords', email, address);
    await wrongPasswords.check();
    const user = await findUserByEmail(this.database.db, { email });
    // An unknown address takes as long as a known one.
    const isRight = await bcrypt.compare(
      password,
      user?.passwordHash ?? (await bcrypt.genSalt(this.settings.passwordCost)),
    );
    if (!user || !isRight) {
      await wrongPasswords.count();
      throw wrongPassword();
    }
    // Guesses sent together all pass the first check; past the limit, the right one must look like the rest.
    await wrongPasswords.check();
    return this.database.transaction(async (db) => {
      const current = await lockAccount(db, { userId: user.id });
      // A reset or a deletion may have come while the password was being compared.
      if (current?.passwordHash !== user.passwordHash) throw wrongPassword();
      return this.startSession(db, current);
    });
  }

  async signOut({ sessionId, userId }: Caller): Promise<void> {
    await this.database.transaction((db) => endSession(db, { sessionId }));
    this.announcer.announce({ type: 'access', userId });
  }

  hashPassword(password: string): Promise<string> {
    return bcrypt.hash(password, this.settings.passwordCost);
  }

  async startSession(db: Db, user: UserRow): Promise<Session> {
    return {
      token: await this.sessions.start(db, user.id),
      user: await describeUser(db, user),
    };
  }
}
