import type { Roster } from '@flatmate/core';
import { eq } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { billRosters } from '../schema/offers.ts';

const rostersOfFlat = prepared((db) =>
  db
    .select()
    .from(billRosters)
    .where(eq(billRosters.flatId, param('flatId'))),
);

/** By bill. */
export async function listRosters(
  db: Db,
  where: { flatId: string },
): Promise<Record<string, Roster>> {
  const rows = await rostersOfFlat(db, where);
  return Object.fromEntries(rows.map(({ billId, roster }) => [billId, roster]));
}

const rosterOfBill = prepared((db) =>
  db
    .select()
    .from(billRosters)
    .where(eq(billRosters.billId, param('billId'))),
);

export async function findRoster(
  db: Db,
  where: { billId: string },
): Promise<Roster> {
  const [row] = await rosterOfBill(db, where);
  return row?.roster ?? [];
}

export async function saveRoster(
  db: Db,
  row: typeof billRosters.$inferInsert,
): Promise<void> {
  await db
    .insert(billRosters)
    .values(row)
    .onConflictDoUpdate({ target: billRosters.billId, set: row });
}
