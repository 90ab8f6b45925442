import { LEDGER_PAGE_SIZE, type Expense } from '@flatmate/core';
import { and, count, desc, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries, resplitOffers } from '../schema/entries.ts';
import { entryOf } from './entry-rows.ts';

export interface StoredOffer {
  expenseId: string;
  shares: number[];
  isDeclined: boolean;
}

const ofItsExpense = eq(resplitOffers.expenseId, entries.id);
const isOpen = and(
  eq(resplitOffers.flatId, param('flatId')),
  eq(resplitOffers.isDeclined, false),
);

const openOffersByCreator = prepared((db) =>
  db
    .select({ createdBy: entries.createdBy, count: count() })
    .from(resplitOffers)
    .innerJoin(entries, ofItsExpense)
    .where(isOpen)
    .groupBy(entries.createdBy)
    .orderBy(entries.createdBy),
);

export function countOpenOffers(
  db: Db,
  { flatId }: { flatId: string },
): Promise<{ createdBy: string; count: number }[]> {
  return openOffersByCreator(db, { flatId });
}

const offeredEntries = prepared((db) =>
  db
    .select({ row: entries })
    .from(resplitOffers)
    .innerJoin(entries, ofItsExpense)
    .where(isOpen)
    .orderBy(desc(entries.date), desc(entries.position))
    .limit(LEDGER_PAGE_SIZE),
);

/** Latest date first. */
export async function listOfferedExpenses(
  db: Db,
  { flatId }: { flatId: string },
): Promise<Expense[]> {
  const rows = await offeredEntries(db, { flatId });
  return rows.map(({ row }) => entryOf(row) as Expense);
}

/** The standing expenses that have a period, each with its offer if it has one. */
export async function listPeriodExpenses(
  db: Db,
  { flatId }: { flatId: string },
): Promise<{ expense: Expense; stored: StoredOffer | null }[]> {
  const rows = await db
    .select({ row: entries, stored: resplitOffers })
    .from(entries)
    .leftJoin(resplitOffers, ofItsExpense)
    .where(
      and(
        eq(entries.flatId, flatId),
        sql`${entries.extras} -> 'period' is not null`,
        isNull(entries.deletedAt),
      ),
    );
  return rows.map(({ row, stored }) => ({
    expense: entryOf(row) as Expense,
    stored,
  }));
}

export async function findOffer(
  db: Db,
  { expenseId }: { expenseId: string },
): Promise<StoredOffer | undefined> {
  const [offer] = await db
    .select()
    .from(resplitOffers)
    .where(eq(resplitOffers.expenseId, expenseId));
  return offer;
}

/** Removes the offers on these expenses, and stores the given ones in their place. */
export async function replaceOffers(
  db: Db,
  {
    flatId,
    expenseIds,
    offers,
  }: { flatId: string; expenseIds: string[]; offers: StoredOffer[] },
): Promise<void> {
  await db
    .delete(resplitOffers)
    .where(inArray(resplitOffers.expenseId, expenseIds));
  if (offers.length === 0) return;
  await db
    .insert(resplitOffers)
    .values(offers.map((offer) => ({ ...offer, flatId })));
}
