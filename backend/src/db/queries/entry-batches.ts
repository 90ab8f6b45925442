import type { Day, Entry } from '@flatmate/core';
import {
  and,
  between,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  lte,
  or,
  sql,
  type Placeholder,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries } from '../schema/entries.ts';
import { isPublished, type EntryOwner } from './entries.ts';
import { entryOf } from './entry-rows.ts';
import type { Place } from './history.ts';

const PAGE_SIZE = 500;
/** As stored: a long list of days is compressed to about a tenth. */
const PAGE_EXTRAS_BYTES = 100_000;

const laterEntries = prepared((db) => {
  const { date, position } = entries;
  const later = db
    .select({
      ...getTableColumns(entries),
      bytesBefore:
        sql<number>`coalesce(sum(pg_column_size(${entries.extras})) over (
        order by ${date}, ${position} rows between unbounded preceding and 1 preceding), 0)`.as(
          'bytes_before',
        ),
    })
    .from(entries)
    .where(
      and(
        eq(entries.flatId, param('flatId')),
        sql`(${date}, ${position}) > (${param('date')}, ${param('position')})`,
        lte(date, param('last')),
      ),
    )
    .orderBy(date, position)
    // Given a plain number, a planner that has not yet counted an import sorts the whole history for each page.
    .limit(
      sql`(select ${sql.raw(String(PAGE_SIZE))})` as unknown as Placeholder,
    )
    .as('later');
  return db
    .select()
    .from(later)
    .where(lte(later.bytesBefore, PAGE_EXTRAS_BYTES))
    .orderBy(later.date, later.position);
});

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
      .filter((row) => isPublished(row, flat))
      .map(({ bytesBefore, ...row }) => entryOf(row));
    after = rows.at(-1);
  }
}

const paymentsLike = prepared((db) =>
  db
    .select()
    .from(entries)
    .where(
      and(
        eq(entries.flatId, param('flatId')),
        isNotNull(entries.receiverId),
        or(
          gte(entries.createdAt, param('since')),
          between(entries.date, param('from'), param('to')),
        ),
        eq(entries.amountMinor, param('amountMinor')),
      ),
    ),
);

/** Those of this amount that were recorded since then, or are dated within these days. */
export async function listPaymentsLike(
  db: Db,
  where: {
    flatId: string;
    amountMinor: number;
    since: string;
    from: Day;
    to: Day;
  },
): Promise<Entry[]> {
  return (await paymentsLike(db, where)).map(entryOf);
}
