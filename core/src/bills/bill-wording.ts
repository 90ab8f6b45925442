import { scheduleOf } from '../calendar/schedule.ts';
import type { BillReview, RecurringBill } from '../contract/bills.ts';
import type { CostFacts } from '../costs/changes.ts';
import { msg } from '../language/index.ts';
import { billInputOf } from './bill-cost.ts';

export const REVIEW_CAUSES: Record<BillReview['reason'], string> = {
  left: msg('Someone on it has left'),
  behind: msg('It fell more than 35 days behind'),
  nobody: msg('Nobody was there to share it'),
  weight: msg('Someone who lives here has no shares in it'),
  room: msg('A room is empty, and someone who lives here has none'),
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
