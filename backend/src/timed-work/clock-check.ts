import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock, DAY_MS, instantAfter } from '../clock.ts';
import type { FlatRow } from '../db/schema/flats.ts';

const LONGEST_STEP_MS = 2 * DAY_MS;
const REMEMBERED_FLATS = 10_000;

/** From a day that ended by this instant, `now` is more than two days on. */
export function leapBefore(now: Date): string {
  return instantAfter(now, -LONGEST_STEP_MS);
}

function agrees(clientTime: number | undefined, now: Date): boolean {
  return (
    clientTime !== undefined && Math.abs(now.getTime() - clientTime) <= DAY_MS
  );
}

/** A clock that is ahead cannot be told from a long stop, so a leap is believed only once a member's phone agrees. */
@Injectable()
export class ClockCheck {
  readonly #agreedByFlat = new LRUCache<string, number>({
    max: REMEMBERED_FLATS,
  });
  #agreedByAnyone: number | undefined;

  constructor(private readonly clock: Clock) {}

  /** Takes the time on a member's phone. Gives the server's own if they disagree. */
  compare(flatId: string, clientTime: number): Date | null {
    const now = this.clock.now();
    if (!agrees(clientTime, now)) return now;
    this.#agreedByFlat.set(flatId, clientTime);
    this.#agreedByAnyone = clientTime;
    return null;
  }

  isAgreedIn(flatId: string, now: Date): boolean {
    return agrees(this.#agreedByFlat.get(flatId), now);
  }

  isAgreedAnywhere(now: Date): boolean {
    return agrees(this.#agreedByAnyone, now);
  }

  isBelievedIn(flat: FlatRow, now: Date): boolean {
    return (
      flat.nextMidnightAt > leapBefore(now) || this.isAgreedIn(flat.id, now)
    );
  }
}
