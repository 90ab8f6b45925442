import {
  mergePerson,
  mergePersonInCost,
  moveInLedger,
  phrase,
  RuleError,
  sumOf,
  type Entry,
  type PersonMerge,
} from '@flatmate/core';
import { replaceEntries } from '../db/queries/entries.ts';
import type { Place } from '../db/queries/history.ts';
import {
  listEditsNaming,
  listEntriesNamingSince,
  readOnFor,
  replaceEdit,
} from '../db/queries/entries-naming.ts';
import { forgetInStoredAnswers } from '../db/queries/stored-answers.ts';
import type { FlatChange } from '../write/flat-change.ts';

/** Of entries rewritten in one transaction, as JSON. */
const BYTES_PER_BATCH = 200_000;
/** For a history that may fit into one transaction. */
const BYTES_AT_ONCE = 600_000;
const MOST_SHARES_AT_ONCE = 8_000;
/** Looking through an entry costs about this much of rewriting it. */
const COST_OF_LOOKING = 0.05;

export interface Progress {
  /** Where the next batch begins; null is the start of the history. */
  after: Place | null;
  startedAt: string;
  /** What the ledger's version is if nothing but this merge has changed it. */
  version: number;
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
      phrase(
        'stillMerging',
        'The history of {name} is still being moved. Try again in a moment',
        { name: change.shownName(userId) },
      ),
    );
  }
}

/** Says how many bytes that was. */
async function moveEdits(
  { db }: FlatChange,
  merge: PersonMerge,
  entryIds: string[],
): Promise<number> {
  const edits = await listEditsNaming(db, { entryIds, userId: merge.fromId });
  for (const { position, before, after } of edits) {
    await replaceEdit(db, {
      position,
      before: mergePersonInCost(before, merge),
      after: mergePersonInCost(after, merge),
    });
  }
  return bytesOf(edits);
}

function bytesOf(rows: object[]): number {
  return sumOf(rows.map((row) => JSON.stringify(row).length));
}

/** Rewrites these entries, and moves their part of the nets with them. */
async function moveEntries(
  change: FlatChange,
  merge: PersonMerge,
  removed: Entry[],
): Promise<void> {
  const { db, flat, now, actorId } = change;
  const voiding = {
    deletedAt: now.toISOString(),
    deletedBy: actorId ?? flat.adminId,
  };
  const added = removed.map((entry) => mergePerson(entry, merge, voiding));
  if (added.length > 0) await replaceEntries(db, added);
  // Also with no entries: work that began before the merge, such as an import, must see that the ledger has changed.
  change.setLedger(moveInLedger(flat.ledger, { removed, added }, merge));
}

/** Gives where the next batch begins, or null after the last. */
async function moveBatch(
  change: FlatChange,
  merge: PersonMerge,
  start: Place | null,
): Promise<Place | null> {
  const { db, flat } = change;
  const mayFit =
    !start &&
    flat.ledger.entryCount * change.members.length <= MOST_SHARES_AT_ONCE;
  const batch: Entry[] = [];
  let after = start;
  let bytes = 0;
  do {
    const stretch = await readOnFor(db, { flat, userId: merge.fromId, after });
    batch.push(...stretch.entries);
    bytes +=
      (await moveEdits(change, merge, stretch.editedIds)) +
      bytesOf(stretch.entries) +
      COST_OF_LOOKING * stretch.bytesLookedAt;
    after = stretch.next;
  } while (after && bytes < (mayFit ? BYTES_AT_ONCE : BYTES_PER_BATCH));
  await moveEntries(change, merge, batch);
  return after;
}

/** Moves a batch of a merged person's entries, which for an ordinary history is all. Null once the person is gone. */
export async function moveHistory(
  change: FlatChange,
  ids: Omit<PersonMerge, 'joinOrder'>,
  { after, startedAt, version }: Progress = {
    after: null,
    startedAt: change.now.toISOString(),
    version: change.flat.ledger.version,
  },
): Promise<Progress | null> {
  const { db, flat, members } = change;
  const merge = { ...ids, joinOrder: members.map(({ userId }) => userId) };
  const hasOthersChanges = flat.ledger.version !== version;
  const next = await moveBatch(change, merge, after);
  if (next) return { after: next, startedAt, version: version + 1 };
  if (hasOthersChanges) {
    const missed = await listEntriesNamingSince(db, {
      flat,
      userId: merge.fromId,
      since: startedAt,
    });
    await moveEdits(
      change,
      merge,
      missed.map(({ id }) => id),
    );
    await moveEntries(change, merge, missed);
  }
  // Once this id is gone, deleting the account could no longer find what was said under it.
  await forgetInStoredAnswers(db, change.member(merge.fromId));
  await change.dropMember(merge.fromId);
  return null;
}
