import type { NewItem, ShoppingItem } from '../contract/shopping.ts';

export function itemFrom(
  { name, quantity }: NewItem,
  origin: Pick<ShoppingItem, 'id' | 'flatId' | 'addedBy'>,
): ShoppingItem {
  return {
    ...origin,
    name,
    quantity: quantity || null,
    boughtBy: null,
    boughtAt: null,
    expenseId: null,
  };
}

/** The first buyer keeps an item. */
export function mayTick(item: ShoppingItem): boolean {
  return item.boughtBy === null;
}

export function mayUntick(item: ShoppingItem, userId: string): boolean {
  return item.boughtBy === userId;
}
