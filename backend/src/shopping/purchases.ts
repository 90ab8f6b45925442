import { randomUUID } from 'node:crypto';
import {
  mayTick,
  phrase,
  required,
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
import { requireItemIds } from './items.ts';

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

/** Its payer has bought those that nobody ticked. What somebody else bought stays theirs to log. */
async function coverItems(
  change: FlatChange,
  {
    itemIds,
    expenseId,
    payerId,
  }: { itemIds: string[]; expenseId: string; payerId: string },
): Promise<void> {
  const named = await findItems(
    change.db,
    await requireItemIds(change, itemIds),
  );
  const own = named.filter(({ boughtBy }) =>
    [null, payerId, change.actorId].includes(boughtBy),
  );
  const logged = (own.length > 0 ? own : named).find(
    (item) => item.expenseId !== null,
  );
  if (logged) {
    throw new RuleError(
      'conflict',
      phrase(
        'itemAlreadyLogged',
        '“{name}” has already been turned into an expense',
        { name: logged.name },
      ),
    );
  }
  await linkExpense(change.db, { ids: own.map(({ id }) => id), expenseId });
  // A pot can pay, but it does not go shopping.
  const isPaidByMember = change.members.some(
    ({ userId }) => userId === payerId,
  );
  const userId = isPaidByMember ? payerId : required(change.actorId);
  for (const item of own.filter(mayTick)) {
    await buyItem(change, { ...item, expenseId }, { userId, at: change.now });
  }
  change.touch('shopping', 'clearedPurchases');
}

/** Items show the expense that they were turned into. */
export function followExpenses(hooks: FlatHooks): void {
  hooks.on('itemsExpensed', coverItems);
  hooks.on('expenseDeleted', async (change, { expenseId }) => {
    if (await unlinkExpense(change.db, { flatId: change.flat.id, expenseId })) {
      change.touch('shopping', 'clearedPurchases');
    }
  });
}
