import { describeSchedule } from '../calendar/wording.ts';
import type {
  BillCover,
  BillReview,
  RecurringBill,
} from '../contract/bills.ts';
import type { Share } from '../contract/costs.ts';
import { payerIdsOf } from './bill-cost.ts';
import { LONGEST_CATCH_UP_DAYS } from './bill-timing.ts';
import { COUNT_NAMES } from '../costs/changes.ts';

export const REVIEW_CAUSES: Record<BillReview['reason'], string> = {
  left: 'Someone on it has left',
  behind: `It fell more than ${LONGEST_CATCH_UP_DAYS} days behind`,
  nobody: 'Nobody was there to share it',
};

/** "the period before, by days at home" */
export function describeCover({ side, count }: BillCover): string {
  return `the period ${side}, by ${COUNT_NAMES[count]}`;
}

/** What an edit of a bill is told by. Weights are as they were typed. */
export type BillFacts = Pick<
  RecurringBill,
  'description' | 'amountMinor' | 'everyone' | 'covers' | 'dueDay' | 'endDay'
> & { payerIds: string[]; shares: Share[]; schedule: string };

export function billFactsOf(bill: RecurringBill): BillFacts {
  const { description, amountMinor, everyone, covers, dueDay, endDay } = bill;
  const scale = 10 ** (bill.weightDecimals ?? 0);
  return {
    description,
    amountMinor,
    payerIds: payerIdsOf(bill),
    everyone,
    shares: bill.shares.map((share) =>
      share.weight ? { ...share, weight: share.weight / scale } : share,
    ),
    covers,
    schedule: describeSchedule(bill),
    dueDay,
    endDay,
  };
}
