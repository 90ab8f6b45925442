import {
  applyTally,
  mergePerson,
  mergePersonInCost,
  renameInLedger,
  RuleError,
  tallyEntries,
  type Entry,
  type PersonMerge,
} from '@flatmate/core';
import { isPublished, replaceEntries } from '../db/queries/entries.ts';
import { listEntries, type Place } from '../db/queries/history.ts';
import {
  listEditsNaming,
  listEntriesNamingBoth,
  renameInEntries,
  replaceEdit,
} from '../db/queries/merges.ts';
import { forgetInStoredAnswers } from '../db/queries/stored-answers.ts';
import type { FlatChange } from '../write/flat-change.ts';

const BATCH_SIZE = 500;
/** More entries than this would hold up the database for too long in one statement. */
const MOST_RENAMED_AT_ONCE = 25_000;

/** Where the next batch begins; null is the top of the history. */
export interface Progress {
  before: Place | null;
}

export function requireNotMerging(change: FlatChange, userId: string): void {
  const isMerging = change.members.some(
    (member) =>
      member.mergingInto !== null &&
      (member.userId === userId || member.mergingInto === userId),
  );
  if (isMerging) {
    throw new RuleError(
      'conflict',
      `The history of ${change.nameOf(userId)} is still being moved. Try again in a moment`,
    );
  }
}

async function retire(change: FlatChange, merge: PersonMerge): Promise<void> {
  const { db, flat } = change;
  const edits = await listEditsNaming(db, {
    flatId: flat.id,
    userId: merge.fromId,
  });
  for (const { position, before, after } of edits) {
    await replaceEdit(db, {
      position,
      before: mergePersonInCost(before, merge),
      after: mergePersonInCost(after, merge),
    });
  }
  // Once this id is gone, deleting the account could no longer find what was said under it.
  await forgetInStoredAnswers(db, change.member(merge.fromId));
  await change.dropMember(merge.fromId);
}

/** Rewrites these entries, and moves their part of the nets with them. */
async function moveEntries(
  change: FlatChange,
  merge: PersonMerge,
  entries: Entry[],
): Promise<void> {
  if (entries.length === 0) return;
  const { db, flat, now, actorId } = change;
  const voiding = {
    deletedAt: now.toISOString(),
    deletedBy: actorId ?? flat.adminId,
  };
  const added = entries.map((entry) => mergePerson(entry, merge, voiding));
  await replaceEntries(db, added);
  const tally = tallyEntries({ removed: entries, added });
  change.setLedger(applyTally(flat.ledger, tally, merge.joinOrder));
}

/** In an entry that names only one of the two, just an id changes, which the database does quickly by itself. */
async function moveAtOnce(
  change: FlatChange,
  merge: PersonMerge,
): Promise<boolean> {
  const { db, flat } = change;
  if (flat.ledger.entryCount > MOST_RENAMED_AT_ONCE) return false;
  const pair = { flatId: flat.id, ...merge };
  const shared = await listEntriesNamingBoth(db, {
    ...pair,
    limit: BATCH_SIZE,
  });
  if (shared.length === BATCH_SIZE) return false;
  await moveEntries(
    change,
    merge,
    shared.filter((entry) => isPublished(entry, flat)),
  );
  await renameInEntries(db, pair);
  change.setLedger(renameInLedger(flat.ledger, merge));
  return true;
}

/** Moves a merged person's entries: all, or if that would take long, a batch. Null once the person is gone. */
export async function moveHistory(
  change: FlatChange,
  ids: Omit<PersonMerge, 'joinOrder'>,
  { before }: Progress,
): Promise<Progress | null> {
  const { db, flat, members } = change;
  const merge = { ...ids, joinOrder: members.map(({ userId }) => userId) };
  if (before || !(await moveAtOnce(change, merge))) {
    const { entries, next } = await listEntries(db, {
      flat,
      userId: merge.fromId,
      before,
      size: BATCH_SIZE,
    });
    await moveEntries(change, merge, entries);
    // The last look starts from the top, for whatever was recorded under the name meanwhile.
    if (next || before) return { before: next };
    // Work that began before the merge, such as an import, must see that the ledger has changed.
    change.setLedger(renameInLedger(flat.ledger, merge));
  }
  await retire(change, merge);
  return null;
}
