import { startOfDay, type RecurringBill } from '@flatmate/core';
import { eq, getTableColumns, lte } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { bills } from '../schema/bills.ts';

const { position, postAt, ...billColumns } = getTableColumns(bills);

const billsOfFlat = prepared((db) =>
  db
    .select(billColumns)
    .from(bills)
    .where(eq(bills.flatId, param('flatId')))
    .orderBy(position),
);

/** Oldest first. */
export function listBills(
  db: Db,
  { flatId }: { flatId: string },
): Promise<RecurringBill[]> {
  return billsOfFlat(db, { flatId });
}

const dueBills = prepared((db) =>
  db
    .select({ flatId: bills.flatId })
    .from(bills)
    .where(lte(postAt, param('now'))),
);

export async function listFlatIdsWithDueBills(
  db: Db,
  { now }: { now: string },
): Promise<string[]> {
  return (await dueBills(db, { now })).map(({ flatId }) => flatId);
}

export async function saveBill(
  db: Db,
  { bill, timeZone }: { bill: RecurringBill; timeZone: string },
): Promise<void> {
  const row = {
    ...bill,
    postAt:
      bill.status === 'active'
        ? startOfDay(bill.dueDay, timeZone).toISOString()
        : null,
  };
  await db
    .insert(bills)
    .values(row)
    .onConflictDoUpdate({ target: bills.id, set: row });
}

export async function deleteBill(
  db: Db,
  { id }: { id: string },
): Promise<void> {
  await db.delete(bills).where(eq(bills.id, id));
}
