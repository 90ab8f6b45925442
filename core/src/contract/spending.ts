import * as z from 'zod';
import { CATEGORIES } from '../history/categories.ts';
import { flaw, msg } from '../language/index.ts';
import { dayField, lineField } from './fields.ts';
import { LIMITS } from './limits.ts';

export const categoryField = z.enum(
  CATEGORIES,
  flaw('badCategory', 'A category is one of {categories}', {
    categories: CATEGORIES.join(', '),
  }),
);

const MONTH_MESSAGE = flaw('badMonth', 'Enter a month as YYYY-MM');
export const monthField = z
  .string(MONTH_MESSAGE)
  .refine((text) => dayField.safeParse(`${text}-01`).success, MONTH_MESSAGE);

export const categoryQuerySchema = z.object({
  description: lineField(msg('Description'), LIMITS.titleLength),
});
export type CategoryQuery = z.infer<typeof categoryQuerySchema>;

export const chosenCategorySchema = z.object({
  category: categoryField.nullable(),
});
export type ChosenCategory = z.infer<typeof chosenCategorySchema>;

export const spendingQuerySchema = z.object({
  /** The last of twelve months. By default, this one. */
  until: monthField.optional(),
});
export type SpendingQuery = z.infer<typeof spendingQuerySchema>;

/** Expenses less refunds, those of pots included. */
const spendingTotalSchema = z.object({
  month: z.string(),
  category: categoryField,
  flatMinor: z.int(),
  /** The caller's share. */
  myMinor: z.int(),
});
export type SpendingTotal = z.infer<typeof spendingTotalSchema>;

export const spendingSchema = z.object({
  totals: z.array(spendingTotalSchema),
  /** The first and the last month of all the flat's spending. */
  firstMonth: z.string().nullable(),
  lastMonth: z.string().nullable(),
});
export type Spending = z.infer<typeof spendingSchema>;
