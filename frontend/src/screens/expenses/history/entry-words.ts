import {
  effectOn,
  listInWords,
  paidBy,
  payersOf,
  t,
  titleOf as titleOfExpense,
  type Entry,
  type Expense,
} from '@flatmate/core';
import type { Wording } from '../wording';

const MOST_PAYERS_NAMED = 2;

export function titleOf(entry: Entry, { paid }: Wording): string {
  return entry.kind === 'settlement' ? paid(entry) : titleOfExpense(entry);
}

/** "Ana paid", "From Kitty", "Refund to you". Nobody pays for evening out the cents. */
export function whoPaid(
  expense: Expense,
  { myId, nameOf }: Wording,
): string | undefined {
  if (expense.evensCents) return undefined;
  const payerIds = payersOf(expense).map(({ userId }) => userId);
  const values = {
    count: payerIds.length,
    names: listInWords(payerIds.map(nameOf)),
  };
  const onlyId = expense.payers ? null : expense.payerId;
  const isRefund = expense.kind === 'refund';
  if (onlyId === myId) return isRefund ? t('Refund to you') : t('You paid');
  if (values.count > MOST_PAYERS_NAMED) {
    return isRefund
      ? t('Refund to {count, plural, one {# person} other {# people}}', values)
      : t('{count, plural, one {# person paid} other {# people paid}}', values);
  }
  if (isRefund) return t('Refund to {names}', values);
  return onlyId === expense.potId
    ? t('Paid from {pot}', { pot: values.names })
    : t('{count, plural, one {{names} paid} other {{names} paid}}', values);
}

/** What an expense in the flat's own books does to my net. */
export function myPartIn(
  expense: Expense,
  { myId, money }: Wording,
): string | undefined {
  const effect = effectOn(expense, myId);
  if (effect === 0 || expense.potId) return undefined;
  const values = { amount: money(Math.abs(effect)) };
  const isOrdinary = expense.kind === 'expense' && !expense.evensCents;
  if (effect > 0) {
    return isOrdinary
      ? t('you lent {amount}', values)
      : t('you get back {amount}', values);
  }
  if (expense.kind === 'refund') return t('you pass on {amount}', values);
  return paidBy(expense, myId) > 0
    ? t('you owe {amount}', values)
    : t('your share {amount}', values);
}

/** Evening out has no amount of its own, so it shows what it moved. */
export function sizeOf(entry: Entry): number {
  return entry.kind !== 'settlement' && entry.evensCents
    ? entry.shares.reduce(
        (sum, { shareMinor }) => sum + Math.max(shareMinor, 0),
        0,
      )
    : entry.amountMinor;
}
