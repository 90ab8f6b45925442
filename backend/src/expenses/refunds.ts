import {
  formatMoney,
  isSpending,
  phrase,
  plainMoneyFormat,
  RuleError,
  shown,
  sumOf,
  withoutUnused,
  type Expense,
} from '@flatmate/core';
import { findEntry, replaceEntry } from '../db/queries/entries.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found, needsConfirmation } from '../write/refusals.ts';

/** They travel with their expense in every sync. */
const MOST_REFUNDS = 20;

export async function findExpense(
  { db, flat }: FlatChange,
  id: string,
): Promise<Expense> {
  const entry = await findEntry(db, { flat, id });
  return found(entry?.kind === 'settlement' ? null : entry, 'expense');
}

export async function expenseToRefund(
  change: FlatChange,
  id: string,
): Promise<Expense> {
  const expense = await findExpense(change, id);
  if (!isSpending(expense)) {
    throw new RuleError(
      'conflict',
      phrase(
        'notRefundable',
        'A refund can only be made from an expense that still counts',
      ),
      { field: 'refundOf' },
    );
  }
  if ((expense.refundIds?.length ?? 0) >= MOST_REFUNDS) {
    throw new RuleError(
      'conflict',
      phrase('tooManyRefunds', 'An expense can have at most {most} refunds', {
        most: MOST_REFUNDS,
      }),
    );
  }
  return expense;
}

/** Asks before more comes back than was spent, which is usually a slip or a refund recorded twice. */
export async function confirmRefundSize(
  change: FlatChange,
  refund: Expense,
): Promise<void> {
  if (!refund.refundOf) return;
  const { amountMinor, refundIds = [] } = await findExpense(
    change,
    refund.refundOf,
  );
  const others = await Promise.all(
    refundIds
      .filter((id) => id !== refund.id)
      .map((id) => findExpense(change, id)),
  );
  const totalMinor = sumOf(
    [refund, ...others].map((entry) => entry.amountMinor),
  );
  if (totalMinor <= amountMinor) return;
  const money = (minor: number): string =>
    formatMoney(minor, plainMoneyFormat(change.flat));
  throw needsConfirmation(
    phrase(
      'refundsExceedExpense',
      'This brings the refunds to {total}, and the expense was only {amount}.',
      {
        total: shown(totalMinor, money),
        amount: shown(amountMinor, money),
      },
    ),
  );
}

/** Lists a new refund on its expense, or takes a deleted one off. */
export async function relinkRefund(
  change: FlatChange,
  { id, refundOf, deletedAt }: Expense,
): Promise<void> {
  if (!refundOf) return;
  const { refundIds: listed = [], ...expense } = await findExpense(
    change,
    refundOf,
  );
  const refundIds = deletedAt
    ? listed.filter((known) => known !== id)
    : [...listed, id];
  await replaceEntry(
    change.db,
    withoutUnused({
      ...expense,
      refundIds: refundIds.length > 0 ? refundIds : undefined,
    }),
  );
}
