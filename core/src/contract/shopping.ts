import { z } from 'zod';
import { flaw, msg } from '../language/index.ts';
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
  name: textField(msg('Item|on the shopping list'), LIMITS.titleLength),
  quantity: lineField(msg('Quantity'), LIMITS.nameLength).nullish(),
  /** If that name is already to be bought, an addition stands for the listed item, and a renaming is refused. */
  unlessListed: z
    .boolean(flaw('badUnlessListed', 'unlessListed must be true or false'))
    .optional(),
});
export type NewItem = z.infer<typeof newItemSchema>;

export const itemEditSchema = newItemSchema.omit({ id: true }).partial();
export type ItemEdit = z.infer<typeof itemEditSchema>;

export const purchaseSchema = z.object({
  /** The tap, which decides the day of its XP. One in the future is taken as now. */
  boughtAt: tapTimeField.optional(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const itemRemovalQuerySchema = z.object({
  /** The member saw it as still to be bought, so a purchase made meanwhile stays on the list. */
  unlessBought: z
    .stringbool(flaw('badUnlessBought', 'unlessBought must be true or false'))
    .optional(),
});
export type ItemRemovalQuery = z.infer<typeof itemRemovalQuerySchema>;

export const clearBoughtSchema = z.object({
  /** What the member could see, so that a tick made meanwhile is not cleared unseen. */
  itemIds: z
    .array(idField, flaw('itemsToClearMissing', 'List the items to clear'))
    .max(
      LIMITS.shoppingItems,
      flaw(
        'tooManyItemsToClear',
        'At most {most} items can be cleared at once',
        { most: LIMITS.shoppingItems },
      ),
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
