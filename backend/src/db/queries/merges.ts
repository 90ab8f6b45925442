import type { EditRecord } from '@flatmate/core';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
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

/** For someone whom no entry names yet, so that nothing needs adding up. */
export async function renameInEntries(
  db: Db,
  {
    flatId,
    fromId,
    intoId,
  }: { flatId: string; fromId: string; intoId: string },
): Promise<void> {
  const { payerId, receiverId, shares, extras } = entries;
  const renamed = (column: Column): SQL =>
    sql`replace(${column}::text, ${fromId}, ${intoId})::${sql.raw(column.getSQLType())}`;
  await db
    .update(entries)
    .set({
      payerId: renamed(payerId),
      receiverId: renamed(receiverId),
      shares: renamed(shares),
      extras: renamed(extras),
    })
    .where(
      and(
        eq(entries.flatId, flatId),
        sql`(${fromId}::uuid in (${payerId}, ${receiverId})
          or ${shares} @> ${JSON.stringify([{ userId: fromId }])}::jsonb
          or strpos(${extras}::text, ${fromId}) > 0)`,
      ),
    );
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
