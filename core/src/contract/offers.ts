import * as z from 'zod';
import { shareSchema } from './costs.ts';
import { expenseSchema } from './entries.ts';
import { expenseEditSchema } from './expenses.ts';

const resplitOfferSchema = z.object({
  expense: expenseSchema,
  /** What it would come to by today's stays and absences. */
  shares: z.array(shareSchema),
  /** Send this to `PATCH /expenses/{id}` to apply it. */
  edit: expenseEditSchema,
});
export type ResplitOffer = z.infer<typeof resplitOfferSchema>;

export const resplitListSchema = z.object({
  /** Latest date first, a page's worth at most. */
  offers: z.array(resplitOfferSchema),
});
export type ResplitList = z.infer<typeof resplitListSchema>;
