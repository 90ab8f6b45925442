import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { Clock, DAY_MS, instantAfter } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import {
  createSession,
  findSessionState,
  type SessionState,
} from '../db/queries/sessions.ts';
import { sessionEnded } from '../write/refusals.ts';
import { SigningKey } from './signing-key.ts';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

const inSeconds = (milliseconds: number): number =>
  Math.floor(milliseconds / 1000);

@Injectable()
export class Sessions {
  readonly #tokens: JwtService;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    { secret }: SigningKey,
  ) {
    this.#tokens = new JwtService({
      secret,
      verifyOptions: { algorithms: ['HS256'] },
    });
  }

  /** Returns the session's token. */
  async start(db: Db, userId: string): Promise<string> {
    const now = this.clock.now();
    const session = {
      id: randomUUID(),
      userId,
      expiresAt: instantAfter(now, SESSION_LIFETIME_MS),
    };
    await createSession(db, session);
    return this.#tokens.sign(
      { sid: session.id, iat: inSeconds(now.getTime()) },
      { expiresIn: inSeconds(SESSION_LIFETIME_MS) },
    );
  }

  /** Asks the database every time, so that an ended session ends on all servers at once. */
  async verify(token: unknown): Promise<SessionState & { sessionId: string }> {
    const sessionId = this.#sessionIdIn(token);
    const state = await findSessionState(this.database.db, { sessionId });
    if (!state) throw sessionEnded();
    return { ...state, sessionId };
  }

  #sessionIdIn(token: unknown): string {
    try {
      return this.#tokens.verify<{ sid: string }>(token as string, {
        clockTimestamp: inSeconds(this.clock.now().getTime()),
      }).sid;
    } catch {
      throw sessionEnded();
    }
  }
}
