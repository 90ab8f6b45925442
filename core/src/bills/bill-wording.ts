import { scheduleOf } from '../calendar/schedule.ts';
import type { BillReview, RecurringBill } from '../contract/bills.ts';
import type { CostFacts } from '../costs/changes.ts';
import { billInputOf } from './bill-cost.ts';
import { LONGEST_CATCH_UP_DAYS } from './bill-timing.ts';

export const REVIEW_CAUSES: Record<BillReview['reason'], string> = {
  left: 'Someone on it has left',
  behind: `It fell more than ${LONGEST_CATCH_UP_DAYS} days behind`,
  nobody: 'Nobody was there to share it',
};

/** What an edit of a bill is told by. */
export function billFactsOf(bill: RecurringBill): CostFacts {
  const { shares, covers, dueDay, endDay } = bill;
  return {
    ...(billInputOf(bill) as CostFacts),
    ...{ shares, covers, dueDay, endDay },
    schedule: scheduleOf(bill),
  };
}
