import type { ActivityEntry, ActivityNews, ActivityPage } from '@flatmate/core';
import {
  useInfiniteQuery,
  useQuery,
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

function useRefetchOnChange(isInView: boolean, refetch: () => unknown): void {
  const { client } = useOpenFlat();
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
}

/** The flat's activity or one chore's, newest first. It follows the flat's changes while `isInView`. */
export function useActivity(
  isInView: boolean,
  choreId?: string,
): UseInfiniteQueryResult<ActivityEntry[]> {
  const { scope } = useOpenFlat();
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
  useRefetchOnChange(isInView, activity.refetch);
  return activity;
}

/** The position of the newest entry that has been looked at on this phone. */
export function useActivitySeen(): ReturnType<typeof useStoredValue<number>> {
  return useStoredValue('activity-seen', 0);
}

/** What others have done since then. */
export function useActivityNews(isInView: boolean): ActivityNews | undefined {
  const { flatId } = useOpenFlat().scope;
  const [after] = useActivitySeen();
  const enabled = isInView && after !== undefined;
  const { data, refetch } = useQuery({
    queryKey: ['activity-news', after],
    queryFn: () =>
      request<ActivityNews>({
        path: `/flats/${flatId}/activity/news`,
        query: { after },
      }),
    enabled,
  });
  useRefetchOnChange(enabled, refetch);
  return data;
}
