import { z } from 'zod';
import { idField } from './fields.ts';

export const plannedPaymentSchema = z.object({
  fromId: idField,
  toId: idField,
  amountMinor: z.int(),
});
export type PlannedPayment = z.infer<typeof plannedPaymentSchema>;

export const ledgerSchema = z.object({
  balances: z.array(z.object({ userId: idField, netMinor: z.int() })),
  plan: z.array(plannedPaymentSchema),
  entries: z.array(z.object({ id: idField })),
});
export type Ledger = z.infer<typeof ledgerSchema>;
