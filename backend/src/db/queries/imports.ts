import type { Day } from '@flatmate/core';
import type { Row } from '@flatmate/core/splitwise';
import { and, desc, eq, gt, gte, lte, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries } from '../schema/entries.ts';
import { importBatches, imports, type ImportRow } from '../schema/imports.ts';
import { deleteSpending } from './spending.ts';

export async function createImport(
  db: Db,
  row: Omit<ImportRow, 'position' | 'untracedRows'>,
): Promise<void> {
  await db.insert(imports).values(row);
}

/** Latest first, whatever their status. */
export function listImports(
  db: Db,
  { flatId }: { flatId: string },
): Promise<ImportRow[]> {
  return db
    .select()
    .from(imports)
    .where(eq(imports.flatId, flatId))
    .orderBy(desc(imports.position));
}

/** False when the import no longer has the status `from`. */
export async function updateImport(
  db: Db,
  {
    id,
    from,
    ...changes
  }: { id: string; from: ImportRow['status'] } & Partial<
    Pick<
      ImportRow,
      | 'status'
      | 'stagedRows'
      | 'expiresAt'
      | 'people'
      | 'createdBy'
      | 'fileName'
    >
  >,
): Promise<boolean> {
  const updated = await db
    .update(imports)
    .set(changes)
    .where(and(eq(imports.id, id), eq(imports.status, from)))
    .returning({ id: imports.id });
  return updated.length > 0;
}

export async function createImportBatch(
  db: Db,
  batch: typeof importBatches.$inferInsert,
): Promise<void> {
  await db.insert(importBatches).values(batch);
}

/** An import's rows, a batch at a time, leaving out the batches that lie wholly outside the dates. */
export async function* importedRowsOf(
  db: Db,
  { importId, first, last }: { importId: string; first: Day; last: Day },
): AsyncGenerator<Row[]> {
  for (let after = -1; ;) {
    const [batch] = await db
      .select()
      .from(importBatches)
      .where(
        and(
          eq(importBatches.importId, importId),
          gt(importBatches.start, after),
          gte(importBatches.lastDate, first),
          lte(importBatches.firstDate, last),
        ),
      )
      .orderBy(importBatches.start)
      .limit(1);
    if (!batch) return;
    yield batch.rows;
    after = batch.start;
  }
}

const expired = prepared((db) =>
  db
    .select({ flatId: imports.flatId })
    .from(imports)
    .where(lte(imports.expiresAt, param('now'))),
);

export async function listFlatIdsWithExpiredImports(
  db: Db,
  where: { now: string },
): Promise<string[]> {
  return (await expired(db, where)).map(({ flatId }) => flatId);
}

/** Their ids. Whoever was staging one of them can no longer add to it. */
export async function discardExpiredImports(
  db: Db,
  { flatId, now }: { flatId: string; now: string },
): Promise<string[]> {
  const discarded = await db
    .update(imports)
    .set({ status: 'discarded' })
    .where(and(eq(imports.flatId, flatId), lte(imports.expiresAt, now)))
    .returning({ id: imports.id });
  return discarded.map(({ id }) => id);
}

/** Deletes at most `limit` of its entries, and the import itself with the last of them. Returns how many. */
export async function sweepImport(
  db: Db,
  { id, limit }: { id: string; limit: number },
): Promise<number> {
  const some = db
    .select({ id: entries.id })
    .from(entries)
    .where(eq(entries.importId, id))
    .limit(limit);
  const { length } = await db
    .delete(entries)
    .where(sql`${entries.id} = any(array${some})`)
    .returning({ id: entries.id });
  if (length === limit) return length;
  const [swept] = await db
    .delete(imports)
    .where(eq(imports.id, id))
    .returning({ flatId: imports.flatId, sourceId: imports.id });
  if (swept) await deleteSpending(db, swept);
  return length;
}
