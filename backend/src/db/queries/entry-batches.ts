import type { Day, Entry } from '@flatmate/core';
import {
  and,
  eq,
  gte,
  isNotNull,
  lte,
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
    yield rows.filter((row) => isPublished(row, flat)).map(entryOf);
    after = rows[PAGE_SIZE - 1];
  }
}

const paymentsSince = prepared((db) =>
  db
    .select()
    .from(entries)
    .where(
      and(
        eq(entries.flatId, param('flatId')),
        isNotNull(entries.receiverId),
        gte(entries.createdAt, param('since')),
        eq(entries.amountMinor, param('amountMinor')),
      ),
    ),
);

/** By when they were recorded, whatever their date. */
export async function listRecentPayments(
  db: Db,
  where: { flatId: string; since: string; amountMinor: number },
): Promise<Entry[]> {
  return (await paymentsSince(db, where)).map(entryOf);
}
