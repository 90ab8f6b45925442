import {
  asksForAmount,
  catchUp,
  catchUpUnasked,
  dueDaysUntil,
  heldWhileUnplaced,
  isDue,
  isStandingOrder,
  phrase,
  RuleError,
  startOfDay,
  sumOf,
  wakingDayOf,
  whoIsAsked,
  type BillProgress,
  type PostingSetting,
  type RecurringBill,
} from '@flatmate/core';
import { DAY_MS, instantAfter } from '../clock.ts';
import {
  countPostedSince,
  listBills,
  listDueBills,
  listFlatIdsWithDueBills,
  listPostedDays,
  saveBill,
} from '../db/queries/bills.ts';
import { createEntries } from '../db/queries/entries.ts';
import { booksOf, moveLedger, newEntry } from '../ledger/bookkeeping.ts';
import { requireOpenBooks } from '../ledger/books.ts';
import { keepRoster } from '../offers/rosters.ts';
import { paymentsLike } from '../settlements/settlements.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { recordHold } from './holding.ts';
import { matchStandingOrders } from './standing-orders.ts';

/** One small request can post a year of a daily bill, so a flat's bills are limited in what they post. */
const MOST_POSTED_A_DAY = 2_000;
const STORED_AT_ONCE = 50;

export function billsIn({ db, flat }: FlatChange): Promise<RecurringBill[]> {
  return listBills(db, { flatId: flat.id });
}

/** Only a bill that was moved back can meet one of its own expenses. */
async function settingOf(
  change: FlatChange,
  bill: RecurringBill,
): Promise<PostingSetting> {
  const { dueDay, lastPostedDay } = bill;
  const isBack = lastPostedDay !== null && dueDay <= lastPostedDay;
  const days = isBack ? await listPostedDays(change.db, bill) : [];
  const { believedDay: today, now } = change;
  const payments =
    isStandingOrder(bill) && isDue(bill, today)
      ? await paymentsLike(change, bill, { from: dueDay, to: today })
      : [];
  return {
    books: booksOf(change),
    today,
    recorded: { payments, billId: bill.id, now },
    postedDays: days.filter((day) => isBack && day <= lastPostedDay),
  };
}

export async function storeBill(
  { db, flat, today }: FlatChange,
  bill: RecurringBill,
): Promise<void> {
  const day = wakingDayOf(bill, today);
  const postAt = day && startOfDay(day, flat.timeZone).toISOString();
  await saveBill(db, { bill, postAt });
}

/** The entries and the bill's new due day commit together under the flat's lock, so each day is posted once. */
export async function storeProgress(
  change: FlatChange,
  { bill, entries }: BillProgress<RecurringBill>,
  createdBy = bill.createdBy,
): Promise<RecurringBill> {
  const { id: billId, description } = bill;
  const added = entries.map((content) =>
    newEntry(change, content, { createdBy, billId }),
  );
  if (added.length > 0) {
    moveLedger(change, { added });
    const amountMinor = sumOf(added.map((entry) => entry.amountMinor));
    const count = added.length;
    change.record(
      { kind: 'billPosted', description, count, amountMinor },
      null,
    );
  }
  for (let start = 0; start < added.length; start += STORED_AT_ONCE) {
    await createEntries(change.db, added.slice(start, start + STORED_AT_ONCE));
  }
  await storeBill(change, bill);
  await keepRoster(change, { bill, entries });
  change.touch('bills');
  change.lastSteps.add(matchStandingOrders);
  return bill;
}

async function requireRoom(
  { db, flat, now }: FlatChange,
  count: number,
): Promise<void> {
  if (count <= 1) return;
  const since = instantAfter(now, -DAY_MS);
  const posted = await countPostedSince(db, { flatId: flat.id, since });
  if (posted + count > MOST_POSTED_A_DAY) {
    throw new RuleError(
      'conflict',
      phrase(
        'tooManyPosted',
        'A flat’s bills can post at most {most, number} expenses in a day. Start this one later, or try again tomorrow',
        { most: MOST_POSTED_A_DAY },
      ),
    );
  }
}

function askForAmount(change: FlatChange, bill: RecurringBill): void {
  const { flat, members, today, now } = change;
  const { description, amountMinor } = bill;
  const day = dueDaysUntil(bill, today).days.at(-1);
  change.push([whoIsAsked(bill, members, flat.adminId)], {
    key: `bill:${bill.id}:${day}`,
    ...(amountMinor === null
      ? { code: 'amountAsked', params: { description } }
      : { code: 'paymentAsked', params: { description, amountMinor } }),
    fireAt: now.toISOString(),
    subject: { type: 'bill', id: bill.id },
  });
}

/** For a member's own save, which posts however much is due. It is refused if even the first day cannot be. */
export async function saveAndPost(
  change: FlatChange,
  bill: RecurringBill,
): Promise<RecurringBill> {
  requireOpenBooks(change.flat, bill);
  const progress = catchUp(bill, await settingOf(change, bill));
  const { obstacle, entries } = progress;
  if (obstacle && entries.length === 0) throw obstacle;
  await requireRoom(change, entries.length);
  if (progress.bill.asksAbout !== bill.asksAbout) {
    askForAmount(change, progress.bill);
  }
  const saved = heldWhileUnplaced(progress.bill, booksOf(change));
  recordHold(change, saved);
  return storeProgress(change, { bill: saved, entries });
}

/** Posts the days that have come on the terms as they stand, as the timed work would. */
export async function bringUpToDate(
  change: FlatChange,
  bill: RecurringBill,
): Promise<RecurringBill> {
  const progress = catchUpUnasked(bill, await settingOf(change, bill));
  if (progress.bill === bill) return bill;
  recordHold(change, progress.bill);
  return storeProgress(change, progress);
}

export const postingJob: TimedJob = {
  name: 'Posting recurring bills',
  listDueFlatIds: listFlatIdsWithDueBills,
  async run(change) {
    const where = { flatId: change.flat.id, now: change.now.toISOString() };
    for (const due of await listDueBills(change.db, where)) {
      const bill = await bringUpToDate(change, due);
      if (asksForAmount(bill, change.today)) askForAmount(change, bill);
      if (bill === due) await storeBill(change, bill);
    }
  },
};
