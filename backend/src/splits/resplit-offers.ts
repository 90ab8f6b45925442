import { isDeepStrictEqual } from 'node:util';
import {
  countedDays,
  required,
  resplitOf,
  type Books,
  type Expense,
  type Presence,
  type ResplitOffer,
} from '@flatmate/core';
import type { Db } from '../db/database.ts';
import { listBills } from '../db/queries/bills.ts';
import {
  findOffer,
  listPeriodExpenses,
  replaceOffers,
  type StoredOffer,
} from '../db/queries/resplit-offers.ts';
import { letOthersIn } from '../let-others-in.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { booksOf } from '../ledger/bookkeeping.ts';

const BATCH_SIZE = 200;

type Resplitter = (expense: Expense) => ResplitOffer | null;

export async function resplitterOf(
  db: Db,
  flatId: string,
  books: Books,
): Promise<Resplitter> {
  const bills = await listBills(db, { flatId });
  return (expense) =>
    resplitOf(
      expense,
      books,
      bills.find(({ id, everyone }) => everyone && id === expense.billId),
    );
}

async function storeOffers(
  change: FlatChange,
  resplit: Resplitter,
  batch: { expense: Expense; stored: StoredOffer | null }[],
): Promise<void> {
  const offers = batch.flatMap(({ expense, stored }) => {
    const shares = resplit(expense)?.shares.map(({ shareMinor }) => shareMinor);
    if (!shares) return [];
    const isDeclined =
      !!stored?.isDeclined && isDeepStrictEqual(stored.shares, shares);
    return [{ expenseId: expense.id, shares, isDeclined }];
  });
  await replaceOffers(change.db, {
    flatId: change.flat.id,
    expenseIds: batch.map(({ expense }) => expense.id),
    offers,
  });
  change.touch('ledger');
}

function hasOtherDays(
  { period, participants = [] }: Expense,
  person: Presence,
): boolean {
  const counted = participants.find(({ userId }) => userId === person.userId);
  return !isDeepStrictEqual(
    counted?.days ?? [],
    countedDays(person, required(period)),
  );
}

/** Offers the expenses that this person's new days would change, and withdraws the offers that no longer hold. */
export async function reviewOffers(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const { db, flat } = change;
  const person = change.member(userId);
  const touched = (await listPeriodExpenses(db, { flatId: flat.id })).filter(
    ({ expense, stored }) => stored !== null || hasOtherDays(expense, person),
  );
  if (touched.length === 0) return;
  const resplit = await resplitterOf(db, flat.id, booksOf(change));
  for (let start = 0; start < touched.length; start += BATCH_SIZE) {
    if (start > 0) await letOthersIn();
    await storeOffers(
      change,
      resplit,
      touched.slice(start, start + BATCH_SIZE),
    );
  }
}

/** After an edit or a deletion, which may have settled the expense's offer. */
export async function reconsiderOffer(
  change: FlatChange,
  expense: Expense,
): Promise<void> {
  const { db, flat } = change;
  const stored = await findOffer(db, { expenseId: expense.id });
  if (!stored) return;
  await storeOffers(change, await resplitterOf(db, flat.id, booksOf(change)), [
    { expense, stored },
  ]);
}
