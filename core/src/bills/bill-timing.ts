import { addDays, addMonths, type Day } from '../calendar/day.ts';
import {
  nextDueDay,
  previousDueDay,
  type Timetable,
} from '../calendar/schedule.ts';
import { formatDay, formatMonth, formatSpan } from '../calendar/wording.ts';
import type { RecurringBill } from '../contract/bills.ts';
import type { CostPeriod } from '../contract/costs.ts';
import { phrase, shown, type Phrase } from '../language/index.ts';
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

export function shownDay(day: Day, today: Day): ReturnType<typeof shown> {
  return shown(day, () => formatDay(day, today));
}

/** Why a bill cannot next be due on that day, or null when it can. */
export function dueDayProblem(
  dueDay: Day,
  postedDays: Day[],
  today: Day,
): Phrase | null {
  if (postedDays.includes(dueDay)) {
    return phrase(
      'dayAlreadyPosted',
      '{day} is already posted. Choose another day, or delete that expense first',
      { day: shownDay(dueDay, today) },
    );
  }
  return dueDay < addMonths(today, -12)
    ? phrase('billStartsTooEarly', 'A bill can start at most a year ago')
    : null;
}

/** What to ask when an edited bill would post again for a period that one of its expenses already pays for. */
export function doublePostingWarning(
  before: BillTiming & Pick<RecurringBill, 'covers'>,
  after: BillTiming & Pick<RecurringBill, 'covers'>,
  { postedDays, today }: { postedDays: Day[]; today: Day },
): Phrase | null {
  const warning = (first: Day, second: Day): Phrase => {
    const [posted, again] = [shownDay(first, today), shownDay(second, today)];
    return before.frequency === 'monthly'
      ? phrase(
          'monthPostedTwice',
          '{month} is already posted, on {posted}. This posts it again on {again}.',
          { month: shown(first, formatMonth), posted, again },
        )
      : phrase(
          'periodPostedTwice',
          'That period is already posted, on {posted}. This posts it again on {again}.',
          { posted, again },
        );
  };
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

/** What to ask when an edited bill's next period would not begin where its last one ended. */
export function coverageWarning(
  before: BillTiming & Pick<RecurringBill, 'covers' | 'lastPostedDay'>,
  after: BillTiming & Pick<RecurringBill, 'covers' | 'status'>,
  { postedDays, today }: { postedDays: Day[]; today: Day },
): Phrase | null {
  const [due, next] = [before, after].map(
    (bill) => periodOf(bill, bill.dueDay)?.from,
  );
  const { lastPostedDay } = before;
  if (!due || !next || !lastPostedDay || after.status === 'ended') return null;
  const daysUntil = (from: Day, end: Day): ReturnType<typeof shown> =>
    shown({ from, to: addDays(end, -1) }, (span) => formatSpan(span, today));
  if (next > due) {
    return phrase('daysUnbilled', '{days} would go unbilled.', {
      days: daysUntil(due, next),
    });
  }
  // A bill that is moved back passes over the days whose expenses stand.
  return next < due &&
    after.dueDay > lastPostedDay &&
    postedDays.includes(lastPostedDay)
    ? phrase('daysBilledTwice', '{days} would be billed twice.', {
        days: daysUntil(next, due),
      })
    : null;
}
