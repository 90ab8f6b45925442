import { phrase, RuleError } from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import bcrypt from 'bcrypt';
import pLimit, { type LimitFunction } from 'p-limit';
import { Settings } from '../settings.ts';

/** Of Node's four worker threads; compression and files need the others. */
const HASHES_AT_ONCE = 2;
const WAITING_PER_ADDRESS = 100;
const WAITING_ADDRESSES = 100;

/** Hashes passwords a few at a time. Network addresses take turns, so that one's flood holds up only itself. */
@Injectable()
export class Passwords {
  readonly #hashing = pLimit(HASHES_AT_ONCE);
  readonly #queues = new Map<
    string,
    { inTurn: LimitFunction; length: number }
  >();

  constructor(private readonly settings: Settings) {}

  hash(password: string, address: string): Promise<string> {
    return this.#inTurn(address, () =>
      bcrypt.hash(password, this.settings.passwordCost),
    );
  }

  /** Takes as long without a hash as with one. */
  matches(
    password: string,
    hash: string | null | undefined,
    address: string,
  ): Promise<boolean> {
    return this.#inTurn(address, async () =>
      bcrypt.compare(
        password,
        hash ?? (await bcrypt.genSalt(this.settings.passwordCost)),
      ),
    );
  }

  async #inTurn<Result>(
    address: string,
    work: () => Promise<Result>,
  ): Promise<Result> {
    const known = this.#queues.get(address);
    if (
      known
        ? known.length >= WAITING_PER_ADDRESS
        : this.#queues.size >= WAITING_ADDRESSES
    ) {
      throw new RuleError(
        'tooFast',
        phrase(
          'tooManySignIns',
          'Too many sign-ins at once: at most {each} wait from each of {addresses} addresses. Try again in a moment',
          { each: WAITING_PER_ADDRESS, addresses: WAITING_ADDRESSES },
        ),
      );
    }
    const queue = known ?? { inTurn: pLimit(HASHES_AT_ONCE), length: 0 };
    this.#queues.set(address, queue);
    queue.length += 1;
    try {
      return await queue.inTurn(() => this.#hashing(work));
    } finally {
      queue.length -= 1;
      if (queue.length === 0) this.#queues.delete(address);
    }
  }
}
