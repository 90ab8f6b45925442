import {
  monthAfter,
  searchFormOf,
  type Category,
  type Day,
  type Entry,
  type SearchTerm,
} from '@flatmate/core';
import {
  and,
  desc,
  eq,
  gte,
  isNull,
  lt,
  ne,
  sql,
  type Column,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries, type EntryRow } from '../schema/entries.ts';
import type { EntryOwner } from './entries.ts';
import { entryOf } from './entry-rows.ts';

/** Where an entry stands in its flat's history. */
export type Place = Pick<EntryRow, 'date' | 'position'>;

export interface EntryFilter {
  flat: EntryOwner;
  terms?: SearchTerm[];
  category?: Category;
  userId?: string;
  /** Only that pot's books, or with null the flat's own. */
  potId?: string | null;
}

export interface EntryPage {
  entries: Entry[];
  /** Where the next page begins; null after the last. */
  next: Place | null;
}

const inFlat = eq(entries.flatId, param('flatId'));

function withPatterns({ words, kinds, amount }: SearchTerm): object {
  const patterns = words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
  return { patterns, kinds, ...amount };
}

function filterValues({
  flat,
  terms,
  category,
  userId,
  potId,
}: EntryFilter): object {
  return {
    flatId: flat.id,
    importIds: flat.ledger.importIds,
    terms: terms ? JSON.stringify(terms.map(withPatterns)) : null,
    category: category ?? null,
    userId: userId ?? null,
    booksId: potId === undefined ? null : (potId ?? flat.id),
    named: JSON.stringify([{ userId }]),
  };
}

function matchesFilter(
  row: Record<
    | 'flatId'
    | 'potId'
    | 'importId'
    | 'kind'
    | 'amountMinor'
    | 'searchText'
    | 'payerId'
    | 'receiverId'
    | 'shares'
    | 'extras',
    Column
  >,
): SQL {
  const userId = sql`${param('userId')}::uuid`;
  const booksId = sql`${param('booksId')}::uuid`;
  const terms = sql`${param('terms')}::jsonb`;
  const category = sql`${param('category')}::text`;
  const named = sql`${param('named')}::jsonb`;
  return sql`(${row.importId} is null or ${row.importId} = any(${param('importIds')}::text::uuid[]))
    and (${booksId} is null or ${booksId} = coalesce(${row.potId}, ${row.flatId}))
    and (${category} is null or (${row.receiverId} is null and ${row.amountMinor} > 0
      and ${category} = coalesce(${row.extras} ->> 'category', 'other')))
    and (${terms} is null or not exists (
      select from jsonb_to_recordset(${terms}) as term(patterns text[], kinds text[], "leastMinor" int, "mostMinor" int)
      where (${row.searchText} like all(patterns) or ${row.kind} = any(kinds)
        or ${row.amountMinor} between "leastMinor" and "mostMinor") is not true))
    and (${userId} is null or ${userId} in (${row.payerId}, ${row.receiverId})
      or ${row.shares} @> ${named} or ${row.extras} -> 'payers' @> ${named})`;
}

// A planner without fresh statistics expects few rows, and would fetch and sort the whole history. It cannot
// see through this limit, so it walks the index from the top, and stops when the outer query has its page.
const OPAQUE_LIMIT = sql`(select 2147483647)` as unknown as Placeholder;

const pageOfEntries = prepared((db) => {
  const older = db
    .select()
    .from(entries)
    .where(
      and(
        inFlat,
        gte(entries.date, param('from')),
        sql`(${entries.date}, ${entries.position}) < (${param('date')}, ${param('position')})`,
      ),
    )
    .orderBy(desc(entries.date), desc(entries.position))
    .limit(OPAQUE_LIMIT)
    .as('older');
  return db
    .select()
    .from(older)
    .where(matchesFilter(older))
    .orderBy(desc(older.date), desc(older.position))
    .limit(param('limit'));
});

/** Fifty receipts of a hundred items each would be more than a phone can store. */
const MOST_EXTRAS_LENGTH = 400_000;

function countThatFits(rows: EntryRow[], size: number): number {
  let length = 0;
  const over = rows.findIndex(
    ({ extras }) =>
      extras && (length += JSON.stringify(extras).length) > MOST_EXTRAS_LENGTH,
  );
  return over === -1 ? size : Math.min(size, over + 1);
}

/** Latest date first, deleted entries included, unpublished imports left out. */
export async function listEntries(
  db: Db,
  {
    before,
    size,
    month,
    ...filter
  }: EntryFilter & { before?: Place | null; size: number; month?: string },
): Promise<EntryPage> {
  const rows = await pageOfEntries(db, {
    ...filterValues(filter),
    from: `${month ?? '0001-01'}-01`,
    date: `${month ? monthAfter(month, 1) : '9999-12'}-01`,
    position: 0,
    ...before,
    limit: size + 1,
  });
  const count = countThatFits(rows, size);
  const last = rows.length > count ? rows[count - 1] : undefined;
  return {
    entries: rows.slice(0, count).map(entryOf),
    next: last ? { date: last.date, position: last.position } : null,
  };
}

const spendingByMonth = prepared((db) => {
  const month = sql<string>`to_char(${entries.date}, 'YYYY-MM')`;
  const totalMinor =
    sql`sum(case ${entries.kind} when 'refund' then -1 else 1 end * ${entries.amountMinor})`.mapWith(
      Number,
    );
  return db
    .select({ month, totalMinor })
    .from(entries)
    .where(
      and(
        inFlat,
        gte(entries.date, param('from')),
        lt(entries.date, param('until')),
        ne(entries.kind, 'settlement'),
        isNull(entries.deletedAt),
        matchesFilter(entries),
      ),
    )
    .groupBy(month);
});

/** What the matching expenses come to, less refunds, by `YYYY-MM`. `until` is not included. */
export async function sumExpensesByMonth(
  db: Db,
  { from, until, ...filter }: EntryFilter & { from: Day; until: Day },
): Promise<Record<string, number>> {
  const rows = await spendingByMonth(db, {
    ...filterValues(filter),
    from,
    until,
  });
  return Object.fromEntries(
    rows.map(({ month, totalMinor }) => [month, totalMinor]),
  );
}

const chosenCategory = prepared((db) => {
  const category = sql<Category>`${entries.extras} ->> 'category'`;
  return db
    .select({ category })
    .from(entries)
    .where(
      and(
        inFlat,
        sql`split_part(${entries.searchText}, chr(10), 1) = ${param('description')}`,
        isNull(entries.deletedAt),
        sql`${category} is not null`,
        matchesFilter(entries),
      ),
    )
    .orderBy(desc(entries.date), desc(entries.position))
    .limit(1);
});

/** That of the latest expense with this description that has one. */
export async function findChosenCategory(
  db: Db,
  { flat, description }: { flat: EntryOwner; description: string },
): Promise<Category | null> {
  const [latest] = await chosenCategory(db, {
    ...filterValues({ flat }),
    description: searchFormOf(description),
  });
  return latest?.category ?? null;
}
