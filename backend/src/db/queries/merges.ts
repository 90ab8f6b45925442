import type { EditRecord, Entry } from '@flatmate/core';
import { and, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from '../database.ts';
import { prepared } from '../prepared.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { memberships } from '../schema/flats.ts';
import { entryOf } from './entry-rows.ts';

const merging = prepared((db) =>
  db
    .select({ flatId: memberships.flatId })
    .from(memberships)
    .where(isNotNull(memberships.mergingInto)),
);

export async function listFlatIdsMerging(db: Db): Promise<string[]> {
  return (await merging(db, {})).map(({ flatId }) => flatId);
}

export interface Pair {
  flatId: string;
  fromId: string;
  intoId: string;
}

/** For a column that holds one person's id. */
export async function replacePerson<
  Table extends PgTable & { flatId: PgColumn },
>(
  db: Db,
  table: Table,
  field: keyof Table['$inferInsert'] & keyof Table,
  { flatId, fromId, intoId }: Pair,
): Promise<void> {
  await db
    .update(table as PgTable)
    .set({ [field]: intoId })
    .where(and(eq(table.flatId, flatId), eq(table[field] as PgColumn, fromId)));
}

const { payerId, receiverId, shares, extras } = entries;

function names(userId: string): SQL {
  return sql`(${userId}::uuid in (${payerId}, ${receiverId})
    or ${shares} @> ${JSON.stringify([{ userId }])}::jsonb
    or strpos(${extras}::text, ${userId}) > 0)`;
}

/** Those of unpublished imports included. */
export async function listEntriesNamingBoth(
  db: Db,
  { flatId, fromId, intoId, limit }: Pair & { limit: number },
): Promise<Entry[]> {
  const rows = await db
    .select()
    .from(entries)
    .where(and(eq(entries.flatId, flatId), names(intoId), names(fromId)))
    .limit(limit);
  return rows.map(entryOf);
}

/** No entry may name both, because nothing is added up. */
export async function renameInEntries(
  db: Db,
  { flatId, fromId, intoId }: Pair,
): Promise<void> {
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
    .where(and(eq(entries.flatId, flatId), names(fromId)));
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
