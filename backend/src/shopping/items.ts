import { phrase, RuleError } from '@flatmate/core';
import {
  countKnownItems,
  findItem,
  type StoredItem,
} from '../db/queries/shopping.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { found } from '../write/refusals.ts';

export async function requireItem(
  { db, flat }: FlatChange,
  id: string,
): Promise<StoredItem> {
  return found(await findItem(db, { flatId: flat.id, id }), 'item');
}

/** For a repeat, the listed item that it stands for. */
export async function requireMeantItem(
  change: FlatChange,
  id: string,
): Promise<StoredItem> {
  const stored = await requireItem(change, id);
  return stored.repeatOf ? requireItem(change, stored.repeatOf) : stored;
}

export function requireOnList({ item, removedAt }: StoredItem): void {
  if (removedAt !== null) {
    throw new RuleError(
      'missing',
      phrase('itemOffList', '“{name}” is no longer on the list', {
        name: item.name,
      }),
    );
  }
}

export async function requireItemIds(
  { db, flat }: FlatChange,
  itemIds: string[],
): Promise<{ flatId: string; ids: string[] }> {
  const where = { flatId: flat.id, ids: [...new Set(itemIds)] };
  if ((await countKnownItems(db, where)) < where.ids.length) {
    throw new RuleError(
      'missing',
      phrase('itemsNotFound', 'One of those items was not found'),
    );
  }
  return where;
}
