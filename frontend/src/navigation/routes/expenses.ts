import type { Routes } from '../route';

export type ExpensesParams = {
  AddExpense:
    | {
        description?: string;
        payerId?: string;
        shoppingItemIds?: string[];
        duplicateOf?: string;
      }
    | undefined;
  EditExpense: { entryId: string };
  Entry: { entryId: string };
  SearchHistory: undefined;
  Resplit: undefined;
};

export const expensesRoutes: Routes<ExpensesParams> = {
  AddExpense: {
    title: 'Add expense',
    path: 'expenses/new',
  },
  EditExpense: {
    title: 'Edit expense',
    path: 'expenses/entries/:entryId/edit',
  },
  Entry: {
    title: 'Details',
    path: 'expenses/entries/:entryId',
  },
  SearchHistory: {
    title: 'Search history',
    path: 'expenses/search',
  },
  Resplit: {
    title: 'Re-split',
    path: 'expenses/resplit',
  },
};
