import type { FlatSnapshot, ShoppingItem } from '@flatmate/core';
import { useListed } from '../../api/rows';

interface ShoppingList {
  /** Newest first, so that an added item appears under the field that added it. */
  toBuyIds: string[];
  /** Latest purchase first. */
  boughtIds: string[];
}

function byLatestPurchase(a: ShoppingItem, b: ShoppingItem): number {
  if (a.boughtAt === b.boughtAt) return 0;
  return String(a.boughtAt) < String(b.boughtAt) ? 1 : -1;
}

function selectList({ shopping }: FlatSnapshot): ShoppingList {
  const newestFirst = [...shopping].reverse();
  return {
    toBuyIds: newestFirst
      .filter(({ boughtBy }) => !boughtBy)
      .map(({ id }) => id),
    boughtIds: newestFirst
      .filter(({ boughtBy }) => boughtBy)
      .sort(byLatestPurchase)
      .map(({ id }) => id),
  };
}

export function useShoppingList(): ShoppingList {
  return useListed(selectList);
}
