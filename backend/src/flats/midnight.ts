import { addDays, dayAt, startOfDay } from '@flatmate/core';
import { listFlatIdsOnAnotherDay } from '../db/queries/midnight.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import type { FlatChange } from '../write/flat-change.ts';

export function nextMidnight(now: Date, timeZone: string): string {
  return startOfDay(addDays(dayAt(now, timeZone), 1), timeZone).toISOString();
}

/** Stamps the sections whose content depends on the date. */
export async function beginNewDay(change: FlatChange): Promise<void> {
  await change.updateFlat({
    nextMidnightAt: nextMidnight(change.now, change.flat.timeZone),
  });
  change.touch('members', 'chores', 'polls', 'reminders');
}

export const midnightJob: TimedJob = {
  name: 'Beginning a new day',
  listDueFlatIds: listFlatIdsOnAnotherDay,
  async run(change) {
    const { nextMidnightAt, timeZone } = change.flat;
    if (nextMidnightAt !== nextMidnight(change.now, timeZone)) {
      await beginNewDay(change);
    }
  },
};
