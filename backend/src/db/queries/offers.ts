import type { Ledger, Offered, OfferRecord } from '@flatmate/core';
import { and, count, desc, eq, inArray, sql } from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared } from '../prepared.ts';
import { entries, expenseEdits } from '../schema/entries.ts';
import { resplitOffers } from '../schema/offers.ts';
import { bytesOfEntry, type Sized } from './recounts.ts';

const { expenseId, differences } = resplitOffers;
const { createdBy, potId } = entries;
const ofItsExpense = eq(expenseId, entries.id);
const isOpen = and(
  eq(resplitOffers.flatId, param('flatId')),
  eq(resplitOffers.isDeclined, false),
);

const countsByCreator = prepared((db) =>
  db
    .select({ createdBy, count: count() })
    .from(resplitOffers)
    .innerJoin(entries, ofItsExpense)
    .where(isOpen)
    .groupBy(createdBy)
    .orderBy(createdBy),
);

const differencesByCreator = prepared((db) => {
  const userId = sql<string>`moved."userId"`;
  const changeMinor = sql`sum(moved."changeMinor")`;
  return db
    .select({
      userId,
      createdBy,
      potId,
      changeMinor: changeMinor.mapWith(Number),
    })
    .from(resplitOffers)
    .innerJoin(entries, ofItsExpense)
    .innerJoin(
      sql`jsonb_to_recordset(${differences}) as moved("userId" uuid, "changeMinor" integer)`,
      sql`true`,
    )
    .where(isOpen)
    .groupBy(createdBy, userId, potId)
    .having(sql`${changeMinor} <> 0`)
    .orderBy(createdBy, userId, potId);
});

export async function listOffered(
  db: Db,
  where: { flatId: string },
): Promise<Offered[]> {
  const lines = await differencesByCreator(db, where);
  return lines.map(({ potId, ...line }) => (potId ? { ...line, potId } : line));
}

/** What the ledger's section says of the offers: nothing while there are none. */
export async function summariseOffers(
  db: Db,
  where: { flatId: string },
): Promise<Pick<Ledger, 'resplits' | 'offered'>> {
  const resplits = await countsByCreator(db, where);
  return resplits.length > 0
    ? { resplits, offered: await listOffered(db, where) }
    : {};
}

const openOffers = prepared((db) =>
  db
    .select({ expenseId, bytes: bytesOfEntry, createdBy, differences })
    .from(resplitOffers)
    .innerJoin(entries, ofItsExpense)
    .where(isOpen)
    .orderBy(desc(entries.date), desc(entries.position)),
);

export type OpenOffer = Sized &
  Pick<OfferRecord, 'differences'> & { createdBy: string };

/** Latest date first. */
export function listOpenOffers(
  db: Db,
  where: { flatId: string },
): Promise<OpenOffer[]> {
  return openOffers(db, where);
}

/** By expense; null removes its offer. */
export async function replaceOffers(
  db: Db,
  {
    flatId,
    offers,
  }: { flatId: string; offers: Map<string, OfferRecord | null> },
): Promise<void> {
  const rows = [...offers].flatMap(([id, offer]) =>
    offer ? { id, ...offer } : [],
  );
  await db.delete(resplitOffers).where(inArray(expenseId, [...offers.keys()]));
  await db.execute(sql`
    insert into ${resplitOffers} (flat_id, expense_id, shares, differences, is_declined)
    select ${flatId}::uuid, made.* from json_to_recordset(${JSON.stringify(rows)}::json)
      as made(id uuid, shares jsonb, differences jsonb, "isDeclined" boolean)`);
}

export async function declineOffers(
  db: Db,
  { expenseIds }: { expenseIds: string[] },
): Promise<void> {
  await db
    .update(resplitOffers)
    .set({ isDeclined: true })
    .where(inArray(expenseId, expenseIds));
}

export async function replacePersonInCauses(
  db: Db,
  {
    flatId,
    fromId,
    intoId,
  }: { flatId: string; fromId: string; intoId: string },
): Promise<void> {
  const { causes } = expenseEdits;
  const flatIdOfEdit = db
    .select({ flatId: entries.flatId })
    .from(entries)
    .where(eq(entries.id, expenseEdits.expenseId));
  await db
    .update(expenseEdits)
    .set({ causes: sql`replace(${causes}::text, ${fromId}, ${intoId})::jsonb` })
    .where(
      sql`${causes} @> ${JSON.stringify([{ userId: fromId }])}::jsonb and ${flatIdOfEdit} = ${flatId}`,
    );
}
