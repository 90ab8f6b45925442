import type { ActivityEntry, ActivityPage } from '@flatmate/core';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '../session/request';
import { useOpenFlat } from './flat';
import { useStoredValue } from './stored-value';

/** A run of ticks costs one request, after the taps are drawn. */
const REFRESH_AFTER_MS = 1500;

const entriesOf = ({ pages }: { pages: ActivityPage[] }): ActivityEntry[] =>
  pages.flatMap(({ entries }) => entries);

/** The flat's activity or one chore's, newest first. It follows the flat's changes while `isInView`. */
export function useActivity(
  isInView: boolean,
  choreId?: string,
): UseInfiniteQueryResult<ActivityEntry[]> {
  const { scope, client } = useOpenFlat();
  const activity = useInfiniteQuery({
    queryKey: ['activity', choreId],
    queryFn: ({ pageParam: cursor }) =>
      request<ActivityPage>({
        path: `/flats/${scope.flatId}/activity`,
        query: { choreId, cursor },
      }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: entriesOf,
    enabled: isInView,
  });
  const { refetch } = activity;
  useEffect(() => {
    if (!isInView) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = client.view.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(() => void refetch(), REFRESH_AFTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isInView, client, refetch]);
  return activity;
}

/** The position of the newest entry that has been looked at on this phone. */
export function useActivitySeen(): ReturnType<typeof useStoredValue<number>> {
  return useStoredValue('activity-seen', 0);
}
