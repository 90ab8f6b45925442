import { randomUUID } from 'node:crypto';
import {
  editedItem,
  itemFrom,
  LIMITS,
  mayTick,
  mayUntick,
  personNow,
  required,
  RuleError,
  tapTimeOf,
  type ClearBought,
  type ItemEdit,
  type NewItem,
  type Purchase,
  type ShoppingItem,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  countItems,
  countKnownItems,
  createItem,
  findItem,
  listEarlierNames,
  listItems,
  moveItemsToPerson,
  removeBoughtItems,
  removeItem,
  saveItemDetails,
  savePurchase,
  type StoredItem,
} from '../db/queries/shopping.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { found } from '../write/refusals.ts';
import { Writer } from '../write/writer.ts';
import { revokeXp } from '../xp/awards.ts';
import { buyItem, followExpenses } from './purchases.ts';

async function requireItem(
  { db, flat }: FlatChange,
  id: string,
): Promise<StoredItem> {
  return found(await findItem(db, { flatId: flat.id, id }), 'item');
}

function requireOnList({ item, removedAt }: StoredItem): void {
  if (removedAt !== null) {
    throw new RuleError('missing', `“${item.name}” is no longer on the list`);
  }
}

@Injectable()
export class ShoppingService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    hooks: FlatHooks,
  ) {
    sections.provide('shopping', ({ db, flat }) =>
      listItems(db, { flatId: flat.id }),
    );
    sections.provide('earlierItems', ({ db, flat }) =>
      listEarlierNames(db, { flatId: flat.id }),
    );
    followExpenses(hooks);
    hooks.on('personMerged', async (change, people) => {
      await moveItemsToPerson(change.db, { flatId: change.flat.id, ...people });
      change.touch('shopping');
    });
  }

  add(caller: Caller, input: NewItem): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const flatId = change.flat.id;
      const item = itemFrom(input, {
        id: input.id ?? randomUUID(),
        flatId,
        addedBy: caller.userId,
      });
      // A taken id is either this item sent again, or another flat's and so unknown.
      if (!(await createItem(change.db, item))) {
        return (await requireItem(change, item.id)).item;
      }
      if ((await countItems(change.db, { flatId })) > LIMITS.shoppingItems) {
        throw new RuleError(
          'conflict',
          `The list holds at most ${LIMITS.shoppingItems} items. Clear or delete some first`,
        );
      }
      change.touch('shopping');
      return item;
    });
  }

  edit(caller: Caller, id: string, edit: ItemEdit): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const stored = await requireItem(change, id);
      requireOnList(stored);
      const item = editedItem(stored.item, edit);
      if (item === stored.item) return item;
      await saveItemDetails(change.db, item);
      change.touch('shopping');
      return item;
    });
  }

  tick(
    caller: Caller,
    id: string,
    { boughtAt }: Purchase,
  ): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const stored = await requireItem(change, id);
      if (!mayTick(stored.item)) return stored.item;
      requireOnList(stored);
      return buyItem(change, stored.item, {
        userId: caller.userId,
        at: tapTimeOf(boughtAt, change.now),
      });
    });
  }

  untick(caller: Caller, id: string): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const stored = await requireItem(change, id);
      requireOnList(stored);
      if (stored.item.boughtBy === null) return stored.item;
      if (!mayUntick(stored.item, caller.userId, change.members)) {
        throw new RuleError(
          'forbidden',
          `Only the buyer can untick “${stored.item.name}”`,
        );
      }
      const item = { ...stored.item, boughtBy: null, boughtAt: null };
      await savePurchase(change.db, { ...item, purchaseId: null });
      await revokeXp(change, required(stored.purchaseId));
      change.touch('shopping');
      return item;
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const { item, removedAt } = await requireItem(change, id);
      if (removedAt !== null) return;
      await removeItem(change.db, {
        flatId: change.flat.id,
        id,
        now: change.now.toISOString(),
      });
      change.touch('shopping');
      if (item.boughtBy !== null) change.touch('earlierItems');
    });
  }

  clearBought(
    caller: Caller,
    { itemIds, boughtBy }: ClearBought,
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const where = { flatId: change.flat.id, ids: [...new Set(itemIds)] };
      if ((await countKnownItems(change.db, where)) < where.ids.length) {
        throw new RuleError('missing', 'One of those items was not found');
      }
      await removeBoughtItems(change.db, {
        ...where,
        boughtBy: boughtBy
          ? (personNow(change.members, boughtBy)?.userId ?? boughtBy)
          : null,
        now: change.now.toISOString(),
      });
      change.touch('shopping', 'earlierItems');
    });
  }
}
