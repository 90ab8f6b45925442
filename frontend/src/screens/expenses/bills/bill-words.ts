import {
  asksForAmount,
  formatDay,
  listInWords,
  t,
  type Day,
  type RecurringBill,
} from '@flatmate/core';
import { listedName } from '../../../components';
import type { Wording } from '../wording';

export function describeSharers(
  { everyone, byRoom, shares }: RecurringBill,
  { nameOf, myId }: Wording,
): string {
  if (byRoom) return t('Shared by room');
  if (everyone) return t('Shared by everyone who lives here');
  const names = shares.map(({ userId }) =>
    listedName(nameOf(userId), userId === myId),
  );
  return t('Shared by {names}', { names: listInWords(names) });
}

export function describePayers(
  { kind, payers, payerId }: RecurringBill,
  nameOf: Wording['nameOf'],
): string {
  const names = listInWords(
    payers?.map(({ userId }) => nameOf(userId)) ?? [nameOf(payerId)],
  );
  return kind === 'refund'
    ? t('Received by {names}', { names })
    : t('Paid by {names}', { names });
}

export function standingOf(bill: RecurringBill, today: Day): string {
  if (asksForAmount(bill, today)) {
    return bill.amountMinor === null
      ? t('needs an amount')
      : t('needs an answer');
  }
  return {
    active: t('next {day}|when a bill is due', {
      day: formatDay(bill.dueDay, today),
    }),
    paused: t('paused'),
    review: t('needs review'),
    ended: t('ended'),
  }[bill.status];
}
