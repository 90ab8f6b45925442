import type { EditRecord, Entry } from '@flatmate/core';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { rowOf } from './entry-rows.ts';

/** Stores who paid, received and shared each of these entries. */
export async function replaceEntryPeople(
  db: Db,
  batch: Entry[],
): Promise<void> {
  const people = batch
    .map(rowOf)
    .map(({ id, payerId, receiverId, splitMethod, shares }) => [
      id,
      { payerId, receiverId, splitMethod, shares },
    ]);
  const byId = sql`${JSON.stringify(Object.fromEntries(people))}::jsonb`;
  await db.execute(
    sql`update ${entries} set (payer_id, receiver_id, split_method, shares) = (
      select * from jsonb_to_record(${byId} -> id::text)
        as people("payerId" uuid, "receiverId" uuid, "splitMethod" text, shares jsonb)
    ) where ${inArray(
      entries.id,
      batch.map(({ id }) => id),
    )}`,
  );
}

export async function deleteEntries(
  db: Db,
  { ids }: { ids: string[] },
): Promise<void> {
  await db.delete(entries).where(inArray(entries.id, ids));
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
