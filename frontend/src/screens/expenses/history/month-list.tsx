import { formatMonth, monthOf, t } from '@flatmate/core';
import {
  useMemo,
  type ComponentProps,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet } from 'react-native';
import type { Pages } from '../../../api/expenses';
import {
  ErrorState,
  ListScreen,
  LoadingState,
  PanelSlice,
  Row,
  Text,
  type AddAction,
} from '../../../components';
import { useWording } from '../wording';
import { EntryCard, type ListedEntry } from './entry-card';

const styles = StyleSheet.create({ heading: { marginVertical: -3 } });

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
  /** The totals are of what a search matches. */
  isNarrowed?: boolean;
  /** Scrolls with the list, above it. */
  intro?: ReactElement;
  /** About as many as the first screen holds. */
  rowsInView?: number;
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
  isNarrowed,
  paging,
  intro,
  rowsInView = 10,
  empty,
  ...frame
}: MonthListProps): ReactNode {
  const wording = useWording();
  const rows = useMemo(() => rowsOf(items), [items]);

  function renderRow({
    item: { month, listed, isLast },
  }: {
    item: ListRow;
  }): ReactElement {
    if (listed) {
      return <EntryCard {...listed} {...{ isLast, wording }} />;
    }
    const total = monthTotals?.[month];
    const amount = wording.money(total ?? 0);
    return (
      <PanelSlice first>
        <Row wrap spread gap={0} style={styles.heading}>
          <Text variant="title" bold role="heading" aria-level={2}>
            {formatMonth(month)}
          </Text>
          {total !== undefined && (
            <Text tone="muted" tabular>
              {isNarrowed
                ? t('{amount} in matching expenses', { amount })
                : t('{amount} spent', { amount })}
            </Text>
          )}
        </Row>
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
      initialNumToRender={rowsInView}
      onEndReached={paging.loadMore}
      onEndReachedThreshold={1}
      ListHeaderComponent={intro}
      ListEmptyComponent={waiting ?? empty}
      ListFooterComponent={rows.length > 0 ? waiting : null}
    />
  );
}
