import { z } from 'zod';
import { flaw } from '../language/index.ts';
import {
  dayField,
  idField,
  instantField,
  scheduleFields,
  scheduleShape,
} from './fields.ts';
import {
  costInputSchema,
  costSchema,
  periodCountField,
  versionField,
  weightField,
} from './costs.ts';
import { LIMITS } from './limits.ts';

const BILL_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

/** A bill in `review` posts nothing until it is saved again. */
export const BILL_STATUSES = ['active', 'paused', 'review', 'ended'] as const;

/** What it posts: a cost, income, or the payment of a standing order. */
export const BILL_KINDS = ['expense', 'refund', 'settlement'] as const;

const { amountMinor, description } = costInputSchema.shape;

/** Only of a standing order. Either can be the pot's own id. */
const partiesShape = { fromId: idField.optional(), toId: idField.optional() };

/** Each expense is for the period that ends before its due day, or the one that begins on it. */
const coversSchema = z.object({
  side: z.enum(
    ['before', 'after'],
    flaw('badCoverSide', 'A bill covers the period before or after'),
  ),
  count: periodCountField,
});
export type BillCover = z.infer<typeof coversSchema>;

export const newBillSchema = costInputSchema.omit({ period: true }).extend({
  /** It never changes, and nor do a standing order's parties. */
  kind: z
    .enum(
      BILL_KINDS,
      flaw('badBillKind', 'The kind is "expense", "refund" or "settlement"'),
    )
    .optional(),
  ...partiesShape,
  /** Only a standing order can do without. */
  description: description.optional(),
  /** Null asks the payer on each due day. */
  amountMinor: amountMinor.nullable(),
  covers: coversSchema.nullish(),
  frequency: z.enum(
    BILL_FREQUENCIES,
    flaw('badBillFrequency', 'Choose daily, weekly or monthly'),
  ),
  ...scheduleFields,
  /** The next day to post on. Days up to today are posted at once. */
  dueDay: dayField,
  /** Nothing falls due after it. */
  endDay: dayField.nullish(),
});
export type NewBill = z.infer<typeof newBillSchema>;

export const billEditSchema = newBillSchema
  .partial()
  .extend({ version: versionField });
export type BillEdit = z.infer<typeof billEditSchema>;

const paidShareSchema = z.object({
  billIds: z.array(idField),
  /** With the share of whoever the payer settles together with. */
  isJoint: z.boolean(),
  /** What it was when the standing order got its amount. */
  agreedMinor: z.int(),
  /** What it is on `from`, the bills' next due day. */
  shareMinor: z.int(),
  from: dayField,
});
export type PaidShare = z.infer<typeof paidShareSchema>;

export const billCostSchema = costSchema
  .omit({ period: true, rooms: true })
  .extend({
    amountMinor: z.int().nullable(),
    ...partiesShape,
    /** The payer's share of the receiver's bills that a standing order is for, going by its amount. */
    paysFor: paidShareSchema.optional(),
    /** The due day on which a standing order met a payment like its own. It asks, as a bill without an amount does. */
    asksAbout: dayField.optional(),
  });
/** Its `shares` take no account of days, and are zero without an amount. For everyone who lives here they are only weights, if any. */
export type BillCost = z.infer<typeof billCostSchema>;

const reviewSchema = z.object({
  /** Someone on it has left; it fell too far behind; nobody could share it; or a resident has no weight, or no room. */
  reason: z.enum(['left', 'behind', 'nobody', 'weight', 'room']),
  /** Whose weight or room it waits for. */
  userIds: z.array(idField).optional(),
  /** Then it is paused again after the review. Null when 1.0.0 held it, which did not keep that. */
  wasPaused: z.boolean().nullable(),
});
export type BillReview = z.infer<typeof reviewSchema>;

export const recurringBillSchema = billCostSchema.extend({
  id: idField,
  flatId: idField,
  kind: z.enum(BILL_KINDS),
  everyone: z.boolean(),
  covers: coversSchema.nullable(),
  ...scheduleShape,
  /** Without an amount, the oldest day that has not been answered. */
  dueDay: dayField,
  endDay: dayField.nullable(),
  /** The latest day that it has ever posted. */
  lastPostedDay: dayField.nullable(),
  /** The pauses that began after a day that it still asks about. One that goes on has no end. */
  pauses: z
    .array(z.object({ from: dayField, to: dayField.nullable() }))
    .nullish(),
  status: z.enum(BILL_STATUSES),
  review: reviewSchema.nullable(),
  createdBy: idField,
  createdAt: instantField,
});
export type RecurringBill = z.infer<typeof recurringBillSchema>;

export const billAnswerSchema = z.object({
  /** The day that was asked about, so that two answers cannot settle two days. */
  dueDay: dayField,
  /** Null when there was nothing to pay, or the payment is already recorded. */
  amountMinor: amountMinor.nullable(),
});
export type BillAnswer = z.infer<typeof billAnswerSchema>;

export const TOO_MANY_BILLS = flaw(
  'tooManyBills',
  'A flat can have at most {most} recurring bills',
  { most: LIMITS.recurringBills },
);

export const billJoiningSchema = z.object({
  userId: idField,
  billIds: z
    .array(idField, flaw('noBillsChosen', 'Choose the bills'))
    .max(LIMITS.recurringBills, TOO_MANY_BILLS),
  /** Their weight in each of those that is split by shares; in the bill's own decimals unless others are given. */
  weights: z
    .array(
      z.object({
        billId: idField,
        weight: weightField,
        weightDecimals: costInputSchema.shape.weightDecimals,
      }),
    )
    .max(LIMITS.recurringBills, TOO_MANY_BILLS)
    .optional(),
});
export type BillJoining = z.infer<typeof billJoiningSchema>;

export const debtReminderSchema = z.object({ userId: idField });
export type DebtReminder = z.infer<typeof debtReminderSchema>;
