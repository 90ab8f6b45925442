import * as z from 'zod';
import { flaw } from '../language/index.ts';
import { shareSchema } from './costs.ts';
import { expenseSchema } from './entries.ts';
import { expenseEditSchema } from './expenses.ts';
import { idField } from './fields.ts';

const differenceSchema = z.object({
  userId: idField,
  /** How much more they would bear; negative for less. */
  changeMinor: z.int(),
});
export type Difference = z.infer<typeof differenceSchema>;

const resplitOfferSchema = z.object({
  expense: expenseSchema,
  /** What it would come to by today's stays, rooms and absences. */
  shares: z.array(shareSchema),
  /** Less what changes in its refunds, which follow it. */
  differences: z.array(differenceSchema),
  /** The same as an edit, for `PATCH /expenses/{id}`. */
  edit: expenseEditSchema,
});
export type ResplitOffer = z.infer<typeof resplitOfferSchema>;

export const resplitListSchema = z.object({
  /** Latest date first, a page's worth at most. */
  offers: z.array(resplitOfferSchema),
});
export type ResplitList = z.infer<typeof resplitListSchema>;

export const offersQuerySchema = z.object({ expenseId: idField.optional() });
export type OffersQuery = z.infer<typeof offersQuerySchema>;

/** Someone's difference over the offers on one creator's entries, in one set of books. */
export const offeredSchema = differenceSchema.extend({
  createdBy: idField,
  potId: idField.optional(),
});
export type Offered = z.infer<typeof offeredSchema>;

export const offerDecisionSchema = z.object({
  decision: z.enum(
    ['apply', 'decline'],
    flaw('badDecision', 'The decision is "apply" or "decline"'),
  ),
  /** Left out: every offer that the caller decides. */
  expenseId: idField.optional(),
  /** The differences that were shown. If they no longer hold, nothing is decided. */
  expected: z.array(differenceSchema).optional(),
});
export type OfferDecision = z.infer<typeof offerDecisionSchema>;

const plannedDifferences = z.array(
  differenceSchema.extend({ userId: z.string() }),
);
export const dayPreviewSchema = z.object({
  atOnce: plannedDifferences,
  /** Beyond what is on offer already. */
  offered: plannedDifferences,
});
export type DayPreview = z.infer<typeof dayPreviewSchema>;

/** Whose days changed, and how. */
export const dayCauseSchema = z.object({
  userId: idField,
  change: z.enum(['stay', 'subLet', 'room', 'absence']),
});
export type DayCause = z.infer<typeof dayCauseSchema>;
