import { phrase, RuleError } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { Clock, instantAfter, MINUTE_MS } from '../clock.ts';
import { Database } from '../db/database.ts';
import { addAttempts } from '../db/queries/attempts.ts';
import { SigningKey } from './signing-key.ts';

const ATTEMPT_LIMITS = {
  wrongPasswords: {
    most: 10,
    minutes: 15,
    refusal: phrase(
      'tooManyWrongPasswords',
      'Too many wrong passwords: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  wrongInviteCodes: {
    most: 10,
    minutes: 15,
    refusal: phrase(
      'tooManyWrongInviteCodes',
      'Too many wrong invite codes: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  signUpsFromThisAddress: {
    most: 100,
    minutes: 60,
    refusal: phrase(
      'tooManySignUpsFromThisAddress',
      'Too many sign-ups from this address: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  resetMailsFromThisAddress: {
    most: 100,
    minutes: 60,
    refusal: phrase(
      'tooManyResetMailsFromThisAddress',
      'Too many reset mails from this address: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  resetMailsToThisAccountFromHere: {
    most: 3,
    minutes: 60,
    refusal: phrase(
      'tooManyResetMailsToThisAccountFromHere',
      'Too many reset mails to this account from here: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  resetMailsToThisAccount: {
    most: 20,
    minutes: 60,
    refusal: phrase(
      'tooManyResetMailsToThisAccount',
      'Too many reset mails to this account: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  wrongCodesForThisAccountFromHere: {
    most: 5,
    minutes: 60,
    refusal: phrase(
      'tooManyWrongCodesForThisAccountFromHere',
      'Too many wrong codes for this account from here: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  wrongCodesForThisAccount: {
    most: 100,
    minutes: 60,
    refusal: phrase(
      'tooManyWrongCodesForThisAccount',
      'Too many wrong codes for this account: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  changesOfAddress: {
    most: 10,
    minutes: 60,
    refusal: phrase(
      'tooManyChangesOfAddress',
      'Too many changes of address: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  confirmationMails: {
    most: 5,
    minutes: 60,
    refusal: phrase(
      'tooManyConfirmationMails',
      'Too many confirmation mails: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
  wrongConfirmationCodes: {
    most: 10,
    minutes: 15,
    refusal: phrase(
      'tooManyWrongConfirmationCodes',
      'Too many wrong confirmation codes: the limit is {most} in {minutes} minutes. Try again in {left, plural, one {# minute} other {# minutes}}',
    ),
  },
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
    const { most, minutes, refusal } = ATTEMPT_LIMITS[kind];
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
      throw new RuleError('tooFast', {
        ...refusal,
        params: { most, minutes, left },
      });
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
