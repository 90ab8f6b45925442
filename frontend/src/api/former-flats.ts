import type {
  FormerFlat,
  FormerStatement,
  NewSettlement,
} from '@flatmate/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../session/query-client';
import { request } from '../session/request';
import { useUser } from './account';
import { useWrite, type Write } from './write';

const KEY = 'former-flats';
const pathOf = (flatId: string): string =>
  `/me/former-flats/${encodeURIComponent(flatId)}`;

/** No live channel reaches a former flat, so it is read again whenever it is opened. */
const ALWAYS_FRESH = { staleTime: 0, refetchOnMount: 'always' } as const;

export function useFormerFlats(): FormerFlat[] {
  const { data } = useQuery({
    queryKey: [KEY, useUser()?.id],
    queryFn: () => request<FormerFlat[]>({ path: '/me/former-flats' }),
    ...ALWAYS_FRESH,
  });
  return data ?? [];
}

export function useFormerStatement(
  flatId: string,
): UseInfiniteQueryResult<InfiniteData<FormerStatement>> {
  return useInfiniteQuery({
    queryKey: [KEY, useUser()?.id, flatId],
    queryFn: ({ pageParam: cursor }) =>
      request<FormerStatement>({ path: pathOf(flatId), query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    ...ALWAYS_FRESH,
  });
}

export function refreshFormerFlats(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [KEY] });
}

export function useFormerPayment(
  flatId: string,
): Write<NewSettlement, unknown> {
  const path = `${pathOf(flatId)}/settlements`;
  return useWrite((body) => ({ method: 'POST', path, body }), {
    confirmTitle: 'Record it again?',
    confirmLabel: 'Record anyway',
    syncsAfter: false,
  });
}

export function useVoidFormerPayment(flatId: string): Write<string, unknown> {
  return useWrite(
    (id) => ({ method: 'DELETE', path: `${pathOf(flatId)}/settlements/${id}` }),
    { syncsAfter: false },
  );
}
