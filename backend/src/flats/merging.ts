import {
  applyTally,
  mergePerson,
  mergePersonInCost,
  RuleError,
  tallyEntries,
  type PersonMerge,
} from '@flatmate/core';
import { replaceEntries } from '../db/queries/entries.ts';
import { listEntries, type Place } from '../db/queries/history.ts';
import {
  listEditsNaming,
  renameInEntries,
  replaceEdit,
} from '../db/queries/merges.ts';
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
      `The history of ${change.member(userId).displayName} is still being moved. Try again in a moment`,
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
  await change.dropMember(merge.fromId);
}

/** Into someone with no history, only the id changes: that is quick, and leaves the payment plan as it is. False when the flat's history is too long. */
export async function renameAtOnce(
  change: FlatChange,
  ids: Omit<PersonMerge, 'joinOrder'>,
): Promise<boolean> {
  const { db, flat, members } = change;
  if (flat.ledger.entryCount > MOST_RENAMED_AT_ONCE) return false;
  await renameInEntries(db, { flatId: flat.id, ...ids });
  const ledger = JSON.stringify(flat.ledger).replaceAll(ids.fromId, ids.intoId);
  change.setLedger({ ...JSON.parse(ledger), version: flat.ledger.version + 1 });
  await retire(change, {
    ...ids,
    joinOrder: members.map(({ userId }) => userId),
  });
  return true;
}

/** Moves some of a merged person's entries together with their part of the nets. Null once the person is gone. */
export async function moveBatch(
  change: FlatChange,
  { fromId, intoId }: Omit<PersonMerge, 'joinOrder'>,
  { before }: Progress,
): Promise<Progress | null> {
  const { db, flat, members, now, actorId } = change;
  const joinOrder = members.map(({ userId }) => userId);
  const merge = { fromId, intoId, joinOrder };
  const voiding = {
    deletedAt: now.toISOString(),
    deletedBy: actorId ?? flat.adminId,
  };
  const { entries, next } = await listEntries(db, {
    flat,
    userId: fromId,
    before,
    size: BATCH_SIZE,
  });
  const added = entries.map((entry) => mergePerson(entry, merge, voiding));
  if (added.length > 0) await replaceEntries(db, added);
  const tally = tallyEntries({ removed: entries, added });
  change.setLedger(applyTally(flat.ledger, tally, joinOrder));

  // The last look starts from the top, for whatever was recorded under the name meanwhile.
  if (next || before) return { before: next };
  await retire(change, merge);
  return null;
}
