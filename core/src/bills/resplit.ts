import type { BillCost } from '../contract/bills.ts';
import type { Expense } from '../contract/entries.ts';
import type { ResplitOffer } from '../contract/offers.ts';
import { RuleError } from '../rule-error.ts';
import { billInputOf } from './bill-cost.ts';
import type { Books } from '../costs/books.ts';
import { inputOf } from '../costs/cost.ts';
import { joinersOf, recountExpense } from '../costs/recount.ts';
import { shareOf } from '../ledger/statement.ts';

/** What each person's share would gain or lose, for those whose share moves. */
export function shareDifferences({
  expense,
  shares,
}: Omit<ResplitOffer, 'edit'>): { userId: string; changeMinor: number }[] {
  return shares
    .map(({ userId, shareMinor }) => ({
      userId,
      changeMinor: shareMinor - shareOf(expense, userId),
    }))
    .filter(({ changeMinor }) => changeMinor !== 0);
}

/**
 * The edit that would count an expense's days afresh, or null when no share would move. One that a bill posted for
 * everyone who lives here also takes in whoever has since turned out to have days in it.
 */
export function resplitOf(
  expense: Expense,
  books: Books,
  billForEveryone?: BillCost,
): ResplitOffer | null {
  const { period, splitMethod, deletedAt } = expense;
  if (!period || splitMethod === 'exact' || deletedAt) return null;
  const joiners =
    billForEveryone &&
    joinersOf(inputOf(expense), billInputOf(billForEveryone));
  try {
    const recounted = recountExpense(expense, books, { joiners });
    const { shares } = recounted;
    const { everyone, participants, weightDecimals } = inputOf(recounted);
    const edit =
      everyone && splitMethod === 'shares'
        ? { period, everyone, participants, weightDecimals }
        : { period };
    const offer = { expense, shares, edit };
    return shareDifferences(offer).length > 0 ? offer : null;
  } catch (error) {
    // Nobody has a day in it any more, so there is nothing to offer.
    if (error instanceof RuleError) return null;
    throw error;
  }
}
