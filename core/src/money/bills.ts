import { addDays, addMonths, weekdayOf, type Day } from '../calendar/day.ts';
import {
  nextDueDay,
  scheduleFrom,
  type Schedule,
} from '../calendar/schedule.ts';
import { formatDay } from '../calendar/wording.ts';
import type { BillEdit, NewBill, RecurringBill } from '../contract/bills.ts';
import { required, RuleError } from '../rule-error.ts';
import {
  costFrom,
  editCost,
  mayChangeCost,
  type Authority,
  type Books,
} from './entry-rules.ts';

/** The part of a bill that its rules read and change. */
export type BillTerms = Omit<
  RecurringBill,
  'id' | 'flatId' | 'createdBy' | 'createdAt'
>;
type Timing = Schedule & { dueDay: Day };

/** The days from the next due day up to `today`, and the due day after them. */
export function dueDaysUntil(
  timing: Timing,
  today: Day,
): { days: Day[]; dueDay: Day } {
  const days: Day[] = [];
  let { dueDay } = timing;
  while (dueDay <= today) {
    days.push(dueDay);
    dueDay = required(nextDueDay(timing, dueDay));
  }
  return { days, dueDay };
}

/** Why a bill cannot next be due on that day, or null when it can. */
export function dueDayProblem(
  dueDay: Day,
  lastPostedDay: Day | null,
  today: Day,
): string | null {
  if (lastPostedDay !== null && dueDay <= lastPostedDay) {
    return `Choose a day after ${formatDay(lastPostedDay, today)}, which is already posted`;
  }
  return dueDay < addMonths(today, -12)
    ? 'A bill can start at most a year ago'
    : null;
}

function checkDueDay(dueDay: Day, lastPostedDay: Day | null, today: Day): void {
  const problem = dueDayProblem(dueDay, lastPostedDay, today);
  if (problem) throw new RuleError('invalid', problem, { field: 'dueDay' });
}

/** An unmoved monthly bill keeps its chosen day, so that the 31st survives an edit in February. */
export function timingFrom(
  input: Pick<Timing, 'frequency' | 'dueDay'> &
    Partial<Pick<Timing, 'interval' | 'weekdays'>>,
  previous?: Timing,
): Timing {
  let { dueDay } = input;
  const schedule = scheduleFrom({ ...input, firstDay: dueDay });
  const { weekdays } = schedule;
  while (weekdays.length > 0 && !weekdays.includes(weekdayOf(dueDay))) {
    dueDay = addDays(dueDay, 1);
  }
  return previous?.dueDay === dueDay &&
    previous.frequency === schedule.frequency
    ? { ...schedule, dueDay, dayOfMonth: previous.dayOfMonth }
    : { ...schedule, dueDay };
}

export function billFrom(input: NewBill, books: Books, today: Day): BillTerms {
  checkDueDay(input.dueDay, null, today);
  return {
    ...costFrom(input, books),
    ...timingFrom(input),
    lastPostedDay: null,
    status: 'active',
  };
}

/** Applies from the next due day on. Saving a bill that waits for review starts it again. */
export function editBill(
  bill: BillTerms,
  edit: BillEdit,
  books: Books,
  today: Day,
): BillTerms {
  const {
    frequency = bill.frequency,
    interval = bill.interval,
    weekdays = bill.weekdays,
    dueDay = bill.dueDay,
  } = edit;
  if (dueDay !== bill.dueDay) checkDueDay(dueDay, bill.lastPostedDay, today);
  return {
    ...editCost(bill, edit, books, []),
    ...timingFrom({ frequency, interval, weekdays, dueDay }, bill),
    lastPostedDay: bill.lastPostedDay,
    status: bill.status === 'review' ? 'active' : bill.status,
  };
}

function checkNotInReview({ status }: BillTerms): void {
  if (status === 'review') {
    throw new RuleError(
      'conflict',
      'Someone on this bill has left. Review who pays and shares it first',
    );
  }
}

export function pauseBill(bill: BillTerms): BillTerms {
  checkNotInReview(bill);
  return { ...bill, status: 'paused' };
}

/** The days that fell in the pause are not posted. */
export function resumeBill(bill: BillTerms, today: Day): BillTerms {
  checkNotInReview(bill);
  if (bill.status === 'active') return bill;
  const { dueDay } = dueDaysUntil(bill, addDays(today, -1));
  return { ...bill, status: 'active', dueDay };
}

/** The days that pass during a review stay due; those of an earlier pause do not. */
export function holdForReview(bill: BillTerms, today: Day): BillTerms {
  const current = bill.status === 'paused' ? resumeBill(bill, today) : bill;
  return { ...current, status: 'review' };
}

export function billsToReview(
  bills: RecurringBill[],
  authority: Authority,
): RecurringBill[] {
  return bills.filter(
    (bill) => bill.status === 'review' && mayChangeCost(bill, authority),
  );
}
