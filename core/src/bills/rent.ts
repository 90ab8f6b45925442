import { addDays, type Day } from '../calendar/day.ts';
import { previousDueDay } from '../calendar/schedule.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { DaySpan } from '../contract/costs.ts';
import type { Difference } from '../contract/offers.ts';
import type { PlannedDays, Room } from '../contract/rooms.ts';
import type { Books } from '../costs/books.ts';
import { residentsOf } from '../costs/residents.ts';
import { divide } from '../costs/split.ts';
import { reversed, sumDifferences } from '../offers/differences.ts';
import {
  occupancyOf,
  peopleToHouse,
  portionsByRoom,
  sharersByRoom,
  type Housing,
} from '../rooms/occupancy.ts';
import { withPlannedDays } from '../rooms/planned-days.ts';
import { required, unlessRefused } from '../rule-error.ts';
import { dayAfterDue } from './bill-timing.ts';

const DAYS_OF_NOTICE = 45;
/** A room that is still empty then is told as empty for good. */
const DAYS_LOOKED_AHEAD = 180;

/** What each person pays, in join order. */
type Rents = Map<string, number>;

/** The flat's largest bill by room, or without one, its largest bill. */
export function rentBillOf(bills: RecurringBill[]): RecurringBill | undefined {
  const running = bills
    .filter(
      (bill) =>
        bill.status !== 'ended' &&
        bill.amountMinor !== null &&
        bill.kind === 'expense',
    )
    .sort((a, b) => (b.amountMinor ?? 0) - (a.amountMinor ?? 0));
  return running.find(({ byRoom }) => byRoom) ?? running[0];
}

function rentsBy(
  { amountMinor }: RecurringBill,
  userIds: string[],
  portions: bigint[],
): Rents {
  return new Map(
    divide(amountMinor ?? 0, userIds, portions).map(
      ({ userId, flooredMinor, extraMinor }) => [
        userId,
        flooredMinor + extraMinor,
      ],
    ),
  );
}

function rentsByRoom(
  bill: RecurringBill,
  housing: Housing,
  period: DaySpan,
): Rents {
  const sharers = sharersByRoom(housing, period);
  return rentsBy(
    bill,
    sharers.map(({ userId }) => userId),
    portionsByRoom(sharers, housing.rooms ?? []),
  );
}

/** One posting of the bill, if every day of it were like this one. Null when it would wait for a review. */
export function rentsOn(
  bill: RecurringBill,
  housing: Housing,
  date: Day,
): Rents | null {
  const { byRoom, everyone, splitMethod, shares } = bill;
  if (byRoom) {
    const period = { from: date, to: date };
    return peopleToHouse(housing, period).length > 0
      ? null
      : rentsByRoom(bill, housing, period);
  }
  const shareOf = (id: string) => shares.find(({ userId }) => userId === id);
  const userIds = residentsOf({ date }, housing.people).filter(
    (id) => everyone || shareOf(id),
  );
  if (splitMethod === 'exact') {
    return userIds.length < shares.length
      ? null
      : new Map(shares.map(({ userId, shareMinor }) => [userId, shareMinor]));
  }
  const weights = userIds.map((id) =>
    splitMethod === 'equal' ? 1 : (shareOf(id)?.weight ?? 0),
  );
  return weights.includes(0)
    ? null
    : rentsBy(bill, userIds, weights.map(BigInt));
}

/** Everyone's rent on a day before a planned move and on one after it. There is none for days that would be refused. */
export function rentsAround(
  bill: RecurringBill,
  { people, rooms }: Omit<Books, 'format'>,
  {
    changes,
    days,
    today,
  }: { changes: PlannedDays[]; days: [Day, Day]; today: Day },
): { userId: string; before: number | null; after: number | null }[] {
  const planned = unlessRefused(() => withPlannedDays(people, changes, today));
  if (!planned) return [];
  const rents = days.map((day) =>
    rentsOn(bill, { people: planned, rooms }, day),
  );
  const userIds = new Set(
    days.flatMap((date) => residentsOf({ date }, planned)),
  );
  return [...userIds].map((userId) => {
    const [before = null, after = null] = rents.map(
      (known) => known && (known.get(userId) ?? 0),
    );
    return { userId, before, after };
  });
}

export interface Vacancy {
  room: Room;
  from: Day;
  /** Null when nobody is coming. */
  to: Day | null;
  /** What it adds to each person's rent: in all, or with no end, on each posting. */
  extras: Difference[];
}

/** From due day to due day, those that any of these days lie in. */
function periodsOver(bill: RecurringBill, span: DaySpan): DaySpan[] {
  let from = bill.dueDay;
  while (from > span.from) from = required(previousDueDay(bill, from));
  const periods: DaySpan[] = [];
  while (from <= span.to) {
    const next = dayAfterDue(bill, from);
    if (next > span.from) periods.push({ from, to: addDays(next, -1) });
    from = next;
  }
  return periods;
}

function extrasOf(
  bill: RecurringBill,
  housing: Housing,
  { room, from, to }: Omit<Vacancy, 'extras'>,
): Difference[] {
  const standIn = {
    userId: '',
    stays: [{ from, to }],
    absences: [],
    rooms: [{ from: null, roomId: room.id }],
  };
  const filled = { ...housing, people: [...housing.people, standIn] };
  const periods = to ? periodsOver(bill, { from, to }) : [{ from, to: from }];
  const paidIn = (flat: Housing): Difference[] =>
    periods
      .flatMap((period) => [...rentsByRoom(bill, flat, period)])
      .map(([userId, changeMinor]) => ({ userId, changeMinor }));
  return sumDifferences([
    ...paidIn(housing),
    ...reversed(paidIn(filled)),
  ]).filter(({ changeMinor }) => changeMinor > 0);
}

/** The rooms that will be empty from today or soon after. */
export function vacanciesOf(
  bill: RecurringBill,
  housing: Housing,
  today: Day,
): Vacancy[] {
  if (!bill.byRoom) return [];
  const horizon = addDays(today, DAYS_LOOKED_AHEAD);
  const spans: (DaySpan & { room: Room })[] = [];
  for (const { from, to, emptyRooms } of occupancyOf(housing, {
    from: addDays(today, -1),
    to: horizon,
  })) {
    for (const room of emptyRooms) {
      const begun = spans.find(
        (span) => span.room === room && addDays(span.to, 1) === from,
      );
      if (begun) begun.to = to;
      else spans.push({ room, from, to });
    }
  }
  return spans
    .filter(
      ({ from }) => today <= from && from <= addDays(today, DAYS_OF_NOTICE),
    )
    .map((span) => ({ ...span, to: span.to === horizon ? null : span.to }))
    .map((vacancy) => ({
      ...vacancy,
      extras: extrasOf(bill, housing, vacancy),
    }));
}
