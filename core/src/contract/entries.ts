import * as z from 'zod';
import { flaw } from '../language/index.ts';
import { amountField } from './costs.ts';
import { expenseContentSchema, type ExpenseContent } from './expenses.ts';
import { dayField, idField, instantField } from './fields.ts';

export const newSettlementSchema = z
  .object({
    fromId: idField,
    toId: idField,
    amountMinor: amountField,
    date: dayField,
    /** In that pot's books, where the pot's own id can be either end. */
    potId: idField.optional(),
  })
  .refine(({ fromId, toId }) => fromId !== toId, {
    path: ['toId'],
    error: flaw('paymentToSelf', 'A payment is between two different people'),
  });
export type NewSettlement = z.infer<typeof newSettlementSchema>;

const entryFields = {
  id: idField,
  flatId: idField,
  createdBy: idField,
  createdAt: instantField,
  /** When it was deleted or voided. It then counts for nothing. */
  deletedAt: instantField.nullable(),
  deletedBy: idField.nullable(),
  importId: idField.nullable(),
  /** Each is left out when there are none. */
  commentCount: z.int().optional(),
  photoCount: z.int().optional(),
};

export const expenseSchema = expenseContentSchema.extend({
  ...entryFields,
  editedAt: instantField.nullable(),
  /** The recurring bill that posted it. */
  billId: idField.nullable(),
  /** The refunds made from it that still count. */
  refundIds: z.array(idField).optional(),
});
export type Expense = z.infer<typeof expenseSchema>;

export const paymentSchema = z.object({
  fromId: idField,
  toId: idField,
  amountMinor: z.int(),
});
export type PlannedPayment = z.infer<typeof paymentSchema>;

export const settlementSchema = paymentSchema.extend({
  kind: z.literal('settlement'),
  date: dayField,
  potId: idField.optional(),
  ...entryFields,
  /** The standing order that posted it. */
  billId: idField.optional(),
});
export type Settlement = z.infer<typeof settlementSchema>;

export const entrySchema = z.discriminatedUnion('kind', [
  expenseSchema,
  settlementSchema,
]);
export type Entry = z.infer<typeof entrySchema>;

/** What an entry says, without who recorded it and when. */
export type EntryContent =
  ExpenseContent | Omit<Settlement, keyof typeof entryFields | 'billId'>;
