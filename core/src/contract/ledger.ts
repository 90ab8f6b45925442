import * as z from 'zod';
import { entrySchema, paymentSchema } from './entries.ts';
import { idField } from './fields.ts';
import { historyPageSchema } from './history.ts';
import { namedSplitSchema } from './named-splits.ts';
import { offeredSchema } from './offers.ts';

const balanceSchema = z.object({ userId: idField, netMinor: z.int() });
export type Balance = z.infer<typeof balanceSchema>;

/** Two who settle together. */
const coupleSchema = z.tuple([idField, idField]);
export type Couple = z.infer<typeof coupleSchema>;

export const ledgerSchema = historyPageSchema.extend({
  /** In join order: active members, and leavers whose net is not zero. */
  balances: z.array(balanceSchema),
  /** Two who settle together count as one, under the id of the first. */
  plan: z.array(paymentSchema),
  /** This and the lists below are left out when they are empty. */
  couples: z.array(coupleSchema).optional(),
  /** What one of two who stopped settling together owes the other, until they keep it or call it even. */
  partings: z.array(paymentSchema).optional(),
  /** So that their entries can still name them. */
  closedPots: z.array(z.object({ id: idField, name: z.string() })).optional(),
  /** What evening out the cents would do to each net; left out when it would move nothing. */
  cents: z
    .object({ moves: z.array(balanceSchema), isWorthIt: z.boolean() })
    .optional(),
  /** The named splits, by name; left out when there are none. */
  splits: z.array(namedSplitSchema).optional(),
  /** How many of each person's expenses are offered for re-splitting; left out when none is. */
  resplits: z
    .array(z.object({ createdBy: idField, count: z.int() }))
    .optional(),
  /** What those offers would change for each person. */
  offered: z.array(offeredSchema).optional(),
});
export type Ledger = z.infer<typeof ledgerSchema>;

const accountTotalsSchema = z.object({
  paidMinor: z.int(),
  sentMinor: z.int(),
  sharesMinor: z.int(),
  receivedMinor: z.int(),
  /** The part of `sharesMinor` that was left over from uneven splits. */
  remainderMinor: z.int(),
});
export type AccountTotals = z.infer<typeof accountTotalsSchema>;

const debtSchema = z.object({
  userId: idField,
  /** Negative when that person is the one who owes. */
  owedMinor: z.int(),
});
export type Debt = z.infer<typeof debtSchema>;

const statementLineSchema = z.object({
  entry: entrySchema,
  changeMinor: z.int(),
  /** The net after this entry. */
  balanceMinor: z.int(),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

export const statementPageSchema = balanceSchema.extend({
  totals: accountTotalsSchema,
  /** How far their shares exceed their exact fractions, to the nearest minor unit. Zero in a pot. */
  roundingMinor: z.int(),
  /** What this person would owe each of the others if every entry were repaid on its own. */
  debts: z.array(debtSchema),
  lines: z.array(statementLineSchema),
  nextCursor: z.string().nullable(),
});
export type StatementPage = z.infer<typeof statementPageSchema>;
