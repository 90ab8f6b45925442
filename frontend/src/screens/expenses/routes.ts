import type { Routes } from '../../navigation/types';

export type ExpensesParams = Record<never, never>;

export const expensesRoutes: Routes<ExpensesParams> = {};
