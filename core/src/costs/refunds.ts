import { dequal } from 'dequal/lite';
import type { Cost } from '../contract/costs.ts';
import type { Expense } from '../contract/entries.ts';
import { unlessRefused } from '../rule-error.ts';
import { everybodyIn, type Books } from './books.ts';
import { withContent } from './cost-edit.ts';
import { costFrom } from './cost-from.ts';
import { inputOf } from './cost.ts';
import { splitOfRefund } from './expense-from.ts';

export interface Resplit {
  before: Expense;
  after: Expense;
}

/** A refund made from an expense takes no weights of its own, so by shares it goes back as that was shared. */
export function goesBackAsShared(refund: Expense): boolean {
  const { splitMethod } = refund.sharedAs ?? refund;
  return !!refund.refundOf && splitMethod === 'shares';
}

/** Those of an expense's refunds that change with its new shares. */
export function refundsFollowing(
  expense: Cost,
  refunds: Expense[],
  books: Books,
): Resplit[] {
  const amountsIn = ({ shares }: Cost): unknown =>
    shares.map(({ userId, shareMinor }) => [userId, shareMinor]);
  return refunds.filter(goesBackAsShared).flatMap((before) => {
    const { kind, date, refundOf } = before;
    const input = { ...inputOf(before), ...splitOfRefund(expense, books) };
    // Its own period or items may not fit the new people.
    const cost = unlessRefused(() =>
      costFrom(input, books, everybodyIn(books)),
    );
    if (!cost || dequal(amountsIn(cost), amountsIn(before))) return [];
    const after = withContent(before, { kind, date, refundOf, ...cost });
    return { before, after };
  });
}
