import type { Routes } from '../route';

export type BillsParams = {
  Statement: { userId: string };
  PaymentPlan: undefined;
  /** A line of the plan, to pre-fill. */
  SettleUp: { fromId: string; toId: string } | undefined;
  Bills: undefined;
  BillAmount: { billId: string };
  BillEditor: { billId?: string } | undefined;
};

export const billsRoutes: Routes<BillsParams> = {
  Statement: {
    title: 'Statement',
    path: 'expenses/statements/:userId',
  },
  PaymentPlan: {
    title: 'Payment plan',
    path: 'expenses/plan',
  },
  SettleUp: {
    title: 'Settle up',
    path: 'expenses/settle',
  },
  Bills: {
    title: 'Recurring bills',
    path: 'expenses/bills',
  },
  BillAmount: {
    title: 'Bill amount',
    path: 'expenses/bills/:billId/amount',
  },
  BillEditor: {
    title: (params) => (params?.billId ? 'Edit bill' : 'New bill'),
    path: 'expenses/bills/edit',
  },
};
