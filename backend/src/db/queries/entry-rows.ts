import { foldText, required, type Entry, type Expense } from '@flatmate/core';
import { getTableColumns } from 'drizzle-orm';
import { entries, type EntryRow } from '../schema/entries.ts';

type WrittenRow = Omit<EntryRow, 'position'>;

const COLUMNS = getTableColumns(entries);

function searchTextOf({
  kind,
  description,
  items = [],
  original,
}: Expense): string {
  const words = [
    description,
    ...items.map((item) => item.description),
    original?.currency,
    kind === 'refund' && kind,
  ];
  // Nobody can type a line break, so no search matches across two of these.
  return foldText(words.filter(Boolean).join('\n'));
}

/** Whatever has no column goes into `extras`, so a new field of a cost needs nothing here. */
export function rowOf(entry: Entry): WrittenRow {
  if (entry.kind === 'settlement') {
    const { fromId, toId, ...settlement } = entry;
    return {
      ...settlement,
      payerId: fromId,
      receiverId: toId,
      description: null,
      searchText: 'payment',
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
    ...columns
  } = row;
  const common = potId ? { ...columns, potId } : columns;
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
