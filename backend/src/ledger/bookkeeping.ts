import { randomUUID } from 'node:crypto';
import {
  changeLedger,
  entryFrom,
  plainMoneyFormat,
  type Authority,
  type Books,
  type Entry,
  type EntryChange,
  type Expense,
  type EntryContent,
  type EntryOf,
  type EntryOrigin,
} from '@flatmate/core';
import { createEntry, replaceEntry } from '../db/queries/entries.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { requireOpenBooks } from './books.ts';
import { askFirst, leaverQuestion, shortfallQuestion } from './questions.ts';

export function booksOf({
  flat,
  members,
}: Pick<FlatChange, 'flat' | 'members'>): Books {
  return { people: members, rooms: flat.rooms, format: plainMoneyFormat(flat) };
}

export function authorityOf({ flat }: FlatChange, userId: string): Authority {
  return { userId, adminId: flat.adminId };
}

export function newEntry<Content extends EntryContent>(
  { flat, now }: FlatChange,
  content: Content,
  origin: Pick<EntryOrigin, 'createdBy' | 'billId'>,
): EntryOf<Content> {
  return entryFrom(content, {
    id: randomUUID(),
    flatId: flat.id,
    createdAt: now.toISOString(),
    ...origin,
  });
}

/** What the activity says of an expense. */
export function expenseEventOf({
  id,
  kind,
  description,
  amountMinor,
}: Expense): {
  entryId: string;
  description: string;
  amountMinor: number;
  isRefund: boolean;
} {
  return { entryId: id, description, amountMinor, isRefund: kind === 'refund' };
}

export function joinOrderOf({ members }: FlatChange): string[] {
  return members.map(({ userId }) => userId);
}

/** Moves the stored nets, totals and plan. Every change to an entry goes with one of these. */
export function moveLedger(change: FlatChange, entryChange: EntryChange): void {
  change.setLedger(
    changeLedger(change.flat.ledger, entryChange, joinOrderOf(change)),
  );
}

export function addEntry(change: FlatChange, entry: Entry): Promise<void> {
  requireOpenBooks(change.flat, entry);
  moveLedger(change, { added: [entry] });
  return createEntry(change.db, entry);
}

/** Throws whatever a new or changed entry has to ask first. */
export function confirmEntry(
  change: FlatChange,
  versions: { before?: Entry; after: Entry },
): void {
  requireOpenBooks(change.flat, versions.after);
  askFirst(
    leaverQuestion(change, versions),
    shortfallQuestion(change, versions),
  );
}

export async function rewriteEntry(
  change: FlatChange,
  {
    before,
    after,
    confirmed,
  }: { before: Entry; after: Entry; confirmed: boolean },
): Promise<void> {
  if (!confirmed) confirmEntry(change, { before, after });
  moveLedger(change, { removed: [before], added: [after] });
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
