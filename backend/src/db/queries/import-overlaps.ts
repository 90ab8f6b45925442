import type { Category, ExpenseContent } from '@flatmate/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { importOverlaps, imports } from '../schema/imports.ts';
import { recountingSpending } from './spending.ts';

const { entryId, importId } = importOverlaps;

/** What these expenses said before their first edit, by id. */
export async function findFirstVersions(
  db: Db,
  { ids }: { ids: string[] },
): Promise<Map<string, ExpenseContent>> {
  const { expenseId, before, position } = expenseEdits;
  const rows = await db
    .selectDistinctOn([expenseId], { expenseId, before })
    .from(expenseEdits)
    .where(inArray(expenseId, ids))
    .orderBy(expenseId, position);
  return new Map(rows.map((row) => [row.expenseId, row.before]));
}

/** Skips an entry that has been swept away meanwhile. */
export async function createOverlaps(
  db: Db,
  overlap: { importId: string; entryIds: string[] },
): Promise<void> {
  await db
    .insert(importOverlaps)
    .select(
      sql`select id, ${overlap.importId}::uuid from ${entries} where ${inArray(entries.id, overlap.entryIds)}`,
    );
}

/** For each of these entries that one of these imports had too, which one. */
export async function findOtherHolders(
  db: Db,
  where: { entryIds: string[]; importIds: string[] },
): Promise<Map<string, string>> {
  const rows = await db
    .select()
    .from(importOverlaps)
    .where(inArray(entryId, where.entryIds));
  return new Map(
    rows
      .filter((row) => where.importIds.includes(row.importId))
      .map((row) => [row.entryId, row.importId]),
  );
}

/** The two imports change places: `toId` owns these entries, and `fromId` merely had them too. */
export async function handOverEntries(
  db: Db,
  { fromId, toId, ids }: { fromId: string; toId: string; ids: string[] },
): Promise<void> {
  await recountingSpending(db, ids, () =>
    db.update(entries).set({ importId: toId }).where(inArray(entries.id, ids)),
  );
  await db
    .update(importOverlaps)
    .set({ importId: fromId })
    .where(and(inArray(entryId, ids), eq(importId, toId)));
  const gain = sql`${ids.length}::int * case id when ${toId}::uuid then 1 else -1 end`;
  await db
    .update(imports)
    .set({
      rowCount: sql`${imports.rowCount} + ${gain}`,
      stagedRows: sql`${imports.stagedRows} + ${gain}`,
    })
    .where(inArray(imports.id, [fromId, toId]));
}

/** By entry id. A category that someone has chosen meanwhile stays. */
export async function fillCategories(
  db: Db,
  categories: Record<string, Category>,
): Promise<void> {
  const ids = Object.keys(categories);
  const category = sql`${JSON.stringify(categories)}::jsonb -> id::text`;
  await recountingSpending(db, ids, () =>
    db
      .update(entries)
      .set({
        extras: sql`jsonb_build_object('category', ${category}) || coalesce(${entries.extras}, '{}')`,
      })
      .where(inArray(entries.id, ids)),
  );
}
