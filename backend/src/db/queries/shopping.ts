import { LIMITS, required, type ShoppingItem } from '@flatmate/core';
import {
  and,
  count,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  isNull,
  sql,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rawParam, rowParams } from '../prepared.ts';
import { shoppingItems, type ShoppingItemRow } from '../schema/shopping.ts';
import { replacePerson, type Pair } from './merges.ts';

const { position, purchaseId, removedAt, repeatOf, ...itemColumns } =
  getTableColumns(shoppingItems);

const inFlat = eq(shoppingItems.flatId, param('flatId'));
const onList = and(inFlat, isNull(removedAt));
const isEarlierPurchase = and(
  inFlat,
  isNotNull(removedAt),
  isNotNull(shoppingItems.boughtBy),
);
const isItem = and(inFlat, eq(shoppingItems.id, param('id')));
const isAmongIds = sql`${shoppingItems.id} = any(${param('ids')}::uuid[])`;
const isMeantByIds = sql`${shoppingItems.id} in (
  select coalesce(repeat_of, id) from ${shoppingItems} where ${isAmongIds})`;

const itemsOnList = prepared((db) =>
  db.select(itemColumns).from(shoppingItems).where(onList).orderBy(position),
);

export function listItems(
  db: Db,
  where: { flatId: string },
): Promise<ShoppingItem[]> {
  return itemsOnList(db, where);
}

const oldestUnfinished = prepared((db) =>
  db
    .select({
      mark: sql<string>`xid(pg_snapshot_xmin(pg_current_snapshot()))::text`,
    })
    .from(sql`(select) as once`),
);

/** Whatever this transaction cannot see yet is written by one with this id or a later one. */
export async function markOfReading(db: Db): Promise<string> {
  return required((await oldestUnfinished(db, {}))[0]).mark;
}

const itemsWrittenSince = prepared((db) =>
  db
    .select(itemColumns)
    .from(shoppingItems)
    .where(
      and(onList, sql`age(xmin) <= (select age(${param('mark')}::text::xid))`),
    ),
);

/** By the database's own record of who wrote each row, so that no write can be missed. */
export function listItemsWrittenSince(
  db: Db,
  where: { flatId: string; mark: string },
): Promise<ShoppingItem[]> {
  return itemsWrittenSince(db, where);
}

const PURCHASES_REMEMBERED = 1_000;
const NAMES_SUGGESTED = 150;

const earlierNames = prepared((db) => {
  const latest = db
    .select({ name: shoppingItems.name, position })
    .from(shoppingItems)
    .where(isEarlierPurchase)
    .orderBy(desc(position))
    .limit(PURCHASES_REMEMBERED)
    .as('latest');
  return db
    .select({
      name: sql<string>`(array_agg(${latest.name} order by ${latest.position} desc))[1]`,
    })
    .from(latest)
    .groupBy(sql`lower(${latest.name})`)
    .orderBy(desc(count()), sql`max(${latest.position}) desc`)
    .limit(NAMES_SUGGESTED);
});

/** What was bought and cleared, the most often bought first, as it was last spelled. */
export async function listEarlierNames(
  db: Db,
  where: { flatId: string },
): Promise<string[]> {
  return (await earlierNames(db, where)).map(({ name }) => name);
}

const clearedPurchases = prepared((db) =>
  db
    .select(itemColumns)
    .from(shoppingItems)
    .where(
      and(
        isEarlierPurchase,
        isNull(shoppingItems.expenseId),
        gt(shoppingItems.boughtAt, param('boughtSince')),
      ),
    )
    .orderBy(desc(position))
    .limit(LIMITS.shoppingItems),
);

/** What left the list before it was logged as an expense. */
export async function listClearedPurchases(
  db: Db,
  where: { flatId: string; boughtSince: string },
): Promise<ShoppingItem[]> {
  return (await clearedPurchases(db, where)).reverse();
}

const listLength = prepared((db) =>
  db.select({ total: count() }).from(shoppingItems).where(onList),
);

export async function countItems(
  db: Db,
  where: { flatId: string },
): Promise<number> {
  const [row] = await listLength(db, where);
  return row?.total ?? 0;
}

export interface StoredItem extends Pick<
  ShoppingItemRow,
  'purchaseId' | 'removedAt' | 'repeatOf'
> {
  item: ShoppingItem;
}

