import { randomUUID } from 'node:crypto';
import {
  phrase,
  RuleError,
  type Session,
  type SignInInput,
  type SignUpInput,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { hasAnyFlat } from '../db/queries/credentials.ts';
import { endSession } from '../db/queries/sessions.ts';
import {
  createUser,
  findUserByEmail,
  lockAccount,
} from '../db/queries/users.ts';
import type { UserRow } from '../db/schema/accounts.ts';
import { isInviteCode, UNKNOWN_CODE } from '../flats/invite-code.ts';
import { Announcer } from '../live/announcer.ts';
import { Settings } from '../settings.ts';
import type { Caller } from '../write/caller.ts';
import { AttemptLimits, WrongGuess } from './attempt-limits.ts';
import { Passwords } from './passwords.ts';
import { Sessions } from './sessions.ts';
import { describeUser } from './user-answer.ts';

const wrongPassword = (): WrongGuess =>
  new WrongGuess(
    'unauthenticated',
    phrase('wrongPassword', 'Wrong e-mail or password'),
    {
      field: 'password',
    },
  );

export const addressTaken = (): RuleError =>
  new RuleError(
    'conflict',
    phrase('emailTaken', 'That e-mail address already has an account'),
    {
      field: 'email',
    },
  );

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly sessions: Sessions,
    private readonly passwords: Passwords,
    private readonly limits: AttemptLimits,
    private readonly announcer: Announcer,
  ) {}

  async signUp(
    { email, password, displayName, inviteCode }: SignUpInput,
    address: string,
  ): Promise<Session> {
    await this.limits.of('signUpsFromThisAddress', address).count();
    await this.#requireInvite(inviteCode, address);
    const passwordHash = await this.passwords.hash(password, address);
    return this.database.transaction(async (db) => {
      const user = await createUser(db, {
        id: randomUUID(),
        email,
        displayName,
        passwordHash,
        createdAt: this.clock.now().toISOString(),
      });
      if (!user) throw addressTaken();
      return this.startSession(db, user);
    });
  }

  async signIn(
    { email, password }: SignInInput,
    address: string,
  ): Promise<Session> {
    const user = await findUserByEmail(this.database.db, { email });
    const isRight = await this.isPasswordOf(
      { email, passwordHash: user?.passwordHash },
      password,
      address,
    );
    if (!user || !isRight) throw wrongPassword();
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

  /** Wrong ones are counted against the password that stands, so a reset lifts the lock. */
  async isPasswordOf(
    { email, passwordHash }: { email: string; passwordHash?: string | null },
    password: string,
    address: string,
  ): Promise<boolean> {
    const wrongPasswords = this.limits.of(
      'wrongPasswords',
      email,
      address,
      passwordHash ?? '',
    );
    return wrongPasswords
      .guess(async () => {
        if (await this.passwords.matches(password, passwordHash, address)) {
          return true;
        }
        throw wrongPassword();
      })
      .catch((error: unknown) => {
        if (error instanceof WrongGuess) return false;
        throw error;
      });
  }

  async startSession(db: Db, user: UserRow): Promise<Session> {
    return {
      token: await this.sessions.start(db, user.id),
      user: await describeUser(db, user),
    };
  }

  async #requireInvite(
    code: string | undefined,
    address: string,
  ): Promise<void> {
    const { db } = this.database;
    if (this.settings.signUp === 'open' || !(await hasAnyFlat(db))) return;
    const details = { field: 'inviteCode' };
    if (!code) {
      throw new RuleError(
        'forbidden',
        phrase(
          'invitedOnly',
          'This server is for invited people. Enter your flat’s invite code',
        ),
        details,
      );
    }
    await this.limits.of('wrongInviteCodes', address).guess(async () => {
      if (!(await isInviteCode(db, code))) {
        throw new WrongGuess('forbidden', UNKNOWN_CODE, details);
      }
    });
  }
}
