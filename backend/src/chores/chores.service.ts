import { randomUUID } from 'node:crypto';
import {
  addDays,
  archiveChore,
  choreEditedEvent,
  companionsOf,
  createChore,
  editChore,
  hasMoved,
  pauseChore,
  resumeChore,
  startOfDay,
  type Chore,
  type ChoreEdit,
  type ChorePause,
  type NewChore,
} from '@flatmate/core';
import { Injectable } from '@nestjs/common';
import { listVisibleChores } from '../db/queries/chores.ts';
import { SectionRegistry } from '../sync/section-registry.ts';
import { TimedWork } from '../timed-work/timed-work.ts';
import type { Caller } from '../write/caller.ts';
import { Writer } from '../write/writer.ts';
import { ChoreBook, readChores } from './chore-book.ts';
import { choreReminderJob } from './chore-reminders.ts';
import { missedTurnsJob } from './missed-turns.ts';

const DAYS_DONE_CHORES_SYNC = 30;

/** The chore that `sameRotationAs` names, which from now on has companions. */
async function modelOf(
  book: ChoreBook,
  id: string,
): Promise<Chore & { sharedRotationId: string }> {
  const model = await book.get(id);
  const sharedRotationId = model.sharedRotationId ?? randomUUID();
  if (model.sharedRotationId === null) {
    await book.save({ ...model, sharedRotationId });
  }
  return { ...model, sharedRotationId };
}

@Injectable()
export class ChoresService {
  constructor(
    private readonly writer: Writer,
    sections: SectionRegistry,
    timedWork: TimedWork,
  ) {
    sections.provide('chores', async ({ db, flat, today }) => {
      const since = startOfDay(
        addDays(today, -DAYS_DONE_CHORES_SYNC),
        flat.timeZone,
      ).toISOString();
      const { chores } = await readChores(db, flat, today, (where) =>
        listVisibleChores(db, { ...where, since }),
      );
      return chores;
    });
    timedWork.add(missedTurnsJob);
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
      const { sameRotationAs } = input;
      const model = sameRotationAs ? await modelOf(book, sameRotationAs) : null;
      const chore = createChore(input, identity, book.household, model);
      change.record({
        kind: 'choreAdded',
        choreId: chore.id,
        title: chore.title,
      });
      await book.add(chore);
      return chore.wheelId
        ? book.saveEdit({ before: chore, after: chore })
        : chore;
    });
  }

  edit(caller: Caller, id: string, edit: ChoreEdit): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const before = await book.get(id);
      const { sameRotationAs } = edit;
      const model =
        sameRotationAs && sameRotationAs !== id
          ? await modelOf(book, sameRotationAs)
          : null;
      const after = editChore(before, edit, book.household, model);
      if (after === before) return before;

      change.record(choreEditedEvent(before, after));
      // A chore that takes another’s place has come to them, and they stay.
      if (hasMoved({ before, after }) && model === null) {
        const companions = companionsOf(after, await book.listPending());
        await book.bringAlong(companions, { before, after });
      }
      return book.saveEdit({ before, after });
    });
  }

  pause(
    caller: Caller,
    id: string,
    { until = null }: ChorePause,
  ): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const before = await book.get(id);
      const after = pauseChore(
        before,
        { until, now: change.now },
        book.household,
      );
      if (after === before) return before;
      change.record({
        kind: 'chorePaused',
        choreId: id,
        title: after.title,
        until,
      });
      return book.saveEdit({ before, after });
    });
  }

  resume(caller: Caller, id: string): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const before = await book.get(id);
      const after = resumeChore(before, book.household);
      if (after === before) return before;
      change.record({ kind: 'choreResumed', choreId: id, title: after.title });
      return book.saveEdit({ before, after });
    });
  }

  archive(caller: Caller, id: string): Promise<Chore> {
    return this.writer.inFlat(caller, async (change) => {
      const book = new ChoreBook(change);
      const chore = await book.get(id);
      if (chore.status === 'archived') return chore;
      change.record({ kind: 'choreDeleted', choreId: id, title: chore.title });
      return book.saveEdit({ before: chore, after: archiveChore(chore) });
    });
  }
}