const itemById = prepared((db) =>
  db
    .select({ item: itemColumns, purchaseId, removedAt, repeatOf })
    .from(shoppingItems)
    .where(isItem),
);

/** Removed items too. */
export async function findItem(
  db: Db,
  where: { flatId: string; id: string },
): Promise<StoredItem | undefined> {
  const [stored] = await itemById(db, where);
  return stored;
}

const itemsByIds = prepared((db) =>
  db
    .select(itemColumns)
    .from(shoppingItems)
    .where(and(inFlat, isMeantByIds))
    .orderBy(position),
);

export function findItems(
  db: Db,
  where: { flatId: string; ids: string[] },
): Promise<ShoppingItem[]> {
  return itemsByIds(db, where);
}

const insertItem = prepared((db) =>
  db
    .insert(shoppingItems)
    .values(
      rowParams(
        shoppingItems,
        'position',
        'purchaseId',
        'removedAt',
        'repeatOf',
      ),
    )
    .onConflictDoNothing()
    .returning({ id: shoppingItems.id }),
);

/** False when the id is taken. */
export async function createItem(db: Db, item: ShoppingItem): Promise<boolean> {
  return (await insertItem(db, item)).length > 0;
}

/** A repeat that is given details of its own joins the list. */
export async function saveItemDetails(
  db: Db,
  { id, name, quantity }: ShoppingItem,
): Promise<void> {
  await db
    .update(shoppingItems)
    .set({ name, quantity, removedAt: null, repeatOf: null })
    .where(eq(shoppingItems.id, id));
}

const updatePurchase = prepared((db) =>
  db
    .update(shoppingItems)
    .set({
      boughtBy: rawParam('boughtBy'),
      boughtAt: rawParam('boughtAt'),
      purchaseId: rawParam('purchaseId'),
      expenseId: rawParam('expenseId'),
    })
    .where(isItem),
);

export async function savePurchase(
  db: Db,
  item: ShoppingItem & Pick<ShoppingItemRow, 'purchaseId'>,
): Promise<void> {
  await updatePurchase(db, item);
}

export async function linkExpense(
  db: Db,
  { ids, expenseId }: { ids: string[]; expenseId: string },
): Promise<void> {
  await db
    .update(shoppingItems)
    .set({ expenseId })
    .where(inArray(shoppingItems.id, ids));
}

const unlink = prepared((db) =>
  db
    .update(shoppingItems)
    .set({ expenseId: null })
    .where(and(inFlat, eq(shoppingItems.expenseId, param('expenseId'))))
    .returning({ id: shoppingItems.id }),
);

/** False when no item had been turned into that expense. */
export async function unlinkExpense(
  db: Db,
  where: { flatId: string; expenseId: string },
): Promise<boolean> {
  return (await unlink(db, where)).length > 0;
}

const markRemoved = prepared((db) =>
  db
    .update(shoppingItems)
    .set({ removedAt: rawParam('now'), repeatOf: rawParam('repeatOf') })
    .where(isItem),
);

export async function removeItem(
  db: Db,
  values: { flatId: string; id: string; now: string; repeatOf?: string },
): Promise<void> {
  await markRemoved(db, { repeatOf: null, ...values });
}

const knownItems = prepared((db) =>
  db
    .select({ total: count() })
    .from(shoppingItems)
    .where(and(inFlat, isAmongIds)),
);

/** How many of `ids` are this flat's, removed or not. */
export async function countKnownItems(
  db: Db,
  where: { flatId: string; ids: string[] },
): Promise<number> {
  const [row] = await knownItems(db, where);
  return row?.total ?? 0;
}

const markBoughtRemoved = prepared((db) =>
  db
    .update(shoppingItems)
    .set({ removedAt: rawParam('now') })
    .where(
      and(
        onList,
        isMeantByIds,
        sql`${shoppingItems.boughtBy} = coalesce(${param('boughtBy')}::uuid, ${shoppingItems.boughtBy})`,
      ),
    ),
);

/** With no `boughtBy`, whoever bought them. */
export async function removeBoughtItems(
  db: Db,
  values: {
    flatId: string;
    ids: string[];
    boughtBy: string | null;
    now: string;
  },
): Promise<void> {
  await markBoughtRemoved(db, values);
}

export async function moveItemsToPerson(db: Db, pair: Pair): Promise<void> {
  await replacePerson(db, shoppingItems, 'addedBy', pair);
  await replacePerson(db, shoppingItems, 'boughtBy', pair);
}
