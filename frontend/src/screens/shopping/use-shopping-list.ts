import type { ShoppingItem } from '@flatmate/core';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useSection } from '../../api/flat';

const LINGER_MS = 800;

interface ShoppingList {
  /** Newest first, so that an added item appears under the field that added it. */
  toBuy: ShoppingItem[];
  /** Latest purchase first. */
  bought: ShoppingItem[];
  /** Keeps a ticked item in `toBuy` until the taps pause, so that no row moves under a thumb. */
  holdInPlace: (id: string) => void;
}

function byLatestPurchase(a: ShoppingItem, b: ShoppingItem): number {
  if (a.boughtAt === b.boughtAt) return 0;
  return String(a.boughtAt) < String(b.boughtAt) ? 1 : -1;
}

export function useShoppingList(): ShoppingList {
  const items = useSection('shopping');
  const [heldIds, setHeldIds] = useState<string[]>([]);
  const holdInPlace = useCallback(
    (id: string) => setHeldIds((held) => [...held, id]),
    [],
  );

  useEffect(() => {
    if (heldIds.length === 0) return;
    const timer = setTimeout(() => setHeldIds([]), LINGER_MS);
    return () => clearTimeout(timer);
  }, [heldIds]);

  return useMemo(() => {
    const newestFirst = [...items].reverse();
    const isPutAway = ({ id, boughtBy }: ShoppingItem): boolean =>
      boughtBy !== null && !heldIds.includes(id);
    return {
      toBuy: newestFirst.filter((item) => !isPutAway(item)),
      bought: newestFirst.filter(isPutAway).sort(byLatestPurchase),
      holdInPlace,
    };
  }, [items, heldIds, holdInPlace]);
}
