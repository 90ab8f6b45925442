import { z } from 'zod';
import { idField, instantField } from './fields.ts';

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
