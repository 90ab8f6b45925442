import { daysBetween, type Day } from '../calendar/day.ts';
import { rotatingChores } from '../chores/lists.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { Chore } from '../contract/chores.ts';
import type { Member } from '../contract/people.ts';
import type { FlatSnapshot } from '../contract/sync.ts';
import { leavesOut } from '../bills/index.ts';
import { mayChangeCost } from '../costs/index.ts';

const DAYS_AS_NEWCOMER = 30;

/** Has joined or moved in lately, or has yet to. */
export function isNewcomer(
  { status, joinedAt, stays }: Pick<Member, 'status' | 'joinedAt' | 'stays'>,
  today: Day,
): boolean {
  const arrivals = [joinedAt.slice(0, 10), stays.at(-1)?.from];
  return (
    status === 'active' &&
    arrivals.some((day) => !!day && daysBetween(day, today) <= DAYS_AS_NEWCOMER)
  );
}

/** The rotations that someone is not in, and the bills that `viewerId` can put them on. */
export function placesFor(
  { flat, chores, bills }: Pick<FlatSnapshot, 'flat' | 'chores' | 'bills'>,
  { userId, viewerId }: { userId: string; viewerId: string },
): { chores: Chore[]; bills: RecurringBill[] } {
  const authority = { userId: viewerId, adminId: flat.adminId };
  return {
    chores: rotatingChores(chores).filter(
      ({ rotation, wheelId }) =>
        !rotation.includes(userId) &&
        // A wheel of everyone takes them in by itself.
        flat.wheels.find(({ id }) => id === wheelId)?.order !== null,
    ),
    bills: bills.filter(
      (bill) =>
        leavesOut(bill, userId) &&
        // Exact amounts must be edited, which is not for the newcomer to do.
        (mayChangeCost(bill, authority) ||
          (userId === viewerId && bill.splitMethod !== 'exact')),
    ),
  };
}
