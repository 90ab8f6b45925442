import type { Day } from '../calendar/day.ts';
import type { DaySpan, SplitInput } from '../contract/costs.ts';
import { livedHereDuring, type Presence } from '../people/presence.ts';

/** The days that an entry is for: its period, or without one, its date. */
export interface Dated {
  date: Day;
  period?: DaySpan | null;
}

/**
 * The one rule for who is in: those who live here on any day that an entry is for, in join order. Leavers count for
 * their days. Someone who has yet to move in, or has let their room, does not.
 */
export function residentsOf(
  { date, period }: Dated,
  people: readonly Presence[],
): string[] {
  const span = period ?? { from: date, to: date };
  return people
    .filter((person) => livedHereDuring(person, span))
    .map(({ userId }) => userId);
}

export function namesExactly(
  named: readonly { userId: string }[],
  userIds: readonly string[],
): boolean {
  return (
    named.length === userIds.length &&
    userIds.every((id) => named.some(({ userId }) => userId === id))
  );
}

/** Whether a split is equal among all of its own residents, so that using it again means all of today's. */
export function isEqualAmongAll(
  { splitMethod, participants, everyone }: SplitInput & { everyone?: boolean },
  dated: Dated,
  people: readonly Presence[],
): boolean {
  return (
    splitMethod === 'equal' &&
    (everyone ?? namesExactly(participants, residentsOf(dated, people)))
  );
}
