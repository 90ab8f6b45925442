import type { ShoppingItem } from '@flatmate/core';
import { useCallback, useMemo, useRef, useState } from 'react';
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
  // Added to in place: the tick that follows redraws the list, and once is enough.
  const held = useRef(new Set<string>());
  const [heldIds, setHeldIds] = useState(held.current);
  const release = useRef<ReturnType<typeof setTimeout>>(undefined);
  const holdInPlace = useCallback((id: string) => {
    held.current.add(id);
    clearTimeout(release.current);
    release.current = setTimeout(() => {
      held.current = new Set();
      setHeldIds(held.current);
    }, LINGER_MS);
  }, []);

  return useMemo(() => {
    const newestFirst = [...items].reverse();
    const isPutAway = ({ id, boughtBy }: ShoppingItem): boolean =>
      boughtBy !== null && !heldIds.has(id);
    return {
      toBuy: newestFirst.filter((item) => !isPutAway(item)),
      bought: newestFirst.filter(isPutAway).sort(byLatestPurchase),
      holdInPlace,
    };
  }, [items, heldIds, holdInPlace]);
}
