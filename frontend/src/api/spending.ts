import type { Category, ChosenCategory, Spending } from '@flatmate/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '../session/request';

export function useSpending(until: string): UseQueryResult<Spending> {
  return useQuery({
    queryKey: ['ledger', 'spending', until],
    queryFn: () =>
      request<Spending>({ path: '/ledger/spending', query: { until } }),
  });
}

/** What the flat chose for this description, however long ago. An empty one asks nothing. */
export function useChosenCategory(description: string): Category | undefined {
  const { data } = useQuery({
    queryKey: ['category', description],
    queryFn: () =>
      request<ChosenCategory>({
        path: '/ledger/category',
        query: { description },
      }),
    enabled: description !== '',
  });
  return data?.category ?? undefined;
}
