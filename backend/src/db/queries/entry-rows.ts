import { required, searchTextOf, type Entry } from '@flatmate/core';
import { getTableColumns } from 'drizzle-orm';
import { entries, type EntryRow } from '../schema/entries.ts';

/** The columns that saving an entry leaves alone. */
export const UNWRITTEN = ['position', 'commentCount', 'photoCount'] as const;
type WrittenRow = Omit<EntryRow, (typeof UNWRITTEN)[number]>;

const COLUMNS = getTableColumns(entries);

/** Whatever has no column goes into `extras`, so a new field of a cost needs nothing here. */
export function rowOf({
  commentCount,
  photoCount,
  ...entry
}: Entry): WrittenRow {
  if (entry.kind === 'settlement') {
    const { fromId, toId, ...settlement } = entry;
    return {
      ...settlement,
      payerId: fromId,
      receiverId: toId,
      description: null,
      searchText: '',
      splitMethod: null,
      shares: null,
      extras: null,
      editedAt: null,
      billId: entry.billId ?? null,
      potId: entry.potId ?? null,
    };
  }
  const row: Record<string, unknown> = {};
  let extras: Record<string, unknown> | null = null;
  for (const [name, value] of Object.entries(entry)) {
    if (name in COLUMNS) row[name] = value;
    else if (value !== undefined) (extras ??= {})[name] = value;
  }
  return {
    ...(row as WrittenRow),
    receiverId: null,
    potId: entry.potId ?? null,
    searchText: searchTextOf(entry),
    extras,
  };
}

export function entryOf(row: EntryRow): Entry {
  const {
    kind,
    position,
    searchText,
    payerId,
    receiverId,
    description,
    splitMethod,
    shares,
    extras,
    editedAt,
    billId,
    potId,
    commentCount,
    photoCount,
    ...common
  } = row;
  if (potId) Object.assign(common, { potId });
  if (commentCount) Object.assign(common, { commentCount });
  if (photoCount) Object.assign(common, { photoCount });
  return kind === 'settlement'
    ? {
        kind,
        ...common,
        fromId: payerId,
        toId: required(receiverId),
        ...(billId && { billId }),
      }
    : {
        kind,
        ...common,
        description: required(description),
        payerId,
        splitMethod: required(splitMethod),
        shares: required(shares),
        ...extras,
        editedAt,
        billId,
      };
}
