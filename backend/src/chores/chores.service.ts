import { randomUUID } from 'node:crypto';
import {
  addDays,
  archiveChore,
  changeChore,
  companionsOf,
  createChore,
  editChore,
  newStarterOf,
  rotationLike,
  startOfDay,
  type Chore,
  type ChoreEdit,
  type NewChore,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { listVisibleChores } from '../db/queries/chores.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import { Writer } from '../write/writer.ts';
import { ChoreBook } from './chore-book.ts';
import { choreReminderJob } from './chore-reminders.ts';

const DAYS_DONE_CHORES_SYNC = 30;

/** Makes a chore by `build`, in step with the one that `sameRotationAs` names. */
async function buildInStep(
  book: ChoreBook,
  sameRotationAs: string | null | undefined,
  build: (rotation?: ReturnType<typeof rotationLike>) => Chore,
): Promise<Chore> {
  if (!sameRotationAs) return build();
  const model = await book.get(sameRotationAs);
  const chore = build(rotationLike(model));
  const sharedRotationId = model.sharedRotationId ?? randomUUID();
  if (model.sharedRotationId === null) {
    await book.save({ ...model, sharedRotationId });
  }
  return changeChore(chore, { sharedRotationId }, book.household);
}

@Injectable()
export class ChoresService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    timedWork: TimedWork,
  ) {
    sections.provide('chores', ({ db, flat: { id, timeZone }, today }) => {
      const since = startOfDay(
        addDays(today, -DAYS_DONE_CHORES_SYNC),
        timeZone,
      );
      return listVisibleChores(db, {
        flatId: id,
        timeZone,
        since: since.toISOString(),
      });
    });
    timedWork.add(choreReminderJob);
  }

  create(caller: Caller, input: NewChore): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const identity = {
        id: randomUUID(),
        flatId: change.flat.id,
        createdBy: caller.userId,
      };
      return book.add(
        await buildInStep(book, input.sameRotationAs, (rotation) =>
          createChore({ ...input, ...rotation }, identity, book.household),
        ),
      );
    });
  }

  edit(caller: Caller, id: string, edit: ChoreEdit): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const chore = await book.get(id);
      const edited = await buildInStep(book, edit.sameRotationAs, (rotation) =>
        editChore(chore, { ...edit, ...rotation }, book.household),
      );
      if (edited === chore) return chore;

      const { rotation, sameRotationAs } = edit;
      const assigneeId = newStarterOf(chore, edit);
      if (rotation && !sameRotationAs && edited.sharedRotationId !== null) {
        await book.revise(
          companionsOf(edited, await book.listPending()),
          (other) => editChore(other, { rotation, assigneeId }, book.household),
        );
      }
      return book.save(edited);
    });
  }

  archive(caller: Caller, id: string): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      return book.save(archiveChore(await book.get(id)));
    });
  }
}
