import {
  dueDaysUntil,
  holdForReview,
  peopleIn,
  versionOf,
  type RecurringBill,
} from '@flatmate/core';
import {
  listBills,
  listFlatIdsWithDueBills,
  saveBill,
} from '../db/queries/bills.ts';
import { createEntries } from '../db/queries/entries.ts';
import { moveLedger, newExpense } from '../expenses/bookkeeping.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import type { FlatChange } from '../write/flat-change.ts';

export function billsIn({ db, flat }: FlatChange): Promise<RecurringBill[]> {
  return listBills(db, { flatId: flat.id });
}

function isDue(
  { status, dueDay }: RecurringBill,
  { today }: FlatChange,
): boolean {
  return status === 'active' && dueDay <= today;
}

/** Posts an expense for each day that has come, and returns the bill moved past them, not yet stored. */
export async function postDueDays(
  change: FlatChange,
  bill: RecurringBill,
): Promise<RecurringBill> {
  if (!isDue(bill, change)) return bill;
  const { days, dueDay } = dueDaysUntil(bill, change.today);
  const added = days.map((date) =>
    newExpense(change, {
      ...versionOf({ ...bill, date }),
      createdBy: bill.createdBy,
      billId: bill.id,
    }),
  );
  moveLedger(change, { added });
  await createEntries(change.db, added);
  return { ...bill, dueDay, lastPostedDay: days.at(-1) ?? null };
}

/** The expenses and the bill's new due day commit together under the flat's lock, so each day is posted once. */
export async function postAndStore(
  change: FlatChange,
  unposted: RecurringBill,
): Promise<RecurringBill> {
  const bill = await postDueDays(change, unposted);
  await saveBill(change.db, { bill, timeZone: change.flat.timeZone });
  change.touch('bills');
  return bill;
}

export const postingJob: TimedJob = {
  name: 'Posting recurring bills',
  listDueFlatIds: listFlatIdsWithDueBills,
  async run(change) {
    for (const bill of await billsIn(change)) {
      if (isDue(bill, change)) await postAndStore(change, bill);
    }
  },
};

export async function holdBillsForReview(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  for (const bill of await billsIn(change)) {
    if (!peopleIn(bill).includes(userId)) continue;
    // What fell due while they still lived here is theirs to share.
    const upToDate = await postDueDays(change, bill);
    await postAndStore(change, {
      ...upToDate,
      ...holdForReview(upToDate, change.today),
    });
  }
}
