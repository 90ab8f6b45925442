import type { DaySpan, Expense, Standing, Warrant } from '@flatmate/core';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries } from '../schema/entries.ts';
import { recounts, resplitOffers } from '../schema/offers.ts';
import { listRefundsOf } from './entries.ts';
import { entryOf } from './entry-rows.ts';

/** Which of a flat's expenses: those for any of some days, a bill's, these, or those that are on offer or that a merge fixed. */
export type Reach =
  | { span: DaySpan }
  | { billId: string }
  | { expenseIds: string[] }
  | 'unsettled';

export interface Sized {
  expenseId: string;
  bytes: number;
}
export type Recount = typeof recounts.$inferSelect;

/** As stored, which does not unpack the entry. A long list of days is compressed to about a tenth. */
export const bytesOfEntry = sql<number>`500 + coalesce(pg_column_size(${entries.extras}), 0)`;

/** Each can be answered from an index, and no entry meets two. */
function conditionsOf(flatId: string, reach: Reach): SQL[] {
  if (reach === 'unsettled') {
    const isOffered = sql`id in (select expense_id from ${resplitOffers} where flat_id = ${flatId})`;
    return [
      isOffered,
      sql`flat_id = ${flatId} and extras ? 'sharedAs' and not ${isOffered}`,
    ];
  }
  if ('billId' in reach) return [sql`bill_id = ${reach.billId}`];
  if ('expenseIds' in reach) {
    // One value, since there may be thousands.
    return [sql`id = any(${sql.param(reach.expenseIds)}::uuid[])`];
  }
  const { from, to } = reach.span;
  return [
    sql`flat_id = ${flatId} and extras -> 'period' is not null
      and extras -> 'period' ->> 'to' >= ${from} and extras -> 'period' ->> 'from' <= ${to}`,
    sql`flat_id = ${flatId} and date between ${from} and ${to}
      and bill_id is not null and extras -> 'period' is null`,
  ];
}

function within(flatId: string, reach: Reach): SQL {
  const selects = conditionsOf(flatId, reach).map(
    (condition) =>
      sql`select id as "expenseId", ${bytesOfEntry} as bytes from ${entries} where kind <> 'settlement' and ${condition}`,
  );
  return sql.join(selects, sql` union all `);
}

export async function listWithin(
  db: Db,
  { flatId, reach }: { flatId: string; reach: Reach },
): Promise<Sized[]> {
  return db
    .select({ expenseId: sql<string>`"expenseId"`, bytes: sql<number>`bytes` })
    .from(sql`(${within(flatId, reach)}) reached`);
}

/** An expense that was waiting to be offered is still only offered. */
export async function addRecounts(
  db: Db,
  {
    flatId,
    reach,
    warrant,
    editedBy,
  }: { flatId: string; reach: Reach; warrant: Warrant; editedBy: string },
): Promise<void> {
  await db.execute(sql`
    insert into ${recounts} (expense_id, bytes, flat_id, warrant, edited_by)
    select reached.*, ${flatId}::uuid, ${warrant && JSON.stringify(warrant)}::jsonb, ${editedBy}::uuid
    from (${within(flatId, reach)}) reached
    on conflict (expense_id) do update set
      warrant = case when recounts.warrant is not null then excluded.warrant end, edited_by = excluded.edited_by`);
}

const waitingInFlat = prepared((db) =>
  db
    .select()
    .from(recounts)
    .where(eq(recounts.flatId, param('flatId')))
    .limit(param('limit')),
);

export function listRecounts(
  db: Db,
  where: { flatId: string; limit: number },
): Promise<Recount[]> {
  return waitingInFlat(db, where);
}

const flatsWaiting = prepared((db) =>
  db.selectDistinct({ flatId: recounts.flatId }).from(recounts),
);

export async function listFlatIdsWithRecounts(db: Db): Promise<string[]> {
  return (await flatsWaiting(db, {})).map(({ flatId }) => flatId);
}

export async function deleteRecounts(
  db: Db,
  { expenseIds }: { expenseIds: string[] },
): Promise<void> {
  await db.delete(recounts).where(inArray(recounts.expenseId, expenseIds));
}

export async function withdrawWarrants(
  db: Db,
  { flatId }: { flatId: string },
): Promise<void> {
  await db
    .update(recounts)
    .set({ warrant: null })
    .where(eq(recounts.flatId, flatId));
}

/** These expenses, in this order, each with its refunds and its offer. */
export async function listStandings(
  db: Db,
  batch: Sized[],
): Promise<Standing[]> {
  const ids = batch.map(({ expenseId }) => expenseId);
  const { shares, differences, isDeclined } = resplitOffers;
  const rows = await db
    .select({ row: entries, offer: { shares, differences, isDeclined } })
    .from(entries)
    .leftJoin(resplitOffers, eq(resplitOffers.expenseId, entries.id))
    .where(inArray(entries.id, ids));
  const standings = rows
    .sort((a, b) => ids.indexOf(a.row.id) - ids.indexOf(b.row.id))
    .map(({ row, offer }) => ({ expense: entryOf(row) as Expense, offer }));
  const refunds = await listRefundsOf(
    db,
    standings.map(({ expense }) => expense),
  );
  return standings.map((standing) => ({
    ...standing,
    refunds: refunds.filter(({ refundOf }) => refundOf === standing.expense.id),
  }));
}
