import { randomUUID } from 'node:crypto';
import {
  changeLedger,
  leaversAffected,
  plainMoneyFormat,
  type Authority,
  type Books,
  type Entry,
  type EntryChange,
  type Expense,
  type ExpenseVersion,
} from '@flatmate/core';
import { createEntry, replaceEntry } from '../db/queries/entries.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { needsConfirmation } from '../write/refusals.ts';

export const MOVES_A_LEAVER =
  'This changes the balance of someone who has left the flat.';

export function booksOf({ flat, members }: FlatChange): Books {
  return { people: members, format: plainMoneyFormat(flat) };
}

export function authorityOf({ flat }: FlatChange, userId: string): Authority {
  return { userId, adminId: flat.adminId };
}

export function newEntryFields(
  { flat, now }: FlatChange,
  createdBy: string,
): Omit<Entry, 'kind' | 'date' | 'amountMinor'> {
  return {
    id: randomUUID(),
    flatId: flat.id,
    createdBy,
    createdAt: now.toISOString(),
    deletedAt: null,
    deletedBy: null,
    importId: null,
  };
}

export function newExpense(
  change: FlatChange,
  {
    createdBy,
    billId = null,
    ...version
  }: ExpenseVersion & { createdBy: string; billId?: string | null },
): Expense {
  return {
    kind: 'expense',
    ...newEntryFields(change, createdBy),
    ...version,
    editedAt: null,
    billId,
  };
}

/** Moves the stored nets, totals and plan. Every change to an entry goes with one of these. */
export function moveLedger(change: FlatChange, entryChange: EntryChange): void {
  const joinOrder = change.members.map(({ userId }) => userId);
  change.setLedger(changeLedger(change.flat.ledger, entryChange, joinOrder));
}

export function addEntry(change: FlatChange, entry: Entry): Promise<void> {
  moveLedger(change, { added: [entry] });
  return createEntry(change.db, entry);
}

export async function rewriteEntry(
  change: FlatChange,
  {
    before,
    after,
    confirmed,
  }: { before: Entry; after: Entry; confirmed: boolean },
): Promise<void> {
  const entryChange = { removed: [before], added: [after] };
  if (!confirmed && leaversAffected(entryChange, change.members).length > 0) {
    throw needsConfirmation(MOVES_A_LEAVER);
  }
  moveLedger(change, entryChange);
  await replaceEntry(change.db, after);
}

/** The entry stays in the history, marked, and counts for nothing. */
export async function strikeEntry<Struck extends Entry>(
  change: FlatChange,
  {
    entry,
    userId,
    confirmed,
  }: { entry: Struck; userId: string; confirmed: boolean },
): Promise<Struck> {
  if (entry.deletedAt) return entry;
  const after = {
    ...entry,
    deletedAt: change.now.toISOString(),
    deletedBy: userId,
  };
  await rewriteEntry(change, { before: entry, after, confirmed });
  return after;
}
