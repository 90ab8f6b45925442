import {
  applyPresence,
  dropFromChore,
  mergeInChore,
  mergeInStanding,
  reviseInStep,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  findCompletion,
  moveCompletions,
  updateUndoPoint,
} from '../db/queries/chore-completions.ts';
import { listChoresInvolving, listChoresNaming } from '../db/queries/chores.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { ChoreBook } from './chore-book.ts';

// These read chores as they were last written, since who had a turn before the change decides who inherits it.

async function dropLeaver(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const book = new ChoreBook(change);
  const { household, where } = book;
  const stored = await listChoresInvolving(change.db, { ...where, userId });
  await book.saveChanged(
    stored,
    reviseInStep(
      stored,
      (chore) => dropFromChore(chore, userId, household),
      household,
    ),
  );
}

async function followPresence(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const book = new ChoreBook(change);
  const where = { ...book.where, userId };
  for (const stored of await listChoresInvolving(change.db, where)) {
    if (stored.status !== 'pending') continue;
    // Who holds it today can change although what is stored does not.
    change.touch('chores');
    const chore = applyPresence(stored, book.household);
    // A turn that stays with them still loses, or regains, its reminder.
    if (chore !== stored || chore.assigneeId === userId) await book.save(chore);
  }
}

async function followMerge(
  change: FlatChange,
  merge: { fromId: string; intoId: string },
): Promise<void> {
  const { db } = change;
  const book = new ChoreBook(change);
  await moveCompletions(db, { ...merge, flatId: change.flat.id });
  const where = { ...book.where, userId: merge.fromId };
  for (const stored of await listChoresNaming(db, where)) {
    const {
      id: choreId,
      turn,
      undoBy,
    } = await book.save(
      applyPresence(mergeInChore(stored, merge), book.household),
    );
    const last =
      undoBy && (await findCompletion(db, { choreId, turn: turn - 1 }));
    if (last) {
      const undoPoint = mergeInStanding(last.undoPoint, merge);
      await updateUndoPoint(db, { id: last.id, undoPoint });
    }
  }
  await followPresence(change, { userId: merge.intoId });
}

async function moveReminders(change: FlatChange): Promise<void> {
  const book = new ChoreBook(change);
  for (const chore of await book.listPending()) await book.save(chore);
}

/** Keeps chores in line with who lives here, who is home, and the flat's clock. */
@Injectable()
export class PeopleFollower {
  constructor(hooks: FlatHooks) {
    hooks.on('memberLeft', dropLeaver);
    hooks.on('presenceChanged', followPresence);
    hooks.on('personMerged', followMerge);
    hooks.on('timeZoneChanged', moveReminders);
  }
}
