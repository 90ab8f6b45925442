import { catchUpChore, type Household } from '@flatmate/core';
import {
  listChoresToCatchUp,
  listFlatIdsToCatchUp,
} from '../db/queries/chores.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import { ChoreBook } from './chore-book.ts';

/** After long downtime the remaining chores wait for the next run, so that other flats get in. */
const MOST_MISSES_AT_ONCE = 250;

/** Records the misses and the ends of pauses that are due. */
export async function catchUpChores(
  book: ChoreBook,
  household: Household = book.household,
): Promise<void> {
  const { change } = book;
  if (!change.isClockBelieved) return;
  const due = { ...book.where, now: change.now.toISOString() };
  let count = 0;
  for (const stored of await listChoresToCatchUp(change.db, due)) {
    const { chore, misses } = catchUpChore(stored, household);
    const { id: choreId, title } = chore;
    if (stored.pause) {
      change.record({ kind: 'choreResumed', choreId, title }, null);
    }
    await book.recordMisses(misses);
    await book.save(chore);
    count += 1 + misses.length;
    if (count >= MOST_MISSES_AT_ONCE) break;
  }
}

export const missedTurnsJob: TimedJob = {
  name: 'Passing on missed turns and ending pauses',
  listDueFlatIds: listFlatIdsToCatchUp,
  run: (change) => catchUpChores(new ChoreBook(change)),
};
