import { addDays, dayAt, startOfDay } from '@flatmate/core';
import type { Surroundings } from './app.module.ts';
import { deleteOldSafetyCopies } from './backups/retention.ts';
import { findSecret, replaceSecret } from './db/queries/secrets.ts';
import { deleteExpired, findFirstSignUp } from './db/queries/upkeep.ts';
import { leapBefore, type ClockCheck } from './timed-work/clock-check.ts';

const LAST_DAY = { name: 'pruned on' };
const ZONE = 'UTC';

export function pruneExpired(
  { database, clock, settings }: Surroundings,
  clockCheck: ClockCheck,
): Promise<void> {
  return database.transaction(async (db) => {
    const now = clock.now();
    const lastDay =
      (await findSecret(db, LAST_DAY)) ??
      dayAt(new Date((await findFirstSignUp(db)) ?? now), ZONE);
    const hasLeapt =
      startOfDay(addDays(lastDay, 1), ZONE).toISOString() <= leapBefore(now);
    if (hasLeapt && !clockCheck.isAgreedAnywhere(now)) return;
    await deleteExpired(db, { now: now.toISOString() });
    deleteOldSafetyCopies(settings.dataDir, now);
    const day = dayAt(now, ZONE);
    // Any write calls for a new backup.
    if (day !== lastDay) await replaceSecret(db, { ...LAST_DAY, value: day });
  });
}
