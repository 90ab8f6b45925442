import type { EditRecord } from '@flatmate/core';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { prepared } from '../prepared.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { memberships } from '../schema/flats.ts';

const merging = prepared((db) =>
  db
    .select({ flatId: memberships.flatId })
    .from(memberships)
    .where(isNotNull(memberships.mergingInto)),
);

export async function listFlatIdsMerging(db: Db): Promise<string[]> {
  return (await merging(db, {})).map(({ flatId }) => flatId);
}

type StoredEdit = Pick<EditRecord, 'before' | 'after'> & { position: number };

export function listEditsNaming(
  db: Db,
  { flatId, userId }: { flatId: string; userId: string },
): Promise<StoredEdit[]> {
  const { position, before, after } = expenseEdits;
  return db
    .select({ position, before, after })
    .from(entries)
    .innerJoin(expenseEdits, eq(expenseEdits.expenseId, entries.id))
    .where(
      and(
        eq(entries.flatId, flatId),
        isNotNull(entries.editedAt),
        sql`strpos(${before}::text || ${after}::text, ${userId}) > 0`,
      ),
    );
}

export async function replaceEdit(
  db: Db,
  { position, ...versions }: StoredEdit,
): Promise<void> {
  await db
    .update(expenseEdits)
    .set(versions)
    .where(eq(expenseEdits.position, position));
}
