import { billCostSchema, type Day, type RecurringBill } from '@flatmate/core';
import { and, count, desc, eq, gte, isNotNull, isNull, lte } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { bills } from '../schema/bills.ts';
import { entries } from '../schema/entries.ts';

function billOf({
  position,
  postAt,
  cost,
  ...bill
}: typeof bills.$inferSelect): RecurringBill {
  return { ...bill, ...cost };
}

const inFlat = eq(bills.flatId, param('flatId'));
const isDue = lte(bills.postAt, param('now'));

const billsOfFlat = prepared((db) =>
  db.select().from(bills).where(inFlat).orderBy(bills.position),
);

/** Oldest first. */
export async function listBills(
  db: Db,
  { flatId }: { flatId: string },
): Promise<RecurringBill[]> {
  return (await billsOfFlat(db, { flatId })).map(billOf);
}

const dueBillsOfFlat = prepared((db) =>
  db.select().from(bills).where(and(inFlat, isDue)).orderBy(bills.position),
);

export async function listDueBills(
  db: Db,
  where: { flatId: string; now: string },
): Promise<RecurringBill[]> {
  return (await dueBillsOfFlat(db, where)).map(billOf);
}

const dueBills = prepared((db) =>
  db.select({ flatId: bills.flatId }).from(bills).where(isDue),
);

export async function listFlatIdsWithDueBills(
  db: Db,
  { now }: { now: string },
): Promise<string[]> {
  return (await dueBills(db, { now })).map(({ flatId }) => flatId);
}

export async function saveBill(
  db: Db,
  { bill, postAt }: { bill: RecurringBill; postAt: string | null },
): Promise<void> {
  const row = { ...bill, cost: billCostSchema.parse(bill), postAt };
  await db
    .insert(bills)
    .values(row)
    .onConflictDoUpdate({ target: bills.id, set: row });
}

/** For a change that leaves its schedule alone. */
export async function saveBillCost(db: Db, bill: RecurringBill): Promise<void> {
  const cost = billCostSchema.parse(bill);
  await db.update(bills).set({ cost }).where(eq(bills.id, bill.id));
}

export async function deleteBill(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(bills).where(eq(bills.id, id));
}

/** The dates of a bill's expenses that are not deleted, latest first. */
export async function listPostedDays(
  db: Db,
  { id }: { id: string },
): Promise<Day[]> {
  const rows = await db
    .select({ date: entries.date })
    .from(entries)
    .where(and(eq(entries.billId, id), isNull(entries.deletedAt)))
    .orderBy(desc(entries.date));
  return rows.map(({ date }) => date);
}

/** Those of stopped bills and deleted ones included. */
export async function countPostedSince(
  db: Db,
  { flatId, since }: { flatId: string; since: string },
): Promise<number> {
  const [row] = await db
    .select({ count: count() })
    .from(entries)
    .where(
      and(
        eq(entries.flatId, flatId),
        isNotNull(entries.billId),
        gte(entries.createdAt, since),
      ),
    );
  return row?.count ?? 0;
}
