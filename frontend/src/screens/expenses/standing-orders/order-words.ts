import { t, unmatchedShareOf, type StandingOrder } from '@flatmate/core';
import type { Wording } from '../wording';

/** "Ben to Ana · The share is now €620.00" */
export function describeOrder(
  order: StandingOrder,
  { nameOf, money }: Wording,
): string {
  const share = unmatchedShareOf(order);
  const parties = t('{payer} to {receiver}|a standing order', {
    payer: nameOf(order.fromId),
    receiver: nameOf(order.toId),
  });
  return share
    ? `${parties} · ${t('The share is now {amount}', { amount: money(share.shareMinor) })}`
    : parties;
}
