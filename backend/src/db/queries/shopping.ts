import type { ShoppingItem } from '@flatmate/core';
import {
  and,
  count,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  sql,
} from 'drizzle-orm';
import type { Db } from '../database.ts';
import { param, prepared, rawParam, rowParams } from '../prepared.ts';
import { shoppingItems, type ShoppingItemRow } from '../schema/shopping.ts';

const { position, purchaseId, removedAt, ...itemColumns } =
  getTableColumns(shoppingItems);

const inFlat = eq(shoppingItems.flatId, param('flatId'));
const onList = and(inFlat, isNull(removedAt));
const isItem = and(inFlat, eq(shoppingItems.id, param('id')));
const isAmongIds = sql`${shoppingItems.id} = any(${param('ids')}::uuid[])`;

const itemsOnList = prepared((db) =>
  db.select(itemColumns).from(shoppingItems).where(onList).orderBy(position),
);

export function listItems(
  db: Db,
  where: { flatId: string },
): Promise<ShoppingItem[]> {
  return itemsOnList(db, where);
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
  'purchaseId' | 'removedAt'
> {
  item: ShoppingItem;
}

const itemById = prepared((db) =>
  db
    .select({ item: itemColumns, purchaseId, removedAt })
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

const insertItem = prepared((db) =>
  db
    .insert(shoppingItems)
    .values(rowParams(shoppingItems, 'position', 'purchaseId', 'removedAt'))
    .onConflictDoNothing()
    .returning({ id: shoppingItems.id }),
);

/** False when the id is taken. */
export async function createItem(db: Db, item: ShoppingItem): Promise<boolean> {
  return (await insertItem(db, item)).length > 0;
}

const updatePurchase = prepared((db) =>
  db
    .update(shoppingItems)
    .set({
      boughtBy: rawParam('boughtBy'),
      boughtAt: rawParam('boughtAt'),
      purchaseId: rawParam('purchaseId'),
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
  { id, expenseId }: { id: string; expenseId: string },
): Promise<void> {
  await db
    .update(shoppingItems)
    .set({ expenseId })
    .where(eq(shoppingItems.id, id));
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
    .set({ removedAt: rawParam('now') })
    .where(isItem),
);

export async function removeItem(
  db: Db,
  values: { flatId: string; id: string; now: string },
): Promise<void> {
  await markRemoved(db, values);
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
    .where(and(onList, isAmongIds, isNotNull(shoppingItems.boughtBy))),
);

export async function removeBoughtItems(
  db: Db,
  values: { flatId: string; ids: string[]; now: string },
): Promise<void> {
  await markBoughtRemoved(db, values);
}
