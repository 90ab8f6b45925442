import {
  t,
  type FormerFlat,
  type FormerStatement,
  type NewSettlement,
} from '@flatmate/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { queryClient } from '../session/query-client';
import { request } from '../session/request';
import { FORMER_FLATS_KEY as KEY } from '../session/session';
import { useUser } from './account';
import { useWrite, type Write } from './write';

const pathOf = (flatId: string): string =>
  `/me/former-flats/${encodeURIComponent(flatId)}`;

/** No live channel reaches a former flat, so it is read again whenever it is opened. */
const ALWAYS_FRESH = { staleTime: 0, refetchOnMount: 'always' } as const;

interface FormerFlats {
  flats: FormerFlat[];
  /** Why they could not be read. They are then as this phone last saw them. */
  error: unknown;
}

export function useFormerFlats(): FormerFlats {
  const userId = useUser()?.id ?? '';
  const stored = useQuery({
    queryKey: [KEY, 'stored', userId],
    queryFn: async (): Promise<FormerFlat[]> =>
      JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}')[userId] ?? [],
  });
  const { data, error } = useQuery({
    queryKey: [KEY, userId],
    async queryFn() {
      const flats = await request<FormerFlat[]>({ path: '/me/former-flats' });
      AsyncStorage.setItem(KEY, JSON.stringify({ [userId]: flats })).catch(
        () => undefined,
      );
      return flats;
    },
    ...ALWAYS_FRESH,
  });
  return { flats: data ?? stored.data ?? [], error };
}

export function useFormerStatement(
  flatId: string,
  potId?: string,
): UseInfiniteQueryResult<InfiniteData<FormerStatement>> {
  return useInfiniteQuery({
    queryKey: [KEY, useUser()?.id, flatId, potId],
    queryFn: ({ pageParam: cursor }) =>
      request<FormerStatement>({
        path: pathOf(flatId),
        query: { cursor, potId },
      }),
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
    confirmTitle: t('Record it again?'),
    confirmLabel: t('Record anyway'),
    syncsAfter: false,
  });
}

export function useVoidFormerPayment(flatId: string): Write<string, unknown> {
  return useWrite(
    (id) => ({ method: 'DELETE', path: `${pathOf(flatId)}/settlements/${id}` }),
    { syncsAfter: false },
  );
}
