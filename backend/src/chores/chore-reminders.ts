import { choreReminderOf, settleChore } from '@flatmate/core';
import {
  listChoresToRemind,
  listFlatIdsToRemind,
  markChoresReminded,
} from '../db/queries/chores.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import { ChoreBook } from './chore-book.ts';

export const choreReminderJob: TimedJob = {
  name: 'Reminding people of their chores',
  listDueFlatIds: listFlatIdsToRemind,
  async run(change) {
    const { where, household } = new ChoreBook(change);
    const due = { ...where, now: change.now.toISOString() };
    for (const chore of await listChoresToRemind(change.db, due)) {
      const reminder = choreReminderOf(
        settleChore(chore, household),
        household,
      );
      // After long downtime "today" would be untrue, and the chore shows as overdue anyway.
      if (reminder && chore.dueDay === change.today) {
        change.push([reminder.userId], reminder.message);
      }
    }
    await markChoresReminded(change.db, due);
  },
};
