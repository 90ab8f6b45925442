import * as z from 'zod';
import { msg } from '../language/index.ts';
import { commentSchema, photoSchema } from './attached.ts';
import { entrySchema } from './entries.ts';
import { expenseContentSchema } from './expenses.ts';
import { idField, instantField, lineField, pageQuerySchema } from './fields.ts';
import { LIMITS } from './limits.ts';
import { categoryField, monthField } from './spending.ts';
import { dayCauseSchema } from './offers.ts';

/** Entries in the `ledger` section, and in a page of history or of a statement. */
export const LEDGER_PAGE_SIZE = 50;

const editRecordSchema = z.object({
  editedBy: idField,
  editedAt: instantField,
  /** When the expense followed a change of days by itself. `editedBy` made that change. */
  causes: z.array(dayCauseSchema).nullish(),
  before: expenseContentSchema,
  after: expenseContentSchema,
});
export type EditRecord = z.infer<typeof editRecordSchema>;

export const entryDetailSchema = z.object({
  entry: entrySchema,
  /** Oldest first. */
  edits: z.array(editRecordSchema),
  comments: z.array(commentSchema),
  photos: z.array(photoSchema),
});
export type EntryDetail = z.infer<typeof entryDetailSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  /** An amount, or parts of words in a description, an item or a note, in any order. */
  text: lineField(msg('The search'), LIMITS.titleLength).optional(),
  /** Only what this person paid, shared or received. */
  userId: idField.optional(),
  /** `other` includes expenses without one. */
  category: categoryField.optional(),
  month: monthField.optional(),
  /** Only that pot's entries. Without it, those of the flat and of every pot. */
  potId: idField.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyPageSchema = z.object({
  /** Latest date first. */
  entries: z.array(entrySchema),
  /** By `YYYY-MM`, for the months on this page: the whole month's expenses less its refunds, or all that match a search. */
  monthTotals: z.record(z.string(), z.int()),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
