import type { Day } from '../calendar/index.ts';
import type { Chore } from '../contract/chores.ts';
import { isAwayOn, type Household } from './household.ts';

/** Where a rotation stands. */
export type Seat = Pick<Chore, 'rotationIndex' | 'assigneeId' | 'swap'>;
type Order = readonly string[];

export const EMPTY_SEAT: Seat = {
  rotationIndex: 0,
  assigneeId: null,
  swap: null,
};

export function seatOf(order: Order, userId: string): Seat {
  return {
    rotationIndex: order.indexOf(userId),
    assigneeId: userId,
    swap: null,
  };
}

/** One place on. A swap's giver sits in the taker's place, and leaving that place ends the swap. */
function nextSeat(order: Order, { rotationIndex, swap }: Seat): Seat {
  const nextIndex = (rotationIndex + 1) % order.length;
  const ownerId = order[nextIndex] ?? null;
  if (swap === null || order[rotationIndex] === swap.takerId) {
    return { rotationIndex: nextIndex, assigneeId: ownerId, swap: null };
  }
  return {
    rotationIndex: nextIndex,
    assigneeId: ownerId === swap.takerId ? swap.giverId : ownerId,
    swap: { ...swap, stage: 'owed' },
  };
}

/** The first seat from `seat` on whose holder is home on `day`; failing that, the first one back. */
export function firstSeatAtHome(
  order: Order,
  seat: Seat,
  day: Day,
  household: Household,
): Seat {
  const lastDayAway = ({ assigneeId }: Seat): Day =>
    household.members.get(assigneeId ?? '')?.to ?? day;
  let firstBack = seat;
  let candidate = seat;
  // An open swap can keep its taker out of a whole round, so look at two.
  for (let step = 0; step < 2 * order.length; step += 1) {
    if (!isAwayOn(household, candidate.assigneeId, day)) return candidate;
    if (lastDayAway(candidate) < lastDayAway(firstBack)) firstBack = candidate;
    candidate = nextSeat(order, candidate);
  }
  return firstBack;
}

/** Who has the turn after `seat`, when that turn is due on `day`. */
export function seatAfter(
  order: Order,
  seat: Seat,
  day: Day,
  household: Household,
): Seat {
  return firstSeatAtHome(order, nextSeat(order, seat), day, household);
}

/** The seat in the order that remains once `userId` is out of it. */
export function seatWithout(order: Order, seat: Seat, userId: string): Seat {
  const remaining = order.filter((id) => id !== userId);
  if (remaining.length === 0) return EMPTY_SEAT;

  const ownerId = order[seat.rotationIndex] ?? userId;
  const cancelsSwap =
    seat.swap?.giverId === userId || seat.swap?.takerId === userId;
  const standing = cancelsSwap ? seatOf(order, ownerId) : seat;
  const { rotationIndex, assigneeId, swap } =
    ownerId === userId ? nextSeat(order, standing) : standing;
  return {
    rotationIndex: remaining.indexOf(order[rotationIndex] ?? ''),
    assigneeId,
    swap,
  };
}

/** The seat in an edited order: the assignee stays, or else the next in line who is still in it. */
export function seatInNewOrder(
  oldOrder: Order,
  seat: Seat,
  newOrder: Order,
): Seat {
  const stays = (id: string | null): id is string =>
    id !== null && newOrder.includes(id);
  const isReordered =
    oldOrder.filter(stays).join() !==
    newOrder.filter((id) => oldOrder.includes(id)).join();
  const keepsSwap =
    seat.swap !== null &&
    !isReordered &&
    stays(seat.swap.giverId) &&
    stays(seat.swap.takerId);
  if (!keepsSwap && stays(seat.assigneeId)) {
    return seatOf(newOrder, seat.assigneeId);
  }

  let order = oldOrder;
  let standing = seat;
  for (const removedId of oldOrder.filter((id) => !newOrder.includes(id))) {
    standing = seatWithout(order, standing, removedId);
    order = order.filter((id) => id !== removedId);
  }
  const ownerId = order[standing.rotationIndex];
  if (ownerId === undefined) return seatOf(newOrder, newOrder[0] ?? '');
  return keepsSwap
    ? {
        rotationIndex: newOrder.indexOf(ownerId),
        assigneeId: standing.assigneeId,
        swap: standing.swap,
      }
    : seatOf(newOrder, ownerId);
}
