import { foldText, required, type Entry } from '@flatmate/core';
import type { EntryRow } from '../schema/entries.ts';

export function rowOf(entry: Entry): Omit<EntryRow, 'position'> {
  if (entry.kind === 'expense') {
    const { kind, ...expense } = entry;
    return {
      ...expense,
      receiverId: null,
      searchText: foldText(expense.description),
    };
  }
  const { kind, fromId, toId, ...settlement } = entry;
  return {
    ...settlement,
    payerId: fromId,
    receiverId: toId,
    description: null,
    searchText: 'payment',
    splitMethod: null,
    shares: null,
    editedAt: null,
    billId: null,
  };
}

export function entryOf(row: EntryRow): Entry {
  const {
    position,
    searchText,
    payerId,
    receiverId,
    description,
    splitMethod,
    shares,
    editedAt,
    billId,
    ...common
  } = row;
  return receiverId === null
    ? {
        kind: 'expense',
        ...common,
        description: required(description),
        payerId,
        splitMethod: required(splitMethod),
        shares: required(shares),
        editedAt,
        billId,
      }
    : { kind: 'settlement', ...common, fromId: payerId, toId: receiverId };
}
