import { addMonths } from '../calendar/day.ts';
import type { SpendingTotal } from '../contract/spending.ts';
import { sumOf } from '../sum.ts';
import { CATEGORIES, type Category } from './categories.ts';

export const SPENDING_MONTHS = 12;

/** The flat's spending, or the reader's share of it. */
export type Spender = 'flatMinor' | 'myMinor';

/** Months are `YYYY-MM`. */
export function monthAfter(month: string, count: number): string {
  return addMonths(`${month}-01`, count).slice(0, 7);
}

export function totalSpent(totals: SpendingTotal[], spender: Spender): number {
  return sumOf(totals.map((total) => total[spender]));
}

/** The largest first, and none that comes to nothing. */
export function spendingByCategory(
  totals: SpendingTotal[],
  spender: Spender,
): { category: Category; amountMinor: number }[] {
  return CATEGORIES.map((category) => ({
    category,
    amountMinor: totalSpent(
      totals.filter((total) => total.category === category),
      spender,
    ),
  }))
    .filter(({ amountMinor }) => amountMinor !== 0)
    .sort((a, b) => b.amountMinor - a.amountMinor);
}
