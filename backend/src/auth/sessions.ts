import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import { Clock, DAY_MS, instantAfter } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import {
  createSession,
  listSessionStates,
  type SessionState,
} from '../db/queries/sessions.ts';
import { sessionEnded } from '../write/refusals.ts';
import { SigningKey } from './signing-key.ts';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

const REMEMBERED_TOKENS = 10_000;

interface Claims {
  sid: string;
  exp: number;
}

const inSeconds = (milliseconds: number): number =>
  Math.floor(milliseconds / 1000);

@Injectable()
export class Sessions {
  readonly #tokens: JwtService;
  /** A signature that was right once stays right. */
  readonly #claims = new LRUCache<string, Claims>({
    max: REMEMBERED_TOKENS,
    memoMethod: (token) =>
      this.#tokens.verify<Claims>(token, { ignoreExpiration: true }),
  });
  /** Requests that arrive together share one query. Nothing is remembered between batches. */
  readonly #states = new DataLoader(
    async (sessionIds: readonly string[]) => {
      const states = await listSessionStates(this.database.db, {
        sessionIds: [...new Set(sessionIds)],
      });
      const byId = new Map(states.map((state) => [state.sessionId, state]));
      return sessionIds.map((id) => byId.get(id));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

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
    const session = {
      id: randomUUID(),
      userId,
      expiresAt: instantAfter(this.clock.now(), SESSION_LIFETIME_MS),
    };
    await createSession(db, session);
    return this.tokenOf(session.id);
  }

  tokenOf(sessionId: string): string {
    return this.#tokens.sign(
      { sid: sessionId, iat: inSeconds(this.clock.now().getTime()) },
      { expiresIn: inSeconds(SESSION_LIFETIME_MS) },
    );
  }

  /** Asks the database every time, so that an ended session ends on all servers at once. */
  async verify(token: unknown): Promise<SessionState> {
    const claims = this.#claimsIn(token);
    const isCurrent =
      claims !== null && claims.exp > inSeconds(this.clock.now().getTime());
    const state = isCurrent && (await this.#states.load(claims.sid));
    if (!state) throw sessionEnded();
    return state;
  }

  #claimsIn(token: unknown): Claims | null {
    try {
      return this.#claims.memo(token as string);
    } catch {
      return null;
    }
  }
}
