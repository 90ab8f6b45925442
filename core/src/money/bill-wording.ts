import { describeSchedule } from '../calendar/wording.ts';
import type {
  BillCover,
  BillReview,
  RecurringBill,
} from '../contract/bills.ts';
import type { Share } from '../contract/ledger.ts';
import { LONGEST_CATCH_UP_DAYS } from './bill-timing.ts';

export const REVIEW_CAUSES: Record<BillReview['reason'], string> = {
  left: 'Someone on it has left',
  behind: `It fell more than ${LONGEST_CATCH_UP_DAYS} days behind`,
  nobody: 'Nobody was there to share it',
};

/** "the period before, by days at home" */
export function describeCover({ side, count }: BillCover): string {
  return `the period ${side}, by days ${count === 'home' ? 'at home' : 'lived here'}`;
}

/** What an edit of a bill is told by. */
export type BillFacts = Pick<
  RecurringBill,
  'description' | 'amountMinor' | 'covers' | 'dueDay' | 'endDay'
> & { payerIds: string[]; shares: Share[]; schedule: string };

export function billFactsOf(bill: RecurringBill): BillFacts {
  const { description, amountMinor, covers, dueDay, endDay, shares } = bill;
  return {
    description,
    amountMinor,
    payerIds: bill.payers?.map(({ userId }) => userId) ?? [bill.payerId],
    shares,
    covers,
    schedule: describeSchedule(bill),
    dueDay,
    endDay,
  };
}
