import {
  editedFields,
  countOf,
  formatDay,
  type Day,
  type EditRecord,
  type ExpenseContent,
} from '@flatmate/core';
import { METHOD_NAMES, type Wording } from '../wording';

export interface Change {
  label: string;
  from: string;
  to: string;
}

/** What an edit changed, from what to what, down to each person's share. */
export function changesIn(
  { before, after }: EditRecord,
  { money, nameOf }: Wording,
  today: Day,
): Change[] {
  const change = (
    label: string,
    show: (version: ExpenseContent) => string,
  ): Change => ({
    label,
    from: show(before),
    to: show(after),
  });
  const shareChange = (userId: string): Change =>
    change(`${nameOf(userId)}’s share`, ({ shares }) => {
      const share = shares.find((known) => known.userId === userId);
      if (!share) return 'not included';
      return (
        money(share.shareMinor) +
        (share.weight ? ` (${countOf(share.weight, 'share')})` : '')
      );
    });
  const sharers = new Set(
    [...before.shares, ...after.shares].map(({ userId }) => userId),
  );

  const changes: Partial<Record<keyof ExpenseContent, Change | Change[]>> = {
    description: change('Description', ({ description }) => description),
    amountMinor: change('Amount', ({ amountMinor }) => money(amountMinor)),
    payerId: change('Paid by', ({ payerId }) => nameOf(payerId)),
    date: change('Date', ({ date }) => formatDay(date, today)),
    splitMethod: change(
      'Split',
      ({ splitMethod }) => METHOD_NAMES[splitMethod],
    ),
    shares: [...sharers].map(shareChange).filter(({ from, to }) => from !== to),
  };
  return editedFields(before, after).flatMap((field) => changes[field] ?? []);
}
