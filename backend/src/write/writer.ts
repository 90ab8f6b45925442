import { RuleError } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock, DAY_MS, instantAfter } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { claimKey, findUsedKey } from '../db/queries/idempotency.ts';
import { Announcer } from '../live/announcer.ts';
import type { Caller } from './caller.ts';
import { FlatChange } from './flat-change.ts';
import { FlatLocks } from './flat-locks.ts';
import { flatIdOf, notInFlat } from './refusals.ts';

const KEY_LIFETIME_MS = 90 * DAY_MS;

export interface Write {
  db: Db;
  /** Locks a flat until the write ends. Open several in the order of their ids. */
  openFlat(flatId: string): Promise<FlatChange>;
}

type Finish<Answer> = (db: Db, answer: Answer) => Promise<void>;

/** The one way that anything in a flat changes. `apply` must have no effect outside its transaction. */
@Injectable()
export class Writer {
  readonly #locks = new FlatLocks();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly announcer: Announcer,
  ) {}

  /** A member's write to their own flat. */
  inFlat<Answer>(
    caller: Caller,
    apply: (change: FlatChange) => Promise<Answer>,
  ): Promise<Answer> {
    return this.asUser(caller, async ({ openFlat }) => {
      const change = await openFlat(flatIdOf(caller));
      // The session was read before the lock, and a removal may have come in between.
      if (!change.activeMemberIds.includes(caller.userId)) throw notInFlat();
      return apply(change);
    });
  }

  /** A write that no member asked for, such as timed work. */
  asServer<Answer>(
    flatId: string,
    apply: (change: FlatChange) => Promise<Answer>,
  ): Promise<Answer> {
    return this.#commit(null, async ({ openFlat }) =>
      apply(await openFlat(flatId)),
    );
  }

  /**
   * A write by someone who need not be in a flat. The key is claimed last, together with the answer, which
   * saves a statement: a repeat runs, fails on the key or on the state that the first left, and is rolled back.
   */
  async asUser<Answer>(
    { userId, idempotency }: Caller,
    apply: (write: Write) => Promise<Answer>,
  ): Promise<Answer> {
    if (!idempotency) return this.#commit(userId, apply);
    try {
      return await this.#commit(userId, apply, async (db, answer) => {
        const expiresAt = instantAfter(this.clock.now(), KEY_LIFETIME_MS);
        const claimed = await claimKey(db, {
          userId,
          ...idempotency,
          answer: JSON.stringify(answer ?? null),
          expiresAt,
        });
        if (!claimed) {
          throw new RuleError('conflict', 'This request was already made');
        }
      });
    } catch (error) {
      const first =
        error instanceof RuleError &&
        (await findUsedKey(this.database.db, { userId, key: idempotency.key }));
      if (!first) throw error;
      const saved = JSON.parse(first.answer) as Answer;
      if (first.requestHash === idempotency.requestHash) return saved;
      throw new RuleError(
        'conflict',
        'This was already saved, with other details',
        { saved },
      );
    }
  }

  async #commit<Answer>(
    actorId: string | null,
    apply: (write: Write) => Promise<Answer>,
    finish?: Finish<Answer>,
  ): Promise<Answer> {
    const changes: FlatChange[] = [];
    const { answer, announcements } = await this.database.transaction(
      async (db) => {
        const openFlat = async (flatId: string): Promise<FlatChange> => {
          const state = await this.#locks.lock(db, flatId);
          const change = new FlatChange({
            db,
            ...state,
            actorId,
            now: this.clock.now(),
          });
          changes.push(change);
          return change;
        };
        const answer = await apply({ db, openFlat });
        const [, ...announcements] = await Promise.all([
          finish?.(db, answer),
          ...changes.map((change) => change.finish()),
        ]);
        return { answer, announcements: announcements.flat() };
      },
    );
    for (const change of changes) this.#locks.rememberCommitted(change);
    for (const announcement of announcements) {
      this.announcer.announce(announcement);
    }
    return answer;
  }
}
