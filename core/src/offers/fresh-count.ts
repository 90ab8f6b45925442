import type { RecurringBill } from '../contract/bills.ts';
import type { Share } from '../contract/costs.ts';
import type { Expense } from '../contract/entries.ts';
import type { ExpenseContent, ExpenseEdit } from '../contract/expenses.ts';
import type { Difference, ResplitOffer } from '../contract/offers.ts';
import type { Books } from '../costs/books.ts';
import {
  inputOf,
  participantsOf,
  signOf,
  withoutUnused,
} from '../costs/cost.ts';
import { recountExpense } from '../costs/recount.ts';
import {
  goesBackAsShared,
  refundsFollowing,
  type Resplit,
} from '../costs/refunds.ts';
import { residentsOf } from '../costs/residents.ts';
import { peopleToHouse } from '../rooms/occupancy.ts';
import { unlessRefused } from '../rule-error.ts';
import { sumDifferences } from './differences.ts';
import { joinersFrom, type Roster } from './roster.ts';

/** All that a flat's entries are counted by. */
export interface Counting {
  books: Books;
  bills: RecurringBill[];
  /** By bill, stopped ones included. */
  rosters: Record<string, Roster>;
  closedPotIds: string[];
}

export interface Refunded {
  expense: Expense;
  /** Those that were made from it. */
  refunds: Expense[];
}

/** An entry as it would be split today, when that moves a share. */
export interface FreshCount {
  content: ExpenseContent;
  refunds: Resplit[];
  /** Those of its refunds included. */
  differences: Difference[];
  /** False when it rests on something that nobody has said. */
  isCertain: boolean;
}

export function shareDifferences({
  expense,
  shares,
}: Pick<ResplitOffer, 'expense' | 'shares'>): Difference[] {
  const signed = (list: Share[], sign: number): Difference[] =>
    list.map(({ userId, shareMinor }) => ({
      userId,
      changeMinor: sign * signOf(expense.kind) * shareMinor,
    }));
  return sumDifferences([...signed(expense.shares, -1), ...signed(shares, 1)]);
}

function dependsOnDays({
  period,
  splitMethod,
  everyone,
  billId,
}: Expense): boolean {
  return period ? splitMethod !== 'exact' : !!everyone && billId !== null;
}

/** Whether a fresh count could ever find anything. */
export function isRecountable({ period, billId, sharedAs }: Expense): boolean {
  return !!(period ?? billId ?? sharedAs);
}

/** With the split that a merge turned into exact amounts. */
function asItWasShared(expense: Expense): Expense {
  const shared = { ...expense, ...expense.sharedAs };
  return dependsOnDays(shared) ? shared : { ...shared, everyone: undefined };
}

function unweighedIn(
  expense: Expense,
  { books: { people }, rosters }: Counting,
): string[] {
  if (!expense.everyone || expense.splitMethod !== 'shares') return [];
  const weighed = [
    ...participantsOf(expense),
    ...joinersFrom(rosters[expense.billId ?? ''] ?? [], expense, people),
  ];
  return residentsOf(expense, people).filter((id) =>
    weighed.every(({ userId }) => userId !== id),
  );
}

function runningBillOf(
  { billId }: Expense,
  { bills }: Counting,
): RecurringBill | undefined {
  return bills.find(({ id, status }) => id === billId && status !== 'ended');
}

/** The residents whose weights an entry's bill has yet to give. Until its review the entry stays as it is. */
export function weightsAwaited(expense: Expense, counting: Counting): string[] {
  const bill = runningBillOf(expense, counting);
  return bill?.everyone && bill.splitMethod === 'shares' && !expense.deletedAt
    ? unweighedIn(asItWasShared(expense), counting)
    : [];
}

/** For when no review will give the missing weights: as its bill splits now, or else among those who have one. */
function withoutWeights(expense: Expense, bill?: RecurringBill): Expense {
  if (bill?.everyone) return { ...expense, splitMethod: 'equal' };
  return {
    ...expense,
    everyone: undefined,
    byRoom: expense.period && bill?.byRoom,
  };
}

export function freshCountOf(
  { expense, refunds }: Refunded,
  counting: Counting,
): FreshCount | null {
  const { books, rosters, closedPotIds } = counting;
  const { deletedAt, potId = '', billId, period } = expense;
  const shared = asItWasShared(expense);
  if (
    deletedAt ||
    shared.splitMethod === 'exact' ||
    (goesBackAsShared(expense) && !period) ||
    closedPotIds.includes(potId)
  ) {
    return null;
  }
  const lacksWeights = unweighedIn(shared, counting).length > 0;
  if (lacksWeights && weightsAwaited(expense, counting).length > 0) return null;
  const joiners = joinersFrom(
    rosters[billId ?? ''] ?? [],
    shared,
    books.people,
  );
  if (!dependsOnDays(shared) && !expense.sharedAs && joiners.length === 0) {
    return null;
  }

  // Once nobody has a day in it, there is nothing to offer.
  return unlessRefused(() => {
    const counted = lacksWeights
      ? withoutWeights(shared, runningBillOf(expense, counting))
      : shared;
    const content = recountExpense(counted, books, { joiners });
    const own = shareDifferences({ expense, shares: content.shares });
    if (own.length === 0) return null;
    const following = refundsFollowing(content, refunds, books);
    const ofRefunds = following.flatMap(({ before, after }) =>
      shareDifferences({ expense: before, shares: after.shares }),
    );
    const lacksRooms =
      period &&
      content.byRoom &&
      peopleToHouse({ ...books, rooms: content.rooms }, period).length > 0;
    return {
      content,
      refunds: following,
      differences: sumDifferences([...own, ...ofRefunds]),
      isCertain: !lacksWeights && !lacksRooms,
    };
  });
}

function editTo(content: ExpenseContent): ExpenseEdit {
  const {
    byRoom,
    everyone = false,
    splitMethod,
    participants,
    weightDecimals,
    period,
    items,
  } = inputOf(content);
  return withoutUnused(
    byRoom
      ? { byRoom, items }
      : { everyone, splitMethod, participants, weightDecimals, period, items },
  );
}

export function offerOn(
  entry: Refunded,
  counting: Counting,
): ResplitOffer | null {
  const count = freshCountOf(entry, counting);
  if (!count) return null;
  const { content, differences } = count;
  const { expense } = entry;
  return {
    expense,
    shares: content.shares,
    differences,
    edit: editTo(content),
  };
}
