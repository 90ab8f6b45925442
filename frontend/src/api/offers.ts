import {
  offeredOnBalance,
  type DayPreview,
  type OfferDecision,
  type PlannedDays,
  type ResplitList,
} from '@flatmate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../session/request';
import { useSnapshot } from './flat';
import { useWrite, type Write } from './write';

/** How much more someone would owe if every offer were applied. */
export function useOffered(userId: string): number {
  return useSnapshot(({ ledger }) => offeredOnBalance(ledger, userId));
}

/** All of them, or one entry's. */
export function useOffers(expenseId?: string): UseQueryResult<ResplitList> {
  return useQuery({
    queryKey: ['ledger', 'resplits', expenseId],
    queryFn: () =>
      request<ResplitList>({ path: '/ledger/resplits', query: { expenseId } }),
  });
}

/** The caller shows each person's difference, a leaver's too, so the server need not ask. */
export function useDecideOffers(): Write<OfferDecision, unknown> {
  return useWrite((body) => ({
    method: 'POST',
    path: '/ledger/resplits',
    query: { confirm: true },
    body,
  }));
}

export function previewDays(changes: PlannedDays[]): Promise<DayPreview> {
  return request({
    method: 'POST',
    path: '/ledger/resplits/preview',
    body: { changes },
  });
}

export function useDayPreview(
  changes: PlannedDays[],
  isComplete: boolean,
): UseQueryResult<DayPreview> {
  return useQuery({
    queryKey: ['ledger', 'preview', changes],
    queryFn: () => previewDays(changes),
    enabled:
      useSnapshot(({ ledger }) => ledger.entries.length > 0) && isComplete,
  });
}
