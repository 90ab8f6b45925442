import {
  t,
  type Entry,
  type EntryDetail,
  type Expense,
  type ExpenseEdit,
  type HistoryPage,
  type HistoryQuery,
  type NamedSplit,
  type NamedSplitEdit,
  type NewExpense,
  type NewNamedSplit,
  type StatementPage,
} from '@flatmate/core';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSnapshot } from './flat';
import { request } from '../session/request';
import { useWrite, type Write } from './write';

export type Pages<Page> = UseInfiniteQueryResult<InfiniteData<Page>>;
export type HistorySearch = Omit<HistoryQuery, 'cursor'>;

function pagesOf<Page extends { nextCursor: string | null }>(
  path: string,
  query: HistorySearch = {},
) {
  return {
    queryKey: ['ledger', path, query],
    queryFn: ({ pageParam }: { pageParam: string | undefined }) =>
      request<Page>({ path, query: { ...query, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }: Page) => nextCursor,
  };
}

export function useHistory(
  search: HistorySearch,
  enabled = true,
): Pages<HistoryPage> {
  return useInfiniteQuery({
    ...pagesOf<HistoryPage>('/ledger/entries', search),
    enabled,
    placeholderData: keepPreviousData,
  });
}

export function useStatement(
  userId: string,
  potId?: string,
): Pages<StatementPage> {
  return useInfiniteQuery(
    pagesOf<StatementPage>(`/ledger/statements/${encodeURIComponent(userId)}`, {
      potId,
    }),
  );
}

/** A recent entry comes with the sync, so it shows at once and offline; its edits, comments and photos need the server. */
export function useEntry(id: string): {
  entry: Entry | undefined;
  detail: UseQueryResult<EntryDetail>;
} {
  const synced = useSnapshot(({ ledger }) =>
    ledger.entries.find((entry) => entry.id === id),
  );
  const detail = useQuery({
    queryKey: ['ledger', 'entry', id],
    queryFn: () =>
      request<EntryDetail>({
        path: `/ledger/entries/${encodeURIComponent(id)}`,
      }),
    enabled:
      !synced ||
      !!(synced.commentCount ?? synced.photoCount) ||
      (synced.kind !== 'settlement' && synced.editedAt !== null),
  });
  return { entry: synced ?? detail.data?.entry, detail };
}

export async function fetchExpense({ id }: Expense): Promise<Expense> {
  const { entry } = await request<EntryDetail>({
    path: `/ledger/entries/${id}`,
  });
  return entry as Expense;
}

export function useAddExpense(
  idempotencyKey: string,
): Write<NewExpense, Expense> {
  return useWrite(
    (body) => ({ method: 'POST', path: '/expenses', body, idempotencyKey }),
    {
      confirmTitle: t('Save this expense?'),
      confirmLabel: t('Save anyway'),
    },
  );
}

export function useEditExpense(): Write<
  { id: string; edit: ExpenseEdit },
  Expense
> {
  return useWrite(
    ({ id, edit }) => ({
      method: 'PATCH',
      path: `/expenses/${id}`,
      body: edit,
    }),
    {
      confirmTitle: t('Save this change?'),
      confirmLabel: t('Save anyway'),
    },
  );
}

export function useNamedSplits(): NamedSplit[] {
  return useSnapshot(({ ledger }) => ledger.splits) ?? [];
}

/** Adds a named split, or changes the one with this id. */
export function useSaveNamedSplit(): Write<
  (NewNamedSplit & { id?: string }) | (NamedSplitEdit & { id: string }),
  NamedSplit
> {
  return useWrite(({ id, ...body }) =>
    id === undefined
      ? { method: 'POST', path: '/splits', body }
      : { method: 'PATCH', path: `/splits/${id}`, body },
  );
}

export function useDeleteNamedSplit(): Write<string, NamedSplit> {
  return useWrite((id) => ({ method: 'DELETE', path: `/splits/${id}` }));
}

/** Deletes an expense or voids a payment. */
export function useStrikeEntry(): Write<Entry, Entry> {
  return useWrite(({ kind, id }) => ({
    method: 'DELETE',
    path: `/${kind === 'settlement' ? 'settlements' : 'expenses'}/${id}`,
  }));
}
