import type { Day, EditRecord, Entry } from '@flatmate/core';
import {
  and,
  eq,
  inArray,
  isNotNull,
  lte,
  sql,
  type Placeholder,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import type { EntryOwner } from './entries.ts';
import { entryOf, rowOf } from './entry-rows.ts';
import type { Place } from './history.ts';

const PAGE_SIZE = 500;

const laterEntries = prepared((db) =>
  db
    .select()
    .from(entries)
    .where(
      and(
        eq(entries.flatId, param('flatId')),
        sql`(${entries.date}, ${entries.position}) > (${param('date')}, ${param('position')})`,
        lte(entries.date, param('last')),
      ),
    )
    .orderBy(entries.date, entries.position)
    // Given a plain number, a planner that has not yet counted an import sorts the whole history for each page.
    .limit(
      sql`(select ${sql.raw(String(PAGE_SIZE))})` as unknown as Placeholder,
    ),
);

/** A flat's history in pages, oldest first, deleted entries included. Each page is read on its own. */
export async function* entriesByDate(
  db: Db,
  {
    flat,
    first = '0001-01-01',
    last = '9999-12-31',
  }: { flat: EntryOwner; first?: Day; last?: Day },
): AsyncGenerator<Entry[]> {
  let after: Place | undefined = { date: first, position: 0 };
  while (after) {
    const { date, position }: Place = after;
    const rows = await laterEntries(db, {
      flatId: flat.id,
      date,
      position,
      last,
    });
    yield rows
      .filter(
        ({ importId }) =>
          importId === null || flat.ledger.importIds.includes(importId),
      )
      .map(entryOf);
    after = rows[PAGE_SIZE - 1];
  }
}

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
