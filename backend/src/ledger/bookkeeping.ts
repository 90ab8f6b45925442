import { randomUUID } from 'node:crypto';
import {
  changeLedger,
  entryFrom,
  leaversAffected,
  peopleIn,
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
import { needsConfirmation } from '../write/refusals.ts';

export const MOVES_A_LEAVER =
  'This changes the balance of someone who has left the flat.';

export function booksOf({ flat, members }: FlatChange): Books {
  return { people: members, format: plainMoneyFormat(flat) };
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

/** Moves the stored nets, totals and plan. Every change to an entry goes with one of these. */
export function moveLedger(change: FlatChange, entryChange: EntryChange): void {
  const joinOrder = change.members.map(({ userId }) => userId);
  change.setLedger(changeLedger(change.flat.ledger, entryChange, joinOrder));
}

export function addEntry(change: FlatChange, entry: Entry): Promise<void> {
  moveLedger(change, { added: [entry] });
  return createEntry(change.db, entry);
}

/** A leaver is not there to see it, so naming one or moving their net asks first. */
export function confirmLeavers(
  change: FlatChange,
  { before, after }: { before?: Entry; after: Entry },
): void {
  const removed = before ? [before] : [];
  const known = removed.flatMap(peopleIn);
  const isNewlyNamed = (userId: string): boolean =>
    change.member(userId).status === 'left' && !known.includes(userId);
  if (peopleIn(after).some(isNewlyNamed)) {
    throw needsConfirmation('This includes someone who has left the flat.');
  }
  if (
    before &&
    leaversAffected({ removed, added: [after] }, change.members).length > 0
  ) {
    throw needsConfirmation(MOVES_A_LEAVER);
  }
}

export async function rewriteEntry(
  change: FlatChange,
  {
    before,
    after,
    confirmed,
  }: { before: Entry; after: Entry; confirmed: boolean },
): Promise<void> {
  if (!confirmed) confirmLeavers(change, { before, after });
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
