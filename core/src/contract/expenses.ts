import * as z from 'zod';
import { flaw } from '../language/index.ts';
import { costInputSchema, costSchema, versionField } from './costs.ts';
import { dayField, idField } from './fields.ts';
import { LIMITS } from './limits.ts';

const expenseKindField = z.enum(
  ['expense', 'refund'],
  flaw('badExpenseKind', 'The kind is "expense" or "refund"'),
);

export const newExpenseSchema = costInputSchema.extend({
  kind: expenseKindField.optional(),
  date: dayField,
  /** Makes it a refund of that expense. With no split of its own, it goes back in proportion to that one's shares. */
  refundOf: idField.optional(),
  shoppingItemIds: z
    .array(
      idField,
      flaw('shoppingItemsNotList', 'Shopping items must be a list'),
    )
    .max(
      LIMITS.shoppingItems,
      flaw(
        'tooManyItemsExpensed',
        'An expense can cover at most {most, number} shopping items',
        { most: LIMITS.shoppingItems },
      ),
    )
    .optional(),
});
export type NewExpense = z.infer<typeof newExpenseSchema>;

export const expenseEditSchema = costInputSchema
  .extend({ date: dayField, version: versionField })
  .partial();
export type ExpenseEdit = z.infer<typeof expenseEditSchema>;

export const expenseContentSchema = costSchema.extend({
  /** A refund is an expense in reverse: its payers received it, and its shares are credited. */
  kind: expenseKindField,
  date: dayField,
  /** The expense that this refund was made from. */
  refundOf: idField.optional(),
  /** It only evens out the cents: its amount is zero, and its shares are signed. */
  evensCents: z.literal(true).optional(),
});
export type ExpenseContent = z.infer<typeof expenseContentSchema>;
