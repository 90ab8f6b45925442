import { formatMonth, monthOf } from '@flatmate/core';
import {
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import type { Pages } from '../../../api/expenses';
import { useToday } from '../../../api/flat';
import {
  ErrorState,
  ListScreen,
  LoadingState,
  PanelHeading,
  PanelSlice,
  type AddAction,
} from '../../../components';
import { useWording } from '../wording';
import { EntryCard, type ListedEntry } from './entry-card';

export interface Paging {
  isLoading: boolean;
  error: unknown;
  loadMore: () => void;
  retry: () => void;
}

export function pagingOf(pages: Pages<unknown>): Paging {
  return {
    isLoading: pages.isLoading || pages.isFetchingNextPage,
    error: pages.error,
    loadMore() {
      if (pages.hasNextPage && !pages.isError) {
        void pages.fetchNextPage({ cancelRefetch: false });
      }
    },
    retry: () =>
      void (pages.isFetchNextPageError
        ? pages.fetchNextPage()
        : pages.refetch()),
  };
}

export interface EntryListing {
  /** Latest date first. */
  items: ListedEntry[];
  monthTotals?: Record<string, number>;
  paging: Paging;
}

interface MonthListProps extends EntryListing {
  totalCaption?: string;
  /** Scrolls with the list, above it. */
  intro?: ReactElement;
  empty: ReactElement;
  header?: ReactNode;
  add?: AddAction;
  links?: ComponentProps<typeof ListScreen>['links'];
}

type ListRow = {
  key: string;
  month: string;
  listed?: ListedEntry;
  isLast?: boolean;
};

function rowsOf(items: ListedEntry[]): ListRow[] {
  const months = items.map(({ entry }) => monthOf(entry.date));
  return items.flatMap((listed, place) => {
    const month = monthOf(listed.entry.date);
    const row = {
      key: listed.entry.id,
      month,
      listed,
      isLast: months[place + 1] !== month,
    };
    return months[place - 1] === month
      ? [row]
      : [{ key: `above ${row.key}`, month }, row];
  });
}

/** Entries in one panel a month, loading older ones as the end comes near. */
export function MonthList({
  items,
  monthTotals,
  totalCaption = 'spent',
  paging,
  intro,
  empty,
  ...frame
}: MonthListProps): ReactNode {
  const wording = useWording();
  const today = useToday();
  const rows = useMemo(() => rowsOf(items), [items]);

  function renderRow({
    item: { month, listed, isLast },
  }: {
    item: ListRow;
  }): ReactElement {
    if (listed) {
      return <EntryCard {...listed} {...{ isLast, wording, today }} />;
    }
    const total = monthTotals?.[month];
    return (
      <PanelSlice first>
        <PanelHeading
          title={formatMonth(month)}
          subtitle={
            total === undefined
              ? undefined
              : `${wording.money(total)} ${totalCaption}`
          }
        />
      </PanelSlice>
    );
  }

  const waiting = paging.isLoading ? (
    <LoadingState />
  ) : paging.error ? (
    <ErrorState error={paging.error} onRetry={paging.retry} />
  ) : null;

  return (
    <ListScreen
      {...frame}
      gap={0}
      data={rows}
      renderItem={renderRow}
      initialNumToRender={intro ? 3 : 8}
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={intro}
      ListEmptyComponent={waiting ?? empty}
      ListFooterComponent={rows.length > 0 ? waiting : null}
    />
  );
}
