import type { Spending } from '@flatmate/core';
import {
  and,
  between,
  desc,
  eq,
  inArray,
  sql,
  type SQL,
  type WithSubquery,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, type Preparable } from '../prepared.ts';
import { entries } from '../schema/entries.ts';
import { spending } from '../schema/spending.ts';

const { flatId, month, category, sourceId, totalMinor, shares } = spending;

/** The rows of `spending` that these entries make. Payments have no shares, and evening out the cents has no amount. */
function totalsOf(source: WithSubquery | SQL, sign: 1 | -1): SQL {
  return sql`select flat_id, month, category, source_id, sum(minor)::bigint as total_minor,
      coalesce(jsonb_object_agg("userId", minor) filter (where minor <> 0), '{}') as shares
    from (
      select flat_id, left(date::text, 7) as month, coalesce(extras ->> 'category', 'other') as category,
        coalesce(import_id, flat_id) as source_id, "userId",
        ${sql.raw(String(sign))} * sum(case kind when 'refund' then -"shareMinor" else "shareMinor" end) as minor
      from ${source} entry, jsonb_to_recordset(entry.shares) as share("userId" text, "shareMinor" int)
      where deleted_at is null and amount_minor > 0
      group by 1, 2, 3, 4, 5
    ) by_person group by 1, 2, 3, 4`;
}

/** Counts the entries that `source` reads or writes, in the same statement. With -1, it takes them back. */
export function counting(
  db: Db,
  source: WithSubquery,
  sign: 1 | -1 = 1,
): Preparable<unknown> & PromiseLike<unknown> {
  return db
    .with(source)
    .insert(spending)
    .select(totalsOf(source, sign))
    .onConflictDoUpdate({
      target: [flatId, month, category, sourceId],
      set: {
        totalMinor: sql`${totalMinor} + excluded.total_minor`,
        shares: sql`jsonb_strip_nulls(${shares} || coalesce((
          select jsonb_object_agg(key, nullif(value::bigint + coalesce((${shares} -> key)::bigint, 0), 0))
          from jsonb_each(excluded.shares)), '{}'))`,
      },
    });
}

export async function countSpending(
  db: Db,
  ids: string[],
  sign: 1 | -1 = 1,
): Promise<void> {
  const stored = db.select().from(entries).where(inArray(entries.id, ids));
  await counting(db, db.$with('stored').as(stored), sign);
}

/** Keeps the totals right while `rewrite` changes these entries. */
export async function recountingSpending(
  db: Db,
  ids: string[],
  rewrite: () => PromiseLike<unknown>,
): Promise<void> {
  await countSpending(db, ids, -1);
  await rewrite();
  await countSpending(db, ids);
}

const isCounted = and(
  eq(flatId, param('flatId')),
  sql`${sourceId} = any(${param('sourceIds')}::text::uuid[]) and ${shares} <> '{}'`,
);

const totalsBetween = prepared((db) =>
  db
    .select({
      month,
      category,
      flatMinor: sql`sum(${totalMinor})`.mapWith(Number),
      myMinor:
        sql`coalesce(sum((${shares} -> ${param('userId')}::text)::bigint), 0)`.mapWith(
          Number,
        ),
    })
    .from(spending)
    .where(and(isCounted, between(month, param('from'), param('until'))))
    .groupBy(month, category)
    .orderBy(month, category),
);

const firstMonthBy = (order: SQL) =>
  prepared((db) =>
    db
      .select({ month })
      .from(spending)
      .where(isCounted)
      .orderBy(order)
      .limit(1),
  );
const earliest = firstMonthBy(sql`${month}`);
const latest = firstMonthBy(desc(month));

export async function readSpending(
  db: Db,
  where: Record<'flatId' | 'userId' | 'from' | 'until', string> & {
    sourceIds: string[];
  },
): Promise<Spending> {
  const [totals, [first], [last]] = await Promise.all([
    totalsBetween(db, where),
    earliest(db, where),
    latest(db, where),
  ]);
  return {
    totals,
    firstMonth: first?.month ?? null,
    lastMonth: last?.month ?? null,
  };
}

/** The months whose stored totals are not what their entries come to. */
export async function listMiscountedMonths(
  db: Db,
  where: { flatId: string; sourceIds: string[] },
): Promise<string[]> {
  const own = sql`(select * from ${entries} where flat_id = ${where.flatId})`;
  const rows = await db.execute<{ month: string }>(
    sql`select distinct month from (
      select flat_id, month, category, source_id, total_minor, shares from ${spending} where flat_id = ${where.flatId}
      union all ${totalsOf(own, 1)}
    ) both_counts where shares <> '{}' and source_id in ${where.sourceIds}
    group by month, category, source_id, total_minor, shares having count(*) = 1 order by 1`,
  );
  return rows.map((row) => row.month);
}

export async function deleteSpending(
  db: Db,
  where: { flatId: string; sourceId: string },
): Promise<void> {
  await db
    .delete(spending)
    .where(and(eq(flatId, where.flatId), eq(sourceId, where.sourceId)));
}
