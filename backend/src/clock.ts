export abstract class Clock {
  abstract now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The instant `milliseconds` after `from`, as the database stores it. */
export function instantAfter(from: Date, milliseconds: number): string {
  return new Date(from.getTime() + milliseconds).toISOString();
}
