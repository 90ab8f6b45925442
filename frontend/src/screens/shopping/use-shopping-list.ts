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
  const toBuyIds: string[] = [];
  const bought: ShoppingItem[] = [];
  for (const item of shopping) {
    if (item.boughtBy) bought.push(item);
    else toBuyIds.push(item.id);
  }
  bought.reverse().sort(byLatestPurchase);
  return {
    toBuyIds: toBuyIds.reverse(),
    boughtIds: bought.map(({ id }) => id),
  };
}

export function useShoppingList(): ShoppingList {
  return useListed(selectList);
}
