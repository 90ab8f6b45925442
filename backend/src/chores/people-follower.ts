import {
  applyPresence,
  dropFromChore,
  mergeInChore,
  mergeInStanding,
  mergeInWheel,
  noteLostOwner,
  reviseInStep,
  reviseWheels,
  type Chore,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import {
  findCompletion,
  moveCompletions,
  updateCompletion,
} from '../db/queries/chore-completions.ts';
import {
  listChoresInvolving,
  listChoresNaming,
  listChoresOnWheels,
} from '../db/queries/chores.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { ChoreBook } from './chore-book.ts';
import { keepPlaces, restorePlaces, restoreTurns } from './kept-places.ts';
import { catchUpChores } from './missed-turns.ts';

// These read chores as they were last written, since who had a turn before the change decides who inherits it.

async function replanWheels(book: ChoreBook): Promise<void> {
  if (book.household.wheels.length === 0) return;
  const stored = await listChoresOnWheels(book.change.db, book.where);
  await book.saveWheels(stored, reviseWheels(stored, book.household));
}

async function dropLeaver(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const book = new ChoreBook(change);
  const { household, where } = book;
  // After downtime a last day can be noticed first, and what they missed before it is still theirs.
  const members = new Map(household.members).set(userId, change.member(userId));
  await catchUpChores(book, { ...household, members });
  const stored = await listChoresInvolving(change.db, { ...where, userId });
  await keepPlaces(change, userId, stored);
  await book.saveChanged(
    stored,
    reviseInStep(
      stored,
      (chore) =>
        noteLostOwner(
          chore,
          dropFromChore(chore, userId, household),
          change.now,
        ),
      household,
    ),
  );
  await replanWheels(book);
}

async function followPresence(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const book = new ChoreBook(change);
  const where = { ...book.where, userId };
  const changed: Chore[] = [];
  for (const stored of await listChoresInvolving(change.db, where)) {
    if (stored.status !== 'pending') continue;
    // Who holds it today can change although what is stored does not.
    change.touch('chores');
    const chore = applyPresence(stored, book.household);
    // A turn that stays with them still loses, or regains, its reminder.
    if (chore !== stored || chore.assigneeId === userId) {
      changed.push(noteLostOwner(stored, chore, change.now));
    }
  }
  await book.saveAll(changed);
  await replanWheels(book);
}

async function followMerge(
  change: FlatChange,
  merge: { fromId: string; intoId: string },
): Promise<void> {
  const { db, flat } = change;
  if (flat.wheels.length > 0) {
    await change.updateFlat({
      wheels: flat.wheels.map((wheel) => mergeInWheel(wheel, merge)),
    });
  }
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
      await updateCompletion(db, { id: last.id, undoPoint });
    }
  }
  await followPresence(change, { userId: merge.intoId });
}

async function moveReminders(change: FlatChange): Promise<void> {
  const book = new ChoreBook(change);
  await book.saveAll(await book.listPending());
}

/** Keeps chores in line with who lives here, who is home, and the flat's clock. */
@Injectable()
export class PeopleFollower {
  constructor(hooks: FlatHooks) {
    hooks.on('memberLeft', dropLeaver);
    hooks.on('leavingUndone', restorePlaces);
    hooks.on('leavingUndone', followPresence);
    hooks.on('claimTakenBack', restoreTurns);
    hooks.on('presenceChanged', followPresence);
    hooks.on('personMerged', followMerge);
    hooks.on('timeZoneChanged', moveReminders);
  }
}
