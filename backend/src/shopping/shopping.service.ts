import { randomUUID } from 'node:crypto';
import {
  checkRenaming,
  editedItem,
  itemFrom,
  LIMITS,
  listedTwin,
  mayTick,
  mayUntick,
  personNow,
  phrase,
  required,
  RuleError,
  tapTimeOf,
  TIME_TO_LOG_MS,
  untickedItem,
  type ClearBought,
  type ItemEdit,
  type ItemRemovalQuery,
  type NewItem,
  type Purchase,
  type ShoppingItem,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { instantAfter } from '../clock.ts';
import {
  countItems,
  createItem,
  listClearedPurchases,
  listEarlierNames,
  listItems,
  moveItemsToPerson,
  removeBoughtItems,
  removeItem,
  saveItemDetails,
  savePurchase,
} from '../db/queries/shopping.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { Writer } from '../write/writer.ts';
import { revokeXp } from '../xp/awards.ts';
import {
  requireItem,
  requireItemIds,
  requireMeantItem,
  requireOnList,
} from './items.ts';
import { ListReader } from './list-reader.ts';
import { buyItem, followExpenses } from './purchases.ts';

const OFF_LIST_SECTIONS = ['earlierItems', 'clearedPurchases'] as const;

/** The listed item takes the quantity, if it has none. */
async function standFor(
  change: FlatChange,
  repeat: ShoppingItem,
  twin: ShoppingItem,
): Promise<ShoppingItem> {
  await removeItem(change.db, {
    flatId: change.flat.id,
    id: repeat.id,
    now: change.now.toISOString(),
    repeatOf: twin.id,
  });
  return saveEdit(change, twin, { quantity: twin.quantity ?? repeat.quantity });
}

async function saveEdit(
  change: FlatChange,
  before: ShoppingItem,
  edit: ItemEdit,
): Promise<ShoppingItem> {
  const item = editedItem(before, edit);
  if (item === before) return item;
  await saveItemDetails(change.db, item);
  change.touch('shopping');
  return item;
}

@Injectable()
export class ShoppingService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    hooks: FlatHooks,
  ) {
    const reader = new ListReader();
    sections.provide('shopping', (view) => reader.read(view));
    sections.provide('earlierItems', ({ db, flat }) =>
      listEarlierNames(db, { flatId: flat.id }),
    );
    sections.providePerReader(
      'clearedPurchases',
      ({ db, flat, now }) =>
        listClearedPurchases(db, {
          flatId: flat.id,
          boughtSince: instantAfter(now, -TIME_TO_LOG_MS),
        }),
      (items, { userId }) =>
        items.filter(({ boughtBy }) => boughtBy === userId),
    );
    followExpenses(hooks);
    hooks.on('personMerged', async (change, people) => {
      await moveItemsToPerson(change.db, { flatId: change.flat.id, ...people });
      change.touch('shopping', 'clearedPurchases');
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
      const twin =
        input.unlessListed &&
        listedTwin(item, await listItems(change.db, { flatId }));
      if (twin) return standFor(change, item, twin);
      if ((await countItems(change.db, { flatId })) > LIMITS.shoppingItems) {
        throw new RuleError(
          'conflict',
          phrase(
            'listFull',
            'The list holds at most {most} items. Clear or delete some first',
            { most: LIMITS.shoppingItems },
          ),
        );
      }
      change.touch('shopping');
      return item;
    });
  }

  edit(caller: Caller, id: string, edit: ItemEdit): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const stored = await requireItem(change, id);
      const { name } = editedItem(stored.item, edit);
      const isRenamed = name !== stored.item.name;
      if (isRenamed && edit.unlessListed) {
        checkRenaming(
          stored.item,
          name,
          await listItems(change.db, { flatId: change.flat.id }),
        );
      }
      if (isRenamed && stored.repeatOf) {
        return saveEdit(change, stored.item, edit);
      }
      const meant = await requireMeantItem(change, id);
      requireOnList(meant);
      return saveEdit(change, meant.item, edit);
    });
  }

  tick(
    caller: Caller,
    id: string,
    { boughtAt }: Purchase,
  ): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const stored = await requireMeantItem(change, id);
      if (!mayTick(stored.item)) return stored.item;
      // It was deleted while the buyer was in the shop.
      if (stored.removedAt !== null) change.touch(...OFF_LIST_SECTIONS);
      return buyItem(change, stored.item, {
        userId: caller.userId,
        at: tapTimeOf(boughtAt, change.now),
      });
    });
  }

  untick(caller: Caller, id: string): Promise<ShoppingItem> {
    return this.writer.inFlat(caller, async (change) => {
      const stored = await requireMeantItem(change, id);
      requireOnList(stored);
      if (stored.item.boughtBy === null) return stored.item;
      if (!mayUntick(stored.item, caller.userId, change.members)) {
        throw new RuleError(
          'forbidden',
          phrase('notYourPurchase', 'Only the buyer can untick “{name}”', {
            name: stored.item.name,
          }),
        );
      }
      const item = untickedItem(stored.item);
      await savePurchase(change.db, { ...item, purchaseId: null });
      await revokeXp(change, required(stored.purchaseId));
      change.touch('shopping');
      return item;
    });
  }

  remove(
    caller: Caller,
    id: string,
    { unlessBought }: ItemRemovalQuery,
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const { item, removedAt } = await requireItem(change, id);
      if (removedAt !== null || (unlessBought && !mayTick(item))) return;
      await removeItem(change.db, {
        flatId: change.flat.id,
        id,
        now: change.now.toISOString(),
      });
      change.touch('shopping');
      if (item.boughtBy !== null) change.touch(...OFF_LIST_SECTIONS);
    });
  }

  clearBought(
    caller: Caller,
    { itemIds, boughtBy }: ClearBought,
  ): Promise<void> {
    return this.writer.inFlat(caller, async (change) => {
      const where = await requireItemIds(change, itemIds);
      await removeBoughtItems(change.db, {
        ...where,
        boughtBy: boughtBy
          ? (personNow(change.members, boughtBy)?.userId ?? boughtBy)
          : null,
        now: change.now.toISOString(),
      });
      change.touch('shopping', ...OFF_LIST_SECTIONS);
    });
  }
}
