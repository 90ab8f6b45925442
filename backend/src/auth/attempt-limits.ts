import { RuleError } from '@flatmate/core';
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
  'reset mails to this account': { most: 5, minutes: 60 },
  'confirmation mails': { most: 5, minutes: 60 },
  'wrong confirmation codes': { most: 10, minutes: 15 },
};

export interface Attempts {
  /** Counts one, and refuses it when it is past the limit. */
  count(): Promise<void>;
  /** Takes back one that turned out not to count. */
  forgive(): Promise<void>;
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
    const add = (step: number): Promise<number> => {
      const now = this.clock.now();
      const window = {
        now: now.toISOString(),
        expiresAt: instantAfter(now, minutes * MINUTE_MS),
      };
      return this.database.transaction((db) =>
        addAttempts(db, { key, step, ...window }),
      );
    };
    const allow = (count: number): void => {
      if (count > most) {
        throw new RuleError(
          'tooFast',
          `Too many ${kind}: the limit is ${most} in ${minutes} minutes`,
        );
      }
    };
    return {
      count: async () => allow(await add(1)),
      forgive: async () => void (await add(-1)),
      check: async () => allow((await add(0)) + 1),
    };
  }
}
