import { t, type OwnDebt, type OwnLine } from '@flatmate/core';
import type { Money } from '../../../api/money';
import { netCaption } from '../../expenses/wording';

export interface SharedStatement {
  heading: string;
  userId: string;
  netMinor: number;
  offeredMinor?: number;
  debts: OwnDebt[];
  /** Latest first. */
  lines: Omit<OwnLine, 'mayVoid'>[];
}

/** A statement as a message, oldest line first, that adds up by hand. */
export function statementText(
  { heading, userId, netMinor, offeredMinor, debts, lines }: SharedStatement,
  { money, net }: Money,
): string {
  const oldest = lines.at(-1);
  const earlierMinor = oldest ? oldest.balanceMinor - oldest.changeMinor : 0;
  return [
    heading,
    t('Balance: {amount} ({caption})', {
      amount: net(netMinor),
      caption: netCaption(netMinor, offeredMinor),
    }),
    ...debts.map(({ fromId, displayName, amountMinor, payTo }) =>
      fromId === userId
        ? t('Pay {name} {amount}', {
            name: displayName,
            amount: money(amountMinor),
          }) + (payTo ? `: ${payTo}` : '')
        : t('{name} owes {amount}', {
            name: displayName,
            amount: money(amountMinor),
          }),
    ),
    '',
    ...(earlierMinor === 0
      ? []
      : [t('Earlier entries: {amount}', { amount: net(earlierMinor) })]),
    ...lines
      .filter(({ isDeleted }) => !isDeleted)
      .reverse()
      .map(
        ({ date, description, changeMinor }) =>
          `${date} ${description}: ${net(changeMinor)}`,
      ),
  ]
    .join('\n')
    .trimEnd();
}
