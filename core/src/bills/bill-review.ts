import type { Timetable } from '../calendar/schedule.ts';
import type { BillReview, RecurringBill } from '../contract/bills.ts';
import { shownPeople, type Books } from '../costs/books.ts';
import { residentsOf } from '../costs/residents.ts';
import { phrase } from '../language/index.ts';
import { peopleToHouse } from '../rooms/occupancy.ts';
import { RuleError } from '../rule-error.ts';
import { periodOf } from './bill-timing.ts';

type Held = Pick<RecurringBill, 'status' | 'review'>;
type Shared = Timetable &
  Pick<
    RecurringBill,
    'covers' | 'everyone' | 'byRoom' | 'splitMethod' | 'shares'
  >;

/** Residents whose part of a bill would be a guess. */
export interface Unplaced {
  reason: 'weight' | 'room';
  userIds: string[];
}

export function staysPaused({ status, review }: Partial<Held>): boolean {
  return review?.wasPaused ?? status === 'paused';
}

/** The days that pass during a review stay due, unless the bill was paused. */
export function holdForReview<Bill extends Held>(
  bill: Bill,
  reason: BillReview['reason'],
  userIds?: string[],
): Bill {
  if (bill.status === 'ended') return bill;
  const { wasPaused = bill.status === 'paused' } = bill.review ?? {};
  return {
    ...bill,
    status: 'review',
    review: { reason, wasPaused, ...(userIds && { userIds }) },
  };
}

/** Those with no weight, or with no room while one is empty, on the days that the bill is next for. */
export function unplacedOn(bill: Shared, books: Books): Unplaced | null {
  const { dueDay: date, everyone, byRoom, splitMethod, shares } = bill;
  if (!byRoom && !(everyone && splitMethod === 'shares')) return null;
  const period = periodOf(bill, date);
  const userIds =
    byRoom && period
      ? peopleToHouse(books, period)
      : residentsOf({ date, period }, books.people).filter((id) =>
          shares.every(({ userId }) => userId !== id),
        );
  return userIds.length > 0
    ? { reason: byRoom ? 'room' : 'weight', userIds }
    : null;
}

export function refusalToGuess(
  { reason, userIds }: Unplaced,
  books: Books,
): RuleError {
  const people = shownPeople(userIds, books);
  return new RuleError(
    'invalid',
    reason === 'room'
      ? phrase(
          'roomNotChosen',
          'A room is empty, and none is chosen for {people}. Choose it first',
          { people },
        )
      : phrase(
          'weightMissing',
          'A split by shares needs a weight for {people}',
          { people },
        ),
    { field: reason === 'room' ? 'byRoom' : 'participants' },
  );
}

/**
 * A running bill waits as soon as its next posting would be a guess, and not only on its due day. It runs again by itself
 * once the room is chosen, or nobody is left whose weight it waited for. Gives the same bill when neither applies.
 */
export function heldWhileUnplaced<Bill extends Held & Shared>(
  bill: Bill,
  books: Books,
): Bill {
  const { reason, userIds = [] } = bill.review ?? {};
  if (bill.status !== 'active' && reason !== 'room' && reason !== 'weight') {
    return bill;
  }
  const unplaced = unplacedOn(bill, books);
  if (unplaced) {
    return unplaced.userIds.join() === userIds.join()
      ? bill
      : holdForReview(bill, unplaced.reason, unplaced.userIds);
  }
  const isAwaited = ({ userId, stays }: Books['people'][number]): boolean =>
    userIds.includes(userId) &&
    stays.length > 0 &&
    bill.shares.every((share) => share.userId !== userId);
  if (!reason || (reason === 'weight' && books.people.some(isAwaited))) {
    return bill;
  }
  return {
    ...bill,
    status: staysPaused(bill) ? 'paused' : 'active',
    review: null,
  };
}
