import { addDays, addMonths, type Day } from '../calendar/day.ts';
import {
  nextDueDay,
  previousDueDay,
  type Timetable,
} from '../calendar/schedule.ts';
import { formatDay, formatMonth } from '../calendar/wording.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { CostPeriod } from '../contract/costs.ts';
import { required } from '../rule-error.ts';

/** A longer gap is as likely to be a wrong clock as downtime. */
export const LONGEST_CATCH_UP_DAYS = 35;

export type BillTiming = Timetable & Pick<RecurringBill, 'endDay'>;

export function dayAfterDue(timing: Timetable, day: Day): Day {
  return required(nextDueDay(timing, day));
}

/** The days from the next due day up to `last` or the bill's end, and the due day after them. */
export function dueDaysUntil(
  timing: BillTiming,
  last: Day,
): { days: Day[]; dueDay: Day } {
  const days: Day[] = [];
  let { dueDay } = timing;
  while (dueDay <= last && dueDay <= (timing.endDay ?? last)) {
    days.push(dueDay);
    dueDay = dayAfterDue(timing, dueDay);
  }
  return { days, dueDay };
}

/** The days that the expense of a due day is for. */
export function periodOf(
  bill: Timetable & Pick<RecurringBill, 'covers'>,
  day: Day,
): CostPeriod | undefined {
  if (!bill.covers) return undefined;
  const { side, count } = bill.covers;
  const [from, next] =
    side === 'after'
      ? [day, dayAfterDue(bill, day)]
      : [required(previousDueDay(bill, day)), day];
  return { from, to: addDays(next, -1), count };
}

/** Why a bill cannot next be due on that day, or null when it can. */
export function dueDayProblem(
  dueDay: Day,
  postedDays: Day[],
  today: Day,
): string | null {
  if (postedDays.includes(dueDay)) {
    return `${formatDay(dueDay, today)} is already posted. Choose another day, or delete that expense first`;
  }
  return dueDay < addMonths(today, -12)
    ? 'A bill can start at most a year ago'
    : null;
}

/** What to ask when an edited bill would post again for a period that one of its expenses already pays for. */
export function doublePostingWarning(
  before: BillTiming & Pick<RecurringBill, 'covers'>,
  after: BillTiming & Pick<RecurringBill, 'covers'>,
  { postedDays, today }: { postedDays: Day[]; today: Day },
): string | null {
  const warning = (posted: Day, again: Day): string =>
    `${before.frequency === 'monthly' ? formatMonth(posted) : 'That period'} is already posted, on ${formatDay(posted, today)}. This posts it again on ${formatDay(again, today)}.`;
  if (before.covers?.side === 'after' && after.covers?.side === 'before') {
    const { from } = required(periodOf(after, after.dueDay));
    const posted = postedDays.find((day) => dayAfterDue(before, day) > from);
    if (posted) return warning(posted, after.dueDay);
  }
  if (after.dueDay === before.dueDay) return null;
  for (const posted of postedDays) {
    const lastPaidFor = addDays(dayAfterDue(before, posted), -1);
    const again = dueDaysUntil(after, lastPaidFor).days.find(
      (day) => day > posted && !postedDays.includes(day),
    );
    if (again) return warning(posted, again);
  }
  return null;
}
