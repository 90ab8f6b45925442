import { RuleError } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { Database, type Db } from '../db/database.ts';
import { isDuplicate } from '../db/failure.ts';
import { letOthersIn } from '../let-others-in.ts';
import { Announcer } from '../live/announcer.ts';
import { logFailure } from '../log.ts';
import { ClockCheck } from '../timed-work/clock-check.ts';
import type { Caller } from './caller.ts';
import { FlatChange } from './flat-change.ts';
import { FlatLocks } from './flat-locks.ts';
import { answerAgain, countEmptyWrite, storeAnswer } from './idempotency.ts';
import { flatIdOf, notInFlat } from './refusals.ts';

export interface Write {
  db: Db;
  /** Locks a flat until the write ends. Open several in the order of their ids. */
  openFlat(flatId: string): Promise<FlatChange>;
}

/** The one way that anything in a flat changes. `apply` must have no effect outside its transaction. */
@Injectable()
export class Writer {
  readonly #locks = new FlatLocks();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly clockCheck: ClockCheck,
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
    caller: Caller,
    apply: (write: Write) => Promise<Answer>,
  ): Promise<Answer> {
    try {
      return await this.#commit(caller, apply);
    } catch (error) {
      if (!(error instanceof RuleError || isDuplicate(error))) throw error;
      return answerAgain(this.database.db, caller, error);
    }
  }

  async #commit<Answer>(
    caller: Caller | null,
    apply: (write: Write) => Promise<Answer>,
  ): Promise<Answer> {
    const keyed = caller?.idempotency ? caller : null;
    const changes: FlatChange[] = [];
    const { answer, announcements } = await this.database.transaction(
      async (db) => {
        const openFlat = async (flatId: string): Promise<FlatChange> => {
          const state = await this.#locks.lock(db, flatId);
          const now = this.clock.now();
          const change = new FlatChange({
            db,
            ...state,
            actorId: caller?.userId ?? null,
            now,
            isClockBelieved: this.clockCheck.isBelievedIn(state.flat, now),
          });
          changes.push(change);
          return change;
        };
        const answer = await apply({ db, openFlat });
        for (const change of changes) {
          if (change.lastSteps.size > 0) await change.runLastSteps();
        }
        const now = this.clock.now();
        const [, ...byFlat] = await Promise.all([
          keyed && storeAnswer(db, keyed, { answer, now }),
          ...changes.map((change) => change.finish()),
        ]);
        const announcements = byFlat.flat();
        if (keyed && !announcements.some(({ type }) => type === 'changed')) {
          await countEmptyWrite(db, keyed, now);
        }
        return { answer, announcements };
      },
    );
    for (const change of changes) this.#locks.rememberCommitted(change);
    for (const announcement of announcements) {
      this.announcer.announce(announcement);
    }
    for (const { flat, nextWrites } of changes) {
      for (const write of nextWrites) {
        // This write stands whatever happens to the next, and timed work does what is left.
        await letOthersIn();
        await this.asServer(flat.id, write).catch((error: unknown) =>
          logFailure('Going on with a long write', error),
        );
      }
    }
    return answer;
  }
}
