import { addDays, dayAt, startOfDay } from '@flatmate/core';
import { listFlatIdsOnAnotherDay } from '../db/queries/midnight.ts';
import type { TimedJob } from '../timed-work/timed-work.ts';
import type { FlatChange } from '../write/flat-change.ts';

export function nextMidnight(now: Date, timeZone: string): string {
  return startOfDay(addDays(dayAt(now, timeZone), 1), timeZone).toISOString();
}

/** Stamps the sections whose content depends on the date. */
export async function beginNewDay(change: FlatChange): Promise<void> {
  const since = dayAt(
    new Date(change.flat.nextMidnightAt),
    change.flat.timeZone,
  );
  const hasArrival = change.members.some(({ stays }) =>
    stays.some(({ from }) => from && since <= from && from <= change.today),
  );
  // The cents are evened out among those who live here today.
  if (hasArrival) change.touch('ledger');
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
