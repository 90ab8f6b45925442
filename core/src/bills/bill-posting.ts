import { daysBetween, type Day } from '../calendar/day.ts';
import { countOf, formatDay } from '../calendar/wording.ts';
import type { BillAnswer } from '../contract/bills.ts';
import type { ExpenseContent } from '../contract/expenses.ts';
import { RuleError } from '../rule-error.ts';
import { expenseOfBill, namesSomeoneGone } from './bill-cost.ts';
import {
  dayAfterDue,
  dueDaysUntil,
  LONGEST_CATCH_UP_DAYS,
} from './bill-timing.ts';
import {
  endIfOver,
  holdForReview,
  type BillSetting,
  type BillTerms,
} from './bill-terms.ts';

export interface BillProgress<Bill> {
  bill: Bill;
  expenses: ExpenseContent[];
  /** Why the bill's due day could not be posted, so that it now waits for review. */
  obstacle?: RuleError;
}

export function isDue({ status, dueDay }: BillTerms, today: Day): boolean {
  return status === 'active' && dueDay <= today;
}

export function asksForAmount(bill: BillTerms, today: Day): boolean {
  return bill.amountMinor === null && isDue(bill, today);
}

/** The next day on which the bill posts or asks, if there is one. */
export function wakingDayOf(bill: BillTerms, today: Day): Day | null {
  if (bill.status !== 'active') return null;
  if (!asksForAmount(bill, today)) return bill.dueDay;
  const { dueDay } = dueDaysUntil(bill, today);
  return dueDay <= (bill.endDay ?? dueDay) ? dueDay : null;
}

function advance<Bill extends BillTerms>(bill: Bill, hasPosted: boolean): Bill {
  const { dueDay, lastPostedDay } = bill;
  const isLatest = hasPosted && dueDay > (lastPostedDay ?? '');
  return endIfOver({
    ...bill,
    dueDay: dayAfterDue(bill, dueDay),
    lastPostedDay: isLatest ? dueDay : lastPostedDay,
  });
}

/** Works through the days that have come, as far as it can. */
export function catchUp<Bill extends BillTerms>(
  unposted: Bill,
  { books, today, postedDays }: BillSetting,
): BillProgress<Bill> {
  const expenses: ExpenseContent[] = [];
  let bill = unposted;
  while (isDue(bill, today)) {
    const { dueDay: date, amountMinor } = bill;
    if (postedDays.includes(date)) {
      bill = advance(bill, false);
      continue;
    }
    if (namesSomeoneGone(bill, books)) {
      const obstacle = new RuleError(
        'invalid',
        'Someone on this bill has left',
      );
      return { bill: holdForReview(bill, 'left'), expenses, obstacle };
    }
    if (amountMinor === null) break;
    try {
      expenses.push(expenseOfBill(bill, { date, amountMinor }, books));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return { bill: holdForReview(bill, 'nobody'), expenses, obstacle: error };
    }
    bill = advance(bill, true);
  }
  return { bill, expenses };
}

/** With nobody there to ask, a long gap waits for the bill's review. */
export function catchUpUnasked<Bill extends BillTerms>(
  unposted: Bill,
  setting: BillSetting,
): BillProgress<Bill> {
  const { today } = setting;
  if (
    isDue(unposted, today) &&
    unposted.amountMinor !== null &&
    daysBetween(unposted.dueDay, today) > LONGEST_CATCH_UP_DAYS
  ) {
    return { bill: holdForReview(unposted, 'behind'), expenses: [] };
  }
  return catchUp(unposted, setting);
}

/** What to ask before a review posts days that may have fallen in a pause. */
export function backlogWarning(
  before: BillTerms,
  after: BillTerms,
  setting: BillSetting,
): string | null {
  if (before.review?.wasPaused !== null) return null;
  const { expenses } = catchUp(after, setting);
  const [first] = expenses;
  return first
    ? `This posts ${countOf(expenses.length, 'expense')}, from ${formatDay(first.date, setting.today)}. If the bill was paused then, cancel and choose a later next day.`
    : null;
}

export function answerBill<Bill extends BillTerms>(
  bill: Bill,
  { dueDay: date, amountMinor }: BillAnswer,
  { books, today }: Omit<BillSetting, 'postedDays'>,
): BillProgress<Bill> {
  if (!asksForAmount(bill, today) || bill.dueDay !== date) {
    throw new RuleError(
      'conflict',
      'This bill is not waiting for an amount for that day. It may have been answered already',
    );
  }
  return {
    bill: advance(bill, amountMinor !== null),
    expenses:
      amountMinor === null
        ? []
        : [expenseOfBill(bill, { date, amountMinor }, books)],
  };
}
