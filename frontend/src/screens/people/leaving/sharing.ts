import type { OwnDebt, OwnLine } from '@flatmate/core';
import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Money } from '../../../api/money';
import { netCaption } from '../../expenses/wording';

const PAGES_TO_SHARE = 10;

/** A browser shares only straight after a tap, so the pages are read beforehand. */
export function useReadAhead({
  data,
  hasNextPage,
  isFetching,
  isError,
  fetchNextPage,
}: UseInfiniteQueryResult<InfiniteData<unknown>>): boolean {
  const wantsMore =
    hasNextPage && !isError && (data?.pages.length ?? 0) < PAGES_TO_SHARE;
  useEffect(() => {
    if (wantsMore && !isFetching) void fetchNextPage();
  }, [wantsMore, isFetching, fetchNextPage]);
  return wantsMore || isFetching;
}

export interface SharedStatement {
  heading: string;
  userId: string;
  netMinor: number;
  debts: OwnDebt[];
  /** Latest first. */
  lines: Omit<OwnLine, 'mayVoid'>[];
}

/** A statement as a message, oldest line first, that adds up by hand. */
export function statementText(
  { heading, userId, netMinor, debts, lines }: SharedStatement,
  { money, net }: Money,
): string {
  const oldest = lines.at(-1);
  const earlierMinor = oldest ? oldest.balanceMinor - oldest.changeMinor : 0;
  return [
    heading,
    `Balance: ${net(netMinor)} (${netCaption(netMinor)})`,
    ...debts.map(({ fromId, displayName, amountMinor, payTo }) =>
      fromId === userId
        ? `Pay ${displayName} ${money(amountMinor)}${payTo ? `: ${payTo}` : ''}`
        : `${displayName} owes ${money(amountMinor)}`,
    ),
    '',
    ...(earlierMinor === 0 ? [] : [`Earlier entries: ${net(earlierMinor)}`]),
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
