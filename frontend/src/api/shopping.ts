import {
  clearingsOf,
  type ItemEdit,
  type NewItem,
  type ShoppingItem,
} from '@flatmate/core';
import { useMemo } from 'react';
import { newId } from '../platform/new-id';
import { useQueue } from './queue';

/** Each works offline, and resolves with false if the phone could not store it. */
export interface ShoppingActions {
  add: (items: NewItem[]) => Promise<boolean>;
  edit: (id: string, edit: ItemEdit) => Promise<boolean>;
  tick: (id: string) => Promise<boolean>;
  untick: (id: string) => Promise<boolean>;
  remove: (seen: ShoppingItem) => Promise<boolean>;
  clear: (bought: ShoppingItem[]) => Promise<boolean>;
}

async function areStored(...actions: Promise<unknown>[]): Promise<boolean> {
  return (await Promise.all(actions)).every(Boolean);
}

export function useShoppingActions(): ShoppingActions {
  const { enqueue } = useQueue();
  return useMemo(
    () => ({
      add: (items) =>
        areStored(
          ...items.map((item) => enqueue('addItem', { ...item, id: newId() })),
        ),
      edit: (id, edit) => areStored(enqueue('editItem', { ...edit, id })),
      tick: (id) =>
        areStored(
          enqueue('tickItem', { id, tappedAt: new Date().toISOString() }),
        ),
      untick: (id) => areStored(enqueue('untickItem', { id })),
      remove: ({ id, boughtBy }) =>
        areStored(
          enqueue('deleteItem', { id, unlessBought: boughtBy === null }),
        ),
      clear: (bought) =>
        areStored(
          ...clearingsOf(bought).map((seen) => enqueue('clearBought', seen)),
        ),
    }),
    [enqueue],
  );
}
