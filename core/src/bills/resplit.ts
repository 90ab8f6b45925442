import type { BillCost } from '../contract/bills.ts';
import type { Expense } from '../contract/entries.ts';
import type { ResplitOffer } from '../contract/offers.ts';
import { RuleError } from '../rule-error.ts';
import { billInputOf } from './bill-cost.ts';
import { editExpense } from '../costs/cost-edit.ts';
import type { Books } from '../costs/cost-from.ts';
import { inputOf } from '../costs/cost.ts';
import { residentsDuring, withWeightsFrom } from '../costs/residents.ts';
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
  const input = inputOf(expense);
  const { participants } = input;
  const residents = billForEveryone
    ? residentsDuring(
        period,
        withWeightsFrom(input, billInputOf(billForEveryone)),
        books.people,
      )
    : [];
  const newcomers = residents.filter(({ userId }) =>
    participants.every((known) => known.userId !== userId),
  );
  const edit =
    newcomers.length > 0
      ? { period, participants: [...participants, ...newcomers] }
      : { period };
  try {
    const { shares } = editExpense(expense, edit, books);
    const offer = { expense, shares, edit };
    return shareDifferences(offer).length > 0 ? offer : null;
  } catch (error) {
    // Nobody has a day in it any more, so there is nothing to offer.
    if (error instanceof RuleError) return null;
    throw error;
  }
}
