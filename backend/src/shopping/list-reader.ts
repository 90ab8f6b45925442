import type { ShoppingItem } from '@flatmate/core';
import { LRUCache } from 'lru-cache';
import {
  countItems,
  listItems,
  listItemsWrittenSince,
  markOfReading,
} from '../db/queries/shopping.ts';
import type { FlatView } from '../sync/section-registry.ts';

/** A shorter list is read whole in less time than it takes to ask what changed. */
const LONG_LIST = 400;
const ITEMS_KEPT = 10_000;

interface Reading {
  revision: number;
  mark: string;
  /** In the list's order. */
  items: Map<string, ShoppingItem>;
}

/** Null when items have joined or left the list. */
async function readChanges(
  { db, flat }: FlatView,
  last: Reading,
): Promise<Reading['items'] | null> {
  const where = { flatId: flat.id, mark: last.mark };
  if ((await countItems(db, where)) !== last.items.size) return null;
  const items = new Map(last.items);
  for (const item of await listItemsWrittenSince(db, where)) {
    items.set(item.id, item);
  }
  return items.size === last.items.size ? items : null;
}

/** After a tick in a long list, it reads that row and not all the others. */
export class ListReader {
  readonly #readings = new LRUCache<string, Reading>({
    maxSize: ITEMS_KEPT,
    sizeCalculation: ({ items }) => items.size,
  });

  async read(view: FlatView): Promise<ShoppingItem[]> {
    const { id: flatId, revision } = view.flat;
    const last = this.#readings.get(flatId);
    const changed =
      last && last.revision <= revision ? await readChanges(view, last) : null;
    const list = changed
      ? [...changed.values()]
      : await listItems(view.db, { flatId });
    if (list.length < LONG_LIST) {
      this.#readings.delete(flatId);
    } else {
      this.#readings.set(flatId, {
        revision,
        mark: await markOfReading(view.db),
        items: changed ?? new Map(list.map((item) => [item.id, item])),
      });
    }
    return list;
  }
}
