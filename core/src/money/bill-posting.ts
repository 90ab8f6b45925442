import { daysBetween, type Day } from '../calendar/day.ts';
import type { BillAnswer, BillReview } from '../contract/bills.ts';
import type { ExpenseContent } from '../contract/ledger.ts';
import { RuleError } from '../rule-error.ts';
import { expenseOfBill, peopleOnBill } from './bill-cost.ts';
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
import { findPerson, type Books } from './cost-from.ts';

export interface BillProgress<Bill> {
  bill: Bill;
  expenses: ExpenseContent[];
  /** Why the bill's due day could not be posted. */
  obstacle?: { reason: BillReview['reason']; error: RuleError };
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

/** By the last day and not the status, which follows only at midnight: rent on the 1st must not race it. */
function namesSomeoneGoneBy(bill: BillTerms, day: Day, books: Books): boolean {
  return peopleOnBill(bill).some((userId) => {
    const { status, stays = [] } = findPerson(books.people, userId);
    const lastDay = stays.at(-1)?.to;
    return lastDay ? lastDay < day : status === 'left';
  });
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
    if (amountMinor === null) break;
    if (namesSomeoneGoneBy(bill, date, books)) {
      const error = new RuleError('invalid', 'Someone on this bill has left');
      return { bill, expenses, obstacle: { reason: 'left', error } };
    }
    try {
      expenses.push(expenseOfBill(bill, { date, amountMinor }, books));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      return { bill, expenses, obstacle: { reason: 'nobody', error } };
    }
    bill = advance(bill, true);
  }
  return { bill, expenses };
}

/** With nobody there to ask, whatever is doubtful waits for the bill's review. */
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
  const { bill, expenses, obstacle } = catchUp(unposted, setting);
  return {
    bill: obstacle ? holdForReview(bill, obstacle.reason) : bill,
    expenses,
  };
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
