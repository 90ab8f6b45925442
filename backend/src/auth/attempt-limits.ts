import { countOf, RuleError } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock, instantAfter, MINUTE_MS } from '../clock.ts';
import { Database } from '../db/database.ts';
import { addAttempts } from '../db/queries/attempts.ts';
import { SigningKey } from './signing-key.ts';

const ATTEMPT_LIMITS = {
  'wrong passwords': { most: 10, minutes: 15 },
  'wrong invite codes': { most: 10, minutes: 15 },
  'sign-ups from this address': { most: 100, minutes: 60 },
  'reset mails from this address': { most: 100, minutes: 60 },
  'reset mails to this account from here': { most: 3, minutes: 60 },
  'reset mails to this account': { most: 20, minutes: 60 },
  'wrong codes for this account from here': { most: 5, minutes: 60 },
  'wrong codes for this account': { most: 100, minutes: 60 },
  'changes of address': { most: 10, minutes: 60 },
  'confirmation mails': { most: 5, minutes: 60 },
  'wrong confirmation codes': { most: 10, minutes: 15 },
};

/** The one refusal that counts against a guess. */
export class WrongGuess extends RuleError {}

export interface Attempts {
  /** Counts one, and refuses it when it is past the limit. */
  count(): Promise<void>;
  /** Runs `work` if the limit allows, and counts one if it throws a `WrongGuess`. */
  guess<Answer>(work: () => Promise<Answer>): Promise<Answer>;
  /** Refuses when one more would be past the limit. */
  check(): Promise<void>;
}

@Injectable()
export class AttemptLimits {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly signingKey: SigningKey,
  ) {}

  of(kind: keyof typeof ATTEMPT_LIMITS, ...who: string[]): Attempts {
    const { most, minutes } = ATTEMPT_LIMITS[kind];
    const key = this.signingKey.digest(kind, ...who);
    const add = (step: number): ReturnType<typeof addAttempts> => {
      const now = this.clock.now();
      const window = {
        now: now.toISOString(),
        expiresAt: instantAfter(now, minutes * MINUTE_MS),
      };
      return this.database.transaction((db) =>
        addAttempts(db, { key, step, ...window }),
      );
    };
    const allow = async (step: number, allowed: number): Promise<void> => {
      const { count, expiresAt } = await add(step);
      if (count <= allowed) return;
      const left = Math.ceil(
        (Date.parse(expiresAt) - this.clock.now().getTime()) / MINUTE_MS,
      );
      throw new RuleError(
        'tooFast',
        `Too many ${kind}: the limit is ${most} in ${minutes} minutes. Try again in ${countOf(left, 'minute')}`,
      );
    };
    return {
      count: () => allow(1, most),
      async guess(work) {
        // Counted first and forgiven afterwards, so that guesses sent together cannot pass the limit.
        await allow(1, most);
        let isWrong = false;
        try {
          return await work();
        } catch (error) {
          isWrong = error instanceof WrongGuess;
          throw error;
        } finally {
          if (!isWrong) await add(-1);
        }
      },
      check: () => allow(0, most - 1),
    };
  }
}
