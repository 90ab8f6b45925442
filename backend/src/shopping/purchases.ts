import { randomUUID } from 'node:crypto';
import {
  mayTick,
  RuleError,
  XP_AWARDS,
  type ShoppingItem,
} from '@flatmate/core';
import {
  findItems,
  linkExpense,
  savePurchase,
  unlinkExpense,
} from '../db/queries/shopping.ts';
import type { FlatChange } from '../write/flat-change.ts';
import type { FlatHooks } from '../write/flat-hooks.ts';
import { awardXp } from '../xp/awards.ts';

export async function buyItem(
  change: FlatChange,
  listed: ShoppingItem,
  { userId, at }: { userId: string; at: Date },
): Promise<ShoppingItem> {
  const purchaseId = randomUUID();
  const item = { ...listed, boughtBy: userId, boughtAt: at.toISOString() };
  await savePurchase(change.db, { ...item, purchaseId });
  await awardXp(change, {
    userId,
    reason: 'shopping',
    amount: XP_AWARDS.shopping,
    sourceId: purchaseId,
    earnedAt: at,
  });
  change.touch('shopping');
  return item;
}

/** Items show the expense that they were turned into, and its payer has bought those that nobody ticked. */
export function followExpenses(hooks: FlatHooks): void {
  hooks.on('itemsExpensed', async (change, { itemIds, expenseId, payerId }) => {
    const ids = [...new Set(itemIds)];
    const items = await findItems(change.db, { flatId: change.flat.id, ids });
    if (items.length < ids.length) {
      throw new RuleError('missing', 'One of those items was not found');
    }
    const logged = items.find((item) => item.expenseId !== null);
    if (logged) {
      throw new RuleError(
        'conflict',
        `“${logged.name}” has already been turned into an expense`,
      );
    }
    await linkExpense(change.db, { ids, expenseId });
    for (const item of items.filter(mayTick)) {
      await buyItem(change, item, { userId: payerId, at: change.now });
    }
    change.touch('shopping');
  });
  hooks.on('expenseDeleted', async (change, { expenseId }) => {
    if (await unlinkExpense(change.db, { flatId: change.flat.id, expenseId })) {
      change.touch('shopping');
    }
  });
}
