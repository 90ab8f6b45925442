import * as z from 'zod';
import { MOST_WEIGHT_DECIMALS } from '../amounts/weights.ts';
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

/** A weak currency needs far more minor units than the flat's own. */
export const MOST_ORIGINAL_MINOR = 1_000_000_000_000;

function minorUnitsField(
  label: string,
  most: number = LIMITS.amountMinor,
): z.ZodInt {
  return z
    .int(`${label} must be a whole number of minor units, such as cents`)
    .max(
      most,
      `${label} can be at most ${most.toLocaleString('en-US')} minor units`,
    );
}

function positiveField(label: string, most?: number): z.ZodInt {
  return minorUnitsField(label, most).min(1, `${label} must be more than 0`);
}

const amountField = positiveField('Amount');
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

const payerSchema = z.object({
  userId: idField,
  paidMinor: positiveField('What each payer paid'),
});
export type Payer = z.infer<typeof payerSchema>;

export const itemDescriptionField = lineField('An item', LIMITS.titleLength);

const itemSchema = z.object({
  description: itemDescriptionField.optional(),
  amountMinor: positiveField('An item’s amount'),
  userIds: z
    .array(idField, 'Choose who each item is for')
    .min(1, 'Choose who each item is for'),
});
export type CostItem = z.infer<typeof itemSchema>;

/** Both days are included. */
const spanSchema = z.object({ from: dayField, to: dayField });
export type DaySpan = z.infer<typeof spanSchema>;

export const periodCountField = z.enum(
  ['lived', 'home'],
  'Count the days "lived" here or the days at "home"',
);
const periodSchema = spanSchema.extend({ count: periodCountField });
export type CostPeriod = z.infer<typeof periodSchema>;

const originalSchema = z.object({
  currency: z.string('Choose a currency').trim().toUpperCase(),
  /** In that currency's minor units. */
  amountMinor: positiveField('The original amount', MOST_ORIGINAL_MINOR),
});
export type OriginalAmount = z.infer<typeof originalSchema>;

/** How an amount is divided, whatever it is. */
export const splitInputSchema = z.object({
  splitMethod: splitMethodField,
  participants: z
    .array(participantSchema, 'Choose who shares this')
    .min(1, 'Choose at least one person'),
  /** With 1, a weight of 95 is shown as 9.5. */
  weightDecimals: wholeNumberField(
    'weightDecimals',
    0,
    MOST_WEIGHT_DECIMALS,
  ).optional(),
});
export type SplitInput = z.infer<typeof splitInputSchema>;

/** What an expense and a recurring bill both say: what for, how much, who pays and who shares it. */
export const costInputSchema = z.object({
  description: descriptionField,
  amountMinor: amountField,
  payerId: idField.optional(),
  /** In place of `payerId`. */
  payers: z
    .array(payerSchema, 'Payers must be a list')
    .min(1, 'Choose who paid')
    .optional(),
  ...splitInputSchema.shape,
  items: z
    .array(itemSchema, 'Items must be a list')
    .max(LIMITS.expenseItems, {
      error: ({ input }) =>
        `There can be at most ${LIMITS.expenseItems} items: ${(input as unknown[]).length - LIMITS.expenseItems} too many`,
    })
    .optional(),
  /** In an edit, sending it counts the days afresh, and null removes it. */
  period: periodSchema.nullish(),
  /** What it cost in another currency. In an edit, null removes it. */
  original: originalSchema.nullish(),
});
export type CostInput = z.infer<typeof costInputSchema>;

const expenseKindField = z.enum(
  ['expense', 'refund'],
  'The kind is "expense" or "refund"',
);

export const newExpenseSchema = costInputSchema.extend({
  kind: expenseKindField.optional(),
  date: dayField,
  shoppingItemId: idField.optional(),
  shoppingItemIds: z
    .array(idField, 'Shopping items must be a list')
    .max(
      LIMITS.shoppingItems,
      `A flat has at most ${LIMITS.shoppingItems} shopping items`,
    )
    .optional(),
});
export type NewExpense = z.infer<typeof newExpenseSchema>;

export const expenseEditSchema = costInputSchema
  .extend({ date: dayField })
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

const sharerSchema = participantSchema.extend({
  /** The days of the period that were counted for them. */
  days: z.array(spanSchema).optional(),
});
export type Sharer = z.infer<typeof sharerSchema>;

/** A cost's shares, beside all that they were worked out from. People are in join order; what is unused is left out. */
export const costSchema = z.object({
  description: z.string(),
  amountMinor: z.int(),
  /** Of several, the one who paid most. */
  payerId: idField,
  /** When there are two or more. */
  payers: z.array(payerSchema).optional(),
  splitMethod: splitMethodField,
  weightDecimals: z.int().optional(),
  /** Who shares what the items leave, and for which days. With neither items nor a period, `shares` says it all. */
  participants: z.array(sharerSchema).optional(),
  items: z.array(itemSchema).optional(),
  period: periodSchema.optional(),
  original: originalSchema.optional(),
  shares: z.array(shareSchema),
});
export type Cost = z.infer<typeof costSchema>;

const expenseContentSchema = costSchema.extend({
  /** A refund is an expense in reverse: its payers received it, and its shares are credited. */
  kind: expenseKindField,
  date: dayField,
});
export type ExpenseContent = z.infer<typeof expenseContentSchema>;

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

export const expenseSchema = expenseContentSchema.extend({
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

export const entrySchema = z.discriminatedUnion('kind', [
  expenseSchema,
  settlementSchema,
]);
export type Entry = z.infer<typeof entrySchema>;

/** What an entry says, without who recorded it and when. */
export type EntryContent =
  ExpenseContent | Omit<Settlement, keyof typeof entryFields>;

const editRecordSchema = z.object({
  editedBy: idField,
  editedAt: instantField,
  before: expenseContentSchema,
  after: expenseContentSchema,
});
export type EditRecord = z.infer<typeof editRecordSchema>;

export const entryDetailSchema = z.object({
  entry: entrySchema,
  /** Oldest first. */
  edits: z.array(editRecordSchema),
});
export type EntryDetail = z.infer<typeof entryDetailSchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  /** Part of a description or an item's, in any letter case. */
  text: lineField('The search', LIMITS.titleLength).optional(),
  /** Only what this person paid, shared or received. */
  userId: idField.optional(),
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

const balanceSchema = z.object({ userId: idField, netMinor: z.int() });
export type Balance = z.infer<typeof balanceSchema>;

export const splitNameField = textField('Name', LIMITS.nameLength);

export const newNamedSplitSchema = splitInputSchema.extend({
  name: splitNameField,
});
export type NewNamedSplit = z.infer<typeof newNamedSplitSchema>;

export const namedSplitEditSchema = newNamedSplitSchema.partial();
export type NamedSplitEdit = z.infer<typeof namedSplitEditSchema>;

export const namedSplitSchema = newNamedSplitSchema.extend({ id: idField });
export type NamedSplit = z.infer<typeof namedSplitSchema>;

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

export const ledgerSchema = historyPageSchema.extend({
  /** In join order: active members, and leavers whose net is not zero. */
  balances: z.array(balanceSchema),
  plan: z.array(paymentSchema),
  /** The named splits, by name; left out when there are none. */
  splits: z.array(namedSplitSchema).optional(),
  /** How many of each person's expenses are offered for re-splitting; left out when none is. */
  resplits: z
    .array(z.object({ createdBy: idField, count: z.int() }))
    .optional(),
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
