import { sql } from 'drizzle-orm';
import { bigint, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { flatReference } from './flats.ts';

/** Something to buy. It outlives its removal, so that a tick that arrives late still learns what became of it. */
export const shoppingItems = pgTable(
  'shopping_items',
  {
    id: uuid().primaryKey(),
    flatId: flatReference(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    name: text().notNull(),
    quantity: text(),
    addedBy: uuid().notNull(),
    boughtBy: uuid(),
    boughtAt: instant(),
    /** Names the purchase's XP. The item's id cannot: a phone chooses it, and could choose another award's. */
    purchaseId: uuid(),
    expenseId: uuid(),
    removedAt: instant(),
    /** It was never listed, since this item of the same name was. A phone's queued ticks go to that one. */
    repeatOf: uuid(),
  },
  (table) => [
    index().on(table.flatId, table.expenseId),
    index('shopping_list')
      .on(table.flatId, table.position)
      .where(sql`removed_at is null`),
    index('shopping_history')
      .on(table.flatId, table.position)
      .where(sql`removed_at is not null and bought_by is not null`),
  ],
);
export type ShoppingItemRow = typeof shoppingItems.$inferSelect;
