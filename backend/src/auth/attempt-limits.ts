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
}

@Injectable()
export class AttemptLimits {
  readonly #lastGuesses = new Map<string, Promise<unknown>>();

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
    const countOne = async (): Promise<void> => {
      const { count, expiresAt } = await add(1);
      if (count <= most) return;
      const left = Math.ceil(
        (Date.parse(expiresAt) - this.clock.now().getTime()) / MINUTE_MS,
      );
      throw new RuleError(
        'tooFast',
        `Too many ${kind}: the limit is ${most} in ${minutes} minutes. Try again in ${countOf(left, 'minute')}`,
      );
    };
    return {
      count: countOne,
      guess: (work) =>
        this.#inTurn(key, async () => {
          // Counted first and forgiven afterwards, so that guesses sent to several servers cannot pass the limit.
          await countOne();
          let isWrong = false;
          try {
            return await work();
          } catch (error) {
            isWrong = error instanceof WrongGuess;
            throw error;
          } finally {
            if (!isWrong) await add(-1);
          }
        }),
    };
  }

  /** Otherwise right guesses that came together would count against each other. */
  #inTurn<Answer>(key: string, guess: () => Promise<Answer>): Promise<Answer> {
    const answer = Promise.resolve(this.#lastGuesses.get(key)).then(
      guess,
      guess,
    );
    this.#lastGuesses.set(key, answer);
    return answer.finally(() => {
      if (this.#lastGuesses.get(key) === answer) this.#lastGuesses.delete(key);
    });
  }
}
