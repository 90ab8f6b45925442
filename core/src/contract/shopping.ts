import { z } from 'zod';
import {
  idField,
  instantField,
  lineField,
  tapTimeField,
  textField,
} from './fields.ts';
import { LIMITS } from './limits.ts';

export const newItemSchema = z.object({
  /** Chosen by the phone, so that an item added offline can be ticked. */
  id: idField.optional(),
  name: textField('Item', LIMITS.titleLength),
  quantity: lineField('Quantity', LIMITS.nameLength).nullish(),
});
export type NewItem = z.infer<typeof newItemSchema>;

export const itemEditSchema = newItemSchema.omit({ id: true }).partial();
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const purchaseSchema = z.object({
  /** The tap, which decides the day of its XP. One in the future is taken as now. */
  boughtAt: tapTimeField.optional(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const clearBoughtSchema = z.object({
  /** What the member could see, so that a tick made meanwhile is not cleared unseen. */
  itemIds: z
    .array(idField, 'List the items to clear')
    .max(
      LIMITS.shoppingItems,
      `At most ${LIMITS.shoppingItems} items can be cleared at once`,
    ),
  /** Who the member saw as their buyer; an item that someone else bought stays. */
  boughtBy: idField.optional(),
});
export type ClearBought = z.infer<typeof clearBoughtSchema>;

export const shoppingItemSchema = z.object({
  id: idField,
  flatId: idField,
  name: z.string(),
  quantity: z.string().nullable(),
  addedBy: idField,
  boughtBy: idField.nullable(),
  boughtAt: instantField.nullable(),
  /** The expense that this item was turned into. */
  expenseId: idField.nullable(),
});
export type ShoppingItem = z.infer<typeof shoppingItemSchema>;
