import { restOf, t, type Expense } from '@flatmate/core';

/** Says "equally" only when the shares are. */
export function splitHeadingOf(expense: Expense): string {
  const { splitMethod, period, items } = expense;
  const isWeighted = splitMethod === 'shares';
  if (expense.evensCents) return t('Added to each one’s shares');
  if (splitMethod === 'exact') return t('Split by exact amounts');
  if (expense.byRoom) return t('Split by room');
  if (expense.byItems) return t('Split in proportion to the items');
  if (items && restOf(expense) === 0) return t('Split by items');
  if (period?.count === 'home') {
    return isWeighted
      ? t('Split by shares and days at home')
      : t('Split by days at home');
  }
  if (period) {
    return isWeighted
      ? t('Split by shares and days lived here')
      : t('Split by days lived here');
  }
  if (items) {
    return isWeighted
      ? t('Items first, the rest by shares')
      : t('Items first, the rest equally');
  }
  if (!isWeighted) return t('Split equally');
  return expense.refundOf
    ? t('Split as the expense was')
    : t('Split by shares');
}
