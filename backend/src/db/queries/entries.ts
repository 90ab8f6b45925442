import type { EditRecord, Entry, Expense } from '@flatmate/core';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { Db } from '../database.ts';
import { param, prepared, rowParams } from '../prepared.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { entryOf, rowOf, UNWRITTEN } from './entry-rows.ts';
import { counting, countSpending, recountingSpending } from './spending.ts';

/** A flat, as far as reading its entries needs it. */
export interface EntryOwner {
  id: string;
  ledger: { importIds: string[] };
}

export function isPublished(
  { importId }: Pick<Entry, 'importId'>,
  { ledger }: EntryOwner,
): boolean {
  return importId === null || ledger.importIds.includes(importId);
}

const WRITTEN = rowParams(entries, ...UNWRITTEN);

const insertEntry = prepared((db) =>
  counting(
    db,
    db.$with('added').as(db.insert(entries).values(WRITTEN).returning()),
  ),
);

export async function createEntry(db: Db, entry: Entry): Promise<void> {
  await insertEntry(db, rowOf(entry));
}

const writtenColumns = Object.entries(getTableColumns(entries)).filter(
  ([name]) => name in WRITTEN,
);
const columnNames = sql.raw(
  writtenColumns.map(([name]) => `"${toSnakeCase(name)}"`).join(),
);
const recordShape = sql.raw(
  writtenColumns
    .map(([name, column]) => `"${name}" ${column.getSQLType()}`)
    .join(),
);

/** In this order. The batch travels as one JSON value, which is far cheaper than a parameter for each cell. */
export async function createEntries(db: Db, batch: Entry[]): Promise<void> {
  const rows = JSON.stringify(batch.map(rowOf));
  await db.execute(
    sql`insert into ${entries} (${columnNames}) select * from json_to_recordset(${rows}::json) as batch(${recordShape})`,
  );
  await countSpending(
    db,
    batch.map(({ id }) => id),
  );
}

export async function replaceEntry(db: Db, entry: Entry): Promise<void> {
  const { id, flatId, ...values } = rowOf(entry);
  await recountingSpending(db, [id], () =>
    db.update(entries).set(values).where(eq(entries.id, id)),
  );
}

/** Rewrites stored entries in one statement. The list of ids keeps the planner on the primary key. */
export async function replaceEntries(db: Db, batch: Entry[]): Promise<void> {
  const rows = batch.map((entry) => [entry.id, rowOf(entry)]);
  const byId = JSON.stringify(Object.fromEntries(rows));
  const ids = batch.map(({ id }) => id);
  await recountingSpending(db, ids, () =>
    db.execute(
      sql`update ${entries} set (${columnNames}) = (
      select * from jsonb_to_record(${byId}::jsonb -> entries.id::text) as batch(${recordShape})
    ) where ${inArray(entries.id, ids)}`,
    ),
  );
}

// By id alone: given the flat too, a planner without statistics may walk the flat's whole history.
const entryById = prepared((db) =>
  db
    .select()
    .from(entries)
    .where(eq(entries.id, param('id'))),
);

export async function findEntry(
  db: Db,
  { flat, id }: { flat: EntryOwner; id: string },
): Promise<Entry | undefined> {
  const [row] = await entryById(db, { id });
  if (row?.flatId !== flat.id) return undefined;
  return isPublished(row, flat) ? entryOf(row) : undefined;
}

export async function listRefundsOf(
  db: Db,
  expenses: Expense[],
): Promise<Expense[]> {
  const ids = expenses.flatMap(({ refundIds = [] }) => refundIds);
  if (ids.length === 0) return [];
  const rows = await db.select().from(entries).where(inArray(entries.id, ids));
  return rows.map((row) => entryOf(row) as Expense);
}

export async function createEditRecords(
  db: Db,
  edits: (EditRecord & { expenseId: string })[],
): Promise<void> {
  await db.insert(expenseEdits).values(edits);
}

/** Oldest first. */
export function listEditRecords(
  db: Db,
  { expenseId }: { expenseId: string },
): Promise<EditRecord[]> {
  const { editedBy, editedAt, causes, before, after } = expenseEdits;
  return db
    .select({ editedBy, editedAt, causes, before, after })
    .from(expenseEdits)
    .where(eq(expenseEdits.expenseId, expenseId))
    .orderBy(expenseEdits.position);
}
