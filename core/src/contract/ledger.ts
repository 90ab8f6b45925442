import { z } from 'zod';
import {
  dayField,
  idField,
  instantField,
  lineField,
  pageQuerySchema,
  textField,
  wholeNumberField,
} from './fields.ts';
import { LIMITS } from './limits.ts';

export const SPLIT_METHODS = ['equal', 'exact', 'shares'] as const;
export type SplitMethod = (typeof SPLIT_METHODS)[number];

/** Entries in the `ledger` section, and in a page of history or of a statement. */
export const LEDGER_PAGE_SIZE = 50;

function minorUnitsField(label: string): z.ZodInt {
  return z
    .int(`${label} must be a whole number of minor units, such as cents`)
    .max(
      LIMITS.amountMinor,
      `${label} can be at most ${LIMITS.amountMinor.toLocaleString('en-US')} minor units`,
    );
}

const amountField = minorUnitsField('Amount').min(
  1,
  'Amount must be more than 0',
);
const splitMethodField = z.enum(SPLIT_METHODS, 'Choose equal, exact or shares');

export const descriptionField = textField('Description', LIMITS.titleLength);
export const weightField = wholeNumberField('Shares', 1, LIMITS.weight);

const participantSchema = z.object({
  userId: idField,
  /** Read by the exact method only. */
  shareMinor: minorUnitsField('A share')
    .min(0, 'A share cannot be negative')
    .optional(),
  /** Read by the shares method only. */
  weight: weightField.optional(),
});
export type Participant = z.infer<typeof participantSchema>;

/** What an expense and a recurring bill both say: what for, how much, who pays and who shares it. */
export const costInputSchema = z.object({
  description: descriptionField,
  amountMinor: amountField,
  payerId: idField,
  splitMethod: splitMethodField,
  participants: z
    .array(participantSchema, 'Choose who shares this')
    .min(1, 'Choose at least one person'),
});
export type CostInput = z.infer<typeof costInputSchema>;

export const newExpenseSchema = costInputSchema.extend({
  date: dayField,
  shoppingItemId: idField.optional(),
});
export type NewExpense = z.infer<typeof newExpenseSchema>;

export const expenseEditSchema = newExpenseSchema
  .omit({ shoppingItemId: true })
  .partial();
export type ExpenseEdit = z.infer<typeof expenseEditSchema>;

export const newSettlementSchema = z
  .object({
    fromId: idField,
    toId: idField,
    amountMinor: amountField,
    date: dayField,
  })
  .refine(({ fromId, toId }) => fromId !== toId, {
    path: ['toId'],
    error: 'A payment is between two different people',
  });
export type NewSettlement = z.infer<typeof newSettlementSchema>;

const shareSchema = z.object({
  userId: idField,
  shareMinor: z.int(),
  weight: z.int().optional(),
});
export type Share = z.infer<typeof shareSchema>;

export const costSchema = z.object({
  description: z.string(),
  amountMinor: z.int(),
  payerId: idField,
  splitMethod: splitMethodField,
  /** In join order. */
  shares: z.array(shareSchema),
});
export type Cost = z.infer<typeof costSchema>;

const expenseVersionSchema = costSchema.extend({ date: dayField });
/** The part of an expense that an edit can change. */
export type ExpenseVersion = z.infer<typeof expenseVersionSchema>;

const entryFields = {
  id: idField,
  flatId: idField,
  createdBy: idField,
  createdAt: instantField,
  /** When it was deleted or voided. It then counts for nothing. */
  deletedAt: instantField.nullable(),
  deletedBy: idField.nullable(),
  importId: idField.nullable(),
};

export const expenseSchema = expenseVersionSchema.extend({
  kind: z.literal('expense'),
  ...entryFields,
  editedAt: instantField.nullable(),
  /** The recurring bill that posted it. */
  billId: idField.nullable(),
});
export type Expense = z.infer<typeof expenseSchema>;

const paymentSchema = z.object({
  fromId: idField,
  toId: idField,
  amountMinor: z.int(),
});
export type PlannedPayment = z.infer<typeof paymentSchema>;

export const settlementSchema = paymentSchema.extend({
  kind: z.literal('settlement'),
  date: dayField,
  ...entryFields,
});
export type Settlement = z.infer<typeof settlementSchema>;

const entrySchema = z.discriminatedUnion('kind', [
  expenseSchema,
  settlementSchema,
]);
export type Entry = z.infer<typeof entrySchema>;

const editRecordSchema = z.object({
  editedBy: idField,
  editedAt: instantField,
  before: expenseVersionSchema,
  after: expenseVersionSchema,
});
export type EditRecord = z.infer<typeof editRecordSchema>;

export const entryDetailSchema = z.object({
  entry: entrySchema,
  /** Oldest first. */
  edits: z.array(editRecordSchema),
});
export type EntryDetail = z.infer<typeof entryDetailSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  /** Part of a description, in any letter case. */
  text: lineField('The search', LIMITS.titleLength).optional(),
  /** Only what this person paid, shared or received. */
  userId: idField.optional(),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyPageSchema = z.object({
  /** Latest date first. */
  entries: z.array(entrySchema),
  /** By `YYYY-MM`, for the months on this page: the whole month's expenses, or all that match a search. */
  monthTotals: z.record(z.string(), z.int()),
  nextCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

const balanceSchema = z.object({ userId: idField, netMinor: z.int() });
export type Balance = z.infer<typeof balanceSchema>;

export const ledgerSchema = historyPageSchema.extend({
  /** In join order: active members, and leavers whose net is not zero. */
  balances: z.array(balanceSchema),
  plan: z.array(paymentSchema),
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
  /** What this person would owe each of the others if every entry were repaid on its own. */
  debts: z.array(debtSchema),
  lines: z.array(statementLineSchema),
  nextCursor: z.string().nullable(),
});
export type StatementPage = z.infer<typeof statementPageSchema>;
