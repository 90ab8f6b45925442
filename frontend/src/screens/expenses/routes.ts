import type { Routes } from '../../navigation/types';
import { StatementScreen } from './balances/statement-screen';
import { BillEditorScreen } from './bills/bill-editor-screen';
import { BillsScreen } from './bills/bills-screen';
import {
  AddExpenseScreen,
  EditExpenseScreen,
} from './form/expense-editor-screen';
import { EntryScreen } from './history/entry-screen';
import { SearchScreen } from './history/search-screen';
import { PlanScreen } from './settling/plan-screen';
import { SettleUpScreen } from './settling/settle-up-screen';

export type ExpensesParams = {
  AddExpense:
    | { description?: string; shoppingItemId?: string; duplicateOf?: string }
    | undefined;
  EditExpense: { entryId: string };
  Entry: { entryId: string };
  SearchHistory: undefined;
  Statement: { userId: string };
  PaymentPlan: undefined;
  /** A line of the plan, to pre-fill. */
  SettleUp: { fromId: string; toId: string } | undefined;
  Bills: undefined;
  BillEditor: { billId?: string } | undefined;
};

export const expensesRoutes: Routes<ExpensesParams> = {
  AddExpense: {
    screen: AddExpenseScreen,
    title: 'Add expense',
    path: 'expenses/new',
  },
  EditExpense: {
    screen: EditExpenseScreen,
    title: 'Edit expense',
    path: 'expenses/entries/:entryId/edit',
  },
  Entry: {
    screen: EntryScreen,
    title: 'Details',
    path: 'expenses/entries/:entryId',
  },
  SearchHistory: {
    screen: SearchScreen,
    title: 'Search history',
    path: 'expenses/search',
  },
  Statement: {
    screen: StatementScreen,
    title: 'Statement',
    path: 'expenses/statements/:userId',
  },
  PaymentPlan: {
    screen: PlanScreen,
    title: 'Payment plan',
    path: 'expenses/plan',
  },
  SettleUp: {
    screen: SettleUpScreen,
    title: 'Settle up',
    path: 'expenses/settle',
  },
  Bills: {
    screen: BillsScreen,
    title: 'Recurring bills',
    path: 'expenses/bills',
  },
  BillEditor: {
    screen: BillEditorScreen,
    title: (params) => (params?.billId ? 'Edit bill' : 'New bill'),
    path: 'expenses/bills/edit',
  },
};
