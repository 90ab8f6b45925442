import type { NewItem } from '@flatmate/core';
import { useMemo } from 'react';
import { newId } from '../platform/new-id';
import { useQueue } from './queue';

/** Each works offline, and resolves with false if the phone could not store it. */
export interface ShoppingActions {
  add: (item: NewItem) => Promise<boolean>;
  tick: (id: string) => Promise<boolean>;
  untick: (id: string) => Promise<boolean>;
  remove: (id: string) => Promise<boolean>;
  clear: (itemIds: string[]) => Promise<boolean>;
}

export function useShoppingActions(): ShoppingActions {
  const { enqueue } = useQueue();
  return useMemo(
    () => ({
      add: (item) => enqueue('addItem', { ...item, id: newId() }).then(Boolean),
      tick: (id) =>
        enqueue('tickItem', { id, tappedAt: new Date().toISOString() }).then(
          Boolean,
        ),
      untick: (id) => enqueue('untickItem', { id }).then(Boolean),
      remove: (id) => enqueue('deleteItem', { id }).then(Boolean),
      clear: (itemIds) => enqueue('clearBought', { itemIds }).then(Boolean),
    }),
    [enqueue],
  );
}
