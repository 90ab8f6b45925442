import type { EditRecord, Entry } from '@flatmate/core';
import {
  and,
  eq,
  gte,
  inArray,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { isPublished, type EntryOwner } from './entries.ts';
import { entryOf } from './entry-rows.ts';
import type { Place } from './history.ts';

const ROWS_PER_STRETCH = 200;
const STORED_BYTES_PER_STRETCH = 50_000;
const BEFORE_EVERYTHING: Place = { date: '0001-01-01', position: 0 };

const { id, date, position, payerId, receiverId, shares, extras, editedAt } =
  entries;

interface Named {
  flat: EntryOwner;
  userId: string;
}

function names(userId: string): SQL {
  return sql`(${userId}::uuid in (${payerId}, ${receiverId})
    or ${shares} @> ${JSON.stringify([{ userId }])}::jsonb
    or strpos(${extras}::text, ${userId}) > 0)`;
}

function writtenSince(flat: EntryOwner, since: string): SQL | undefined {
  return and(
    eq(entries.flatId, flat.id),
    or(gte(entries.createdAt, since), gte(editedAt, since)),
  );
}

async function listNaming(
  db: Db,
  { flat, userId }: Named,
  among: SQL | undefined,
): Promise<Entry[]> {
  const rows = await db
    .select()
    .from(entries)
    .where(and(among, names(userId)));
  return rows.filter((row) => isPublished(row, flat)).map(entryOf);
}

const sizesAfter = prepared((db) =>
  db
    .select({
      id,
      date,
      position,
      editedAt,
      bytes: sql<number>`coalesce(pg_column_size(${shares}), 0) + coalesce(pg_column_size(${extras}), 0) + 100`,
    })
    .from(entries)
    .where(
      and(
        eq(entries.flatId, param('flatId')),
        sql`(${date}, ${position}) > (${param('date')}, ${param('position')})`,
      ),
    )
    .orderBy(date, position)
    // Given a plain number, a planner without fresh statistics sorts the whole history each time.
    .limit(
      sql`(select ${sql.raw(String(ROWS_PER_STRETCH))})` as unknown as Placeholder,
    ),
);

/** The next stretch of a flat's history, bounded by size: those of its entries that name someone, and all that were edited. */
export async function readOnFor(
  db: Db,
  { after, ...named }: Named & { after: Place | null },
): Promise<{
  entries: Entry[];
  editedIds: string[];
  bytesLookedAt: number;
  next: Place | null;
}> {
  const rows = await sizesAfter(db, {
    ...(after ?? BEFORE_EVERYTHING),
    flatId: named.flat.id,
  });
  const stretch: typeof rows = [];
  let bytesLookedAt = 0;
  for (const row of rows) {
    if (bytesLookedAt >= STORED_BYTES_PER_STRETCH) break;
    stretch.push(row);
    bytesLookedAt += row.bytes;
  }
  const isLast =
    rows.length < ROWS_PER_STRETCH && stretch.length === rows.length;
  return {
    entries: await listNaming(
      db,
      named,
      inArray(
        id,
        stretch.map((row) => row.id),
      ),
    ),
    editedIds: stretch.flatMap((row) => (row.editedAt ? row.id : [])),
    bytesLookedAt,
    next: isLast ? null : (stretch.at(-1) ?? null),
  };
}

/** Of those that were recorded or edited since then. */
export function listEntriesNamingSince(
  db: Db,
  { since, ...named }: Named & { since: string },
): Promise<Entry[]> {
  return listNaming(db, named, writtenSince(named.flat, since));
}

export async function hasEntryNamingSince(
  db: Db,
  { flat, userId, since }: Named & { since: string },
): Promise<boolean> {
  const rows = await db
    .select({ id })
    .from(entries)
    .where(and(writtenSince(flat, since), names(userId)))
    .limit(1);
  return rows.length > 0;
}

type StoredEdit = Pick<EditRecord, 'before' | 'after'> & { position: number };

export async function listEditsNaming(
  db: Db,
  { entryIds, userId }: { entryIds: string[]; userId: string },
): Promise<StoredEdit[]> {
  if (entryIds.length === 0) return [];
  const { before, after } = expenseEdits;
  return db
    .select({ position: expenseEdits.position, before, after })
    .from(expenseEdits)
    .where(
      and(
        inArray(expenseEdits.expenseId, entryIds),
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
