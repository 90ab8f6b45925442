import {
  addToRotation,
  applyAbsences,
  companionsOf,
  dropFromChore,
  handOverTurn,
  type Chore,
  type EvenOutInput,
  type RotationJoin,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { listChoresInvolving } from '../db/queries/chores.ts';
import type { Caller } from '../write/caller.ts';
import type { FlatChange } from '../write/flat-change.ts';
import { FlatHooks } from '../write/flat-hooks.ts';
import { Writer } from '../write/writer.ts';
import { ChoreBook } from './chore-book.ts';

async function dropLeaver(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const book = new ChoreBook(change);
  await book.revise(
    await listChoresInvolving(change.db, { ...book.where, userId }),
    (chore) => dropFromChore(chore, userId, book.household),
  );
}

async function followAbsences(
  change: FlatChange,
  { userId }: { userId: string },
): Promise<void> {
  const book = new ChoreBook(change);
  for (const chore of await book.listPending()) {
    const settled = applyAbsences(chore, book.household);
    // A turn that stays with them still loses, or regains, its reminder.
    if (settled !== chore || chore.assigneeId === userId) {
      await book.save(settled);
    }
  }
}

async function moveReminders(change: FlatChange): Promise<void> {
  const book = new ChoreBook(change);
  for (const chore of await book.listPending()) await book.save(chore);
}

/** Changes that reach many chores at once. */
@Injectable()
export class RotaService {
  constructor(
    private readonly writer: Writer,
    hooks: FlatHooks,
  ) {
    hooks.on('memberLeft', dropLeaver);
    hooks.on('presenceChanged', followAbsences);
    hooks.on('timeZoneChanged', moveReminders);
  }

  addToRotations(
    caller: Caller,
    { userId, choreIds }: RotationJoin,
  ): Promise<Chore[]> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const pending = await book.listPending();
      const chosen = new Map<string, Chore>();
      for (const id of choreIds) {
        if (chosen.has(id)) continue;
        const chore =
          pending.find((each) => each.id === id) ?? (await book.get(id));
        for (const each of [chore, ...companionsOf(chore, pending)]) {
          chosen.set(each.id, each);
        }
      }
      return book.revise([...chosen.values()], (chore) =>
        addToRotation(chore, userId, book.household),
      );
    });
  }

  evenOut(caller: Caller, { handovers }: EvenOutInput): Promise<Chore[]> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const changed: Chore[] = [];
      for (const handover of handovers) {
        const chore = await book.get(handover.choreId);
        changed.push(
          await book.save(handOverTurn(chore, handover, book.household)),
        );
      }
      return changed;
    });
  }
}
