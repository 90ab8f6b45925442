import {
  asksForAmount,
  formatDay,
  listInWords,
  t,
  type Day,
  type RecurringBill,
} from '@flatmate/core';
import type { Wording } from '../wording';

/** "everyone who lives here", "you, Ben and Cleo". */
export function sharersOf(bill: RecurringBill, { object }: Wording): string {
  return bill.everyone
    ? 'everyone who lives here'
    : listInWords(bill.shares.map(({ userId }) => object(userId)));
}

export function standingOf(bill: RecurringBill, today: Day): string {
  if (asksForAmount(bill, today)) {
    return bill.amountMinor === null
      ? t('needs an amount')
      : t('needs an answer');
  }
  return {
    active: `next ${formatDay(bill.dueDay, today)}`,
    paused: 'paused',
    review: 'needs review',
    ended: 'ended',
  }[bill.status];
}
