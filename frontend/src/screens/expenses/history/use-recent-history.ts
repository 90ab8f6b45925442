import type { HistoryPage } from '@flatmate/core';
import { useEffect, useMemo, useState } from 'react';
import { useHistory } from '../../../api/expenses';
import { useSection } from '../../../api/flat';
import { pagingOf, type EntryListing } from './month-list';

/** Where pages overlap, the earlier one is the fresher and wins. */
export function joinPages(pages: HistoryPage[]): Omit<EntryListing, 'paging'> {
  const seen = new Set<string>();
  return {
    items: pages
      .flatMap(({ entries }) => entries)
      .filter(({ id }) => !seen.has(id) && seen.add(id))
      .map((entry) => ({ entry })),
    monthTotals: pages.reduce(
      (totals, page) => ({ ...page.monthTotals, ...totals }),
      {},
    ),
  };
}

/** The entries that came with the sync, which need no connection, then older pages once they are scrolled to. */
export function useRecentHistory(): EntryListing {
  const ledger = useSection('ledger');
  const [wantsOlder, setWantsOlder] = useState(false);
  const isPaging = wantsOlder && ledger.nextCursor !== null;
  const history = useHistory({}, isPaging);
  const pages = isPaging ? history.data?.pages : undefined;
  const paging = pagingOf(history);

  // The server's first page only repeats the sync, so the list would not grow and ask again.
  useEffect(() => {
    if (pages?.length === 1 && !history.isFetching) paging.loadMore();
  });

  return {
    ...useMemo(() => joinPages([ledger, ...(pages ?? [])]), [ledger, pages]),
    paging: isPaging
      ? paging
      : {
          ...paging,
          isLoading: false,
          error: null,
          loadMore: () => setWantsOlder(ledger.nextCursor !== null),
        },
  };
}
