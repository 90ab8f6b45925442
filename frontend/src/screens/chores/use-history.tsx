import { t, type Chore, type ChoreCompletion } from '@flatmate/core';
import { useMemo, type ReactNode } from 'react';
import { useChoreHistory } from '../../api/chores';
import { Button, EmptyState, LoadingState, Note } from '../../components';

type Known = 'choreId' | 'title' | 'turn' | 'kind' | 'userId' | 'completedAt';
/** The details are missing from a completion that only the last sync, or the queue, knows of. */
export type HistoryEntry = Pick<ChoreCompletion, Known> &
  Partial<ChoreCompletion>;

export const historyKey = ({ choreId, turn }: HistoryEntry): string =>
  `${choreId} ${turn}`;

/** The server's pages, plus what this phone knows and they lack: ticks made, or last seen, offline. */
export function useHistory(
  chores: Chore[],
  choreId?: string,
): { entries: HistoryEntry[]; footer: ReactNode; loadMore: () => void } {
  const {
    data,
    isPending,
    isError,
    isFetching,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = useChoreHistory(choreId);
  const entries = useMemo(() => {
    const paged = data?.pages.flatMap((page) => page.entries) ?? [];
    const pagedKeys = new Set(paged.map(historyKey));
    const pagedSince = hasNextPage ? (paged.at(-1)?.completedAt ?? '') : '';
    const local = chores
      .flatMap(({ id, title, lastCompletion }): HistoryEntry[] =>
        lastCompletion
          ? [{ ...lastCompletion, choreId: id, title, kind: 'done' }]
          : [],
      )
      .filter(
        (entry) =>
          entry.completedAt > pagedSince && !pagedKeys.has(historyKey(entry)),
      );
    return [...local, ...paged].sort((a, b) =>
      choreId
        ? b.turn - a.turn
        : Date.parse(b.completedAt) - Date.parse(a.completedAt),
    );
  }, [data, hasNextPage, chores, choreId]);

  let footer: ReactNode = null;
  if (isError) {
    footer = (
      <>
        <Note text={t('The full history could not be loaded.')} />
        <Button
          kind="text"
          label={t('Try again')}
          loading={isFetching}
          onPress={() => void refetch()}
        />
      </>
    );
  } else if (isPending || hasNextPage) {
    footer = <LoadingState label={t('Loading history')} />;
  } else if (entries.length === 0 && choreId === undefined) {
    footer = (
      <EmptyState
        icon="history"
        hint={t('Nothing done yet. Tick a chore and it shows here.')}
      />
    );
  }
  return {
    entries,
    footer,
    loadMore: () =>
      void (hasNextPage && !isFetching && !isError && fetchNextPage()),
  };
}
