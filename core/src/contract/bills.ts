import { z } from 'zod';
import { idField } from './fields.ts';

export const recurringBillSchema = z.object({ id: idField, flatId: idField });
export type RecurringBill = z.infer<typeof recurringBillSchema>;
