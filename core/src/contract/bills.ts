import { z } from 'zod';
import {
  dayField,
  scheduleShape,
  idField,
  instantField,
  intervalField,
  weekdaysField,
} from './fields.ts';
import { costInputSchema, costSchema } from './ledger.ts';

const BILL_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

/** `review` is a pause that began when the payer, or someone included, left. */
export const BILL_STATUSES = ['active', 'paused', 'review'] as const;

export const newBillSchema = costInputSchema.extend({
  frequency: z.enum(BILL_FREQUENCIES, 'Choose daily, weekly or monthly'),
  interval: intervalField.optional(),
  weekdays: weekdaysField.optional(),
  /** The next day to post on. Days up to today are posted at once. */
  dueDay: dayField,
});
export type NewBill = z.infer<typeof newBillSchema>;

export const billEditSchema = newBillSchema.partial();
export type BillEdit = z.infer<typeof billEditSchema>;

export const recurringBillSchema = costSchema.extend({
  id: idField,
  flatId: idField,
  ...scheduleShape,
  dueDay: dayField,
  lastPostedDay: dayField.nullable(),
  status: z.enum(BILL_STATUSES),
  createdBy: idField,
  createdAt: instantField,
});
export type RecurringBill = z.infer<typeof recurringBillSchema>;

export const debtReminderSchema = z.object({ userId: idField });
export type DebtReminder = z.infer<typeof debtReminderSchema>;
