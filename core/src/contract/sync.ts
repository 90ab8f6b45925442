import { z } from 'zod';
import { flaw } from '../language/index.ts';
import { recurringBillSchema } from './bills.ts';
import { choreSchema } from './chores.ts';
import { flatSchema, memberSchema } from './flats.ts';
import { ledgerSchema } from './ledger.ts';
import { noticeSchema } from './notices.ts';
import { pollSchema } from './polls.ts';
import { potSchema } from './pots.ts';
import { reminderSchema } from './reminders.ts';
import type { SectionName } from './section-names.ts';
import { shoppingItemSchema } from './shopping.ts';

const sectionsSchema = z.object({
  flat: flatSchema,
  members: z.array(memberSchema),
  chores: z.array(choreSchema),
  ledger: ledgerSchema,
  bills: z.array(recurringBillSchema),
  /** Those that are open. */
  pots: z.array(potSchema),
  shopping: z.array(shoppingItemSchema),
  /** Names that were bought and cleared, the most frequent first. */
  earlierItems: z.array(z.string()),
  /** The caller's purchases of the last seven days that have left the list and are in no expense. */
  clearedPurchases: z.array(shoppingItemSchema),
  polls: z.array(pollSchema),
  reminders: z.array(reminderSchema),
  notices: z.array(noticeSchema),
} satisfies Record<SectionName, z.ZodType>);
export type Sections = z.infer<typeof sectionsSchema>;

export const syncQuerySchema = z.object({
  since: z
    .string()
    .regex(/^\d{0,16}$/, flaw('badSince', 'since must be a revision'))
    .transform(Number)
    .default(0),
});
export type SyncQuery = z.infer<typeof syncQuerySchema>;

export const syncAnswerSchema = sectionsSchema
  .partial()
  .extend({ revision: z.int() });
export type SyncAnswer = z.infer<typeof syncAnswerSchema>;

/** Everything that a phone knows of its flat. */
export type FlatSnapshot = Sections & { revision: number };
